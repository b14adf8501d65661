import { convertPace, MS_PER_MINUTE } from '../../../lib/units';
import { getSustainedTrend } from '../paceTrend';
import { getRaceFraction, getSpokenCount, type Candidate, type Situation } from '../situation';
import { spellPace, spellRoundedDuration } from '../speech/quantities';
import { joinSentences } from '../speech/sentences';
import type { CoachState } from '../state';

const FIRST_REMINDER_INTERVAL_MS = 2 * MS_PER_MINUTE;
const MAX_REMINDER_INTERVAL_MS = 32 * MS_PER_MINUTE;
const FAST_START_MAX_FRACTION = 0.15;
/** From here on there is nothing left to save energy for. */
const FINISHING_KICK_MIN_FRACTION = 0.9;
/** In the pack after the start line, a runner cannot choose to go faster. */
const CROWDED_START_DISTANCE_M = 500;
const COMFORTABLE_MARGIN_SEC = 60;

function getReminderIntervalMs(coach: CoachState, kind: 'pace_slow' | 'pace_fast'): number {
  const intervalMs = FIRST_REMINDER_INTERVAL_MS * 2 ** (getSpokenCount(coach, kind) - 1);
  return Math.min(intervalMs, MAX_REMINDER_INTERVAL_MS);
}

/** "five fifty per kilometer, twenty seconds slower than plan". */
export function describePaceDrift({ progress, units }: Situation, paceSecPerKm: number): string {
  const plannedPaceSecPerKm = progress.plannedPaceSecPerKm ?? paceSecPerKm;
  const driftSec = convertPace(paceSecPerKm - plannedPaceSecPerKm, units);
  const drift = `${spellRoundedDuration(Math.abs(driftSec))} ${driftSec > 0 ? 'slower' : 'faster'}`;
  return `${spellPace(paceSecPerKm, units)}, ${drift} than plan`;
}

function proposeSlowPace(situation: Situation, paceSecPerKm: number): Candidate | null {
  const { coach, progress } = situation;
  if (progress.distanceM < CROWDED_START_DISTANCE_M) return null;
  const marginSec = progress.secondsAhead ?? 0;
  const hasMargin = marginSec >= COMFORTABLE_MARGIN_SEC;
  return {
    kind: 'pace_slow',
    fact: joinSentences(
      describePaceDrift(situation, paceSecPerKm),
      hasMargin && `Still ${spellRoundedDuration(marginSec)} ahead overall`,
    ),
    remarkKey: hasMargin ? undefined : 'paceSlow',
    cooldownMs: getReminderIntervalMs(coach, 'pace_slow'),
  };
}

function proposeFastPace(situation: Situation, paceSecPerKm: number): Candidate | null {
  const { coach } = situation;
  const raceFraction = getRaceFraction(situation) ?? 0;
  if (raceFraction >= FINISHING_KICK_MIN_FRACTION) return null;
  const isFastStart =
    raceFraction < FAST_START_MAX_FRACTION && getSpokenCount(coach, 'pace_fast') < 2;
  return {
    kind: 'pace_fast',
    fact: joinSentences(describePaceDrift(situation, paceSecPerKm)),
    remarkKey: isFastStart ? 'fastStart' : 'paceFast',
    cooldownMs: getReminderIntervalMs(coach, 'pace_fast'),
  };
}

/** Confirms a correction once, after a reminder. */
function proposeSteadyPace({ coach, units }: Situation, paceSecPerKm: number): Candidate | null {
  const { pace_slow = 0, pace_fast = 0, pace_steady = 0 } = coach.spokenAtMs;
  if (Math.max(pace_slow, pace_fast) <= pace_steady) return null;
  return {
    kind: 'pace_steady',
    fact: `Back on pace: ${spellPace(paceSecPerKm, units)}.`,
    remarkKey: 'paceRecovered',
  };
}

const PROPOSERS_BY_TREND = {
  pace_slow: proposeSlowPace,
  pace_fast: proposeFastPace,
  pace_steady: proposeSteadyPace,
};

export function proposePace(situation: Situation): Candidate | null {
  if (situation.coach.isGoalOutOfReach) return null;
  const trend = getSustainedTrend(situation);
  const { paceSecPerKm } = situation.progress;
  return trend && paceSecPerKm ? PROPOSERS_BY_TREND[trend](situation, paceSecPerKm) : null;
}
