import CheapRuler from 'cheap-ruler';
import type { LatLon } from '../../http/fields.js';
import { getDistanceM } from '../courses/polyline.js';
import { findMinBy, getClamped, roundTo, sumValues } from '../courses/series.js';

const CENTER_DECIMAL_COUNT = 4;

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface Neighborhood extends Bounds {
  id: number;
  title: string;
  /** Closed rings, outer and inner alike. */
  boundary: LatLon[][];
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

/** Counts the edges of the ring that a ray due east from position crosses. */
function countCrossings(position: LatLon, ring: LatLon[]): number {
  return ring.filter((to, index) => {
    const from = getClamped(ring, index - 1);
    if (from.lat > position.lat === to.lat > position.lat) return false;
    const fraction = (position.lat - from.lat) / (to.lat - from.lat);
    return position.lon < from.lon + (to.lon - from.lon) * fraction;
  }).length;
}

function isInNeighborhood(position: LatLon, neighborhood: Neighborhood): boolean {
  if (!isInBounds(position, neighborhood)) return false;
  return sumValues(neighborhood.boundary.map((ring) => countCrossings(position, ring))) % 2 === 1;
}

/** Where neighborhoods are nested, the smallest one wins. */
export function findContainingNeighborhood(
  neighborhoods: readonly Neighborhood[],
  position: LatLon,
): Neighborhood | undefined {
  return findMinBy(
    neighborhoods.filter((neighborhood) => isInNeighborhood(position, neighborhood)),
    ({ west, south, east, north }) => (east - west) * (north - south),
  );
}

export function sortByProximity<Place extends LatLon>(places: Place[], position: LatLon): Place[] {
  return places.toSorted((a, b) => getDistanceM(position, a) - getDistanceM(position, b));
}

export function hasOverlap(a: Bounds, b: Bounds): boolean {
  return a.west <= b.east && b.west <= a.east && a.south <= b.north && b.south <= a.north;
}
