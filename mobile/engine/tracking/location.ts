import type { Vector } from '../../lib/geo';
import { MS_PER_SEC } from '../../lib/units';
import { getLastSignalMs } from './clock';
import { advanceDistance } from './distance';
import { pauseRun, resumeRun } from './lifecycle';
import { updateMovement } from './movement';
import { applyFinishLine, applyMissedFinish } from './raceFinish';
import { applyMissedStart, applyStartLine } from './raceStart';
import { recordSample } from './recording';
import { filterSample, type Fix } from './sampleFilter';
import { SIGNAL_TIMEOUT_MS } from './track';
import type { LocationSample, TrackingDraft } from './types';

const PAUSE_REMINDER_DISTANCE_M = 50;

/** Takes one location sample through the filter, the odometer, the course and the splits. */
export function applyLocation(draft: TrackingDraft, sample: LocationSample): void {
  const { state } = draft;
  if (state.startedAtMs !== null && sample.timestampMs < state.startedAtMs) return;

  const intervalMs = sample.timestampMs - getLastSignalMs(state);
  const { filter, fix, step } = filterSample(state.filter, sample);
  state.filter = filter;
  if (!fix) return;

  const endsSignalGap = intervalMs > SIGNAL_TIMEOUT_MS;
  if (endsSignalGap && applyMissedFinish(draft, fix, intervalMs)) return recordSample(draft, fix);

  if (state.isSignalLost) {
    state.isSignalLost = false;
    draft.transitions.push({ type: 'signalRestored' });
  }
  // A jump across the start line is not a crossing, and a gap there hides the crossing's time.
  if (!step || (endsSignalGap && state.status === 'corral')) state.startApproach = null;
  const hasStarted = applyStartLine(draft, fix) || applyMissedStart(draft, fix, step);
  if (hasStarted) return recordSample(draft, fix);
  if (state.status === 'corral') return;

  applyStep(draft, fix, step, intervalMs);
  applyFinishLine(draft, fix);
  recordSample(draft, fix);
}

function applyStep(draft: TrackingDraft, fix: Fix, step: Vector | null, intervalMs: number): void {
  const { state } = draft;
  const previous = state.movement;
  state.movement = updateMovement(previous, fix, step);
  const distanceM = state.movement.odometer.distanceM - previous.odometer.distanceM;
  updatePause(draft, distanceM);
  advanceDistance(draft, {
    fix,
    distanceM,
    durationSec: intervalMs / MS_PER_SEC,
    endsSignalGap: intervalMs > SIGNAL_TIMEOUT_MS,
  });
}

function updatePause(draft: TrackingDraft, stepM: number): void {
  const { state } = draft;
  const { pause, movement } = state;
  if (!pause) {
    if (movement.stopAnchor) pauseRun(draft, 'auto', movement.changedAtMs);
  } else if (pause.cause === 'auto') {
    if (!movement.stopAnchor) resumeRun(draft, 'auto', movement.changedAtMs);
  } else if (!pause.hasReminded) {
    const movedM = pause.movedM + stepM;
    const hasReminded = movedM >= PAUSE_REMINDER_DISTANCE_M;
    state.pause = { ...pause, movedM, hasReminded };
    if (hasReminded) draft.transitions.push({ type: 'movingWhilePaused' });
  }
}
