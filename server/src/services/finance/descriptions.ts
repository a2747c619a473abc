import { memoize } from 'es-toolkit';

import { getTranslator, type Language } from '../../locales/index.js';
import type { ChargeRow } from '../../models/finance.js';
import type { PassRow } from '../../models/passes.js';
import { formatDates, formatMonth } from '../../utils/formatting.js';

interface DescriptionKey extends Pick<ChargeRow, 'chargeType'> {
  language: Language;
  date: string;
}

/** Memoized, because the charges of all clubs share a few hundred dates a year. */
const describeChargeType = memoize(
  ({ language, chargeType, date }: DescriptionKey): string =>
    getTranslator(language)(`finance.chargeDescriptions.${chargeType}`, {
      month: formatMonth(language, date),
      date: formatDates(language, date),
    }),
  { getCacheKey: ({ language, chargeType, date }) => `${language}:${chargeType}:${date}` },
);

/** Returns the coach's text, or else a description of the charge's type in `language`. */
export function describeCharge(
  language: Language,
  charge: Pick<ChargeRow, 'description' | 'chargeType' | 'billingMonth' | 'dueDate'>,
): string {
  if (charge.description !== null) return charge.description;
  const date = charge.billingMonth ?? charge.dueDate;
  return describeChargeType({ language, chargeType: charge.chargeType, date });
}

/** Returns the name at the time of sale, or a generic one for an imported pass. */
export function getPassName(language: Language, pass: Pick<PassRow, 'name'>): string {
  return pass.name ?? getTranslator(language)('finance.defaultPassName');
}
