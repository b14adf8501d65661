import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Course } from '../../../api/types.gen';
import { useRunValue } from '../../../hooks/run/useRun';
import { useIsCompactWindow } from '../../../hooks/useLayout';
import { ElevationChart } from '../../chart/ElevationChart';
import { StatRow } from '../../ui';
import { RunStat, RunStatCards } from './RunStat';
import {
  selectAveragePace,
  selectDistance,
  selectHeartRate,
  selectNextAid,
  selectNextHill,
  selectTime,
} from './statSelectors';

const STRIP_HEIGHT = 48;
/** The strip is about this many points wide, so a finer position would redraw the same picture. */
const STRIP_STEP_COUNT = 400;

function ElevationStrip({ course }: { course: Course }): ReactElement {
  const stepM = course.distanceM / STRIP_STEP_COUNT;
  const stepIndex = useRunValue(({ progress }) => Math.round(progress.courseDistanceM / stepM));
  return (
    <ElevationChart
      course={course}
      height={STRIP_HEIGHT}
      coveredDistanceM={(stepIndex ?? 0) * stepM}
    />
  );
}

export function RaceFigures({ hasProgressStrip }: { hasProgressStrip: boolean }): ReactElement {
  const course = useRunValue((run) => run.course);
  const hasHeartRate = useRunValue(({ progress }) => progress.heartRateBpm !== null);
  const { fontScale } = useWindowDimensions();
  // Three large figures fill the row at the default text size.
  const size = useIsCompactWindow() || fontScale > 1 ? 'medium' : 'large';

  return (
    <>
      <StatRow>
        <RunStat size={size} selectStat={selectTime} />
        <RunStat size={size} selectStat={selectDistance} />
        <RunStat size={size} selectStat={hasHeartRate ? selectHeartRate : selectAveragePace} />
      </StatRow>
      {hasProgressStrip && course && <ElevationStrip course={course} />}
      <RunStatCards selectors={[selectNextAid, selectNextHill]} />
    </>
  );
}
