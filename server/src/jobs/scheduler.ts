import PgBoss from 'pg-boss';
import type { Dependencies } from '../dependencies.js';
import type { Job, StopFunction } from '../modules/module.js';

/** pg-boss keeps schedules in PostgreSQL, so each tick runs in exactly one process. */
export async function scheduleJobs(jobs: Job[], dependencies: Dependencies): Promise<StopFunction> {
  const { pool, logger } = dependencies;
  const boss = new PgBoss({ db: { executeSql: (text, values) => pool.query(text, values) } });
  boss.on('error', (error) => logger.warn({ err: error }, 'Job scheduler query failed'));
  await boss.start();

  for (const job of jobs) {
    await boss.createQueue(job.name, { name: job.name, policy: 'stately' });
    await boss.schedule(job.name, job.cron);
    await boss.work(job.name, async () => {
      // The next tick is the retry. A rethrown error would be stored with its query parameters.
      await job.run(dependencies).catch((error: unknown) => {
        logger.error({ err: error, jobName: job.name }, 'Job failed');
      });
    });
  }
  return () => boss.stop();
}
