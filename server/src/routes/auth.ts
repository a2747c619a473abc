import { definePublicRoute, type Route } from './defineRoute.js';
import { emailInputSchema } from '../schemas/account.js';
import {
  authResultSchema,
  codeSignInInputSchema,
  passwordSignInInputSchema,
  refreshTokenInputSchema,
  signUpInputSchema,
} from '../schemas/auth.js';
import { AUTH_RATE_LIMITS } from '../services/auth/authRateLimits.js';
import { revokeLogin, rotateRefreshToken } from '../services/auth/logins.js';
import { sendCode } from '../services/auth/oneTimeCodes.js';
import { signInWithCode, signInWithPassword, signUp } from '../services/auth/signIn.js';

export const authRoutes: Route[] = [
  definePublicRoute({
    method: 'post',
    path: '/auth/signup',
    operationId: 'signUp',
    summary: 'Create an account with a password and mail its verification code',
    authentication: 'none',
    rateLimit: AUTH_RATE_LIMITS.signUpsPerIp,
    body: signUpInputSchema,
    response: authResultSchema,
    status: 201,
    handle: (context, { body }) => signUp(context, body),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/login',
    operationId: 'signInWithPassword',
    summary: 'Sign in with an e-mail and a password',
    authentication: 'none',
    body: passwordSignInInputSchema,
    response: authResultSchema,
    handle: (context, { body }) => signInWithPassword(context, body),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/code/request',
    operationId: 'requestSignInCode',
    summary: 'Mail a sign-in code, whether or not the address has an account',
    authentication: 'none',
    body: emailInputSchema,
    handle: (context, { body }) => sendCode(context, { email: body.email, purpose: 'signIn' }),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/code/verify',
    operationId: 'signInWithCode',
    summary: 'Sign in, create an account or recover a password with a mailed code',
    authentication: 'none',
    body: codeSignInInputSchema,
    response: authResultSchema,
    handle: (context, { body }) => signInWithCode(context, body),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/refresh',
    operationId: 'rotateRefreshToken',
    summary: 'Exchange a refresh token for new tokens',
    authentication: 'none',
    body: refreshTokenInputSchema,
    response: authResultSchema,
    handle: (context, { body }) => rotateRefreshToken(context, body.refreshToken),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/logout',
    operationId: 'revokeLogin',
    summary: 'Revoke the access, refresh and push tokens of one device',
    authentication: 'none',
    body: refreshTokenInputSchema,
    handle: (context, { body }) => revokeLogin(context, body.refreshToken),
  }),
];
