import { RouteFileError } from './route-file-error.js';
import { findMinBy } from './series.js';

export const METERS_PER_MILE = 1609.344;
export const MIN_RACE_DISTANCE_M = 1000;
export const MAX_RACE_DISTANCE_M = 170_000;

const STANDARD_DISTANCES_M = [
  5000, 8000, 10_000, 12_000, 15_000, 16_093.4, 20_000, 21_097.5, 25_000, 30_000, 42_195, 50_000,
  80_467.2, 100_000, 160_934.4,
];
const STANDARD_DISTANCE_TOLERANCE = 0.035;
/** Beyond this, a file is another race's route or a part of one, not a measuring error. */
const CERTIFIED_DISTANCE_TOLERANCE = 0.08;

function getRelativeError(measuredM: number, expectedM: number): number {
  return Math.abs(measuredM / expectedM - 1);
}

export function formatLength(lengthM: number): string {
  return `${(lengthM / METERS_PER_MILE).toFixed(1)} mi (${(lengthM / 1000).toFixed(1)} km)`;
}

export function findStandardDistanceM(measuredM: number): number | undefined {
  const matches = STANDARD_DISTANCES_M.filter(
    (distanceM) => getRelativeError(measuredM, distanceM) <= STANDARD_DISTANCE_TOLERANCE,
  );
  return findMinBy(matches, (distanceM) => getRelativeError(measuredM, distanceM));
}

export function matchesCertifiedDistance(measuredM: number, certifiedM: number): boolean {
  return getRelativeError(measuredM, certifiedM) <= CERTIFIED_DISTANCE_TOLERANCE;
}

export function resolveRaceDistanceM(measuredM: number, certifiedM?: number): number {
  const measurement = `This route measures ${formatLength(measuredM)}`;
  if (certifiedM !== undefined && !matchesCertifiedDistance(measuredM, certifiedM)) {
    throw new RouteFileError(`${measurement}, but the race is ${formatLength(certifiedM)}.`);
  }
  const distanceM = certifiedM ?? findStandardDistanceM(measuredM) ?? Math.round(measuredM);
  if (distanceM < MIN_RACE_DISTANCE_M || distanceM > MAX_RACE_DISTANCE_M) {
    const range = `${formatLength(MIN_RACE_DISTANCE_M)} to ${formatLength(MAX_RACE_DISTANCE_M)}`;
    throw new RouteFileError(`${measurement}. A race must be ${range}.`);
  }
  return distanceM;
}

/** Lists the standard distances that a line could be scaled to, then its own length. */
export function listDistanceOptions(measuredM: number): number[] {
  const standardDistances = STANDARD_DISTANCES_M.filter((distanceM) =>
    matchesCertifiedDistance(measuredM, distanceM),
  );
  return [...new Set([...standardDistances, measuredM])];
}
