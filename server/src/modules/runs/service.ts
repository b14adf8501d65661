import { eq } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { runDetails, runs, runTombstones, type RunRow } from '../../db/schema/runs.js';
import type { Dependencies } from '../../dependencies.js';
import { awardBadges } from '../badges/service.js';
import { assertNotDeleted, findOwnRun, getOwnRun, toRun, withRunLock } from './rows.js';
import { uploadedFieldsSchema, type Run, type RunRename, type RunUpload } from './schemas.js';

/** The newer version wins, except that `finished` outranks any other state regardless of `updatedAt`. */
function shouldReplace(stored: RunRow, upload: RunUpload): boolean {
  const isFinish = upload.state === 'finished';
  if (isFinish !== (stored.state === 'finished')) return isFinish;

  // A retry must not undo the server's own changes: an abandonment or a heart-rate backfill.
  const hasEnded = stored.state === 'finished' || stored.state === 'abandoned';
  const updatedAt = new Date(upload.updatedAt);
  return hasEnded ? updatedAt > stored.updatedAt : updatedAt >= stored.updatedAt;
}

function chooseTitle(stored: RunRow | undefined, title: string, updatedAt: Date): string {
  return stored?.renamedAt && stored.renamedAt >= updatedAt ? stored.title : title;
}

async function upsertRun(db: Database, values: typeof runs.$inferInsert): Promise<RunRow> {
  await db.insert(runs).values(values).onConflictDoUpdate({ target: runs.id, set: values });
  return getOwnRun(db, values.userId, values.id);
}

async function upsertDetails(db: Database, { id, summary, callouts }: RunUpload): Promise<void> {
  if (!summary && !callouts) return;
  await db
    .insert(runDetails)
    .values({ runId: id, summary, callouts })
    .onConflictDoUpdate({ target: runDetails.runId, set: { summary, callouts } });
}

export async function saveRun(
  { db, clock, events }: Dependencies,
  userId: string,
  upload: RunUpload,
): Promise<Run> {
  const change = await withRunLock(db, upload.id, async (transaction) => {
    const stored = await findOwnRun(transaction, userId, upload.id);
    if (!stored) await assertNotDeleted(transaction, userId, upload.id);
    if (stored && !shouldReplace(stored, upload)) return undefined;

    const updatedAt = new Date(upload.updatedAt);
    const run = await upsertRun(transaction, {
      ...uploadedFieldsSchema.parse(upload),
      userId,
      title: chooseTitle(stored, upload.title, updatedAt),
      startedAt: new Date(upload.startedAt),
      endedAt: upload.endedAt ? new Date(upload.endedAt) : null,
      updatedAt,
      lastActivityAt: clock.now(),
    });
    await upsertDetails(transaction, upload);
    await awardBadges(transaction, run, upload.badgeCodes ?? []);
    return { run, previousState: stored?.state ?? null };
  });

  if (change && change.run.state !== change.previousState)
    await events.emit('runStateChanged', change);
  // Read again, because a listener may have linked the run to a share code.
  return toRun(await getOwnRun(db, userId, upload.id));
}

export function renameRun(
  { db, clock }: Dependencies,
  userId: string,
  runId: string,
  { title, updatedAt }: RunRename,
): Promise<Run> {
  const renamedAt = new Date(updatedAt ?? clock.now());
  return withRunLock(db, runId, async (transaction) => {
    const run = await getOwnRun(transaction, userId, runId);
    if (run.renamedAt && run.renamedAt > renamedAt) return toRun(run);
    await transaction.update(runs).set({ title, renamedAt }).where(eq(runs.id, runId));
    return toRun({ ...run, title, renamedAt });
  });
}

/** Also accepts an unknown id, because a delete can arrive before the run's upload. */
export async function deleteRun(
  { db, events }: Dependencies,
  userId: string,
  runId: string,
): Promise<void> {
  const run = await withRunLock(db, runId, async (transaction) => {
    const stored = await findOwnRun(transaction, userId, runId);
    await transaction.insert(runTombstones).values({ userId, runId }).onConflictDoNothing();
    await transaction.delete(runs).where(eq(runs.id, runId));
    return stored;
  });
  if (run) await events.emit('runDeleted', { run });
}
