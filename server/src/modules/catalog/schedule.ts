import { tz, TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { Race } from '../races/schemas.js';
import { WEEKDAYS, type DateRule, type Schedule } from './schemas.js';

type Edition = Pick<Race, 'date' | 'isDateExpected' | 'startsAt' | 'timeZone'>;

function formatDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

function applyDateRule({ weekday, onOrAfter }: DateRule, year: number): string {
  const earliest = parseISO(`${year}-${onOrAfter}`, { in: tz('UTC') });
  const dayCount = weekday ? WEEKDAYS.indexOf(weekday) - earliest.getDay() : 0;
  return formatDate(addDays(earliest, (dayCount + WEEKDAYS.length) % WEEKDAYS.length));
}

/** A race is annual, so the rule never gives a second edition in the year of the known date. */
function findExpectedDate({ date, rule }: Schedule, today: string): string {
  const year = Math.max(getYear(today), date ? getYear(date) + 1 : 0);
  const expectedDate = applyDateRule(rule, year);
  return expectedDate >= today ? expectedDate : applyDateRule(rule, year + 1);
}

export function getYear(date: string): number {
  return new Date(date).getUTCFullYear();
}

function getStartInstant(date: string, startTime: string, timeZone: string): string {
  return new Date(+parseISO(`${date}T${startTime}`, { in: tz(timeZone) })).toISOString();
}

/** The known date until that day ends in the race's time zone, then the date that the rule gives. */
export function getNextEdition(schedule: Schedule, now: Date): Edition {
  const { startTime, timeZone } = schedule;
  const today = formatDate(new TZDate(now, timeZone));
  const date =
    schedule.date && schedule.date >= today ? schedule.date : findExpectedDate(schedule, today);
  return {
    date,
    isDateExpected: date !== schedule.date,
    startsAt: startTime ? getStartInstant(date, startTime, timeZone) : null,
    timeZone,
  };
}
