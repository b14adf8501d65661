import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import {
  convertDistance,
  convertPace,
  METERS_PER_FOOT,
  MS_PER_SEC,
  SEC_PER_DAY,
  SEC_PER_HOUR,
  SEC_PER_MINUTE,
  type Units,
} from './units';

/** A slower pace is standing still, and would not fit the space of a pace. */
const MAX_PACE_SEC_PER_UNIT = 3599;
const PROJECTION_STEP_SEC = 10;

/** Shown in place of a figure that is not known. */
export const UNKNOWN_VALUE = '–';

export const UNIT_NAMES = {
  km: { singular: 'Km', plural: 'Km' },
  mi: { singular: 'Mile', plural: 'Miles' },
} as const;

export const ELEVATION_UNITS = { km: 'm', mi: 'ft' } as const;

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function formatInteger(value: number): string {
  // Adding 0 turns -0 into 0.
  return (Math.round(value) + 0).toLocaleString('en-US');
}

/** "1 stop", "1,200 runs". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are present: "Mar 7 · Los Angeles, CA". */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "26.2". */
export function formatDistanceValue(distanceM: number, units: Units, decimalCount = 1): string {
  return convertDistance(distanceM, units).toFixed(decimalCount);
}

/** "26.2 mi". */
export function formatDistance(distanceM: number, units: Units, decimalCount = 1): string {
  return `${formatDistanceValue(distanceM, units, decimalCount)} ${units}`;
}

/** A position on a course: "Mile 14.7". */
export function formatCourseMark(distM: number, units: Units): string {
  return `${UNIT_NAMES[units].singular} ${formatDistanceValue(distM, units)}`;
}

/** "1,810", in feet for a runner who uses miles. */
export function formatElevationValue(elevationM: number, units: Units): string {
  return formatInteger(units === 'mi' ? elevationM / METERS_PER_FOOT : elevationM);
}

/** "1,810 ft". */
export function formatElevation(elevationM: number, units: Units): string {
  return `${formatElevationValue(elevationM, units)} ${ELEVATION_UNITS[units]}`;
}

/** "8:35" or "1:54:10", to the nearest second. */
export function formatDuration(durationSec: number): string {
  const totalSec = Math.max(0, Math.round(durationSec));
  const hours = Math.floor(totalSec / SEC_PER_HOUR);
  const minutes = Math.floor((totalSec % SEC_PER_HOUR) / SEC_PER_MINUTE);
  const seconds = padTwoDigits(totalSec % SEC_PER_MINUTE);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** "52:20", to the nearest 10 s, so that a projection does not change with every sample. */
export function formatProjectedDuration(durationSec: number): string {
  return formatDuration(Math.round(durationSec / PROJECTION_STEP_SEC) * PROJECTION_STEP_SEC);
}

/** "+0:04", "−0:06" or "0:00". */
export function formatSignedDuration(durationSec: number): string {
  const magnitudeSec = Math.round(Math.abs(durationSec));
  if (magnitudeSec === 0) return formatDuration(0);
  return `${durationSec > 0 ? '+' : '−'}${formatDuration(magnitudeSec)}`;
}

/** "3:49", to the nearest minute, for an estimate. */
export function formatHoursMinutes(durationSec: number): string {
  const roundedSec = Math.round(durationSec / SEC_PER_MINUTE) * SEC_PER_MINUTE;
  const minutes = (roundedSec % SEC_PER_HOUR) / SEC_PER_MINUTE;
  return `${Math.floor(roundedSec / SEC_PER_HOUR)}:${padTwoDigits(minutes)}`;
}

/** "8:35", or "–" when there is no pace. */
export function formatPaceValue(paceSecPerKm: number | null, units: Units): string {
  const paceSecPerUnit = convertPace(paceSecPerKm ?? 0, units);
  const isKnown = paceSecPerUnit > 0 && paceSecPerUnit <= MAX_PACE_SEC_PER_UNIT;
  return isKnown ? formatDuration(paceSecPerUnit) : UNKNOWN_VALUE;
}

/** "8:35 /mi". */
export function formatPace(paceSecPerKm: number | null, units: Units): string {
  return `${formatPaceValue(paceSecPerKm, units)} /${units}`;
}

const DATE_PATTERNS = {
  short: 'MMM d',
  weekday: 'EEE, MMM d',
  full: 'EEE, MMM d, yyyy',
  month: 'MMMM yyyy',
} as const;

/**
 * "Sun, Nov 7". A calendar date such as a race's is the same day in every time zone; an instant is
 * shown in the phone's zone.
 */
export function formatDate(isoDate: string, style: keyof typeof DATE_PATTERNS = 'weekday'): string {
  return format(parseISO(isoDate), DATE_PATTERNS[style]);
}

/** "9:10 AM", in the IANA `timeZone` or else in the phone's. */
export function formatTimeOfDay(instant: string | number, timeZone?: string): string {
  const formatter = new Intl.DateTimeFormat('en-US', {
    hour: 'numeric',
    minute: '2-digit',
    timeZone,
  });
  // ICU versions differ in the kind of space before AM and PM.
  return formatter.format(new Date(instant)).replace(/\s/, ' ');
}

export function splitDuration(durationMs: number): {
  days: number;
  hours: number;
  minutes: number;
} {
  const totalSec = Math.max(0, durationMs / MS_PER_SEC);
  return {
    days: Math.floor(totalSec / SEC_PER_DAY),
    hours: Math.floor((totalSec % SEC_PER_DAY) / SEC_PER_HOUR),
    minutes: Math.floor((totalSec % SEC_PER_HOUR) / SEC_PER_MINUTE),
  };
}

/** "just now", "4 min ago", "2 hr ago" or "3 days ago". */
export function formatTimeAgo(elapsedMs: number): string {
  const { days, hours, minutes } = splitDuration(elapsedMs);
  if (days > 0) return `${formatCount(days, 'day')} ago`;
  if (hours > 0) return `${hours} hr ago`;
  return minutes > 0 ? `${minutes} min ago` : 'just now';
}
