import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { RunSummary } from '../../api/types.gen';
import type { Units } from '../../lib/units';
import { spacing } from '../../theme';
import { Stat, StatRow } from '../ui';
import { ProfileChart } from './ProfileChart';
import { buildProfileSeries } from './profileSeries';
import { SplitsSection } from './SplitsSection';

const PACE_CHART_HEIGHT = 120;
const HEART_RATE_CHART_HEIGHT = 72;

interface RunAnalysisProps {
  summary: RunSummary;
  distanceM: number;
  units: Units;
}

/** The charts, which share one cursor, and the splits. */
export function RunAnalysis({ summary, distanceM, units }: RunAnalysisProps): ReactElement {
  const { profile, splits, averageHr, maxHr } = summary;
  const [cursorDistM, setCursorDistM] = useState<number | null>(null);
  const { pace, elevation, heartRate } = useMemo(
    () => buildProfileSeries(profile, distanceM, units),
    [profile, distanceM, units],
  );
  const chartProps = { distanceM, units, cursorDistM, onScrub: setCursorDistM };

  return (
    <>
      {pace && (
        <ProfileChart
          {...chartProps}
          title={elevation ? 'Pace and elevation' : 'Pace'}
          seriesList={elevation ? [pace, elevation] : [pace]}
          height={PACE_CHART_HEIGHT}
        />
      )}
      <SplitsSection splits={splits[units]} units={units} />
      {heartRate && (
        <ProfileChart
          {...chartProps}
          title="Heart rate"
          seriesList={[heartRate]}
          height={HEART_RATE_CHART_HEIGHT}
        />
      )}
      {heartRate && averageHr !== null && maxHr !== null && (
        <StatRow style={styles.heartRateStats}>
          <Stat label="Average" value={heartRate.formatValue(averageHr)} unit={heartRate.unit} />
          <Stat label="Peak" value={heartRate.formatValue(maxHr)} unit={heartRate.unit} />
        </StatRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heartRateStats: { justifyContent: 'flex-start', gap: spacing.xxl, marginTop: spacing.md },
});
