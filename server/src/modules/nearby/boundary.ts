import type { LatLon } from '../../http/fields.js';
import { findMinBy, getClamped, sumValues } from '../courses/series.js';
import { isInBounds, type Bounds } from './bounds.js';

export interface Neighborhood extends Bounds {
  id: number;
  title: string;
  /** Closed rings, outer and inner alike. */
  boundary: LatLon[][];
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
