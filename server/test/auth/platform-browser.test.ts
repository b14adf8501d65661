import { milliseconds } from 'date-fns/milliseconds';
import { describe, expect, it } from 'vitest';
import type { ProviderName } from '../../src/modules/auth/schemas.js';
import { startTestServer } from '../support/server.js';
import { BROWSER_CLIENT_IDS, ISSUERS, startFakeProvider } from './fake-provider.js';

// The example pair in RFC 7636, appendix B.
const CODE_VERIFIER = 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk';
const CODE_CHALLENGE = 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM';

const fakeProvider = await startFakeProvider();
const server = await startTestServer({
  environment: { PUBLIC_URL: 'https://api.example.com/' },
  adapters: { platformProviders: fakeProvider.platformProviders },
});

function readQuery(url: string) {
  return Object.fromEntries(new URL(url).searchParams);
}

async function startFlow(provider: ProviderName) {
  const { headers } = await server.api
    .get(`/auth/platform/${provider}/start`)
    .query({ codeChallenge: CODE_CHALLENGE, state: 'app-state' })
    .expect(303);
  return readQuery(String(headers.location));
}

/** Returns the form that the provider posts back after the user approves. */
async function approveFlow(provider: ProviderName, claims = {}) {
  const { nonce, state } = await startFlow(provider);
  const code = await fakeProvider.issueCode({
    iss: ISSUERS[provider],
    aud: BROWSER_CLIENT_IDS[provider],
    nonce,
    ...claims,
  });
  return { state, code };
}

function postCallback(form: object) {
  return server.api.post('/auth/platform/callback').type('form').send(form);
}

async function getAppLink(form: object) {
  return String((await postCallback(form).expect(303)).headers.location);
}

function redeemLink(appLink: string, codeVerifier = CODE_VERIFIER) {
  const { code } = readQuery(appLink);
  return server.api.post('/auth/platform').send({ flow: 'browser', code, codeVerifier });
}

describe('browser sign-in', () => {
  it("sends the browser to the provider with this server's callback", async () => {
    expect(await startFlow('google')).toMatchObject({
      client_id: BROWSER_CLIENT_IDS.google,
      redirect_uri: 'https://api.example.com/auth/platform/callback',
      response_type: 'code',
    });
  });

  it("returns to the app with a code and the app's state", async () => {
    const appLink = await getAppLink(await approveFlow('google'));
    expect(appLink).toMatch(/^milecall:\/\/auth\?code=[\w-]+&state=app-state$/);
  });

  it('signs in with the code and its verifier', async () => {
    const form = await approveFlow('google', { email: 'Runner@Example.com', email_verified: true });
    const { body } = await redeemLink(await getAppLink(form)).expect(200);
    expect(body.user.email).toBe('runner@example.com');
  });

  it('takes the display name that Apple posts beside the code', async () => {
    const user = JSON.stringify({ name: { firstName: 'Test', lastName: 'Runner' } });
    const { body } = await redeemLink(await getAppLink({ ...(await approveFlow('apple')), user }));
    expect(body.user.displayName).toBe('Test Runner');
  });

  it('refuses the code with another verifier', async () => {
    const appLink = await getAppLink(await approveFlow('google'));
    expect((await redeemLink(appLink, 'another-verifier')).status).toBe(401);
  });

  it('refuses the code a second time', async () => {
    const appLink = await getAppLink(await approveFlow('google'));
    await redeemLink(appLink).expect(200);
    expect((await redeemLink(appLink)).status).toBe(401);
  });

  it('refuses the code after 2 minutes', async () => {
    const appLink = await getAppLink(await approveFlow('google'));
    server.clock.advance(milliseconds({ minutes: 2 }));
    expect((await redeemLink(appLink)).status).toBe(401);
  });

  it('returns to the app with an error when the user cancels', async () => {
    const { state } = await startFlow('apple');
    const appLink = await getAppLink({ state, error: 'user_cancelled_authorize' });
    expect(appLink).toBe('milecall://auth?error=access_denied&state=app-state');
  });

  it('returns to the app with an error for a replayed callback', async () => {
    const form = await approveFlow('google');
    await getAppLink(form);
    expect(readQuery(await getAppLink(form)).error).toBe('invalid_platform_credential');
  });

  it("returns to the app with an error for another flow's code", async () => {
    const { code } = await approveFlow('google');
    const { state } = await startFlow('google');
    expect(readQuery(await getAppLink({ state, code })).error).toBe('invalid_platform_credential');
  });

  it('refuses a state that the server did not sign', async () => {
    expect((await postCallback({ state: 'forged', code: 'any' })).status).toBe(401);
  });
});
