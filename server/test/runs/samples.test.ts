import { milliseconds } from 'date-fns/milliseconds';
import { eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { runs, sampleBatches } from '../../src/db/schema/runs.js';
import { abandonInactiveRuns } from '../../src/modules/runs/abandonment.js';
import { splitIntoChunks } from '../../src/split-into-chunks.js';
import { buildRun, buildSamples, buildSummary, uploadRun } from '../support/runs.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
const user = await server.signUp();
const STARTED_AT = '2026-04-20T14:00:00.000Z';

function postSamples(runId: string, samples: object[]) {
  return user.api.post(`/runs/${runId}/samples`).send({ samples });
}

async function getSamples(runId: string) {
  return (await user.api.get(`/runs/${runId}/samples`).expect(200)).body;
}

async function getRun(runId: string) {
  return (await user.api.get(`/runs/${runId}`).expect(200)).body;
}

describe('sample upload', () => {
  it('reads back every field, whether present, null or absent', async () => {
    const { id } = await uploadRun(user);
    const samples = [
      {
        t: STARTED_AT,
        lat: 42.3497312,
        lon: -179.9999999,
        accuracyM: 4.7,
        hr: 151,
        moving: true,
        distanceM: 42_195.25,
        altitudeM: -3.2,
        speedMps: 3.41,
      },
      {
        t: '2026-04-20T14:00:01.250Z',
        lat: 0,
        lon: 0,
        accuracyM: null,
        moving: false,
        distanceM: 0,
      },
    ];
    await postSamples(id, samples).expect(204);
    expect(await getSamples(id)).toEqual(samples);
  });

  it('stores a retried batch once', async () => {
    const { id } = await uploadRun(user);
    const samples = buildSamples(STARTED_AT, 60);
    await postSamples(id, samples).expect(204);
    await postSamples(id, samples).expect(204);
    expect(await server.db.$count(sampleBatches, eq(sampleBatches.runId, id))).toBe(1);
  });

  it('orders and deduplicates batches that overlap and arrive in reverse', async () => {
    const { id } = await uploadRun(user);
    const samples = buildSamples(STARTED_AT, 10);
    await postSamples(id, samples.slice(4)).expect(204);
    await postSamples(id, samples.slice(0, 6)).expect(204);
    expect(await getSamples(id)).toEqual(samples);
  });

  it('reads back a track of several response chunks', async () => {
    const { id } = await uploadRun(user);
    const samples = buildSamples(STARTED_AT, 2001);
    for (const batch of splitIntoChunks(samples, 1000)) await postSamples(id, batch).expect(204);
    expect(await getSamples(id)).toEqual(samples);
  });

  it('answers 404 until the run is uploaded', async () => {
    expect((await postSamples(buildRun().id, buildSamples(STARTED_AT, 1))).status).toBe(404);
  });

  it('states the limit for a batch of more than 1000 samples', async () => {
    const { id } = await uploadRun(user);
    const { body } = await postSamples(id, buildSamples(STARTED_AT, 1001)).expect(400);
    expect(body.error.message).toBe('samples: length is 1001; the maximum is 1000');
  });

  it("stores nothing of a batch that passes the run's limit", async () => {
    const { id } = await uploadRun(user);
    await server.db.update(runs).set({ sampleCount: 199_999 }).where(eq(runs.id, id));
    await postSamples(id, buildSamples(STARTED_AT, 2)).expect(413);
    expect(await getSamples(id)).toEqual([]);
  });
});

describe('heart-rate backfill', () => {
  async function backfillRun() {
    const profile = [30, 210, 600].map((distM) => ({
      distM,
      paceSecPerKm: 333,
      eleM: 5,
      hr: null,
    }));
    const run = await uploadRun(user, { state: 'finished', summary: buildSummary({ profile }) });
    await postSamples(run.id, buildSamples(STARTED_AT, 201)).expect(204);
    const readings = [
      { t: '2026-04-20T14:01:01Z', hr: 160 },
      { t: STARTED_AT, hr: 140 },
      { t: '2026-04-20T16:00:00Z', hr: 199 },
    ];
    await user.api.put(`/runs/${run.id}/heart-rate`).send({ readings }).expect(200);
    return run;
  }

  it('sets the average and the maximum from the readings within the run', async () => {
    const { id } = await backfillRun();
    expect((await getRun(id)).summary).toMatchObject({ averageHr: 150, maxHr: 160 });
  });

  it('omits stopped samples and invalid readings from the average and the maximum', async () => {
    const { id } = await uploadRun(user, { state: 'finished', summary: buildSummary() });
    const samples = buildSamples(STARTED_AT, 3);
    await postSamples(id, samples.with(2, { ...samples[2], moving: false })).expect(204);
    const readings = [150, 255, 90].map((hr, index) => ({ t: samples[index].t, hr }));
    await user.api.put(`/runs/${id}/heart-rate`).send({ readings }).expect(200);
    expect((await getRun(id)).summary).toMatchObject({ averageHr: 150, maxHr: 150 });
  });

  it('fills the profile, except where the newest reading is over 60 s old', async () => {
    const { id } = await backfillRun();
    expect((await getRun(id)).summary.profile).toMatchObject([
      { hr: 140 },
      { hr: 160 },
      { hr: null },
    ]);
  });

  it('adds the readings to the samples', async () => {
    const { id } = await backfillRun();
    expect((await getSamples(id)).slice(60, 62)).toMatchObject([{ hr: 140 }, { hr: 160 }]);
  });

  it('survives a retry of the finish upload', async () => {
    const run = await backfillRun();
    await uploadRun(user, run);
    expect((await getRun(run.id)).summary.averageHr).toBe(150);
  });
});

describe('abandonment', () => {
  function startRun(fields = {}) {
    return uploadRun(user, { startedAt: STARTED_AT, updatedAt: STARTED_AT, ...fields });
  }

  async function runJobAfter(hours: number) {
    server.clock.advance(milliseconds({ hours }));
    await abandonInactiveRuns(server.dependencies);
  }

  it.each([
    ['running', 'abandoned'],
    ['paused', 'abandoned'],
    ['finished', 'finished'],
  ])('leaves a %s run %s after 6 hours without samples', async (state, expectedState) => {
    const { id } = await startRun({ state });
    await runJobAfter(6.01);
    expect((await getRun(id)).state).toBe(expectedState);
  });

  it('counts the 6 hours from the newest batch', async () => {
    const { id } = await startRun();
    await runJobAfter(5);
    await postSamples(id, buildSamples(STARTED_AT, 1)).expect(204);
    await runJobAfter(5.9);
    expect((await getRun(id)).state).toBe('running');
  });

  it('takes the totals from the samples', async () => {
    const { id } = await startRun();
    const samples = buildSamples(STARTED_AT, 101).map((sample, index) => ({
      ...sample,
      moving: index <= 80,
    }));
    await postSamples(id, samples).expect(204);
    await runJobAfter(7);
    expect(await getRun(id)).toMatchObject({
      distanceM: 300,
      elapsedTimeSec: 100,
      movingTimeSec: 80,
      endedAt: '2026-04-20T14:01:40.000Z',
    });
  });

  it('is corrected by a late upload of the finish', async () => {
    const run = await startRun();
    await runJobAfter(7);
    await uploadRun(user, { ...run, state: 'finished', distanceM: 42_195 });
    expect(await getRun(run.id)).toMatchObject({ state: 'finished', distanceM: 42_195 });
  });

  it('is not undone by a retry of the start upload', async () => {
    const run = await startRun();
    await runJobAfter(7);
    await uploadRun(user, run);
    expect((await getRun(run.id)).state).toBe('abandoned');
  });

  it('emits one event when the job runs twice at once', async () => {
    const { id } = await startRun();
    const listener = vi.fn();
    server.dependencies.events.on(
      'runStateChanged',
      ({ run }) => run.id === id && listener(run.state),
    );
    await Promise.all([runJobAfter(7), runJobAfter(0)]);
    expect(listener.mock.calls).toEqual([['abandoned']]);
  });
});
