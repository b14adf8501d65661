import { countWaveringTransitions, listSeeds } from '../../dev/bench/scenarioAccuracy';
import { trackRun } from '../../dev/simulation/trackRun';
import {
  getTimestampMs,
  getTransitions,
  mergeEvents,
  simulatePhases,
  STRAIGHT_COURSE,
} from '../../test/fixtures/tracking';

const RUNNING = { speedMps: 3, durationSec: 100 };
const PAUSE = { type: 'pause', timestampMs: getTimestampMs(100) } as const;
const RESUME = { type: 'resume', timestampMs: getTimestampMs(200) } as const;

function simulateStop(durationSec: number) {
  return simulatePhases([RUNNING, { speedMps: 0, durationSec }, RUNNING]);
}

describe('automatic pause', () => {
  it('does not pause for a stop within the 10 s grace period', () => {
    expect(getTransitions(trackRun(simulateStop(10)), 'paused')).toEqual([]);
  });

  it('pauses once the grace period is over', () => {
    expect(trackRun(simulateStop(30)).history[111]).toMatchObject({
      state: 'paused',
      pauseCause: 'auto',
      motion: 'stopped',
      paceSecPerKm: null,
    });
  });

  it.each([
    ['correlated', 30],
    ['uncorrelated', 0.1],
  ])('adds less than 10 m in a 2 min stop with %s noise', (_, noiseCorrelationSec) => {
    for (let seed = 1; seed <= 10; seed++) {
      const phases = [RUNNING, { speedMps: 0, durationSec: 120 }];
      const { history, progress } = trackRun(
        simulatePhases(phases, { noiseSigmaM: 3, noiseCorrelationSec, seed }),
      );

      expect(progress.state).toBe('paused');
      expect(progress.distanceM - history[100]!.distanceM).toBeLessThan(10);
    }
  });

  it('removes the drift gathered in the grace period', () => {
    const run = trackRun(simulatePhases([RUNNING, { speedMps: 0.4, durationSec: 20 }]));

    expect(run.progress.distanceM).toBeCloseTo(300, 0);
  });

  it('ends by itself without losing distance', () => {
    const { progress } = trackRun(simulateStop(90));

    expect(progress.state).toBe('running');
    expect(progress.distanceM).toBeCloseTo(600, 0);
  });

  it('ends when the runner leaves at a slow walk', () => {
    const phases = [
      { speedMps: 0, durationSec: 60 },
      { speedMps: 0.9, durationSec: 70 },
    ];

    expect(trackRun(simulatePhases(phases, { noiseSigmaM: 3 })).progress.state).toBe('running');
  });

  it('dates a resume back to the departure', () => {
    const phases = [RUNNING, { speedMps: 0, durationSec: 60 }, { speedMps: 1, durationSec: 60 }];

    expect(trackRun(simulatePhases(phases)).progress.movingTimeSec).toBe(160);
  });

  it('makes one transition at most while speed wavers in 3 m of noise', () => {
    expect(Math.max(...listSeeds(20).map(countWaveringTransitions))).toBe(1);
  });

  it('makes one transition at most while speed wavers between 0.4 and 0.6 m/s', () => {
    const wavering = Array.from({ length: 20 }, (_, index) => ({
      speedMps: index % 2 ? 0.6 : 0.4,
      durationSec: 15,
    }));

    expect(trackRun(simulatePhases([RUNNING, ...wavering])).transitions).toEqual([
      { type: 'paused', cause: 'auto' },
    ]);
  });

  it('stops moving time but not the race clock', () => {
    const { progress } = trackRun(simulateStop(90), { course: STRAIGHT_COURSE });

    expect(progress).toMatchObject({ elapsedTimeSec: 290, movingTimeSec: 200, timerSec: 290 });
  });

  it('counts a stop against the goal and the projection', () => {
    const { progress } = trackRun(simulateStop(90), {
      course: STRAIGHT_COURSE,
      goalTimeSec: 10_000 / 3,
    });

    expect(progress.secondsAhead).toBeCloseTo(-90, 0);
    expect(progress.projection?.atPaceSec).toBeCloseTo((290 / 600) * 10_000, 0);
  });

  it('shows moving time in a Quick Run', () => {
    expect(trackRun(simulateStop(90)).progress.timerSec).toBe(200);
  });
});

describe('manual pause', () => {
  const samples = simulatePhases([{ speedMps: 3, durationSec: 300 }]);

  it('does not end by itself', () => {
    expect(trackRun(mergeEvents(samples, PAUSE)).progress).toMatchObject({
      state: 'paused',
      pauseCause: 'manual',
    });
  });

  it('reminds a runner who is moving again, once', () => {
    expect(getTransitions(trackRun(mergeEvents(samples, PAUSE)), 'movingWhilePaused')).toHaveLength(
      1,
    );
  });

  it('leaves the ground covered out of a Quick Run', () => {
    expect(trackRun(mergeEvents(samples, PAUSE, RESUME)).progress.distanceM).toBeCloseTo(600, 0);
  });

  it('holds the race distance, then returns to the course position', () => {
    const run = trackRun(mergeEvents(samples, PAUSE, RESUME), { course: STRAIGHT_COURSE });

    expect(run.history[190]!.distanceM).toBeCloseTo(300, 0);
    expect(run.progress.distanceM).toBeCloseTo(900, 0);
  });

  it('replaces an automatic pause and keeps its start', () => {
    const run = trackRun(
      mergeEvents(simulateStop(90), { ...PAUSE, timestampMs: getTimestampMs(150) }),
    );

    expect(run.progress).toMatchObject({ pauseCause: 'manual', movingTimeSec: 100 });
  });
});
