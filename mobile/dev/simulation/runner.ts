import type { LatLon } from '../../api/types.gen';
import { getPositionAt, type RoutePoint } from '../../engine/course/lookup';
import type { LocationSample } from '../../engine/tracking';
import { interpolatePosition, offsetPosition } from '../../lib/geo';
import { MS_PER_SEC } from '../../lib/units';
import { advanceNoise, createNoise, type GpsNoise } from './noise';

const MIN_REPORTED_ACCURACY_M = 5;
const EXTENSION_BASELINE_M = 40;

/** A simulated runner on a route. Immutable, and plain JSON. */
export interface Runner {
  timestampMs: number;
  distM: number;
  noise: GpsNoise;
}

export interface SimulatedSample extends LocationSample {
  trueDistM: number;
}

export function createRunner(options: {
  timestampMs: number;
  distM?: number;
  seed?: number;
  noiseCorrelationSec?: number;
}): Runner {
  const { timestampMs, distM = 0, seed = 1, noiseCorrelationSec } = options;
  return { timestampMs, distM, noise: createNoise(seed, noiseCorrelationSec) };
}

export function advanceRunner(
  runner: Runner,
  { speedMps, durationSec }: { speedMps: number; durationSec: number },
): Runner {
  return {
    timestampMs: runner.timestampMs + durationSec * MS_PER_SEC,
    distM: runner.distM + speedMps * durationSec,
    noise: advanceNoise(runner.noise, durationSec),
  };
}

export function getRunnerSample(
  runner: Runner,
  points: readonly RoutePoint[],
  noiseSigmaM: number,
): SimulatedSample {
  const error = { x: runner.noise.x * noiseSigmaM, y: runner.noise.y * noiseSigmaM };
  return {
    ...offsetPosition(getExtendedPosition(points, runner.distM), error),
    timestampMs: runner.timestampMs,
    accuracyM: Math.max(noiseSigmaM, MIN_REPORTED_ACCURACY_M),
    trueDistM: runner.distM,
  };
}

/** Before the start and past the finish, the route continues in a straight line. */
function getExtendedPosition(points: readonly RoutePoint[], distM: number): LatLon {
  const lengthM = points.at(-1)?.distM ?? 0;
  if (distM >= 0 && distM <= lengthM) return getPositionAt(points, distM);
  const baselineStartM = distM < 0 ? 0 : lengthM - EXTENSION_BASELINE_M;
  return interpolatePosition(
    getPositionAt(points, baselineStartM),
    getPositionAt(points, baselineStartM + EXTENSION_BASELINE_M),
    (distM - baselineStartM) / EXTENSION_BASELINE_M,
  );
}
