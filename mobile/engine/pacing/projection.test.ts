import { trackRun } from '../../dev/simulation/trackRun';
import { HALF_MARATHON_M, MARATHON_M } from '../../lib/units';
import { buildCourse } from '../../test/fixtures/courses';
import { simulatePhases } from '../../test/fixtures/tracking';
import { buildGradeSegments } from '../course/grades';
import { projectFinish } from './projection';

const MARATHON = { raceId: 'test-race', distanceM: MARATHON_M };

/** A race at an average of 340 s/km so far. An exponent above 1 means slowing down. */
function createHistory(distanceM: number, exponent = 1) {
  return {
    distanceM,
    getElapsedSec: (distM: number) => 0.34 * distanceM * (distM / distanceM) ** exponent,
  };
}

describe('projectFinish', () => {
  it('has no projection in the first meters', () => {
    expect(projectFinish(MARATHON, [], createHistory(200))).toBeNull();
  });

  it('holds the average pace for atPaceSec', () => {
    expect(projectFinish(MARATHON, [], createHistory(20_000))?.atPaceSec).toBeCloseTo(
      0.34 * MARATHON_M,
    );
  });

  it('expects a steady marathoner to slow, within a range', () => {
    const { atPaceSec, lowSec, likelySec, highSec } = projectFinish(
      MARATHON,
      [],
      createHistory(20_000),
    )!;

    expect(likelySec).toBeGreaterThan(Math.max(atPaceSec, lowSec));
    expect(likelySec).toBeLessThan(highSec);
  });

  it('projects a later finish for a runner who is already slowing', () => {
    const steady = projectFinish(MARATHON, [], createHistory(30_000))!;
    const slowing = projectFinish(MARATHON, [], createHistory(30_000, 1.05))!;

    expect(slowing.likelySec).toBeGreaterThan(steady.likelySec + 60);
  });

  it('expects less slowing the shorter the race', () => {
    const ratios = [10_000, HALF_MARATHON_M, MARATHON_M].map((distanceM) => {
      const projection = projectFinish(
        { ...MARATHON, distanceM },
        [],
        createHistory(distanceM / 2),
      )!;
      return projection.likelySec / projection.atPaceSec;
    });

    expect(ratios).toEqual([...ratios].sort((a, b) => a - b));
    expect(ratios[0]).toBeLessThan(1.01);
  });

  it('adds the climbs that are still to come', () => {
    const course = buildCourse({ hills: [{ startDistM: 7000, endDistM: 9000, avgGradePct: 5 }] });
    const level = projectFinish(course, [], createHistory(5000))!;
    const hilly = projectFinish(course, buildGradeSegments(course), createHistory(5000))!;

    expect(hilly.likelySec - level.likelySec).toBeCloseTo(100, -1);
  });

  it.each(['test-race', 'boston-marathon'])(
    'moves smoothly through a marathon with raceId %s',
    (raceId) => {
      const course = buildCourse({ raceId, distanceM: MARATHON_M });
      const phases = [
        { speedMps: 4, untilDistM: 25_000 },
        { speedMps: 3.6, untilDistM: MARATHON_M + 50 },
      ];
      const samples = simulatePhases(phases, { points: course.points }).filter(
        (_, index) => index % 10 === 0,
      );
      const { history, progress } = trackRun(samples, { course });
      const timesSec = history.flatMap(({ projection }) => projection?.likelySec ?? []);
      const stepsSec = timesSec
        .slice(1)
        .map((timeSec, index) => Math.abs(timeSec - timesSec[index]!));

      expect(Math.max(...stepsSec)).toBeLessThan(15);
      expect(timesSec.at(-1)).toBe(progress.elapsedTimeSec);
    },
  );
});
