import { and, between, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { cachePreparedQuery } from '../../db/prepared-query.js';
import { createBox, landmarks, neighborhoods } from '../../db/schema/nearby.js';
import type { LatLon } from '../../http/fields.js';
import { getDistanceM, sortByProximity } from '../courses/polyline.js';
import { listCatalogLandmarks } from './catalog-landmarks.js';
import { findContainingNeighborhood, type Neighborhood } from './boundary.js';
import { getBounds, getCenter } from './bounds.js';
import { isNotable, type Landmark } from './landmark-file.js';
import type { Nearby, NearbyLandmark, NearbyNeighborhood } from './schemas.js';
import { listNearestTowns, TOWN_RADIUS_M } from './towns.js';

const SEARCH_RADIUS_M = 2000;
const MAX_LANDMARK_COUNT = 40;
const MAX_NEIGHBORHOOD_COUNT = 12;
const MAX_TOWN_COUNT = 3;
/** Within this distance only notability decides the order. */
const MIN_RANKED_DISTANCE_M = 200;
/** Closer listings are one place under two names, or too close to announce separately. */
const MIN_LANDMARK_SPACING_M = 40;

const BOUNDS = {
  west: sql.placeholder('west'),
  south: sql.placeholder('south'),
  east: sql.placeholder('east'),
  north: sql.placeholder('north'),
};

const getLandmarkQuery = cachePreparedQuery((db) =>
  db
    .select()
    .from(landmarks)
    .where(
      and(
        between(landmarks.lat, BOUNDS.south, BOUNDS.north),
        between(landmarks.lon, BOUNDS.west, BOUNDS.east),
      ),
    )
    .prepare('list_nearby_landmarks'),
);

const getNeighborhoodQuery = cachePreparedQuery((db) =>
  db
    .select()
    .from(neighborhoods)
    .where(sql`${createBox(neighborhoods)} && ${createBox(BOUNDS)}`)
    .prepare('list_nearby_neighborhoods'),
);

function isSamePlace(a: Landmark, b: Landmark): boolean {
  return a.title === b.title || getDistanceM(a, b) < MIN_LANDMARK_SPACING_M;
}

/** Notable landmarks come first. Within each group, notability shortens the distance. */
function getRankCost(landmark: Landmark, position: LatLon): number {
  const distanceM = Math.max(getDistanceM(position, landmark), MIN_RANKED_DISTANCE_M);
  return (isNotable(landmark) ? 0 : SEARCH_RADIUS_M) + distanceM / 2 ** landmark.notability;
}

function selectLandmarks(candidates: Landmark[], position: LatLon): Landmark[] {
  const ranked = candidates
    .filter((landmark) => getDistanceM(position, landmark) <= SEARCH_RADIUS_M)
    .map((landmark) => ({ landmark, cost: getRankCost(landmark, position) }))
    .sort((a, b) => a.cost - b.cost);
  const selected: Landmark[] = [];
  for (const { landmark } of ranked) {
    if (!selected.some((other) => isSamePlace(landmark, other))) selected.push(landmark);
    if (selected.length === MAX_LANDMARK_COUNT) break;
  }
  return selected;
}

function convertLandmark(landmark: Landmark, position: LatLon): NearbyLandmark {
  const { id, title, fact, lat, lon } = landmark;
  const distanceM = Math.round(getDistanceM(position, landmark));
  return { id, title, fact, lat, lon, distanceM, isNotable: isNotable(landmark) };
}

function convertNeighborhoods(candidates: Neighborhood[], position: LatLon): NearbyNeighborhood[] {
  const current = findContainingNeighborhood(candidates, position);
  return candidates.map((neighborhood) => ({
    id: `neighborhood:${neighborhood.id}`,
    title: neighborhood.title,
    ...getCenter(neighborhood),
    isCurrent: neighborhood === current,
    boundary: neighborhood.boundary,
  }));
}

async function findTowns(position: LatLon): Promise<NearbyNeighborhood[]> {
  const towns = await listNearestTowns(position);
  return towns.slice(0, MAX_TOWN_COUNT).map(({ name, lat, lon }, index) => ({
    id: `town:${lat},${lon}`,
    title: name,
    lat,
    lon,
    isCurrent: index === 0 && getDistanceM(position, { lat, lon }) <= TOWN_RADIUS_M,
    boundary: [],
  }));
}

export async function findNearbyPlaces(db: Database, position: LatLon): Promise<Nearby> {
  const bounds = getBounds([position], SEARCH_RADIUS_M);
  const [catalogLandmarks, importedLandmarks, importedNeighborhoods] = await Promise.all([
    listCatalogLandmarks(bounds),
    getLandmarkQuery(db).execute({ ...bounds }),
    getNeighborhoodQuery(db).execute({ ...bounds }),
  ]);
  const areas = convertNeighborhoods(importedNeighborhoods, position);
  const towns = areas.some(({ isCurrent }) => isCurrent) ? [] : await findTowns(position);
  return {
    radiusM: SEARCH_RADIUS_M,
    landmarks: selectLandmarks([...catalogLandmarks, ...importedLandmarks], position).map(
      (landmark) => convertLandmark(landmark, position),
    ),
    neighborhoods: sortByProximity([...areas, ...towns], position)
      .sort((a, b) => Number(b.isCurrent) - Number(a.isCurrent))
      .slice(0, MAX_NEIGHBORHOOD_COUNT),
  };
}
