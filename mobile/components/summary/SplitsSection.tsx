import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Split } from '../../api/types.gen';
import { formatPace, formatPaceValue, formatSignedDuration, UNIT_NAMES } from '../../lib/format';
import type { Units } from '../../lib/units';
import { colors, MAX_CONTROL_FONT_SCALE, radii, spacing } from '../../theme';
import { SectionHeader, Text, useExpandableList } from '../ui';
import { buildSplitRows, type SplitRow } from './splitRows';

const COLLAPSED_SPLIT_COUNT = 7;
const BAR_COLORS = [colors.primaryDeep, colors.primary] as const;

export const SplitsSection = memo(function SplitsSection({
  splits,
  units,
}: {
  splits: Split[];
  units: Units;
}): ReactElement | null {
  const rows = buildSplitRows(splits, units);
  const { visibleItems, toggleAction } = useExpandableList(rows, COLLAPSED_SPLIT_COUNT, 'splits');
  if (rows.length === 0) return null;
  const hasPlan = rows.some(({ planDeltaSec }) => planDeltaSec !== null);

  return (
    <>
      <SectionHeader title="Splits" action={toggleAction} />
      <View aria-hidden style={styles.columnTitles}>
        <Text variant="micro" style={styles.label}>
          {UNIT_NAMES[units].singular}
        </Text>
        <Text variant="micro" style={styles.track}>
          Pace
        </Text>
        {hasPlan && <Text variant="micro">vs plan</Text>}
      </View>
      {visibleItems.map((row) => (
        <SplitBar key={row.index} row={row} units={units} hasPlan={hasPlan} />
      ))}
    </>
  );
});

function describeSplit({ label, paceSecPerKm, planDeltaSec }: SplitRow, units: Units): string {
  const description = `${UNIT_NAMES[units].singular} ${label}, ${formatPace(paceSecPerKm, units)}`;
  if (planDeltaSec === null) return description;
  return `${description}, ${formatSignedDuration(planDeltaSec)} against the plan`;
}

interface SplitBarProps {
  row: SplitRow;
  units: Units;
  hasPlan: boolean;
}

function SplitBar({ row, units, hasPlan }: SplitBarProps): ReactElement {
  const { label, paceSecPerKm, barFraction, planDeltaSec } = row;
  const isOnPlan = planDeltaSec !== null && planDeltaSec <= 0;
  return (
    <View accessible aria-label={describeSplit(row, units)} style={styles.row}>
      <Text variant="caption" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} style={styles.label}>
        {label}
      </Text>
      <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} style={styles.pace}>
        {formatPaceValue(paceSecPerKm, units)}
      </Text>
      <View style={styles.track}>
        <LinearGradient
          colors={BAR_COLORS}
          start={[0, 0]}
          end={[1, 0]}
          style={[styles.bar, { width: `${barFraction * 100}%` }]}
        />
      </View>
      {hasPlan && (
        <Text
          variant="caption"
          align="right"
          color={isOnPlan ? colors.success : undefined}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.delta}
        >
          {planDeltaSec !== null && formatSignedDuration(planDeltaSec)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columnTitles: { flexDirection: 'row', marginBottom: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.xs },
  label: { width: 40 },
  pace: { width: 56 },
  track: { flex: 1 },
  bar: { height: spacing.md, borderRadius: radii.pill },
  delta: { width: 60 },
});
