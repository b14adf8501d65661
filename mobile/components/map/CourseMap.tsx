import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Course, LatLon } from '../../api/types.gen';
import { useServices } from '../../hooks/useServices';
import type { MapPadding, MapViewProps } from '../../platform/map';
import { colors, spacing } from '../../theme';
import { StatusPill } from '../ui';
import { createUniformPadding } from './projection';
import {
  buildAidMarkers,
  buildCourseLines,
  buildEndpointMarkers,
  buildRouteLine,
  toMapMarker,
  type CourseMarker,
} from './scene';
import { SvgMap } from './SvgMap';

const DEFAULT_PADDING = createUniformPadding(spacing.xxl);
const OUTLINE_LABEL_CLEARANCE = 28;

interface CourseMapProps {
  course?: Course | null;
  /** A recorded track; drawn when there is no `course`. */
  route?: LatLon[];
  /** Set when `route` is a section of an outline, which is dashed and labelled. */
  isOutline?: boolean;
  /** Dims the course beyond this distance. */
  coveredDistanceM?: number;
  hasAidMarkers?: boolean;
  /** False when `route` is only a section of a longer course. */
  hasEndpoints?: boolean;
  /** Where labels would overlap, earlier markers keep theirs. */
  markers?: CourseMarker[];
  /** Space to leave free for controls that lie on the map. */
  padding?: Partial<MapPadding>;
  /** Allows panning and zooming on a tiled map. */
  isInteractive?: boolean;
  onPressCoordinate?: (coordinate: LatLon) => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** Draws on the platform's tiled map, or as plain SVG when there is none or it fails to load. */
export function CourseMap({
  course,
  route,
  isOutline = course?.geometry === 'outline',
  coveredDistanceM,
  hasAidMarkers = false,
  hasEndpoints = true,
  markers = [],
  padding,
  isInteractive = false,
  onPressCoordinate,
  accessibilityLabel = 'Course map',
  style,
}: CourseMapProps): ReactElement {
  const { MapView } = useServices().platform.map;
  const [hasLoadError, setHasLoadError] = useState(false);

  const lines = useMemo(() => {
    if (course) return buildCourseLines(course, coveredDistanceM);
    return route && route.length > 1 ? [buildRouteLine(route, isOutline)] : [];
  }, [course, route, isOutline, coveredDistanceM]);

  const { bottom, ...otherPadding } = { ...DEFAULT_PADDING, ...padding };
  const viewProps: MapViewProps = {
    lines,
    markers: [
      ...(course && hasAidMarkers ? buildAidMarkers(course) : []),
      ...(hasEndpoints ? buildEndpointMarkers(course?.points ?? route ?? []) : []),
      ...markers,
    ].map(toMapMarker),
    padding: { ...otherPadding, bottom: bottom + (isOutline ? OUTLINE_LABEL_CLEARANCE : 0) },
    isInteractive,
    onPressCoordinate,
  };

  return (
    <View style={[styles.map, style]}>
      <View accessible role="img" aria-label={accessibilityLabel} style={StyleSheet.absoluteFill}>
        {MapView && !hasLoadError ? (
          <MapView {...viewProps} onLoadError={() => setHasLoadError(true)} />
        ) : (
          <SvgMap {...viewProps} />
        )}
      </View>
      {isOutline && (
        <StatusPill
          label="Outline, not the exact route"
          icon="analytics-outline"
          style={[styles.outlineLabel, { bottom: Math.max(0, bottom - spacing.md) }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: colors.mapGround },
  outlineLabel: {
    position: 'absolute',
    alignSelf: 'center',
    backgroundColor: colors.overlay,
    pointerEvents: 'none',
  },
});
