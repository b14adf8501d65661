import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { runs } from '../../src/db/schema/runs.js';
import { EventBus } from '../../src/events.js';
import { sendMessage } from '../../src/modules/live/messages.js';
import { startProxy } from '../support/database-proxy.js';
import { createTestDatabase } from '../support/database.js';
import { buildSamples } from '../support/runs.js';
import { createTestServer } from '../support/server.js';
import { STATS, connectClient, createWatchedRace, poll, startWatchedRun } from './support.js';

const database = await createTestDatabase();
const proxy = await startProxy(database.url);
const environment = { DATABASE_URL: proxy.url, LOG_LEVEL: 'silent' };
let server = await createTestServer({ environment });

afterAll(async () => {
  await server.close();
  proxy.listener.close();
  await database.drop();
});

async function restartServer() {
  await server.close();
  server = await createTestServer({
    environment: { ...environment, PORT: new URL(server.url).port },
  });
}

function stopDatabase() {
  proxy.setDown(true);
  onTestFinished(() => proxy.setDown(false));
}

async function restartDatabase() {
  stopDatabase();
  await server.api.get('/ready').expect(503);
  proxy.setDown(false);
}

/** Clients that follow the protocol: they rejoin after each connect and retry until accepted. */
async function startRecoveringClients() {
  const { runner, spectator } = await startWatchedRun(server);
  runner.socket.on('connect', () => {
    const cursor = runner.getEvents('message').at(-1)?.seq ?? 0;
    runner.socket.emit('run:join', { runId: runner.runId, raceId: null, cursor });
  });
  spectator.socket.on('connect', () => spectator.socket.emit('watch', { code: runner.code }));

  function sendReaction(id: string) {
    const reaction = { id, code: runner.code, emoji: '👏' };
    return poll(() =>
      spectator.socket.timeout(2000).emitWithAck('reaction', reaction),
    ).toHaveProperty('data');
  }
  function uploadBatch(samples: object[]) {
    return poll(
      async () => (await runner.api.post(`/runs/${runner.runId}/samples`).send({ samples })).status,
    ).toBe(204);
  }
  return { runner, spectator, sendReaction, uploadBatch };
}

describe.each([
  ['the server', restartServer],
  ['PostgreSQL', restartDatabase],
])('a restart of %s in the middle of a race', (_name, restart) => {
  it('neither loses nor duplicates a message', async () => {
    const { runner, sendReaction } = await startRecoveringClients();
    const ids = Array.from({ length: 8 }, () => randomUUID());
    for (const [index, id] of ids.entries())
      await Promise.all([sendReaction(id), index === 4 && restart()]);
    await poll(() => runner.getEvents('message').map((message) => message.id)).toEqual(ids);
  });

  it('neither loses nor duplicates a sample', async () => {
    const { runner, uploadBatch } = await startRecoveringClients();
    const samples = buildSamples(new Date().toISOString(), 8);
    for (const [index, sample] of samples.entries())
      await Promise.all([uploadBatch([sample]), index === 4 && restart()]);
    expect((await runner.api.get(`/runs/${runner.runId}/samples`)).body).toEqual(samples);
  });

  it('is followed by positions without a user action', async () => {
    const { runner, spectator } = await startRecoveringClients();
    await restart();
    await poll(async () => {
      await runner.sendSample();
      return spectator.getEvents('position');
    }).not.toEqual([]);
  });
});

describe('a server shutdown', () => {
  it('saves the newest position', async () => {
    const { runner, spectator } = await startWatchedRun(server);
    await runner.sendSample({ distanceM: 9000, stats: STATS });
    await restartServer();
    expect((await spectator.api.get('/follows')).body).toMatchObject([
      { position: { distanceM: 9000, stats: STATS } },
    ]);
  });
});

describe('while PostgreSQL is down', () => {
  it('positions are relayed, and the newest is saved afterwards', async () => {
    const { runner, spectator } = await startWatchedRun(server);
    stopDatabase();
    await runner.sendSample({ distanceM: 9000 });
    expect(await spectator.readEvents('position')).toHaveLength(1);
    proxy.setDown(false);
    await poll(async () => (await spectator.api.get('/follows')).body).toMatchObject([
      { position: { distanceM: 9000 } },
    ]);
  });

  it('a message is refused as unavailable', async () => {
    const { runner, spectator } = await startWatchedRun(server);
    stopDatabase();
    const error = await spectator.requestError('message', {
      id: randomUUID(),
      code: runner.code,
      text: 'Go!',
    });
    expect(error.code).toBe('unavailable');
  });

  it('a handshake is refused as unavailable, not as unauthorized', async () => {
    const { accessToken } = await server.signUp();
    stopDatabase();
    await expect(connectClient(server.url, accessToken)).rejects.toMatchObject({
      data: { error: { code: 'unavailable' } },
    });
  });
});

describe('a change that was committed but never announced', () => {
  it('still delivers its message', async () => {
    const { runner, spectator } = await startWatchedRun(server);
    const dependencies = {
      ...server.dependencies,
      events: new EventBus(server.dependencies.logger),
    };
    await sendMessage(dependencies, spectator.id, {
      id: randomUUID(),
      code: runner.code,
      text: 'Go!',
    });
    await poll(() => runner.getEvents('message')).toMatchObject([{ text: 'Go!' }]);
  });

  it('still finishes its run', async () => {
    const { runner, spectator } = await createWatchedRace(server);
    await runner.saveRun();
    await server.db.update(runs).set({ state: 'finished' }).where(eq(runs.id, runner.runId));
    await poll(() => spectator.getEvents('snapshot').at(-1)?.state).toBe('finished');
  });
});
