import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { startServerProcess } from '../../bench/live/server-process.js';
import { startRedis } from '../../dev/redis.js';
import {
  EVICTION_CAUSES,
  connectClient,
  createRace,
  createRunner,
  createSpectator,
  poll,
  startRunner,
  startWatchedRun,
  type WatchedRun,
} from '../live/support.js';
import { startProxy } from '../support/proxy.js';
import { TEST_ENVIRONMENT, createTestServer } from '../support/server.js';

const redis = await startRedis();
const redisUrl = new URL(redis.url);
redisUrl.port ||= '6379';
const proxy = await startProxy(redisUrl.href);
const environment = { REDIS_URL: proxy.url };
const server = await createTestServer({ environment });
const childProcess = await startServerProcess(
  new URL('../../bench/live/milecall-entry.ts', import.meta.url),
  {
    ...TEST_ENVIRONMENT,
    ...environment,
    DATABASE_URL: server.dependencies.config.databaseUrl,
  },
);

/** Its users' sockets connect to the second process; their HTTP requests go to the first. */
const otherServer = { ...server, url: childProcess.url };

afterAll(async () => {
  await childProcess.stop();
  await server.close();
  proxy.listener.close();
  await redis.stop();
});

/** A process subscribes to a room's channel shortly after the join, so this repeats the sample. */
async function relayPosition({ runner, spectator }: WatchedRun, distanceM: number) {
  await poll(async () => {
    await runner.sendSample({ distanceM });
    return spectator.getEvents('position').at(-1)?.distanceM;
  }).toBe(distanceM);
}

async function startSplitRun() {
  const runner = await startRunner(server);
  const run = { runner, spectator: await createSpectator(otherServer, runner.code) };
  await relayPosition(run, 1);
  return run;
}

function stopRedis() {
  proxy.setDown(true);
  onTestFinished(() => proxy.setDown(false));
}

describe('a runner and a spectator on different processes', () => {
  it('share positions', async () => {
    const { runner, spectator } = await startSplitRun();
    await runner.sendSample({ distanceM: 2 });
    await poll(() => spectator.getEvents('position').at(-1)).toMatchObject({
      code: runner.code,
      distanceM: 2,
    });
  });

  it('share messages and their status', async () => {
    const { runner, spectator } = await startSplitRun();
    const { id } = await spectator.sendText('Go!');
    await poll(() => runner.getEvents('message')).toMatchObject([{ id }]);
    await runner.request('receipt', { messageIds: [id] });
    await poll(() => spectator.getEvents('message:status')).toMatchObject([
      { id, status: 'delivered' },
    ]);
  });

  it.each(EVICTION_CAUSES)('are separated when %s', async (_cause, endAccess) => {
    const { runner, spectator } = await startSplitRun();
    await endAccess({ runner, spectator });
    await poll(() => spectator.getEvents('snapshot')).toMatchObject([{ state: 'ended' }]);
    await runner.sendSample({ distanceM: 2 });

    // Redis keeps the order of publishes, so a later position marks the end of the wait.
    const nextRunner = await startRunner(server);
    await spectator.request('watch', { code: nextRunner.code });
    await relayPosition({ runner: nextRunner, spectator }, 3);
    expect(spectator.getEvents('position').map((position) => position.distanceM)).not.toContain(2);
  });

  it('share the watcher count', async () => {
    const { runner } = await startWatchedRun(server);
    await createSpectator(otherServer, runner.code);
    await poll(() => runner.getEvents('run:watchers').at(-1)).toEqual({ watcherCount: 2 });
  });

  it('share notifications', async () => {
    const runner = await createRunner(server);
    const spectator = await createSpectator(otherServer, runner.code);
    await runner.saveRun();
    await poll(() => spectator.getEvents('notification')).toMatchObject([{ kind: 'started' }]);
  });
});

describe('two processes', () => {
  it("share a sender's rate limit", async () => {
    const { runner, spectator } = await startSplitRun();
    for (let index = 0; index < 10; index++) await spectator.sendText('Go!');
    const client = await connectClient(server.url, spectator.accessToken);
    const error = await client.requestError('message', {
      id: randomUUID(),
      code: runner.code,
      text: 'Go!',
    });
    expect(error.code).toBe('rate_limited');
  });

  it("close a signed-out session's socket", async () => {
    const { spectator } = await startSplitRun();
    await server.api.post('/auth/logout').send({ refreshToken: spectator.refreshToken });
    await poll(() => spectator.socket.connected).toBe(false);
  });

  it('share a squad and its cheers', async () => {
    const raceId = await createRace(server);
    const member = await startRunner(server, { raceId, isInSquad: true });
    const viewer = await startRunner(otherServer, { raceId, isInSquad: true });
    const readMembers = async () => (await viewer.request('squad:watch', { raceId })).members;
    await member.sendSample({ distanceM: 700 });
    await poll(readMembers).toMatchObject([{ distanceM: 700 }]);

    const [{ id: memberId }] = await readMembers();
    await viewer.request('squad:cheer', { id: randomUUID(), raceId, memberId, emoji: '🔥' });
    await poll(() => member.getEvents('message')).toMatchObject([{ emoji: '🔥' }]);
  });
});

describe('a Redis outage', () => {
  it('does not stop positions within one process', async () => {
    const { runner, spectator } = await startWatchedRun(server);
    stopRedis();
    await runner.sendSample();
    await poll(() => spectator.getEvents('position')).toHaveLength(1);
  });

  it('does not stop an eviction on another process', async () => {
    const { runner, spectator } = await startSplitRun();
    stopRedis();
    await runner.saveShare({ isSharing: false });
    await poll(() => spectator.getEvents('snapshot')).toMatchObject([{ state: 'ended' }]);
  });

  it('is followed by positions on the same sockets', async () => {
    const run = await startSplitRun();
    const socketId = run.spectator.socket.id;
    stopRedis();
    // The six clients each fail to reconnect about twice.
    for (let index = 0; index < 12; index++) await once(proxy.listener, 'connection');
    proxy.setDown(false);
    await relayPosition(run, 2);
    expect(run.spectator.socket.id).toBe(socketId);
  });
});
