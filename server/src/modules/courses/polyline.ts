import CheapRuler from 'cheap-ruler';
import simplify from 'simplify-js';
import type { LatLon } from '../../http/fields.js';
import type { RoutePoint } from './route.js';
import { getClamped, interpolateAt, roundTo } from './series.js';

/** Five decimals resolve about one meter. */
const COORDINATE_DECIMAL_COUNT = 5;

export interface Pass {
  distM: number;
  offsetM: number;
}

export interface PlanePoint {
  x: number;
  y: number;
}

export function getDistanceM(from: LatLon, to: LatLon): number {
  return new CheapRuler(from.lat, 'meters').distance([from.lon, from.lat], [to.lon, to.lat]);
}

export function sortByProximity<Place extends LatLon>(places: Place[], position: LatLon): Place[] {
  return places.toSorted((a, b) => getDistanceM(position, a) - getDistanceM(position, b));
}

/** Gives each position its distance along the line. */
export function addDistances(positions: readonly LatLon[]): RoutePoint[] {
  let distM = 0;
  return positions.map((position, index) => {
    distM += getDistanceM(getClamped(positions, index - 1), position);
    return { lat: position.lat, lon: position.lon, distM };
  });
}

export function measureLengthM(positions: readonly LatLon[]): number {
  return positions.reduce(
    (lengthM, position, index) =>
      lengthM + getDistanceM(getClamped(positions, index - 1), position),
    0,
  );
}

export function getPositionAt(points: readonly RoutePoint[], distM: number): LatLon {
  const lat = interpolateAt(points, distM, (point) => point.lat);
  const lon = interpolateAt(points, distM, (point) => point.lon);
  return {
    lat: roundTo(lat, COORDINATE_DECIMAL_COUNT),
    lon: roundTo(lon, COORDINATE_DECIMAL_COUNT),
  };
}

/** Converts positions to meters east (x) and north (y) of the first one. */
export function projectToPlane(positions: readonly LatLon[]): PlanePoint[] {
  const origin = getClamped(positions, 0);
  const { kx, ky } = new CheapRuler(origin.lat, 'meters');
  return positions.map(({ lat, lon }) => ({
    x: (lon - origin.lon) * kx,
    y: (lat - origin.lat) * ky,
  }));
}

export function simplifyLine<Position extends LatLon>(
  positions: readonly Position[],
  toleranceM: number,
): Position[] {
  const planePoints = projectToPlane(positions);
  const keptPoints = new Set(simplify(planePoints, toleranceM, true));
  return positions.filter((_, index) => keptPoints.has(getClamped(planePoints, index)));
}

export function limitPointCount<Position extends LatLon>(
  positions: Position[],
  maxCount: number,
): Position[] {
  let kept = positions;
  for (let toleranceM = 4; kept.length > maxCount; toleranceM *= 1.4) {
    kept = simplifyLine(kept, toleranceM);
  }
  return kept;
}

/** Returns the closest approach of each separate visit of the line to within radiusM of position. */
export function findPasses(
  points: readonly RoutePoint[],
  position: LatLon,
  radiusM: number,
): Pass[] {
  const ruler = new CheapRuler(position.lat, 'meters');
  const target: [number, number] = [position.lon, position.lat];
  const passes: Pass[] = [];
  let currentPass: Pass | undefined;
  for (let index = 1; index < points.length; index += 1) {
    const from = getClamped(points, index - 1);
    const to = getClamped(points, index);
    const start: [number, number] = [from.lon, from.lat];
    const end: [number, number] = [to.lon, to.lat];
    const offsetM = ruler.pointToSegmentDistance(target, start, end);
    if (offsetM > radiusM) continue;
    if (!currentPass || offsetM < currentPass.offsetM) {
      const fraction = ruler.pointOnLine([start, end], target).t;
      currentPass = { distM: Math.round(from.distM + (to.distM - from.distM) * fraction), offsetM };
    }
    if (ruler.distance(target, end) > radiusM) {
      passes.push(currentPass);
      currentPass = undefined;
    }
  }
  return currentPass ? [...passes, currentPass] : passes;
}
