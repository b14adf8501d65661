import { getPositionAt, type RoutePoint } from '../../engine/course/lookup';
import type { LocationSample } from '../../engine/tracking';
import { createLocalProjection, getDirection, offsetPosition, type Vector } from '../../lib/geo';
import { clamp } from '../../lib/math';
import { METERS_PER_KM } from '../../lib/units';
import { advanceRunner, createRunner, getRunnerSample, type Runner } from '../simulation/runner';
import type { SimulatorControls } from './controls';

const WALKING_SPEED_MPS = 1.4;
const NOISE_SIGMAS_M = { exact: 0, good: 1.5, weak: 22 };
const MAX_DETOUR_OFFSET_M = 250;
const DETOUR_SPEED_FRACTION = 0.7;
const HEADING_BASELINE_M = 25;
const BASE_ALTITUDE_M = 20;
const ALTITUDE_AMPLITUDE_M = 8;
const ALTITUDE_WAVELENGTH_M = 3000;

/** Where the simulated runner is. Plain JSON. */
export interface Motion {
  runner: Runner;
  detour: { direction: Vector; offsetM: number } | null;
}

export function createMotion(timestampMs: number, distM: number): Motion {
  return { runner: createRunner({ timestampMs, distM }), detour: null };
}

export function getSpeedMps({ gait, paceSecPerKm }: SimulatorControls): number {
  return { run: METERS_PER_KM / paceSecPerKm, walk: WALKING_SPEED_MPS, stop: 0 }[gait];
}

function getRightwardDirection(route: RoutePoint[], distM: number): Vector {
  const project = createLocalProjection(getPositionAt(route, distM));
  const ahead = project(getPositionAt(route, distM + HEADING_BASELINE_M));
  const heading = getDirection({ x: 0, y: 0 }, ahead);
  return { x: heading.y, y: -heading.x };
}

export function advanceMotion(
  { runner, detour }: Motion,
  route: RoutePoint[],
  controls: SimulatorControls,
  durationSec: number,
): Motion {
  const stepM = getSpeedMps(controls) * durationSec;
  const previousOffsetM = detour?.offsetM ?? 0;
  const lateralStepM = stepM * DETOUR_SPEED_FRACTION * (controls.isOffCourse ? 1 : -1);
  const offsetM = clamp(previousOffsetM + lateralStepM, 0, MAX_DETOUR_OFFSET_M);
  const forwardStepM = Math.sqrt(stepM ** 2 - (offsetM - previousOffsetM) ** 2);
  const direction = detour?.direction ?? getRightwardDirection(route, runner.distM);
  return {
    runner: advanceRunner(runner, { speedMps: forwardStepM / durationSec, durationSec }),
    detour: offsetM > 0 ? { direction, offsetM } : null,
  };
}

/** Null without a GPS signal. */
export function getMotionSample(
  { runner, detour }: Motion,
  route: RoutePoint[],
  controls: SimulatorControls,
): LocationSample | null {
  if (controls.gps === 'lost') return null;
  const { trueDistM, ...sample } = getRunnerSample(runner, route, NOISE_SIGMAS_M[controls.gps]);
  const { direction, offsetM } = detour ?? { direction: { x: 0, y: 0 }, offsetM: 0 };
  const altitudePhase = (2 * Math.PI * trueDistM) / ALTITUDE_WAVELENGTH_M;
  return {
    ...sample,
    ...offsetPosition(sample, { x: direction.x * offsetM, y: direction.y * offsetM }),
    altitudeM: BASE_ALTITUDE_M + ALTITUDE_AMPLITUDE_M * Math.sin(altitudePhase),
    speedMps: getSpeedMps(controls) || null,
  };
}
