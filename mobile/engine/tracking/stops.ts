import { getPlanarDistanceM } from '../../lib/geo';
import { getFraction, interpolate } from '../../lib/math';
import { getDurationSec } from '../../lib/units';
import { getGracePeriodMs, getSpeedMps, type Track, type TrackPoint } from './track';

export const STOP_SPEED_MPS = 0.5;
/** Above `STOP_SPEED_MPS`, so that a speed near that limit does not toggle the pause. */
const ANCHOR_SPEED_MPS = 0.6;
const ANCHOR_TOLERANCE_PER_NOISE_M = 3;
const DEPARTURE_RADIUS_M = 10;
const DEPARTURE_RADIUS_PER_NOISE_M = 10;
const MAX_DEPARTURE_RADIUS_M = 32;
/** How far noise alone moves a standing fix. */
const DRIFT_PER_NOISE_M = 6;
const MAX_STATIONARY_GAP_M = 30;

/** Whether the speed stayed below the stop speed for longer than the grace period. */
export function isStationary({ points, noiseM }: Track): boolean {
  const oldest = points[0]!;
  const newest = points[points.length - 1]!;
  if (!isSlowStep(oldest, newest, noiseM)) return false;
  if (newest.timestampMs - oldest.timestampMs <= getGracePeriodMs(noiseM)) return false;
  // A stride at either end fits within the radius, but is not part of the stop.
  if (!isSlowStep(oldest, points[1]!, noiseM)) return false;
  if (!isSlowStep(points[points.length - 2]!, newest, noiseM)) return false;

  const radiusM = getReachM(oldest, newest, noiseM);
  return points.every((point) => getPlanarDistanceM(oldest, point) < radiusM);
}

function isSlowStep(from: TrackPoint, to: TrackPoint, noiseM: number): boolean {
  return getPlanarDistanceM(from, to) < getReachM(from, to, noiseM);
}

function getReachM(from: TrackPoint, to: TrackPoint, noiseM: number): number {
  const durationSec = getDurationSec(from.timestampMs, to.timestampMs);
  return Math.max(STOP_SPEED_MPS * durationSec, DRIFT_PER_NOISE_M * noiseM);
}

/** Whether a signal gap ended where it began. */
export function isStationaryGap(before: TrackPoint, after: TrackPoint): boolean {
  return (
    getPlanarDistanceM(before, after) < MAX_STATIONARY_GAP_M &&
    getSpeedMps(before, after) < STOP_SPEED_MPS
  );
}

/**
 * Moves the anchor of a stop towards the newest fix at no more than `ANCHOR_SPEED_MPS`. The distance
 * that remains is a cumulative sum of excess speed, in which noise cancels and a departure does not.
 * `timestampMs` is when the anchor was last at the runner.
 */
export function advanceStopAnchor({ points, noiseM }: Track, anchor: TrackPoint): TrackPoint {
  const newest = points[points.length - 1]!;
  const previous = points[points.length - 2] ?? newest;
  const reachM = ANCHOR_SPEED_MPS * getDurationSec(previous.timestampMs, newest.timestampMs);
  const distanceM = getPlanarDistanceM(anchor, newest);
  const fraction = getFraction(0, distanceM, reachM);
  const isAtRunner = distanceM <= reachM + ANCHOR_TOLERANCE_PER_NOISE_M * noiseM;
  return {
    x: interpolate(anchor.x, newest.x, fraction),
    y: interpolate(anchor.y, newest.y, fraction),
    timestampMs: isAtRunner ? newest.timestampMs : anchor.timestampMs,
  };
}

export function hasDeparted({ points, noiseM }: Track, anchor: TrackPoint): boolean {
  const radiusM = Math.min(
    DEPARTURE_RADIUS_M + DEPARTURE_RADIUS_PER_NOISE_M * noiseM,
    MAX_DEPARTURE_RADIUS_M,
  );
  return getPlanarDistanceM(anchor, points[points.length - 1]!) >= radiusM;
}
