import { MS_PER_HOUR } from '../../lib/units';
import { getLastSignalMs } from './clock';
import type { RunContext } from './context';
import { correctDistance } from './distance';
import { changeGoal } from './goals';
import { recordHeartRate } from './heartRate';
import { abandonRun, beginRun, finishRun, pauseRun, resumeRun } from './lifecycle';
import { applyLocation } from './location';
import { isActive, type TrackingState } from './state';
import { SIGNAL_TIMEOUT_MS } from './track';
import type { TrackingDraft, TrackingEvent, TrackingResult } from './types';

const ABANDON_TIMEOUT_MS = 6 * MS_PER_HOUR;

/** Pure: `state` is not modified. An event that does not apply to the run's status is ignored. */
export function reduceTracking(
  state: TrackingState,
  event: TrackingEvent,
  context: RunContext,
): TrackingResult {
  if (state.endedAtMs !== null || !Number.isFinite(event.timestampMs)) {
    return { state, transitions: [], sample: null };
  }
  const draft: TrackingDraft = { state: { ...state }, context, transitions: [], sample: null };
  if (isActive(state) && event.timestampMs - getLastSignalMs(state) > ABANDON_TIMEOUT_MS) {
    abandonRun(draft);
  } else {
    applyEvent(draft, event);
    detectSignalLoss(draft, event.timestampMs);
  }
  return { state: draft.state, transitions: draft.transitions, sample: draft.sample };
}

function applyEvent(draft: TrackingDraft, event: TrackingEvent): void {
  const { state } = draft;
  const { timestampMs } = event;
  switch (event.type) {
    case 'location':
      return applyLocation(draft, event);
    case 'start':
      if (state.status !== 'corral') return;
      draft.transitions.push({ type: 'started', cause: 'manual' });
      return beginRun(draft, { timestampMs, distanceM: 0 });
    case 'pause':
      if (!isActive(state) || state.pause?.cause === 'manual') return;
      return pauseRun(draft, 'manual', timestampMs);
    case 'resume':
      if (state.status !== 'paused') return;
      return resumeRun(draft, 'manual', timestampMs);
    case 'finish':
      if (!isActive(state)) return;
      return finishRun(draft, 'manual', Math.max(timestampMs, getLastSignalMs(state)));
    case 'goalChange':
      return changeGoal(draft, event.goalTimeSec, timestampMs);
    case 'markerCorrection':
      return correctDistance(draft, event.units);
    case 'heartRate':
      return recordHeartRate(draft, event);
    case 'tick':
      return;
  }
}

function detectSignalLoss({ state, transitions }: TrackingDraft, nowMs: number): void {
  if (state.isSignalLost || !isActive(state)) return;
  if (nowMs - getLastSignalMs(state) <= SIGNAL_TIMEOUT_MS) return;
  state.isSignalLost = true;
  transitions.push({ type: 'signalLost' });
}
