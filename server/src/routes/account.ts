import { defineRoute, type Route } from './defineRoute.js';
import { allowSignedInUser } from '../policies/users.js';
import {
  changePasswordInputSchema,
  emailInputSchema,
  updateMeInputSchema,
  userSchema,
  verifyEmailInputSchema,
} from '../schemas/account.js';
import {
  correctEmail,
  resendVerificationCode,
  verifyEmail,
} from '../services/account/emailVerification.js';
import { updateProfile } from '../services/account/profile.js';
import { getUser } from '../services/account/users.js';
import { AUTH_RATE_LIMITS } from '../services/auth/authRateLimits.js';
import { changePassword } from '../services/auth/passwords.js';

export const accountRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/me',
    operationId: 'getMe',
    summary: 'Read the signed-in user',
    response: userSchema,
    authorize: allowSignedInUser,
    handle: (context) => getUser(context, context.userId),
  }),
  defineRoute({
    method: 'patch',
    path: '/me',
    operationId: 'updateMe',
    summary: 'Change the name, phone, roles, language or birth date',
    body: updateMeInputSchema,
    response: userSchema,
    authorize: allowSignedInUser,
    handle: (context, { body }) => updateProfile(context, body),
  }),
  defineRoute({
    method: 'put',
    path: '/me/password',
    operationId: 'changePassword',
    summary: 'Set or replace the password and sign out the other devices',
    body: changePasswordInputSchema,
    authorize: allowSignedInUser,
    handle: (context, { body }) => changePassword(context, body),
  }),
  defineRoute({
    method: 'put',
    path: '/me/email',
    operationId: 'correctEmail',
    summary: 'Replace an unverified e-mail and mail a code to the new address',
    rateLimit: AUTH_RATE_LIMITS.emailCorrectionsPerUser,
    body: emailInputSchema,
    response: userSchema,
    authorize: allowSignedInUser,
    handle: (context, { body }) => correctEmail(context, body.email),
  }),
  defineRoute({
    method: 'post',
    path: '/me/email/code',
    operationId: 'resendVerificationCode',
    summary: 'Mail a new verification code',
    authorize: allowSignedInUser,
    handle: (context) => resendVerificationCode(context),
  }),
  defineRoute({
    method: 'post',
    path: '/me/email/verify',
    operationId: 'verifyEmail',
    summary: 'Verify the e-mail with its code, keeping the password',
    body: verifyEmailInputSchema,
    response: userSchema,
    authorize: allowSignedInUser,
    handle: (context, { body }) => verifyEmail(context, body.code),
  }),
];
