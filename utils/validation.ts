/**
 * Zod schemas for form fields. Each takes the text of an input and outputs the API's value.
 * Messages are resolved during validation, so a module-level schema follows a language switch.
 */
import { z } from 'zod';

import { i18n } from '@/locales/i18n';

import { isValidDate, isValidTime } from './dates';
import { formatAmount, MAX_AMOUNT_MINOR, parseMoney } from './money';
import { parsePhone } from './phone';

const MAX_EMAIL_LENGTH = 254;

type TextSchema<TOutput> = z.ZodType<TOutput, string>;

function getRequiredMessage(): string {
  return i18n.t('common.validation.required');
}

function addIssue(context: z.RefinementCtx, message: string): never {
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
}

function createNonEmptySchema(): z.ZodString {
  return z.string({ error: getRequiredMessage }).trim().min(1, { error: getRequiredMessage });
}

function limitLength(schema: z.ZodString, maxLength: number): z.ZodString {
  return schema.max(maxLength, {
    error: () => i18n.t('common.validation.maxLength', { count: maxLength }),
  });
}

/** Trimmed text that may be empty. */
export function createTextSchema(maxLength: number): z.ZodString {
  return limitLength(z.string().trim(), maxLength);
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return limitLength(createNonEmptySchema(), maxLength);
}

/** Outputs the address in lower case. */
export function createEmailSchema(): TextSchema<string> {
  return createRequiredTextSchema(MAX_EMAIL_LENGTH)
    .toLowerCase()
    .pipe(z.email({ error: () => i18n.t('common.validation.email') }));
}

/** Outputs E.164. A number without a country code is read as Ukrainian. */
export function createPhoneSchema(): TextSchema<string> {
  return createNonEmptySchema().transform(
    (text, context) => parsePhone(text) ?? addIssue(context, i18n.t('common.validation.phone')),
  );
}

/** `min` and `max` are inclusive. */
export function createIntegerSchema(min: number, max: number): TextSchema<number> {
  return createNonEmptySchema().transform((text, context) => {
    const value = Number(text);
    if (/^-?\d+$/.test(text) && value >= min && value <= max) return value;
    return addIssue(context, i18n.t('common.validation.integerRange', { min, max }));
  });
}

/** Outputs minor units. */
export function createMoneySchema({ allowZero = false } = {}): TextSchema<number> {
  return createNonEmptySchema().transform((text, context) => {
    const amountMinor = parseMoney(text);
    if (amountMinor === null) return addIssue(context, i18n.t('common.validation.amount'));
    if (amountMinor <= 0 && !allowZero)
      return addIssue(context, i18n.t('common.validation.amountPositive'));
    if (amountMinor < 0) return addIssue(context, i18n.t('common.validation.amountNonNegative'));
    if (amountMinor > MAX_AMOUNT_MINOR) {
      const max = formatAmount(MAX_AMOUNT_MINOR);
      return addIssue(context, i18n.t('common.validation.amountMax', { max }));
    }
    return amountMinor;
  });
}

export function createDateSchema(): z.ZodString {
  const getMessage = (): string => i18n.t('common.validation.date');
  return z.string({ error: getMessage }).refine(isValidDate, { error: getMessage });
}

export function createTimeSchema(): z.ZodString {
  const getMessage = (): string => i18n.t('common.validation.time');
  return z.string({ error: getMessage }).refine(isValidTime, { error: getMessage });
}

/** A required `ChoiceField` or `SelectField` whose unselected value is ''. */
export function createSelectionSchema(): z.ZodString {
  const getMessage = (): string => i18n.t('common.validation.selection');
  return z.string({ error: getMessage }).min(1, { error: getMessage });
}

/** A `MultiChoiceField` with at least one selected item. */
export function createMultiSelectionSchema<TItem extends z.ZodType>(
  itemSchema: TItem,
): z.ZodArray<TItem> {
  return z.array(itemSchema).min(1, { error: () => i18n.t('common.validation.multiSelection') });
}

/** Outputs null for blank text and applies `schema` to any other. */
export function makeOptional<TOutput>(schema: TextSchema<TOutput>): TextSchema<TOutput | null> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema.nullable());
}
