import type { CorrectionRow } from '../../db/schema/course-accuracy.js';
import { findPasses, getDistanceM, getPositionAt } from '../courses/polyline.js';
import type { RoutePoint } from '../courses/route.js';
import type { CourseContent } from '../courses/schemas.js';
import { getClamped, getMedian, sortByDistance, sumValues } from '../courses/series.js';
import { isStation } from '../courses/stations.js';
import { MIN_RUN_COUNT, OBSERVATION_SPACING_M, type Observation } from './observations.js';

export const SAME_CORRECTION_TOLERANCE_M = 200;

/** Wider than a road, so that runners on the far curb are not an offset. */
const MIN_OFFSET_M = 20;
const MIN_OFFSET_LENGTH_M = 150;
const MIN_WALKING_SHARE = 0.2;
/** Tired runners walk everywhere late in a race, so a cluster must stand out from its surroundings. */
const MIN_WALKING_CONTRAST = 2.5;
const SURROUNDINGS_RADIUS_M = 750;
/** Walking this close to a listed station, a hill, the start or the finish is already explained. */
const EXPLAINED_RADIUS_M = 300;

export type Correction = Omit<CorrectionRow, 'id' | 'raceId' | 'raceDate' | 'status'>;

/** All observations at one distance: their median position and their totals. */
interface Checkpoint extends Observation {
  offsetCount: number;
}

function summarizeCheckpoint(observations: Observation[], course: CourseContent): Checkpoint {
  const { distM } = getClamped(observations, 0);
  const expectedPosition = getPositionAt(course.points, distM);
  const positions = observations.flatMap((cell) => Array<RoutePoint>(cell.runCount).fill(cell));
  const offsetCells = observations.filter(
    (cell) => getDistanceM(cell, expectedPosition) >= MIN_OFFSET_M,
  );
  return {
    distM,
    lat: getMedian(positions.map(({ lat }) => lat)),
    lon: getMedian(positions.map(({ lon }) => lon)),
    runCount: positions.length,
    walkingCount: sumValues(observations.map(({ walkingCount }) => walkingCount)),
    offsetCount: sumValues(offsetCells.map(({ runCount }) => runCount)),
  };
}

/** Splits items into groups wherever the distance between neighbors exceeds maxGapM. */
function groupByGap<Item extends RoutePoint>(items: Item[], maxGapM: number): Item[][] {
  const groups: Item[][] = [];
  for (const item of sortByDistance(items)) {
    const group = groups.at(-1);
    if (group && item.distM - getClamped(group, Infinity).distM <= maxGapM) group.push(item);
    else groups.push([item]);
  }
  return groups;
}

function findRouteOffsets(checkpoints: Checkpoint[], course: CourseContent): Correction[] {
  const offsetCheckpoints = checkpoints.filter(
    (checkpoint) =>
      checkpoint.offsetCount >= MIN_RUN_COUNT &&
      findPasses(course.points, checkpoint, MIN_OFFSET_M).length === 0,
  );
  return groupByGap(offsetCheckpoints, OBSERVATION_SPACING_M)
    .map((group): Correction => ({
      kind: 'route_offset',
      startDistM: getClamped(group, 0).distM,
      endDistM: getClamped(group, Infinity).distM,
      runCount: getMedian(group.map(({ offsetCount }) => offsetCount)),
      observedCount: getMedian(group.map(({ runCount }) => runCount)),
      points: group.map(({ distM, lat, lon }) => ({ distM, lat, lon })),
    }))
    .filter(({ startDistM, endDistM }) => endDistM - startDistM >= MIN_OFFSET_LENGTH_M);
}

function getWalkingShare({ walkingCount, runCount }: Checkpoint): number {
  return walkingCount / runCount;
}

function isWalkingCluster(checkpoint: Checkpoint, checkpoints: Checkpoint[]): boolean {
  if (checkpoint.walkingCount < MIN_RUN_COUNT) return false;
  const surroundings = checkpoints.filter(
    ({ distM }) => Math.abs(distM - checkpoint.distM) <= SURROUNDINGS_RADIUS_M,
  );
  const baselineShare = getMedian(surroundings.map(getWalkingShare));
  return (
    getWalkingShare(checkpoint) >= Math.max(MIN_WALKING_SHARE, baselineShare * MIN_WALKING_CONTRAST)
  );
}

function isWalkingExplained(distM: number, course: CourseContent): boolean {
  const isNear = (startDistM: number, endDistM = startDistM): boolean =>
    distM >= startDistM - EXPLAINED_RADIUS_M && distM <= endDistM + EXPLAINED_RADIUS_M;
  return (
    isNear(0) ||
    isNear(course.distanceM) ||
    course.hills.some((hill) => isNear(hill.startDistM, hill.endDistM)) ||
    course.pois.some((poi) => isStation(poi) && isNear(poi.distM))
  );
}

function findUnlistedStations(checkpoints: Checkpoint[], course: CourseContent): Correction[] {
  const clustered = checkpoints.filter((checkpoint) => isWalkingCluster(checkpoint, checkpoints));
  return groupByGap(clustered, EXPLAINED_RADIUS_M)
    .map((group) => getClamped(group, Math.floor((group.length - 1) / 2)))
    .filter(({ distM }) => !isWalkingExplained(distM, course))
    .map(({ distM, walkingCount, runCount }) => ({
      kind: 'aid_station',
      startDistM: distM,
      endDistM: distM,
      runCount: walkingCount,
      observedCount: runCount,
      points: [],
    }));
}

/** Compares one race day's observations with the course. */
export function detectCorrections(
  observations: Observation[],
  course: CourseContent,
): Correction[] {
  const checkpoints = groupByGap(observations, 0).map((group) =>
    summarizeCheckpoint(group, course),
  );
  return [...findRouteOffsets(checkpoints, course), ...findUnlistedStations(checkpoints, course)];
}
