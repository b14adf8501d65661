import { describe, expect, it } from 'vitest';
import { createSession } from '../../src/modules/auth/sessions.js';
import { createPopulatedUser, PRIVATE_TEXT } from '../support/populated-user.js';
import { startTestServer } from '../support/server.js';
import { readAllRows } from '../support/tables.js';

const server = await startTestServer();

/** No row of these belongs to a user. */
const IMPERSONAL_TABLES = [
  'course_corrections',
  'course_observations',
  'landmarks',
  'nearby_imports',
  'neighborhoods',
  'platform_codes',
  'platform_nonces',
];

describe('settings', () => {
  it('reach a second phone', async () => {
    const user = await server.signUp();
    const settings = {
      displayName: 'Zoë 🏃',
      units: 'km',
      coachId: 'strict',
      calloutFrequency: 'high',
      contributesCourseData: false,
    };
    await user.api.patch('/account').send(settings).expect(200);
    expect((await createSession(server.dependencies, user.id)).user).toMatchObject(settings);
  });

  it('keep the fields that an update omits', async () => {
    const user = await server.signUp({ coachId: 'chill' });
    const { body } = await user.api.patch('/account').send({ units: 'km' });
    expect(body).toMatchObject({ coachId: 'chill', units: 'km' });
  });

  it('do not include the email', async () => {
    const user = await server.signUp();
    const { body } = await user.api.patch('/account').send({ email: 'other@example.com' });
    expect(body.email).toBe(user.email);
  });

  it.each([
    ['Dick', 200],
    ['Fuck Face', 400],
  ])('answer the display name %j with %i', async (displayName, expectedStatus) => {
    const user = await server.signUp();
    expect((await user.api.patch('/account').send({ displayName })).status).toBe(expectedStatus);
  });
});

describe('account export', async () => {
  const { user, supporter, blockedSupporter, raceId, shareCode } =
    await createPopulatedUser(server);

  it("holds the user's data from every module", async () => {
    expect((await user.api.get('/account/export')).body).toMatchObject({
      user: { email: user.email },
      runs: [{ summary: { debrief: PRIVATE_TEXT } }, { raceId }],
      badges: [{ code: 'first_run' }],
      memory: [{ value: PRIVATE_TEXT }],
      profileRaces: [{ raceId }],
      importedCourses: [{ raceId }],
      shares: [{ raceId, isSharing: true }],
      receivedMessages: [{ senderId: supporter.id }],
      blockedSupporters: [{ id: blockedSupporter.id }],
    });
  });

  it('holds the messages that a supporter sent', async () => {
    const { body } = await supporter.api.get('/account/export');
    expect(body).toMatchObject({ sentMessages: [{ text: PRIVATE_TEXT }], receivedMessages: [] });
  });

  it('holds no share code', async () => {
    expect((await user.api.get('/account/export')).text).not.toContain(shareCode);
  });
});

describe('account deletion', () => {
  it('is tested with a row in every table that can hold personal data', async () => {
    await createPopulatedUser(server);
    const tables = [...(await readAllRows(server.db))];
    const emptyTableNames = tables.filter(([, rows]) => rows.length === 0).map(([name]) => name);
    expect(emptyTableNames).toEqual(IMPERSONAL_TABLES);
  });

  it("leaves no row in any table, except the supporters' own accounts", async () => {
    const rowsBefore = await readAllRows(server.db);
    const { user } = await createPopulatedUser(server);
    await user.api.delete('/account').expect(204);

    const newRowTableNames = [...(await readAllRows(server.db))].flatMap(([name, rows]) =>
      rows.filter((row) => !rowsBefore.get(name)?.includes(row)).map(() => name),
    );
    expect(newRowTableNames).toEqual(['sessions', 'sessions', 'users', 'users']);
  });

  it.each(['supporter', 'blockedSupporter'] as const)(
    "removes a %s from the runner's data",
    async (role) => {
      const { id, api } = (await createPopulatedUser(server))[role];
      await api.delete('/account').expect(204);
      const rows = [...(await readAllRows(server.db)).values()].flat();
      expect(rows.filter((row) => row.includes(id))).toEqual([]);
    },
  );

  it('revokes the access token at once', async () => {
    const user = await server.signUp();
    await user.api.delete('/account').expect(204);
    expect((await user.api.get('/runs')).status).toBe(401);
  });
});
