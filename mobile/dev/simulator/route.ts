import type { Course, LatLon } from '../../api/types.gen';
import type { RoutePoint } from '../../engine/course/lookup';
import { getDistanceM, offsetPosition } from '../../lib/geo';

/** In Boston's Back Bay, where the catalog has landmarks for a Quick Run to announce. */
const QUICK_RUN_START = { lat: 42.3535, lon: -71.0715 };
/** Corners in meters east and north of the start, about 6 km around. */
const LAP_CORNERS = [
  { x: -1420, y: -520 },
  { x: -1560, y: -160 },
  { x: -120, y: 380 },
  { x: -60, y: 840 },
  { x: 760, y: 860 },
  { x: 900, y: 480 },
  { x: 560, y: -120 },
  { x: 80, y: -180 },
  { x: 0, y: 0 },
];
const LAP_COUNT = 12;

function listLapCorners(start: LatLon): LatLon[] {
  const lap = LAP_CORNERS.map((corner) => offsetPosition(start, corner));
  return Array.from({ length: LAP_COUNT }, () => lap).flat();
}

function measureRoute(positions: LatLon[]): RoutePoint[] {
  let distM = 0;
  return positions.map(({ lat, lon }, index) => {
    distM += getDistanceM(positions[index - 1] ?? { lat, lon }, { lat, lon });
    return { lat, lon, distM };
  });
}

/** The path of the simulated runner. An outline is shorter than its race, so laps follow it. */
export function getSimulatedRoute(course: Course | null): RoutePoint[] {
  if (course?.geometry === 'route') return course.points;
  const positions = course?.points ?? [QUICK_RUN_START];
  return measureRoute([...positions, ...listLapCorners(positions.at(-1) ?? QUICK_RUN_START)]);
}
