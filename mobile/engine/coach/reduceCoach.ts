import { answerQuestion } from '../talk-back/answer';
import type { TrackingTransition } from '../tracking';
import { deliverCandidate, type CoachResult } from './delivery';
import type { CoachEvent } from './events';
import { updateGoalOffer } from './goalOffer';
import { updateNearbyPlaces } from './nearby';
import { addNoticeOnce, removeNotices } from './notices';
import { findPaceDrift } from './paceDrift';
import { getNextReadingAtMs, updatePaceTrend } from './paceTrend';
import { selectCallout } from './selection';
import type { Candidate, Situation } from './situation';
import type { CoachState } from './state';
import { reduceSupporters } from './supporters';
import { applyTransition } from './transitions';

/** A longer gap between events means that the app was not running. */
const MAX_EVENT_GAP_MS = 60_000;
/** The 8 s recording limit plus recognition, in case the release is never reported. */
const MIC_HOLD_TIMEOUT_MS = 12_000;
/** The coach stays silent between the release of the mic and the transcript. */
const TRANSCRIPT_TIMEOUT_MS = 2000;
/** Applies if neither another `speechDelayed` nor `speechEnded` follows. */
const SPEECH_DELAY_TIMEOUT_MS = 15_000;
const REACTION_GROUPING_MS = 10_000;

const HEADPHONES_NOTICE: Candidate = {
  kind: 'headphones',
  fact: "No headphones connected, so I'll use the speaker.",
};

/** False for most samples and ticks, which then cost the coach four comparisons. */
export function isCoachDue(coach: CoachState, nowMs: number, courseDistanceM: number): boolean {
  return (
    nowMs >= (coach.nextReadingAtMs ?? Infinity) ||
    nowMs < coach.observedAtMs ||
    isSelectionDue(coach, nowMs, courseDistanceM)
  );
}

function isSelectionDue(coach: CoachState, nowMs: number, courseDistanceM: number): boolean {
  return (
    nowMs >= coach.nextSelectionAtMs || courseDistanceM >= (coach.nextSelectionDistM ?? Infinity)
  );
}

/** The line has not started yet, so its cooldown has not either. */
function delayLastLine(coach: CoachState, nowMs: number): CoachState {
  if (!coach.lastLine) return coach;
  const spokenAtMs = { ...coach.spokenAtMs, [coach.lastLine.kind]: nowMs };
  return { ...coach, spokenAtMs, speakingUntilMs: nowMs + SPEECH_DELAY_TIMEOUT_MS };
}

function applyEvent({ coach, nowMs, progress }: Situation, event: CoachEvent): CoachState {
  switch (event.type) {
    case 'question':
      return { ...coach, micHeldUntilMs: 0 };
    case 'micHold': {
      const timeoutMs = event.isHeld ? MIC_HOLD_TIMEOUT_MS : TRANSCRIPT_TIMEOUT_MS;
      return { ...coach, micHeldUntilMs: nowMs + timeoutMs };
    }
    case 'mute':
      return { ...coach, isMuted: event.isMuted };
    case 'speechDelayed':
      return delayLastLine(coach, nowMs);
    case 'speechEnded':
      return { ...coach, speakingUntilMs: nowMs };
    case 'settingsChange':
      return { ...coach, settings: event.settings };
    case 'nearby':
      return progress.position
        ? { ...coach, nearby: updateNearbyPlaces(coach.nearby, event.nearby, progress.position) }
        : coach;
    case 'headphonesMissing':
      return addNoticeOnce(coach, HEADPHONES_NOTICE, nowMs);
    case 'goalOfferDismissed':
      return { ...removeNotices(coach, 'goal_offer'), goalOffer: null };
    default:
      return { ...coach, supporters: reduceSupporters(coach.supporters, event) };
  }
}

function observeRun(situation: Situation, transitions: readonly TrackingTransition[]): CoachState {
  const { nowMs } = situation;
  const gapMs = nowMs - situation.coach.observedAtMs;
  const paceTrend = updatePaceTrend(situation);
  const nextReadingAtMs = getNextReadingAtMs(paceTrend, situation);
  let coach = { ...situation.coach, observedAtMs: nowMs, paceTrend, nextReadingAtMs };
  // Deadlines from before the clock was set back would silence the coach until it caught up.
  if (gapMs < 0) coach = { ...coach, spokenAtMs: {}, speakingUntilMs: 0, nextSelectionAtMs: 0 };
  for (const transition of transitions) {
    coach = applyTransition({ ...situation, coach }, transition);
  }
  if (Math.abs(gapMs) > MAX_EVENT_GAP_MS) {
    return { ...removeNotices(coach, 'signal'), paceTrend: null };
  }
  return updateGoalOffer({ ...situation, coach });
}

/** `event` is null when the event was for tracking, which reports its effects as `transitions`. */
export function reduceCoach(
  previous: Situation,
  transitions: readonly TrackingTransition[],
  event: CoachEvent | null,
): CoachResult {
  const { nowMs, progress } = previous;
  const observed = { ...previous, coach: observeRun(previous, transitions) };
  const situation = event ? { ...observed, coach: applyEvent(observed, event) } : observed;
  const { coach } = situation;

  if (event?.type === 'question') {
    return deliverCandidate(answerQuestion(event, situation), situation);
  }
  if (event?.type === 'reaction') {
    const nextSelectionAtMs = Math.min(coach.nextSelectionAtMs, nowMs + REACTION_GROUPING_MS);
    return { state: { ...coach, nextSelectionAtMs }, callouts: [] };
  }
  const shouldSelect =
    event !== null ||
    transitions.length > 0 ||
    isSelectionDue(coach, nowMs, progress.courseDistanceM) ||
    findPaceDrift(situation) !== null;
  return shouldSelect ? selectCallout(situation) : { state: coach, callouts: [] };
}
