import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { findUserByEmail } from '../../src/modules/account/users.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer({ environment: { TRUST_PROXY_HOPS: '1' } });
const PASSWORD = 'twenty six point two';

function signUp(fields = {}) {
  const email = `${randomUUID()}@example.com`;
  return server.api
    .post('/auth/signup')
    .send({ email, password: PASSWORD, displayName: 'Test Runner', ...fields });
}

async function createAccount(fields = {}) {
  const { body } = await signUp(fields).expect(201);
  return body.user;
}

function logIn(email: string, password = PASSWORD) {
  return server.api.post('/auth/login').send({ email, password });
}

async function failLogIn(email: string, attemptCount: number) {
  for (let index = 0; index < attemptCount; index += 1) await logIn(email, 'wrong').expect(401);
}

describe('sign-up', () => {
  it('returns an access token for the new account', async () => {
    const { body: session } = await signUp({ units: 'km' }).expect(201);
    const { body: user } = await server.createClient(session.accessToken).get('/account');
    expect(user).toMatchObject({ id: session.user.id, displayName: 'Test Runner', units: 'km' });
  });

  it('stores the password as an argon2id hash', async () => {
    const { email } = await createAccount();
    const row = await findUserByEmail(server.db, email);
    expect(row?.passwordHash).toMatch(/^\$argon2id\$/);
  });

  it('refuses an email that is taken in another case', async () => {
    const { email } = await createAccount();
    const { body } = await signUp({ email: email.toUpperCase() }).expect(409);
    expect(body.error.code).toBe('email_taken');
  });

  it('names each invalid field', async () => {
    const { body } = await signUp({ email: 'runner', password: 'short' }).expect(400);
    expect(body.error.details).toMatchObject([{ path: 'email' }, { path: 'password' }]);
  });

  it('refuses a profane display name', async () => {
    const { body } = await signUp({ displayName: 'Fuck Face' }).expect(400);
    expect(body.error.code).toBe('display_name_rejected');
  });
});

describe('sign-in', () => {
  it('accepts the email in any case and with stray spaces', async () => {
    const user = await createAccount();
    const { body } = await logIn(` ${user.email.toUpperCase()}\u00a0`).expect(200);
    expect(body.user).toEqual(user);
  });

  it('accepts an accented password in either Unicode form', async () => {
    const { email } = await createAccount({ password: 'marat\u00f3n 2026' });
    const response = await logIn(email, 'marato\u0301n 2026');
    expect(response.status).toBe(200);
  });

  it('answers a wrong password and an unknown email with the same 401', async () => {
    const { email } = await createAccount();
    const wrongPassword = await logIn(email, 'wrong').expect(401);
    const unknownEmail = await logIn('unknown@example.com').expect(401);
    expect(wrongPassword.body).toEqual(unknownEmail.body);
  });

  it('refuses any password for an account that has none', async () => {
    await server.signUp({ email: 'platform@example.com' });
    expect((await logIn('platform@example.com')).status).toBe(401);
  });

  it('answers 429 with Retry-After after 10 wrong passwords', async () => {
    const { email } = await createAccount();
    await failLogIn(email, 10);
    const response = await logIn(email).expect(429);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it("lets the owner sign in after a stranger's wrong passwords from another address", async () => {
    const { email } = await createAccount();
    await failLogIn(email, 10);
    const response = await logIn(email).set('X-Forwarded-For', '203.0.113.7');
    expect(response.status).toBe(200);
  });
});
