import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Course, SquadMember } from '../../../api/types.gen';
import { getPositionAt } from '../../../engine/course/lookup';
import { useRunValue } from '../../../hooks/run/useRun';
import { radii } from '../../../theme';
import { CourseMap } from '../../map/CourseMap';
import type { CourseMarker } from '../../map/scene';

const MAP_TO_WINDOW_RATIO = 0.3;

interface SquadMapProps {
  course: Course;
  /** Where labels would overlap, earlier members keep theirs. */
  members: SquadMember[];
}

export function SquadMap({ course, members }: SquadMapProps): ReactElement {
  const height = useWindowDimensions().height * MAP_TO_WINDOW_RATIO;
  const position = useRunValue(({ progress }) => progress.position);
  const markers = members.map(({ id, displayName, location, distanceM }): CourseMarker => ({
    id,
    kind: 'squad',
    coordinate: location ?? getPositionAt(course.points, distanceM),
    label: displayName,
  }));
  if (position)
    markers.unshift({ id: 'runner', kind: 'runner', coordinate: position, label: 'You' });

  return (
    <CourseMap
      course={course}
      markers={markers}
      isInteractive
      accessibilityLabel="Squad map"
      style={[styles.map, { height }]}
    />
  );
}

const styles = StyleSheet.create({
  map: { borderRadius: radii.card },
});
