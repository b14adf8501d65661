import { defineRoute } from '../../../http/route.js';
import { SIGN_IN_RATE_LIMIT } from '../limits.js';
import {
  authSessionSchema,
  browserCallbackSchema,
  browserStartSchema,
  nonceSchema,
  platformCredentialSchema,
  providerParamsSchema,
} from '../schemas.js';
import { completeBrowserFlow, redeemAppCode, startBrowserFlow } from './browser-flow.js';
import { signInWithIdToken } from './id-token-flow.js';
import { createNonce } from './nonces.js';

export const platformRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/platform/nonce',
    operationId: 'createPlatformNonce',
    summary: 'Issue a single-use nonce for an ID token',
    access: 'public',
    rateLimit: SIGN_IN_RATE_LIMIT,
    response: nonceSchema,
    handler: async (_request, dependencies) => ({ nonce: await createNonce(dependencies) }),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/platform',
    operationId: 'signInWithPlatform',
    summary: 'Sign in or sign up with Apple or Google',
    access: 'public',
    rateLimit: SIGN_IN_RATE_LIMIT,
    body: platformCredentialSchema,
    response: authSessionSchema,
    handler: ({ body }, dependencies) =>
      body.flow === 'idToken'
        ? signInWithIdToken(dependencies, body)
        : redeemAppCode(dependencies, body),
  }),
  defineRoute({
    method: 'get',
    path: '/auth/platform/:provider/start',
    operationId: 'startBrowserSignIn',
    summary: "Redirect a browser to the provider's sign-in page",
    access: 'public',
    rateLimit: SIGN_IN_RATE_LIMIT,
    params: providerParamsSchema,
    query: browserStartSchema,
    response: 'redirect',
    handler: ({ params, query }, dependencies) =>
      startBrowserFlow(dependencies, params.provider, query),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/platform/callback',
    operationId: 'completeBrowserSignIn',
    summary: "Receive the provider's answer and redirect to the app",
    access: 'public',
    rateLimit: SIGN_IN_RATE_LIMIT,
    body: browserCallbackSchema,
    isFormEncoded: true,
    response: 'redirect',
    handler: ({ body }, dependencies) => completeBrowserFlow(dependencies, body),
  }),
];
