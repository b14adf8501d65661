import type { RunPhase } from '../../dev/simulation/simulateRun';
import { trackRun } from '../../dev/simulation/trackRun';
import { getDistanceM } from '../../lib/geo';
import { buildCourse, buildLapCourse, buildOutlineCourse } from '../../test/fixtures/courses';
import {
  expectNear,
  getTimestampMs,
  getTransitions,
  mergeEvents,
  simulatePhases,
} from '../../test/fixtures/tracking';
import { buildRunSummary } from '../summary';

const course = buildCourse({ distanceM: 3000 });
const IN_CORRAL = { course, tapsStart: false };

describe('start line', () => {
  it('gives the distance to the line in the corral', () => {
    const run = trackRun(simulatePhases([], { startDistM: -120 }), IN_CORRAL);

    expect(run.progress.distanceToStartM).toBeCloseTo(120, 0);
  });

  it('starts the run at the time of a forward crossing', () => {
    const run = trackRun(
      simulatePhases([{ speedMps: 3, durationSec: 40 }], { startDistM: -60 }),
      IN_CORRAL,
    );

    expect(run.transitions).toEqual([{ type: 'started', cause: 'startLine' }]);
    expect(run.progress.startedAtMs).toBe(getTimestampMs(20));
    expect(run.progress.distanceM).toBeCloseTo(60, 0);
  });

  it('does not start at a backward crossing', () => {
    const samples = simulatePhases([{ speedMps: -3, durationSec: 40 }], { startDistM: 60 });

    expect(trackRun(samples, IN_CORRAL).progress.state).toBe('corral');
  });

  it('does not start from GPS drift on the line', () => {
    const samples = simulatePhases([{ speedMps: 0, durationSec: 900 }], {
      startDistM: -1,
      noiseSigmaM: 3,
    });

    expect(trackRun(samples, IN_CORRAL).progress.state).toBe('corral');
  });

  it('does not start on a parallel street', () => {
    const { points } = buildCourse({
      path: [
        { x: 120, y: -100 },
        { x: 120, y: 500 },
      ],
    });

    expect(
      trackRun(simulatePhases([{ speedMps: 3, durationSec: 90 }], { points }), IN_CORRAL).progress
        .state,
    ).toBe('corral');
  });

  it('restarts the clock after a warm-up across the line', () => {
    const phases = [
      { speedMps: 4, untilDistM: 800 },
      { speedMps: -4, untilDistM: -400 },
      { speedMps: 0, durationSec: 100 },
      { speedMps: 4, untilDistM: 200 },
    ];
    const run = trackRun(simulatePhases(phases, { startDistM: -40 }), IN_CORRAL);

    expect(getTransitions(run, 'restarted')).toHaveLength(1);
    expect(run.progress.elapsedTimeSec).toBeCloseTo(50, 0);
    expect(run.progress.distanceM).toBeCloseTo(200, 0);
  });

  it('restarts the clock, with no off-course notice, when Start was tapped early', () => {
    const run = trackRun(simulatePhases([{ speedMps: 2, untilDistM: 100 }], { startDistM: -600 }), {
      course,
    });

    expect(run.transitions).toEqual([{ type: 'restarted' }]);
    expect(run.progress.elapsedTimeSec).toBeCloseTo(50, 0);
  });

  it('keeps the clock when Start is tapped at the line', () => {
    expect(
      trackRun(simulatePhases([{ speedMps: 3, durationSec: 30 }], { startDistM: -3 }), { course })
        .transitions,
    ).toEqual([]);
  });

  it('does not restart after 1 km of progress', () => {
    const samples = simulatePhases([
      { speedMps: 5, untilDistM: 1100 },
      { speedMps: -5, untilDistM: -50 },
      { speedMps: 5, untilDistM: 100 },
    ]);

    expect(getTransitions(trackRun(samples, { course }), 'restarted')).toEqual([]);
  });

  it('does not restart on a route that opens with a short lap', () => {
    const corners = [
      [0, 0],
      [0, 100],
      [100, 100],
      [100, -100],
      [0, -100],
      [0, 2000],
    ] as const;
    const lapCourse = buildCourse({ path: corners.map(([x, y]) => ({ x, y })) });
    const samples = simulatePhases([{ speedMps: 4, untilDistM: 800 }], {
      points: lapCourse.points,
    });

    expect(getTransitions(trackRun(samples, { course: lapCourse }), 'restarted')).toEqual([]);
  });
});

