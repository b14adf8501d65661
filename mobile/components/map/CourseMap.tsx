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
  roundCoveredDistanceM,
  toMapMarker,
  type CourseMarker,
  type CourseSection,
} from './scene';
import { SvgMap } from './SvgMap';

const DEFAULT_PADDING = createUniformPadding(spacing.xxl);
const OUTLINE_LABEL_CLEARANCE = 28;

interface CourseMapProps {
  course?: Course | null;
  /** A recorded track; drawn when there is no `course`. */
  route?: LatLon[];
  /** Shows only this part of `course`. Keep it referentially stable. */
  section?: CourseSection;
  /** Dims the course beyond this distance. */
  coveredDistanceM?: number;
  hasAidMarkers?: boolean;
  /** False when the line is only a part of the run. */
  hasEndpoints?: boolean;
  /** Where labels would overlap, earlier markers keep theirs. */
  markers?: CourseMarker[];
  /** Space to leave free for controls that lie on the map. */
  padding?: Partial<MapPadding>;
  /** Allows pinching and panning. */
  isInteractive?: boolean;
  /** False for a small map beside other controls. A tiled map never has the buttons. */
  hasZoomButtons?: boolean;
  onPressCoordinate?: (coordinate: LatLon) => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** Draws on the platform's tiled map, or as plain SVG when there is none or it fails to load. */
export function CourseMap({
  course,
  route,
  section,
  coveredDistanceM,
  hasAidMarkers = false,
  hasEndpoints = section === undefined,
  markers = [],
  padding,
  isInteractive = false,
  hasZoomButtons = true,
  onPressCoordinate,
  accessibilityLabel = 'Course map',
  style,
}: CourseMapProps): ReactElement {
  const { MapView } = useServices().platform.map;
  const [hasLoadError, setHasLoadError] = useState(false);

  const isOutline = course?.geometry === 'outline';
  const coveredM = coveredDistanceM && roundCoveredDistanceM(coveredDistanceM);
  const lines = useMemo(() => {
    if (course) return buildCourseLines(course, coveredM, section);
    return route && route.length > 1 ? [buildRouteLine(route)] : [];
  }, [course, route, section, coveredM]);

  const { bottom, ...otherPadding } = { ...DEFAULT_PADDING, ...padding };
  const viewProps: MapViewProps = {
    lines,
    markers: [
      ...(course && hasAidMarkers ? buildAidMarkers(course, isInteractive) : []),
      ...(hasEndpoints ? buildEndpointMarkers(course?.points ?? route ?? []) : []),
      ...markers,
    ].map(toMapMarker),
    padding: { ...otherPadding, bottom: bottom + (isOutline ? OUTLINE_LABEL_CLEARANCE : 0) },
    isInteractive,
    onPressCoordinate,
  };

  return (
    <View style={[styles.map, style]}>
      {MapView && !hasLoadError ? (
        <View accessible role="img" aria-label={accessibilityLabel} style={StyleSheet.absoluteFill}>
          <MapView {...viewProps} onLoadError={() => setHasLoadError(true)} />
        </View>
      ) : (
        <SvgMap
          {...viewProps}
          accessibilityLabel={accessibilityLabel}
          hasZoomButtons={hasZoomButtons}
        />
      )}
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
