import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Course } from '../../../api/types.gen';
import { useUnits } from '../../../hooks/data/useAccount';
import { colors, spacing } from '../../../theme';
import { CourseMap } from '../../map/CourseMap';
import { MapSheet } from '../../map/MapSheet';
import { buildDistanceMarkers } from '../../map/scene';
import { IconButton, StatusPill } from '../../ui';
import { getHardestHill, getWaterStations } from '../courseFacts';

function CourseLegend({ course }: { course: Course }): ReactElement {
  const hasRoute = course.geometry === 'route';
  return (
    <View style={styles.legend}>
      <StatusPill hasDot label="Start" color={colors.success} />
      <StatusPill hasDot label="Finish" color={colors.text} />
      {hasRoute && getWaterStations(course).length > 0 && (
        <StatusPill hasDot label="Water" color={colors.water} />
      )}
      {hasRoute && getHardestHill(course) && (
        <StatusPill hasDot label="Climb" color={colors.caution} />
      )}
    </View>
  );
}

export function ExpandMapButton({ course }: { course: Course }): ReactElement {
  const units = useUnits();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        variant="overlay"
        icon="expand"
        label="Expand map"
        onPress={() => setIsOpen(true)}
      />
      <MapSheet
        isOpen={isOpen}
        title="The course"
        legend={<CourseLegend course={course} />}
        onClose={() => setIsOpen(false)}
      >
        <CourseMap
          course={course}
          hasAidMarkers
          markers={buildDistanceMarkers(course, units)}
          isInteractive
          accessibilityLabel="Large course map"
          style={StyleSheet.absoluteFill}
        />
      </MapSheet>
    </>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.xs },
});
