import { createInstance, type TFunction } from 'i18next';

import { accounts } from './accounts.js';
import { attendance } from './attendance.js';
import { clubs } from './clubs.js';
import { common } from './common.js';
import { discover } from './discover.js';
import { enrollment } from './enrollment.js';
import { finance } from './finance.js';
import { lessons } from './lessons.js';
import { notifications } from './notifications.js';
import { privacy } from './privacy.js';
import { schedule } from './schedule.js';
import { spreadsheets } from './spreadsheets.js';

export const LANGUAGES = ['en', 'uk'] as const;
export type Language = (typeof LANGUAGES)[number];

const en = {
  accounts: accounts.en,
  attendance: attendance.en,
  clubs: clubs.en,
  discover: discover.en,
  enrollment: enrollment.en,
  finance: finance.en,
  lessons: lessons.en,
  notifications: notifications.en,
  privacy: privacy.en,
  schedule: schedule.en,
  spreadsheets: spreadsheets.en,
  errors: {
    ...common.en.errors,
    ...accounts.en.errors,
    ...attendance.en.errors,
    ...clubs.en.errors,
    ...discover.en.errors,
    ...enrollment.en.errors,
    ...finance.en.errors,
    ...lessons.en.errors,
    ...notifications.en.errors,
    ...privacy.en.errors,
    ...schedule.en.errors,
    ...spreadsheets.en.errors,
  },
};

const uk = {
  accounts: accounts.uk,
  attendance: attendance.uk,
  clubs: clubs.uk,
  discover: discover.uk,
  enrollment: enrollment.uk,
  finance: finance.uk,
  lessons: lessons.uk,
  notifications: notifications.uk,
  privacy: privacy.uk,
  schedule: schedule.uk,
  spreadsheets: spreadsheets.uk,
  errors: {
    ...common.uk.errors,
    ...accounts.uk.errors,
    ...attendance.uk.errors,
    ...clubs.uk.errors,
    ...discover.uk.errors,
    ...enrollment.uk.errors,
    ...finance.uk.errors,
    ...lessons.uk.errors,
    ...notifications.uk.errors,
    ...privacy.uk.errors,
    ...schedule.uk.errors,
    ...spreadsheets.uk.errors,
  },
};

export type ErrorCode = keyof typeof en.errors;
export type MessageValues = Record<string, string | number>;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

function createTranslator(language: Language): Promise<TFunction> {
  return createInstance().init({
    resources: { en: { translation: en }, uk: { translation: uk } },
    lng: language,
    fallbackLng: 'en',
    interpolation: { escapeValue: false },
  });
}

// One instance for each language, because `getFixedT` copies the options on every call.
const TRANSLATORS = { en: await createTranslator('en'), uk: await createTranslator('uk') };

export function getTranslator(language: Language): TFunction {
  return TRANSLATORS[language];
}

export function isErrorCode(value: string): value is ErrorCode {
  return Object.hasOwn(en.errors, value);
}

export function translateError(
  language: Language,
  code: ErrorCode,
  values: MessageValues = {},
): string {
  return getTranslator(language)(`errors.${code}`, { replace: values });
}
