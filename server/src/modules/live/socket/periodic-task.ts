import type { Logger } from 'pino';
import type { StopFunction } from '../../module.js';

interface PeriodicTask {
  name: string;
  intervalMs: number;
  run(): Promise<void>;
}

/** Runs `task` in this process without overlap. A failure is logged, and the next run retries. */
export function startPeriodicTask(task: PeriodicTask, logger: Logger): StopFunction {
  let currentRun: Promise<void> | undefined;
  const timer = setInterval(() => {
    currentRun ??= task
      .run()
      .catch((error: unknown) =>
        logger.warn({ err: error, taskName: task.name }, 'Periodic task failed'),
      )
      .finally(() => {
        currentRun = undefined;
      });
  }, task.intervalMs).unref();

  return async () => {
    clearInterval(timer);
    await currentRun;
  };
}
