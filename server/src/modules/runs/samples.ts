import { eq } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { runs, sampleBatches } from '../../db/schema/runs.js';
import type { Dependencies } from '../../dependencies.js';
import { HttpError } from '../../http/errors.js';
import { getOwnRun, withRunLock } from './rows.js';
import { decodeSampleBatch, encodeSampleBatch } from './sample-batch.js';
import type { TrackSample } from './schemas.js';

// More than 55 hours at one sample a second.
const MAX_RUN_SAMPLE_COUNT = 200_000;

export function storeSamples(
  { db, clock }: Dependencies,
  userId: string,
  runId: string,
  samples: TrackSample[],
): Promise<void> {
  return withRunLock(db, runId, async (transaction) => {
    const run = await getOwnRun(transaction, userId, runId);
    const result = await transaction
      .insert(sampleBatches)
      .values(encodeSampleBatch(runId, samples))
      .onConflictDoNothing();
    if (result.rowCount === 0) return;

    const sampleCount = run.sampleCount + samples.length;
    if (sampleCount > MAX_RUN_SAMPLE_COUNT) {
      const message = `The run would have ${sampleCount} samples; the maximum is ${MAX_RUN_SAMPLE_COUNT}`;
      throw new HttpError(413, 'too_many_samples', message);
    }
    await transaction
      .update(runs)
      .set({ sampleCount, lastActivityAt: clock.now() })
      .where(eq(runs.id, runId));
  });
}

/** Returns a run's samples in time order, once each even if batches overlap. Checks no access. */
export async function readSamples(db: Database, runId: string): Promise<TrackSample[]> {
  const batches = await db.select().from(sampleBatches).where(eq(sampleBatches.runId, runId));
  const samplesByTime = new Map(
    batches.flatMap(decodeSampleBatch).map((sample) => [sample.t, sample]),
  );
  return [...samplesByTime.values()].sort((first, second) => (first.t < second.t ? -1 : 1));
}

export async function listOwnSamples(
  db: Database,
  userId: string,
  runId: string,
): Promise<TrackSample[]> {
  await getOwnRun(db, userId, runId);
  return readSamples(db, runId);
}
