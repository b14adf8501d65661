import { addBridgeDecks } from './bridges.js';
import { alignElevation } from './elevation-alignment.js';
import { buildElevationProfile } from './elevation.js';
import { findHills } from './hills.js';
import { addDistances, getDistanceM, getPositionAt, simplifyLine } from './polyline.js';
import type { LinePosition, Waypoint } from './readers/types.js';
import type { Route, RoutePoint } from './route.js';
import type { ElevationSample } from './schemas.js';
import { getClamped, interpolateAt, listDistances, sortByDistance } from './series.js';
import { findTurns, nameTurns } from './turns.js';
import { findTurnCues } from './turn-cues.js';
import { findStations } from './waypoints.js';

const POINT_SPACING_M = 25;
/** Removes a watch's jitter, which would add length wherever the runner slowed or stood. */
const JITTER_TOLERANCE_M = 3;
const JITTER_SECTION_M = 200;
const CUE_TOLERANCE_M = 50;
const MIN_ELEVATION_COVERAGE = 0.8;
/** Elevation services mark a missing value with -9999 or -32768. */
const MIN_VALID_ELEVATION = -500;
/** A reading of exactly 0 is a missing value when every other reading is above this height. */
const SEA_LEVEL_BAND_M = 20;

interface ScaledLine {
  distanceM: number;
  points: RoutePoint[];
  /** Empty when the file has no usable elevation. */
  rawElevation: ElevationSample[];
}

/** Returns samples that end at the finish, or none if too few of the values are real. */
function prepareElevation(samples: ElevationSample[], points: RoutePoint[]): ElevationSample[] {
  const distanceM = getClamped(points, Infinity).distM;
  const nonZeroSamples = samples.filter(({ eleM }) => eleM !== 0);
  const reachesSeaLevel = nonZeroSamples.some(({ eleM }) => eleM < SEA_LEVEL_BAND_M);
  const known = reachesSeaLevel ? samples : nonZeroSamples;
  const [first] = known;
  const last = known.at(-1);
  if (!first || !last || known.every(({ eleM }) => eleM === first.eleM)) return [];
  if (last.distM - first.distM < distanceM * MIN_ELEVATION_COVERAGE) return [];
  return [...alignElevation(known, points), { distM: distanceM, eleM: last.eleM }];
}

/** Works in sections, because simplifying the whole line would erase laps of a straight road. */
function removeJitter(points: RoutePoint[]): RoutePoint[] {
  const sections: RoutePoint[][] = [];
  for (const point of points) {
    (sections[Math.floor(point.distM / JITTER_SECTION_M)] ??= []).push(point);
  }
  return sections.flatMap((section) => simplifyLine(section, JITTER_TOLERANCE_M));
}

/** Assigns each position its distance along the course, so that the line ends at distanceM. */
export function scaleLine(positions: LinePosition[], distanceM: number): ScaledLine {
  const rawPoints = addDistances(positions);
  const keptPoints = removeJitter(rawPoints);
  const unscaledPoints = addDistances(keptPoints);
  const lengthM = getClamped(unscaledPoints, Infinity).distM;
  const points = unscaledPoints.map(({ lat, lon, distM }) => ({
    lat,
    lon,
    distM: (distM / lengthM) * distanceM,
  }));
  const distanceMap = keptPoints.map(({ distM }, index) => ({
    distM,
    scaledDistM: getClamped(points, index).distM,
  }));
  const samples = positions.flatMap(({ elevation }, index) => {
    if (elevation === null || elevation < MIN_VALID_ELEVATION) return [];
    const rawDistM = getClamped(rawPoints, index).distM;
    const distM = interpolateAt(distanceMap, rawDistM, (entry) => entry.scaledDistM);
    return { distM, eleM: elevation };
  });
  return { distanceM, points, rawElevation: prepareElevation(samples, points) };
}

export function buildRoute(line: ScaledLine, waypoints: Waypoint[]): Route {
  const { distanceM, points } = line;
  const startToFinishM = getDistanceM(getClamped(points, 0), getClamped(points, Infinity));
  const profile = buildElevationProfile(line.rawElevation, startToFinishM);
  const elevation = addBridgeDecks(profile.elevation, points);
  const turns = nameTurns(findTurns(points), findTurnCues(points, waypoints), CUE_TOLERANCE_M);
  return {
    formatVersion: 1,
    distanceM,
    points: listDistances(distanceM, POINT_SPACING_M).map((distM) => ({
      distM,
      ...getPositionAt(points, distM),
    })),
    elevation,
    hills: findHills(elevation, profile.noise),
    pois: sortByDistance([...turns, ...findStations(points, waypoints)]),
  };
}
