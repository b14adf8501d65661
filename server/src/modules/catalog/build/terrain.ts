import { getElevationAt, sumElevationGain } from '../../courses/elevation.js';
import { getPositionAt } from '../../courses/polyline.js';
import type { Route, RoutePoint } from '../../courses/route.js';
import { getClamped, roundTo, sortByDistance } from '../../courses/series.js';
import { listMileMarkerDistances, type CatalogEntry, type Layer } from '../schemas.js';

/** Closer than this to the start, the finish or another extreme, a point adds nothing. */
const MIN_EXTREME_SPACING_M = 500;
const EXTREME_DECIMAL_COUNT = 3;

function findExtremePoints({ points, distanceM }: Route): RoutePoint[] {
  const byLat = points.toSorted((a, b) => a.lat - b.lat);
  const byLon = points.toSorted((a, b) => a.lon - b.lon);
  const candidates = [byLat, byLon].flatMap((sorted) => [
    getClamped(sorted, 0),
    getClamped(sorted, Infinity),
  ]);
  return sortByDistance(candidates)
    .filter(({ distM }, index, sorted) => {
      const previousDistM = sorted[index - 1]?.distM ?? 0;
      return Math.min(distM - previousDistM, distanceM - distM) >= MIN_EXTREME_SPACING_M;
    })
    .map(({ lat, lon, distM }) => ({
      lat: roundTo(lat, EXTREME_DECIMAL_COUNT),
      lon: roundTo(lon, EXTREME_DECIMAL_COUNT),
      distM,
    }));
}

/** Reduces a route to summary figures: its ends and extent, mile marker elevations and hills. */
export function buildTerrainLayers(
  route: Route,
  origin: Layer,
): Pick<CatalogEntry, 'route' | 'elevation' | 'hills'> {
  const getEleM = (distM: number): number => roundTo(getElevationAt(route.elevation, distM), 1);
  const start = getPositionAt(route.points, 0);
  const finish = getPositionAt(route.points, route.distanceM);
  const hills = route.hills.map((hill) => ({ ...hill, baseEleM: getEleM(hill.startDistM) }));
  return {
    route: { ...origin, start, extremePoints: findExtremePoints(route), finish },
    elevation:
      route.elevation.length === 0
        ? undefined
        : {
            ...origin,
            gainM: sumElevationGain(route.elevation),
            mileMarkersM: listMileMarkerDistances(route.distanceM).map(getEleM),
          },
    hills: hills.length === 0 ? undefined : { ...origin, items: hills },
  };
}
