import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { runs } from '../../src/db/schema/runs.js';
import { EventBus } from '../../src/events.js';
import { sendMessage } from '../../src/modules/live/messages.js';
import { repairLinks } from '../../src/modules/live/run-link.js';
import { startProxy } from '../support/proxy.js';
import { createTestDatabase } from '../support/database.js';
import { buildSamples, uploadRun } from '../support/runs.js';
import { createTestServer } from '../support/server.js';
import { startRecoveringClients } from './recovering-clients.js';
import {
  HOUR_MS,
  STATS,
  connectClient,
  createWatchedRace,
  poll,
  startWatchedRun,
} from './support.js';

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

describe.each([
  ['the server', restartServer],
  ['PostgreSQL', restartDatabase],
])('a restart of %s in the middle of a race', (_name, restart) => {
  it('neither loses nor duplicates a message', async () => {
    const { runner, sendReaction } = await startRecoveringClients(server);
    const ids = Array.from({ length: 8 }, () => randomUUID());
    for (const [index, id] of ids.entries())
      await Promise.all([sendReaction(id), index === 4 && restart()]);
    await poll(() => runner.getEvents('message').map((message) => message.id)).toEqual(ids);
  });

  it('neither loses nor duplicates a sample', async () => {
    const { runner, uploadBatch } = await startRecoveringClients(server);
    const samples = buildSamples(new Date().toISOString(), 8);
    for (const [index, sample] of samples.entries())
      await Promise.all([uploadBatch([sample]), index === 4 && restart()]);
    expect((await runner.api.get(`/runs/${runner.runId}/samples`)).body).toEqual(samples);
  });

  it('is followed by positions without a user action', async () => {
    const { runner, spectator } = await startRecoveringClients(server);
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

  it('still ends access 2 h after the finish when no socket is connected', async () => {
    const user = await server.signUp();
    await user.api.put('/shares').send({ raceId: null, isSharing: true }).expect(200);
    const { id } = await uploadRun(user);
    const endedAt = new Date(Date.now() - 2 * HOUR_MS);
    await server.db.update(runs).set({ state: 'finished', endedAt }).where(eq(runs.id, id));
    await repairLinks(server.dependencies);
    expect((await user.api.get('/shares')).body).toMatchObject([{ isSharing: false }]);
  });

  it('still finishes its run', async () => {
    const { runner, spectator } = await createWatchedRace(server);
    await runner.saveRun();
    await server.db.update(runs).set({ state: 'finished' }).where(eq(runs.id, runner.runId));
    await poll(() => spectator.getEvents('snapshot').at(-1)?.state).toBe('finished');
  });
});
