import { tokenizeCourseMarks } from './courseMarkTokens';
import { formatDistance, UNIT_NAMES } from './format';
import { roundTo } from './math';
import { convertDistance, METERS_PER_UNIT, type Units } from './units';

const MAX_MARK_COUNT = 100;
/** A finish of 21.0975 km is written as 21.1. */
const ROUNDING_TOLERANCE = 0.05;
const EXAMPLES = 'Try “2, 4.5, 6” or “every 2 miles from mile 2”.';

const NUMBER = /^\d*\.?\d+$/;
const KEYWORDS = ['mi', 'km', 'every', 'from', 'to', '-'];
const DECIMAL_COMMA = /(?:^|\d[;\s]+)(\d+,\d)(?:[;\s]+\d|$)/;
/** "from 2 to 20 every 2", "every 2 from 2 to 20" with from and to optional, or "4.5". */
const CLAUSE =
  /(?:from ([\d.]+) (?:to ([\d.]+) )?)?every ([\d.]+) (?:from ([\d.]+) )?(?:to ([\d.]+) )?|([\d.]+) /g;

export interface ParsedMarks {
  /** Sorted and unique. Empty when there is an error. */
  distancesM: number[];
  errorMessage?: string;
}

interface Clause {
  start: number | undefined;
  end: number | undefined;
  interval: number;
}

class MarksError extends Error {}

function assertUnambiguous(text: string, tokens: string[]): void {
  const unknownWord = tokens.find((token) => !NUMBER.test(token) && !KEYWORDS.includes(token));
  if (unknownWord) throw new MarksError(`Couldn't read “${unknownWord}”. ${EXAMPLES}`);
  if (tokens.includes('mi') && tokens.includes('km')) {
    throw new MarksError('Use miles or kilometers, not both.');
  }
  const [, pair] = DECIMAL_COMMA.exec(text) ?? [];
  if (pair && pair !== text) {
    throw new MarksError(
      `Write “${pair}” as ${pair.replace(',', '.')} for one stop, or ${pair.replace(',', ', ')} for two.`,
    );
  }
}

/** A dash is a range in a rule, and a separator in a list such as "2-4-6". */
function joinTokens(tokens: string[]): string {
  const isDashedList =
    !tokens.includes('every') && tokens.filter((token) => token === '-').length > 1;
  return `${tokens.join(' ')} `
    .replace(/- /g, isDashedList ? '' : 'to ')
    .replace(/(every \S+) to (\S+ (mi|km))/g, '$1 - $2')
    .replace(/(mi|km) /g, '')
    .replace(/(every \S+) ([\d.]+ to)/g, '$1 from $2');
}

function parseOptionalNumber(text: string | undefined): number | undefined {
  return text === undefined ? undefined : Number(text);
}

function parseClauses(tokens: string[]): Clause[] {
  const text = joinTokens(tokens);
  if (text.replace(CLAUSE, '').trim() !== '') {
    throw new MarksError(`Give each stop, or one exact spacing. ${EXAMPLES}`);
  }
  return [...text.matchAll(CLAUSE)].map(
    ([, leadingStart, leadingEnd, interval, start, end, mark]) => ({
      start: parseOptionalNumber(mark ?? leadingStart ?? start),
      end: parseOptionalNumber(mark ?? leadingEnd ?? end),
      interval: Number(interval ?? 1),
    }),
  );
}

/** A rule continues from the previous mark, and ends where the next rule starts or at the finish. */
function expandClauses(clauses: Clause[], finish: number): number[] {
  const marks: number[] = [];
  clauses.forEach(({ start, end, interval }, index) => {
    const next = clauses[index + 1];
    const nextRuleStart = next?.start === next?.end ? undefined : next?.start;
    const last = end ?? (nextRuleStart ?? finish) - 2 * ROUNDING_TOLERANCE;
    const first = start ?? (marks.at(-1) ?? 0) + interval;
    const count = Math.max(1, Math.floor((last + ROUNDING_TOLERANCE - first) / interval) + 1);
    if (interval === 0 || marks.length + count > MAX_MARK_COUNT) {
      throw new MarksError(`That's more than ${MAX_MARK_COUNT} stops.`);
    }
    marks.push(...Array.from({ length: count }, (_, step) => first + step * interval));
  });
  return marks;
}

function readDistances(text: string, defaultUnits: Units, raceDistanceM: number): number[] {
  const tokens = tokenizeCourseMarks(text);
  assertUnambiguous(text, tokens);
  const units = tokens.find((token) => token === 'mi' || token === 'km') ?? defaultUnits;
  const finish = convertDistance(raceDistanceM, units);
  const marks = expandClauses(parseClauses(tokens), finish);
  const lateMark = marks.find((mark) => mark > finish + ROUNDING_TOLERANCE);
  if (lateMark !== undefined) {
    throw new MarksError(
      `${UNIT_NAMES[units].singular} ${roundTo(lateMark, 2)} is past the finish at ${formatDistance(raceDistanceM, units)}.`,
    );
  }
  const distancesM = marks.map((mark) =>
    Math.min(Math.round(mark * METERS_PER_UNIT[units]), raceDistanceM),
  );
  return [...new Set(distancesM)].sort((a, b) => a - b);
}

/** Reads positions as a race guide gives them: "2, 4.5, 6" or "every 2 miles from mile 2". */
export function parseCourseMarks(
  text: string,
  defaultUnits: Units,
  raceDistanceM: number,
): ParsedMarks {
  try {
    return { distancesM: readDistances(text.trim(), defaultUnits, raceDistanceM) };
  } catch (error) {
    if (error instanceof MarksError) return { distancesM: [], errorMessage: error.message };
    throw error;
  }
}

/** "2, 4.5, 6". */
export function formatCourseMarks(distancesM: number[], units: Units): string {
  return distancesM.map((distM) => roundTo(convertDistance(distM, units), 1)).join(', ');
}
