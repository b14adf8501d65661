import type { Split } from '../../api/types.gen';
import { roundTo } from '../../lib/math';
import type { Units } from '../../lib/units';
import {
  type CompletedSplit,
  findCompletedSplits,
  MIN_SPLIT_DISTANCE_M,
  START_TOTALS,
} from '../pacing/splits';
import { getSplitRules } from '../tracking/goals';
import { getFinalTotals, type RecordedRun } from './recordedRun';

/** Every whole kilometer or mile as it was spoken, then the remainder. */
export function buildSplits({ state, context, samples }: RecordedRun, units: Units): Split[] {
  const rules = getSplitRules(state, context, units);
  const final = getFinalTotals(state);
  const splits: CompletedSplit[] = [];
  let previous = START_TOTALS;
  for (const totals of [...samples, final]) {
    splits.push(...findCompletedSplits(splits.at(-1) ?? null, previous, totals, rules));
    previous = totals;
  }

  const startDistM = splits.length * rules.unitM;
  if (final.distanceM - startDistM >= MIN_SPLIT_DISTANCE_M) {
    const timerSec = Math.round(final.timerSec);
    splits.push({
      index: splits.length + 1,
      distanceM: roundTo(final.distanceM - startDistM, 2),
      durationSec: Math.max(timerSec - (splits.at(-1)?.timerSec ?? 0), 0),
      plannedDurationSec: rules.getPlannedDurationSec(startDistM, final.distanceM),
      timerSec,
    });
  }
  return splits.map(({ timerSec, ...split }) => split);
}
