import { getDurationSec, METERS_PER_KM } from '../../lib/units';
import { classifyPace, DRIFT_TOLERANCE_RATIO, READING_INTERVAL_MS } from './paceTrend';
import type { Situation } from './situation';
import type { MarginReading, PaceTrend } from './state';

const MIN_DRIFT_DURATION_MS = 60_000;
const DRIFT_INTERVAL_COUNT = MIN_DRIFT_DURATION_MS / READING_INTERVAL_MS;

const MAX_CLEAN_SIGNAL_NOISE_M = 0.05;
/** With a clean signal the shown pace, which lags, need only have begun to follow. */
const MIN_SHOWN_DRIFT_RATIO = 0.01;

/** With noise, one interval says little, so each end of a period is judged over several. */
const EDGE_INTERVAL_COUNTS = [3, 5];
/** Both ends of a period must have this share of its mean drift, or the drift was a brief one. */
const MIN_EDGE_DRIFT_FRACTION = 0.7;
/** Noise makes a drift seem to begin up to this many intervals early. */
const ONSET_ERROR_INTERVAL_COUNT = 2;
/** A period's measured distance can be wrong by this length plus this share, at 3 m of noise. */
const MAX_DISTANCE_ERROR_M = 16;
const MAX_DISTANCE_ERROR_RATIO = 0.01;

interface PaceDrift {
  kind: 'pace_slow' | 'pace_fast';
  paceSecPerKm: number;
}

interface DriftMeasurement {
  /** The time lost against the plan. */
  lostSec: number;
  /** `lostSec` as a share of the planned time: 0.1 is 10% slower than planned. */
  ratio: number;
}

/** Like `measureDrift`, but positive in the direction of the suspected drift. */
type MeasureDrift = (fromAge: number, toAge?: number) => DriftMeasurement;

/** An age counts reading intervals back from the latest reading. Zero drift if it is too large. */
function measureDrift(
  readings: readonly MarginReading[],
  fromAge: number,
  toAge: number,
): DriftMeasurement {
  const from = readings[readings.length - 1 - fromAge];
  const to = readings[readings.length - 1 - toAge];
  if (!from || !to) return { lostSec: 0, ratio: 0 };
  const lostSec = from.secondsAhead - to.secondsAhead;
  const plannedSec = getDurationSec(from.timestampMs, to.timestampMs) - lostSec;
  return { lostSec, ratio: plannedSec > 0 ? lostSec / plannedSec : 0 };
}

function createDriftMeasure({ readings }: PaceTrend, kind: PaceDrift['kind']): MeasureDrift {
  const sign = kind === 'pace_slow' ? 1 : -1;
  return (fromAge, toAge = 0) => {
    const { lostSec, ratio } = measureDrift(readings, fromAge, toAge);
    return { lostSec: lostSec * sign, ratio: ratio * sign };
  };
}

/** Every interval of the last 60 s was off plan, and the lost time is that of a full 60 s. */
function isConfirmedByIntervals(measure: MeasureDrift): boolean {
  for (let age = 1; age <= DRIFT_INTERVAL_COUNT; age++) {
    if (measure(age, age - 1).ratio <= DRIFT_TOLERANCE_RATIO) return false;
  }
  // The drift may cover only part of the first and the last interval.
  const lostSecPerInterval =
    measure(DRIFT_INTERVAL_COUNT - 1, 1).lostSec / (DRIFT_INTERVAL_COUNT - 2);
  return measure(DRIFT_INTERVAL_COUNT + 1).lostSec >= lostSecPerInterval * DRIFT_INTERVAL_COUNT;
}

/** The smallest of the drift ratios at the two ends of the last `intervalCount` intervals. */
function getEdgeRatio(measure: MeasureDrift, intervalCount: number): number {
  const ratios = EDGE_INTERVAL_COUNTS.flatMap((edgeCount) => [
    measure(intervalCount, intervalCount - edgeCount).ratio,
    measure(edgeCount).ratio,
  ]);
  return Math.min(...ratios);
}

/** The reported speed does not share the errors of the positions, which need only agree with it. */
function isConfirmedBySpeed(measure: MeasureDrift, shownDurationMs: number): boolean {
  return (
    shownDurationMs >= MIN_DRIFT_DURATION_MS &&
    getEdgeRatio(measure, DRIFT_INTERVAL_COUNT + 1) > DRIFT_TOLERANCE_RATIO
  );
}

/** The drift is not a brief one, and has by now added up to more than GPS error explains. */
function isConfirmedByDistance(
  measure: MeasureDrift,
  readingCount: number,
  plannedPaceSecPerKm: number,
): boolean {
  const minAge = DRIFT_INTERVAL_COUNT + ONSET_ERROR_INTERVAL_COUNT;
  const minEdgeRatio = Math.max(
    DRIFT_TOLERANCE_RATIO,
    measure(minAge).ratio * MIN_EDGE_DRIFT_FRACTION,
  );
  if (getEdgeRatio(measure, minAge) <= minEdgeRatio) return false;

  const errorSec = (MAX_DISTANCE_ERROR_M / METERS_PER_KM) * plannedPaceSecPerKm;
  for (let age = minAge; age < readingCount; age++) {
    const { lostSec, ratio } = measure(age);
    if (ratio <= DRIFT_TOLERANCE_RATIO) continue;
    const plannedSec = lostSec / ratio;
    if (lostSec > errorSec + plannedSec * MAX_DISTANCE_ERROR_RATIO) return true;
  }
  return false;
}

/**
 * The runner's pace, if it has been over 3% off plan for 60 s. Drift is measured along the course,
 * because the shown pace lags and follows GPS distance, which reads long.
 */
export function findPaceDrift({ coach, gps, nowMs, progress }: Situation): PaceDrift | null {
  const trend = coach.paceTrend;
  const { paceSecPerKm, plannedPaceSecPerKm } = progress;
  if (!trend || !paceSecPerKm || !plannedPaceSecPerKm) return null;

  const { ratio } = measureDrift(trend.readings, DRIFT_INTERVAL_COUNT, 0);
  const measuredPaceSecPerKm = plannedPaceSecPerKm * (1 + ratio);
  const kind = classifyPace(measuredPaceSecPerKm, plannedPaceSecPerKm);
  if (kind === 'pace_steady') return null;

  const measure = createDriftMeasure(trend, kind);
  const isShown = trend.kind === kind;
  if (gps.noiseM <= MAX_CLEAN_SIGNAL_NOISE_M) {
    const isConfirmed =
      classifyPace(paceSecPerKm, plannedPaceSecPerKm, MIN_SHOWN_DRIFT_RATIO) === kind &&
      isConfirmedByIntervals(measure);
    return isConfirmed
      ? { kind, paceSecPerKm: isShown ? paceSecPerKm : measuredPaceSecPerKm }
      : null;
  }

  const shownDurationMs = isShown ? nowMs - trend.startedAtMs : 0;
  if (shownDurationMs < READING_INTERVAL_MS) return null;
  const isConfirmed =
    (gps.hasReportedSpeed && isConfirmedBySpeed(measure, shownDurationMs)) ||
    isConfirmedByDistance(measure, trend.readings.length, plannedPaceSecPerKm);
  return isConfirmed ? { kind, paceSecPerKm } : null;
}
