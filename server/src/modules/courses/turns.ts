import { getPositionAt, projectToPlane, type PlanePoint } from './polyline.js';
import type { RoutePoi, RoutePoint } from './route.js';
import { applyMeanFilter, findMinBy, getClamped, listDistances, sortByDistance } from './series.js';

const STEP_M = 5;
const SMOOTHING_RADIUS_M = 10;
const MIN_TURN_DEG = 50;
/** A wide intersection spreads a turn out, so less is needed close up if the far legs show it. */
const MIN_WIDE_TURN_DEG = 40;
const MIN_U_TURN_DEG = 150;
/** Headings are measured from innerM to outerM on each side of a corner. */
const NEAR_LEG = { innerM: 10, outerM: 45 };
const FAR_LEG = { innerM: 0, outerM: 100 };
/** A zigzag or a GPS spike turns sharply close up, but the line then keeps its old heading. */
const MIN_FAR_TURN_DEG = 35;
const MIN_FAR_TO_NEAR_RATIO = 0.5;

type TurnDirection = NonNullable<RoutePoi['direction']>;

interface Corner {
  distM: number;
  chordM: number;
  /** Positive to the left. */
  angleDeg: number;
  farAngleDeg: number;
}

const TURN_TITLES: Record<TurnDirection, string> = {
  left: 'Left turn',
  right: 'Right turn',
  'u-turn': 'U-turn',
};

function smoothPath(points: readonly RoutePoint[], distances: number[]): PlanePoint[] {
  const path = projectToPlane(distances.map((distM) => getPositionAt(points, distM)));
  const radius = SMOOTHING_RADIUS_M / STEP_M;
  const eastings = path.map(({ x }) => x);
  const northings = path.map(({ y }) => y);
  const smoothNorthings = applyMeanFilter(northings, radius);
  return applyMeanFilter(eastings, radius).map((x, index) => ({
    x,
    y: getClamped(smoothNorthings, index),
  }));
}

function getVector(path: PlanePoint[], index: number, fromM: number, toM: number): PlanePoint {
  const from = getClamped(path, index + fromM / STEP_M);
  const to = getClamped(path, index + toM / STEP_M);
  return { x: to.x - from.x, y: to.y - from.y };
}

function measureAngleDeg(path: PlanePoint[], index: number, leg: typeof NEAR_LEG): number {
  const before = getVector(path, index, -leg.outerM, -leg.innerM);
  const after = getVector(path, index, leg.innerM, leg.outerM);
  const crossProduct = before.x * after.y - before.y * after.x;
  const dotProduct = before.x * after.x + before.y * after.y;
  return (Math.atan2(crossProduct, dotProduct) * 180) / Math.PI;
}

function isSharpEnough({ angleDeg, farAngleDeg }: Corner): boolean {
  const minAngleDeg = Math.abs(farAngleDeg) >= MIN_TURN_DEG ? MIN_WIDE_TURN_DEG : MIN_TURN_DEG;
  return Math.abs(angleDeg) >= minAngleDeg;
}

function isSustained({ angleDeg, farAngleDeg }: Corner): boolean {
  const minFarDeg = Math.max(MIN_FAR_TURN_DEG, Math.abs(angleDeg) * MIN_FAR_TO_NEAR_RATIO);
  return Math.abs(farAngleDeg) >= minFarDeg;
}

function getDirection({ angleDeg }: Corner): TurnDirection {
  if (Math.abs(angleDeg) >= MIN_U_TURN_DEG) return 'u-turn';
  return angleDeg > 0 ? 'left' : 'right';
}

/** The straight line between the ends of the two legs is shortest at a corner's apex. */
function measureChordM(path: PlanePoint[], index: number): number {
  const chord = getVector(path, index, -NEAR_LEG.outerM, NEAR_LEG.outerM);
  return Math.hypot(chord.x, chord.y);
}

/** Returns the peaks of heading change that are large enough for a turn, sharpest first. */
function findCorners(points: readonly RoutePoint[]): Corner[] {
  const distanceM = getClamped(points, Infinity).distM;
  const distances = listDistances(distanceM, STEP_M);
  const path = smoothPath(points, distances);
  const angles = path.map((_, index) => measureAngleDeg(path, index, NEAR_LEG));
  const getSizeDeg = (index: number): number => Math.abs(getClamped(angles, index));
  const corners = distances.flatMap((distM, index) => {
    const isPeak =
      getSizeDeg(index) >=
      Math.max(MIN_WIDE_TURN_DEG, getSizeDeg(index - 1), getSizeDeg(index + 1));
    if (!isPeak || Math.min(distM, distanceM - distM) < NEAR_LEG.outerM) return [];
    return {
      distM,
      chordM: measureChordM(path, index),
      angleDeg: getClamped(angles, index),
      farAngleDeg: measureAngleDeg(path, index, FAR_LEG),
    };
  });
  return corners.filter(isSharpEnough).sort((a, b) => a.chordM - b.chordM);
}

function isSameCorner(sharper: Corner, other: Corner): boolean {
  const direction = getDirection(sharper);
  const isClose = Math.abs(sharper.distM - other.distM) <= NEAR_LEG.outerM;
  return isClose && (direction === 'u-turn' || direction === getDirection(other));
}

export function findTurns(points: readonly RoutePoint[]): RoutePoi[] {
  const corners: Corner[] = [];
  for (const corner of findCorners(points)) {
    if (!corners.some((sharper) => isSameCorner(sharper, corner))) corners.push(corner);
  }
  return sortByDistance(corners.filter(isSustained)).map((corner) => ({
    kind: 'turn',
    distM: corner.distM,
    ...getPositionAt(points, corner.distM),
    title: TURN_TITLES[getDirection(corner)],
    direction: getDirection(corner),
    angleDeg: Math.round(Math.abs(corner.angleDeg)),
  }));
}

export type TurnCue = Pick<RoutePoi, 'distM' | 'direction' | 'street'>;

/** Gives each cue's street to the nearest turn of the same direction within toleranceM. */
export function nameTurns(pois: RoutePoi[], cues: TurnCue[], toleranceM: number): RoutePoi[] {
  const streets = new Map<RoutePoi, string>();
  for (const { distM, direction, street } of cues) {
    const turns = pois.filter((poi) => poi.kind === 'turn' && poi.direction === direction);
    const turn = findMinBy(turns, (poi) => Math.abs(poi.distM - distM));
    if (street && turn && Math.abs(turn.distM - distM) <= toleranceM) streets.set(turn, street);
  }
  return pois.map((poi) => {
    const street = streets.get(poi);
    if (!street || !poi.direction) return poi;
    return { ...poi, street, title: `${TURN_TITLES[poi.direction]} onto ${street}` };
  });
}
