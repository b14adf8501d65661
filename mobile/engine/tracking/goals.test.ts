import { trackRun } from '../../dev/simulation/trackRun';
import {
  getTimestampMs,
  getTransitions,
  mergeEvents,
  simulatePhases,
  STRAIGHT_COURSE,
} from '../../test/fixtures/tracking';

const samples = simulatePhases([{ speedMps: 4, untilDistM: 3040 }]);

function trackGoalChange(goalTimeSec: number | null) {
  const inputs = mergeEvents(samples, {
    type: 'goalChange',
    timestampMs: getTimestampMs(400),
    goalTimeSec,
  });
  return trackRun(inputs, { course: STRAIGHT_COURSE, goalTimeSec: 2000 });
}

describe('a new goal in mid-race', () => {
  it('plans the remaining distance in the remaining time', () => {
    const { progress } = trackGoalChange(2920);

    expect(progress.goalTimeSec).toBe(2920);
    expect(progress.plannedPaceSecPerKm).toBeCloseTo(300, 1);
  });

  it('forgets the time lost against the earlier goal', () => {
    expect(trackGoalChange(2500).progress.secondsAhead).toBeCloseTo(0, 1);
  });

  it('applies to the splits that begin after it', () => {
    const splits = getTransitions(trackGoalChange(2500), 'split').filter(
      ({ units }) => units === 'km',
    );

    expect(splits.map(({ split }) => split.plannedDurationSec)).toEqual([200, 200, 250]);
  });

  it.each([300, 500, NaN, Infinity])(
    'is ignored at %s s, which cannot be reached',
    (goalTimeSec) => {
      expect(trackGoalChange(goalTimeSec).progress.goalTimeSec).toBe(2000);
    },
  );

  it('can be no goal', () => {
    expect(trackGoalChange(null).progress.secondsAhead).toBeNull();
  });
});
