import { sql } from 'drizzle-orm';
import { partition } from 'es-toolkit';

import { clubPhotos, clubRules, clubs } from '../../models/clubs.js';
import { groups } from '../../models/groups.js';
import { CLUB_SETUP_STEPS, type ClubCompletion, type ClubSetupStep } from '../../schemas/clubs.js';

const REQUIRED_STEPS: ClubSetupStep[] = ['location', 'group'];

/** Selects which steps are complete, from `clubs` joined on `isCurrentRulesVersion`. */
export const SETUP_STATUS_COLUMNS = {
  location: sql<boolean>`${clubs.lat} is not null`,
  group: sql<boolean>`exists (select from ${groups}
    where ${groups.clubId} = ${clubs.id} and ${groups.archivedAt} is null)`,
  photos: sql<boolean>`exists (select from ${clubPhotos} where ${clubPhotos.clubId} = ${clubs.id})`,
  description: sql<boolean>`${clubs.description} <> ''`,
  contactPhone: sql<boolean>`${clubs.contactPhone} is not null`,
  rules: sql<boolean>`${clubRules.text} <> ''`,
  paymentDetails: sql<boolean>`${clubs.paymentDetails} <> ''`,
};

export function calculateCompletion(setupStatus: Record<ClubSetupStep, boolean>): ClubCompletion {
  const incompleteSteps = CLUB_SETUP_STEPS.filter((step) => !setupStatus[step]);
  const [requiredSteps, recommendedSteps] = partition(incompleteSteps, (step) =>
    REQUIRED_STEPS.includes(step),
  );
  const totalStepCount = CLUB_SETUP_STEPS.length;
  const completedStepCount = totalStepCount - incompleteSteps.length;
  return { completedStepCount, totalStepCount, requiredSteps, recommendedSteps };
}
