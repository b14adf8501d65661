import { trackRun } from '../../dev/simulation/trackRun';
import { simulatePhases } from '../../test/fixtures/tracking';

function trackCycles(runDurationsSec: number[], breakSpeedMps = 1.3) {
  const phases = runDurationsSec.flatMap((durationSec) => [
    { speedMps: 3, durationSec },
    { speedMps: breakSpeedMps, durationSec: 40 },
  ]);
  return trackRun(simulatePhases(phases, { noiseSigmaM: 3 })).progress;
}

describe('walking', () => {
  it.each([
    [0.6, 'walking'],
    [1.85, 'walking'],
    [1.95, 'running'],
  ])('classifies %s m/s as %s', (speedMps, expected) => {
    expect(trackRun(simulatePhases([{ speedMps, durationSec: 60 }])).progress.motion).toBe(
      expected,
    );
  });

  it('does not mistake noise for walking', () => {
    const { history } = trackRun(
      simulatePhases([{ speedMps: 2.6, durationSec: 900 }], { noiseSigmaM: 3 }),
    );

    expect(history.slice(20).filter(({ motion }) => motion !== 'running')).toEqual([]);
  });

  it('recognizes a pattern after three regular cycles', () => {
    expect(trackCycles([180, 185, 175]).hasWalkRunPattern).toBe(true);
  });

  it('sees no pattern in two cycles', () => {
    expect(trackCycles([180, 180]).hasWalkRunPattern).toBe(false);
  });

  it('sees no pattern in irregular walk breaks', () => {
    expect(trackCycles([100, 300, 60, 200]).hasWalkRunPattern).toBe(false);
  });

  it('sees no pattern in regular stops', () => {
    expect(trackCycles([120, 120, 120, 120], 0).hasWalkRunPattern).toBe(false);
  });

  it('has a pattern from the start when one is declared', () => {
    expect(trackRun([], { runWalk: { runSec: 240, walkSec: 60 } }).progress.hasWalkRunPattern).toBe(
      true,
    );
  });
});
