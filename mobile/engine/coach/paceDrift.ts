import { getDurationSec, METERS_PER_KM, MS_PER_SEC } from '../../lib/units';
import { classifyPace, DRIFT_TOLERANCE_RATIO, READING_INTERVAL_MS } from './paceTrend';
import type { Situation } from './situation';
import type { MarginReading, PaceTrend } from './state';

/** The intervals of 60 s, and one more because a drift begins within an interval. */
const DRIFT_INTERVAL_COUNT = 7;
/** The first and the last intervals must have this share of the mean drift, or it was a brief one. */
const EDGE_INTERVAL_COUNT = 2;
const MIN_EDGE_DRIFT_FRACTION = 0.6;

const MAX_CLEAN_SIGNAL_NOISE_M = 0.05;
/** With a clean signal the shown pace, which lags, need only have begun to follow. */
const MIN_SHOWN_DRIFT_RATIO = 0.01;
const MIN_DRIFT_DURATION_MS = 60_000;
/** Without a reported speed, the shown pace follows a change this much later. */
const SHOWN_PACE_LAG_MS = 20_000;
/** With 3 m of GPS noise: the worst error of any period in a race, and of a minute's intervals. */
const MAX_PERIOD_ERROR_M = 18;
const MAX_INTERVAL_ERROR_M = 4;

interface PaceDrift {
  kind: 'pace_slow' | 'pace_fast';
  paceSecPerKm: number;
}

function getRecentReadings({ readings }: PaceTrend): MarginReading[] {
  return readings.slice(-DRIFT_INTERVAL_COUNT - 1);
}

/** The time lost against the plan from the first reading to the last. Negative if it was gained. */
function getLostSec(readings: readonly MarginReading[]): number {
  return (readings[0]?.secondsAhead ?? 0) - (readings.at(-1)?.secondsAhead ?? 0);
}

/** The lost time as a share of the planned time: 0.1 is 10% slower than planned. */
function getDriftRatio(readings: readonly MarginReading[]): number {
  const lostSec = getLostSec(readings);
  const spanSec = getDurationSec(readings[0]?.timestampMs ?? 0, readings.at(-1)?.timestampMs ?? 0);
  return spanSec > lostSec ? lostSec / (spanSec - lostSec) : 0;
}

/** Whether the drift is beyond the tolerance from the first reading to the last. */
function isDriftContinuous(readings: readonly MarginReading[], intervalErrorSec: number): boolean {
  const meanRatio = getDriftRatio(readings);
  const exceedsRatio = (part: readonly MarginReading[], minRatio: number): boolean =>
    getDriftRatio(part) * Math.sign(meanRatio) > minRatio;
  const minEdgeRatio = Math.max(
    DRIFT_TOLERANCE_RATIO,
    Math.abs(meanRatio) * MIN_EDGE_DRIFT_FRACTION,
  );
  const minIntervalRatio =
    DRIFT_TOLERANCE_RATIO - (intervalErrorSec * MS_PER_SEC) / READING_INTERVAL_MS;
  const edges = [
    readings.slice(0, EDGE_INTERVAL_COUNT + 1),
    readings.slice(-EDGE_INTERVAL_COUNT - 1),
  ];
  const intervals = readings.slice(1).map((_reading, index) => readings.slice(index, index + 2));
  return (
    exceedsRatio(readings, DRIFT_TOLERANCE_RATIO) &&
    edges.every((edge) => exceedsRatio(edge, minEdgeRatio)) &&
    intervals.every((interval) => exceedsRatio(interval, minIntervalRatio))
  );
}

/** Whether a drift in the direction of `sign` has by now added up to more than `errorSec`. */
function exceedsError(readings: readonly MarginReading[], sign: number, errorSec: number): boolean {
  return readings.some((_reading, index) => {
    const period = readings.slice(index);
    return (
      getDriftRatio(period) * sign > DRIFT_TOLERANCE_RATIO && getLostSec(period) * sign > errorSec
    );
  });
}

/** The reported speed, which the shown pace follows, does not share the errors of the positions. */
function isConfirmedDespiteNoise(
  trend: PaceTrend,
  plannedPaceSecPerKm: number,
  { gps, nowMs }: Situation,
): boolean {
  const paceSecPerM = plannedPaceSecPerKm / METERS_PER_KM;
  const sign = trend.kind === 'pace_slow' ? 1 : -1;
  const startedAtMs = trend.startedAtMs - (gps.hasReportedSpeed ? 0 : SHOWN_PACE_LAG_MS);
  return (
    nowMs - startedAtMs >= MIN_DRIFT_DURATION_MS &&
    isDriftContinuous(getRecentReadings(trend), MAX_INTERVAL_ERROR_M * paceSecPerM) &&
    (gps.hasReportedSpeed || exceedsError(trend.readings, sign, MAX_PERIOD_ERROR_M * paceSecPerM))
  );
}

/**
 * The runner's pace, if it has been over 3% off plan for 60 s. Drift is measured along the course,
 * because the shown pace lags and follows GPS distance, which reads long.
 */
export function findPaceDrift(situation: Situation): PaceDrift | null {
  const trend = situation.coach.paceTrend;
  const { paceSecPerKm, plannedPaceSecPerKm } = situation.progress;
  if (!trend || !paceSecPerKm || !plannedPaceSecPerKm) return null;
  if (trend.readings.length <= DRIFT_INTERVAL_COUNT) return null;

  const recentReadings = getRecentReadings(trend);
  const measuredPaceSecPerKm = plannedPaceSecPerKm * (1 + getDriftRatio(recentReadings));
  const kind = classifyPace(measuredPaceSecPerKm, plannedPaceSecPerKm);
  if (kind === 'pace_steady') return null;

  const isShown = trend.kind === kind;
  const isConfirmed =
    situation.gps.noiseM <= MAX_CLEAN_SIGNAL_NOISE_M
      ? classifyPace(paceSecPerKm, plannedPaceSecPerKm, MIN_SHOWN_DRIFT_RATIO) === kind &&
        isDriftContinuous(recentReadings, 0)
      : isShown && isConfirmedDespiteNoise(trend, plannedPaceSecPerKm, situation);
  return isConfirmed ? { kind, paceSecPerKm: isShown ? paceSecPerKm : measuredPaceSecPerKm } : null;
}
