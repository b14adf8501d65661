import { z } from 'zod';

import { STOP_SPEED_MPS } from './stops';

export const MAX_WALKING_SPEED_MPS = 1.9;
/** A change between walking and running counts once it has lasted this long. */
const DEBOUNCE_MS = 6000;
const PATTERN_CYCLE_COUNT = 3;
/** In a regular pattern the longest cycle is at most this multiple of the shortest. */
const MAX_CYCLE_RATIO = 1.3;

const motionSchema = z.enum(['stopped', 'walking', 'running']);
export type Motion = z.infer<typeof motionSchema>;

export const gaitSchema = z.object({
  motion: motionSchema,
  sinceMs: z.number(),
  /** Since when the speed has disagreed with `motion`. */
  changingSinceMs: z.number().nullable(),
  /** The start times of the latest walk breaks. */
  walkStartsMs: z.array(z.number()),
  hasPattern: z.boolean(),
});
type Gait = z.infer<typeof gaitSchema>;

export function createGait(sinceMs: number): Gait {
  return { motion: 'stopped', sinceMs, changingSinceMs: null, walkStartsMs: [], hasPattern: false };
}

export function stopGait(gait: Gait, sinceMs: number): Gait {
  return { ...gait, motion: 'stopped', sinceMs, changingSinceMs: null };
}

/** Tells walking from running. A stop counts only after its grace period; see `stopGait`. */
export function updateGait(gait: Gait, speedMps: number, timestampMs: number): Gait {
  if (speedMps < STOP_SPEED_MPS) return gait;
  const motion = speedMps <= MAX_WALKING_SPEED_MPS ? 'walking' : 'running';
  if (motion === gait.motion) {
    return gait.changingSinceMs === null ? gait : { ...gait, changingSinceMs: null };
  }
  if (gait.motion === 'stopped') return { ...gait, motion, sinceMs: timestampMs };

  const sinceMs = gait.changingSinceMs ?? timestampMs;
  if (timestampMs - sinceMs < DEBOUNCE_MS) return { ...gait, changingSinceMs: sinceMs };
  if (motion === 'running') return { ...gait, motion, sinceMs, changingSinceMs: null };

  const walkStartsMs = [...gait.walkStartsMs, sinceMs].slice(-PATTERN_CYCLE_COUNT);
  const hasPattern = gait.hasPattern || isRegular(walkStartsMs);
  return { motion, sinceMs, changingSinceMs: null, walkStartsMs, hasPattern };
}

function isRegular(walkStartsMs: readonly number[]): boolean {
  if (walkStartsMs.length < PATTERN_CYCLE_COUNT) return false;
  const cyclesMs = walkStartsMs.slice(1).map((startMs, index) => startMs - walkStartsMs[index]!);
  return Math.max(...cyclesMs) <= MAX_CYCLE_RATIO * Math.min(...cyclesMs);
}
