import { describe, expect, it } from 'vitest';
import { uploadRun } from '../support/runs.js';
import { startTestServer, type TestUser } from '../support/server.js';

const server = await startTestServer();

function finishRun(user: TestUser, startedAt: string, fields = {}) {
  return uploadRun(user, { state: 'finished', startedAt, endedAt: startedAt, ...fields });
}

async function getPage(user: TestUser, query = {}) {
  const { body } = await user.api.get('/runs').query(query).expect(200);
  return { ids: body.runs.map((run: { id: string }) => run.id), cursor: body.nextCursor };
}

describe('history', () => {
  it('lists finished and abandoned runs, newest first', async () => {
    const user = await server.signUp();
    const finished = await finishRun(user, '2026-03-01T12:00:00Z');
    const abandoned = await finishRun(user, '2026-03-02T12:00:00Z', { state: 'abandoned' });
    await uploadRun(user, { state: 'running' });
    expect(await getPage(user)).toEqual({ ids: [abandoned.id, finished.id], cursor: null });
  });

  it('pages through runs with the same start time without a gap or a repeat', async () => {
    const user = await server.signUp();
    const runs = await Promise.all(
      Array.from({ length: 4 }, () => finishRun(user, '2026-03-01T12:00:00.123456Z')),
    );
    const firstPage = await getPage(user, { limit: 2 });
    const secondPage = await getPage(user, { limit: 2, cursor: firstPage.cursor });
    expect([...firstPage.ids, ...secondPage.ids].sort()).toEqual(runs.map((run) => run.id).sort());
    expect(secondPage.cursor).toBeNull();
  });

  it('continues from a cursor whose run was deleted', async () => {
    const user = await server.signUp();
    const older = await finishRun(user, '2026-03-01T12:00:00Z');
    const newer = await finishRun(user, '2026-03-02T12:00:00Z');
    const { cursor } = await getPage(user, { limit: 1 });
    await user.api.delete(`/runs/${newer.id}`).expect(204);
    expect((await getPage(user, { cursor })).ids).toEqual([older.id]);
  });

  it('totals each month in the given time zone', async () => {
    const user = await server.signUp();
    await finishRun(user, '2026-02-10T12:00:00Z', { distanceM: 5000, movingTimeSec: 1500 });
    await finishRun(user, '2026-03-01T02:00:00Z', { distanceM: 3000, movingTimeSec: 900 });
    await finishRun(user, '2026-03-01T18:00:00Z', { distanceM: 1000, movingTimeSec: 300 });
    const { body } = await user.api.get('/runs/totals').query({ timeZone: 'America/Chicago' });
    expect(body).toEqual([
      { month: '2026-03', runCount: 1, distanceM: 1000, movingTimeSec: 300 },
      { month: '2026-02', runCount: 2, distanceM: 8000, movingTimeSec: 2400 },
    ]);
  });

  it('names an unknown time zone', async () => {
    const user = await server.signUp();
    await finishRun(user, '2026-03-01T12:00:00Z');
    const { body } = await user.api
      .get('/runs/totals')
      .query({ timeZone: 'Mars/Base' })
      .expect(400);
    expect(body.error.message).toBe('timeZone: "Mars/Base" is not an IANA time zone');
  });
});

describe('badges', () => {
  it('repeats an achievement, but awards a first-time badge once', async () => {
    const user = await server.signUp();
    const badgeCodes = ['first_run', 'negative_split'];
    const first = await finishRun(user, '2026-03-01T12:00:00Z', { badgeCodes });
    const second = await finishRun(user, '2026-03-02T12:00:00Z', { badgeCodes });
    expect((await user.api.get('/badges')).body).toMatchObject([
      { code: 'first_run', runId: first.id },
      { code: 'negative_split', runId: first.id },
      { code: 'negative_split', runId: second.id },
    ]);
  });

  it('awards nothing for an unfinished run', async () => {
    const user = await server.signUp();
    await uploadRun(user, { state: 'running', badgeCodes: ['first_run'] });
    expect((await user.api.get('/badges')).body).toEqual([]);
  });

  it('deletes a badge with its run', async () => {
    const user = await server.signUp();
    const run = await uploadRun(user, { state: 'finished', badgeCodes: ['first_run'] });
    await user.api.delete(`/runs/${run.id}`).expect(204);
    expect((await user.api.get('/badges')).body).toEqual([]);
  });
});
