import { max } from 'date-fns/max';
import { and, eq, inArray } from 'drizzle-orm';
import { lockUntilCommit, type Database } from '../../db/client.js';
import { runs, runTombstones, type RunRow } from '../../db/schema/runs.js';
import { HttpError, NotFoundError } from '../../http/errors.js';
import type { Run } from './schemas.js';

export const isRunActive = inArray(runs.state, ['running', 'paused']);

export function toRun(row: RunRow): Run {
  return {
    ...row,
    startedAt: row.startedAt.toISOString(),
    endedAt: row.endedAt?.toISOString() ?? null,
    updatedAt: max([row.updatedAt, row.renamedAt ?? row.updatedAt]).toISOString(),
  };
}

/** Returns undefined for an unknown id, and throws a 404 for another user's run. */
export async function findOwnRun(
  db: Database,
  userId: string,
  runId: string,
): Promise<RunRow | undefined> {
  const [run] = await db.select().from(runs).where(eq(runs.id, runId));
  if (run && run.userId !== userId) throw new NotFoundError('Run');
  return run;
}

export async function assertNotDeleted(db: Database, userId: string, runId: string): Promise<void> {
  const isTombstone = and(eq(runTombstones.userId, userId), eq(runTombstones.runId, runId));
  if (await db.$count(runTombstones, isTombstone)) {
    throw new HttpError(410, 'run_deleted', `Run ${runId} was deleted`);
  }
}

export async function getOwnRun(db: Database, userId: string, runId: string): Promise<RunRow> {
  const run = await findOwnRun(db, userId, runId);
  if (run) return run;
  await assertNotDeleted(db, userId, runId);
  throw new NotFoundError('Run');
}

/** Runs `task` in a transaction that waits for other changes to the run, even a new one. */
export function withRunLock<Result>(
  db: Database,
  runId: string,
  task: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (transaction) => {
    await lockUntilCommit(transaction, `run:${runId}`);
    return task(transaction);
  });
}
