import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Course } from '../../../api/types.gen';
import { colors, radii, spacing } from '../../../theme';
import { CourseMap } from '../../map/CourseMap';
import { IconButton, Sheet, StatusPill } from '../../ui';
import { getHardestHill, getWaterStations } from '../courseFacts';

const MAP_TO_WINDOW_RATIO = 0.64;

/** Opens a large map with a legend. The map in the page is fixed, so that the page can scroll. */
export function ExpandMapButton({ course }: { course: Course }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const height = useWindowDimensions().height * MAP_TO_WINDOW_RATIO;
  const hasRoute = course.geometry === 'route';

  return (
    <>
      <IconButton
        variant="overlay"
        icon="expand"
        label="Expand map"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title="The course"
        isContentDraggable={false}
        onClose={() => setIsOpen(false)}
      >
        <CourseMap course={course} hasAidMarkers isInteractive style={[styles.map, { height }]} />
        <View style={styles.legend}>
          <StatusPill hasDot label="Start" color={colors.success} />
          <StatusPill hasDot label="Finish" color={colors.text} />
          {hasRoute && getWaterStations(course).length > 0 && (
            <StatusPill hasDot label="Water" color={colors.water} />
          )}
          {hasRoute && getHardestHill(course) && (
            <StatusPill hasDot label="Hardest climb" color={colors.caution} />
          )}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  map: { borderRadius: radii.card },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.xs },
});
