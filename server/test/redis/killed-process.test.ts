import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { afterAll, describe, expect, it } from 'vitest';
import { startServerProcess } from '../../bench/live/server-process.js';
import { startRedis } from '../../dev/redis.js';
import { startRecoveringClients } from '../live/recovering-clients.js';
import { poll } from '../live/support.js';
import { buildSamples } from '../support/runs.js';
import { TEST_ENVIRONMENT, createTestServer, type TestServer } from '../support/server.js';

const WRITE_COUNT = 12;

const redis = await startRedis();
// Only creates the users. Every request and socket goes to the child process.
const seedServer = await createTestServer();

function startProcess(port: string) {
  return startServerProcess(new URL('../../bench/live/milecall-entry.ts', import.meta.url), {
    ...TEST_ENVIRONMENT,
    PORT: port,
    REDIS_URL: redis.url,
    DATABASE_URL: seedServer.dependencies.config.databaseUrl,
  });
}

let serverProcess = await startProcess('0');
const { url } = serverProcess;
const server: TestServer = {
  ...seedServer,
  url,
  async signUp(fields) {
    const user = await seedServer.signUp(fields);
    return { ...user, api: supertest.agent(url).auth(user.accessToken, { type: 'bearer' }) };
  },
};

afterAll(async () => {
  await serverProcess.stop();
  await seedServer.close();
  await redis.stop();
});

async function killAndRestart() {
  await serverProcess.kill();
  serverProcess = await startProcess(new URL(url).port);
}

/** Kills the process when the first write is accepted, while the others are in progress. */
async function killDuring(writes: Promise<unknown>[]) {
  await Promise.all([Promise.race(writes).then(killAndRestart), ...writes]);
}

describe('SIGKILL of the server in the middle of a race', () => {
  it('neither loses nor duplicates a message', async () => {
    const { runner, sendReaction } = await startRecoveringClients(server);
    const ids = Array.from({ length: WRITE_COUNT }, () => randomUUID()).sort();
    await killDuring(ids.map(sendReaction));
    await poll(() =>
      runner
        .getEvents('message')
        .map(({ id }) => id)
        .sort(),
    ).toEqual(ids);
  });

  it('neither loses nor duplicates a sample', async () => {
    const { runner, uploadBatch } = await startRecoveringClients(server);
    const samples = buildSamples(new Date().toISOString(), WRITE_COUNT);
    await killDuring(samples.map((sample) => uploadBatch([sample])));
    expect((await runner.api.get(`/runs/${runner.runId}/samples`)).body).toEqual(samples);
  });

  it('is followed by positions without a user action', async () => {
    const { runner, spectator } = await startRecoveringClients(server);
    await killAndRestart();
    await poll(async () => {
      await runner.sendSample();
      return spectator.getEvents('position');
    }).not.toEqual([]);
  });
});
