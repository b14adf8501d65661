import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Icon, Text } from '../../../components/ui';
import { useSpokenText } from '../../../hooks/run/useTalkBack';
import { colors, iconSizes, radii, spacing } from '../../../theme';
import type { Preview } from '../../preview';

/** Shows what a runner would hear: the coach's line and the volume of the music under it. */
export function Caption({ preview: { device } }: { preview: Preview }): ReactElement {
  const insets = useSafeAreaInsets();
  const spokenText = useSpokenText();
  const { isMusicPlaying, isMusicDucked, isRecording, transcript } = useStore(device);
  const text = isRecording ? `“${transcript}”` : spokenText;
  const musicColor = isMusicDucked ? colors.caution : colors.success;

  return (
    <View style={[styles.container, { top: insets.top + spacing.xs }]}>
      {text && (
        <View style={styles.bubble}>
          <Icon
            name={isRecording ? 'mic' : 'volume-high'}
            size={iconSizes.sm}
            color={colors.primary}
          />
          <Text variant="captionStrong" style={styles.text}>
            {text}
          </Text>
        </View>
      )}
      {isMusicPlaying && (
        <View style={[styles.bubble, styles.music]}>
          <Icon name="musical-notes" size={iconSizes.sm} color={musicColor} />
          <Text variant="micro" color={musicColor}>
            {isMusicDucked ? 'Music 20%' : 'Music 100%'}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    gap: spacing.xs,
    pointerEvents: 'none',
  },
  bubble: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.overlay,
  },
  music: { paddingVertical: spacing.xs },
  text: { flexShrink: 1 },
});
