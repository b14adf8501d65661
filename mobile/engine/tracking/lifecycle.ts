import { createCourseMatch, getRaceDistanceM } from '../course/matching';
import type { StartCrossing } from '../course/startLine';
import { getLastSignalMs, getPausedMs } from './clock';
import type { RunContext } from './context';
import { createMovement, endStop, updateMovement } from './movement';
import { createTrackingState, type TrackingState } from './state';
import type { PauseCause, TrackingDraft } from './types';

const COMPLETE_RACE_FRACTION = 0.98;
/** An older fix from the corral says nothing about where the run began. */
const MAX_START_FIX_AGE_MS = 3000;

/** Discards all progress and runs the clock from `start.timestampMs`. */
export function beginRun(draft: TrackingDraft, start: StartCrossing): void {
  const { setup, goal, filter, heartRate, startApproach } = draft.state;
  const { lastFix } = filter;
  const movement = createMovement(start.timestampMs);
  const hasFreshFix = lastFix && start.timestampMs - lastFix.timestampMs <= MAX_START_FIX_AGE_MS;
  draft.state = {
    ...createTrackingState({ ...setup, goalTimeSec: goal?.timeSec ?? null }),
    status: 'running',
    startedAtMs: start.timestampMs,
    filter,
    heartRate,
    startApproach,
    movement: hasFreshFix ? updateMovement(movement, lastFix, null) : movement,
    distanceM: start.distanceM,
    match: createCourseMatch(start.distanceM),
  };
}

export function pauseRun(draft: TrackingDraft, cause: PauseCause, timestampMs: number): void {
  const { state } = draft;
  const sinceMs = state.pause?.sinceMs ?? Math.max(timestampMs, state.startedAtMs ?? timestampMs);
  state.status = 'paused';
  state.pause = { cause, sinceMs, movedM: 0, hasReminded: false };
  draft.transitions.push({ type: 'paused', cause });
}

export function resumeRun(draft: TrackingDraft, cause: PauseCause, timestampMs: number): void {
  const { state } = draft;
  if (cause === 'manual') state.movement = endStop(state.movement, timestampMs);
  closePause(state, timestampMs);
  state.status = 'running';
  draft.transitions.push({ type: 'resumed', cause });
}

export function finishRun(
  draft: TrackingDraft,
  cause: 'manual' | 'finishLine',
  timestampMs: number,
): void {
  const { state, context } = draft;
  endRun(state, 'finished', timestampMs);
  draft.transitions.push({ type: 'finished', cause, isComplete: isRunComplete(state, context) });
}

export function abandonRun(draft: TrackingDraft): void {
  endRun(draft.state, 'abandoned', getLastSignalMs(draft.state));
  draft.transitions.push({ type: 'abandoned' });
}

export function isRunComplete(state: TrackingState, { course }: RunContext): boolean {
  const progressM = Math.max(state.distanceM, state.match.distM);
  return !course || progressM >= COMPLETE_RACE_FRACTION * course.distanceM;
}

function endRun(state: TrackingState, status: 'finished' | 'abandoned', endedAtMs: number): void {
  closePause(state, endedAtMs);
  state.status = status;
  state.endedAtMs = endedAtMs;
}

function closePause(state: TrackingState, timestampMs: number): void {
  // A race is measured along the course, so ground covered in a manual pause counts.
  if (state.pause?.cause === 'manual') {
    state.distanceM = Math.max(state.distanceM, getRaceDistanceM(state.match));
  }
  state.pausedMs = getPausedMs(state, timestampMs);
  state.pause = null;
}
