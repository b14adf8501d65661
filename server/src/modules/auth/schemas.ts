import { z } from 'zod';
import { createTextSchema } from '../../http/fields.js';
import { displayNameSchema, userSchema } from '../account/schemas.js';

const MAX_EMAIL_LENGTH = 254;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;
const MAX_TOKEN_LENGTH = 8192;
const MAX_STATE_LENGTH = 256;
export const RESET_CODE_LENGTH = 8;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, { abort: true })
  .check(z.email());

const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
const tokenSchema = createTextSchema(MAX_TOKEN_LENGTH);
const providerNameSchema = z.enum(['apple', 'google']).meta({ id: 'ProviderName' });

export const signUpSchema = z
  .object({
    email: emailSchema,
    password: newPasswordSchema,
    displayName: displayNameSchema,
    units: userSchema.shape.units.optional(),
  })
  .meta({ id: 'SignUpRequest' });

export const logInSchema = z
  .object({ email: emailSchema, password: z.string().min(1).max(MAX_PASSWORD_LENGTH) })
  .meta({ id: 'LogInRequest' });

export const refreshTokenBodySchema = z.object({ refreshToken: tokenSchema });

export const authSessionSchema = z
  .object({
    accessToken: z.string(),
    expiresInSec: z.int(),
    refreshToken: z.string(),
    user: userSchema,
  })
  .meta({ id: 'AuthSession' });

export const resetRequestSchema = z.object({ email: emailSchema });

export const resetConfirmationSchema = z
  .object({
    email: emailSchema,
    code: createTextSchema(2 * RESET_CODE_LENGTH).meta({
      description: `${RESET_CODE_LENGTH} digits; spaces and dashes are ignored`,
    }),
    password: newPasswordSchema,
  })
  .meta({ id: 'PasswordResetConfirmation' });

const providerOptionsSchema = z
  .object({ iosClientId: z.string().nullable(), hasBrowserFlow: z.boolean() })
  .meta({ id: 'ProviderOptions' });

export const authOptionsSchema = z
  .object({
    hasPasswordReset: z.boolean(),
    apple: providerOptionsSchema,
    google: providerOptionsSchema,
  })
  .meta({ id: 'AuthOptions' });

export const nonceSchema = z.object({ nonce: z.string() });

const idTokenCredentialSchema = z
  .object({
    flow: z.literal('idToken'),
    provider: providerNameSchema,
    idToken: tokenSchema,
    nonce: tokenSchema,
    authorizationCode: tokenSchema.optional().meta({
      description: 'From Apple; lets the server revoke the grant when the account is deleted',
    }),
    displayName: createTextSchema(MAX_STATE_LENGTH, 0).optional(),
  })
  .meta({ id: 'IdTokenCredential' });

const browserCredentialSchema = z
  .object({ flow: z.literal('browser'), code: tokenSchema, codeVerifier: tokenSchema })
  .meta({ id: 'BrowserCredential' });

export const platformCredentialSchema = z
  .discriminatedUnion('flow', [idTokenCredentialSchema, browserCredentialSchema])
  .meta({ id: 'PlatformCredential' });

export const providerParamsSchema = z.object({ provider: providerNameSchema });

export const browserStartSchema = z.object({
  codeChallenge: z.string().regex(/^[\w-]{43}$/, 'must be a base64url SHA-256 digest'),
  state: createTextSchema(MAX_STATE_LENGTH),
});

export const browserCallbackSchema = z.object({
  state: tokenSchema,
  code: tokenSchema.optional(),
  user: tokenSchema.optional(),
});

export type SignUpRequest = z.infer<typeof signUpSchema>;
export type LogInRequest = z.infer<typeof logInSchema>;
export type AuthSession = z.infer<typeof authSessionSchema>;
export type AuthOptions = z.infer<typeof authOptionsSchema>;
export type ResetConfirmation = z.infer<typeof resetConfirmationSchema>;
export type ProviderName = z.infer<typeof providerNameSchema>;
export type IdTokenCredential = z.infer<typeof idTokenCredentialSchema>;
export type BrowserCredential = z.infer<typeof browserCredentialSchema>;
export type BrowserStart = z.infer<typeof browserStartSchema>;
export type BrowserCallback = z.infer<typeof browserCallbackSchema>;

/** A person as a provider has confirmed them. */
export interface PlatformIdentity {
  provider: ProviderName;
  subject: string;
  verifiedEmail?: string;
  displayName?: string;
  encryptedGrant?: string;
}
