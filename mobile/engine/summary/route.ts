import simplify from 'simplify-js';

import type { LatLon } from '../../api/types.gen';
import { createLocalProjection } from '../../lib/geo';
import { roundTo } from '../../lib/math';

const MAX_ROUTE_POINT_COUNT = 500;
const MAX_THUMBNAIL_POINT_COUNT = 40;
const INITIAL_TOLERANCE_M = 4;
const TOLERANCE_GROWTH = 1.5;
/** About one meter. */
const COORDINATE_DECIMAL_COUNT = 5;

export function buildRoute(positions: readonly LatLon[]): LatLon[] {
  return simplifyToCount(positions, MAX_ROUTE_POINT_COUNT);
}

export function buildThumbnail(positions: readonly LatLon[]): LatLon[] {
  return simplifyToCount(positions, MAX_THUMBNAIL_POINT_COUNT);
}

function simplifyToCount(positions: readonly LatLon[], maxPointCount: number): LatLon[] {
  if (!positions[0]) return [];
  const project = createLocalProjection(positions[0]);
  let points = positions.map((position) => ({ ...project(position), position }));
  let toleranceM = INITIAL_TOLERANCE_M;
  do {
    // The library returns a subset of the objects that it is given.
    points = simplify(points, toleranceM) as typeof points;
    toleranceM *= TOLERANCE_GROWTH;
  } while (points.length > maxPointCount);

  return points.map(({ position }) => ({
    lat: roundTo(position.lat, COORDINATE_DECIMAL_COUNT),
    lon: roundTo(position.lon, COORDINATE_DECIMAL_COUNT),
  }));
}
