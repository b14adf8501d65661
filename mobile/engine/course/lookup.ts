import type { ElevationSample, LatLon } from '../../api/types.gen';
import { interpolatePosition } from '../../lib/geo';
import { getFraction, interpolate } from '../../lib/math';

export interface RoutePoint extends LatLon {
  distM: number;
}

/** The index of the first item beyond `distM`, or `items.length`. `items` is sorted by `distM`. */
export function findIndexAfter(items: readonly { distM: number }[], distM: number): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (items[middle]!.distM > distM) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** The items on both sides of `distM`; beyond an end, the item at that end. */
export function findInterval<Item extends { distM: number }>(
  items: readonly Item[],
  distM: number,
): { start: Item; end: Item; fraction: number } {
  const index = findIndexAfter(items, distM);
  const start = items[Math.max(index - 1, 0)];
  if (!start) throw new Error('items.length is 0; the minimum is 1');
  const end = items[index] ?? start;
  return { start, end, fraction: getFraction(start.distM, end.distM, distM) };
}

export function getPositionAt(points: readonly RoutePoint[], distM: number): LatLon {
  const { start, end, fraction } = findInterval(points, distM);
  return interpolatePosition(start, end, fraction);
}

export function getElevationAt(
  elevation: readonly ElevationSample[],
  distM: number,
): number | null {
  if (elevation.length === 0) return null;
  const { start, end, fraction } = findInterval(elevation, distM);
  return interpolate(start.eleM, end.eleM, fraction);
}

export function getElevationChangeM(
  elevation: readonly ElevationSample[],
  startDistM: number,
  endDistM: number,
): number | null {
  const startEleM = getElevationAt(elevation, startDistM);
  const endEleM = getElevationAt(elevation, endDistM);
  return startEleM === null || endEleM === null ? null : endEleM - startEleM;
}
