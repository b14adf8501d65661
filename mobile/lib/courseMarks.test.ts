import fc from 'fast-check';
import { formatCourseMarks, parseCourseMarks } from './courseMarks';

const HALF_MARATHON_M = 21_097.5;

function parseMiles(text: string) {
  return parseCourseMarks(text, 'mi', HALF_MARATHON_M);
}

describe('parseCourseMarks', () => {
  it.each([
    ['', ''],
    ['2, 4.5, 6', '2, 4.5, 6'],
    ['2,4,6,', '2, 4, 6'],
    [' 6 2\t4 4 ', '2, 4, 6'],
    ['2-4-6', '2, 4, 6'],
    ['• Mile 2\r\n• Mile 4', '2, 4'],
    ['Water stations at MILES 1½, 3 1/2 & 5.', '1.5, 3.5, 5'],
    ['.5; mi.3; 13.1mi', '0.5, 3, 13.1'],
    ['5K, 10K, 21.1K', '3.1, 6.2, 13.1'],
    ['every 2 miles from mile 2', '2, 4, 6, 8, 10, 12'],
    ['Every three miles', '3, 6, 9, 12'],
    ['every other mile, starting at mile 7', '7, 9, 11, 13'],
    ['Beginning at mile 10, each mile to the finish', '10, 11, 12, 13'],
    ['about every mile and a half until mile 6', '1.5, 3, 4.5, 6'],
    ['every mile 2–5', '2, 3, 4, 5'],
    ['every 5km', '3.1, 6.2, 9.3, 12.4'],
    ['2, 5, then every 4 miles', '2, 5, 9, 13'],
    ['every 4 miles, then every mile after mile 10', '4, 8, 10, 11, 12, 13'],
    ['every 5 miles plus 3', '3, 5, 10'],
  ])('reads %j as miles %j', (text, expected) => {
    const { distancesM, errorMessage } = parseMiles(text);
    expect(errorMessage ?? formatCourseMarks(distancesM, 'mi')).toBe(expected);
  });

  it.each([
    ['2, 14', 'Mile 14 is past the finish at 13.1 mi.'],
    ['2,5; 5', 'Write “2,5” as 2.5 for one stop, or 2, 5 for two.'],
    ['mile 2, 10 km', 'Use miles or kilometers, not both.'],
    ['every mile except 4', "Couldn't read “except”."],
    ['2.4.6', "Couldn't read “2.4.6”."],
    ['every 1-2 miles', 'Give each stop, or one exact spacing.'],
    ['2-12', 'Give each stop, or one exact spacing.'],
    ['every', 'Give each stop, or one exact spacing.'],
    ['every 0 miles', "That's more than 100 stops."],
  ])('refuses %j with its cause', (text, expected) => {
    expect(parseMiles(text).errorMessage).toContain(expected);
  });

  it('puts no stop on the finish line for a rule', () => {
    expect(parseCourseMarks('every 5', 'km', 10_000).distancesM).toEqual([5000]);
  });

  it('returns only positions on the course, whatever is typed', () => {
    const word = fc.constantFrom(
      'every',
      'from',
      'to',
      'mile',
      'km',
      '-',
      ',',
      '0',
      '2',
      '7.5',
      '40',
    );
    fc.assert(
      fc.property(fc.array(word), (words) =>
        parseMiles(words.join(' ')).distancesM.every(
          (distM) => distM >= 0 && distM <= HALF_MARATHON_M,
        ),
      ),
    );
  });
});
