import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRunValue } from '../../../hooks/run/useRun';
import { useIsCompactWindow } from '../../../hooks/useLayout';
import { formatDuration, UNIT_NAMES } from '../../../lib/format';
import { convertDistance } from '../../../lib/units';
import { colors, spacing } from '../../../theme';
import { ProgressBar, Text } from '../../ui';
import { RunStatCards } from './RunStat';
import {
  selectAveragePace,
  selectCurrentSplit,
  selectDistance,
  selectHeartRate,
  selectTime,
} from './statSelectors';

function SplitProgress(): ReactElement | null {
  const split = useRunValue(({ progress, coach }) => {
    const { units } = coach.settings;
    const unitName = UNIT_NAMES[units].singular;
    const distance = convertDistance(progress.distanceM, units);
    const lastSplit = progress.lastSplit[units];
    return {
      label: `${unitName} ${Math.floor(distance) + 1}`,
      lastSplitLabel:
        lastSplit && `Last ${unitName.toLowerCase()} ${formatDuration(lastSplit.durationSec)}`,
      coveredPct: Math.floor((distance % 1) * 100),
    };
  });
  if (!split) return null;

  return (
    <View accessible style={styles.split}>
      <View style={styles.splitLabels}>
        <Text variant="label" color={colors.primary}>
          {split.label}
        </Text>
        <Text variant="label">{split.lastSplitLabel}</Text>
      </View>
      <ProgressBar fraction={split.coveredPct / 100} />
    </View>
  );
}

export function QuickRunFigures({ hasProgressStrip }: { hasProgressStrip: boolean }): ReactElement {
  const hasHeartRate = useRunValue(({ progress }) => progress.heartRateBpm !== null);
  const size = useIsCompactWindow() ? 'medium' : 'large';
  return (
    <>
      <RunStatCards size={size} selectors={[selectTime, selectDistance]} />
      <RunStatCards
        size={size}
        selectors={[selectAveragePace, hasHeartRate ? selectHeartRate : selectCurrentSplit]}
      />
      {hasProgressStrip && <SplitProgress />}
    </>
  );
}

const styles = StyleSheet.create({
  split: { gap: spacing.sm, paddingVertical: spacing.xs },
  splitLabels: { flexDirection: 'row', justifyContent: 'space-between' },
});
