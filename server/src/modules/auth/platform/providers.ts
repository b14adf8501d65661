import { createPrivateKey, type KeyObject } from 'node:crypto';
import { createRemoteJWKSet, SignJWT, type JWTVerifyGetKey } from 'jose';
import type { Config } from '../../../config.js';
import type { ProviderName } from '../schemas.js';

const APPLE_ISSUER = 'https://appleid.apple.com';

interface ProviderEndpoints {
  authorizationUrl: string;
  tokenUrl: string;
  keySetUrl: string;
  /** Set for a provider that requires its grant to be revoked when the account is deleted. */
  revocationUrl?: string;
}

export interface PlatformProvider extends ProviderEndpoints {
  name: ProviderName;
  issuers: string[];
  scope: string;
  keySet: JWTVerifyGetKey;
  iosClientId?: string;
  browserClientId?: string;
  createClientSecret(clientId: string): Promise<string>;
}

export type PlatformProviders = Partial<Record<ProviderName, PlatformProvider>>;

const PROVIDER_ENDPOINTS: Record<ProviderName, ProviderEndpoints> = {
  apple: {
    authorizationUrl: `${APPLE_ISSUER}/auth/authorize`,
    tokenUrl: `${APPLE_ISSUER}/auth/token`,
    keySetUrl: `${APPLE_ISSUER}/auth/keys`,
    revocationUrl: `${APPLE_ISSUER}/auth/revoke`,
  },
  google: {
    authorizationUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
    tokenUrl: 'https://oauth2.googleapis.com/token',
    keySetUrl: 'https://www.googleapis.com/oauth2/v3/certs',
  },
};

function parseApplePrivateKey(pem: string): KeyObject {
  try {
    // Many deployment tools hold a multi-line value with escaped line breaks.
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch (error) {
    throw new Error('Invalid configuration: APPLE_PRIVATE_KEY: must be the text of a .p8 file', {
      cause: error,
    });
  }
}

function createAppleProvider(
  config: Config['apple'],
  endpoints: ProviderEndpoints,
): PlatformProvider | undefined {
  if (!config) return undefined;
  const privateKey = parseApplePrivateKey(config.privateKey);
  return {
    ...endpoints,
    name: 'apple',
    issuers: [APPLE_ISSUER],
    scope: 'name email',
    keySet: createRemoteJWKSet(new URL(endpoints.keySetUrl)),
    iosClientId: config.bundleId,
    browserClientId: config.serviceId,
    createClientSecret: (clientId) =>
      new SignJWT()
        .setProtectedHeader({ alg: 'ES256', kid: config.keyId })
        .setIssuer(config.teamId)
        .setSubject(clientId)
        .setAudience(APPLE_ISSUER)
        .setIssuedAt()
        .setExpirationTime('5m')
        .sign(privateKey),
  };
}

function createGoogleProvider(
  { iosClientId, webClientId, webClientSecret = '' }: Config['google'],
  endpoints: ProviderEndpoints,
): PlatformProvider | undefined {
  if (!iosClientId && !webClientId) return undefined;
  return {
    ...endpoints,
    name: 'google',
    issuers: ['https://accounts.google.com', 'accounts.google.com'],
    scope: 'openid email profile',
    keySet: createRemoteJWKSet(new URL(endpoints.keySetUrl)),
    iosClientId,
    browserClientId: webClientId,
    createClientSecret: () => Promise.resolve(webClientSecret),
  };
}

export function createPlatformProviders(
  config: Pick<Config, 'apple' | 'google'>,
  endpoints = PROVIDER_ENDPOINTS,
): PlatformProviders {
  return {
    apple: createAppleProvider(config.apple, endpoints.apple),
    google: createGoogleProvider(config.google, endpoints.google),
  };
}
