import { defineRoute } from '../../http/route.js';
import { SIGN_IN_RATE_LIMIT } from './limits.js';
import { getAuthOptions } from './options.js';
import { confirmPasswordReset, requestPasswordReset } from './password-reset.js';
import { logIn, signUp } from './passwords.js';
import {
  authOptionsSchema,
  authSessionSchema,
  logInSchema,
  refreshTokenBodySchema,
  resetConfirmationSchema,
  resetRequestSchema,
  signUpSchema,
} from './schemas.js';
import { refreshSession, revokeSession } from './sessions.js';

export const authRoutes = [
  defineRoute({
    method: 'get',
    path: '/auth/options',
    operationId: 'getAuthOptions',
    summary: 'List the sign-in methods that this server is configured for',
    access: 'public',
    response: authOptionsSchema,
    handler: (_request, dependencies) => getAuthOptions(dependencies),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/signup',
    operationId: 'signUp',
    summary: 'Create an account',
    access: 'public',
    rateLimit: SIGN_IN_RATE_LIMIT,
    body: signUpSchema,
    status: 201,
    response: authSessionSchema,
    handler: ({ body }, dependencies) => signUp(dependencies, body),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/login',
    operationId: 'logIn',
    summary: 'Sign in with email and password',
    access: 'public',
    rateLimit: SIGN_IN_RATE_LIMIT,
    body: logInSchema,
    response: authSessionSchema,
    handler: ({ body, clientAddress }, dependencies) => logIn(dependencies, body, clientAddress),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/refresh',
    operationId: 'refreshSession',
    summary: 'Exchange a refresh token for new tokens',
    access: 'public',
    body: refreshTokenBodySchema,
    response: authSessionSchema,
    handler: ({ body }, dependencies) => refreshSession(dependencies, body.refreshToken),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/logout',
    operationId: 'logOut',
    summary: "Revoke a refresh token's session",
    access: 'public',
    body: refreshTokenBodySchema,
    handler: ({ body }, dependencies) => revokeSession(dependencies, body.refreshToken),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/password-reset',
    operationId: 'requestPasswordReset',
    summary: 'Email a reset code, if the address has an account',
    access: 'public',
    rateLimit: SIGN_IN_RATE_LIMIT,
    body: resetRequestSchema,
    handler: ({ body }, dependencies) => requestPasswordReset(dependencies, body.email),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/password-reset/confirm',
    operationId: 'confirmPasswordReset',
    summary: 'Set a new password, sign out every other phone and sign in',
    access: 'public',
    rateLimit: SIGN_IN_RATE_LIMIT,
    body: resetConfirmationSchema,
    response: authSessionSchema,
    handler: ({ body }, dependencies) => confirmPasswordReset(dependencies, body),
  }),
];
