import type { HistoricalSplit } from '../../../api/types.gen';

const MEDIAN_PERCENTILE = 50;
const MIN_SLOWDOWN_RATIO = 0.025;
const MIN_SEGMENT_LENGTH_M = 1500;
const MAX_SLOWDOWN_COUNT = 3;

export interface Slowdown {
  distM: number;
  lengthM: number;
  lossSecPerKm: number;
}

/** The segments on which the median past runner lost most pace, in course order. */
export function findSlowdowns(historicalSplits: readonly HistoricalSplit[]): Slowdown[] {
  const splits = historicalSplits
    .filter(({ percentile }) => percentile === MEDIAN_PERCENTILE)
    .sort((a, b) => a.distM - b.distM);
  return splits
    .flatMap((split, index) => {
      const next = splits[index + 1];
      if (!next) return [];
      const lengthM = next.distM - split.distM;
      const lossSecPerKm = next.medianPaceSecPerKm - split.medianPaceSecPerKm;
      const isNotable =
        lengthM >= MIN_SEGMENT_LENGTH_M &&
        lossSecPerKm >= split.medianPaceSecPerKm * MIN_SLOWDOWN_RATIO;
      return isNotable ? [{ distM: split.distM, lengthM, lossSecPerKm }] : [];
    })
    .sort((a, b) => b.lossSecPerKm - a.lossSecPerKm)
    .slice(0, MAX_SLOWDOWN_COUNT)
    .sort((a, b) => a.distM - b.distM);
}
