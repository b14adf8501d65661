import type { Course, CoursePoint, LatLon } from '../../api/types.gen';
import { getPositionAt } from '../../engine/course/lookup';
import type { Units } from '../../lib/units';
import type { MapLine, MapMarker } from '../../platform/map';
import { colors } from '../../theme';
import { getDistanceTicks } from '../chart/chartScale';
import { getHardestHill, getWaterStations } from '../race/courseFacts';

const MARKER_STYLES = {
  start: { color: colors.success, borderColor: colors.background, radiusPx: 7, hasGlow: false },
  finish: { color: colors.text, borderColor: colors.background, radiusPx: 6, hasGlow: false },
  aid: { color: colors.water, borderColor: colors.background, radiusPx: 4.5, hasGlow: false },
  denseAid: { color: colors.water, borderColor: colors.water, radiusPx: 2.6, hasGlow: false },
  distance: { color: colors.background, borderColor: colors.text, radiusPx: 4, hasGlow: false },
  cursor: { color: colors.primary, borderColor: colors.text, radiusPx: 6, hasGlow: true },
  runner: { color: colors.primary, borderColor: colors.text, radiusPx: 8, hasGlow: true },
  spot: { color: colors.supporter, borderColor: colors.text, radiusPx: 8, hasGlow: true },
  squad: { color: colors.supporter, borderColor: colors.text, radiusPx: 5, hasGlow: false },
} as const;

/** A finer step would rebuild the course's lines for every position. */
const COVERED_STEP_M = 25;
/** More full-size dots than this would hide the route of a small map. */
const MAX_FULL_SIZE_AID_COUNT = 12;

export interface CourseMarker {
  id: string;
  kind: keyof typeof MARKER_STYLES;
  coordinate: LatLon;
  label?: string;
}

export function toMapMarker({ kind, ...marker }: CourseMarker): MapMarker {
  return { ...marker, ...MARKER_STYLES[kind] };
}

export interface CourseSection {
  startDistM: number;
  endDistM: number;
}

function slicePoints(points: CoursePoint[], { startDistM, endDistM }: CourseSection): LatLon[] {
  return [
    getPositionAt(points, startDistM),
    ...points.filter(({ distM }) => distM > startDistM && distM < endDistM),
    getPositionAt(points, endDistM),
  ];
}

export function roundCoveredDistanceM(distanceM: number): number {
  return Math.round(distanceM / COVERED_STEP_M) * COVERED_STEP_M;
}

export function buildRouteLine(coordinates: LatLon[], isOutline = false): MapLine {
  return {
    id: 'route',
    coordinates,
    color: colors.primary,
    isDashed: isOutline,
    hasGlow: !isOutline,
  };
}

/** The route with its hardest climb or, given `coveredDistanceM`, with the part already run. */
export function buildCourseLines(
  course: Course,
  coveredDistanceM?: number,
  section: CourseSection = { startDistM: 0, endDistM: course.distanceM },
): MapLine[] {
  const { points } = course;
  if (points.length < 2) return [];
  const isOutline = course.geometry === 'outline';
  const route = buildRouteLine(slicePoints(points, section), isOutline);

  if (coveredDistanceM !== undefined) {
    const covered = slicePoints(points, {
      ...section,
      endDistM: Math.min(coveredDistanceM, section.endDistM),
    });
    return [
      { ...route, color: colors.inactive, hasGlow: false },
      { ...route, id: 'covered', coordinates: covered },
    ];
  }

  const hill = getHardestHill(course);
  if (!hill || isOutline) return [route];
  const climb = slicePoints(points, hill);
  return [route, { ...route, id: 'climb', coordinates: climb, color: colors.caution }];
}

export function buildEndpointMarkers(coordinates: readonly LatLon[]): CourseMarker[] {
  const start = coordinates[0];
  const finish = coordinates.at(-1);
  if (!start || !finish) return [];
  return [
    { id: 'start', kind: 'start', coordinate: start },
    { id: 'finish', kind: 'finish', coordinate: finish },
  ];
}

/** An outline has none, because it does not say where a distance lies on the ground. */
export function buildAidMarkers(course: Course, isLargeMap = false): CourseMarker[] {
  if (course.geometry === 'outline') return [];
  const stations = getWaterStations(course);
  const kind = stations.length > MAX_FULL_SIZE_AID_COUNT && !isLargeMap ? 'denseAid' : 'aid';
  return stations.map((poi) => ({ id: poi.id, kind, coordinate: poi }));
}

/** The distances of the elevation chart's axis. An outline has none, as it has no aid markers. */
export function buildDistanceMarkers(course: Course, units: Units): CourseMarker[] {
  if (course.geometry === 'outline') return [];
  return getDistanceTicks(course.distanceM, units)
    .filter(({ distM }) => distM > 0 && distM < course.distanceM)
    .map(({ distM, label }) => ({
      id: `distance-${label}`,
      kind: 'distance',
      coordinate: getPositionAt(course.points, distM),
      label: `${label} ${units}`,
    }));
}
