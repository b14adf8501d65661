import { getPositionAt } from '../courses/polyline.js';
import type { Route, RoutePoint } from '../courses/route.js';
import { sortByDistance } from '../courses/series.js';
import { findTurns } from '../courses/turns.js';
import { createStation, isSameStation } from '../courses/stations.js';
import { SAME_CORRECTION_TOLERANCE_M, type Correction } from './detection.js';
import { OBSERVATION_SPACING_M } from './observations.js';

/** Distances stay as they are, because the course is certified; only positions move. */
function shiftSegment(route: Route, correction: Correction): Route {
  const startDistM = correction.startDistM - OBSERVATION_SPACING_M;
  const endDistM = correction.endDistM + OBSERVATION_SPACING_M;
  const line = [
    { distM: startDistM, ...getPositionAt(route.points, startDistM) },
    ...correction.points,
    { distM: endDistM, ...getPositionAt(route.points, endDistM) },
  ];
  const isInSegment = ({ distM }: RoutePoint, marginM = 0): boolean =>
    distM > startDistM - marginM && distM < endDistM + marginM;
  const movePoint = <Point extends RoutePoint>(point: Point): Point =>
    isInSegment(point) ? { ...point, ...getPositionAt(line, point.distM) } : point;

  const points = route.points.map(movePoint);
  const keptPois = route.pois.filter(
    (poi) => poi.kind !== 'turn' || !isInSegment(poi, OBSERVATION_SPACING_M),
  );
  const newTurns = findTurns(points).filter((turn) => isInSegment(turn, OBSERVATION_SPACING_M));
  return {
    ...route,
    points,
    pois: sortByDistance([...keptPois.map(movePoint), ...newTurns]),
    observedStations: route.observedStations?.map(movePoint),
  };
}

function addStation(route: Route, correction: Correction): Route {
  const station = createStation(route.points, 'water', correction.startDistM);
  const otherStations = (route.observedStations ?? []).filter(
    (other) => !isSameStation(other, station, SAME_CORRECTION_TOLERANCE_M),
  );
  return { ...route, observedStations: [...otherStations, station] };
}

export function editRoute(route: Route, correction: Correction): Route {
  return correction.kind === 'route_offset'
    ? shiftSegment(route, correction)
    : addStation(route, correction);
}