describe('finish line', () => {
  const pastTheFinish = simulatePhases([{ speedMps: 4, untilDistM: 3100 }]);

  it.each([
    ['route', course],
    ['outline', buildOutlineCourse({ distanceM: 3000 })],
  ])('finishes at the line of a course with %s geometry', (_, finishCourse) => {
    const run = trackRun(pastTheFinish, { course: finishCourse });

    expect(getTransitions(run, 'finished')).toEqual([
      { type: 'finished', cause: 'finishLine', isComplete: true },
    ]);
    expect(run.progress.distanceM).toBe(3000);
    expectNear(run.progress.elapsedTimeSec, 750, 0.5);
  });

  describe('after a stretch off course', () => {
    /** Runs around the opposite corner of a square at 5 m/s, then `afterLine` beyond the finish. */
    function trackDetour(offCourseM: number, afterLine: RunPhase[]) {
      const sideM = offCourseM / 2;
      const buildPath = (corner: { x: number; y: number }) => [
        { x: 0, y: -500 },
        { x: 0, y: 0 },
        corner,
        { x: sideM, y: sideM },
        { x: sideM + 1000, y: sideM },
      ];
      const { points, distanceM } = buildCourse({ path: buildPath({ x: sideM, y: 0 }) });
      const phases = [{ speedMps: 5, untilDistM: distanceM }, ...afterLine];
      return trackRun(simulatePhases(phases, { points }), {
        course: buildCourse({ path: buildPath({ x: 0, y: sideM }) }),
      });
    }
    const RUNNING_ON = { speedMps: 5, durationSec: 70 };
    const WALKING = { speedMps: 1.3, durationSec: 70 };
    const STANDING = { speedMps: 0, durationSec: 20 };

    it.each([
      [1000, 'finished'],
      [6000, 'running'],
    ])('of %s m, is %s when the runner runs on beyond the line', (offCourseM, expectedState) => {
      expect(trackDetour(offCourseM, [RUNNING_ON]).progress).toMatchObject({
        state: expectedState,
        isComplete: true,
      });
    });

    it.each([
      ['walks', WALKING],
      ['stops', STANDING],
    ])('of 6,000 m, finishes at the time of the crossing when the runner %s', (_, phase) => {
      const { progress } = trackDetour(6000, [phase]);

      expect(progress).toMatchObject({ state: 'finished', distanceM: 7500 });
      expectNear(progress.elapsedTimeSec, 1500, 1);
    });

    it('of 6,000 m, does not finish at a stop far beyond the line', () => {
      expect(trackDetour(6000, [RUNNING_ON, STANDING]).progress.state).toBe('paused');
    });

    it('of 6,000 m, leaves the walk beyond the line out of the summary', () => {
      const run = trackDetour(6000, [WALKING]);
      const { route } = buildRunSummary(run);

      expect(getDistanceM(route.at(-1)!, run.context.course!.points.at(-1)!)).toBeLessThan(10);
    });
  });

  it('does not finish when an earlier lap passes the line', () => {
    const lapCourse = buildLapCourse();
    const samples = simulatePhases([{ speedMps: 5, untilDistM: 4200 }], {
      points: lapCourse.points,
    });

    expect(trackRun(samples, { course: lapCourse }).progress.state).toBe('running');
  });

  it.each([
    [2920, false],
    [2960, true],
  ])(
    'sets isComplete for a race ended by hand at %s of 3,000 m to %s',
    (untilDistM, isComplete) => {
      const finish = { type: 'finish', timestampMs: getTimestampMs(untilDistM / 4) } as const;
      const run = trackRun(mergeEvents(pastTheFinish, finish), { course });

      expect(run.progress).toMatchObject({ state: 'finished', isComplete });
    },
  );
});
