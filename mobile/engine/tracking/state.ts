import { z } from 'zod';

import { courseMatchSchema, createCourseMatch } from '../course/matching';
import { missedStartSchema } from '../course/missedStart';
import { startApproachSchema } from '../course/startLine';
import { createStartGoal, goalSchema, pacingStrategySchema } from '../pacing/plan';
import { completedSplitSchema, START_TOTALS, timedDistanceSchema } from '../pacing/splits';
import { createMovement, movementSchema } from './movement';
import { sampleFilterSchema } from './sampleFilter';

export const runSetupSchema = z.object({
  mode: z.enum(['race', 'quick']),
  goalTimeSec: z.number().nullable(),
  pacingStrategy: pacingStrategySchema,
  runWalk: z.object({ runSec: z.number(), walkSec: z.number() }).nullable(),
});
export type RunSetup = z.infer<typeof runSetupSchema>;

const pauseSchema = z.object({
  cause: z.enum(['auto', 'manual']),
  sinceMs: z.number(),
  /** GPS distance covered during the pause. */
  movedM: z.number(),
  hasReminded: z.boolean(),
});

/** Plain JSON of bounded size. */
export const trackingStateSchema = z.object({
  setup: runSetupSchema,
  status: z.enum(['corral', 'running', 'paused', 'finished', 'abandoned']),
  startedAtMs: z.number().nullable(),
  endedAtMs: z.number().nullable(),
  pause: pauseSchema.nullable(),
  /** The total of the pauses that have ended. */
  pausedMs: z.number(),

  filter: sampleFilterSchema,
  isSignalLost: z.boolean(),
  movement: movementSchema,
  heartRate: z.object({ timestampMs: z.number(), bpm: z.number() }).nullable(),

  distanceM: z.number(),
  /** Without a route, `match.distM` advances by GPS distance. */
  match: courseMatchSchema,
  /** GPS distance since the match was lost. */
  offCourseM: z.number(),
  isOffCourse: z.boolean(),
  /** GPS distance off course in the whole run. A checkpoint without it has none. */
  totalOffCourseM: z.number().default(0),
  /** When the runner crossed a finish line that may have moved, until that is decided. */
  finishCrossingMs: z.number().nullable().default(null),
  startApproach: startApproachSchema.nullable(),
  missedStart: missedStartSchema.nullable().default(null),
  /** Once true, crossing the start line no longer restarts the clock. */
  hasLeftStart: z.boolean(),

  goal: goalSchema.nullable(),
  /** Stored samples before this time belong to a warm-up. */
  firstSampleMs: z.number().nullable(),
  /** The totals of the latest stored sample. */
  lastTotals: timedDistanceSchema,
  lastSplit: z.object({ km: completedSplitSchema.nullable(), mi: completedSplitSchema.nullable() }),
  /** The elapsed time at each hundredth of the race, for the finish projection. */
  percentTimesSec: z.array(z.number()),
});
export type TrackingState = z.infer<typeof trackingStateSchema>;

export function createTrackingState(setup: RunSetup): TrackingState {
  const { mode, goalTimeSec, pacingStrategy, runWalk } = setup;
  return {
    setup: { mode, goalTimeSec, pacingStrategy, runWalk },
    status: 'corral',
    startedAtMs: null,
    endedAtMs: null,
    pause: null,
    pausedMs: 0,
    filter: { lastFix: null, outliers: null },
    isSignalLost: false,
    movement: createMovement(0),
    heartRate: null,
    distanceM: 0,
    match: createCourseMatch(0),
    offCourseM: 0,
    isOffCourse: false,
    totalOffCourseM: 0,
    finishCrossingMs: null,
    startApproach: null,
    missedStart: null,
    hasLeftStart: false,
    goal: goalTimeSec ? createStartGoal(goalTimeSec) : null,
    firstSampleMs: null,
    lastTotals: START_TOTALS,
    lastSplit: { km: null, mi: null },
    percentTimesSec: [0],
  };
}

export function isActive({ status }: TrackingState): boolean {
  return status === 'running' || status === 'paused';
}
