import { z } from 'zod';

import { chargeSchema } from './charges.js';
import { clientIdSchema, dateSchema, idSchema, instantSchema, priceMinorSchema } from './common.js';
import { billingModeSchema } from './enums.js';
import { membershipContextShape } from './financeShared.js';

export const passSaleSchema = z.object({
  membershipId: idSchema,
  passTypeId: idSchema,
  validFrom: dateSchema,
  billingMode: billingModeSchema.optional(),
});
export type PassSale = z.infer<typeof passSaleSchema>;

export const createPassSchema = z
  .object({
    ...passSaleSchema.shape,
    id: clientIdSchema,
    priceMinor: priceMinorSchema.optional().describe('Defaults to the pass type’s price'),
    dueDate: dateSchema.optional().describe('Defaults to the later of today and `validFrom`'),
  })
  .meta({ id: 'CreatePassInput' });
export type CreatePassInput = z.infer<typeof createPassSchema>;

export const passPreviewSchema = z
  .object({
    validTo: z.iso.date(),
    visitsLeft: z.int().nullable(),
    coveredDates: z
      .array(z.iso.date())
      .describe('The date of each past visit that the pass covers'),
    cancelledChargesMinor: z.int(),
    monthlyChargeMinor: z.int().describe('The monthly charge of the first month, which stays'),
  })
  .meta({ id: 'PassPreview' });
export type PassPreview = z.infer<typeof passPreviewSchema>;

export const passSchema = z
  .object({
    id: z.string(),
    membershipId: z.string(),
    passTypeId: z.string().nullable(),
    name: z.string(),
    visits: z.int().nullable().describe('Visits sold. Null means unlimited'),
    visitsLeft: z.int().nullable(),
    validFrom: z.iso.date(),
    validTo: z.iso.date(),
    status: z.enum(['active', 'used', 'expired', 'cancelled']).meta({ id: 'PassStatus' }),
    createdByName: z.string().nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Pass' });
export type Pass = z.infer<typeof passSchema>;

export const passDetailsSchema = z
  .object({
    ...passSchema.shape,
    ...membershipContextShape,
    charge: chargeSchema.nullable(),
    usedVisits: z.array(
      z
        .object({ sessionId: z.string(), startsAt: instantSchema, groupName: z.string() })
        .meta({ id: 'PassVisit' }),
    ),
  })
  .meta({ id: 'PassDetails' });
export type PassDetails = z.infer<typeof passDetailsSchema>;

export const passPageSchema = z
  .object({ items: z.array(passSchema), nextCursor: z.string().nullable() })
  .meta({ id: 'PassPage' });
