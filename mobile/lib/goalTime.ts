import { getPaceSecPerKm, METERS_PER_KM, SEC_PER_HOUR, SEC_PER_MINUTE } from './units';

const UNIT_DURATIONS_SEC: Record<string, number> = { h: SEC_PER_HOUR, m: SEC_PER_MINUTE, s: 1 };

const TYPICAL_PACE_SEC_PER_KM = 360;
const MIN_PLAUSIBLE_PACE_SEC_PER_KM = 170;
const MAX_PLAUSIBLE_PACE_SEC_PER_KM = 750;
const DEFAULT_GOAL_ROUNDING_SEC = 5 * SEC_PER_MINUTE;

/** One amount of "3h45" or "3 hours 45 minutes". Only the last amount may omit its unit. */
const AMOUNT_PATTERN =
  /(\d+(?:[.,]\d+)?)\s*(?:(h)(?:ours?|rs?)?|(m)(?:inutes?|ins?)?|(s)(?:econds?|ecs?)?|$)/g;
const CLOCK_PATTERN = /^(\d{1,3})[:;.,'’ ] ?([0-5]\d)(?:[:;.,'’ ] ?([0-5]\d))?$/;
const UNSEPARATED_CLOCK_PATTERN = /^(\d{1,2}?)([0-5]\d)([0-5]\d)?$/;

function parseAmounts(text: string): number[] {
  const remainder = text.replace(AMOUNT_PATTERN, '').replace(/and|[\s,:]/g, '');
  if (remainder !== '') return [];

  let totalSec = 0;
  let previousUnitSec = SEC_PER_HOUR * SEC_PER_MINUTE;
  for (const [, amount = '', ...unitLetters] of text.matchAll(AMOUNT_PATTERN)) {
    const unitSec = UNIT_DURATIONS_SEC[unitLetters.join('')] ?? previousUnitSec / SEC_PER_MINUTE;
    if (unitSec >= previousUnitSec || unitSec < 1) return [];
    totalSec += Number(amount.replace(',', '.')) * unitSec;
    previousUnitSec = unitSec;
  }
  return [Math.round(totalSec)];
}

function parseClock(text: string): number[] {
  if (/^\d{1,2}$/.test(text)) return [Number(text) * SEC_PER_HOUR, Number(text) * SEC_PER_MINUTE];

  const match = CLOCK_PATTERN.exec(text) ?? UNSEPARATED_CLOCK_PATTERN.exec(text);
  if (!match) return [];
  const [, first, second, third] = match;
  const leadingValue = Number(first) * SEC_PER_MINUTE + Number(second);
  return third === undefined
    ? [leadingValue * SEC_PER_MINUTE, leadingValue]
    : [leadingValue * SEC_PER_MINUTE + Number(third)];
}

function getTypicalTimeSec(distanceM: number): number {
  return (distanceM / METERS_PER_KM) * TYPICAL_PACE_SEC_PER_KM;
}

/**
 * Returns seconds, or null if `text` is not a duration. Of two readings, the one nearer a typical
 * time for `distanceM` wins: "3:45" is hours and minutes for a marathon, "48:30" is minutes and
 * seconds for a 10K.
 */
export function parseGoalTime(text: string, distanceM: number): number | null {
  const normalizedText = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/^\s*(sub|under)[\s-]*/, '')
    .trim();
  const parseReadings = /[a-z]/.test(normalizedText) ? parseAmounts : parseClock;
  const getDeviation = (durationSec: number): number =>
    Math.abs(Math.log(durationSec / getTypicalTimeSec(distanceM)));

  const readingsSec = parseReadings(normalizedText).filter((durationSec) => durationSec > 0);
  return readingsSec.sort((left, right) => getDeviation(left) - getDeviation(right))[0] ?? null;
}

export function assessGoalTime(
  goalTimeSec: number,
  distanceM: number,
): 'tooFast' | 'plausible' | 'tooSlow' {
  const paceSecPerKm = getPaceSecPerKm(distanceM, goalTimeSec);
  if (paceSecPerKm < MIN_PLAUSIBLE_PACE_SEC_PER_KM) return 'tooFast';
  return paceSecPerKm > MAX_PLAUSIBLE_PACE_SEC_PER_KM ? 'tooSlow' : 'plausible';
}

/** A round mid-pack time, as the starting point for a runner who has set no goal. */
export function getDefaultGoalTimeSec(distanceM: number): number {
  const stepCount = Math.ceil(getTypicalTimeSec(distanceM) / DEFAULT_GOAL_ROUNDING_SEC);
  return stepCount * DEFAULT_GOAL_ROUNDING_SEC;
}
