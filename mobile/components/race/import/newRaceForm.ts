import { addYears } from 'date-fns/addYears';
import { differenceInCalendarYears } from 'date-fns/differenceInCalendarYears';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { startOfDay } from 'date-fns/startOfDay';
import { z } from 'zod';
import type { NewRace } from '../../../api/types.gen';
import { zNewRace } from '../../../api/zod.gen';

const MAX_YEAR_OFFSET = 10;
const PATTERNS_WITH_YEAR = ['yyyy M d', 'M d yy', 'M d yyyy', 'MMMM d yyyy', 'd MMMM yyyy'];
const PATTERNS_WITHOUT_YEAR = ['M d', 'MMMM d', 'd MMMM'];

type NewRaceValues = Omit<NewRace, 'draftId'>;

function normalizeDateText(text: string): string {
  return text
    .toLowerCase()
    .replace(/\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*/, '')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/\bsept\b/, 'sep')
    .replace(/[\s,./-]+/g, ' ')
    .trim();
}

/** Returns an ISO date. Numbers are read month first; without a year, the date is the next one. */
export function parseRaceDate(text: string, nowMs: number): string | undefined {
  const today = startOfDay(nowMs);
  const findDate = (patterns: string[]): Date | undefined =>
    patterns
      .map((pattern) => parse(normalizeDateText(text), pattern, today))
      .find((date) => Math.abs(differenceInCalendarYears(date, today)) <= MAX_YEAR_OFFSET);

  const thisYear = findDate(PATTERNS_WITHOUT_YEAR);
  const date = thisYear
    ? addYears(thisYear, thisYear < today ? 1 : 0)
    : findDate(PATTERNS_WITH_YEAR);
  return date && format(date, 'yyyy-MM-dd');
}

export function createNewRaceSchema(nowMs: number): z.ZodType<NewRaceValues, NewRaceValues> {
  const nameRule = zNewRace.shape.name;
  return z.object({
    name: z
      .string()
      .trim()
      .refine(
        (name) => nameRule.safeParse(name).success,
        `Enter a name of up to ${nameRule.maxLength} characters.`,
      ),
    date: z
      .string()
      .transform((text) => parseRaceDate(text, nowMs))
      .pipe(z.string('Enter a date like Oct 11 or 10/11/2027.')),
  });
}
