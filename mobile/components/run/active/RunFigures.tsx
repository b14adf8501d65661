import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Course } from '../../../api/types.gen';
import { useRunValue } from '../../../hooks/run/useRun';
import { spacing } from '../../../theme';
import { ElevationChart } from '../../chart/ElevationChart';
import { StatRow } from '../../ui';
import { RunStat, RunStatCard } from './RunStat';
import {
  selectAveragePace,
  selectDistance,
  selectHeartRate,
  selectLastSplit,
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

export function RunFigures({ hasElevation }: { hasElevation: boolean }): ReactElement {
  const course = useRunValue((run) => run.course);
  const hasHeartRate = useRunValue(({ progress }) => progress.heartRateBpm !== null);

  return (
    <>
      <StatRow style={!hasHeartRate && !course && styles.twoFigures}>
        <RunStat selectStat={selectTime} />
        <RunStat selectStat={selectDistance} />
        {hasHeartRate && <RunStat selectStat={selectHeartRate} />}
        {!hasHeartRate && course && <RunStat selectStat={selectAveragePace} />}
      </StatRow>
      {hasElevation && course && course.elevation.length > 0 && <ElevationStrip course={course} />}
      <View style={styles.cards}>
        <RunStatCard selectStat={course ? selectNextAid : selectAveragePace} />
        <RunStatCard selectStat={course ? selectNextHill : selectLastSplit} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  twoFigures: { justifyContent: 'space-around' },
  cards: { flexDirection: 'row', gap: spacing.md },
});
