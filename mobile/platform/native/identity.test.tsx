import { createHash } from 'node:crypto';

import { signInAsync } from 'expo-apple-authentication';
import { exchangeCodeAsync } from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { identityProvider } from './identity';

jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: {},
  signInAsync: jest.fn(),
}));
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn(),
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (_algorithm, text, { encoding }) =>
      crypto.createHash('sha256').update(text).digest(encoding),
  };
});

const AUTH_OPTIONS = {
  apple: { iosClientId: 'com.milecall.app', hasBrowserFlow: false },
  google: { iosClientId: '123-abc.apps.googleusercontent.com', hasBrowserFlow: true },
};

const requestCredential = (provider) =>
  identityProvider.requestCredential({
    provider,
    authOptions: AUTH_OPTIONS,
    apiUrl: 'https://api.example.com',
    createNonce: async () => 'server-nonce',
  });

const getOpenedUrl = () => new URL(openAuthSessionAsync.mock.lastCall[0]);
const getCodeChallenge = (verifier) => createHash('sha256').update(verifier).digest('base64url');

function redirectWith(parameters) {
  openAuthSessionAsync.mockImplementation(async (url, redirectUri) => {
    const state = new URL(url).searchParams.get('state');
    return {
      type: 'success',
      url: `${redirectUri}?${new URLSearchParams({ state, ...parameters })}`,
    };
  });
}

describe('on Android', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));

  it('offers only providers with a browser flow', () => {
    expect(identityProvider.getSupportedProviders(AUTH_OPTIONS)).toEqual(['google']);
  });

  it('returns the code with the verifier of the challenge that the server received', async () => {
    redirectWith({ code: 'server-code' });

    const { codeVerifier, ...credential } = await requestCredential('google');

    expect(credential).toEqual({ flow: 'browser', code: 'server-code' });
    expect(openAuthSessionAsync).toHaveBeenLastCalledWith(
      expect.stringContaining(
        `https://api.example.com/auth/platform/google/start?codeChallenge=${getCodeChallenge(codeVerifier)}&`,
      ),
      'milecall://auth',
      {},
    );
  });

  it.each([
    [{ code: 'server-code', state: 'other' }, 'state_mismatch'],
    [{ error: 'invalid_platform_credential' }, 'invalid_platform_credential'],
  ])('rejects a redirect with %j', async (parameters, expectedCode) => {
    redirectWith(parameters);

    await expect(requestCredential('google')).rejects.toThrow(expectedCode);
  });

  it('resolves with null when the user declines', async () => {
    redirectWith({ error: 'access_denied' });

    expect(await requestCredential('google')).toBeNull();
  });

  it('resolves with null when the user closes the browser', async () => {
    openAuthSessionAsync.mockResolvedValue({ type: 'dismiss' });

    expect(await requestCredential('google')).toBeNull();
  });
});

describe('on iOS', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'ios'));

  it('returns an Apple ID token for the server nonce', async () => {
    signInAsync.mockImplementation(async ({ nonce }) => ({
      identityToken: `token-for-${nonce}`,
      authorizationCode: 'apple-code',
      fullName: { givenName: 'Runner', familyName: null },
    }));

    expect(await requestCredential('apple')).toEqual({
      flow: 'idToken',
      provider: 'apple',
      idToken: 'token-for-server-nonce',
      nonce: 'server-nonce',
      authorizationCode: 'apple-code',
      displayName: 'Runner',
    });
  });

  it('resolves with null when the user cancels the Apple sheet', async () => {
    signInAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }));

    expect(await requestCredential('apple')).toBeNull();
  });

  it('exchanges a PKCE-bound Google code for an ID token with the server nonce', async () => {
    redirectWith({ code: 'google-code' });
    exchangeCodeAsync.mockImplementation(async ({ code }) => ({ idToken: `token-for-${code}` }));

    const credential = await requestCredential('google');

    const [{ extraParams }] = exchangeCodeAsync.mock.lastCall;
    expect(credential).toMatchObject({ idToken: 'token-for-google-code', nonce: 'server-nonce' });
    expect(Object.fromEntries(getOpenedUrl().searchParams)).toMatchObject({
      nonce: 'server-nonce',
      code_challenge: getCodeChallenge(extraParams.code_verifier),
      redirect_uri: 'com.googleusercontent.apps.123-abc:/oauthredirect',
    });
  });
});
