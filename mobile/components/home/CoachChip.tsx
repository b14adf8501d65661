import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { COACHES, type CoachId } from '../../engine/coach/roster';
import { radii, sizes, spacing } from '../../theme';
import { CoachAvatar } from '../coach/CoachAvatar';
import { Card, Text } from '../ui';

export function CoachChip({
  coachId,
  onPress,
}: {
  coachId: CoachId;
  onPress: () => void;
}): ReactElement {
  const { name } = COACHES[coachId];
  return (
    <Card accessibilityLabel={`Coach: ${name}`} onPress={onPress} style={styles.chip}>
      <CoachAvatar coachId={coachId} size={26} icon={null} isAnimated={false} />
      <Text variant="bodyStrong">{name}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    padding: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radii.pill,
  },
});
