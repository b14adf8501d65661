import { createHash } from 'node:crypto';
import { getElevationAt, sumElevationGain } from './elevation.js';
import { getOverlapM, markHardest } from './hills.js';
import { findPasses, getDistanceM, getPositionAt } from './polyline.js';
import type { Route, RouteHill, RoutePoi } from './route.js';
import type { Course, CourseContent, CoursePoint, CourseSource, Hill, Poi } from './schemas.js';
import { findMinBy, findSampleIndex, roundTo, sortByDistance } from './series.js';
import { nameTurns } from './turns.js';
import { hasWater, isSameStation, isStation } from './waypoints.js';

const VERSION_LENGTH = 12;
const STREET_TOLERANCE_M = 200;
const SAME_STATION_TOLERANCE_M = 400;
const MAX_PLACE_OFFSET_M = 1000;
const ROUTE_SOURCE = 'Imported route file';

export function hashContent(...values: unknown[]): string {
  return createHash('sha256').update(JSON.stringify(values)).digest('hex').slice(0, VERSION_LENGTH);
}

export function addVersion(content: CourseContent): Course {
  return { version: hashContent(content), ...content };
}

export function createEmptyCourse(raceId: string, distanceM: number): CourseContent {
  return {
    raceId,
    distanceM,
    geometry: 'outline',
    points: [],
    elevation: [],
    elevationGainM: null,
    pois: [],
    hills: [],
    historicalSplits: [],
    aidStatus: 'unknown',
    notes: {},
    sources: [],
  };
}

export function assignPoiIds(raceId: string, pois: RoutePoi[]): Poi[] {
  return sortByDistance(pois).map((poi, index) => ({ ...poi, id: `${poi.kind}-${index}`, raceId }));
}

function mergePoints(base: CourseContent, route: Route): CoursePoint[] {
  const elevation = route.elevation.length > 0 ? route.elevation : base.elevation;
  return route.points.map(({ distM, lat, lon }, seq) => {
    const { surface, shadePct, windExposure } =
      base.points[findSampleIndex(base.points, distM)] ?? {};
    const eleM = elevation.length > 0 ? roundTo(getElevationAt(elevation, distM), 1) : null;
    return { raceId: base.raceId, seq, distM, lat, lon, eleM, surface, shadePct, windExposure };
  });
}

function findLargestOverlap<Item extends RouteHill>(
  hill: RouteHill,
  others: Item[],
): Item | undefined {
  const overlapping = others.filter((other) => getOverlapM(hill, other) > 0);
  return findMinBy(overlapping, (other) => -getOverlapM(hill, other));
}

/** A named hill that the route lacks is kept, because terrain elevation misses bridges. */
function mergeHills(base: CourseContent, route: Route): Hill[] {
  const namedHills = base.hills.filter((hill) => hill.name !== undefined);
  const missingHills = namedHills.filter((named) => !findLargestOverlap(named, route.hills));
  const routeHills = route.hills.map((hill) => {
    const matches = namedHills.filter((named) => findLargestOverlap(named, route.hills) === hill);
    return { raceId: base.raceId, ...hill, name: findLargestOverlap(hill, matches)?.name };
  });
  return markHardest([...routeHills, ...missingHills].sort((a, b) => a.startDistM - b.startDistM));
}

/** Only a landmark has a position of its own; other places are judged by the outline's vertex. */
function isStillOnRoute(place: Poi, base: CourseContent, route: Route): boolean {
  const vertex = base.points[findSampleIndex(base.points, place.distM)];
  const anchor = place.kind === 'landmark' ? place : (vertex ?? place);
  return getDistanceM(anchor, getPositionAt(route.points, anchor.distM)) <= MAX_PLACE_OFFSET_M;
}

/** Moves a named place to where the route passes it, or drops it if the route no longer does. */
function relocatePlace(place: Poi, base: CourseContent, route: Route): RoutePoi[] {
  const passes: { distM: number }[] = isStillOnRoute(place, base, route)
    ? [place]
    : findPasses(route.points, place, MAX_PLACE_OFFSET_M);
  const pass = findMinBy(passes, ({ distM }) => Math.abs(distM - place.distM));
  if (!pass) return [];
  const position = place.kind === 'landmark' ? {} : getPositionAt(route.points, pass.distM);
  return [{ ...place, distM: pass.distM, ...position }];
}

/** Two full lists from different years would double the stations, so a full list replaces. */
function replacesStations(base: CourseContent, route: Route): boolean {
  const stationCount = route.pois.filter(hasWater).length;
  return stationCount * 2 > base.pois.filter(hasWater).length;
}

function mergePois(base: CourseContent, route: Route): RoutePoi[] {
  const isTurn = (poi: RoutePoi): boolean => poi.kind === 'turn';
  const isReplaced = replacesStations(base, route);
  const baseStations = base.pois
    .filter((poi) => isStation(poi) && !(isReplaced && hasWater(poi)))
    .map((poi) => ({ ...poi, ...getPositionAt(route.points, poi.distM) }));
  const places = base.pois.filter((poi) => !isStation(poi) && !isTurn(poi));
  return [
    ...places.flatMap((place) => relocatePlace(place, base, route)),
    ...baseStations.filter(
      (station) =>
        !route.pois.some(
          (poi) => isStation(poi) && isSameStation(poi, station, SAME_STATION_TOLERANCE_M),
        ),
    ),
    ...(route.observedStations ?? []),
    ...nameTurns(route.pois, base.pois.filter(isTurn), STREET_TOLERANCE_M),
  ];
}

export function replaceSources(
  sources: CourseSource[],
  layers: CourseSource['layer'][],
  origin: Omit<CourseSource, 'layer'>,
): CourseSource[] {
  const keptSources = sources.filter((source) => !layers.includes(source.layer));
  return [...keptSources, ...layers.map((layer) => ({ layer, ...origin }))];
}

/** Lays a route over a race's known layers, which keep their names, facts and distances. */
export function mergeRoute(base: CourseContent, route: Route): CourseContent {
  const hasElevation = route.elevation.length > 0;
  const hasStations = replacesStations(base, route);
  const layers: CourseSource['layer'][] = ['route'];
  if (hasElevation) layers.push('elevation');
  if (hasStations) layers.push('aid');
  return {
    ...base,
    geometry: 'route',
    points: mergePoints(base, route),
    pois: assignPoiIds(base.raceId, mergePois(base, route)),
    ...(hasElevation && {
      elevation: route.elevation,
      elevationGainM: sumElevationGain(route.elevation),
      hills: mergeHills(base, route),
    }),
    // A file does not say which year its stations are from.
    aidStatus: hasStations ? 'expected' : base.aidStatus,
    sources: replaceSources(
      base.sources,
      layers,
      route.origin ?? { source: ROUTE_SOURCE, year: null },
    ),
  };
}

export function buildStandaloneCourse(raceId: string, route: Route): Course {
  return addVersion(mergeRoute(createEmptyCourse(raceId, route.distanceM), route));
}
