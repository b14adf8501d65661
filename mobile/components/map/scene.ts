import type { Course, CoursePoint, LatLon } from '../../api/types.gen';
import { getPositionAt } from '../../engine/course/lookup';
import type { MapLine, MapMarker } from '../../platform/map';
import { colors } from '../../theme';
import { getHardestHill, getWaterStations } from '../race/courseFacts';

const MARKER_STYLES = {
  start: { color: colors.success, borderColor: colors.background, radiusPx: 7, hasGlow: false },
  finish: { color: colors.text, borderColor: colors.background, radiusPx: 6, hasGlow: false },
  aid: { color: colors.water, borderColor: colors.background, radiusPx: 4.5, hasGlow: false },
  denseAid: { color: colors.water, borderColor: colors.water, radiusPx: 2.6, hasGlow: false },
  cursor: { color: colors.primary, borderColor: colors.text, radiusPx: 6, hasGlow: true },
  runner: { color: colors.primary, borderColor: colors.text, radiusPx: 8, hasGlow: true },
  spot: { color: colors.supporter, borderColor: colors.text, radiusPx: 8, hasGlow: true },
  squad: { color: colors.supporter, borderColor: colors.text, radiusPx: 5, hasGlow: false },
} as const;

/** More full-size dots than this would hide the route under them. */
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

export function slicePoints(points: CoursePoint[], startDistM: number, endDistM: number): LatLon[] {
  return [
    getPositionAt(points, startDistM),
    ...points.filter(({ distM }) => distM > startDistM && distM < endDistM),
    getPositionAt(points, endDistM),
  ];
}

export function buildRouteLine(coordinates: LatLon[], isOutline: boolean): MapLine {
  return {
    id: 'route',
    coordinates,
    color: colors.primary,
    isDashed: isOutline,
    hasGlow: !isOutline,
  };
}

/** The route with its hardest climb or, given `coveredDistanceM`, with the part already run. */
export function buildCourseLines(course: Course, coveredDistanceM?: number): MapLine[] {
  const { points } = course;
  if (points.length < 2) return [];
  const isOutline = course.geometry === 'outline';
  const route = buildRouteLine(points, isOutline);

  if (coveredDistanceM !== undefined) {
    const covered = slicePoints(points, 0, Math.min(coveredDistanceM, course.distanceM));
    return [
      { ...route, color: colors.inactive, hasGlow: false },
      { ...route, id: 'covered', coordinates: covered },
    ];
  }

  const hill = getHardestHill(course);
  if (!hill || isOutline) return [route];
  const climb = slicePoints(points, hill.startDistM, hill.endDistM);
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
export function buildAidMarkers(course: Course): CourseMarker[] {
  if (course.geometry === 'outline') return [];
  const stations = getWaterStations(course);
  const kind = stations.length > MAX_FULL_SIZE_AID_COUNT ? 'denseAid' : 'aid';
  return stations.map((poi) => ({ id: poi.id, kind, coordinate: poi }));
}
