import { errors, jwtVerify } from 'jose';
import { z } from 'zod';
import type { Dependencies } from '../../../dependencies.js';
import { HttpError } from '../../../http/errors.js';
import { emailSchema, type PlatformIdentity, type ProviderName } from '../schemas.js';
import type { PlatformProvider } from './providers.js';

const REQUEST_TIMEOUT_MS = 10_000;

/** One of the app's registrations with a provider. */
export interface ProviderClient {
  provider: PlatformProvider;
  clientId: string;
}

const claimsSchema = z.object({
  sub: z.string().min(1),
  nonce: z.string(),
  email: emailSchema.optional().catch(undefined),
  // Apple sends this flag as a boolean or as a string.
  email_verified: z.union([z.boolean(), z.stringbool()]).catch(false),
  name: z.string().optional(),
});

const tokenResponseSchema = z.object({
  id_token: z.string(),
  refresh_token: z.string().optional(),
});

export function createInvalidCredentialError(reason: string): HttpError {
  return new HttpError(401, 'invalid_platform_credential', `Sign-in was refused: ${reason}`);
}

function createUnavailableError(provider: PlatformProvider): HttpError {
  return new HttpError(503, 'unavailable', `Provider ${provider.name} is unavailable; retry later`);
}

export function getProviderClient(
  { platformProviders }: Dependencies,
  name: ProviderName,
  clientKey: 'iosClientId' | 'browserClientId',
): ProviderClient {
  const provider = platformProviders[name];
  const clientId = provider?.[clientKey];
  if (provider && clientId) return { provider, clientId };
  throw new HttpError(400, 'not_configured', `Provider ${name} is not configured for this flow`);
}

/** jose reports a key set that it cannot download as a timeout or with its generic code. */
function isTokenError(error: unknown): error is errors.JOSEError {
  const downloadErrorCodes: string[] = [errors.JWKSTimeout.code, errors.JOSEError.code];
  return error instanceof errors.JOSEError && !downloadErrorCodes.includes(error.code);
}

/** Checks the signature, issuer, audience, expiry and nonce. */
export async function verifyIdToken(
  { provider, clientId }: ProviderClient,
  idToken: string,
  expectedNonce: string,
): Promise<PlatformIdentity> {
  const { payload } = await jwtVerify(idToken, provider.keySet, {
    algorithms: ['RS256'],
    issuer: provider.issuers,
    audience: clientId,
    requiredClaims: ['exp'],
  }).catch((error: unknown) => {
    throw isTokenError(error)
      ? createInvalidCredentialError(error.message)
      : createUnavailableError(provider);
  });

  const { data: claims } = claimsSchema.safeParse(payload);
  if (claims?.nonce !== expectedNonce) {
    throw createInvalidCredentialError('idToken lacks a subject or the expected nonce');
  }
  return {
    provider: provider.name,
    subject: claims.sub,
    verifiedEmail: claims.email_verified ? claims.email : undefined,
    displayName: claims.name,
  };
}

export async function postForm(
  { provider, clientId }: ProviderClient,
  url: string,
  fields: Record<string, string>,
): Promise<Response> {
  const clientSecret = await provider.createClientSecret(clientId);
  const response = await fetch(url, {
    method: 'POST',
    body: new URLSearchParams({ client_id: clientId, client_secret: clientSecret, ...fields }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  }).catch(() => undefined);

  if (!response || response.status >= 500) throw createUnavailableError(provider);
  if (!response.ok)
    throw createInvalidCredentialError(`${provider.name} answered ${response.status}`);
  return response;
}

export async function exchangeAuthorizationCode(
  client: ProviderClient,
  code: string,
  redirectUri?: string,
): Promise<{ idToken: string; refreshToken?: string }> {
  const response = await postForm(client, client.provider.tokenUrl, {
    grant_type: 'authorization_code',
    code,
    ...(redirectUri && { redirect_uri: redirectUri }),
  });
  const tokens = tokenResponseSchema.parse(await response.json());
  return { idToken: tokens.id_token, refreshToken: tokens.refresh_token };
}
