import { milliseconds } from 'date-fns/milliseconds';
import { eq } from 'drizzle-orm';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { sessions } from '../../src/db/schema/auth.js';
import { deleteExpiredCredentials } from '../../src/modules/auth/expiry.js';
import { createSession } from '../../src/modules/auth/sessions.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();

function refresh(refreshToken: string) {
  return server.api.post('/auth/refresh').send({ refreshToken });
}

async function rotateToken(refreshToken: string) {
  const { body } = await refresh(refreshToken).expect(200);
  return body.refreshToken;
}

async function getAccountStatus(accessToken: string) {
  return (await server.createClient(accessToken).get('/account')).status;
}

afterEach(() => vi.useRealTimers());

describe('access token', () => {
  it('expires after 15 minutes', async () => {
    const { accessToken } = await server.signUp();
    vi.setSystemTime(Date.now() + milliseconds({ minutes: 15, seconds: 1 }));
    expect(await getAccountStatus(accessToken)).toBe(401);
  });

  it('is refused without its signature', async () => {
    const { accessToken } = await server.signUp();
    expect(await getAccountStatus(new UnsecuredJWT(decodeJwt(accessToken)).encode())).toBe(401);
  });
});

describe('refresh token', () => {
  it('is exchanged for a new refresh token and a working access token', async () => {
    const { refreshToken } = await server.signUp();
    const { body } = await refresh(refreshToken).expect(200);
    expect(body.refreshToken).not.toBe(refreshToken);
    expect(await getAccountStatus(body.accessToken)).toBe(200);
  });

  it('is stored only as a hash', async () => {
    const user = await server.signUp();
    const [, secret] = user.refreshToken.split('.');
    const rows = await server.db.select().from(sessions).where(eq(sessions.userId, user.id));
    expect(JSON.stringify(rows)).not.toContain(secret);
  });

  it('works again hours after its response was lost', async () => {
    const { refreshToken } = await server.signUp();
    const lostToken = await rotateToken(refreshToken);
    server.clock.advance(milliseconds({ hours: 5 }));
    expect(await rotateToken(refreshToken)).toBe(lostToken);
  });

  it('gives concurrent requests the same successor', async () => {
    const { refreshToken } = await server.signUp();
    const [first, second] = await Promise.all([
      rotateToken(refreshToken),
      rotateToken(refreshToken),
    ]);
    expect(first).toBe(second);
  });

  it('revokes its session when it is replayed after its successor was used', async () => {
    const { refreshToken } = await server.signUp();
    const newestToken = await rotateToken(await rotateToken(refreshToken));
    await refresh(refreshToken).expect(401);
    expect((await refresh(newestToken)).status).toBe(401);
  });

  it('cannot be revoked with a forgery that names its session', async () => {
    const { refreshToken } = await server.signUp();
    const [sessionId] = refreshToken.split('.');
    await refresh(`${sessionId}.forged.signature`).expect(401);
    expect((await refresh(refreshToken)).status).toBe(200);
  });

  it('expires after 400 days without use', async () => {
    const { refreshToken } = await server.signUp();
    server.clock.advance(milliseconds({ days: 401 }));
    expect((await refresh(refreshToken)).body.error.code).toBe('invalid_refresh_token');
  });

  it('is deleted by the expiry job once expired, and not before', async () => {
    await server.signUp();
    server.clock.advance(milliseconds({ days: 401 }));
    const activeUser = await server.signUp();
    await deleteExpiredCredentials(server.dependencies);
    expect(await server.db.select().from(sessions)).toMatchObject([{ userId: activeUser.id }]);
  });
});

describe('sign-out', () => {
  it('revokes both tokens at once', async () => {
    const { accessToken, refreshToken } = await server.signUp();
    await server.api.post('/auth/logout').send({ refreshToken }).expect(204);
    expect(await getAccountStatus(accessToken)).toBe(401);
    expect((await refresh(refreshToken)).status).toBe(401);
  });

  it('leaves a second phone signed in', async () => {
    const { id, refreshToken } = await server.signUp();
    const secondPhone = await createSession(server.dependencies, id);
    await server.api.post('/auth/logout').send({ refreshToken }).expect(204);
    expect(await getAccountStatus(secondPhone.accessToken)).toBe(200);
  });
});
