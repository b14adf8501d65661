import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getNearestMarkerDistM } from '../../../engine/tracking';
import { useRunController, useRunValue } from '../../../hooks/run/useRun';
import {
  formatDistanceValue,
  formatDuration,
  formatProjectedDuration,
  joinDetails,
  UNIT_NAMES,
} from '../../../lib/format';
import { colors, spacing } from '../../../theme';
import { Button, Card, IconButton, showToast, Text } from '../../ui';

function FinishProjection({ isStacked }: { isStacked: boolean }): ReactElement | null {
  const texts = useRunValue(
    ({ progress: { projection } }) =>
      projection && [
        `Likely finish ${formatProjectedDuration(projection.likelySec)}`,
        `At this pace ${formatProjectedDuration(projection.atPaceSec)}`,
      ],
  );
  if (!texts) return null;
  return (
    <Text
      variant="captionStrong"
      color={colors.textSecondary}
      align={isStacked ? 'left' : 'center'}
      style={styles.fill}
    >
      {isStacked ? texts.join('\n') : joinDetails(...texts)}
    </Text>
  );
}

function GoalOffer({ goalTimeSec }: { goalTimeSec: number }): ReactElement {
  const { dispatchEvent } = useRunController();

  return (
    <Card accentColor={colors.primary} style={styles.offer}>
      <View style={styles.fill}>
        <Text variant="label" color={colors.primary}>
          New goal?
        </Text>
        <Text variant="heading">{formatDuration(goalTimeSec)}</Text>
      </View>
      <IconButton
        icon="close"
        label="Keep my goal"
        onPress={() => void dispatchEvent({ type: 'goalOfferDismissed' })}
      />
      <IconButton
        icon="checkmark"
        label="Take the new goal"
        variant="primary"
        onPress={() => void dispatchEvent({ type: 'goalChange', goalTimeSec })}
      />
    </Card>
  );
}

function MarkerCorrection(): ReactElement | null {
  const { dispatchEvent } = useRunController();
  const marker = useRunValue(({ progress, coach }) => {
    const { units } = coach.settings;
    const distM = getNearestMarkerDistM(progress.distanceM, units);
    if (distM === null) return null;
    return {
      units,
      name: `${UNIT_NAMES[units].singular.toLowerCase()} ${formatDistanceValue(distM, units, 0)}`,
    };
  });
  if (!marker) return null;

  return (
    <Button
      label={`I’m at ${marker.name}`}
      icon="flag"
      variant="secondary"
      onPress={() => {
        void dispatchEvent({ type: 'markerCorrection', units: marker.units });
        showToast(`Distance set to ${marker.name}`);
      }}
    />
  );
}

/** Where the race is heading, and the two ways to correct it. */
export function RaceOutlook({ isLocked }: { isLocked: boolean }): ReactElement {
  const canCorrectDistance = useRunValue(({ progress }) => progress.canCorrectDistance) ?? false;
  const hasMarkerButton = canCorrectDistance && !isLocked;
  const offeredGoalSec = useRunValue(({ coach }) => coach.goalOffer?.goalTimeSec);
  if (offeredGoalSec && !isLocked) return <GoalOffer goalTimeSec={offeredGoalSec} />;

  return (
    <View style={styles.row}>
      <FinishProjection isStacked={hasMarkerButton} />
      {hasMarkerButton && <MarkerCorrection />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: spacing.sm },
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  fill: { flex: 1 },
});
