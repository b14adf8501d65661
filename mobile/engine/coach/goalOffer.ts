import { convertDistance, MS_PER_MINUTE, SEC_PER_MINUTE } from '../../lib/units';
import type { RunProgress } from '../tracking';
import { addNotice } from './notices';
import { getRaceFraction, isOnClimb, type Situation } from './situation';
import { spellRoundedDuration } from './speech/quantities';
import type { CoachState } from './state';

const MIN_RACE_FRACTION = 0.2;
const MIN_DEFICIT_SEC = 60;
/** The goal is out of reach when the rest would have to be run this much faster than planned. */
const MAX_RECOVERABLE_RATIO = 0.05;
const MAX_SLOWDOWN_RATIO = 1.2;
const MIN_OFFER_DISTANCE_M = 1500;
const OFFER_DURATION_MS = 5 * MS_PER_MINUTE;

function isGoalOutOfReach(situation: Situation): boolean {
  const { goalTimeSec, secondsAhead, timerSec } = situation.progress;
  if (goalTimeSec === null || secondsAhead === null) return false;
  if ((getRaceFraction(situation) ?? 0) < MIN_RACE_FRACTION) return false;
  const deficitSec = -secondsAhead;
  const plannedRemainingSec = goalTimeSec - timerSec + deficitSec;
  return deficitSec > Math.max(MIN_DEFICIT_SEC, plannedRemainingSec * MAX_RECOVERABLE_RATIO);
}

/** The slower of the likely finish and the finish at the recent pace. Stops are assumed not to recur. */
function estimateReachableSec(progress: RunProgress, likelySec: number): number {
  const { averagePaceSecPerKm, lastSplit, movingTimeSec, paceSecPerKm, timerSec } = progress;
  const recentPaceSecPerKm = Math.min(
    lastSplit.km?.durationSec ?? 0,
    paceSecPerKm ?? Infinity,
    (averagePaceSecPerKm ?? 0) * MAX_SLOWDOWN_RATIO,
  );
  const remainingKm = convertDistance(progress.remainingDistanceM ?? 0, 'km');
  const likelyRemainingSec = (likelySec - timerSec) * (movingTimeSec / timerSec);
  return timerSec + Math.max(likelyRemainingSec, remainingKm * recentPaceSecPerKm);
}

function offerGoal(situation: Situation): CoachState {
  const { nowMs, progress } = situation;
  const coach = { ...situation.coach, isGoalOutOfReach: true };
  const hasRoom = (progress.remainingDistanceM ?? 0) >= MIN_OFFER_DISTANCE_M;
  if (!progress.projection || !hasRoom || coach.hasReportedDistress) return coach;
  const reachableSec = estimateReachableSec(progress, progress.projection.likelySec);
  const goalTimeSec = Math.ceil(reachableSec / SEC_PER_MINUTE) * SEC_PER_MINUTE;
  if (goalTimeSec <= (progress.goalTimeSec ?? 0)) return situation.coach;
  const goal = spellRoundedDuration(goalTimeSec);
  return addNotice(
    { ...coach, goalOffer: { goalTimeSec, expiresAtMs: nowMs + OFFER_DURATION_MS } },
    {
      kind: 'goal_offer',
      fact: `That goal is out of reach today. New goal: ${goal}? Tell me yes, or tap.`,
    },
    nowMs,
  );
}

/** Offers a new goal once when the current one is lost, and withdraws an ignored offer. */
export function updateGoalOffer(situation: Situation): CoachState {
  const { coach, nowMs, progress } = situation;
  if (coach.goalOffer && nowMs >= coach.goalOffer.expiresAtMs) return { ...coach, goalOffer: null };
  if (coach.isGoalOutOfReach) {
    const hasRecovered = (progress.secondsAhead ?? 0) >= 0;
    return hasRecovered ? { ...coach, isGoalOutOfReach: false, goalOffer: null } : coach;
  }
  const canAssess =
    progress.state === 'running' && progress.signal === 'good' && !isOnClimb(progress);
  return canAssess && isGoalOutOfReach(situation) ? offerGoal(situation) : coach;
}
