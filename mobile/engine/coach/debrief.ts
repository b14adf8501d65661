import type { Split } from '../../api/types.gen';
import { formatDistance, formatDuration, formatPace } from '../../lib/format';
import { isWholeSplit } from '../../lib/runs';
import { getTimerSecAt } from '../summary/recordedRun';
import type { EndedRun } from './memory/learning';
import { getNextRemark } from './phrases/rotation';
import type { RemarkKey } from './phrases/types';
import { getOutcome, isNewBest, type Outcome } from './rules/finish';
import { UNIT_NOUNS } from './speech/quantities';

const MIN_ANALYZED_DISTANCE_M = 2000;
const EVEN_HALVES_TOLERANCE_RATIO = 0.01;
const MIN_COMPARED_SPLIT_COUNT = 3;

const OUTCOME_REMARKS: Record<Outcome, RemarkKey> = {
  quickRun: 'debriefQuickRun',
  endedEarly: 'debriefEarly',
  goalMet: 'debriefGoalMet',
  goalMissed: 'debriefGoalMissed',
  finished: 'debriefRace',
};

const DISTRESS_CLOSING =
  'You told me something was wrong. If you were hurt or felt unwell, please get checked by a medical professional before you run again.';

function describeResult({ coach, progress, recorded }: EndedRun, outcome: Outcome): string {
  const { units } = coach.settings;
  const { averagePaceSecPerKm, goalTimeSec, timerSec } = progress;
  const result = `${formatDistance(progress.distanceM, units)} in ${formatDuration(timerSec)}`;
  if (goalTimeSec === null || outcome === 'endedEarly') {
    return averagePaceSecPerKm
      ? `${result}, at ${formatPace(averagePaceSecPerKm, units)}.`
      : `${result}.`;
  }
  const goal = goalTimeSec === recorded.state.setup.goalTimeSec ? 'your goal' : 'your revised goal';
  const marginSec = Math.abs(goalTimeSec - Math.round(timerSec));
  if (marginSec === 0) return `${result}, exactly ${goal}.`;
  const side = outcome === 'goalMet' ? 'under' : 'over';
  return `${result}, ${formatDuration(marginSec)} ${side} ${goal}.`;
}

function describeHalves({ progress, recorded }: EndedRun): string | null {
  if (progress.distanceM < MIN_ANALYZED_DISTANCE_M) return null;
  const firstHalfSec = getTimerSecAt(recorded, progress.distanceM / 2);
  const differenceSec = progress.timerSec - 2 * firstHalfSec;
  if (Math.abs(differenceSec) <= firstHalfSec * EVEN_HALVES_TOLERANCE_RATIO) {
    return 'Your two halves were almost even.';
  }
  const difference = formatDuration(Math.abs(differenceSec));
  return `The second half was ${difference} ${differenceSec < 0 ? 'faster' : 'slower'} than the first.`;
}

function describeFastestSplit({ coach }: EndedRun, splits: readonly Split[]): string | null {
  const { units } = coach.settings;
  const wholeSplits = splits.filter((split) => isWholeSplit(split, units));
  const [fastest] = wholeSplits.sort((a, b) => a.durationSec - b.durationSec);
  if (!fastest || wholeSplits.length < MIN_COMPARED_SPLIT_COUNT) return null;
  const duration = formatDuration(fastest.durationSec);
  return `Your fastest was ${UNIT_NOUNS[units]} ${fastest.index}, in ${duration}.`;
}

/** A few sentences for the summary screen: the facts, then the coach's verdict. */
export function composeDebrief(run: EndedRun, splits: readonly Split[]): string {
  const { coach, progress } = run;
  const outcome = getOutcome(progress);
  const result = describeResult(run, outcome);
  if (coach.hasReportedDistress) return `${result} ${DISTRESS_CLOSING}`;
  return [
    result,
    isNewBest(coach, progress) && "That's your best at this distance.",
    outcome !== 'endedEarly' && describeHalves(run),
    describeFastestSplit(run, splits),
    getNextRemark(coach, OUTCOME_REMARKS[outcome]),
  ]
    .filter(Boolean)
    .join(' ');
}
