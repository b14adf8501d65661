import { milliseconds } from 'date-fns/milliseconds';
import { generateKeyPair, jwtVerify, type JWTPayload } from 'jose';
import { describe, expect, it } from 'vitest';
import { platformIdentities } from '../../src/db/schema/auth.js';
import type { ProviderName } from '../../src/modules/auth/schemas.js';
import { startTestServer } from '../support/server.js';
import { IOS_CLIENT_IDS, ISSUERS, startFakeProvider } from './fake-provider.js';

const fakeProvider = await startFakeProvider();
const server = await startTestServer({
  adapters: { platformProviders: fakeProvider.platformProviders },
});

async function buildCredential(
  provider: ProviderName,
  claims: JWTPayload = {},
  privateKey?: CryptoKey,
) {
  const { nonce } = (await server.api.post('/auth/platform/nonce')).body;
  const defaults = { iss: ISSUERS[provider], aud: IOS_CLIENT_IDS[provider], nonce };
  const idToken = await fakeProvider.signIdToken({ ...defaults, ...claims }, privateKey);
  return { flow: 'idToken', provider, nonce, idToken };
}

function postCredential(credential: object) {
  return server.api.post('/auth/platform').send(credential);
}

async function signIn(provider: ProviderName, claims: JWTPayload = {}, fields = {}) {
  return postCredential({ ...(await buildCredential(provider, claims)), ...fields });
}

describe('ID token verification', () => {
  it.each(['apple', 'google'] as const)('keys a %s account by its subject', async (provider) => {
    const first = await signIn(provider, { sub: 'returning' });
    const second = await signIn(provider, { sub: 'returning', email: 'new@example.com' });
    expect(second.body.user.id).toBe(first.body.user.id);
  });

  it('keeps the same subject at two providers apart', async () => {
    const apple = await signIn('apple', { sub: 'shared' });
    const google = await signIn('google', { sub: 'shared' });
    expect(apple.body.user.id).not.toBe(google.body.user.id);
  });

  it.each([
    ['another issuer', { iss: ISSUERS.apple }],
    ['another audience', { aud: 'another-app' }],
    ['a past expiry', { exp: 1_600_000_000 }],
    ['no expiry', { exp: undefined }],
    ['another nonce', { nonce: 'another-nonce' }],
    ['no nonce', { nonce: undefined }],
    ['no subject', { sub: undefined }],
  ])('refuses a token with %s', async (_description, claims) => {
    expect((await signIn('google', claims)).status).toBe(401);
  });

  it('refuses a token that another key signed', async () => {
    const { privateKey } = await generateKeyPair('RS256');
    const response = await postCredential(await buildCredential('google', {}, privateKey));
    expect(response.status).toBe(401);
  });

  it('refuses a nonce that the server did not issue', async () => {
    const response = await signIn('google', { nonce: 'chosen' }, { nonce: 'chosen' });
    expect(response.status).toBe(401);
  });

  it('refuses a replayed token', async () => {
    const credential = await buildCredential('apple');
    await postCredential(credential).expect(200);
    expect((await postCredential(credential)).status).toBe(401);
  });

  it('refuses a nonce after 15 minutes', async () => {
    const credential = await buildCredential('apple');
    server.clock.advance(milliseconds({ minutes: 15 }));
    expect((await postCredential(credential)).status).toBe(401);
  });
});

describe('account matching', () => {
  it('merges when both sides have verified the email', async () => {
    const user = await server.signUp({ isEmailVerified: true });
    const { body } = await signIn('apple', { email: user.email, email_verified: 'true' });
    expect(body.user.id).toBe(user.id);
  });

  it.each([false, 'false', undefined])(
    'makes a separate account without the email when email_verified is %j',
    async (flag) => {
      const user = await server.signUp({ isEmailVerified: true });
      const { body } = await signIn('google', { email: user.email, email_verified: flag });
      expect(body.user.id).not.toBe(user.id);
      expect(body.user.email).toBeNull();
    },
  );

  it('does not merge into a password account whose email is unverified', async () => {
    const user = await server.signUp();
    const { body } = await signIn('google', { email: user.email, email_verified: true });
    expect(body.error.code).toBe('email_taken');
  });

  it.each([
    ['Test Runner', 'Test Runner'],
    ['Fuck Face', 'Runner'],
    ['', 'Runner'],
  ])('turns the name %j into the display name %j', async (displayName, expected) => {
    const { body } = await signIn('apple', {}, { displayName });
    expect(body.user.displayName).toBe(expected);
  });
});

describe("Apple's grant", () => {
  async function signInWithGrant(claims: JWTPayload = {}) {
    const authorizationCode = await fakeProvider.issueCode();
    const { body } = await signIn('apple', claims, { authorizationCode });
    return { api: server.createClient(body.accessToken), grant: `grant-for-${authorizationCode}` };
  }

  it('is stored encrypted', async () => {
    const { grant } = await signInWithGrant();
    expect(JSON.stringify(await server.db.select().from(platformIdentities))).not.toContain(grant);
  });

  it('is revoked with the account, also after a later sign-in without a code', async () => {
    const { api, grant } = await signInWithGrant({ sub: 'leaving' });
    await signIn('apple', { sub: 'leaving' });
    await api.delete('/account').expect(204);
    expect(fakeProvider.revocation.requests.at(-1)).toMatchObject({
      client_id: IOS_CLIENT_IDS.apple,
      token: grant,
    });
  });

  it("is revoked with a client secret that the team's key signed", async () => {
    await (await signInWithGrant()).api.delete('/account').expect(204);
    const clientSecret = String(fakeProvider.revocation.requests.at(-1)?.client_secret);
    const { payload } = await jwtVerify(clientSecret, fakeProvider.appleTeamKey);
    expect(payload).toMatchObject({ iss: 'TEAM', sub: IOS_CLIENT_IDS.apple, aud: ISSUERS.apple });
  });

  it('does not block account deletion when revocation fails', async () => {
    const { api } = await signInWithGrant();
    fakeProvider.revocation.status = 500;
    expect((await api.delete('/account')).status).toBe(204);
  });
});

it('lists the configured sign-in methods', async () => {
  expect((await server.api.get('/auth/options')).body).toEqual({
    hasPasswordReset: true,
    apple: { iosClientId: IOS_CLIENT_IDS.apple, hasBrowserFlow: true },
    google: { iosClientId: IOS_CLIENT_IDS.google, hasBrowserFlow: true },
  });
});
