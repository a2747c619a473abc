import { z } from 'zod';

import { amountMinorSchema, clientIdSchema, dateSchema, idSchema } from './common.js';
import { paymentMethodSchema } from './enums.js';
import { paymentNoticeStatusEnum } from '../models/notices.js';

export const paymentNoticeSchema = z
  .object({
    id: z.string(),
    chargeId: z.string(),
    chargeDescription: z.string(),
    participantName: z.string(),
    amountMinor: z.int(),
    excessMinor: z.int().describe('The part of the amount that the charge no longer needs'),
    currency: z.string(),
    paymentDate: z.string(),
    method: paymentMethodSchema,
    status: z.enum(paymentNoticeStatusEnum.enumValues),
  })
  .meta({ id: 'PaymentNotice' });
export type PaymentNotice = z.infer<typeof paymentNoticeSchema>;

export const paymentNoticeListSchema = z
  .object({ items: z.array(paymentNoticeSchema) })
  .meta({ id: 'PaymentNoticeList' });

export const chargeNoticeStateSchema = z
  .object({
    notice: paymentNoticeSchema.optional().describe('The pending notice, or else the latest'),
    isCoach: z.boolean(),
    canReport: z.boolean(),
    unpaidMinor: z.int(),
    currency: z.string(),
    today: z.string(),
  })
  .meta({ id: 'ChargeNoticeState' });
export type ChargeNoticeState = z.infer<typeof chargeNoticeStateSchema>;

export const createPaymentNoticeSchema = z
  .object({
    id: clientIdSchema,
    chargeId: idSchema,
    amountMinor: amountMinorSchema,
    paymentDate: dateSchema,
    method: paymentMethodSchema,
  })
  .meta({ id: 'CreatePaymentNoticeInput' });
export type CreatePaymentNoticeInput = z.infer<typeof createPaymentNoticeSchema>;

export const decidePaymentNoticeSchema = z
  .object({
    status: z.enum(['confirmed', 'declined']),
    allowsExcess: z
      .boolean()
      .optional()
      .describe('Required to confirm a notice with `excessMinor`'),
  })
  .meta({ id: 'DecidePaymentNoticeInput' });
export type DecidePaymentNoticeInput = z.infer<typeof decidePaymentNoticeSchema>;
