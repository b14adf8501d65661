import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { buildSummary } from '../support/runs.js';
import { startTestServer } from '../support/server.js';
import {
  HOUR_MS,
  STATS,
  buildSample,
  connectClient,
  createRunner,
  createSpectator,
  createWatchedRace,
  poll,
  startRunner,
  startWatchedRun,
} from './support.js';

const server = await startTestServer();

describe('the handshake', () => {
  it.each([undefined, 'not-a-token', { token: 1 }])('refuses the token %j', async (token) => {
    await expect(connectClient(server.url, token)).rejects.toMatchObject({
      data: { error: { code: 'unauthorized' } },
    });
  });

  it('lets a connected runner continue after the token has expired', async () => {
    const runner = await startRunner(server);
    const spectator = await createSpectator(server, runner.code);
    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + HOUR_MS });
    onTestFinished(() => void vi.useRealTimers());
    await runner.api.get('/shares').expect(401);

    // The client library would take the jump in time for a missed heartbeat, so this bypasses it.
    runner.socket.io.engine.send(`2${JSON.stringify(['sample', buildSample()])}`);
    await poll(() => spectator.getEvents('position')).toHaveLength(1);
  });
});

describe('a sample', () => {
  it('reaches a spectator with its stats', async () => {
    const { runner, spectator } = await startWatchedRun(server);
    const sample = buildSample({ stats: STATS });
    await runner.sendSample(sample);
    expect(await spectator.readEvents('position')).toEqual([
      { ...sample, code: runner.code, receivedAtMs: expect.any(Number) },
    ]);
  });

  it('reaches one socket from each of several runners', async () => {
    const { runner, spectator } = await startWatchedRun(server);
    const other = await startRunner(server);
    await spectator.request('watch', { code: other.code });
    await runner.sendSample();
    await other.sendSample();
    expect(await spectator.readEvents('position')).toMatchObject([
      { code: runner.code },
      { code: other.code },
    ]);
  });

  it('does not reach a socket after unwatch', async () => {
    const { runner, spectator } = await startWatchedRun(server);
    await spectator.request('unwatch', { code: runner.code });
    await runner.sendSample();
    expect(await spectator.readEvents('position')).toEqual([]);
  });

  it('is not relayed before the start', async () => {
    const { runner, spectator } = await createWatchedRace(server);
    await runner.saveRun({ state: 'corral' });
    await runner.sendSample();
    expect(await spectator.readEvents('position')).toEqual([]);
  });

  it('is relayed once a run that started offline arrives', async () => {
    const { runner, spectator } = await createWatchedRace(server);
    await runner.saveRun({
      startedAt: new Date(server.clock.now().getTime() - HOUR_MS).toISOString(),
    });
    await runner.sendSample();
    expect(await spectator.readEvents('position')).toHaveLength(1);
  });

  it('is relayed when it follows run:join without waiting', async () => {
    const { runner, spectator } = await startWatchedRun(server);
    await Promise.all([runner.joinRun(), runner.sendSample()]);
    expect(await spectator.readEvents('position')).toHaveLength(1);
  });

  it('is dropped when it is older than the previous one', async () => {
    const { runner, spectator } = await startWatchedRun(server);
    await runner.sendSample({ t: 2000 });
    await runner.sendSample({ t: 1000 });
    expect(await spectator.readEvents('position')).toMatchObject([{ t: 2000 }]);
  });

  it('is refused from a spectator', async () => {
    const { spectator } = await startWatchedRun(server);
    expect(await spectator.requestError('sample', buildSample())).toMatchObject({
      code: 'not_joined',
    });
  });

  it("is not relayed from a user who joins with another runner's runId", async () => {
    const { runner, spectator } = await startWatchedRun(server);
    const other = await createRunner(server);
    await other.request('run:join', { runId: runner.runId, raceId: null, cursor: 0 });
    await other.sendSample();
    expect(await spectator.readEvents('position')).toEqual([]);
  });

  it('is not relayed for a run other than the linked one', async () => {
    const { runner, spectator } = await startWatchedRun(server);
    await runner.request('run:join', { runId: randomUUID(), raceId: null, cursor: 0 });
    await runner.sendSample();
    expect(await spectator.readEvents('position')).toEqual([]);
  });

  it('is not relayed after the finish', async () => {
    const { runner, spectator } = await startWatchedRun(server);
    await runner.saveRun({ state: 'finished' });
    await runner.sendSample();
    expect(await spectator.readEvents('position')).toEqual([]);
  });
});

