import type { LatLon, LiveSample, LiveStats } from '../../api/types.gen';
import { findCompletedSplits, type CompletedSplit, START_TOTALS } from '../../engine/pacing/splits';
import type { RunProgress, RunSample } from '../../engine/tracking';
import { roundTo } from '../../lib/math';
import { METERS_PER_UNIT, type Units } from '../../lib/units';
import { createSerialExecutor } from '../serialExecutor';
import type { ChunkedLog } from '../storage/chunkedLog';

/** About one meter. */
const COORDINATE_DECIMAL_COUNT = 5;
/** A sample this close to the start follows a restart of the clock, which resets the splits. */
const MAX_RESTART_DISTANCE_M = 200;

type SplitDurations = LiveStats['splitsSec'];

/** Returns a function that gives the completed splits, and reads each stored sample only once. */
export function createSplitReader(samples: ChunkedLog<RunSample>): () => Promise<SplitDurations> {
  const runSerially = createSerialExecutor();
  let splits: Record<Units, CompletedSplit[]> = { km: [], mi: [] };
  let previousTotals = START_TOTALS;
  let readCount = 0;

  function addSample(sample: RunSample): void {
    if (sample.distanceM < MAX_RESTART_DISTANCE_M) splits = { km: [], mi: [] };
    for (const units of ['km', 'mi'] as const) {
      const rules = { unitM: METERS_PER_UNIT[units], getPlannedDurationSec: () => null };
      const lastSplit = splits[units].at(-1) ?? null;
      splits[units].push(...findCompletedSplits(lastSplit, previousTotals, sample, rules));
    }
    previousTotals = sample;
  }

  const listDurations = (units: Units): number[] => splits[units].map((split) => split.durationSec);

  return () =>
    runSerially(async () => {
      const fromIndex = readCount;
      readCount = samples.getLength();
      (await samples.readRange(fromIndex, readCount)).forEach(addSample);
      return { km: listDurations('km'), mi: listDurations('mi') };
    });
}

/** Rounded and without false flags, because a marathon sends thousands of these. */
export function toLiveSample(progress: RunProgress, position: LatLon, nowMs: number): LiveSample {
  return {
    t: nowMs,
    lat: roundTo(position.lat, COORDINATE_DECIMAL_COUNT),
    lon: roundTo(position.lon, COORDINATE_DECIMAL_COUNT),
    distanceM: Math.round(progress.distanceM),
    paceSecPerKm: progress.paceSecPerKm && Math.round(progress.paceSecPerKm),
    elapsedSec: Math.round(progress.timerSec),
    isStopped: progress.state === 'paused' || undefined,
    isOffCourse: progress.isOffCourse || undefined,
  };
}

export function toLiveStats(progress: RunProgress, splitsSec: SplitDurations): LiveStats {
  const { goalTimeSec, secondsAhead, projection } = progress;
  return {
    goalTimeSec,
    secondsAhead: secondsAhead && Math.round(secondsAhead),
    projection: projection && {
      likelySec: Math.round(projection.likelySec),
      lowSec: Math.round(projection.lowSec),
      highSec: Math.round(projection.highSec),
    },
    splitsSec,
  };
}
