import PgBoss from 'pg-boss';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { scheduleJobs } from '../../src/jobs/scheduler.js';
import { startTestServer } from '../support/server.js';

const { dependencies } = await startTestServer();

// The tests enqueue the tick themselves, so the schedule is one that almost never fires.
const job = { name: 'leap-day', cron: '0 0 29 2 *', run: vi.fn().mockResolvedValue(undefined) };
const stopFunctions = await Promise.all([
  scheduleJobs([job], dependencies),
  scheduleJobs([job], dependencies),
]);
const boss = await new PgBoss({
  connectionString: dependencies.config.databaseUrl,
  schedule: false,
}).start();

afterAll(async () => {
  await Promise.all([boss.stop(), ...stopFunctions.map((stop) => stop())]);
});

describe('two schedulers that start together on a new database', () => {
  it('store one schedule', async () => {
    expect(await boss.getSchedules()).toMatchObject([{ name: job.name, cron: job.cron }]);
  });

  it('run a tick once', async () => {
    const tickId = String(await boss.send(job.name, {}));
    const isCompleted = async () =>
      (await boss.getJobById(job.name, tickId))?.state === 'completed';
    await vi.waitUntil(isCompleted, { timeout: 30_000 });
    expect(job.run).toHaveBeenCalledOnce();
  });
});
