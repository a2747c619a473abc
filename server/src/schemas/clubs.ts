import { uniq } from 'es-toolkit';
import { z } from 'zod';

import { createTextSchema, instantSchema, nameSchema, phoneSchema } from './common.js';
import { categorySchema, clubFormatSchema, coachRoleSchema } from './enums.js';
import { groupSchema } from './groups.js';
import { photoSchema } from './photos.js';

const MAX_DESCRIPTION_LENGTH = 4_000;
const MAX_ACTIVITY_COUNT = 10;
const MAX_ACTIVITY_LENGTH = 40;
const MAX_ADDRESS_LENGTH = 300;
const MAX_PAYMENT_DETAILS_LENGTH = 1_000;
const MAX_RULES_LENGTH = 20_000;

/** Each has 100 minor units. */
const currencySchema = z.enum(['UAH', 'EUR', 'USD', 'PLN']).meta({ id: 'ClubCurrency' });

const clubFieldsSchema = z
  .object({
    name: nameSchema,
    description: createTextSchema(MAX_DESCRIPTION_LENGTH),
    categories: z.array(categorySchema).max(categorySchema.options.length).overwrite(uniq),
    activityAreas: z
      .array(createTextSchema(MAX_ACTIVITY_LENGTH).min(1))
      .max(MAX_ACTIVITY_COUNT)
      .overwrite(uniq)
      .describe('Keys of the activity catalog, or free text'),
    format: clubFormatSchema,
    address: createTextSchema(MAX_ADDRESS_LENGTH),
    lat: z.number().min(-85).max(85).nullable().describe('Within the Web Mercator range'),
    lng: z.number().min(-180).max(180).nullable(),
    contactPhone: phoneSchema.nullable(),
    currency: currencySchema,
    paymentDetails: createTextSchema(MAX_PAYMENT_DETAILS_LENGTH),
    rulesText: createTextSchema(MAX_RULES_LENGTH),
  })
  .partial();

export const createClubSchema = clubFieldsSchema
  .extend({ name: nameSchema })
  .meta({ id: 'CreateClubInput' });
export type CreateClubInput = z.infer<typeof createClubSchema>;

export const updateClubSchema = clubFieldsSchema
  .extend({ published: z.boolean().optional() })
  .meta({
    id: 'UpdateClubInput',
    description: 'Only the owner may send `published`, `paymentDetails` or `currency`',
  });
export type UpdateClubInput = z.infer<typeof updateClubSchema>;

const setupStepSchema = z
  .enum(['location', 'group', 'photos', 'description', 'contactPhone', 'rules', 'paymentDetails'])
  .meta({ id: 'ClubSetupStep' });
export type ClubSetupStep = z.infer<typeof setupStepSchema>;
export const CLUB_SETUP_STEPS = setupStepSchema.options;

const completionSchema = z
  .object({
    completedStepCount: z.int(),
    totalStepCount: z.int(),
    requiredSteps: z.array(setupStepSchema).describe('Incomplete steps that block publishing'),
    recommendedSteps: z.array(setupStepSchema).describe('The other incomplete steps'),
  })
  .meta({ id: 'ClubCompletion' });
export type ClubCompletion = z.infer<typeof completionSchema>;

const coachProfileSchema = z
  .object({
    userId: z.string(),
    displayName: z.string(),
    photoUrl: z.string().nullable(),
    role: coachRoleSchema,
  })
  .meta({ id: 'ClubCoachProfile' });

const clubSummaryShape = {
  id: z.string(),
  name: z.string(),
  categories: z.array(categorySchema),
  activityAreas: z.array(z.string()),
  format: clubFormatSchema,
  address: z.string(),
  timeZone: z.string(),
  currency: z.string(),
  published: z.boolean(),
};

export const clubSchema = z
  .object({
    ...clubSummaryShape,
    ownerUserId: z.string(),
    description: z.string(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    contactPhone: z.string().nullable(),
    rulesText: z.string(),
    rulesVersion: z.int().describe('0 until the club writes its first rules'),
    updatedAt: instantSchema,
    photos: z.array(photoSchema),
    photoUrls: z.array(z.string()),
    coaches: z.array(coachProfileSchema).describe('The owner first'),
    groups: z.array(groupSchema).describe('Without archived groups'),
    coachRole: coachRoleSchema.nullable().describe('The role of the caller in this club'),
    paymentDetails: z.string().optional().describe('For coaches and current members only'),
    completion: completionSchema.optional().describe('For coaches only'),
    isCurrencyFixed: z.boolean().optional().describe('For coaches only'),
  })
  .meta({ id: 'Club' });
export type Club = z.infer<typeof clubSchema>;

export const myClubListSchema = z
  .object({
    items: z.array(
      z
        .object({
          ...clubSummaryShape,
          coachRole: coachRoleSchema,
          coverUrl: z.string().nullable(),
          groupCount: z.int(),
          activeMemberCount: z.int(),
          pendingApplicationCount: z.int(),
          completion: completionSchema,
        })
        .meta({ id: 'MyClub' }),
    ),
  })
  .meta({ id: 'MyClubList' });
export type MyClubList = z.infer<typeof myClubListSchema>;
