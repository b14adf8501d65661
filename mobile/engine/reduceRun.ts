import type { Callout } from './coach/callout';
import type { CoachEvent } from './coach/events';
import { isCoachDue, reduceCoach } from './coach/reduceCoach';
import type { Situation } from './coach/situation';
import type { CoachState } from './coach/state';
import type { EngineContext, RunState } from './state';
import { isGoalAcceptance } from './talk-back/conversation';
import {
  getRunProgress,
  reduceTracking,
  type RunSample,
  type TrackingEvent,
  type TrackingState,
  type TrackingTransition,
} from './tracking';

export type RunEvent = TrackingEvent | CoachEvent;

interface RunResult {
  state: RunState;
  callouts: Callout[];
  transitions: TrackingTransition[];
  /** The sample to store, if the event was an accepted location. */
  sample: RunSample | null;
}

/** An event that is older than this was not merely delayed: the phone's clock was set back. */
const MAX_EVENT_DELAY_MS = 60_000;

const TRACKING_EVENT_TYPES: Record<TrackingEvent['type'], true> = {
  location: true,
  tick: true,
  start: true,
  pause: true,
  resume: true,
  finish: true,
  goalChange: true,
  markerCorrection: true,
  heartRate: true,
};

function isTrackingEvent(event: RunEvent): event is TrackingEvent {
  return event.type in TRACKING_EVENT_TYPES;
}

/** To tracking, a coach event is the passing of time, unless it accepts the offer of a new goal. */
function toTrackingEvent(event: CoachEvent, { goalOffer }: CoachState): TrackingEvent {
  const { timestampMs } = event;
  return goalOffer && 'text' in event && isGoalAcceptance(event.text)
    ? { type: 'goalChange', timestampMs, goalTimeSec: goalOffer.goalTimeSec }
    : { type: 'tick', timestampMs };
}

/** Sensor readings arrive late and sometimes with wrong times; the coach's time only advances. */
function getCoachTimeMs(event: RunEvent, tracking: TrackingState, coach: CoachState): number {
  const { observedAtMs } = coach;
  if (event.type === 'location' || event.type === 'heartRate') {
    return Math.max(observedAtMs, tracking.filter.lastFix?.timestampMs ?? 0);
  }
  const delayMs = observedAtMs - event.timestampMs;
  const isUsable = Number.isFinite(delayMs) && (delayMs < 0 || delayMs > MAX_EVENT_DELAY_MS);
  return isUsable ? event.timestampMs : observedAtMs;
}

function createSituation(state: RunState, context: EngineContext, nowMs: number): Situation {
  const { coach, tracking } = state;
  const { speedHistory, track } = tracking.movement;
  return {
    coach,
    progress: getRunProgress(tracking, context, nowMs),
    course: context.course,
    cues: context.cues,
    gps: { noiseM: track.noiseM, hasReportedSpeed: speedHistory.reported !== null },
    units: coach.settings.units,
    nowMs,
  };
}

/** Pure: the same events always give the same run. */
export function reduceRun(state: RunState, event: RunEvent, context: EngineContext): RunResult {
  const { coach, version } = state;
  const isForTracking = isTrackingEvent(event);
  const trackingEvent = isForTracking ? event : toTrackingEvent(event, coach);
  const {
    state: tracking,
    transitions,
    sample,
  } = reduceTracking(state.tracking, trackingEvent, context);
  const nowMs = getCoachTimeMs(event, tracking, coach);

  if (
    isForTracking &&
    transitions.length === 0 &&
    !isCoachDue(coach, nowMs, tracking.match.distM)
  ) {
    return { state: { version, tracking, coach }, callouts: [], transitions, sample };
  }

  const situation = createSituation({ version, tracking, coach }, context, nowMs);
  const result = reduceCoach(situation, transitions, isForTracking ? null : event);
  return {
    state: { version, tracking, coach: result.state },
    callouts: result.callouts,
    transitions,
    sample,
  };
}
