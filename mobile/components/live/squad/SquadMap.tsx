import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Course, SquadMember } from '../../../api/types.gen';
import { getPositionAt } from '../../../engine/course/lookup';
import { useRunValue } from '../../../hooks/run/useRun';
import { radii } from '../../../theme';
import { CourseMap } from '../../map/CourseMap';
import { slicePoints, type CourseMarker } from '../../map/scene';

const MAP_TO_WINDOW_RATIO = 0.32;
const FITTED_MEMBER_COUNT = 5;
/** The section moves in steps, so that the map does not shift with every position. */
const SECTION_STEP_M = 250;

interface SquadMapProps {
  course: Course;
  /** Earlier members decide the zoom, and keep their labels where labels would overlap. */
  members: SquadMember[];
  /** Shows only the section around the runner, because neighbors overlap on a whole marathon. */
  isZoomed: boolean;
}

function toMarker(course: Course, { id, displayName, distanceM }: SquadMember): CourseMarker {
  const coordinate = getPositionAt(course.points, distanceM);
  return { id, kind: 'squad', coordinate, label: displayName };
}

export function SquadMap({ course, members, isZoomed }: SquadMapProps): ReactElement {
  const height = useWindowDimensions().height * MAP_TO_WINDOW_RATIO;
  const ownDistM = useRunValue(({ progress }) => progress.courseDistanceM) ?? 0;

  const locatedMembers = members.filter(({ receivedAtMs }) => receivedAtMs !== null);
  const distancesM = [
    ownDistM,
    ...locatedMembers.slice(0, FITTED_MEMBER_COUNT).map(({ distanceM }) => distanceM),
  ];
  const startDistM = (Math.floor(Math.min(...distancesM) / SECTION_STEP_M) - 1) * SECTION_STEP_M;
  const endDistM = (Math.ceil(Math.max(...distancesM) / SECTION_STEP_M) + 1) * SECTION_STEP_M;
  const section = useMemo(
    () => slicePoints(course.points, startDistM, endDistM),
    [course, startDistM, endDistM],
  );

  const markers = locatedMembers
    .filter(({ distanceM }) => !isZoomed || (distanceM >= startDistM && distanceM <= endDistM))
    .map((member) => toMarker(course, member));
  // Members are drawn at their distance along the course, so the runner must be too.
  const ownCoordinate = getPositionAt(course.points, ownDistM);
  markers.unshift({ id: 'runner', kind: 'runner', coordinate: ownCoordinate, label: 'You' });

  return (
    <CourseMap
      course={isZoomed ? null : course}
      route={section}
      isOutline={course.geometry === 'outline'}
      hasEndpoints={!isZoomed}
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
