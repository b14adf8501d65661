import CheapRuler from 'cheap-ruler';
import type { LatLon } from '../../http/fields.js';
import { getClamped, roundTo } from '../courses/series.js';

const CENTER_DECIMAL_COUNT = 4;

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** The smallest box that holds every position with marginM to spare. */
export function getBounds(positions: readonly LatLon[], marginM = 0): Bounds {
  const lats = positions.map(({ lat }) => lat);
  const lons = positions.map(({ lon }) => lon);
  const [west, south, east, north] = new CheapRuler(getClamped(lats, 0), 'meters').bufferBBox(
    [Math.min(...lons), Math.min(...lats), Math.max(...lons), Math.max(...lats)],
    marginM,
  );
  return { west, south, east, north };
}

export function getCenter({ west, south, east, north }: Bounds): LatLon {
  return {
    lat: roundTo((south + north) / 2, CENTER_DECIMAL_COUNT),
    lon: roundTo((west + east) / 2, CENTER_DECIMAL_COUNT),
  };
}

export function isInBounds({ lat, lon }: LatLon, bounds: Bounds): boolean {
  return lat >= bounds.south && lat <= bounds.north && lon >= bounds.west && lon <= bounds.east;
}

export function hasOverlap(a: Bounds, b: Bounds): boolean {
  return a.west <= b.east && b.west <= a.east && a.south <= b.north && b.south <= a.north;
}
