import { Readable } from 'node:stream';
import { and, eq, sql, type AnyColumn, type GetColumnData, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { sampleBatches } from '../../db/schema/runs.js';
import type { Dependencies } from '../../dependencies.js';
import { HttpError } from '../../http/errors.js';
import { generateJsonArray } from '../../http/json-array.js';
import { splitIntoChunks } from '../../split-into-chunks.js';
import { getOwnRun } from './rows.js';
import { decodeSampleBatches, encodeSampleBatch, type SampleBatchRow } from './sample-batch.js';
import type { TrackSample } from './schemas.js';

// More than 55 hours at one sample a second.
const MAX_RUN_SAMPLE_COUNT = 200_000;
const RESPONSE_CHUNK_SIZE = 2000;

// One prepared statement instead of a transaction, because this is the most frequent write.
const INSERT_BATCH_STATEMENT = {
  name: 'insert_sample_batch',
  text: `
    with own_run as (
      select id from runs
      where id = $1 and user_id = $2 and sample_count + $3 <= ${MAX_RUN_SAMPLE_COUNT}
      for no key update
    ), new_batch as (
      insert into sample_batches (run_id, digest, timestamps_ms, scaled_lats, scaled_lons,
        distances_m, moving_flags, accuracies_m, altitudes_m, speeds_mps, heart_rates)
      select id, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14 from own_run
      on conflict do nothing
      returning run_id
    )
    update runs set sample_count = sample_count + $3, last_activity_at = $4
    where id in (select run_id from new_batch)`,
};

/** Returns false for a repeated batch, and for a run that is unknown, another user's or full. */
async function insertBatch(
  { pool, clock }: Dependencies,
  userId: string,
  batch: SampleBatchRow,
): Promise<boolean> {
  const runValues = [batch.runId, userId, batch.timestampsMs.length, clock.now()];
  const values = [
    ...runValues,
    batch.digest,
    batch.timestampsMs,
    batch.scaledLats,
    batch.scaledLons,
    batch.distancesM,
    batch.movingFlags,
    batch.accuraciesM,
    batch.altitudesM,
    batch.speedsMps,
    batch.heartRates,
  ];
  const result = await pool.query({ ...INSERT_BATCH_STATEMENT, values });
  return result.rowCount === 1;
}

export async function storeSamples(
  dependencies: Dependencies,
  userId: string,
  runId: string,
  samples: TrackSample[],
): Promise<void> {
  const batch = encodeSampleBatch(runId, samples);
  if (await insertBatch(dependencies, userId, batch)) return;

  const { db } = dependencies;
  const run = await getOwnRun(db, userId, runId);
  const isSameBatch = and(eq(sampleBatches.runId, runId), eq(sampleBatches.digest, batch.digest));
  if (await db.$count(sampleBatches, isSameBatch)) return;

  const sampleCount = run.sampleCount + samples.length;
  // Within the limit, the run can only have been uploaded after the insert looked for it.
  if (sampleCount <= MAX_RUN_SAMPLE_COUNT)
    return storeSamples(dependencies, userId, runId, samples);
  const message = `The run would have ${sampleCount} samples; the maximum is ${MAX_RUN_SAMPLE_COUNT}`;
  throw new HttpError(413, 'too_many_samples', message);
}

function selectAsJson<Column extends AnyColumn>(column: Column): SQL<GetColumnData<Column>> {
  return sql`to_json(${column})`;
}

/** Reads the arrays as JSON, which parses several times faster than PostgreSQL's array syntax. */
export function readSampleBatches(db: Database, runId: string): Promise<SampleBatchRow[]> {
  return db
    .select({
      runId: sampleBatches.runId,
      digest: sampleBatches.digest,
      timestampsMs: selectAsJson(sampleBatches.timestampsMs),
      scaledLats: selectAsJson(sampleBatches.scaledLats),
      scaledLons: selectAsJson(sampleBatches.scaledLons),
      distancesM: selectAsJson(sampleBatches.distancesM),
      movingFlags: selectAsJson(sampleBatches.movingFlags),
      accuraciesM: selectAsJson(sampleBatches.accuraciesM),
      altitudesM: selectAsJson(sampleBatches.altitudesM),
      speedsMps: selectAsJson(sampleBatches.speedsMps),
      heartRates: selectAsJson(sampleBatches.heartRates),
    })
    .from(sampleBatches)
    .where(eq(sampleBatches.runId, runId))
    .orderBy(sql`${sampleBatches.timestampsMs}[1]`);
}

/** Checks no access. */
export async function readSamples(db: Database, runId: string): Promise<TrackSample[]> {
  return decodeSampleBatches(await readSampleBatches(db, runId));
}

export async function streamOwnSamples(
  db: Database,
  userId: string,
  runId: string,
): Promise<Readable> {
  await getOwnRun(db, userId, runId);
  const samples = await readSamples(db, runId);
  return Readable.from(generateJsonArray(splitIntoChunks(samples, RESPONSE_CHUNK_SIZE)));
}
