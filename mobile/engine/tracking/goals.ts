import { METERS_PER_UNIT, SEC_PER_DAY, type Units } from '../../lib/units';
import { createStartGoal, getPlannedDurationSec, type Goal, type PacePlan } from '../pacing/plan';
import type { SplitRules } from '../pacing/splits';
import { getElapsedTimeSec } from './clock';
import type { RunContext } from './context';
import { MAX_SPEED_MPS } from './sampleFilter';
import type { TrackingState } from './state';
import type { TrackingDraft } from './types';

const MIN_PLAN_DISTANCE_M = 100;
const MAX_GOAL_TIME_SEC = 7 * SEC_PER_DAY;

export function getPacePlan(
  state: TrackingState,
  { course, grades }: RunContext,
  goal: Goal | null = state.goal,
): PacePlan | null {
  if (!course || !goal) return null;
  return { goal, strategy: state.setup.pacingStrategy, distanceM: course.distanceM, grades };
}

/** Plans the rest of the race from here. A goal that no runner could reach is ignored. */
export function changeGoal(draft: TrackingDraft, timeSec: number | null, nowMs: number): void {
  const { state, context } = draft;
  if (!context.course) return;
  const startElapsedSec = getElapsedTimeSec(state, nowMs);
  const goal = timeSec === null ? null : { timeSec, startDistM: state.distanceM, startElapsedSec };
  if (goal && !isReachable(goal, context.course.distanceM)) return;
  state.goal = goal;
  draft.transitions.push({ type: 'goalChanged', goalTimeSec: timeSec });
}

/** A split that began before a new goal was set is compared with the goal from the start. */
export function getSplitRules(state: TrackingState, context: RunContext, units: Units): SplitRules {
  return {
    unitM: METERS_PER_UNIT[units],
    getPlannedDurationSec(startDistM, endDistM) {
      const { goal, setup } = state;
      const startGoal = setup.goalTimeSec ? createStartGoal(setup.goalTimeSec) : null;
      const isEarlier = goal !== null && startDistM < goal.startDistM;
      const plan = getPacePlan(state, context, isEarlier ? startGoal : goal);
      return plan && getPlannedDurationSec(plan, startDistM, endDistM);
    },
  };
}

function isReachable(goal: Goal, raceDistanceM: number): boolean {
  const remainingM = raceDistanceM - goal.startDistM;
  return (
    goal.timeSec <= MAX_GOAL_TIME_SEC &&
    remainingM >= MIN_PLAN_DISTANCE_M &&
    remainingM <= MAX_SPEED_MPS * (goal.timeSec - goal.startElapsedSec)
  );
}
