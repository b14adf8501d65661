import type { RoutePoint } from '../../engine/course/lookup';
import { advanceRunner, createRunner, getRunnerSample, type SimulatedSample } from './runner';

export const SIMULATION_START_MS = Date.UTC(2026, 3, 20, 14);

/** A stretch at one speed. A negative speed runs the route backwards. */
export type RunPhase = {
  speedMps: number;
  hasSignal?: boolean;
  noiseSigmaM?: number;
} & ({ durationSec: number } | { untilDistM: number });

export interface SimulationOptions {
  points: readonly RoutePoint[];
  phases: readonly RunPhase[];
  startMs?: number;
  startDistM?: number;
  noiseSigmaM?: number;
  noiseCorrelationSec?: number;
  seed?: number;
}

/** One sample at the start, then one for each second that has a signal. */
export function simulateRun(options: SimulationOptions): SimulatedSample[] {
  const { points, phases, noiseSigmaM = 0 } = options;
  let runner = createRunner({
    timestampMs: options.startMs ?? SIMULATION_START_MS,
    distM: options.startDistM,
    seed: options.seed,
    noiseCorrelationSec: options.noiseCorrelationSec,
  });
  const samples = [getRunnerSample(runner, points, noiseSigmaM)];
  for (const phase of phases) {
    const { speedMps, hasSignal = true } = phase;
    const durationSec = getPhaseDurationSec(phase, runner.distM);
    for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec++) {
      runner = advanceRunner(runner, { speedMps, durationSec: 1 });
      if (hasSignal)
        samples.push(getRunnerSample(runner, points, phase.noiseSigmaM ?? noiseSigmaM));
    }
  }
  return samples;
}

function getPhaseDurationSec(phase: RunPhase, startDistM: number): number {
  if ('durationSec' in phase) return phase.durationSec;
  if (phase.speedMps === 0) {
    throw new Error(`speedMps is 0, so untilDistM ${phase.untilDistM} is never reached`);
  }
  return (phase.untilDistM - startDistM) / phase.speedMps;
}
