import { once } from 'node:events';
import { closeDependencies, type Dependencies } from './dependencies.js';
import { scheduleJobs } from './jobs/scheduler.js';
import { modules } from './modules/index.js';
import { createServer } from './server.js';

const SHUTDOWN_TIMEOUT_MS = 15_000;

/** Serves requests and runs jobs until SIGINT or SIGTERM, then finishes the work in progress. */
export async function serveUntilSignal(
  dependencies: Dependencies,
  onListening: (port: number) => void,
): Promise<void> {
  const jobs = modules.flatMap((module) => module.jobs ?? []);
  const stopJobs = await scheduleJobs(jobs, dependencies);
  const server = await createServer(dependencies);
  const signal = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  onListening(server.port);

  await signal;
  dependencies.logger.info('Shutting down');
  setTimeout(() => {
    dependencies.logger.error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();

  await Promise.all([server.close(), stopJobs()]);
  await closeDependencies(dependencies);
}
