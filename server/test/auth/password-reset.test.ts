import { milliseconds } from 'date-fns/milliseconds';
import { describe, expect, it, vi } from 'vitest';
import { startTestServer, type TestUser } from '../support/server.js';

const server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });
const NEW_PASSWORD = 'a new password';

function requestReset({ email }: Pick<TestUser, 'email'>) {
  return server.api.post('/auth/password-reset').send({ email });
}

async function requestCode(user: TestUser) {
  await requestReset(user).expect(204);
  const mail = server.sentMails.findLast(({ to }) => to === user.email);
  return String(mail?.text.match(/\d{8}/));
}

function confirmReset({ email }: TestUser, code: string) {
  return server.api
    .post('/auth/password-reset/confirm')
    .send({ email, code, password: NEW_PASSWORD });
}

describe('password reset', () => {
  it('sets the password with the emailed code', async () => {
    const user = await server.signUp();
    await confirmReset(user, await requestCode(user)).expect(200);
    const { body } = await server.api
      .post('/auth/login')
      .send({ email: user.email, password: NEW_PASSWORD });
    expect(body.user.id).toBe(user.id);
  });

  it('accepts a code that is typed with spaces and dashes', async () => {
    const user = await server.signUp();
    const code = await requestCode(user);
    const response = await confirmReset(user, ` ${code.slice(0, 4)} - ${code.slice(4)}`);
    expect(response.status).toBe(200);
  });

  it('signs out every other phone', async () => {
    const user = await server.signUp();
    await confirmReset(user, await requestCode(user)).expect(200);
    expect((await user.api.get('/account')).status).toBe(401);
  });

  it('answers 204 and sends nothing for an unknown email', async () => {
    await requestReset({ email: 'unknown@example.com' }).expect(204);
    expect(server.sentMails.map(({ to }) => to)).not.toContain('unknown@example.com');
  });

  it('refuses a code that was used', async () => {
    const user = await server.signUp();
    const code = await requestCode(user);
    await confirmReset(user, code).expect(200);
    expect((await confirmReset(user, code)).body.error.code).toBe('invalid_reset_code');
  });

  it("refuses another user's code", async () => {
    const [user, otherUser] = [await server.signUp(), await server.signUp()];
    await requestCode(user);
    expect((await confirmReset(user, await requestCode(otherUser))).status).toBe(400);
  });

  it('refuses a code after 15 minutes', async () => {
    const user = await server.signUp();
    const code = await requestCode(user);
    server.clock.advance(milliseconds({ minutes: 15 }));
    expect((await confirmReset(user, code)).status).toBe(400);
  });

  it.each([
    { guessCount: 4, expectedStatus: 200 },
    { guessCount: 5, expectedStatus: 400 },
  ])(
    'answers $expectedStatus to the right code after $guessCount concurrent guesses',
    async ({ guessCount, expectedStatus }) => {
      const user = await server.signUp();
      const code = await requestCode(user);
      await Promise.all(Array.from({ length: guessCount }, () => confirmReset(user, '0')));
      expect((await confirmReset(user, code)).status).toBe(expectedStatus);
    },
  );

  it('sends at most 5 emails an hour to one address', async () => {
    const user = await server.signUp();
    for (let index = 0; index < 5; index += 1) await requestCode(user);
    expect((await requestReset(user)).status).toBe(429);
  });

  it('answers 503 when the email cannot be sent', async () => {
    vi.spyOn(server.mailer, 'send').mockRejectedValueOnce(new Error('SMTP connection refused'));
    expect((await requestReset(await server.signUp())).status).toBe(503);
  });
});
