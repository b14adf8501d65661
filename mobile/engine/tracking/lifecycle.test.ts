import { trackRun } from '../../dev/simulation/trackRun';
import { SEC_PER_HOUR } from '../../lib/units';
import { getTimestampMs, mergeEvents, simulatePhases } from '../../test/fixtures/tracking';

const samples = simulatePhases([{ speedMps: 3, durationSec: 100 }]);
const PAUSE = { type: 'pause', timestampMs: getTimestampMs(100) } as const;

describe('run lifecycle', () => {
  it('records nothing in the corral', () => {
    const run = trackRun(samples, { tapsStart: false });

    expect(run.samples).toEqual([]);
    expect(run.progress).toMatchObject({ state: 'corral', distanceM: 0, elapsedTimeSec: 0 });
  });

  it.each(['pause', 'resume', 'finish'] as const)('ignores %s in the corral', (type) => {
    expect(trackRun([{ type, timestampMs: 0 }], { tapsStart: false }).transitions).toEqual([]);
  });

  it('ignores a second start', () => {
    const run = trackRun(mergeEvents(samples, { type: 'start', timestampMs: getTimestampMs(50) }));

    expect(run.progress.elapsedTimeSec).toBe(100);
  });

  it('finishes from paused', () => {
    const run = trackRun([...samples, PAUSE, { type: 'finish', timestampMs: getTimestampMs(160) }]);

    expect(run.progress).toMatchObject({
      state: 'finished',
      elapsedTimeSec: 160,
      movingTimeSec: 100,
    });
  });

  it('ignores samples after the finish', () => {
    const run = trackRun(mergeEvents(samples, { type: 'finish', timestampMs: getTimestampMs(50) }));

    expect(run.progress.elapsedTimeSec).toBe(50);
    expect(run.progress.distanceM).toBeCloseTo(150, 0);
  });

  it.each([
    ['running', []],
    ['paused', [PAUSE]],
  ])('abandons a %s run after 6 h without samples, as of its last sample', (_, events) => {
    const timestampMs = getTimestampMs(101 + 6 * SEC_PER_HOUR);
    const { progress } = trackRun([...samples, ...events, { type: 'tick', timestampMs }]);

    expect(progress).toMatchObject({ state: 'abandoned', elapsedTimeSec: 100, movingTimeSec: 100 });
    expect(progress.distanceM).toBeCloseTo(300, 0);
  });

  it('keeps a run that has had no samples for exactly 6 h', () => {
    const timestampMs = getTimestampMs(100 + 6 * SEC_PER_HOUR);

    expect(trackRun([...samples, { type: 'tick', timestampMs }]).progress.state).toBe('running');
  });
});
