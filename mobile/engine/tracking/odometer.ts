import { z } from 'zod';

import {
  getDirection,
  getDotProduct,
  getPlanarDistanceM,
  projectOntoSegment,
  type Vector,
} from '../../lib/geo';
import { getSpeedMps, type Track, vectorSchema } from './track';

const MIN_TOLERANCE_M = 4;
const TOLERANCE_PER_NOISE_M = 22;
/** A corner counts from this share of the tolerance, so that pace does not dip at each turn. */
const PROVISIONAL_CORNER_FRACTION = 0.5;
const MAX_SEGMENT_POINT_COUNT = 8;
/** Restores the mean loss at a right angle between two fixes, which the track shows as two bends. */
const CORNER_CUT_FRACTION = 1 / 3;

/**
 * Measures the track as straight segments between its corners (opening-window simplification).
 * Summing every step would also measure the noise.
 */
export const odometerSchema = z.object({
  distanceM: z.number(),
  /** The length of the segments before the open one. */
  closedDistanceM: z.number(),
  /** The open segment: the latest corner, then the fixes since. */
  segment: z.array(vectorSchema),
});
type Odometer = z.infer<typeof odometerSchema>;

export function createOdometer(distanceM: number, start: Vector | null): Odometer {
  const segment = start ? [{ x: start.x, y: start.y }] : [];
  return { distanceM, closedDistanceM: distanceM, segment };
}

export function advanceOdometer(odometer: Odometer, track: Track): Odometer {
  const { x, y } = track.points[track.points.length - 1]!;
  const end = { x, y };
  let { closedDistanceM } = odometer;
  let segment = [...odometer.segment, end];
  const start = segment[0]!;
  const cornerIndex = findCornerIndex(segment);
  const corner = segment[cornerIndex]!;
  const { offsetM } = projectOntoSegment(corner, start, end);
  const toleranceM = Math.max(MIN_TOLERANCE_M, TOLERANCE_PER_NOISE_M * track.noiseM);

  const openLengthM =
    offsetM > toleranceM * PROVISIONAL_CORNER_FRACTION
      ? getPathLengthM(start, corner, end)
      : getPlanarDistanceM(start, end);
  const distanceM = Math.max(closedDistanceM + openLengthM, odometer.distanceM);

  if (offsetM > toleranceM) {
    closedDistanceM += getPlanarDistanceM(start, corner) + estimateCornerCutM(track, start, corner);
    segment = segment.slice(cornerIndex);
  } else if (segment.length > MAX_SEGMENT_POINT_COUNT) {
    segment = segment.filter((_, index) => index % 2 === 0 || index === cornerIndex);
  }
  return { distanceM, closedDistanceM, segment };
}

/**
 * The point through which the path between the segment's ends is longest. After a long straight,
 * the point farthest from the line would be a noisy fix well before the real corner.
 */
function findCornerIndex(segment: readonly Vector[]): number {
  const start = segment[0]!;
  const end = segment[segment.length - 1]!;
  let cornerIndex = 0;
  let maxLengthM = 0;
  for (let index = 1; index < segment.length - 1; index++) {
    const lengthM = getPathLengthM(start, segment[index]!, end);
    if (lengthM > maxLengthM) {
      cornerIndex = index;
      maxLengthM = lengthM;
    }
  }
  return cornerIndex;
}

/**
 * The distance lost because the real corner lay between two fixes. It grows with the part of a step
 * beyond its first second, and steeply with the angle, so that noise and gentle bends add little.
 */
function estimateCornerCutM({ points }: Track, start: Vector, corner: Vector): number {
  const end = points[points.length - 1]!;
  const previous = points[points.length - 2] ?? end;
  const unobservedM = Math.max(getPlanarDistanceM(previous, end) - getSpeedMps(previous, end), 0);
  const cosine = getDotProduct(getDirection(start, corner), getDirection(corner, end));
  return CORNER_CUT_FRACTION * unobservedM * Math.min(1 - cosine, 1) ** 2;
}

function getPathLengthM(start: Vector, corner: Vector, end: Vector): number {
  return getPlanarDistanceM(start, corner) + getPlanarDistanceM(corner, end);
}
