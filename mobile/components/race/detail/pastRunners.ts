import type { HistoricalSplit } from '../../../api/types.gen';
import { getSum } from '../../../lib/math';
import { getPaceSecPerKm, METERS_PER_KM } from '../../../lib/units';

const MEDIAN_PERCENTILE = 50;

/** The past finishers at one percentile of finish time. */
export interface FinisherGroup {
  percentile: number;
  finishTimeSec: number;
  /** Sorted by distM. */
  splits: HistoricalSplit[];
}

/** The last split's pace continues beyond its checkpoint. */
function getElapsedSec(splits: HistoricalSplit[], distM: number): number {
  const durationsSec = splits.map((split, index) => {
    const startDistM = splits[index - 1]?.distM ?? 0;
    const endDistM = index === splits.length - 1 ? distM : Math.min(split.distM, distM);
    return (Math.max(0, endDistM - startDistM) / METERS_PER_KM) * split.medianPaceSecPerKm;
  });
  return getSum(durationsSec);
}

/** Fastest group first. */
export function groupFinishers(
  historicalSplits: HistoricalSplit[],
  distanceM: number,
): FinisherGroup[] {
  const percentiles = [...new Set(historicalSplits.map(({ percentile }) => percentile))];
  return percentiles
    .sort((a, b) => a - b)
    .map((percentile) => {
      const splits = historicalSplits
        .filter((split) => split.percentile === percentile)
        .sort((a, b) => a.distM - b.distM);
      return { percentile, splits, finishTimeSec: Math.round(getElapsedSec(splits, distanceM)) };
    });
}

/** The group that finished nearest to the goal or, without a goal, nearest to the median. */
export function findClosestGroup(
  groups: FinisherGroup[],
  goalTimeSec: number | null,
): FinisherGroup | undefined {
  const getDifference = (group: FinisherGroup): number =>
    Math.abs(
      goalTimeSec === null
        ? group.percentile - MEDIAN_PERCENTILE
        : group.finishTimeSec - goalTimeSec,
    );
  return [...groups].sort((a, b) => getDifference(a) - getDifference(b))[0];
}

export function getGroupPaceSecPerKm(
  { splits }: FinisherGroup,
  startDistM: number,
  endDistM: number,
): number {
  return getPaceSecPerKm(
    endDistM - startDistM,
    getElapsedSec(splits, endDistM) - getElapsedSec(splits, startDistM),
  );
}
