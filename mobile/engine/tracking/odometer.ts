import { z } from 'zod';

import { getPlanarDistanceM, projectOntoSegment, type Vector } from '../../lib/geo';
import { vectorSchema } from './track';

const MIN_TOLERANCE_M = 4;
const TOLERANCE_PER_NOISE_M = 18;
const MAX_SEGMENT_POINT_COUNT = 16;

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
  let segment = odometer.segment.concat(end);

  const toleranceM = Math.max(MIN_TOLERANCE_M, TOLERANCE_PER_NOISE_M * noiseM);
  const cornerIndex = findCornerIndex(segment, toleranceM);
  if (cornerIndex !== null) {
    closedDistanceM += getPlanarDistanceM(segment[0]!, segment[cornerIndex]!);
    segment = segment.slice(cornerIndex);
  }
  if (segment.length > MAX_SEGMENT_POINT_COUNT) {
    segment = segment.filter((_, index) => index % 2 === 0);
  }

  const distanceM = closedDistanceM + getPlanarDistanceM(segment[0]!, end);
  return { distanceM: Math.max(distanceM, odometer.distanceM), closedDistanceM, segment };
}

/** The point farthest from the line between the segment's ends, if beyond `toleranceM`. */
function findCornerIndex(segment: readonly Vector[], toleranceM: number): number | null {
  const start = segment[0]!;
  const end = segment[segment.length - 1]!;
  let cornerIndex: number | null = null;
  let maxOffsetM = toleranceM;
  for (let index = 1; index < segment.length - 1; index++) {
    const { offsetM } = projectOntoSegment(segment[index]!, start, end);
    if (offsetM > maxOffsetM) {
      cornerIndex = index;
      maxOffsetM = offsetM;
    }
  }
  return cornerIndex;
}
