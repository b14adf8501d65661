import CheapRuler from 'cheap-ruler';

import type { LatLon } from '../api/types.gen';
import { clamp, interpolate } from './math';

/** Meters east (`x`) and north (`y`) in a local plane. */
export interface Vector {
  x: number;
  y: number;
}

/** Returns a function that maps positions within a few kilometers of `origin` to meters from it. */
export function createLocalProjection(origin: LatLon): (position: LatLon) => Vector {
  const { kx, ky } = new CheapRuler(origin.lat, 'meters');
  return ({ lat, lon }) => ({ x: (lon - origin.lon) * kx, y: (lat - origin.lat) * ky });
}

/** False for NaN too. */
export function isValidPosition({ lat, lon }: LatLon): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}

export function getDistanceM(from: LatLon, to: LatLon): number {
  const ruler = new CheapRuler((from.lat + to.lat) / 2, 'meters');
  return ruler.distance([from.lon, from.lat], [to.lon, to.lat]);
}

export function offsetPosition(origin: LatLon, offset: Vector): LatLon {
  const ruler = new CheapRuler(origin.lat, 'meters');
  const [lon, lat] = ruler.offset([origin.lon, origin.lat], offset.x, offset.y);
  return { lat, lon };
}

export function interpolatePosition(from: LatLon, to: LatLon, fraction: number): LatLon {
  return {
    lat: interpolate(from.lat, to.lat, fraction),
    lon: interpolate(from.lon, to.lon, fraction),
  };
}

export function getPlanarDistanceM(from: Vector, to: Vector): number {
  const x = to.x - from.x;
  const y = to.y - from.y;
  return Math.sqrt(x * x + y * y);
}

/** The unit vector from `from` to `to`; east if they coincide. */
export function getDirection(from: Vector, to: Vector): Vector {
  const lengthM = getPlanarDistanceM(from, to);
  if (lengthM === 0) return { x: 1, y: 0 };
  return { x: (to.x - from.x) / lengthM, y: (to.y - from.y) / lengthM };
}

export function getDotProduct(a: Vector, b: Vector): number {
  return a.x * b.x + a.y * b.y;
}

export function getCrossProduct(a: Vector, b: Vector): number {
  return a.x * b.y - a.y * b.x;
}

/** The nearest point of a segment: its `fraction` from `start`, and its distance from `point`. */
export function projectOntoSegment(
  point: Vector,
  start: Vector,
  end: Vector,
): { fraction: number; offsetM: number } {
  const segmentX = end.x - start.x;
  const segmentY = end.y - start.y;
  const pointX = point.x - start.x;
  const pointY = point.y - start.y;
  const squaredLength = segmentX * segmentX + segmentY * segmentY;
  const dotProduct = pointX * segmentX + pointY * segmentY;
  const fraction = squaredLength === 0 ? 0 : clamp(dotProduct / squaredLength, 0, 1);
  const x = pointX - segmentX * fraction;
  const y = pointY - segmentY * fraction;
  return { fraction, offsetM: Math.sqrt(x * x + y * y) };
}
