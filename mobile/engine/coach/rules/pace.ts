import { convertPace, MS_PER_MINUTE } from '../../../lib/units';
import { findPaceDrift } from '../paceDrift';
import type { RemarkKey } from '../phrases/types';
import { getPlanStanding } from '../planStanding';
import {
  getRaceFraction,
  getSpokenAtMs,
  getSpokenCount,
  isLateInRace,
  type Candidate,
  type Situation,
} from '../situation';
import { spellMargin, spellPace } from '../speech/quantities';
import { joinSentences } from '../speech/sentences';
import type { CoachState } from '../state';

const FIRST_REMINDER_INTERVAL_MS = 2 * MS_PER_MINUTE;
const MAX_REMINDER_INTERVAL_MS = 32 * MS_PER_MINUTE;
const MIN_STEADY_DURATION_MS = MS_PER_MINUTE;
/** A pace that returns to plan later than this was not a response to the reminder. */
const MAX_CORRECTION_DELAY_MS = 5 * MS_PER_MINUTE;
const FAST_START_MAX_FRACTION = 0.15;
const FAST_START_WARNING_COUNT = 2;
/** From here on there is nothing left to save energy for. */
const FINISHING_KICK_MIN_FRACTION = 0.9;
/** In the pack after the start line, a runner cannot choose to go faster. */
const CROWDED_START_DISTANCE_M = 500;
const COMFORTABLE_MARGIN_SEC = 60;

export function getLastPaceReminderAtMs(coach: CoachState): number {
  return Math.max(getSpokenAtMs(coach, 'pace_slow'), getSpokenAtMs(coach, 'pace_fast'));
}

function getReminderIntervalMs(coach: CoachState, kind: 'pace_slow' | 'pace_fast'): number {
  const intervalMs = FIRST_REMINDER_INTERVAL_MS * 2 ** (getSpokenCount(coach, kind) - 1);
  return Math.min(intervalMs, MAX_REMINDER_INTERVAL_MS);
}

/** "five fifty per kilometer, twenty seconds slower than plan". */
export function describePaceDrift({ progress, units }: Situation, paceSecPerKm: number): string {
  const plannedPaceSecPerKm = progress.plannedPaceSecPerKm ?? paceSecPerKm;
  const driftSec = convertPace(paceSecPerKm - plannedPaceSecPerKm, units);
  const drift = `${spellMargin(driftSec)} ${driftSec > 0 ? 'slower' : 'faster'}`;
  return `${spellPace(paceSecPerKm, units)}, ${drift} than plan`;
}

function proposeSlowPace(situation: Situation, paceSecPerKm: number): Candidate | null {
  const { coach, nowMs, progress } = situation;
  if (progress.distanceM < CROWDED_START_DISTANCE_M) return null;
  const marginSec = progress.secondsAhead ?? 0;
  const hasMargin = marginSec >= COMFORTABLE_MARGIN_SEC;
  const hasHeardMargin = nowMs - getSpokenAtMs(coach, 'split') < MS_PER_MINUTE;
  return {
    kind: 'pace_slow',
    fact: joinSentences(
      describePaceDrift(situation, paceSecPerKm),
      hasMargin && !hasHeardMargin && `Still ${spellMargin(marginSec)} ahead overall`,
    ),
    remarkKey: hasMargin || isLateInRace(situation) ? undefined : 'paceSlow',
    cooldownMs: getReminderIntervalMs(coach, 'pace_slow'),
  };
}

/** A runner who is making up lost time hears the pace without being told off. */
function selectFastPaceRemark(situation: Situation): RemarkKey | undefined {
  if (getPlanStanding(situation) === 'behind') return undefined;
  const isFastStart =
    (getRaceFraction(situation) ?? 0) < FAST_START_MAX_FRACTION &&
    getSpokenCount(situation.coach, 'pace_fast') < FAST_START_WARNING_COUNT;
  return isFastStart ? 'fastStart' : 'paceFast';
}

function proposeFastPace(situation: Situation, paceSecPerKm: number): Candidate | null {
  const { coach } = situation;
  if ((getRaceFraction(situation) ?? 0) >= FINISHING_KICK_MIN_FRACTION) return null;
  return {
    kind: 'pace_fast',
    fact: joinSentences(describePaceDrift(situation, paceSecPerKm)),
    remarkKey: selectFastPaceRemark(situation),
    cooldownMs: getReminderIntervalMs(coach, 'pace_fast'),
  };
}

/** Confirms a correction once, after a reminder. */
function proposeSteadyPace({ coach, nowMs, progress, units }: Situation): Candidate | null {
  const trend = coach.paceTrend;
  if (trend?.kind !== 'pace_steady' || !progress.paceSecPerKm) return null;
  if (nowMs - trend.startedAtMs < MIN_STEADY_DURATION_MS) return null;
  const remindedAtMs = getLastPaceReminderAtMs(coach);
  if (nowMs - remindedAtMs > MAX_CORRECTION_DELAY_MS) return null;
  if (remindedAtMs <= getSpokenAtMs(coach, 'pace_steady')) return null;
  return {
    kind: 'pace_steady',
    fact: `Back on pace: ${spellPace(progress.paceSecPerKm, units)}.`,
    remarkKey: 'paceRecovered',
  };
}

export function proposePace(situation: Situation): Candidate | null {
  if (situation.coach.isGoalOutOfReach) return null;
  const drift = findPaceDrift(situation);
  if (!drift) return proposeSteadyPace(situation);
  const propose = drift.kind === 'pace_slow' ? proposeSlowPace : proposeFastPace;
  return propose(situation, drift.paceSecPerKm);
}
