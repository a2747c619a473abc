import { z } from 'zod';

const ownedClubSchema = z
  .object({ id: z.string(), name: z.string(), otherCoachCount: z.int() })
  .meta({ id: 'DeletionPreviewClub' });

const participantOutcomeSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    isErased: z.boolean().describe('False when the participant stays with another guardian'),
    currentMembershipCount: z.int(),
  })
  .meta({ id: 'DeletionPreviewParticipant' });
export type ParticipantOutcome = z.infer<typeof participantOutcomeSchema>;

export const accountDeletionPreviewSchema = z
  .object({
    ownedClubs: z.array(ownedClubSchema).describe('Deletion is refused until this is empty'),
    participants: z.array(participantOutcomeSchema),
  })
  .meta({ id: 'AccountDeletionPreview' });
export type AccountDeletionPreview = z.infer<typeof accountDeletionPreviewSchema>;

export const clubDeletionPreviewSchema = z
  .object({
    clubName: z.string(),
    studentCount: z.int(),
    pendingApplicationCount: z.int(),
    unpaidMinor: z.int(),
    currency: z.string(),
  })
  .meta({ id: 'ClubDeletionPreview' });
export type ClubDeletionPreview = z.infer<typeof clubDeletionPreviewSchema>;
