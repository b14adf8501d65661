import { getDirection, getDistanceM, type Vector } from '../../lib/geo';
import { detectMissedStart } from '../course/missedStart';
import { detectStartCrossing, type StartCrossing, type StartLine } from '../course/startLine';
import { beginRun } from './lifecycle';
import type { Fix } from './sampleFilter';
import type { TrackingState } from './state';
import type { TrackingDraft } from './types';

const MAX_RESTART_PROGRESS_M = 1000;
/** Ends restarts on a changed course that never matches and stays near the start. */
const MAX_WARM_UP_DISTANCE_M = 3000;
/** A crossing this soon after Start was tapped is the same start. */
const MIN_RESTART_INTERVAL_MS = 5000;
/** A runner matched beyond this at the start line is on a route that passes it again. */
const MAX_RESTART_DIST_M = 200;

/** Starts or restarts the run at a forward crossing, and returns whether it did. */
export function applyStartLine(draft: TrackingDraft, fix: Fix): boolean {
  const { state } = draft;
  const { startLine } = draft.context;
  if (!startLine || state.hasLeftStart) return false;

  const { approach, crossing } = detectStartCrossing(state.startApproach, fix, startLine);
  state.startApproach = approach;
  if (state.status === 'corral') {
    if (!crossing) return false;
    draft.transitions.push({ type: 'started', cause: 'startLine' });
  } else {
    state.hasLeftStart = hasLeftStart(state, fix, startLine);
    if (state.hasLeftStart || !crossing || !isRestart(state, crossing)) return false;
    draft.transitions.push({ type: 'restarted' });
  }
  beginRun(draft, crossing);
  return true;
}

/** Starts a run whose crossing was not observed, and returns whether it did. */
export function applyMissedStart(draft: TrackingDraft, fix: Fix, step: Vector | null): boolean {
  const { state } = draft;
  const { route, startLine } = draft.context;
  if (!route || !startLine || state.status !== 'corral') return false;

  const observation = { ...fix, heading: step && getDirection({ x: 0, y: 0 }, step) };
  const result = detectMissedStart(state.missedStart, observation, route, startLine);
  state.missedStart = result.missedStart;
  if (!result.crossing) return false;
  draft.transitions.push({ type: 'started', cause: 'startLine' });
  beginRun(draft, result.crossing);
  return true;
}

function hasLeftStart(state: TrackingState, fix: Fix, startLine: StartLine): boolean {
  const { distanceM, match } = state;
  if (distanceM < MAX_RESTART_PROGRESS_M) return false;
  return (
    (match.status === 'confirmed' && match.distM >= MAX_RESTART_PROGRESS_M) ||
    getDistanceM(fix, startLine.position) >= MAX_RESTART_PROGRESS_M ||
    distanceM >= MAX_WARM_UP_DISTANCE_M
  );
}

function isRestart({ match, startedAtMs }: TrackingState, crossing: StartCrossing): boolean {
  const isPassingAgain = match.status === 'confirmed' && match.distM > MAX_RESTART_DIST_M;
  return !isPassingAgain && crossing.timestampMs - (startedAtMs ?? 0) >= MIN_RESTART_INTERVAL_MS;
}
