import {
  convertDistance,
  convertPace,
  METERS_PER_FOOT,
  METERS_PER_KM,
  type Units,
} from '../../../lib/units';
import { spellCount, spellDecimal, spellDigitPair, spellInteger } from './numbers';

export const UNIT_NOUNS: Record<Units, string> = { km: 'kilometer', mi: 'mile' };

const METERS_PER_YARD = 3 * METERS_PER_FOOT;
const MAX_MILES_IN_YARDS = 0.2;
const MAX_MILES_IN_TENTHS = 0.95;
const MILE_FRACTION_TOLERANCE = 0.035;
const MILE_FRACTIONS = [
  { miles: 0.25, words: 'a quarter mile' },
  { miles: 0.5, words: 'half a mile' },
  { miles: 0.75, words: 'three quarters of a mile' },
];
const MAX_SPELLED_SECONDS = 100;
const MAX_PRECISE_MARGIN_SEC = 300;
const MARGIN_STEP_SEC = 10;

/** Rounds meters or yards to the precision that GPS supports and a listener can use. */
function roundShortDistance(length: number): number {
  const step = length < 100 ? 10 : 50;
  return Math.max(step, Math.round(length / step) * step);
}

function spellMetricDistance(distanceM: number): string {
  const roundedM = roundShortDistance(distanceM);
  return roundedM < METERS_PER_KM
    ? spellCount(roundedM, 'meter')
    : spellCount(distanceM / METERS_PER_KM, 'kilometer');
}

function spellImperialDistance(distanceM: number): string {
  const miles = convertDistance(distanceM, 'mi');
  if (miles < MAX_MILES_IN_YARDS) {
    return spellCount(roundShortDistance(distanceM / METERS_PER_YARD), 'yard');
  }
  if (miles >= MAX_MILES_IN_TENTHS) return spellCount(miles, 'mile');
  const tenths = Math.round(miles * 10);
  const fraction = MILE_FRACTIONS.find(
    (entry) =>
      Math.abs(entry.miles - miles) < MILE_FRACTION_TOLERANCE || entry.miles * 10 === tenths,
  );
  return fraction?.words ?? `${spellInteger(tenths)} tenths of a mile`;
}

export function spellDistance(distanceM: number, units: Units): string {
  return units === 'km' ? spellMetricDistance(distanceM) : spellImperialDistance(distanceM);
}

/** A point of the course: "mile twenty point three". */
export function spellMarker(distM: number, units: Units): string {
  return `${UNIT_NOUNS[units]} ${spellDecimal(convertDistance(distM, units))}`;
}

/** "three hours five minutes twelve seconds", without the parts that are zero. */
export function spellDuration(durationSec: number): string {
  const totalSec = Math.round(durationSec);
  const parts = [
    { count: Math.floor(totalSec / 3600), noun: 'hour' },
    { count: Math.floor(totalSec / 60) % 60, noun: 'minute' },
    { count: totalSec % 60, noun: 'second' },
  ].filter(({ count }) => count > 0);
  return parts.map(({ count, noun }) => spellCount(count, noun)).join(' ') || 'zero seconds';
}

/** Seconds below 100, otherwise whole minutes: "eight minutes", "three hours forty-nine". */
export function spellRoundedDuration(durationSec: number): string {
  if (durationSec < MAX_SPELLED_SECONDS) return spellCount(Math.round(durationSec), 'second');
  const totalMinutes = Math.round(durationSec / 60);
  const minutes = totalMinutes % 60;
  return totalMinutes > 60 && minutes >= 10
    ? `${spellCount(Math.floor(totalMinutes / 60), 'hour')} ${spellInteger(minutes)}`
    : spellDuration(totalMinutes * 60);
}

/** A difference from the plan: "ninety seconds", "two minutes forty", "twelve minutes". */
export function spellMargin(marginSec: number): string {
  const absoluteSec = Math.abs(marginSec);
  if (absoluteSec < MAX_SPELLED_SECONDS || absoluteSec > MAX_PRECISE_MARGIN_SEC) {
    return spellRoundedDuration(absoluteSec);
  }
  const roundedSec = Math.round(absoluteSec / MARGIN_STEP_SEC) * MARGIN_STEP_SEC;
  return spellDuration(roundedSec).replace(' seconds', '');
}

/** A split or pace as runners say it: "five thirty", "five oh eight", "six minutes". */
export function spellSplitTime(durationSec: number): string {
  const totalSec = Math.round(durationSec);
  const isClockTime = totalSec > 60 && totalSec < 3600 && totalSec % 60 !== 0;
  return isClockTime
    ? spellDigitPair(Math.floor(totalSec / 60), totalSec % 60)
    : spellDuration(totalSec);
}

export function spellPace(paceSecPerKm: number, units: Units): string {
  return `${spellSplitTime(convertPace(paceSecPerKm, units))} per ${UNIT_NOUNS[units]}`;
}
