import type { ElevationSample } from './schemas.js';
import {
  applyMeanFilter,
  applyMedianFilter,
  getClamped,
  interpolateAt,
  listDifferences,
  listDistances,
  roundTo,
  sumValues,
} from './series.js';

const FILTER_STEP_M = 25;
const PROFILE_STEP_M = 50;
const FILTER_RADIUS_M = 50;
const MAX_FILTER_RADIUS_M = 300;
/** Terrain data has about this much noise; GPS altitude has four times as much. */
const CLEAN_NOISE_M_PER_KM = 2;
const GAIN_HYSTERESIS_M = 1;

/** No road race climbs or drops more steeply than this for a tenth of its length. */
const MAX_SUSTAINED_ROAD_GRADE = 0.12;
const MAX_STEEP_FRACTION = 0.1;
const SUSTAINED_GRADE_LENGTH_M = 200;

const BANK_STEP_M = 0.15 * FILTER_STEP_M;
const MAX_RAVINE_SPAN_M = 500;
const MAX_WATER_SPAN_M = 3000;
const WATER_LEVEL_TOLERANCE_M = 3;

const MAX_LOOP_GAP_M = 500;
const MAX_LOOP_GAP_GRADE = 0.02;
const END_ZONE_M = 500;

interface ElevationProfile {
  elevation: ElevationSample[];
  /** What the filters removed at each distance. */
  noise: ElevationSample[];
}

export function getElevationAt(samples: readonly ElevationSample[], distM: number): number {
  return interpolateAt(samples, distM, ({ eleM }) => eleM);
}

function resampleElevation(samples: readonly ElevationSample[], stepM: number): ElevationSample[] {
  return listDistances(getClamped(samples, Infinity).distM, stepM).map((distM) => ({
    distM,
    eleM: getElevationAt(samples, distM),
  }));
}

function sumGain(elevations: readonly number[]): number {
  let referenceM = elevations[0] ?? 0;
  let gainM = 0;
  for (const eleM of elevations) {
    if (Math.abs(eleM - referenceM) < GAIN_HYSTERESIS_M) continue;
    gainM += Math.max(0, eleM - referenceM);
    referenceM = eleM;
  }
  return gainM;
}

export function sumElevationGain(samples: readonly ElevationSample[]): number {
  return Math.round(sumGain(samples.map((sample) => sample.eleM)));
}

export function isSteeperThanRoad(samples: readonly ElevationSample[]): boolean {
  const rises = listDifferences(
    resampleElevation(samples, SUSTAINED_GRADE_LENGTH_M).map(({ eleM }) => eleM),
  );
  const maxRiseM = MAX_SUSTAINED_ROAD_GRADE * SUSTAINED_GRADE_LENGTH_M;
  const steepCount = rises.filter((riseM) => Math.abs(riseM) > maxRiseM).length;
  return steepCount > rises.length * MAX_STEEP_FRACTION;
}

function interpolateDeck(span: readonly number[]): number[] {
  const riseM = sumValues(listDifferences(span)) / (span.length - 1);
  return span.map((_, index) => getClamped(span, 0) + riseM * index);
}

function isBridgeSpan(span: readonly number[]): boolean {
  const deck = interpolateDeck(span);
  if (span.some((eleM, index) => eleM > getClamped(deck, index) + GAIN_HYSTERESIS_M)) return false;
  if (span.length * FILTER_STEP_M <= MAX_RAVINE_SPAN_M) return true;
  const middleHalf = span.slice(Math.floor(span.length / 4), -Math.floor(span.length / 4));
  return Math.max(...middleHalf) - Math.min(...middleHalf) <= WATER_LEVEL_TOLERANCE_M;
}

