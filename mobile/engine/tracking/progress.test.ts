import { trackRun } from '../../dev/simulation/trackRun';
import { buildCourse } from '../../test/fixtures/courses';
import { getTimestampMs, mergeEvents, simulatePhases } from '../../test/fixtures/tracking';

const course = buildCourse({
  pois: [
    { kind: 'water', distM: 300 },
    { kind: 'toilet', distM: 700 },
    { kind: 'turn', distM: 800 },
    { kind: 'aid', distM: 900 },
  ],
  hills: [{ startDistM: 1000, endDistM: 1500, avgGradePct: 5 }],
});
const samples = simulatePhases([{ speedMps: 5, untilDistM: 2000 }]);
const { history } = trackRun(samples, { course });
const getProgressAt = (distM: number) => history[distM / 5]!;

describe('getRunProgress', () => {
  it('gives the distance to the next aid, toilet, turn and hill', () => {
    const { nextAid, nextToilet, nextTurn, nextHill } = getProgressAt(500);
    const distancesM = [nextAid, nextToilet, nextTurn, nextHill].map((next) =>
      Math.round(next!.distanceM),
    );

    expect(distancesM).toEqual([400, 200, 300, 500]);
  });

  it('names the hill that the runner is on', () => {
    expect(getProgressAt(1200)).toMatchObject({
      currentHill: course.hills[0],
      nextHill: null,
      gradePct: 5,
    });
  });

  it.each([
    [990, false],
    [1010, true],
    [1690, true],
    [1710, false],
  ])('at %s m, with a crest at 1,500 m, has hasHillLeniency %s', (distM, expected) => {
    expect(getProgressAt(distM).hasHillLeniency).toBe(expected);
  });

  it('judges nothing without a goal', () => {
    expect(getProgressAt(500)).toMatchObject({ plannedPaceSecPerKm: null, secondsAhead: null });
  });

  it('has no course facts in a Quick Run', () => {
    expect(trackRun(samples).progress).toMatchObject({
      nextHill: null,
      remainingDistanceM: null,
      projection: null,
    });
  });

  it('reports a heart rate for 60 s', () => {
    const run = trackRun(
      mergeEvents(samples, {
        type: 'heartRate',
        timestampMs: getTimestampMs(0),
        heartRateBpm: 152,
      }),
    );

    expect([run.samples[60]!.hr, run.samples[61]!.hr]).toEqual([152, null]);
  });

  it('ignores an impossible heart rate', () => {
    expect(
      trackRun([{ type: 'heartRate', timestampMs: 0, heartRateBpm: 0 }]).progress.heartRateBpm,
    ).toBeNull();
  });

  it('reports a weak signal for scattered fixes of unknown accuracy', () => {
    const scattered = simulatePhases([{ speedMps: 3, durationSec: 90 }], { noiseSigmaM: 20 });

    expect(
      trackRun(scattered.map((sample) => ({ ...sample, accuracyM: null }))).progress.signal,
    ).toBe('weak');
  });
});
