import type { LatLon } from '../../../http/fields.js';
import { getDistanceM } from '../../courses/polyline.js';
import type { Route, RoutePoint } from '../../courses/route.js';
import { findMinBy, getClamped } from '../../courses/series.js';
import { findContainingNeighborhood, type Neighborhood } from '../../nearby/boundary.js';
import { getBounds, getCenter, hasOverlap } from '../../nearby/bounds.js';
import { listTowns, TOWN_RADIUS_M, type Town } from '../../nearby/towns.js';
import type { CatalogEntry, Layer } from '../schemas.js';

const BOUNDARY_ORIGIN = { source: 'Zillow', year: 2018 };
const TOWN_ORIGIN = { source: 'GeoNames', year: null };
/** A shorter visit is a clipped corner, or a street that is itself the boundary. */
const MIN_VISIT_LENGTH_M = 500;
const MIN_REVISIT_GAP_M = 5000;
const MAX_CENTER_OFFSET_M = 600;

type NeighborhoodLayer = CatalogEntry['neighborhoods'];

interface Area {
  title: string;
  center: LatLon;
  origin: Layer;
}

/** Consecutive route points in one area. */
interface Visit extends Area {
  points: RoutePoint[];
}

function findArea(
  position: LatLon,
  neighborhoods: Neighborhood[],
  towns: Town[],
): Area | undefined {
  const neighborhood = findContainingNeighborhood(neighborhoods, position);
  if (neighborhood) {
    return { title: neighborhood.title, center: getCenter(neighborhood), origin: BOUNDARY_ORIGIN };
  }
  const town = findMinBy(towns, (candidate) => getDistanceM(position, candidate));
  if (!town || getDistanceM(position, town) > TOWN_RADIUS_M) return undefined;
  return { title: town.name, center: { lat: town.lat, lon: town.lon }, origin: TOWN_ORIGIN };
}

function listVisits(route: Route, neighborhoods: Neighborhood[], towns: Town[]): Visit[] {
  const visits: Visit[] = [];
  let visit: Visit | undefined;
  for (const point of route.points) {
    const area = findArea(point, neighborhoods, towns);
    if (area?.title !== visit?.title) {
      visit = area && { ...area, points: [] };
      if (visit) visits.push(visit);
    }
    visit?.points.push(point);
  }
  return visits.filter((other) => getEndDistM(other) - getStartDistM(other) >= MIN_VISIT_LENGTH_M);
}

function getStartDistM({ points }: Visit): number {
  return getClamped(points, 0).distM;
}

function getEndDistM({ points }: Visit): number {
  return getClamped(points, Infinity).distM;
}

/** An area is named again only after another area and a long absence. */
function removeRevisits(visits: Visit[]): Visit[] {
  const kept: Visit[] = [];
  for (const visit of visits) {
    const previous = kept.findLast(({ title }) => title === visit.title);
    const gapM = previous ? getStartDistM(visit) - getEndDistM(previous) : Infinity;
    if (gapM >= MIN_REVISIT_GAP_M && visit.title !== kept.at(-1)?.title) kept.push(visit);
  }
  return kept;
}

function convertVisit(visit: Visit): NeighborhoodLayer['items'][number] {
  const { title, center, points } = visit;
  const closePoints = points.filter((point) => getDistanceM(center, point) <= MAX_CENTER_OFFSET_M);
  const closest = findMinBy(closePoints, (point) => getDistanceM(center, point));
  return {
    title,
    distM: getStartDistM(visit),
    center: closest && { ...center, distM: closest.distM },
  };
}

/** Lists the neighborhoods along a route, and towns where no boundary covers it. */
async function findNeighborhoods(
  allNeighborhoods: Neighborhood[],
  route: Route,
): Promise<NeighborhoodLayer | undefined> {
  const bounds = getBounds(route.points, TOWN_RADIUS_M);
  const neighborhoods = allNeighborhoods.filter((neighborhood) => hasOverlap(neighborhood, bounds));
  const visits = removeRevisits(listVisits(route, neighborhoods, await listTowns(bounds)));
  if (visits.length === 0) return undefined;
  const origins = [BOUNDARY_ORIGIN, TOWN_ORIGIN].filter((origin) =>
    visits.some((visit) => visit.origin === origin),
  );
  return {
    source: origins.map(({ source }) => source).join(', '),
    year: getClamped(origins, 0).year,
    items: visits.map(convertVisit),
  };
}

/** A layer whose source contains "written" has been edited, and is kept. */
export async function updateNeighborhoods(
  allNeighborhoods: Neighborhood[],
  route: Route,
  existing?: NeighborhoodLayer,
): Promise<NeighborhoodLayer | undefined> {
  return existing?.source.includes('written')
    ? existing
    : findNeighborhoods(allNeighborhoods, route);
}
