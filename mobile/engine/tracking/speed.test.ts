import {
  listSeeds,
  measurePaceChangeErrorPct,
  measureSteadyPaceErrorsPct,
} from '../../dev/bench/scenarioAccuracy';
import { getErrorPct, getQuantile } from '../../dev/bench/statistics';
import { trackRun } from '../../dev/simulation/trackRun';
import { simulatePhases } from '../../test/fixtures/tracking';

describe('current pace', () => {
  it.each([2.2, 3, 4.5])(
    'is within 5%% of a steady %s m/s for 95%% of the time in 3 m of noise',
    (speedMps) => {
      const errorsPct = measureSteadyPaceErrorsPct(speedMps, 1);

      expect(getQuantile(errorsPct, 0.95)).toBeLessThan(5);
    },
  );

  it.each([2.5, 3.3, 3.8])('follows a change from 3 to %s m/s within 40 s', (speedMps) => {
    const phases = [
      { speedMps: 3, durationSec: 120 },
      { speedMps, durationSec: 40 },
    ];
    const errorsPct = Array.from({ length: 20 }, (_, seed) => {
      const { progress } = trackRun(simulatePhases(phases, { noiseSigmaM: 3, seed }));
      return getErrorPct(progress.paceSecPerKm!, 1000 / speedMps);
    });

    expect(getQuantile(errorsPct, 0.5)).toBeLessThan(5);
  });

  it('is within 5% of a changed pace after 40 s in four runs out of five', () => {
    expect(getQuantile(listSeeds(120).map(measurePaceChangeErrorPct), 0.8)).toBeLessThan(5);
  });

  it('does not drift back after following a change with a clean signal', () => {
    const phases = [
      { speedMps: 3, durationSec: 150 },
      { speedMps: 3.3, durationSec: 150 },
    ];
    const errorsPct = trackRun(simulatePhases(phases))
      .history.slice(195)
      .map(({ paceSecPerKm }) => getErrorPct(paceSecPerKm!, 1000 / 3.3));

    expect(Math.max(...errorsPct)).toBeLessThan(1);
  });

  it('uses the reported speed where there is one', () => {
    const samples = simulatePhases([{ speedMps: 3, durationSec: 60 }]);

    expect(
      trackRun(samples.map((sample) => ({ ...sample, speedMps: 3.2 }))).progress.paceSecPerKm,
    ).toBeCloseTo(312.5);
  });

  it('is unknown in the first seconds', () => {
    expect(
      trackRun(simulatePhases([{ speedMps: 3, durationSec: 4 }])).progress.paceSecPerKm,
    ).toBeNull();
  });

  it('does not include an earlier stop', () => {
    const running = { speedMps: 4, durationSec: 30 };
    const run = trackRun(simulatePhases([running, { speedMps: 0, durationSec: 30 }, running]));

    expect(run.progress.paceSecPerKm).toBeCloseTo(250, 0);
  });
});
