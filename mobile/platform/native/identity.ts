import * as AppleAuthentication from 'expo-apple-authentication';
import { AuthRequest, exchangeCodeAsync, Prompt, type AuthSessionResult } from 'expo-auth-session';
import { Platform } from 'react-native';

import type { PlatformCredential, ProviderName, ProviderOptions } from '../../api/types.gen';
import type { CredentialRequest, IdentityProvider } from '../identity';

const PROVIDER_NAMES: ProviderName[] = ['apple', 'google'];
const BROWSER_REDIRECT_URI = 'milecall://auth';
const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

/** Android has no ID token flow: Apple has no SDK there, and Google refuses a custom scheme. */
function getIdTokenClientId({ iosClientId }: ProviderOptions): string | null {
  return Platform.OS === 'ios' ? iosClientId : null;
}

/** Returns null when the user cancelled. */
function getAuthorizationCode(result: AuthSessionResult): string | null {
  if (result.type === 'error' && result.params.error !== 'access_denied') {
    throw new Error(`Authorization failed with error ${result.error?.code}`);
  }
  return result.type === 'success' ? (result.params.code ?? null) : null;
}

function ignoreAppleCancellation(error: unknown): null {
  if (error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED') {
    return null;
  }
  throw error;
}

async function requestAppleIdToken(nonce: string): Promise<PlatformCredential | null> {
  const { EMAIL, FULL_NAME } = AppleAuthentication.AppleAuthenticationScope;
  const response = await AppleAuthentication.signInAsync({
    nonce,
    requestedScopes: [EMAIL, FULL_NAME],
  }).catch(ignoreAppleCancellation);
  if (!response) return null;

  const { identityToken, authorizationCode, fullName } = response;
  if (!identityToken) throw new Error('The Apple credential has no identityToken');
  return {
    flow: 'idToken',
    provider: 'apple',
    idToken: identityToken,
    nonce,
    authorizationCode: authorizationCode ?? undefined,
    // Apple sends the name on the first sign-in only, and never in the token.
    displayName: [fullName?.givenName, fullName?.familyName].join(' ').trim() || undefined,
  };
}

async function requestGoogleIdToken(
  clientId: string,
  nonce: string,
): Promise<PlatformCredential | null> {
  // An iOS client's redirect scheme is its id in reverse DNS order.
  const redirectUri = `${clientId.split('.').reverse().join('.')}:/oauthredirect`;
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'email', 'profile'],
    prompt: Prompt.SelectAccount,
    extraParams: { nonce },
  });
  const code = getAuthorizationCode(await request.promptAsync(GOOGLE_ENDPOINTS));
  if (!code || !request.codeVerifier) return null;

  const { idToken } = await exchangeCodeAsync(
    { clientId, redirectUri, code, extraParams: { code_verifier: request.codeVerifier } },
    GOOGLE_ENDPOINTS,
  );
  if (!idToken) throw new Error('The Google token response has no id_token');
  return { flow: 'idToken', provider: 'google', idToken, nonce };
}

/** The server talks to the provider, and redirects to the app with a PKCE-bound code. */
async function requestBrowserCode({
  apiUrl,
  provider,
}: CredentialRequest): Promise<PlatformCredential | null> {
  const authorizationEndpoint = `${apiUrl}/auth/platform/${provider}/start`;
  const request = new AuthRequest({ clientId: 'milecall', redirectUri: BROWSER_REDIRECT_URI });
  const { codeChallenge, state } = await request.getAuthRequestConfigAsync();
  const url = `${authorizationEndpoint}?codeChallenge=${codeChallenge}&state=${state}`;
  const code = getAuthorizationCode(await request.promptAsync({ authorizationEndpoint }, { url }));
  const { codeVerifier } = request;
  return code && codeVerifier ? { flow: 'browser', code, codeVerifier } : null;
}

export const identityProvider: IdentityProvider = {
  getSupportedProviders: (authOptions) =>
    PROVIDER_NAMES.filter(
      (name) => getIdTokenClientId(authOptions[name]) !== null || authOptions[name].hasBrowserFlow,
    ),

  async requestCredential(request) {
    const clientId = getIdTokenClientId(request.authOptions[request.provider]);
    if (clientId === null) return requestBrowserCode(request);
    const nonce = await request.createNonce();
    return request.provider === 'apple'
      ? requestAppleIdToken(nonce)
      : requestGoogleIdToken(clientId, nonce);
  },
};
