import type { LatLon } from '../../http/fields.js';
import { getPositionAt, projectToPlane, type Pass } from '../courses/polyline.js';
import type { Route, RoutePoint } from '../courses/route.js';
import {
  findMinBy,
  findSampleIndex,
  getClamped,
  listDistances,
  roundTo,
} from '../courses/series.js';
import type { TrackSample } from '../runs/schemas.js';

/** Runs are counted, and corrections proposed, only in groups of at least this size. */
export const MIN_RUN_COUNT = 5;
export const OBSERVATION_SPACING_M = 50;

const MAX_SAMPLE_ACCURACY_M = 30;
const MAX_WALKING_SPEED_MPS = 1.9;
const TRACK_SPACING_M = 20;
/** A longer step is lost signal, and the straight line across it says nothing about the road. */
const MAX_TRACK_GAP_M = 100;
/** Nothing farther from the course is recorded. */
const MAX_OFFSET_M = 250;
/** A run's own distance can differ this much from the course's, without a route on the phone. */
const MAX_DISTANCE_ERROR_M = 1500;
/** About 5 m. */
const GRID_STEP_DEG = 0.00005;

export interface Observation extends RoutePoint {
  runCount: number;
  walkingCount: number;
}

interface TrackPoint extends RoutePoint {
  timeSec: number;
}

function buildTrack(samples: TrackSample[]): TrackPoint[] {
  const track: TrackPoint[] = [];
  for (const { t, lat, lon, accuracyM, distanceM } of samples) {
    const stepM = distanceM - (track.at(-1)?.distM ?? -Infinity);
    if (stepM < TRACK_SPACING_M || (accuracyM ?? 0) > MAX_SAMPLE_ACCURACY_M) continue;
    track.push({ lat, lon, distM: distanceM, timeSec: Date.parse(t) / 1000 });
  }
  return track;
}

function sliceTrack(track: TrackPoint[], distM: number, radiusM: number): TrackPoint[] {
  return track.slice(
    findSampleIndex(track, distM - radiusM),
    findSampleIndex(track, distM + radiusM) + 2,
  );
}

function listSteps(track: TrackPoint[]): { lengthM: number; durationSec: number }[] {
  return track.slice(1).map((to, index) => {
    const from = getClamped(track, index);
    return { lengthM: to.distM - from.distM, durationSec: to.timeSec - from.timeSec };
  });
}

function snapToGrid(degrees: number): number {
  return roundTo(Math.round(degrees / GRID_STEP_DEG) * GRID_STEP_DEG, 5);
}

/** Finds where the track crosses, in the direction of the race, the route's normal at distM. */
function findCrossings(track: TrackPoint[], route: Route, distM: number): Pass[] {
  const getRoutePosition = (deltaM: number): LatLon => getPositionAt(route.points, distM + deltaM);
  const direction = getClamped(
    projectToPlane([-TRACK_SPACING_M, TRACK_SPACING_M].map(getRoutePosition)),
    1,
  );
  const headingRad = Math.atan2(direction.y, direction.x);
  const [cos, sin] = [Math.cos(headingRad), Math.sin(headingRad)];
  const points = projectToPlane([getRoutePosition(0), ...track])
    .slice(1)
    .map(({ x, y }, index) => ({
      distM: getClamped(track, index).distM,
      aheadM: x * cos + y * sin,
      sideM: y * cos - x * sin,
    }));
  return points.flatMap((to, index) => {
    const from = getClamped(points, index - 1);
    if (from.aheadM >= 0 || to.aheadM < 0) return [];
    const fraction = from.aheadM / (from.aheadM - to.aheadM);
    return {
      distM: from.distM + (to.distM - from.distM) * fraction,
      offsetM: Math.abs(from.sideM + (to.sideM - from.sideM) * fraction),
    };
  });
}

function observeAt(track: TrackPoint[], route: Route, distM: number): Observation | undefined {
  const crossings = findCrossings(sliceTrack(track, distM, MAX_DISTANCE_ERROR_M), route, distM);
  const pass = findMinBy(
    crossings.filter(({ offsetM }) => offsetM <= MAX_OFFSET_M),
    (crossing) =>
      crossing.offsetM / MAX_OFFSET_M + Math.abs(crossing.distM - distM) / MAX_DISTANCE_ERROR_M,
  );
  if (!pass) return undefined;
  const steps = listSteps(sliceTrack(track, pass.distM, OBSERVATION_SPACING_M / 2));
  if (steps.some(({ lengthM }) => lengthM > MAX_TRACK_GAP_M)) return undefined;
  const isWalking = steps.some((step) => step.lengthM / step.durationSec < MAX_WALKING_SPEED_MPS);
  const { lat, lon } = getPositionAt(track, pass.distM);
  return {
    distM,
    lat: snapToGrid(lat),
    lon: snapToGrid(lon),
    runCount: 1,
    walkingCount: Number(isWalking),
  };
}

/** Finds where one run passed each observation point of the route, and whether it walked there. */
export function observeRun(samples: TrackSample[], route: Route): Observation[] {
  const track = buildTrack(samples);
  const startDistM = track[0]?.distM ?? 0;
  const endDistM = Math.min(track.at(-1)?.distM ?? 0, route.distanceM);
  return listDistances(route.distanceM, OBSERVATION_SPACING_M)
    .filter((distM) => distM > startDistM && distM < endDistM)
    .flatMap((distM) => observeAt(track, route, distM) ?? []);
}

/** Adds up the observations of each cell. The order of the result does not reveal their runs. */
export function sumObservations(observations: Observation[]): Observation[] {
  const totals = new Map<string, Observation>();
  for (const { distM, lat, lon, runCount, walkingCount } of observations) {
    const key = `${distM},${lat},${lon}`;
    const total = totals.get(key) ?? { distM, lat, lon, runCount: 0, walkingCount: 0 };
    total.runCount += runCount;
    total.walkingCount += walkingCount;
    totals.set(key, total);
  }
  return [...totals.values()].sort((a, b) => a.distM - b.distM || a.lat - b.lat || a.lon - b.lon);
}
