import { findPasses, getDistanceM, type Pass } from '../../courses/polyline.js';
import type { Route } from '../../courses/route.js';
import { findMinBy, roundTo, sortByDistance } from '../../courses/series.js';
import { getBounds } from '../../nearby/bounds.js';
import type { GridIndex } from '../../nearby/grid-index.js';
import { isNotable, NOTABILITY_BY_TYPE, type Landmark } from '../../nearby/landmark-file.js';
import { classifyListing } from '../../nearby/register-names.js';
import type { CatalogEntry, CatalogLandmark } from '../schemas.js';
import { EXCLUDED_LISTING_TITLES } from './exclusions.js';

const REGISTER_ORIGIN = {
  source: 'National Register of Historic Places, through Historic Places Atlas',
  year: 2026,
};
/** A written landmark can be a stadium or a lake, whose center is far from the road beside it. */
const MAX_WRITTEN_OFFSET_M = 500;
const MAX_REGISTER_OFFSET_M = 200;
const MIN_REGISTER_SPACING_M = 1200;
const SAME_ROAD_TOLERANCE_M = 40;
const COORDINATE_DECIMAL_COUNT = 4;

/** Moves each landmark to the route's nearest pass of it. Throws if the route does not pass it. */
export function positionLandmarks(
  layer: CatalogEntry['landmarks'],
  route: Route,
): CatalogEntry['landmarks'] {
  if (!layer) return undefined;
  const items = layer.items.map((landmark) => {
    const passes = findPasses(route.points, landmark, MAX_WRITTEN_OFFSET_M);
    const pass = findMinBy(passes, ({ distM }) => Math.abs(distM - landmark.distM));
    if (!pass) {
      throw new Error(
        `landmark "${landmark.title}" is over ${MAX_WRITTEN_OFFSET_M} m from the route`,
      );
    }
    return { ...landmark, distM: Math.min(pass.distM, route.distanceM) };
  });
  return { ...layer, items: sortByDistance(items) };
}

function findFirstClosePass(route: Route, landmark: Landmark): Pass | undefined {
  const passes = findPasses(route.points, landmark, MAX_REGISTER_OFFSET_M);
  const minOffsetM = Math.min(...passes.map(({ offsetM }) => offsetM));
  return passes.find(({ offsetM }) => offsetM <= minOffsetM + SAME_ROAD_TOLERANCE_M);
}

/** Most notable first, then closest to the road. */
function listCandidates(register: GridIndex<Landmark>, route: Route): CatalogLandmark[] {
  return register
    .listPlaces(getBounds(route.points, MAX_REGISTER_OFFSET_M))
    .filter(isNotable)
    .filter(
      ({ title }) => classifyListing(title) !== 'private' && !EXCLUDED_LISTING_TITLES.has(title),
    )
    .flatMap((landmark) => {
      const pass = findFirstClosePass(route, landmark);
      return pass && pass.distM < route.distanceM ? { ...landmark, ...pass } : [];
    })
    .sort((a, b) => b.notability - a.notability || a.offsetM - b.offsetM)
    .map(({ title, fact, notability, lat, lon, distM }) => ({
      title,
      // A designation raises notability and is worth saying; a listing year at every mile is not.
      fact: notability > NOTABILITY_BY_TYPE[classifyListing(title)] ? fact : undefined,
      lat: roundTo(lat, COORDINATE_DECIMAL_COUNT),
      lon: roundTo(lon, COORDINATE_DECIMAL_COUNT),
      distM,
    }));
}

/** Fills the gaps between the written landmarks with notable listings. */
export function selectRegisterLandmarks(
  register: GridIndex<Landmark>,
  route: Route,
  writtenLandmarks: CatalogLandmark[] = [],
): CatalogEntry['registerLandmarks'] {
  const selected: CatalogLandmark[] = [];
  for (const candidate of listCandidates(register, route)) {
    const isRedundant = [...writtenLandmarks, ...selected].some(
      (other) =>
        other.title === candidate.title ||
        getDistanceM(other, candidate) < MAX_REGISTER_OFFSET_M ||
        Math.abs(other.distM - candidate.distM) < MIN_REGISTER_SPACING_M,
    );
    if (!isRedundant) selected.push(candidate);
  }
  return selected.length === 0
    ? undefined
    : { ...REGISTER_ORIGIN, items: sortByDistance(selected) };
}
