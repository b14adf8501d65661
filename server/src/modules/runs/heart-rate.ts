import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { runDetails, sampleBatches } from '../../db/schema/runs.js';
import { getRunDetail } from './history.js';
import { withRunLock } from './rows.js';
import { readSamples } from './samples.js';
import type { HeartRateReading, RunDetail, RunSummary, TrackSample } from './schemas.js';

const MAX_READING_AGE_SEC = 60;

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

async function updateSampleHeartRates(
  db: Database,
  runId: string,
  readings: HeartRateReading[],
): Promise<void> {
  const heartRatesBySecond = new Map(
    readings.map(({ t, hr }) => [toEpochSec(Date.parse(t)), Math.round(hr)]),
  );
  const isInRun = eq(sampleBatches.runId, runId);
  for (const batch of await db.select().from(sampleBatches).where(isInRun)) {
    const heartRates = batch.timestampsMs.map(
      (timestampMs, index) =>
        findRecentHeartRate(heartRatesBySecond, timestampMs) ?? batch.heartRates[index] ?? null,
    );
    await db
      .update(sampleBatches)
      .set({ heartRates })
      .where(and(isInRun, eq(sampleBatches.digest, batch.digest)));
  }
}

function addHeartRates(summary: RunSummary, samples: TrackSample[]): RunSummary {
  const heartRates = samples.flatMap((sample) => sample.hr ?? []);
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

/** A watch often hands over its readings only after the run has been uploaded. */
export function backfillHeartRate(
  db: Database,
  userId: string,
  runId: string,
  readings: HeartRateReading[],
): Promise<RunDetail> {
  return withRunLock(db, runId, async (transaction) => {
    const detail = await getRunDetail(transaction, userId, runId);
    await updateSampleHeartRates(transaction, runId, readings);
    if (!detail.summary) return detail;

    const summary = addHeartRates(detail.summary, await readSamples(transaction, runId));
    await transaction.update(runDetails).set({ summary }).where(eq(runDetails.runId, runId));
    return { ...detail, summary };
  });
}
