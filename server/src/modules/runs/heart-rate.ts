import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { runDetails, sampleBatches } from '../../db/schema/runs.js';
import { getRunDetail } from './history.js';
import { withRunLock } from './rows.js';
import { decodeSampleBatches, type SampleBatchRow } from './sample-batch.js';
import { readSampleBatches } from './samples.js';
import type { HeartRateReading, RunDetail, RunSummary, TrackSample } from './schemas.js';

const MAX_READING_AGE_SEC = 60;
// The phone ignores the same sensor errors.
const MIN_VALID_BPM = 30;
const MAX_VALID_BPM = 240;

type HeartRatesBySecond = Map<number, number>;

function toEpochSec(timestampMs: number): number {
  return Math.floor(timestampMs / 1000);
}

function findRecentHeartRate(
  heartRates: HeartRatesBySecond,
  timestampMs: number,
): number | undefined {
  for (let ageSec = 0; ageSec <= MAX_READING_AGE_SEC; ageSec += 1) {
    const heartRate = heartRates.get(toEpochSec(timestampMs) - ageSec);
    if (heartRate) return heartRate;
  }
  return undefined;
}

function applyReadings(batches: SampleBatchRow[], readings: HeartRateReading[]): SampleBatchRow[] {
  const heartRatesBySecond = new Map(
    readings
      .filter(({ hr }) => hr >= MIN_VALID_BPM && hr <= MAX_VALID_BPM)
      .map(({ t, hr }) => [toEpochSec(Date.parse(t)), Math.round(hr)]),
  );
  return batches.map((batch) => ({
    ...batch,
    heartRates: batch.timestampsMs.map(
      (timestampMs, index) =>
        findRecentHeartRate(heartRatesBySecond, timestampMs) ?? batch.heartRates[index] ?? null,
    ),
  }));
}

async function saveHeartRates(
  db: Database,
  runId: string,
  batches: SampleBatchRow[],
): Promise<void> {
  const updates = batches.map(({ digest, heartRates }) => ({ digest, heartRates }));
  await db
    .update(sampleBatches)
    .set({ heartRates: sql`updates."heartRates"` })
    .from(
      sql`json_to_recordset(${JSON.stringify(updates)}) as updates(digest text, "heartRates" smallint[])`,
    )
    .where(and(eq(sampleBatches.runId, runId), eq(sampleBatches.digest, sql`updates.digest`)));
}

/** Counts only moving samples, like the summary that the phone computes at the finish. */
function addHeartRates(summary: RunSummary, samples: TrackSample[]): RunSummary {
  const heartRates = samples.flatMap(({ hr, moving }) => (moving && hr ? hr : []));
  if (heartRates.length === 0) return summary;
  return {
    ...summary,
    averageHr: Math.round(heartRates.reduce((total, hr) => total + hr) / heartRates.length),
    maxHr: heartRates.reduce((highest, hr) => Math.max(highest, hr)),
    profile: summary.profile.map((point) => ({
      ...point,
      hr: samples.findLast((sample) => sample.distanceM <= point.distM)?.hr ?? point.hr,
    })),
  };
}

/** A watch often delivers its readings only after the run has been uploaded. */
export function backfillHeartRate(
  db: Database,
  userId: string,
  runId: string,
  readings: HeartRateReading[],
): Promise<RunDetail> {
  return withRunLock(db, runId, async (transaction) => {
    const detail = await getRunDetail(transaction, userId, runId);
    const batches = applyReadings(await readSampleBatches(transaction, runId), readings);
    await saveHeartRates(transaction, runId, batches);
    if (!detail.summary) return detail;

    const summary = addHeartRates(detail.summary, decodeSampleBatches(batches));
    await transaction.update(runDetails).set({ summary }).where(eq(runDetails.runId, runId));
    return { ...detail, summary };
  });
}
