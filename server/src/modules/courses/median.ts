import { getClamped } from './series.js';

/** Returns the upper of the two middle values when their count is even. */
export function getMedian(values: readonly number[]): number {
  return getClamped(
    values.toSorted((a, b) => a - b),
    Math.floor(values.length / 2),
  );
}
