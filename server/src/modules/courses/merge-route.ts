import { addVersion, assignPoiIds, createEmptyCourse, replaceSources } from './compose.js';
import { getElevationAt, sumElevationGain } from './elevation.js';
import { getOverlapM, markHardest } from './hills.js';
import { findPasses, getDistanceM, getPositionAt } from './polyline.js';
import type { Route, RouteHill, RoutePoi, RoutePoint } from './route.js';
import type { Course, CourseContent, CoursePoint, CourseSource, Hill, Poi } from './schemas.js';
import { findMinBy, findSampleIndex, roundTo } from './series.js';
import { hasWater, isSameStation, isStation } from './stations.js';
import { nameTurns } from './turns.js';

const STREET_TOLERANCE_M = 200;
const SAME_STATION_TOLERANCE_M = 400;
const MAX_PLACE_OFFSET_M = 1000;
const ROUTE_SOURCE = 'Imported route file';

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

/** True if the route is near the base course's point at that point's distance. */
function isPointOnRoute(point: RoutePoint, route: Route): boolean {
  return getDistanceM(point, getPositionAt(route.points, point.distM)) <= MAX_PLACE_OFFSET_M;
}

/** A hill has no position of its own, so it is judged by the base course's points on each side. */
function isHillOnRoute(hill: Hill, base: CourseContent, route: Route): boolean {
  const index = findSampleIndex(base.points, hill.endDistM);
  return base.points.slice(index, index + 2).every((point) => isPointOnRoute(point, route));
}

/** A named hill that the route's elevation lacks is kept, because GPS altitude hides small hills. */
function mergeHills(base: CourseContent, route: Route): Hill[] {
  const namedHills = base.hills.filter(
    (hill) => hill.name !== undefined && isHillOnRoute(hill, base, route),
  );
  const missingHills = namedHills.filter((named) => !findLargestOverlap(named, route.hills));
  const routeHills = route.hills.map((hill) => {
    const matches = namedHills.filter((named) => findLargestOverlap(named, route.hills) === hill);
    return { raceId: base.raceId, ...hill, name: findLargestOverlap(hill, matches)?.name };
  });
  return markHardest([...routeHills, ...missingHills].sort((a, b) => a.startDistM - b.startDistM));
}

/** Only a landmark has a position of its own; other places are judged by the outline's vertex. */
function isPlaceOnRoute(place: Poi, base: CourseContent, route: Route): boolean {
  const vertex = base.points[findSampleIndex(base.points, place.distM)];
  return isPointOnRoute(place.kind === 'landmark' ? place : (vertex ?? place), route);
}

/** Moves a named place to where the route passes it, or drops it if the route no longer does. */
function relocatePlace(place: Poi, base: CourseContent, route: Route): RoutePoi[] {
  const passes: { distM: number }[] = isPlaceOnRoute(place, base, route)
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
