import { getSum } from '../../lib/math';
import { MARATHON_M } from '../../lib/units';
import { buildCourse, buildOutlineCourse } from '../../test/fixtures/courses';
import { getPlanRows } from './planRows';

const hills = [{ startDistM: 2000, endDistM: 3000, avgGradePct: 4.5 }];
const EVEN = { goalTimeSec: 3000, pacingStrategy: 'even' } as const;

describe('getPlanRows', () => {
  it('plans goal ÷ distance where no climb reaches 3%', () => {
    const course = buildCourse({ hills: [{ ...hills[0]!, avgGradePct: 2.9 }] });

    expect(getPlanRows(course, EVEN, 'km').map(({ durationSec }) => durationSec)).toEqual(
      Array(10).fill(300),
    );
  });

  it.each([
    ['hills and elevation', buildCourse({ hills })],
    ['only elevation', { ...buildCourse({ hills }), hills: [] }],
    ['only hills', buildOutlineCourse({ hills })],
  ])(
    'adds 10 s/km for each percent of a climb and recovers it elsewhere, given %s',
    (_, course) => {
      const durationsSec = getPlanRows(course, EVEN, 'km').map(({ durationSec }) => durationSec);

      expect(durationsSec).toEqual([295, 295, 345, 295, 295, 295, 295, 295, 295, 295]);
    },
  );

  it.each([
    ['even', 'km', 43],
    ['negative', 'mi', 27],
  ] as const)('sums to the goal for the %s strategy in %s', (pacingStrategy, units, rowCount) => {
    const rows = getPlanRows(
      buildCourse({ distanceM: MARATHON_M, hills }),
      { goalTimeSec: 14_399, pacingStrategy },
      units,
    );

    expect(rows).toHaveLength(rowCount);
    expect(getSum(rows.map(({ durationSec }) => durationSec))).toBe(14_399);
  });

  it('makes the second half 1.5% faster for a negative split', () => {
    const rows = getPlanRows(buildCourse(), { ...EVEN, pacingStrategy: 'negative' }, 'km');

    expect(rows[4]!.elapsedSec).toBe(1511);
  });

  it('keeps every pace possible on a course that is nearly all climb', () => {
    const course = buildCourse({
      hills: [{ startDistM: 1000, endDistM: 10_000, avgGradePct: 10 }],
    });
    const rows = getPlanRows(course, { ...EVEN, goalTimeSec: 5000 }, 'km');

    expect(rows[0]!.durationSec).toBeGreaterThan(330);
    expect(rows.at(-1)!.elapsedSec).toBe(5000);
  });

  it('gives the elevation change of each row', () => {
    expect(getPlanRows(buildCourse({ hills }), EVEN, 'km')[2]!.elevationChangeM).toBeCloseTo(45);
  });
});
