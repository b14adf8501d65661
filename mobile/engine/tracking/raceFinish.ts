import type { Course } from '../../api/types.gen';
import { getDistanceM } from '../../lib/geo';
import { getDurationSec, MS_PER_SEC } from '../../lib/units';
import { getElapsedTimeSec } from './clock';
import { MAX_WALKING_SPEED_MPS } from './gait';
import { finishRun, isRunComplete } from './lifecycle';
import { estimateMissedFinishMs } from './missedFinish';
import { getCurrentSpeedMps } from './movement';
import type { Fix } from './sampleFilter';
import type { TrackingState } from './state';
import type { TrackingDraft } from './types';

/** The run finishes this close to the line, in case the last fix falls just short of it. */
const FINISH_TOLERANCE_M = 10;
const FINISH_RADIUS_M = 25;
/** More is a redrawn course, not a detour: its finish may have moved, so it must be confirmed. */
const MAX_DETOUR_DISTANCE_M = 5000;
const FINISH_CONFIRMATION_SEC = 60;
/** Beyond the line, a finisher moves at less than this share of the race's average speed. */
const MAX_FINISHER_SPEED_FRACTION = 0.6;

/** Finishes a run that passed the line during the gap before `fix`, and returns whether it did. */
export function applyMissedFinish(draft: TrackingDraft, fix: Fix, gapMs: number): boolean {
  const { course } = draft.context;
  const finishMs = estimateMissedFinishMs(draft.state, fix, gapMs, draft.context);
  if (!course || finishMs === null) return false;
  finishAtLine(draft, course, finishMs);
  return true;
}

export function applyFinishLine(draft: TrackingDraft, fix: Fix): void {
  const { state, context } = draft;
  const { course } = context;
  if (!course) return;
  if (state.finishCrossingMs !== null) {
    return confirmFinishCrossing(draft, course, fix, state.finishCrossingMs);
  }
  if (state.status !== 'running' || !isRunComplete(state, context)) return;

  const crossingMs = findFinishCrossingMs(state, course, fix);
  if (crossingMs === null) return;
  if (state.totalOffCourseM > MAX_DETOUR_DISTANCE_M) state.finishCrossingMs = crossingMs;
  else finishAtLine(draft, course, crossingMs);
}

function findFinishCrossingMs(state: TrackingState, course: Course, fix: Fix): number | null {
  const finish = course.points[course.points.length - 1];
  if (!finish || state.match.status === 'reacquiring') return null;
  const isMatched = state.match.status === 'confirmed';
  const remainingM = isMatched ? course.distanceM - state.match.distM : getDistanceM(fix, finish);
  if (remainingM > (isMatched ? FINISH_TOLERANCE_M : FINISH_RADIUS_M)) return null;

  const speedMps = Math.max(getCurrentSpeedMps(state.movement) ?? 0, MAX_WALKING_SPEED_MPS);
  return fix.timestampMs + Math.round((Math.max(remainingM, 0) / speedMps) * MS_PER_SEC);
}

/** A runner who stops or walks beyond the line has finished; one who runs on has not. */
function confirmFinishCrossing(
  draft: TrackingDraft,
  course: Course,
  fix: Fix,
  crossingMs: number,
): void {
  const { state } = draft;
  const averageSpeedMps = course.distanceM / getElapsedTimeSec(state, crossingMs);
  const radiusM = MAX_FINISHER_SPEED_FRACTION * averageSpeedMps * FINISH_CONFIRMATION_SEC;
  const isDue = getDurationSec(crossingMs, fix.timestampMs) >= FINISH_CONFIRMATION_SEC;
  if (!isDue && state.status === 'running') return;

  state.finishCrossingMs = null;
  if (getDistanceM(fix, course.points[course.points.length - 1]!) <= radiusM) {
    finishAtLine(draft, course, crossingMs);
  }
}

function finishAtLine(draft: TrackingDraft, course: Course, timestampMs: number): void {
  const { state } = draft;
  state.distanceM = course.distanceM;
  state.match = { ...state.match, distM: course.distanceM };
  finishRun(draft, 'finishLine', timestampMs);
}
