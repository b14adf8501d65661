import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createSession } from '../../src/modules/auth/sessions.js';
import { abandonInactiveRuns } from '../../src/modules/runs/abandonment.js';
import { startTestServer } from '../support/server.js';
import {
  EVICTION_CAUSES,
  HOUR_MS,
  createSpectator,
  createViewer,
  poll,
  startRunner,
  startWatchedRun,
} from './support.js';

const server = await startTestServer();

describe('a connected spectator', () => {
  it.each(EVICTION_CAUSES)('is removed at once when %s', async (_cause, endAccess) => {
    const { runner, spectator } = await startWatchedRun(server);
    await runner.sendSample({ distanceM: 1 });
    await endAccess({ runner, spectator });
    await runner.sendSample({ distanceM: 2 });
    expect(await spectator.readEvents('snapshot')).toMatchObject([
      { state: 'ended', position: null },
    ]);
    expect(spectator.getEvents('position')).toMatchObject([{ distanceM: 1 }]);
  });

  it('is removed when the server abandons a run after 6 h', async () => {
    const { spectator } = await startWatchedRun(server);
    server.clock.advance(6 * HOUR_MS + 1000);
    await abandonInactiveRuns(server.dependencies);
    expect(await spectator.readEvents('snapshot')).toMatchObject([{ state: 'ended' }]);
  });

  it('is removed 2 h after the finish, and not before', async () => {
    const { runner, spectator } = await startWatchedRun(server);
    await runner.saveRun({ state: 'finished' });
    server.clock.advance(2 * HOUR_MS - 60_000);
    expect((await spectator.api.get('/follows')).body).toMatchObject([{ state: 'finished' }]);
    server.clock.advance(60_000);
    await poll(() => spectator.getEvents('snapshot').at(-1)?.state).toBe('ended');
  });

  it('gets no position from 12 h after the start, and is removed', async () => {
    const { runner, spectator } = await startWatchedRun(server);
    server.clock.advance(12 * HOUR_MS);
    await runner.sendSample();
    await poll(() => spectator.getEvents('snapshot')).toMatchObject([{ state: 'ended' }]);
    expect(spectator.getEvents('position')).toEqual([]);
  });

  it('is removed when the runner deletes their account', async () => {
    const { runner, spectator } = await startWatchedRun(server);
    await runner.api.delete('/account').expect(204);
    expect(await spectator.readEvents('snapshot')).toMatchObject([{ state: 'ended' }]);
  });

  it('is disconnected when their own account is deleted', async () => {
    const { spectator } = await startWatchedRun(server);
    await spectator.api.delete('/account').expect(204);
    await poll(() => spectator.socket.connected).toBe(false);
  });

  it('waits again when the run is deleted', async () => {
    const { runner, spectator } = await startWatchedRun(server);
    await runner.sendSample();
    await runner.api.delete(`/runs/${runner.runId}`).expect(204);
    expect(await spectator.readEvents('snapshot')).toMatchObject([
      { state: 'waiting', position: null },
    ]);
  });

  it('is readmitted when sharing is turned on again', async () => {
    const { runner, spectator } = await startWatchedRun(server);
    await runner.saveShare({ isSharing: false });
    await runner.saveShare({ isSharing: true });
    await runner.sendSample();
    expect(await spectator.readEvents('position')).toHaveLength(1);
  });

  it('is not left in the room when a watch races a block', async () => {
    const { runner, spectator } = await startWatchedRun(server);
    const watches = Array.from({ length: 10 }, () =>
      spectator.request('watch', { code: runner.code }),
    );
    await Promise.all([runner.api.put(`/blocks/${spectator.id}`), ...watches]);
    await runner.sendSample();
    expect(await spectator.readEvents('position')).toEqual([]);
  });

  it('gets positions through the code that replaced a revoked one', async () => {
    const runner = await startRunner(server);
    const spectator = await createSpectator(server, (await runner.revokeCode()).code);
    await runner.sendSample();
    expect(await spectator.readEvents('position')).toHaveLength(1);
  });
});

describe("a session's socket", () => {
  it('is closed by sign-out', async () => {
    const { refreshToken, socket } = await createViewer(server);
    await server.api.post('/auth/logout').send({ refreshToken }).expect(204);
    await poll(() => socket.connected).toBe(false);
  });

  it('stays open when another session of the user signs out', async () => {
    const { runner, spectator } = await startWatchedRun(server);
    const { refreshToken } = await createSession(server.dependencies, spectator.id);
    await server.api.post('/auth/logout').send({ refreshToken }).expect(204);
    await runner.sendSample();
    expect(await spectator.readEvents('position')).toHaveLength(1);
  });

  it('is closed by a password reset', async () => {
    const { email, socket } = await createViewer(server);
    await server.api.post('/auth/password-reset').send({ email }).expect(204);
    const code = server.sentMails.at(-1)?.text.match(/\d{8}/)?.[0];
    await server.api
      .post('/auth/password-reset/confirm')
      .send({ email, code, password: 'a new password' })
      .expect(200);
    await poll(() => socket.connected).toBe(false);
  });
});

describe('a private run', () => {
  it('is not revealed by turning sharing on after it', async () => {
    const runner = await startRunner(server, { isSharing: false });
    await runner.saveRun({ state: 'finished' });
    await runner.saveShare({ isSharing: true });
    expect((await createSpectator(server, runner.code)).snapshot.state).toBe('waiting');
  });

  it('is the default on the day after a shared run that was deleted', async () => {
    const runner = await startRunner(server);
    await runner.saveRun({ state: 'finished' });
    await runner.api.delete(`/runs/${runner.runId}`).expect(204);
    server.clock.advance(24 * HOUR_MS);
    expect((await runner.api.get('/shares')).body).toMatchObject([{ isSharing: false }]);
  });

  it('is the default on the day after a shared run', async () => {
    const { runner, spectator } = await startWatchedRun(server);
    await runner.saveRun({ state: 'finished' });
    server.clock.advance(24 * HOUR_MS);
    await runner.saveRun({ id: randomUUID(), startedAt: server.clock.now().toISOString() });
    expect((await runner.api.get('/shares')).body).toMatchObject([{ isSharing: false }]);
    expect((await spectator.api.get('/follows')).body).toMatchObject([{ state: 'ended' }]);
  });
});

describe('the block list', () => {
  it('holds a supporter until they are unblocked', async () => {
    const { runner, spectator } = await startWatchedRun(server);
    await runner.api.put(`/blocks/${spectator.id}`).expect(204);
    expect((await runner.api.get('/blocks')).body).toEqual([
      { id: spectator.id, displayName: 'Supporter' },
    ]);
    await runner.api.delete(`/blocks/${spectator.id}`).expect(204);
    expect((await runner.api.get('/blocks')).body).toEqual([]);
  });

  it('does not affect other spectators', async () => {
    const { runner, spectator } = await startWatchedRun(server);
    const other = await createSpectator(server, runner.code);
    await runner.api.put(`/blocks/${spectator.id}`).expect(204);
    await runner.sendSample();
    expect(await other.readEvents('position')).toHaveLength(1);
  });

  it("does not reveal a stranger's name", async () => {
    const [user, stranger] = [await server.signUp(), await server.signUp()];
    await user.api.put(`/blocks/${stranger.id}`).expect(204);
    expect((await user.api.get('/blocks')).body).toEqual([]);
  });
});
