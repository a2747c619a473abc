import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';

import { countDaysBetween } from '../utils/dates.js';

// A check's message is an `ErrorCode`; the error handler translates it into a field error.

export const MAX_NAME_LENGTH = 100;
export const MAX_NOTE_LENGTH = 2_000;
export const MAX_AMOUNT_MINOR = 999_999_999;
export const MAX_DATE_RANGE_DAYS = 366;

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** Trimmed text that PostgreSQL can store. Add `.min(1)` where it is required. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .normalize()
    .max(maxLength)
    .refine((text) => text.isWellFormed() && !text.includes('\0'), 'text_invalid');
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1);
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .regex(z.regexes.email, 'email_invalid');

/** Accepts a number as people type it, Ukrainian unless it has a country code; yields E.164. */
export const phoneSchema = z
  .string()
  .max(40)
  .transform((text, context) => {
    const phoneNumber = parsePhoneNumberFromString(text, 'UA');
    if (phoneNumber?.isValid()) return String(phoneNumber.number);
    context.addIssue('phone_invalid');
    return z.NEVER;
  });

function hasSupportedYear(isoText: string): boolean {
  return isoText >= '1900' && isoText < '2100';
}

export const dateSchema = z.iso.date('date_invalid').refine(hasSupportedYear, 'date_invalid');
export const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'time_invalid');
export const durationMinSchema = z.int().min(5).max(720);

/** An instant in a request, parsed to a `Date`. */
export const instantInputSchema = z.iso
  .datetime({ offset: true, error: 'date_invalid' })
  .refine(hasSupportedYear, 'date_invalid')
  .transform((isoText) => new Date(isoText));

/** An instant in a response: a `Date` in the service, ISO 8601 in JSON. */
export const instantSchema = z.date().meta({ format: 'date-time' });

/** A price in minor units. Zero means free. */
export const priceMinorSchema = z
  .int('amount_invalid')
  .min(0, 'amount_negative')
  .max(MAX_AMOUNT_MINOR, 'amount_too_large');

/** The amount of a charge or a payment in minor units. */
export const amountMinorSchema = z
  .int('amount_invalid')
  .min(1, 'amount_not_positive')
  .max(MAX_AMOUNT_MINOR, 'amount_too_large');

export interface DateRange {
  startDate: string;
  endDate: string;
}

/** Pass to `superRefine` on an object with an inclusive `startDate` and `endDate`. */
export function validateDateRange(
  { startDate, endDate }: DateRange,
  context: z.RefinementCtx,
): void {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  if (dayCount < 1)
    context.addIssue({ code: 'custom', path: ['endDate'], message: 'date_range_reversed' });
  if (dayCount > MAX_DATE_RANGE_DAYS) {
    context.addIssue({ code: 'custom', path: ['endDate'], message: 'date_range_too_long' });
  }
}

/** The `nextCursor` of a list ordered by `sequenceNumber`. */
export const sequenceCursorSchema = z
  .string()
  .regex(/^\d{1,15}$/)
  .transform(Number);

export const errorResponseSchema = z
  .object({
    code: z.string(),
    message: z.string().describe('For the user, in the `Accept-Language` language'),
    detail: z.string().describe('For the developer'),
    fieldErrors: z
      .record(z.string(), z.string())
      .optional()
      .describe('Messages by dotted field path'),
  })
  .meta({ id: 'ErrorResponse' });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
