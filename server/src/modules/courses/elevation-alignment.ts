import { getElevationAt } from './elevation.js';
import { getPositionAt, projectToPlane } from './polyline.js';
import type { RoutePoint } from './route.js';
import type { ElevationSample } from './schemas.js';
import { getClamped, listDifferences, listDistances, sumValues } from './series.js';

/** A denser line is a recording, which measures each elevation at its own position. */
const MIN_DRAWN_STEP_M = 25;
/** These two compare the longer half of a line's steps with the shorter half. */
const MIN_STEP_LENGTH_RATIO = 3;
const MAX_STEP_RISE_RATIO = 1.5;

const REVISIT_CELL_SIZE_M = 25;
const MIN_REVISIT_GAP_M = 1000;
/** Fewer revisits can be one road that crosses above another. */
const MIN_REVISIT_COUNT = 10;
const MIN_DECISIVE_ERROR_M = 3;

/** Two distances at which the course is at the same position. */
type Revisit = [firstDistM: number, laterDistM: number];

function sumMagnitudes(values: number[]): number {
  return sumValues(values.map(Math.abs));
}

/** On real ground, a long step changes the elevation more than a short one. */
function isRiseIndependentOfLength(samples: ElevationSample[]): boolean {
  const rises = listDifferences(samples.map(({ eleM }) => eleM));
  const steps = listDifferences(samples.map(({ distM }) => distM))
    .map((lengthM, index) => ({ lengthM, riseM: getClamped(rises, index) }))
    .sort((a, b) => a.lengthM - b.lengthM);
  const getRatio = (field: 'lengthM' | 'riseM'): number => {
    const values = steps.map((step) => step[field]);
    const halfCount = Math.floor(values.length / 2);
    return sumMagnitudes(values.slice(-halfCount)) / sumMagnitudes(values.slice(0, halfCount));
  };
  return getRatio('lengthM') >= MIN_STEP_LENGTH_RATIO && getRatio('riseM') <= MAX_STEP_RISE_RATIO;
}

/** After a moving average, each rise is close to the one before it. */
function isSmoothed(samples: ElevationSample[]): boolean {
  const rises = listDifferences(samples.map(({ eleM }) => eleM));
  return sumMagnitudes(listDifferences(rises)) < sumMagnitudes(rises);
}

function listRevisits(points: RoutePoint[]): Revisit[] {
  const distances = listDistances(getClamped(points, Infinity).distM, REVISIT_CELL_SIZE_M);
  const path = projectToPlane(distances.map((distM) => getPositionAt(points, distM)));
  const firstDistancesByCell = new Map<string, number>();
  return path.flatMap(({ x, y }, index): Revisit[] => {
    const cell = `${Math.round(x / REVISIT_CELL_SIZE_M)},${Math.round(y / REVISIT_CELL_SIZE_M)}`;
    const distM = getClamped(distances, index);
    const firstDistM = firstDistancesByCell.get(cell) ?? distM;
    firstDistancesByCell.set(cell, firstDistM);
    return distM - firstDistM >= MIN_REVISIT_GAP_M ? [[firstDistM, distM]] : [];
  });
}

function measureRevisitErrorM(samples: ElevationSample[], revisits: Revisit[]): number {
  if (revisits.length < MIN_REVISIT_COUNT) return 0;
  const errors = revisits.map(
    ([firstDistM, laterDistM]) =>
      getElevationAt(samples, laterDistM) - getElevationAt(samples, firstDistM),
  );
  return sumMagnitudes(errors) / errors.length;
}

/**
 * Some route editors sample the terrain at even distances, then write the nth value to the nth of
 * their unevenly spaced points, which moves hills by kilometers. This restores the even spacing.
 */
export function alignElevation(
  samples: ElevationSample[],
  points: RoutePoint[],
): ElevationSample[] {
  const stepM = getClamped(points, Infinity).distM / (samples.length - 1);
  if (stepM < MIN_DRAWN_STEP_M || !isRiseIndependentOfLength(samples)) return samples;

  const evenSamples = samples.map(({ eleM }, index) => ({ distM: index * stepM, eleM }));
  const revisits = listRevisits(points);
  const improvementM =
    measureRevisitErrorM(samples, revisits) - measureRevisitErrorM(evenSamples, revisits);
  // Smoothing also makes rises independent of length, so a position passed twice decides first.
  const isMisaligned =
    Math.abs(improvementM) >= MIN_DECISIVE_ERROR_M ? improvementM > 0 : !isSmoothed(samples);
  return isMisaligned ? evenSamples : samples;
}
