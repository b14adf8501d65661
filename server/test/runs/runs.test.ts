import { describe, expect, it, vi } from 'vitest';
import { createSession } from '../../src/modules/auth/sessions.js';
import { readSamples } from '../../src/modules/runs/samples.js';
import { buildRun, buildSamples, buildSummary, uploadRun } from '../support/runs.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
const user = await server.signUp();

const EARLIER = '2026-04-20T14:00:00.000Z';
const LATER = '2026-04-20T15:00:00.000Z';

async function getRun(id: string) {
  return (await user.api.get(`/runs/${id}`).expect(200)).body;
}

describe('run upload', () => {
  it('stores the summary, callouts and badges of a finished run', async () => {
    const run = await uploadRun(user, {
      state: 'finished',
      distanceM: 10_000.5,
      summary: buildSummary(),
      callouts: [{ t: EARLIER, kind: 'aid', text: 'Water in a quarter mile.', triggerDistM: 2600 }],
      badgeCodes: ['finished_10k', 'goal_met'],
    });
    expect(await getRun(run.id)).toEqual({ ...run, userId: user.id, shareCode: null });
  });

  it('stores one run when an upload is sent three times at once', async () => {
    const runner = await server.signUp();
    const run = buildRun({ state: 'finished' });
    await Promise.all([run, run, run].map((retry) => uploadRun(runner, retry)));
    expect((await runner.api.get('/runs')).body.runs).toMatchObject([{ id: run.id }]);
  });

  it('ignores a version that is older than the stored one', async () => {
    const run = await uploadRun(user, { state: 'paused', updatedAt: LATER });
    await uploadRun(user, { ...run, state: 'running', updatedAt: EARLIER });
    expect((await getRun(run.id)).state).toBe('paused');
  });

  it("accepts a finish after the phone's clock was set back", async () => {
    const run = await uploadRun(user, { updatedAt: LATER });
    await uploadRun(user, { ...run, state: 'finished', updatedAt: EARLIER });
    expect((await getRun(run.id)).state).toBe('finished');
  });

  it('never restarts a finished run', async () => {
    const run = await uploadRun(user, { state: 'finished', updatedAt: EARLIER });
    await uploadRun(user, { ...run, state: 'running', updatedAt: LATER });
    expect((await getRun(run.id)).state).toBe('finished');
  });

  it('keeps the summary when a later version omits it', async () => {
    const { summary, ...run } = await uploadRun(user, {
      state: 'finished',
      updatedAt: EARLIER,
      summary: buildSummary(),
    });
    await uploadRun(user, { ...run, callouts: [], updatedAt: LATER });
    expect((await getRun(run.id)).summary).toEqual(summary);
  });

  it('emits runStateChanged once for each change of state', async () => {
    const listener = vi.fn();
    server.dependencies.events.on('runStateChanged', ({ previousState, run }) =>
      listener(previousState, run.state),
    );
    const run = await uploadRun(user);
    await uploadRun(user, run);
    await uploadRun(user, { ...run, state: 'finished' });
    expect(listener.mock.calls).toEqual([
      [null, 'running'],
      ['running', 'finished'],
    ]);
  });
});

describe('run rename', () => {
  function renameRun(id: string, title: string, updatedAt?: string) {
    return user.api.patch(`/runs/${id}`).send({ title, updatedAt }).expect(200);
  }

  it('stores the title as plain text', async () => {
    const title = `<b>PR</b> 🏁 '); drop table runs; --`;
    const run = await uploadRun(user);
    await renameRun(run.id, title);
    expect((await getRun(run.id)).title).toBe(title);
  });

  it('keeps the newer of two renames, whatever their order of arrival', async () => {
    const run = await uploadRun(user);
    await renameRun(run.id, 'Newer', LATER);
    await renameRun(run.id, 'Older', EARLIER);
    expect((await getRun(run.id)).title).toBe('Newer');
  });

  it('survives an earlier finish that is uploaded afterwards', async () => {
    const run = await uploadRun(user, { updatedAt: EARLIER });
    await renameRun(run.id, 'Renamed', LATER);
    await uploadRun(user, { ...run, state: 'finished' });
    expect(await getRun(run.id)).toMatchObject({ title: 'Renamed', state: 'finished' });
  });
});

describe('run deletion', () => {
  it('removes the samples', async () => {
    const run = await uploadRun(user, { state: 'finished' });
    await user.api
      .post(`/runs/${run.id}/samples`)
      .send({ samples: buildSamples(EARLIER, 5) })
      .expect(204);
    await user.api.delete(`/runs/${run.id}`).expect(204);
    expect(await readSamples(server.db, run.id)).toEqual([]);
  });

  it('reaches a second phone', async () => {
    const runner = await server.signUp();
    const { accessToken } = await createSession(server.dependencies, runner.id);
    const secondPhone = server.createClient(accessToken);
    const run = await uploadRun(runner, { state: 'finished' });
    await runner.api.delete(`/runs/${run.id}`).expect(204);
    expect((await secondPhone.get('/runs')).body.runs).toEqual([]);
    expect((await secondPhone.get(`/runs/${run.id}`)).body.error.code).toBe('run_deleted');
  });

  it('can be retried', async () => {
    const run = await uploadRun(user);
    await user.api.delete(`/runs/${run.id}`).expect(204);
    expect((await user.api.delete(`/runs/${run.id}`)).status).toBe(204);
  });

  it('answers 410 to every later write', async () => {
    const run = await uploadRun(user);
    await user.api.delete(`/runs/${run.id}`).expect(204);
    const responses = await Promise.all([
      user.api.post('/runs').send({ ...run, state: 'finished' }),
      user.api.patch(`/runs/${run.id}`).send({ title: 'Late' }),
      user.api.post(`/runs/${run.id}/samples`).send({ samples: buildSamples(EARLIER, 1) }),
    ]);
    expect(responses.map((response) => response.status)).toEqual([410, 410, 410]);
  });

  it('holds when it arrives before the upload', async () => {
    const run = buildRun();
    await user.api.delete(`/runs/${run.id}`).expect(204);
    expect((await user.api.post('/runs').send(run)).body.error.code).toBe('run_deleted');
  });

  it('holds when it races with the upload', async () => {
    const runner = await server.signUp();
    const requests = Array.from({ length: 10 }, () => buildRun({ state: 'finished' })).flatMap(
      (run) => [runner.api.post('/runs').send(run), runner.api.delete(`/runs/${run.id}`)],
    );
    await Promise.all(requests);
    expect((await runner.api.get('/runs')).body.runs).toEqual([]);
  });

  it("cannot block another user's upload of that id", async () => {
    const run = buildRun();
    await (await server.signUp()).api.delete(`/runs/${run.id}`).expect(204);
    expect((await user.api.post('/runs').send(run)).status).toBe(200);
  });
});
