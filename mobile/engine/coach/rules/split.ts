import { METERS_PER_UNIT } from '../../../lib/units';
import type { CompletedSplit } from '../../tracking';
import { classifyPace } from '../paceTrend';
import type { RemarkKey } from '../phrases/types';
import { describeMargin, getPlanStanding } from '../planStanding';
import { isLateInRace, type Candidate, type Situation } from '../situation';
import { spellInteger } from '../speech/numbers';
import { spellRoundedDuration, spellSplitTime, UNIT_NOUNS } from '../speech/quantities';
import { joinSentences } from '../speech/sentences';

const SPLITS_PER_REMARK = 2;

/** Praise or criticism only when the split itself agrees with the overall standing. */
function selectPlanRemark(split: CompletedSplit, situation: Situation): RemarkKey | null {
  if (split.plannedDurationSec === null) return null;
  const standing = getPlanStanding(situation);
  const trend = classifyPace(split.durationSec, split.plannedDurationSec);
  if (standing === 'onPlan' && trend === 'pace_steady') return 'splitOnPlan';
  if (standing === 'ahead' && trend !== 'pace_slow') return 'splitAhead';
  const isFading = trend === 'pace_slow' && isLateInRace(situation);
  return standing === 'behind' && trend !== 'pace_fast' && !isFading ? 'splitBehind' : null;
}

/** Every second split has a remark, and every second remark is about the plan. */
function selectRemark(split: CompletedSplit, situation: Situation): RemarkKey | undefined {
  const { progress, units } = situation;
  // Remarks look ahead to the next split.
  const isLast = (progress.remainingDistanceM ?? Infinity) < METERS_PER_UNIT[units];
  if (isLast || split.index % SPLITS_PER_REMARK === 0) return undefined;
  const isAboutPlan = Math.floor(split.index / SPLITS_PER_REMARK) % 2 === 1;
  return (isAboutPlan && selectPlanRemark(split, situation)) || 'split';
}

export function composeSplit(split: CompletedSplit, situation: Situation): Candidate {
  const marker = `${UNIT_NOUNS[situation.units]} ${spellInteger(split.index)}`;
  const total = split.index > 1 && `Total, ${spellRoundedDuration(split.timerSec)}`;
  return {
    kind: 'split',
    fact: joinSentences(
      `${marker} in ${spellSplitTime(split.durationSec)}`,
      describeMargin(situation) ?? total,
    ),
    remarkKey: selectRemark(split, situation),
  };
}
