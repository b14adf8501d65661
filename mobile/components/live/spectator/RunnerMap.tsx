import type { ComponentProps, ReactElement } from 'react';
import type { Course, LiveSnapshot } from '../../../api/types.gen';
import { getPositionAt } from '../../../engine/course/lookup';
import { useUnits } from '../../../hooks/data/useAccount';
import { formatCourseMark } from '../../../lib/format';
import { CourseMap } from '../../map/CourseMap';
import type { CourseMarker } from '../../map/scene';

interface RunnerMapProps extends ComponentProps<typeof CourseMap> {
  snapshot: LiveSnapshot;
  course: Course | undefined;
  spotDistM?: number | null;
}

export function RunnerMap({
  snapshot,
  course,
  spotDistM = snapshot.spotDistM,
  ...mapProps
}: RunnerMapProps): ReactElement {
  const units = useUnits();
  const { position, runnerName, state } = snapshot;
  const markers: CourseMarker[] = [];
  if (position) {
    const label = formatCourseMark(position.distanceM, units);
    markers.push({ id: 'runner', kind: 'runner', coordinate: position, label });
  }
  // An outline does not say where a distance lies on the ground.
  if (spotDistM !== null && course?.geometry === 'route' && state !== 'finished') {
    const coordinate = getPositionAt(course.points, spotDistM);
    markers.push({ id: 'spot', kind: 'spot', coordinate, label: 'Your spot' });
  }

  return (
    <CourseMap
      course={course}
      coveredDistanceM={position?.distanceM}
      hasEndpoints={course !== undefined}
      markers={markers}
      accessibilityLabel={`Map of ${runnerName}’s run`}
      {...mapProps}
    />
  );
}
