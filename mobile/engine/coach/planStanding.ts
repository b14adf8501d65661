import type { CompletedSplit } from '../tracking';
import { classifyPace } from './paceTrend';
import { isOnClimb, type Situation } from './situation';
import { spellMargin } from './speech/quantities';
import type { PaceTrend } from './state';

const MIN_TOLERANCE_SEC = 10;
const TOLERANCE_RATIO = 0.004;
const MIN_SPOKEN_MARGIN_SEC = 3;

/** Null where the margin would be nagging: after distress, with a lost goal, behind on a climb. */
function getReportableMarginSec({ coach, progress }: Situation): number | null {
  const { secondsAhead } = progress;
  if (secondsAhead === null || coach.hasReportedDistress || coach.isGoalOutOfReach) return null;
  return secondsAhead < 0 && isOnClimb(progress) ? null : secondsAhead;
}

export function getPlanStanding(situation: Situation): 'ahead' | 'behind' | 'onPlan' | null {
  const marginSec = getReportableMarginSec(situation);
  if (marginSec === null) return null;
  const toleranceSec = Math.max(MIN_TOLERANCE_SEC, situation.progress.timerSec * TOLERANCE_RATIO);
  if (Math.abs(marginSec) <= toleranceSec) return 'onPlan';
  return marginSec > 0 ? 'ahead' : 'behind';
}

export function describeMargin(situation: Situation): string | null {
  const marginSec = getReportableMarginSec(situation);
  if (marginSec === null) return null;
  if (Math.abs(marginSec) < MIN_SPOKEN_MARGIN_SEC) return 'Right on plan';
  return `${spellMargin(marginSec)} ${marginSec > 0 ? 'ahead' : 'behind'} overall`;
}

/** How a split compares with its planned time. Null without a plan. */
export function classifySplit(split: CompletedSplit | null): PaceTrend['kind'] | null {
  return split?.plannedDurationSec
    ? classifyPace(split.durationSec, split.plannedDurationSec)
    : null;
}
