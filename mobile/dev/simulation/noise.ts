import type { Vector } from '../../lib/geo';

const DEFAULT_CORRELATION_SEC = 30;
/** The Park-Miller generator. */
const RANDOM_MODULUS = 2 ** 31 - 1;
const RANDOM_MULTIPLIER = 48_271;

/** GPS error as a first-order Gauss-Markov process with a standard deviation of 1 on each axis. */
export interface GpsNoise extends Vector {
  randomState: number;
  correlationSec: number;
}

export function createNoise(seed: number, correlationSec = DEFAULT_CORRELATION_SEC): GpsNoise {
  const randomState = getNextRandomState((Math.abs(Math.trunc(seed)) % (RANDOM_MODULUS - 1)) + 1);
  return advanceNoise({ x: 0, y: 0, randomState, correlationSec }, Infinity);
}

export function advanceNoise(noise: GpsNoise, durationSec: number): GpsNoise {
  const correlation = Math.exp(-durationSec / noise.correlationSec);
  const first = getNextRandomState(noise.randomState);
  const second = getNextRandomState(first);
  // The Box-Muller transform, scaled to the variance that the decay removes.
  const radius = Math.sqrt(-2 * Math.log(first / RANDOM_MODULUS) * (1 - correlation ** 2));
  const angle = (2 * Math.PI * second) / RANDOM_MODULUS;
  return {
    x: noise.x * correlation + radius * Math.cos(angle),
    y: noise.y * correlation + radius * Math.sin(angle),
    randomState: second,
    correlationSec: noise.correlationSec,
  };
}

function getNextRandomState(state: number): number {
  return (state * RANDOM_MULTIPLIER) % RANDOM_MODULUS;
}
