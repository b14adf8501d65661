import { coachRun, runUntil } from '../../../test/coachRun';
import { buildCourse } from '../../../test/fixtures/courses';

const walk = { speedMps: 1.4, durationSec: 90 };
const phases = [runUntil(1200), walk, runUntil(1500)];

describe('walk remarks', () => {
  it('encourages a runner once during an unplanned walk', () => {
    const run = coachRun({
      course: buildCourse(),
      goalTimeSec: 3000,
      phases: [runUntil(1200), { ...walk, durationSec: 900 }],
    });

    expect(run.getTexts('walk')).toHaveLength(1);
  });

  it.each([
    ['at an aid station', { course: buildCourse({ pois: [{ kind: 'water', distM: 1220 }] }) }],
    [
      '300 m from a station that is only expected',
      { course: buildCourse({ aidStatus: 'expected', pois: [{ kind: 'water', distM: 980 }] }) },
    ],
    [
      'on a climb',
      { course: buildCourse({ hills: [{ startDistM: 1100, endDistM: 1500, avgGradePct: 5 }] }) },
    ],
    ['when run/walk was declared', { runWalk: { runSec: 360, walkSec: 90 } }],
    ['when the target pace is near a walk', { course: buildCourse(), goalTimeSec: 5000 }],
  ])('makes no remark %s', (_situation, options) => {
    expect(coachRun({ ...options, phases }).getTexts('walk')).toEqual([]);
  });

  it('stops remarking from the third regular cycle', () => {
    const cycle = [{ speedMps: 3.3, durationSec: 480 }, walk];
    const run = coachRun({ phases: Array.from({ length: 5 }, () => cycle).flat() });

    expect(run.getTexts('walk')).toHaveLength(2);
  });
});
