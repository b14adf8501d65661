import { METERS_PER_UNIT, MS_PER_MINUTE } from '../../../lib/units';
import type { CompletedSplit } from '../../tracking';
import type { RemarkKey } from '../phrases/types';
import { classifySplit, describeMargin, getPlanStanding } from '../planStanding';
import { isLateInRace, type Candidate, type Situation } from '../situation';
import { spellInteger } from '../speech/numbers';
import { spellRoundedDuration, spellSplitTime, UNIT_NOUNS } from '../speech/quantities';
import { joinSentences } from '../speech/sentences';
import { getLastPaceReminderAtMs } from './pace';

const SPLITS_PER_REMARK = 2;

/** Praise or criticism only when the split itself agrees with the overall standing. */
function selectPlanRemark(split: CompletedSplit, situation: Situation): RemarkKey | null {
  const trend = classifySplit(split);
  const isLate = isLateInRace(situation);
  switch (getPlanStanding(situation)) {
    case 'onPlan':
      return trend === 'pace_steady' ? 'splitOnPlan' : null;
    case 'ahead':
      // A lead that is still growing early in a race is a fast start, which earns no praise.
      return trend === 'pace_steady' || (trend === 'pace_fast' && isLate) ? 'splitAhead' : null;
    case 'behind':
      return trend === 'pace_steady' || (trend === 'pace_slow' && !isLate) ? 'splitBehind' : null;
    default:
      return null;
  }
}

/** Every second split has a remark, and every second remark is about the plan. */
function selectRemark(split: CompletedSplit, situation: Situation): RemarkKey | undefined {
  const { coach, nowMs, progress, units } = situation;
  // Remarks look ahead to the next split.
  const isLast = (progress.remainingDistanceM ?? Infinity) < METERS_PER_UNIT[units];
  const followsReminder = nowMs - getLastPaceReminderAtMs(coach) < MS_PER_MINUTE;
  if (isLast || followsReminder || split.index % SPLITS_PER_REMARK === 0) return undefined;
  const isAboutPlan = Math.floor(split.index / SPLITS_PER_REMARK) % 2 === 1;
  const planRemarkKey = isAboutPlan ? selectPlanRemark(split, situation) : null;
  // After a slow split, a general remark would sound like sarcasm.
  return planRemarkKey ?? (classifySplit(split) === 'pace_slow' ? undefined : 'split');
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
