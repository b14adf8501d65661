import type { ReactElement } from 'react';

import type { Course } from '../../api/types.gen';
import {
  ELEVATION_UNITS,
  formatDistanceValue,
  formatElevationValue,
  UNKNOWN_VALUE,
} from '../../lib/format';
import type { Units } from '../../lib/units';
import { Stat, StatRow } from '../ui';
import { getWaterStations } from './courseFacts';

export function CourseStats({ course, units }: { course: Course; units: Units }): ReactElement {
  const { distanceM, elevationGainM } = course;
  const stationCount = getWaterStations(course).length;
  return (
    <StatRow>
      <Stat label="Distance" value={formatDistanceValue(distanceM, units)} unit={units} />
      {elevationGainM === null ? (
        <Stat label="Climb" value={UNKNOWN_VALUE} unit="unknown" />
      ) : (
        <Stat
          label="Climb"
          value={formatElevationValue(elevationGainM, units)}
          unit={ELEVATION_UNITS[units]}
        />
      )}
      {course.aidStatus === 'unknown' ? (
        <Stat label="Water" value={UNKNOWN_VALUE} unit="unknown" />
      ) : (
        <Stat
          label="Water"
          value={String(stationCount)}
          unit={stationCount === 1 ? 'stop' : 'stops'}
        />
      )}
    </StatRow>
  );
}
