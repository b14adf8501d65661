import {
  CITY_BLOCK_PATH,
  measureSparseErrorPct,
  TRACK_PATH,
} from '../../dev/bench/scenarioAccuracy';
import { measureDistanceErrorPct, simulateNoisyRace } from '../../dev/bench/simulatedAccuracy';
import { trackRun } from '../../dev/simulation/trackRun';
import { buildCourse, buildLapCourse } from '../../test/fixtures/courses';
import { expectNear, simulatePhases } from '../../test/fixtures/tracking';

describe('distance without a route', () => {
  it('does not cut corners', () => {
    const { points } = buildLapCourse();
    const run = trackRun(simulatePhases([{ speedMps: 4, untilDistM: 2000 }], { points }));

    expectNear(run.progress.distanceM, 2000, 10);
  });

  it.each([3, 3.4, 4, 4.5])('keeps each corner while thinning a segment at %f m/s', (speedMps) => {
    // Each side is a whole number of steps, so a sample lies exactly on every corner.
    const path = Array.from({ length: 12 }, (_, index) => ({
      x: Math.floor(index / 2) * 41 * speedMps,
      y: Math.ceil(index / 2) * 47 * speedMps,
    }));
    const { points } = buildCourse({ path });
    const run = trackRun(simulatePhases([{ speedMps, untilDistM: 450 * speedMps }], { points }));

    expectNear(run.progress.distanceM, 450 * speedMps, 1);
  });

  it('measures a turnaround on the spot', () => {
    const samples = simulatePhases([
      { speedMps: 3, untilDistM: 300 },
      { speedMps: -3, untilDistM: 0 },
    ]);

    expect(trackRun(samples).progress.distanceM).toBeCloseTo(600, 0);
  });

  it('measures a long bend within 1%', () => {
    const path = Array.from({ length: 100 }, (_, index) => ({
      x: 100 * Math.cos(index / 10),
      y: 100 * Math.sin(index / 10),
    }));
    const { points } = buildCourse({ path });
    const run = trackRun(simulatePhases([{ speedMps: 3, untilDistM: 900 }], { points }));

    expectNear(run.progress.distanceM, 900, 9);
  });

  it.each([
    ['city blocks', CITY_BLOCK_PATH],
    ['a track', TRACK_PATH],
  ])('measures %s within 1%% from samples 6 s apart', (_, path) => {
    expect(measureSparseErrorPct(path, 6, 1)).toBeLessThan(1);
  });

  it('has less than half the error of summing samples 10 m apart', () => {
    const { engine, baseline } = measureDistanceErrorPct(
      simulateNoisyRace(buildCourse().points, 1),
    );

    expect(engine).toBeLessThan(baseline / 2);
  });
});
