import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Run, RunSummary } from '../../api/types.gen';
import {
  ELEVATION_UNITS,
  formatDistanceValue,
  formatDuration,
  formatElevationValue,
  formatPaceValue,
  UNIT_NAMES,
} from '../../lib/format';
import { getRunDurationSec, isCompletedRace, isWholeSplit } from '../../lib/runs';
import { getPaceSecPerKm, type Units } from '../../lib/units';
import { spacing } from '../../theme';
import { Stat, StatRow } from '../ui';

const COLUMN_COUNT = 3;
/** A smaller difference between elapsed and moving time is not a stop. */
const MIN_STOPPED_TIME_SEC = 10;

interface RunStat {
  label: string;
  value: string;
  unit?: string;
}

interface RunStatsProps {
  run: Run;
  summary: RunSummary | null;
  units: Units;
}

function getRunStats(run: Run, units: Units): RunStat[] {
  const durationSec = getRunDurationSec(run);
  const paceSecPerKm = getPaceSecPerKm(run.distanceM, durationSec);
  return [
    isCompletedRace(run)
      ? { label: 'Distance', value: formatDistanceValue(run.distanceM, units), unit: units }
      : { label: 'Time', value: formatDuration(durationSec) },
    { label: 'Pace', value: formatPaceValue(paceSecPerKm, units), unit: `/${units}` },
  ];
}

function getSummaryStats(summary: RunSummary, units: Units): RunStat[] {
  const { averageHr, goalTimeSec, elevationGainM } = summary;
  const wholeSplits = summary.splits[units].filter((split) => isWholeSplit(split, units));
  const stats: RunStat[] = [];
  if (averageHr !== null)
    stats.push({ label: 'Heart', value: String(Math.round(averageHr)), unit: 'bpm' });
  if (elevationGainM !== null) {
    const value = formatElevationValue(elevationGainM, units);
    stats.push({ label: 'Climb', value, unit: ELEVATION_UNITS[units] });
  }
  if (goalTimeSec !== null) stats.push({ label: 'Goal', value: formatDuration(goalTimeSec) });
  if (wholeSplits.length > 1) {
    const value = formatDuration(Math.min(...wholeSplits.map(({ durationSec }) => durationSec)));
    stats.push({ label: `Best ${UNIT_NAMES[units].singular.toLowerCase()}`, value });
  }
  return stats;
}

function getStoppedTimeStats(run: Run): RunStat[] {
  const stoppedTimeSec = run.elapsedTimeSec - run.movingTimeSec;
  if (stoppedTimeSec < MIN_STOPPED_TIME_SEC) return [];
  return [{ label: 'Stopped', value: formatDuration(stoppedTimeSec) }];
}

/** At most two rows, and no row with a single stat. */
function limitToGrid(stats: RunStat[]): RunStat[] {
  return stats.slice(0, stats.length > COLUMN_COUNT + 1 ? 2 * COLUMN_COUNT : COLUMN_COUNT);
}

export function RunStats({ run, summary, units }: RunStatsProps): ReactElement {
  const stats = limitToGrid([
    ...getRunStats(run, units),
    ...(summary ? getSummaryStats(summary, units) : []),
    ...getStoppedTimeStats(run),
  ]);

  return (
    <StatRow style={styles.grid}>
      {Array.from({ length: COLUMN_COUNT }, (_, columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {stats
            .filter((_stat, index) => index % COLUMN_COUNT === columnIndex)
            .map((stat) => (
              <Stat key={stat.label} {...stat} />
            ))}
        </View>
      ))}
    </StatRow>
  );
}

const styles = StyleSheet.create({
  grid: { marginTop: spacing.screen },
  column: { gap: spacing.lg },
});
