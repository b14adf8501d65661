import { and, between, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { createBox, landmarks, neighborhoods } from '../../db/schema/nearby.js';
import type { LatLon } from '../../http/fields.js';
import { getDistanceM } from '../courses/polyline.js';
import { listCatalogLandmarks } from './catalog-landmarks.js';
import {
  findContainingNeighborhood,
  getBounds,
  getCenter,
  sortByProximity,
  type Bounds,
  type Neighborhood,
} from './boundary.js';
import { NOTABILITY_BY_TYPE, type Landmark } from './landmark-file.js';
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

function selectLandmarks(db: Database, bounds: Bounds): Promise<Landmark[]> {
  return db
    .select()
    .from(landmarks)
    .where(
      and(
        between(landmarks.lat, bounds.south, bounds.north),
        between(landmarks.lon, bounds.west, bounds.east),
      ),
    );
}

function selectNeighborhoods(db: Database, bounds: Bounds): Promise<Neighborhood[]> {
  return db
    .select()
    .from(neighborhoods)
    .where(sql`${createBox(neighborhoods)} && ${createBox(bounds)}`);
}

function isSamePlace(a: NearbyLandmark, b: NearbyLandmark): boolean {
  return a.title === b.title || getDistanceM(a, b) < MIN_LANDMARK_SPACING_M;
}

/** Notable landmarks come first. Within each group, notability shortens the distance. */
function rankLandmarks(candidates: Landmark[], position: LatLon): NearbyLandmark[] {
  const ranked = candidates
    .map(({ notability, ...landmark }) => {
      const distanceM = Math.round(getDistanceM(position, landmark));
      const isNotable = notability >= NOTABILITY_BY_TYPE.public;
      return {
        landmark: { ...landmark, distanceM, isNotable },
        cost: Math.max(distanceM, MIN_RANKED_DISTANCE_M) / 2 ** notability,
      };
    })
    .filter(({ landmark }) => landmark.distanceM <= SEARCH_RADIUS_M)
    .sort((a, b) => Number(b.landmark.isNotable) - Number(a.landmark.isNotable) || a.cost - b.cost);

  const selected: NearbyLandmark[] = [];
  for (const { landmark } of ranked) {
    if (!selected.some((other) => isSamePlace(landmark, other))) selected.push(landmark);
    if (selected.length === MAX_LANDMARK_COUNT) break;
  }
  return selected;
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
    selectLandmarks(db, bounds),
    selectNeighborhoods(db, bounds),
  ]);
  const areas = convertNeighborhoods(importedNeighborhoods, position);
  const towns = areas.some(({ isCurrent }) => isCurrent) ? [] : await findTowns(position);
  return {
    radiusM: SEARCH_RADIUS_M,
    landmarks: rankLandmarks([...catalogLandmarks, ...importedLandmarks], position),
    neighborhoods: sortByProximity([...areas, ...towns], position)
      .sort((a, b) => Number(b.isCurrent) - Number(a.isCurrent))
      .slice(0, MAX_NEIGHBORHOOD_COUNT),
  };
}
