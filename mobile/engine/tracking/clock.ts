import { clamp } from '../../lib/math';
import { getDurationSec, MS_PER_SEC } from '../../lib/units';
import type { TrackingState } from './state';

export function getElapsedTimeSec(state: TrackingState, nowMs: number): number {
  if (state.startedAtMs === null) return 0;
  return Math.max(getDurationSec(state.startedAtMs, state.endedAtMs ?? nowMs), 0);
}

/** All pauses so far, the current one included. */
export function getPausedMs({ pause, pausedMs }: TrackingState, nowMs: number): number {
  return pause ? pausedMs + Math.max(nowMs - pause.sinceMs, 0) : pausedMs;
}

export function getMovingTimeSec(state: TrackingState, nowMs: number): number {
  const elapsedSec = getElapsedTimeSec(state, nowMs);
  return clamp(elapsedSec - getPausedMs(state, nowMs) / MS_PER_SEC, 0, elapsedSec);
}

/** A race clock never stops; a Quick Run counts moving time. */
export function getTimerSec(state: TrackingState, nowMs: number): number {
  const isRace = state.setup.mode === 'race';
  return isRace ? getElapsedTimeSec(state, nowMs) : getMovingTimeSec(state, nowMs);
}

/** The time of the latest accepted fix, or of the start if that is later. */
export function getLastSignalMs({ filter, startedAtMs }: TrackingState): number {
  return Math.max(filter.lastFix?.timestampMs ?? -Infinity, startedAtMs ?? -Infinity);
}
