import { listSeeds, measureTurnaroundErrorM } from '../../dev/bench/scenarioAccuracy';
import { getQuantile } from '../../dev/bench/statistics';
import { trackRun } from '../../dev/simulation/trackRun';
import { offsetPosition } from '../../lib/geo';
import { buildCourse, buildLapCourse, buildOutAndBackCourse } from '../../test/fixtures/courses';
import {
  expectNear,
  getMaxPositionErrorM,
  getTransitions,
  simulatePhases,
  STRAIGHT_COURSE,
} from '../../test/fixtures/tracking';

/** Runs at 4 m/s through corners given as [east, north] in meters. */
function simulatePath(...corners: [number, number][]) {
  const { points, distanceM } = buildCourse({ path: corners.map(([x, y]) => ({ x, y })) });
  return simulatePhases([{ speedMps: 4, untilDistM: distanceM }], { points, noiseSigmaM: 3 });
}

describe('course matching', () => {
  it('puts splits and the finish at the course marks when GPS reads 3% long', () => {
    const course = buildCourse({
      path: [
        { x: 0, y: 0 },
        { x: 0, y: 3090 },
      ],
      distanceM: 3000,
    });
    const run = trackRun(simulatePath([0, 0], [0, 3200]), { course });

    expectNear(getTransitions(run, 'split')[0]!.split.durationSec, 1030 / 4, 2);
    expectNear(run.progress.elapsedTimeSec, 3090 / 4, 2);
    expect(run.progress.distanceM).toBe(3000);
  });

  it('stays on course through a 40 m drift', () => {
    const samples = simulatePath([0, 0], [0, 2000]).map((sample) => ({
      ...sample,
      ...offsetPosition(sample, { x: Math.min(sample.trueDistM / 10, 40), y: 0 }),
    }));
    const run = trackRun(samples, { course: STRAIGHT_COURSE });

    expect(getTransitions(run, 'offCourse')).toEqual([]);
    expect(getMaxPositionErrorM(run, samples)).toBeLessThan(15);
  });

  describe.each([
    ['laps', buildLapCourse()],
    ['opposite legs 8 m apart', buildOutAndBackCourse()],
  ])('on a course with %s', (_, course) => {
    const { points, distanceM } = course;

    it.each([
      [3, 25],
      [20, 100],
    ])('keeps the right leg in %s m of noise, within %s m', (noiseSigmaM, maxErrorM) => {
      const samples = simulatePhases([{ speedMps: 4, untilDistM: distanceM }], {
        points,
        noiseSigmaM,
      });

      expect(getMaxPositionErrorM(trackRun(samples, { course }), samples)).toBeLessThan(maxErrorM);
    });

    it.each([2.5, 4, 5])(
      'finds the right leg after 10 min without samples at %s m/s',
      (speedMps) => {
        const phases = [
          { speedMps: 4, untilDistM: 800 },
          { speedMps, durationSec: 600, hasSignal: false },
          { speedMps, durationSec: 15 },
        ];
        const samples = simulatePhases(phases, { points, noiseSigmaM: 3 });

        expectNear(trackRun(samples, { course }).progress.distanceM, samples.at(-1)!.trueDistM, 15);
      },
    );
  });

  it.each([
    ['stop', 0.75],
    ['tunnel', 0.9],
  ] as const)(
    'stays within 150 m in 20 m of noise with a %s 80 m before a turnaround, at quantile %s',
    (obstacle, fraction) => {
      const errorsM = listSeeds(30).map((seed) => measureTurnaroundErrorM(obstacle, -80, seed));

      expect(getQuantile(errorsM, fraction)).toBeLessThan(150);
    },
  );

  it('keeps up in 20 m of noise after a long wait at the start', () => {
    const phases = [
      { speedMps: 0, durationSec: 600, noiseSigmaM: 0 },
      { speedMps: 4, untilDistM: 50, noiseSigmaM: 0 },
      { speedMps: 4, untilDistM: 1000 },
    ];
    const samples = simulatePhases(phases, { startDistM: 10, noiseSigmaM: 20 }).slice(1);
    const run = trackRun(samples, { course: STRAIGHT_COURSE });

    expect(getMaxPositionErrorM(run, samples)).toBeLessThan(100);
  });

  it('follows a turnaround that is 150 m earlier than the route', () => {
    const samples = simulatePath([0, 0], [0, 2346], [8, 2346], [8, 1500]);

    expectNear(trackRun(samples, { course: buildOutAndBackCourse() }).progress.distanceM, 3500, 15);
  });

  it('does not count going back for a dropped glove', () => {
    const samples = simulatePath([0, 0], [0, 1500], [0, 1400], [0, 1800]);

    expectNear(trackRun(samples, { course: buildOutAndBackCourse() }).progress.distanceM, 1800, 15);
  });
});

describe('a changed course', () => {
  const course = buildCourse({ pois: [{ kind: 'turn', distM: 9000 }] });
  const detour = trackRun(
    simulatePath([0, 0], [0, 1200], [300, 1200], [300, 2000], [0, 2000], [0, 4000]),
    { course },
  );
  const inDetour = detour.history[2200 / 4]!;

  it('is reported once on leaving and once on returning', () => {
    expect(detour.transitions.filter(({ type }) => type !== 'split')).toEqual([
      { type: 'offCourse' },
      { type: 'backOnCourse' },
    ]);
  });

  it('is measured by GPS', () => {
    expectNear(inDetour.distanceM, 2200, 30);
  });

  it('has no next turn', () => {
    expect(inDetour).toMatchObject({ isOffCourse: true, isOnRoute: false, nextTurn: null });
  });

  it('is matched again on return', () => {
    expect(detour.progress.isOnRoute).toBe(true);
    expectNear(detour.progress.distanceM, 4000, 15);
  });

  it('never moves the distance backwards', () => {
    const distancesM = detour.history.map(({ distanceM }) => distanceM);

    expect(distancesM).toEqual([...distancesM].sort((a, b) => a - b));
  });

  it('keeps the GPS distance, without turns, on a street that the route reaches 2 km later', () => {
    const { progress } = trackRun(simulatePath([0, 2000], [0, 5000]), { course });

    expect(progress).toMatchObject({ isOffCourse: false, nextTurn: null });
    expectNear(progress.distanceM, 3000, 30);
    expectNear(progress.courseDistanceM, 5000, 15);
  });
});
