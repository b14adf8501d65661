import { getPlanarDistanceM, type Vector } from '../../lib/geo';
import { interpolate } from '../../lib/math';
import { getDurationSec } from '../../lib/units';
import { getGracePeriodMs, getSpeedMps, type Track, type TrackPoint } from './track';

export const STOP_SPEED_MPS = 0.5;
/** Above `STOP_SPEED_MPS`, so that a speed near that limit does not toggle the pause. */
const DEPARTURE_SPEED_MPS = 0.7;
const DEPARTURE_RADIUS_M = 10;
const DEPARTURE_RADIUS_PER_NOISE_M = 10;
/** How far noise alone moves a standing fix. */
const DRIFT_PER_NOISE_M = 4;
const CENTER_SMOOTHING = 0.01;
const MAX_STATIONARY_GAP_M = 30;

/** Whether the speed stayed below the stop speed for longer than the grace period. */
export function isStationary({ points, noiseM }: Track): boolean {
  const oldest = points[0]!;
  const newest = points[points.length - 1]!;
  if (newest.timestampMs - oldest.timestampMs <= getGracePeriodMs(noiseM)) return false;

  const getReachM = (from: TrackPoint, to: TrackPoint): number =>
    Math.max(
      STOP_SPEED_MPS * getDurationSec(from.timestampMs, to.timestampMs),
      DRIFT_PER_NOISE_M * noiseM,
    );
  const isSlowStep = (from: TrackPoint, to: TrackPoint): boolean =>
    getPlanarDistanceM(from, to) < getReachM(from, to);
  // A stride at either end fits within the radius, but is not part of the stop.
  if (!isSlowStep(oldest, points[1]!) || !isSlowStep(points[points.length - 2]!, newest))
    return false;

  const radiusM = getReachM(oldest, newest);
  return points.every((point) => getPlanarDistanceM(oldest, point) < radiusM);
}

/** Whether a signal gap ended where it began. */
export function isStationaryGap(before: TrackPoint, after: TrackPoint): boolean {
  return (
    getPlanarDistanceM(before, after) < MAX_STATIONARY_GAP_M &&
    getSpeedMps(before, after) < STOP_SPEED_MPS
  );
}

/** The time at which the runner left the stop at `center`, or null if they are still there. */
export function findDepartureMs({ points, noiseM }: Track, center: Vector): number | null {
  const newest = points[points.length - 1]!;
  const radiusM = DEPARTURE_RADIUS_M + DEPARTURE_RADIUS_PER_NOISE_M * noiseM;
  if (getPlanarDistanceM(center, newest) < radiusM) return null;
  if (getSpeedMps(points[0]!, newest) < DEPARTURE_SPEED_MPS) return null;

  let index = points.length - 1;
  while (index > 0 && getSpeedMps(points[index - 1]!, points[index]!) >= STOP_SPEED_MPS) index--;
  return points[index]!.timestampMs;
}

/** Lets the center of a stop follow slow GPS drift. */
export function updateStopCenter(center: Vector, point: Vector): Vector {
  return {
    x: interpolate(center.x, point.x, CENTER_SMOOTHING),
    y: interpolate(center.y, point.y, CENTER_SMOOTHING),
  };
}
