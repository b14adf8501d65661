import { getNearby } from '../../api/sdk.gen';
import type { LatLon, Nearby } from '../../api/types.gen';
import { getDistanceM } from '../../lib/geo';
import { roundTo } from '../../lib/math';
import type { Clock } from '../../platform/clock';
import type { ApiClient } from '../api/apiClient';
import { createMonotonicClock } from '../monotonicClock';

const MIN_REQUEST_INTERVAL_MS = 60_000;
/** Refetching halfway to the edge keeps the places ahead of the runner cached. */
const REFETCH_RADIUS_FRACTION = 0.5;
/** About 100 m, so that no URL holds the runner's exact position. */
const QUERY_DECIMAL_COUNT = 3;

interface NearbyCache {
  /** The latest response, fetched again if `position` is far from it. Null until one succeeds. */
  getNearby(position: LatLon): Promise<Nearby | null>;
}

export function createNearbyCache(api: ApiClient, systemClock: Clock): NearbyCache {
  const clock = createMonotonicClock(systemClock);
  let cached: { center: LatLon; nearby: Nearby } | null = null;
  let nextRequestAtMs = 0;

  function isCovered(position: LatLon): boolean {
    if (!cached) return false;
    return getDistanceM(cached.center, position) < cached.nearby.radiusM * REFETCH_RADIUS_FRACTION;
  }

  async function fetchNearby({ lat, lon }: LatLon): Promise<void> {
    nextRequestAtMs = clock.getTimeMs() + MIN_REQUEST_INTERVAL_MS;
    const query = {
      lat: roundTo(lat, QUERY_DECIMAL_COUNT),
      lon: roundTo(lon, QUERY_DECIMAL_COUNT),
    };
    const nearby = await api
      .sendRequest((options) => getNearby({ ...options, query }))
      .catch(() => null);
    if (nearby) cached = { center: query, nearby };
  }

  return {
    async getNearby(position) {
      if (!isCovered(position) && clock.getTimeMs() >= nextRequestAtMs) await fetchNearby(position);
      return cached?.nearby ?? null;
    },
  };
}
