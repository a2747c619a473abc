import { getTranslator, type Language } from '../../locales/index.js';
import type { ChargeRow } from '../../models/finance.js';
import type { PassRow } from '../../models/passes.js';

type DateFormats = Record<'month' | 'dayAndMonth', Intl.DateTimeFormat>;

function createDateFormats(locale: string): DateFormats {
  return {
    month: new Intl.DateTimeFormat(locale, { month: 'long', timeZone: 'UTC' }),
    dayAndMonth: new Intl.DateTimeFormat(locale, {
      day: 'numeric',
      month: 'long',
      timeZone: 'UTC',
    }),
  };
}

const DATE_FORMATS: Record<Language, DateFormats> = {
  en: createDateFormats('en-GB'),
  uk: createDateFormats('uk'),
};

/** Returns the coach's text, or else a description of the charge's type in `language`. */
export function describeCharge(
  language: Language,
  charge: Pick<ChargeRow, 'description' | 'chargeType' | 'billingMonth' | 'dueDate'>,
): string {
  if (charge.description !== null) return charge.description;
  const formats = DATE_FORMATS[language];
  const date = new Date(charge.billingMonth ?? charge.dueDate);
  return getTranslator(language)(`finance.chargeDescriptions.${charge.chargeType}`, {
    month: `${formats.month.format(date)} ${date.getUTCFullYear()}`,
    date: formats.dayAndMonth.format(date),
  });
}

/** Returns the name at the time of sale, or a generic one for an imported pass. */
export function getPassName(language: Language, pass: Pick<PassRow, 'name'>): string {
  return pass.name ?? getTranslator(language)('finance.defaultPassName');
}