/** Terrain data follows the ground under a bridge: down one steep bank and up the other. */
function levelBridges(elevations: readonly number[]): number[] {
  const levelled = [...elevations];
  const rises = listDifferences(elevations);
  const farBankIndexes = rises.flatMap((riseM, index) => (riseM >= BANK_STEP_M ? index + 1 : []));
  rises.forEach((riseM, start) => {
    if (riseM > -BANK_STEP_M || levelled[start] !== elevations[start]) return;
    const span = farBankIndexes
      .filter((end) => end > start && (end - start) * FILTER_STEP_M <= MAX_WATER_SPAN_M)
      .map((end) => elevations.slice(start, end + 1))
      .findLast(isBridgeSpan);
    if (span) levelled.splice(start, span.length, ...interpolateDeck(span));
  });
  return levelled;
}

/**
 * A watch can start on a stale altitude, or finish among tall buildings. The filters cannot move
 * the end values, so everything beyond a jump near either end is flattened.
 */
function removeEndJumps(elevations: readonly number[]): number[] {
  const isJump = listDifferences(elevations).map((riseM) => Math.abs(riseM) > BANK_STEP_M);
  const zoneSize = END_ZONE_M / FILTER_STEP_M;
  const firstIndex = isJump.lastIndexOf(true, zoneSize - 1) + 1;
  const lastIndex = [...isJump, true].indexOf(true, -zoneSize);
  const trusted = elevations.slice(firstIndex, lastIndex + 1);
  return elevations.map((_, index) => getClamped(trusted, index - firstIndex));
}

/** A loop ends at about the height where it starts; any excess is barometer drift. */
function removeDrift(elevations: number[], startToFinishM: number): number[] {
  if (startToFinishM > MAX_LOOP_GAP_M) return elevations;
  const netRiseM = sumValues(listDifferences(elevations));
  const excessM = Math.max(0, Math.abs(netRiseM) - startToFinishM * MAX_LOOP_GAP_GRADE);
  const driftPerStepM = (Math.sign(netRiseM) * excessM) / (elevations.length - 1);
  return elevations.map((eleM, index) => eleM - driftPerStepM * index);
}

function smoothElevations(elevations: readonly number[], radiusM: number): number[] {
  const radius = Math.round(radiusM / FILTER_STEP_M);
  return applyMeanFilter(applyMedianFilter(elevations, radius), radius);
}

/** Noise is the gain that the narrowest filter removes. The filter widens in proportion to it. */
function removeNoise(elevations: readonly number[]): number[] {
  const noiseM = sumGain(elevations) - sumGain(smoothElevations(elevations, FILTER_RADIUS_M));
  const distanceKm = (elevations.length * FILTER_STEP_M) / 1000;
  const radiusM = (noiseM / distanceKm - CLEAN_NOISE_M_PER_KM) * FILTER_RADIUS_M;
  return smoothElevations(
    elevations,
    Math.min(MAX_FILTER_RADIUS_M, Math.max(FILTER_RADIUS_M, radiusM)),
  );
}

/** Turns a file's raw samples, which span the whole course, into an evenly spaced profile. */
export function buildElevationProfile(
  rawSamples: readonly ElevationSample[],
  startToFinishM: number,
): ElevationProfile {
  if (rawSamples.length === 0) return { elevation: [], noise: [] };
  const samples = resampleElevation(rawSamples, FILTER_STEP_M);
  const createSamples = (values: number[]): ElevationSample[] =>
    samples.map(({ distM }, index) => ({ distM, eleM: getClamped(values, index) }));
  const raw = samples.map((sample) => sample.eleM);
  // On a mountain trail, steep banks and short sharp climbs are the course itself.
  const isTrail = isSteeperThanRoad(samples);
  const levelled = isTrail ? raw : levelBridges(raw);
  const filtered = isTrail
    ? smoothElevations(raw, FILTER_RADIUS_M)
    : removeNoise(removeEndJumps(levelled));
  const profile = resampleElevation(
    createSamples(removeDrift(filtered, startToFinishM)),
    PROFILE_STEP_M,
  );
  return {
    elevation: profile.map(({ distM, eleM }) => ({ distM, eleM: roundTo(eleM, 1) })),
    noise: createSamples(levelled.map((eleM, index) => eleM - getClamped(filtered, index))),
  };
}
