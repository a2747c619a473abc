import { z } from 'zod';

import {
  amountMinorSchema,
  clientIdSchema,
  dateSchema,
  idSchema,
  instantSchema,
} from './common.js';
import { paymentMethodSchema } from './enums.js';

export const createPaymentSchema = z
  .object({
    id: clientIdSchema,
    membershipId: idSchema,
    chargeId: idSchema.optional().describe('Paid first; the rest pays the oldest unpaid charges'),
    amountMinor: amountMinorSchema,
    paymentDate: dateSchema,
    method: paymentMethodSchema,
  })
  .meta({ id: 'CreatePaymentInput' });
export type CreatePaymentInput = z.infer<typeof createPaymentSchema>;

export const paymentSchema = z
  .object({
    id: z.string(),
    membershipId: z.string(),
    amountMinor: z.int(),
    paymentDate: z.iso.date(),
    method: paymentMethodSchema,
    recordedBy: z.string().nullable(),
    recordedByName: z.string().nullable(),
    voidedAt: instantSchema.nullable(),
    voidedByName: z.string().nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Payment' });
export type Payment = z.infer<typeof paymentSchema>;

export const paymentPageSchema = z
  .object({ items: z.array(paymentSchema), nextCursor: z.string().nullable() })
  .meta({ id: 'PaymentPage' });
