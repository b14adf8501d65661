import { METERS_PER_MILE } from './distances.js';
import { findPasses, type Pass } from './polyline.js';
import type { Waypoint } from './readers/types.js';
import { RouteFileError } from './route-file-error.js';
import type { RoutePoi, RoutePoint } from './route.js';
import { sortByDistance } from './series.js';
import { createStation, isSameStation, type StationKind } from './stations.js';

const MAX_STATION_OFFSET_M = 100;
const MAX_STATION_WAYPOINT_COUNT = 500;
/** A second pass counts only on the same road as the closest one, not on the next street. */
const ROAD_WIDTH_M = 30;
const STATED_DISTANCE_TOLERANCE_M = 800;
const MIN_STATION_SPACING_M = 150;

const TURN_CUE =
  /^(turn|keep|bear|slight|sharp|continue|head|make|start on|left|right|straight)\b|\bonto\b/i;
const PLACE_NAME =
  /\bwater (st|street|rd|road|ave|avenue|way|tower|works|park|front|treatment|crossing|view)\b/gi;
const NOT_A_DRINK = /\b(first|medical)[ -]aid( station)?|\bno (water|aid|toilets?|restrooms?)\b/gi;
const AID_WORDS = /\b(aid|gels?|gatorade|powerade|nuun|sports drink|food|refreshments?)\b/i;
const WATER_WORDS = /\b(water|waterstop|hydration|fluids?|drinks?|h2o)\b/i;
const TOILET_WORDS = /\b(toilets?|(rest|bath) ?rooms?|wc|port[ -]?[ao][ -]?(pott|john|let)\w*)\b/i;
const STATED_DISTANCE = /\b(mile|km)s? (\d+(?:\.\d+)?(?: ?(?:,|\/|&|and) ?\d+(?:\.\d+)?)*)/gi;

/** Merges markers for one stop, such as tables on both sides of the road. */
function dedupeStations(stations: RoutePoi[]): RoutePoi[] {
  const kept: RoutePoi[] = [];
  for (const station of sortByDistance(stations)) {
    const isDuplicate = kept.some((other) => isSameStation(station, other, MIN_STATION_SPACING_M));
    if (!isDuplicate) kept.push(station);
  }
  return kept;
}

function classifyWaypoint({ name, description, symbol }: Waypoint): StationKind[] {
  const text = [name, description, symbol]
    .filter((label) => !TURN_CUE.test(label))
    .join('; ')
    .replace(/_|(?<=[a-z]{3})(?=\d)/gi, ' ')
    .replace(PLACE_NAME, '')
    .replace(NOT_A_DRINK, '');
  const toilets: StationKind[] = TOILET_WORDS.test(text) ? ['toilet'] : [];
  if (AID_WORDS.test(text)) return ['aid', ...toilets];
  return WATER_WORDS.test(text) ? ['water', ...toilets] : toilets;
}

function parseStatedDistances({ name, description }: Waypoint): number[] {
  return [...`${name}; ${description}`.matchAll(STATED_DISTANCE)].flatMap(([, unit, list]) => {
    const unitM = unit?.toLowerCase() === 'km' ? 1000 : METERS_PER_MILE;
    return (list?.match(/[\d.]+/g) ?? []).map((value) => Number(value) * unitM);
  });
}

/** A station serves every pass on its road, unless its label says which ("Water, mile 3"). */
function findStationPasses(points: readonly RoutePoint[], waypoint: Waypoint): Pass[] {
  const nearbyPasses = findPasses(points, waypoint, MAX_STATION_OFFSET_M);
  const minOffsetM = Math.min(...nearbyPasses.map((pass) => pass.offsetM));
  const statedDistances = parseStatedDistances(waypoint);
  const statedPasses = nearbyPasses.filter((pass) =>
    statedDistances.some((distM) => Math.abs(distM - pass.distM) <= STATED_DISTANCE_TOLERANCE_M),
  );
  if (statedPasses.length > 0) return statedPasses;
  return nearbyPasses.filter((pass) => pass.offsetM <= minOffsetM + ROAD_WIDTH_M);
}

export function findStations(points: readonly RoutePoint[], waypoints: Waypoint[]): RoutePoi[] {
  const stationWaypoints = waypoints.filter((waypoint) => classifyWaypoint(waypoint).length > 0);
  if (stationWaypoints.length > MAX_STATION_WAYPOINT_COUNT) {
    throw new RouteFileError(
      `This file marks ${stationWaypoints.length} aid stations; the limit is ${MAX_STATION_WAYPOINT_COUNT}.`,
    );
  }
  const stations = stationWaypoints.flatMap((waypoint) =>
    classifyWaypoint(waypoint).flatMap((kind) =>
      findStationPasses(points, waypoint).map((pass) => createStation(points, kind, pass.distM)),
    ),
  );
  return dedupeStations(stations);
}
