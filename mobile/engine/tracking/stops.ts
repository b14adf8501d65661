import { getPlanarDistanceM, type Vector } from '../../lib/geo';
import { interpolate } from '../../lib/math';
import { getDurationSec } from '../../lib/units';
import { getGracePeriodMs, getSpeedMps, type Track, type TrackPoint } from './track';

export const STOP_SPEED_MPS = 0.5;
/** Above `STOP_SPEED_MPS`, so that a speed near that limit does not toggle the pause. */
const DEPARTURE_SPEED_MPS = 0.7;
/** Noise adds to the measured speed. The limit still lets a runner walk away from a stop. */
const DEPARTURE_SPEED_PER_NOISE_MPS = 0.8;
const MAX_DEPARTURE_SPEED_MPS = 1.2;
const DEPARTURE_RADIUS_M = 10;
const DEPARTURE_RADIUS_PER_NOISE_M = 10;
/** How far noise alone moves a standing fix. */
const DRIFT_PER_NOISE_M = 6;
const CENTER_TIME_CONSTANT_SEC = 100;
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
  const distanceM = getPlanarDistanceM(center, newest);
  if (distanceM < radiusM) return null;

  // The center trails steady movement by its time constant, which gives a speed nearly free of noise.
  const isSustained = distanceM / CENTER_TIME_CONSTANT_SEC >= DEPARTURE_SPEED_MPS;
  const marginMps = isSustained ? 0 : DEPARTURE_SPEED_PER_NOISE_MPS * noiseM;
  const minSpeedMps = Math.min(DEPARTURE_SPEED_MPS + marginMps, MAX_DEPARTURE_SPEED_MPS);
  if (getSpeedMps(points[0]!, newest) < minSpeedMps) return null;

  let index = points.length - 1;
  while (index > 0 && getSpeedMps(points[index - 1]!, points[index]!) >= STOP_SPEED_MPS) index--;
  return points[index]!.timestampMs;
}

/** Lets the center of a stop follow slow GPS drift. */
export function updateStopCenter({ points }: Track, center: Vector): Vector {
  const newest = points[points.length - 1]!;
  const previous = points[points.length - 2] ?? newest;
  const weight =
    getDurationSec(previous.timestampMs, newest.timestampMs) / CENTER_TIME_CONSTANT_SEC;
  return { x: interpolate(center.x, newest.x, weight), y: interpolate(center.y, newest.y, weight) };
}
