import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRunValue } from '../../../hooks/run/useRun';
import { useIsCompactWindow } from '../../../hooks/useLayout';
import { formatPace, formatPaceValue, UNIT_NAMES } from '../../../lib/format';
import { colors, spacing } from '../../../theme';
import { StatusPill, Text } from '../../ui';
import { getRunStatus } from './runStatus';

function PaceFigure(): ReactElement | null {
  const isCompact = useIsCompactWindow();
  const pace = useRunValue(({ progress, coach }) => {
    const { units } = coach.settings;
    const { paceSecPerKm, plannedPaceSecPerKm } = progress;
    return {
      label:
        plannedPaceSecPerKm === null
          ? `Pace per ${UNIT_NAMES[units].singular}`
          : `Pace · target ${formatPace(plannedPaceSecPerKm, units)}`,
      value: paceSecPerKm === null ? null : formatPaceValue(paceSecPerKm, units),
    };
  });
  if (!pace) return null;

  return (
    <View accessible aria-label={`${pace.label}, now ${pace.value ?? 'unknown'}`}>
      <Text variant="label" align="center">
        {pace.label}
      </Text>
      <Text
        variant={isCompact ? 'display' : 'hero'}
        align="center"
        color={pace.value ? colors.text : colors.outline}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {pace.value ?? '0:00'}
      </Text>
    </View>
  );
}

function RunStatusPill(): ReactElement | null {
  const status = useRunValue(({ progress, raceId }) => getRunStatus(progress, raceId !== null));
  return status && <StatusPill size="large" {...status} style={styles.status} />;
}

export function PaceHero(): ReactElement {
  return (
    <View style={styles.hero}>
      <PaceFigure />
      <RunStatusPill />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { marginBottom: spacing.xs },
  status: { alignSelf: 'center' },
});
