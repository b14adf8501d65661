import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Course, LatLon } from '../../../api/types.gen';
import { getPositionAt } from '../../../engine/course/lookup';
import { useScreenInsets, type Size } from '../../../hooks/useLayout';
import type { MapPadding } from '../../../platform/map';
import { sizes, spacing } from '../../../theme';
import { CourseMap } from '../../map/CourseMap';
import { createUniformPadding, fitProjection } from '../../map/projection';
import type { CourseMarker } from '../../map/scene';
import { BottomFade } from '../../ui';
import { ExpandMapButton } from './ExpandMapButton';

const MAP_TO_WINDOW_RATIO = 0.35;
const BUTTON_PITCH = sizes.touchTarget + spacing.sm;

export function useRaceMapHeight(): number {
  return useScreenInsets().top + Math.round(useWindowDimensions().height * MAP_TO_WINDOW_RATIO);
}

/** Fits the route between the map's buttons or below them, whichever draws it larger. */
function selectPadding(points: LatLon[], size: Size, topInset: number): MapPadding {
  const sidePadding = spacing.screen + BUTTON_PITCH;
  const between = {
    top: topInset + spacing.md,
    right: sidePadding,
    bottom: spacing.xl,
    left: sidePadding,
  };
  const below = { ...createUniformPadding(spacing.xl), top: topInset + 2 * BUTTON_PITCH };
  const getScale = (padding: MapPadding): number =>
    fitProjection(points, { ...size, padding })?.pixelsPerM ?? 0;
  return getScale(below) > getScale(between) ? below : between;
}

interface RaceMapHeroProps {
  course: Course;
  cursorDistM: number | undefined;
}

export function RaceMapHero({ course, cursorDistM }: RaceMapHeroProps): ReactElement {
  const { points } = course;
  const { top } = useScreenInsets();
  const { width } = useWindowDimensions();
  const height = useRaceMapHeight();
  const padding = useMemo(
    () => selectPadding(points, { width, height }, top),
    [points, width, height, top],
  );
  const markers: CourseMarker[] =
    cursorDistM === undefined
      ? []
      : [{ id: 'cursor', kind: 'cursor', coordinate: getPositionAt(points, cursorDistM) }];

  return (
    <View>
      <CourseMap
        course={course}
        hasAidMarkers
        markers={markers}
        padding={padding}
        style={{ height }}
      />
      <BottomFade style={styles.fade} />
      <View style={[styles.expandButton, { top: top + BUTTON_PITCH }]}>
        <ExpandMapButton course={course} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { bottom: 0, height: spacing.md },
  expandButton: { position: 'absolute', right: spacing.screen },
});
