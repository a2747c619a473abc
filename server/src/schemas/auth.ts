import { z } from 'zod';

import { newPasswordSchema, oneTimeCodeSchema, passwordSchema, userSchema } from './account.js';
import { emailSchema, nameSchema } from './common.js';

const MAX_REFRESH_TOKEN_LENGTH = 1_000;

export const authResultSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string(), user: userSchema })
  .meta({ id: 'AuthResult' });
export type AuthResult = z.infer<typeof authResultSchema>;

export const signUpInputSchema = z
  .object({ email: emailSchema, password: newPasswordSchema, displayName: nameSchema })
  .meta({ id: 'SignUpInput' });
export type SignUpInput = z.infer<typeof signUpInputSchema>;

export const passwordSignInInputSchema = z
  .object({ email: emailSchema, password: passwordSchema })
  .meta({ id: 'PasswordSignInInput' });
export type PasswordSignInInput = z.infer<typeof passwordSignInInputSchema>;

export const codeSignInInputSchema = z
  .object({
    email: emailSchema,
    code: oneTimeCodeSchema,
    newPassword: newPasswordSchema
      .optional()
      .describe('Replaces the password and revokes every earlier login'),
  })
  .meta({ id: 'CodeSignInInput' });
export type CodeSignInInput = z.infer<typeof codeSignInInputSchema>;

export const refreshTokenInputSchema = z
  .object({ refreshToken: z.string().min(1).max(MAX_REFRESH_TOKEN_LENGTH) })
  .meta({ id: 'RefreshTokenInput' });
