import { eq } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { livePositions } from '../../db/schema/live.js';
import { runDetails, type RunRow } from '../../db/schema/runs.js';
import { METERS_PER_MILE } from '../courses/distances.js';
import type { RunSummary } from '../runs/schemas.js';
import type { LiveStats } from './schemas.js';

const METERS_PER_KM = 1000;

function getFullSplitDurations(splits: RunSummary['splits']['km'], splitLengthM: number): number[] {
  return splits
    .filter((split) => split.distanceM >= Math.floor(splitLengthM))
    .map((split) => split.durationSec);
}

function getFinalStats(run: RunRow, { goalTimeSec, splits }: RunSummary): LiveStats {
  return {
    goalTimeSec,
    secondsAhead: goalTimeSec !== null && run.isComplete ? goalTimeSec - run.elapsedTimeSec : null,
    projection: null,
    splitsSec: {
      km: getFullSplitDurations(splits.km, METERS_PER_KM),
      mi: getFullSplitDurations(splits.mi, METERS_PER_MILE),
    },
  };
}

/** Takes the finish from the uploaded run, because the phone may have been offline at the line. */
export async function saveFinishPosition(db: Database, run: RunRow, now: Date): Promise<void> {
  const [details] = await db
    .select({ summary: runDetails.summary })
    .from(runDetails)
    .where(eq(runDetails.runId, run.id));
  const [lastPosition] = await db
    .select()
    .from(livePositions)
    .where(eq(livePositions.runId, run.id));
  const summary = details?.summary;
  const location = summary?.route.at(-1) ?? run.thumbnail.at(-1) ?? lastPosition;
  if (!location) return;

  const elapsedSec = run.mode === 'race' ? run.elapsedTimeSec : run.movingTimeSec;
  const position = {
    t: (run.endedAt ?? now).getTime(),
    receivedAtMs: now.getTime(),
    lat: location.lat,
    lon: location.lon,
    distanceM: run.distanceM,
    paceSecPerKm: run.distanceM >= 1 ? (elapsedSec * METERS_PER_KM) / run.distanceM : null,
    elapsedSec,
    isStopped: false,
    stats: summary ? getFinalStats(run, summary) : lastPosition?.stats,
    isFinal: true,
  };
  await db
    .insert(livePositions)
    .values({ runId: run.id, ...position })
    .onConflictDoUpdate({ target: livePositions.runId, set: position });
}
