import { z } from 'zod';

import { getFraction, interpolate } from '../../lib/math';

/** A shorter remainder at the end of a run is not a split of its own. */
export const MIN_SPLIT_DISTANCE_M = 10;

export const completedSplitSchema = z.object({
  /** Starts at 1. */
  index: z.number(),
  distanceM: z.number(),
  durationSec: z.number(),
  plannedDurationSec: z.number().nullable(),
  /** The run's timer at the end of the split, in whole seconds. */
  timerSec: z.number(),
});
export type CompletedSplit = z.infer<typeof completedSplitSchema>;

export const timedDistanceSchema = z.object({ distanceM: z.number(), timerSec: z.number() });
export type TimedDistance = z.infer<typeof timedDistanceSchema>;

export const START_TOTALS: TimedDistance = { distanceM: 0, timerSec: 0 };

export interface SplitRules {
  unitM: number;
  getPlannedDurationSec(startDistM: number, endDistM: number): number | null;
}

export function getCrossingTimeSec(from: TimedDistance, to: TimedDistance, distM: number): number {
  return interpolate(from.timerSec, to.timerSec, getFraction(from.distanceM, to.distanceM, distM));
}

/** The splits after `lastSplit` that end between two consecutive samples. */
export function findCompletedSplits(
  lastSplit: CompletedSplit | null,
  from: TimedDistance,
  to: TimedDistance,
  rules: SplitRules,
): CompletedSplit[] {
  const { unitM } = rules;
  const splits: CompletedSplit[] = [];
  let startSec = lastSplit?.timerSec ?? 0;
  for (let index = (lastSplit?.index ?? 0) + 1; index * unitM <= to.distanceM; index++) {
    const timerSec = Math.round(getCrossingTimeSec(from, to, index * unitM));
    splits.push({
      index,
      distanceM: unitM,
      durationSec: timerSec - startSec,
      plannedDurationSec: rules.getPlannedDurationSec((index - 1) * unitM, index * unitM),
      timerSec,
    });
    startSec = timerSec;
  }
  return splits;
}
