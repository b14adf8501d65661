import { z } from 'zod';

import { getPlanarDistanceM, projectOntoSegment, type Vector } from '../../lib/geo';
import { vectorSchema } from './track';

const MIN_TOLERANCE_M = 4;
const TOLERANCE_PER_NOISE_M = 22;
/** A corner counts from this share of the tolerance, so that pace does not dip at each turn. */
const PROVISIONAL_CORNER_FRACTION = 0.5;
const MAX_SEGMENT_POINT_COUNT = 8;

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

export function advanceOdometer(odometer: Odometer, { x, y }: Vector, noiseM: number): Odometer {
  const end = { x, y };
  let { closedDistanceM } = odometer;
  let segment = [...odometer.segment, end];
  const start = segment[0]!;
  const cornerIndex = findCornerIndex(segment);
  const corner = segment[cornerIndex]!;
  const { offsetM } = projectOntoSegment(corner, start, end);
  const toleranceM = Math.max(MIN_TOLERANCE_M, TOLERANCE_PER_NOISE_M * noiseM);

  const openLengthM =
    offsetM > toleranceM * PROVISIONAL_CORNER_FRACTION
      ? getPathLengthM(start, corner, end)
      : getPlanarDistanceM(start, end);
  const distanceM = Math.max(closedDistanceM + openLengthM, odometer.distanceM);

  if (offsetM > toleranceM) {
    closedDistanceM += getPlanarDistanceM(start, corner);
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

function getPathLengthM(start: Vector, corner: Vector, end: Vector): number {
  return getPlanarDistanceM(start, corner) + getPlanarDistanceM(corner, end);
}
