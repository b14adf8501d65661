import { parse } from 'date-fns/parse';
import { parseISO } from 'date-fns/parseISO';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { getClamped } from '../../courses/series.js';
import { WEEKDAYS, type DateRule } from '../schemas.js';

const ORDINALS = ['first', 'second', 'third', 'fourth', 'last'];
const NON_LEAP_YEAR = 2001;
/** A race on any other weekday is tied to its calendar day, such as July 4. */
const RECURRING_WEEKDAYS = ['Saturday', 'Sunday', 'Monday'];

function createWeekRule(
  weekday: DateRule['weekday'],
  monthIndex: number,
  weekIndex: number,
): DateRule {
  const lastWeekOffset = getDaysInMonth(new Date(NON_LEAP_YEAR, monthIndex)) - WEEKDAYS.length;
  const day = 1 + Math.min(weekIndex * WEEKDAYS.length, lastWeekOffset);
  return { weekday, onOrAfter: lightFormat(new Date(NON_LEAP_YEAR, monthIndex, day), 'MM-dd') };
}

/** Reads text that starts like "third Monday of April". */
export function parseDateRule(text: string): DateRule | undefined {
  const [ordinal = '', weekdayName, , monthName = ''] = text.split(' ');
  const weekday = WEEKDAYS.find((name) => name === weekdayName);
  const monthIndex = parse(monthName, 'MMMM', 0).getMonth();
  if (!ORDINALS.includes(ordinal) || !weekday || Number.isNaN(monthIndex)) return undefined;
  return createWeekRule(weekday, monthIndex, ORDINALS.indexOf(ordinal));
}

/** Assumes that a race returns on the same weekday of the same week of its month. */
export function inferDateRule(dateText: string): DateRule {
  const date = parseISO(dateText);
  const weekday = getClamped(WEEKDAYS, date.getDay());
  if (!RECURRING_WEEKDAYS.includes(weekday)) return { onOrAfter: lightFormat(date, 'MM-dd') };
  const weekIndex = Math.floor((date.getDate() - 1) / WEEKDAYS.length);
  return createWeekRule(weekday, date.getMonth(), weekIndex);
}
