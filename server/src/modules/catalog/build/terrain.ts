import type { LatLon } from '../../../http/fields.js';
import { getElevationAt, sumElevationGain } from '../../courses/elevation.js';
import { getDistanceM, getPositionAt } from '../../courses/polyline.js';
import type { Route, RoutePoint } from '../../courses/route.js';
import { findMinBy, roundTo } from '../../courses/series.js';
import { listMileMarkerDistances, type CatalogEntry, type Layer } from '../schemas.js';

/** Closer to the finish than this, the farthest point adds nothing to the outline. */
const MIN_REMAINING_DISTANCE_M = 1000;

function findFarthestPoint(route: Route, start: LatLon): RoutePoint | undefined {
  const point = findMinBy(route.points, (position) => -getDistanceM(start, position));
  return point && route.distanceM - point.distM >= MIN_REMAINING_DISTANCE_M ? point : undefined;
}

/** Reduces a route to summary figures: three positions, mile marker elevations and hills. */
export function buildTerrainLayers(
  route: Route,
  origin: Layer,
): Pick<CatalogEntry, 'route' | 'elevation' | 'hills'> {
  const getEleM = (distM: number): number => roundTo(getElevationAt(route.elevation, distM), 1);
  const start = getPositionAt(route.points, 0);
  const finish = getPositionAt(route.points, route.distanceM);
  const hills = route.hills.map((hill) => ({ ...hill, baseEleM: getEleM(hill.startDistM) }));
  return {
    route: { ...origin, start, farthestPoint: findFarthestPoint(route, start), finish },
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
