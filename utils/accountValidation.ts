import { z } from 'zod';

import { MAX_NAME_LENGTH } from '@/constants/limits';
import { i18n } from '@/locales/i18n';

import { createRequiredTextSchema } from './validation';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

const passwordTextSchema = z.string().max(MAX_PASSWORD_LENGTH, {
  error: () => i18n.t('common.validation.maxLength', { count: MAX_PASSWORD_LENGTH }),
});

export const passwordSchema = passwordTextSchema.min(1, {
  error: () => i18n.t('common.validation.required'),
});

export const newPasswordSchema = passwordTextSchema.min(MIN_PASSWORD_LENGTH, {
  error: () => i18n.t('auth.validation.passwordLength', { min: MIN_PASSWORD_LENGTH }),
});

export const oneTimeCodeSchema = z
  .string()
  .regex(/^\d{6}$/, { error: () => i18n.t('auth.validation.code') });

export const personNameSchema = createRequiredTextSchema(MAX_NAME_LENGTH);