describe('a snapshot', () => {
  it('has the newest position and the last stats', async () => {
    const runner = await startRunner(server);
    await runner.sendSample({ stats: STATS });
    await runner.sendSample({ distanceM: 1206 });
    const { snapshot } = await createSpectator(server, runner.code);
    expect(snapshot).toMatchObject({
      state: 'running',
      position: { distanceM: 1206, stats: STATS },
    });
  });

  it('keeps the saved stats when a later position has none', async () => {
    const { runner, spectator } = await startWatchedRun(server);
    const readPosition = async () => (await spectator.api.get('/follows')).body[0].position;
    await runner.sendSample({ stats: STATS });
    await poll(readPosition).toMatchObject({ stats: STATS });
    await runner.sendSample({ distanceM: 1206 });
    server.clock.advance(5000);
    await poll(readPosition).toMatchObject({ distanceM: 1206, stats: STATS });
  });

  it('is stopped while the runner is paused', async () => {
    const runner = await startRunner(server);
    await runner.sendSample({ isStopped: true });
    expect((await createSpectator(server, runner.code)).snapshot.state).toBe('stopped');
  });

  it('is stale, with the last position, after 60 s without a sample', async () => {
    const runner = await startRunner(server);
    await runner.sendSample();
    server.clock.advance(61_000);
    const { snapshot } = await createSpectator(server, runner.code);
    expect(snapshot).toMatchObject({ state: 'stale', position: { distanceM: 1200 } });
  });

  it('moves to the finish when the phone was offline at the line', async () => {
    const { runner, spectator } = await startWatchedRun(server);
    await runner.sendSample();
    const summary = buildSummary({ route: [{ lat: 42.4, lon: -71.1 }] });
    await runner.saveRun({ state: 'finished', distanceM: 5000, movingTimeSec: 1500, summary });
    const position = {
      lat: 42.4,
      lon: -71.1,
      distanceM: 5000,
      paceSecPerKm: 300,
      stats: { splitsSec: { km: [333] } },
    };
    expect(await spectator.readEvents('snapshot')).toMatchObject([{ state: 'finished', position }]);
  });

  it('is finished when the whole run was offline', async () => {
    const { runner, spectator } = await createWatchedRace(server);
    await runner.saveRun({ state: 'finished' });
    expect(await spectator.readEvents('snapshot')).toMatchObject([{ state: 'finished' }]);
  });
});

describe('the watcher count', () => {
  it('counts a user with two sockets once, and falls when a user leaves', async () => {
    const { runner, spectator } = await startWatchedRun(server);
    const secondClient = await connectClient(server.url, spectator.accessToken);
    await secondClient.request('watch', { code: runner.code });
    const other = await createSpectator(server, runner.code);
    await poll(() => runner.getEvents('run:watchers').at(-1)).toEqual({ watcherCount: 2 });
    other.socket.disconnect();
    await poll(() => runner.getEvents('run:watchers').at(-1)).toEqual({ watcherCount: 1 });
  });
});

describe('notifications', () => {
  it('tell a follower of the start and the finish once each', async () => {
    const { runner, spectator } = await createWatchedRace(server);
    await spectator.request('unwatch', { code: runner.code });
    for (const state of ['running', 'paused', 'running', 'finished', 'finished'] as const)
      await runner.saveRun({ state });
    expect(await spectator.readEvents('notification')).toMatchObject([
      { kind: 'started', code: runner.code, title: 'Runner is running Test Marathon' },
      { kind: 'finished', code: runner.code, title: 'Runner finished Test Marathon' },
    ]);
  });

  it('do not call a race that was ended early finished', async () => {
    const { runner, spectator } = await createWatchedRace(server);
    await runner.saveRun({ state: 'finished', isComplete: false });
    expect(await spectator.readEvents('notification')).toMatchObject([
      { title: 'Runner ended Test Marathon early' },
    ]);
  });

  it('skip a follower whose code was revoked', async () => {
    const { runner, spectator } = await createWatchedRace(server);
    await runner.revokeCode();
    await runner.saveRun();
    expect(await spectator.readEvents('notification')).toEqual([]);
  });
});
