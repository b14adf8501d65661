import type { CompletedSplit } from '../../tracking';
import type { RemarkKey } from '../phrases/types';
import { describeMargin, getPlanStanding } from '../planStanding';
import type { Candidate, Situation } from '../situation';
import { spellInteger } from '../speech/numbers';
import { spellRoundedDuration, spellSplitTime, UNIT_NOUNS } from '../speech/quantities';
import { joinSentences } from '../speech/sentences';

const SPLITS_PER_REMARK = 2;
const STANDING_REMARKS = {
  ahead: 'splitAhead',
  behind: 'splitBehind',
  onPlan: 'splitOnPlan',
} as const;

/** Every second split has a remark, and every second remark is about the plan. */
function selectRemark(split: CompletedSplit, situation: Situation): RemarkKey | undefined {
  if (split.index % SPLITS_PER_REMARK === 0) return undefined;
  const standing = getPlanStanding(situation);
  const remarkIndex = Math.floor(split.index / SPLITS_PER_REMARK);
  return standing && remarkIndex % 2 === 1 ? STANDING_REMARKS[standing] : 'split';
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
