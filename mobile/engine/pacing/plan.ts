import { z } from 'zod';

import { clamp } from '../../lib/math';
import { getPaceSecPerKm } from '../../lib/units';
import { getClimbTotals, type GradeSegment } from '../course/grades';

/** 10 s/km for each 1% of grade: 1% over 1 km is 10 m of gain. */
export const CLIMB_SEC_PER_GAIN_M = 1;
/** On a course that is nearly all climb, the rest cannot recover the whole allowance. */
const MAX_RECOVERY_FRACTION = 0.2;
/** A negative split starts this much slower than target pace and ends this much faster. */
const NEGATIVE_SPLIT_FRACTION = 0.015;
const PACE_INTERVAL_M = 1;

export const pacingStrategySchema = z.enum(['even', 'negative']);
export type PacingStrategy = z.infer<typeof pacingStrategySchema>;

/** A finish time, with the point of the race at which it was set. */
export const goalSchema = z.object({
  timeSec: z.number(),
  startDistM: z.number(),
  startElapsedSec: z.number(),
});
export type Goal = z.infer<typeof goalSchema>;

export interface PacePlan {
  goal: Goal;
  strategy: PacingStrategy;
  distanceM: number;
  grades: readonly GradeSegment[];
}

export function createStartGoal(timeSec: number): Goal {
  return { timeSec, startDistM: 0, startElapsedSec: 0 };
}

export function getTargetPaceSecPerKm({ goal, distanceM }: PacePlan): number {
  return getPaceSecPerKm(distanceM - goal.startDistM, goal.timeSec - goal.startElapsedSec);
}

/** The planned elapsed time at `distM`. At the finish it equals the goal. */
export function getPlannedTimeSec(plan: PacePlan, distM: number): number {
  return createSchedule(plan)(distM);
}

/** Whole seconds, rounded so that consecutive durations sum to the goal. */
export function getPlannedDurationSec(
  plan: PacePlan,
  startDistM: number,
  endDistM: number,
): number {
  const getTimeSec = createSchedule(plan);
  return Math.round(getTimeSec(endDistM)) - Math.round(getTimeSec(startDistM));
}

export function getPlannedPaceSecPerKm(plan: PacePlan, distM: number): number {
  const getTimeSec = createSchedule(plan);
  const startDistM = clamp(distM, plan.goal.startDistM, plan.distanceM - PACE_INTERVAL_M);
  const durationSec = getTimeSec(startDistM + PACE_INTERVAL_M) - getTimeSec(startDistM);
  return getPaceSecPerKm(PACE_INTERVAL_M, durationSec);
}

/** Returns a function from a distance on the course to its planned elapsed time. */
function createSchedule(plan: PacePlan): (distM: number) => number {
  const { goal, grades, distanceM } = plan;
  const totalM = distanceM - goal.startDistM;
  const totalSec = goal.timeSec - goal.startElapsedSec;
  const targetSecPerM = totalSec / totalM;
  const splitFraction = plan.strategy === 'negative' ? NEGATIVE_SPLIT_FRACTION : 0;
  const atStart = getClimbTotals(grades, goal.startDistM);
  const atFinish = getClimbTotals(grades, distanceM);
  const recoverySecPerM = Math.min(
    ((atFinish.gainM - atStart.gainM) * CLIMB_SEC_PER_GAIN_M) /
      Math.max(totalM - (atFinish.lengthM - atStart.lengthM), 1),
    targetSecPerM * MAX_RECOVERY_FRACTION,
  );

  function getUnscaledSec(distM: number): number {
    const coveredM = distM - goal.startDistM;
    const climbs = getClimbTotals(grades, distM);
    const baseSec = targetSecPerM * coveredM * (1 + splitFraction * (1 - coveredM / totalM));
    const allowanceSec = (climbs.gainM - atStart.gainM) * CLIMB_SEC_PER_GAIN_M;
    const recoverySec = (coveredM - (climbs.lengthM - atStart.lengthM)) * recoverySecPerM;
    return baseSec + allowanceSec - recoverySec;
  }

  // This differs from `totalSec` only if recovery is at its limit.
  const unscaledTotalSec = getUnscaledSec(distanceM);
  return (distM) => {
    const fraction = getUnscaledSec(clamp(distM, goal.startDistM, distanceM)) / unscaledTotalSec;
    return goal.startElapsedSec + fraction * totalSec;
  };
}
