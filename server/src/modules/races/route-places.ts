import type { Database } from '../../db/client.js';
import { findPasses, getPositionAt } from '../courses/polyline.js';
import type { Route, RoutePoi } from '../courses/route.js';
import { listDistances } from '../courses/series.js';
import type { NearbyLandmark } from '../nearby/schemas.js';
import { findNearbyPlaces } from '../nearby/service.js';

const SECTION_LENGTH_M = 1000;
const MAX_LANDMARK_OFFSET_M = 150;

function locateLandmarks(route: Route, landmarks: NearbyLandmark[], fromM: number): RoutePoi[] {
  const section = route.points.filter(
    ({ distM }) => distM >= fromM && distM <= fromM + SECTION_LENGTH_M,
  );
  return landmarks
    .filter((landmark) => landmark.isNotable)
    .flatMap(({ title, fact, lat, lon }) =>
      findPasses(section, { lat, lon }, MAX_LANDMARK_OFFSET_M).map(({ distM }): RoutePoi => ({
        kind: 'landmark',
        distM,
        lat,
        lon,
        title,
        fact,
      })),
    );
}

/** Gives a race that the catalog lacks its neighborhoods, and the best landmark of each section. */
export async function findRoutePlaces(db: Database, route: Route): Promise<RoutePoi[]> {
  const places: RoutePoi[] = [];
  const isNew = ({ title }: { title: string }): boolean =>
    !places.some((place) => place.title === title);
  for (const distM of listDistances(route.distanceM, SECTION_LENGTH_M).slice(0, -1)) {
    const position = getPositionAt(route.points, distM);
    const nearby = await findNearbyPlaces(db, position);
    const area = nearby.neighborhoods.filter(isNew).find(({ isCurrent }) => isCurrent);
    if (area) places.push({ kind: 'neighborhood', distM, ...position, title: area.title });
    places.push(...locateLandmarks(route, nearby.landmarks.filter(isNew), distM).slice(0, 1));
  }
  return places;
}
