import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { COACHES, type CoachId } from '../../engine/coach/roster';
import { useIsCompactWindow } from '../../hooks/useLayout';
import { spacing } from '../../theme';
import { CoachAvatar } from '../coach/CoachAvatar';
import { SpringPressable, Text } from '../ui';

const AVATAR_SIZES = { compact: 104, regular: 132 } as const;

export function QuickRunButton({
  coachId,
  onPress,
}: {
  coachId: CoachId;
  onPress: () => void;
}): ReactElement {
  const avatarSize = AVATAR_SIZES[useIsCompactWindow() ? 'compact' : 'regular'];
  return (
    <SpringPressable aria-label="Quick Run" onPress={onPress} style={styles.button}>
      <CoachAvatar coachId={coachId} size={avatarSize} icon="play" />
      <Text variant="subheading" style={styles.title}>
        Quick Run
      </Text>
      <Text variant="caption" align="center">
        Any route, with {COACHES[coachId].name} in your ear
      </Text>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
  title: { marginTop: spacing.screen },
});
