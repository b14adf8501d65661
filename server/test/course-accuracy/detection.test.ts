import { describe, expect, it } from 'vitest';
import { detectCorrections } from '../../src/modules/course-accuracy/detection.js';
import { observeRun, sumObservations } from '../../src/modules/course-accuracy/observations.js';
import { mergeRoute } from '../../src/modules/courses/merge-route.js';
import type { TrackSample } from '../../src/modules/runs/schemas.js';
import { buildSampleOutline } from '../support/races.js';
import { ROUTE, SHIFTED_CORNERS, simulateSamples } from './support.js';

const course = mergeRoute(buildSampleOutline(), ROUTE);

function detectInField(runnerCount: number, getSamples: (seed: number) => TrackSample[]) {
  const runs = Array.from({ length: runnerCount }, (_, seed) =>
    observeRun(getSamples(seed), ROUTE),
  );
  return detectCorrections(sumObservations(runs.flat()), course);
}

describe('route offsets', () => {
  const simulateShifted = (seed: number) => simulateSamples(seed, { corners: SHIFTED_CORNERS });

  it('finds a shifted segment in five runs', () => {
    expect(detectInField(5, simulateShifted)).toMatchObject([
      { kind: 'route_offset', startDistM: 3350, endDistM: 3850, runCount: 5 },
    ]);
  });

  it('ignores a shift that only four of five runs share', () => {
    expect(
      detectInField(5, (seed) => (seed < 4 ? simulateShifted(seed) : simulateSamples(seed))),
    ).toEqual([]);
  });

  it('ignores a wrong turn that a minority takes', () => {
    expect(
      detectInField(15, (seed) => (seed < 6 ? simulateShifted(seed) : simulateSamples(seed))),
    ).toEqual([]);
  });

  it('ignores GPS noise and a distance that reads 3% long', () => {
    expect(detectInField(8, (seed) => simulateSamples(seed, { distanceFactor: 1.03 }))).toEqual([]);
  });

  it('ignores a corner where every run loses the signal', () => {
    const simulateTunnel = (seed: number) =>
      simulateSamples(seed).filter(({ distanceM }) => Math.abs(distanceM - 3000) > 300);
    expect(detectInField(8, simulateTunnel)).toEqual([]);
  });
});

describe('walking clusters', () => {
  it('finds a station where a third of the field walks', () => {
    const corrections = detectInField(18, (seed) =>
      simulateSamples(seed, { walksM: seed % 3 ? [] : [4200 + seed] }),
    );
    expect(corrections).toMatchObject([
      { kind: 'aid_station', startDistM: 4200, runCount: 6, observedCount: 18 },
    ]);
  });

  it('ignores a cluster of four walkers', () => {
    expect(
      detectInField(8, (seed) => simulateSamples(seed, { walksM: seed < 4 ? [4200] : [] })),
    ).toEqual([]);
  });

  it.each([
    ['at a listed station', 2550],
    ['on a hill', 1500],
    ['in the crowd at the start', 100],
  ])('ignores walking %s', (_, walkM) => {
    expect(detectInField(8, (seed) => simulateSamples(seed, { walksM: [walkM] }))).toEqual([]);
  });

  it('ignores a field that takes walk breaks everywhere', () => {
    const listBreaks = (seed: number) =>
      Array.from({ length: 16 }, (_, index) => index * 300 + seed * 15);
    expect(
      detectInField(20, (seed) => simulateSamples(seed, { walksM: listBreaks(seed) })),
    ).toEqual([]);
  });
});
