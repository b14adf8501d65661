import { sql } from 'drizzle-orm';
import { afterAll, afterEach, describe, expect, it } from 'vitest';
import { createTestDatabase } from '../support/database.js';
import { startProxy } from '../support/proxy.js';
import { buildRun } from '../support/runs.js';
import { createTestServer } from '../support/server.js';

const database = await createTestDatabase();
const proxy = await startProxy(database.url);
const server = await createTestServer({
  environment: { DATABASE_URL: proxy.url, LOG_LEVEL: 'silent' },
});
const user = await server.signUp();

afterEach(() => proxy.setDown(false));

afterAll(async () => {
  await server.close();
  proxy.listener.close();
  await database.drop();
});

describe('a database outage', () => {
  it('fails readiness but not health', async () => {
    proxy.setDown(true);
    expect((await server.api.get('/ready')).status).toBe(503);
    expect((await server.api.get('/health')).status).toBe(200);
  });

  it('answers a write with 503, and accepts its retry afterwards', async () => {
    const run = buildRun();
    proxy.setDown(true);
    expect((await user.api.post('/runs').send(run)).status).toBe(503);
    proxy.setDown(false);
    expect((await user.api.post('/runs').send(run)).status).toBe(200);
  });

  it('releases a connection that is lost during a transaction', async () => {
    const transaction = server.db.transaction(async (db) => {
      proxy.setDown(true);
      await db.execute(sql`select 1`);
    });
    await expect(transaction).rejects.toThrow();
    await expect.poll(() => server.dependencies.pool.totalCount).toBe(0);
  });

  it('releases a connection that is lost as a transaction begins', async () => {
    await server.db.execute(sql`select 1`);
    proxy.setDown(true);
    await expect(server.db.transaction((db) => db.execute(sql`select 1`))).rejects.toThrow();
    await expect.poll(() => server.dependencies.pool.totalCount).toBe(0);
  });
});
