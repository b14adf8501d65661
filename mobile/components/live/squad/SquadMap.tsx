import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Course, SquadMember } from '../../../api/types.gen';
import { getPositionAt } from '../../../engine/course/lookup';
import { useRunValue } from '../../../hooks/run/useRun';
import { useIsCompactWindow } from '../../../hooks/useLayout';
import { radii } from '../../../theme';
import { CourseMap } from '../../map/CourseMap';
import type { CourseMarker } from '../../map/scene';

const MAP_TO_WINDOW_RATIOS = { compact: 0.32, regular: 0.4 } as const;
const FITTED_MEMBER_COUNT = 5;
/** The section moves in steps, so that the map does not shift with every position. */
const SECTION_STEP_M = 250;

interface SquadMapProps {
  course: Course;
  /** Earlier members decide the section, and keep their labels where labels would overlap. */
  members: SquadMember[];
  /** Shows only the section around the runner, because neighbors overlap on a whole marathon. */
  isNearbyOnly: boolean;
}

function toMarker(course: Course, { id, displayName, distanceM }: SquadMember): CourseMarker {
  const coordinate = getPositionAt(course.points, distanceM);
  return { id, kind: 'squad', coordinate, label: displayName };
}

export function SquadMap({ course, members, isNearbyOnly }: SquadMapProps): ReactElement {
  const ratio = MAP_TO_WINDOW_RATIOS[useIsCompactWindow() ? 'compact' : 'regular'];
  const height = useWindowDimensions().height * ratio;
  const ownDistM = useRunValue(({ progress }) => progress.courseDistanceM) ?? 0;

  const locatedMembers = members.filter(({ receivedAtMs }) => receivedAtMs !== null);
  const distancesM = [
    ownDistM,
    ...locatedMembers.slice(0, FITTED_MEMBER_COUNT).map(({ distanceM }) => distanceM),
  ];
  const startDistM = (Math.floor(Math.min(...distancesM) / SECTION_STEP_M) - 1) * SECTION_STEP_M;
  const endDistM = (Math.ceil(Math.max(...distancesM) / SECTION_STEP_M) + 1) * SECTION_STEP_M;
  const section = useMemo(() => ({ startDistM, endDistM }), [startDistM, endDistM]);

  const markers = locatedMembers
    .filter(({ distanceM }) => !isNearbyOnly || (distanceM >= startDistM && distanceM <= endDistM))
    .map((member) => toMarker(course, member));
  // Members are drawn at their distance along the course, so the runner must be too.
  const ownCoordinate = getPositionAt(course.points, ownDistM);
  markers.unshift({ id: 'runner', kind: 'runner', coordinate: ownCoordinate, label: 'You' });

  return (
    <CourseMap
      // A new key resets the pinch zoom when the extent changes.
      key={String(isNearbyOnly)}
      course={course}
      section={isNearbyOnly ? section : undefined}
      coveredDistanceM={ownDistM}
      markers={markers}
      isInteractive
      hasZoomButtons={false}
      accessibilityLabel="Squad map"
      style={[styles.map, { height }]}
    />
  );
}

const styles = StyleSheet.create({
  map: { borderRadius: radii.card },
});
