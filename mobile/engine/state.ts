import { z } from 'zod';

import type { CoachMemory, Course } from '../api/types.gen';
import { createCourseCues, type CourseCues } from './coach/cues/courseCues';
import { selectRelevantFacts } from './coach/memory/facts';
import { coachStateSchema, createCoachState, type CoachSettings } from './coach/state';
import {
  createRunContext,
  createTrackingState,
  trackingStateSchema,
  type RunContext,
  type RunSetup,
} from './tracking';

/** The checkpoint format. A change that an earlier checkpoint would fail needs a new version. */
export const runStateSchema = z.object({
  version: z.literal(1),
  tracking: trackingStateSchema,
  coach: coachStateSchema,
});
export type RunState = z.infer<typeof runStateSchema>;

export interface RunOptions extends RunSetup {
  settings: CoachSettings;
  race: { id: string; name: string; distanceM: number } | null;
  memory: readonly CoachMemory[];
  /** A non-negative integer that orders the coach's phrases, so that runs differ. */
  seed: number;
}

/** What the engine derives from a course once. It is never stored. */
export interface EngineContext extends RunContext {
  cues: CourseCues;
}

export function createRun(options: RunOptions): RunState {
  const { memory, race, seed } = options;
  const { coachId, units, calloutFrequency } = options.settings;
  return {
    version: 1,
    tracking: createTrackingState(options),
    coach: createCoachState({
      settings: { coachId, units, calloutFrequency },
      seed,
      raceName: race?.name ?? null,
      rememberedFacts: selectRelevantFacts(memory, race),
    }),
  };
}

export function createEngineContext(course: Course | null): EngineContext {
  return { ...createRunContext(course), cues: createCourseCues(course) };
}
