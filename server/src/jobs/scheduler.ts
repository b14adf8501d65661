import PgBoss from 'pg-boss';
import { withAdvisoryLock } from '../db/client.js';
import type { Dependencies } from '../dependencies.js';
import type { Job, StopFunction } from '../modules/module.js';

async function scheduleJob(boss: PgBoss, job: Job, dependencies: Dependencies): Promise<void> {
  await boss.createQueue(job.name, { name: job.name, policy: 'stately' });
  await boss.schedule(job.name, job.cron);
  await boss.work(job.name, async () => {
    // The next tick is the retry. A rethrown error would be stored with its query parameters.
    await job.run(dependencies).catch((error: unknown) => {
      dependencies.logger.error({ err: error, jobName: job.name }, 'Job failed');
    });
  });
}

/** pg-boss keeps schedules in PostgreSQL, so each tick runs in exactly one process. */
export async function scheduleJobs(jobs: Job[], dependencies: Dependencies): Promise<StopFunction> {
  const { config, pool, logger } = dependencies;
  const boss = new PgBoss({ db: { executeSql: (text, values) => pool.query(text, values) } });
  boss.on('error', (error) => logger.warn({ err: error }, 'Job scheduler query failed'));

  // Two processes that create a queue at the same time deadlock.
  await withAdvisoryLock(config.databaseUrl, 'schedule-jobs', async () => {
    await boss.start();
    for (const job of jobs) await scheduleJob(boss, job, dependencies);
  });
  return () => boss.stop();
}
