import type { RunContext } from '../tracking/context';
import { getPlannedTimeSec, type PacePlan } from './plan';

/** What a spectator knows of a runner. */
interface RunnerStatus {
  distanceM: number;
  elapsedTimeSec: number;
  projectedFinishSec: number | null;
}

/**
 * The elapsed time at which the runner reaches `targetDistM`, or null if it is behind them or there
 * is no projection. Pace drifts from the average so far towards the projected finish, and climbs
 * take longer.
 */
export function getArrivalTimeSec(
  { course, grades }: RunContext,
  { distanceM, elapsedTimeSec, projectedFinishSec }: RunnerStatus,
  targetDistM: number,
): number | null {
  if (!course || projectedFinishSec === null || projectedFinishSec <= elapsedTimeSec) return null;
  if (targetDistM <= distanceM || distanceM >= course.distanceM) return null;

  const remainingM = course.distanceM - distanceM;
  const hasPace = distanceM > 0 && elapsedTimeSec > 0;
  const atPaceSec = hasPace ? (elapsedTimeSec * course.distanceM) / distanceM : Infinity;
  const timeSec = Math.min(atPaceSec, projectedFinishSec);
  const steadyPlan: PacePlan = {
    goal: { timeSec, startDistM: distanceM, startElapsedSec: elapsedTimeSec },
    strategy: 'even',
    distanceM: course.distanceM,
    grades,
  };
  const fraction = Math.min((targetDistM - distanceM) / remainingM, 1);
  // Early in a race the slowing is still to come; late in it, it has already set in.
  const slowingFraction = fraction ** (1 + remainingM / course.distanceM);
  return (
    getPlannedTimeSec(steadyPlan, targetDistM) + slowingFraction * (projectedFinishSec - timeSec)
  );
}
