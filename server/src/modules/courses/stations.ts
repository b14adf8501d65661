import { getPositionAt } from './polyline.js';
import type { RoutePoi, RoutePoint } from './route.js';

export type StationKind = 'water' | 'aid' | 'toilet';

const STATION_TITLES: Record<StationKind, string> = {
  water: 'Water',
  aid: 'Aid station',
  toilet: 'Toilets',
};

export function hasWater(poi: Pick<RoutePoi, 'kind'>): boolean {
  return poi.kind === 'water' || poi.kind === 'aid';
}

export function isStation(poi: RoutePoi): boolean {
  return hasWater(poi) || poi.kind === 'toilet';
}

export function createStation(
  points: readonly RoutePoint[],
  kind: StationKind,
  distM: number,
): RoutePoi {
  return { kind, distM, ...getPositionAt(points, distM), title: STATION_TITLES[kind] };
}

export function isSameStation(station: RoutePoi, other: RoutePoi, toleranceM: number): boolean {
  return (
    hasWater(station) === hasWater(other) && Math.abs(station.distM - other.distM) < toleranceM
  );
}
