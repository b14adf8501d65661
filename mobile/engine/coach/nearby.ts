import type { LatLon, Nearby, NearbyNeighborhood } from '../../api/types.gen';
import { getDistanceM } from '../../lib/geo';
import { interpolate } from '../../lib/math';
import type { NearbyPlaces } from './state';

const MAX_LANDMARK_COUNT = 10;
const MAX_ANNOUNCED_ID_COUNT = 100;
const TOWN_RADIUS_M = 1500;

/** Counts the edges of `ring` that a ray going east from `position` crosses. */
function countCrossings(ring: readonly LatLon[], { lat, lon }: LatLon): number {
  return ring.filter((start, index) => {
    const end = ring[index + 1];
    if (!end || start.lat > lat === end.lat > lat) return false;
    return lon < interpolate(start.lon, end.lon, (lat - start.lat) / (end.lat - start.lat));
  }).length;
}

function containsPosition(neighborhood: NearbyNeighborhood, position: LatLon): boolean {
  const { boundary } = neighborhood;
  if (boundary.length === 0) return getDistanceM(neighborhood, position) <= TOWN_RADIUS_M;
  return boundary.reduce((count, ring) => count + countCrossings(ring, position), 0) % 2 === 1;
}

/** Keeps the few places of a response that could be announced next, so checkpoints stay small. */
export function updateNearbyPlaces(
  { announcedIds }: NearbyPlaces,
  nearby: Nearby,
  position: LatLon,
): NearbyPlaces {
  const current = nearby.neighborhoods.find((entry) => containsPosition(entry, position));
  const landmarks = nearby.landmarks
    .filter(({ id, isNotable }) => isNotable && !announcedIds.includes(id))
    .sort((a, b) => getDistanceM(position, a) - getDistanceM(position, b))
    .slice(0, MAX_LANDMARK_COUNT)
    .map(({ id, title, fact, lat, lon }) => ({ id, title, fact, lat, lon }));
  const neighborhood = current ? { id: current.id, title: current.title } : null;
  return { neighborhood, landmarks, announcedIds };
}

export function markPlaceAnnounced(places: NearbyPlaces, id: string): NearbyPlaces {
  return {
    ...places,
    landmarks: places.landmarks.filter((landmark) => landmark.id !== id),
    announcedIds: [...places.announcedIds, id].slice(-MAX_ANNOUNCED_ID_COUNT),
  };
}
