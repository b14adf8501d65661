import { trackRun } from '../../dev/simulation/trackRun';
import { offsetPosition } from '../../lib/geo';
import { expectNear, getTimestampMs, simulatePhases } from '../../test/fixtures/tracking';
import { type LocationSample, sortSamples } from '.';

const samples = simulatePhases([{ speedMps: 3, durationSec: 100 }]);

function moveEast(sample: LocationSample, x: number) {
  return { ...sample, ...offsetPosition(sample, { x, y: 0 }) };
}

describe('sample filter', () => {
  it('discards a sample with accuracyM above 30', () => {
    expect(trackRun([{ ...samples[0]!, accuracyM: 30.1 }]).samples).toEqual([]);
  });

  it.each([30, null])('accepts a sample with accuracyM %s', (accuracyM) => {
    expect(trackRun([{ ...samples[0]!, accuracyM }]).samples).toHaveLength(1);
  });

  it('discards a jump of more than 12 m/s', () => {
    const run = trackRun(
      samples.map((sample, index) => (index === 50 ? moveEast(sample, 13) : sample)),
    );

    expect(run.samples).toHaveLength(samples.length - 1);
    expect(run.progress.distanceM).toBeCloseTo(300, 0);
  });

  it('re-anchors on the third consistent sample after a first sample that is far off', () => {
    const run = trackRun([moveEast(samples[0]!, 2000), ...samples.slice(1)]);

    expect(run.samples[1]!.timestampMs).toBe(getTimestampMs(3));
    expectNear(run.progress.distanceM, 300, 10);
  });

  it('credits running but not the jump when it re-anchors in mid-run', () => {
    const run = trackRun(
      samples.map((sample, index) => (index >= 50 ? moveEast(sample, 500) : sample)),
    );

    expectNear(run.progress.distanceM, 300, 1);
  });

  it('does not measure travel at a steady 20 m/s', () => {
    const { progress } = trackRun(
      simulatePhases([
        { speedMps: 3, durationSec: 100 },
        { speedMps: 20, durationSec: 200 },
      ]),
    );

    expect(progress.distanceM).toBeCloseTo(300, 0);
  });

  it('discards a cached sample from before the start', () => {
    const cached = { ...moveEast(samples[0]!, 2000), timestampMs: getTimestampMs(-3600) };
    const run = trackRun([{ type: 'start', timestampMs: getTimestampMs(0) }, cached, ...samples]);

    expect(run.progress.distanceM).toBeCloseTo(300, 0);
  });

  it('does not measure from a stale sample received in the corral', () => {
    const stale = { ...moveEast(samples[0]!, 2000), timestampMs: getTimestampMs(-3600) };
    const start = { type: 'start', timestampMs: getTimestampMs(0) } as const;
    const run = trackRun([stale, start, ...samples], { tapsStart: false });

    expect(run.progress.distanceM).toBeCloseTo(300, 0);
  });

  it('gives the same run for a reversed batch with duplicates', () => {
    const batch = [...samples, ...samples].reverse();

    expect(trackRun(sortSamples(batch)).state).toEqual(trackRun(samples).state);
  });

  it('ignores a batch that is delivered again later', () => {
    expect(trackRun([...samples, ...samples.slice(20, 40)]).state).toEqual(trackRun(samples).state);
  });

  it('accepts a sample that is older than the previous tick', () => {
    const run = trackRun([
      samples[0]!,
      { type: 'tick', timestampMs: getTimestampMs(3) },
      samples[1]!,
    ]);

    expect(run.samples).toHaveLength(2);
  });
});
