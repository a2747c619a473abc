import { z } from 'zod';

import {
  amountMinorSchema,
  clientIdSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
} from './common.js';
import { chargeStatusSchema, chargeTypeSchema, paymentMethodSchema } from './enums.js';
import { membershipContextShape, paymentInstructionsSchema } from './financeShared.js';
import { paymentSchema } from './payments.js';

const MAX_DESCRIPTION_LENGTH = 200;

const newChargeShape = {
  id: clientIdSchema,
  description: createTextSchema(MAX_DESCRIPTION_LENGTH).min(1),
  amountMinor: amountMinorSchema,
  dueDate: dateSchema,
};

export const createChargeSchema = z
  .object({ ...newChargeShape, membershipId: idSchema })
  .meta({ id: 'CreateChargeInput' });
export type CreateChargeInput = z.infer<typeof createChargeSchema>;

export const createGroupChargeSchema = z
  .object(newChargeShape)
  .meta({ id: 'CreateGroupChargeInput' });
export type CreateGroupChargeInput = z.infer<typeof createGroupChargeSchema>;

export const groupChargeSchema = z.object({ chargeCount: z.int() }).meta({ id: 'GroupCharge' });
export type GroupCharge = z.infer<typeof groupChargeSchema>;

export const chargeSchema = z
  .object({
    id: z.string(),
    membershipId: z.string(),
    chargeType: chargeTypeSchema,
    description: z.string(),
    amountMinor: z.int(),
    paidMinor: z.int(),
    remainingMinor: z.int(),
    dueDate: z.iso.date(),
    status: chargeStatusSchema,
    overdueDayCount: z.int().describe('Above zero when the charge is a debt'),
    isAwaitingConfirmation: z.boolean(),
    paidAt: instantSchema
      .nullable()
      .describe('Noon in the club’s time zone on the date of the last payment of a paid charge'),
    method: paymentMethodSchema.nullable(),
    billingMonth: z.iso.date().nullable(),
    sessionId: z.string().nullable(),
    passId: z.string().nullable(),
    packageId: z.string().nullable(),
    lessonId: z.string().nullable(),
    createdByName: z.string().nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Charge' });
export type Charge = z.infer<typeof chargeSchema>;

export const chargeDetailsSchema = z
  .object({
    ...chargeSchema.shape,
    ...membershipContextShape,
    ...paymentInstructionsSchema.shape,
    cancelledByName: z.string().nullable(),
    payments: z.array(
      z.object({ ...paymentSchema.shape, allocatedMinor: z.int() }).meta({ id: 'ChargePayment' }),
    ),
  })
  .meta({ id: 'ChargeDetails' });
export type ChargeDetails = z.infer<typeof chargeDetailsSchema>;

export const chargePageSchema = z
  .object({ items: z.array(chargeSchema), nextCursor: z.string().nullable() })
  .meta({ id: 'ChargePage' });
