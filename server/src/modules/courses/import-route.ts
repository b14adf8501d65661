import { buildRoute, scaleLine } from './build-route.js';
import { resolveRaceDistanceM } from './distances.js';
import { isSteeperThanRoad } from './elevation.js';
import type { ImportOptions, ImportQuestion } from './import-schemas.js';
import { listCandidateLines, type CandidateLine } from './lines.js';
import { readRouteContent } from './readers/index.js';
import type { Route } from './route.js';
import type { ElevationSample } from './schemas.js';

const METERS_PER_FOOT = 0.3048;
/** The highest ground in the contiguous United States. */
const MAX_PLAUSIBLE_ELEVATION_M = 4421;

interface ImportedRoute {
  route: Route;
  name: string;
  measuredDistanceM: number;
}

export type ImportResult = ImportedRoute | { question: ImportQuestion };

export type RouteImporter = typeof importRoute;

function createLineQuestion(candidates: CandidateLine[]): ImportQuestion {
  const lines = candidates.map(({ id, name, lengthM }) => ({
    id,
    name: name || `Line ${id}`,
    lengthM: Math.round(lengthM),
  }));
  return { kind: 'line', lines };
}

/** Every format specifies meters, so there is a question only when meters look implausible. */
function findElevationUnitQuestion(samples: ElevationSample[]): ImportQuestion | undefined {
  if (samples.length === 0) return undefined;
  const minElevation = Math.round(samples.reduce((min, { eleM }) => Math.min(min, eleM), Infinity));
  const maxElevation = Math.round(
    samples.reduce((max, { eleM }) => Math.max(max, eleM), -Infinity),
  );
  const isPlausible = maxElevation <= MAX_PLAUSIBLE_ELEVATION_M && !isSteeperThanRoad(samples);
  return isPlausible ? undefined : { kind: 'elevationUnit', minElevation, maxElevation };
}

/** Returns the file's route, or the one question that must be answered in options first. */
export async function importRoute(
  bytes: Uint8Array,
  { distanceM, lineId, elevationUnit }: ImportOptions = {},
): Promise<ImportResult> {
  const { lines, waypoints } = await readRouteContent(bytes);
  const candidates = listCandidateLines(lines, distanceM);
  const selected = candidates.find(({ id }) => candidates.length === 1 || id === lineId);
  if (!selected) return { question: createLineQuestion(candidates) };

  const line = scaleLine(selected.positions, resolveRaceDistanceM(selected.lengthM, distanceM));
  const question = elevationUnit ? undefined : findElevationUnitQuestion(line.rawElevation);
  if (question) return { question };

  const unitM = elevationUnit === 'ft' ? METERS_PER_FOOT : 1;
  const rawElevation = line.rawElevation.map(({ distM, eleM }) => ({ distM, eleM: eleM * unitM }));
  return {
    route: buildRoute({ ...line, rawElevation }, waypoints),
    name: selected.name,
    measuredDistanceM: Math.round(selected.lengthM),
  };
}
