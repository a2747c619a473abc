import { z } from 'zod';

import {
  dateSchema,
  emailSchema,
  idSchema,
  instantSchema,
  nameSchema,
  phoneSchema,
} from './common.js';
import { languageSchema, userRoleSchema } from './enums.js';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

const passwordTextSchema = z.string().normalize().max(MAX_PASSWORD_LENGTH);
export const passwordSchema = passwordTextSchema.min(1);
export const newPasswordSchema = passwordTextSchema.min(MIN_PASSWORD_LENGTH);
export const oneTimeCodeSchema = z
  .string()
  .trim()
  .regex(/^\d{6}$/, 'code_incorrect');

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    isEmailVerified: z.boolean(),
    hasPassword: z.boolean(),
    displayName: z.string().describe('Empty after a sign-up by code, until the user gives a name'),
    phone: z.string().nullable(),
    photoUrl: z.string().nullable(),
    birthDate: dateSchema.nullable().describe('Of the participant who is the user in person'),
    roles: z.array(userRoleSchema),
    language: languageSchema,
    createdAt: instantSchema,
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

export const updateMeInputSchema = z
  .object({
    displayName: nameSchema,
    phone: phoneSchema.nullable(),
    roles: z.array(userRoleSchema).min(1).max(userRoleSchema.options.length),
    language: languageSchema,
    birthDate: dateSchema.describe('Creates or updates the participant who is the user in person'),
  })
  .partial()
  .meta({ id: 'UpdateMeInput' });
export type UpdateMeInput = z.infer<typeof updateMeInputSchema>;

export const changePasswordInputSchema = z
  .object({
    currentPassword: passwordSchema.optional().describe('Required if the account has a password'),
    newPassword: newPasswordSchema,
  })
  .meta({ id: 'ChangePasswordInput' });
export type ChangePasswordInput = z.infer<typeof changePasswordInputSchema>;

export const emailInputSchema = z.object({ email: emailSchema }).meta({ id: 'EmailInput' });

export const verifyEmailInputSchema = z
  .object({ code: oneTimeCodeSchema })
  .meta({ id: 'VerifyEmailInput' });
