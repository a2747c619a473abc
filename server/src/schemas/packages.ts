import { z } from 'zod';

import { clientIdSchema, idSchema, instantSchema, priceMinorSchema } from './common.js';
import { membershipStatusSchema, payModeSchema } from './enums.js';
import { lessonCountSchema, lessonCountsSchema, lessonSchema } from './lessons.js';

export const packageSchema = z
  .object({
    id: z.string(),
    clubId: z.string(),
    membershipId: z.string(),
    lessonCount: z.int(),
    priceMinor: z.int(),
    payMode: payModeSchema,
    cancelledAt: instantSchema.nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'IndividualPackage' });
export type IndividualPackage = z.infer<typeof packageSchema>;

export const createPackageInputSchema = z
  .object({
    id: clientIdSchema,
    membershipId: idSchema,
    lessonCount: lessonCountSchema,
    priceMinor: priceMinorSchema,
    payMode: payModeSchema,
  })
  .meta({ id: 'CreatePackageInput' });
export type CreatePackageInput = z.infer<typeof createPackageInputSchema>;

export const packageTermsQuerySchema = z.object({
  lessonCount: z.coerce.number().pipe(lessonCountSchema),
  priceMinor: z.coerce.number().pipe(priceMinorSchema),
  payMode: payModeSchema,
});
export type PackageTerms = z.infer<typeof packageTermsQuerySchema>;

export const packagePreviewSchema = z
  .object({ chargeCount: z.int(), chargeMinor: z.int(), totalMinor: z.int() })
  .meta({ id: 'PackagePreview' });
export type PackagePreview = z.infer<typeof packagePreviewSchema>;

export const packageListSchema = z
  .object({
    participantName: z.string(),
    clubName: z.string(),
    timeZone: z.string(),
    currency: z.string(),
    membershipStatus: membershipStatusSchema,
    isCoach: z.boolean(),
    lessonPriceMinor: z
      .int()
      .nullable()
      .describe("The student's personal price, or that of the club's individual offer"),
    items: z.array(
      z
        .object({
          ...packageSchema.shape,
          counts: lessonCountsSchema,
          lessons: z.array(lessonSchema),
        })
        .meta({ id: 'PackageWithLessons' }),
    ),
  })
  .meta({ id: 'PackageList' });
export type PackageList = z.infer<typeof packageListSchema>;
