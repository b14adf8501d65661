import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { Icon, Text } from '../../../components/ui';
import { useSpokenText } from '../../../hooks/run/useTalkBack';
import { colors, radii, sizes, spacing } from '../../../theme';
import type { Preview } from '../../preview';

interface CaptionProps {
  preview: Preview;
  style?: StyleProp<ViewStyle>;
}

/** Shows what the coach is saying, or what the mic is hearing. */
export function Caption({ preview: { device }, style }: CaptionProps): ReactElement | null {
  const spokenText = useSpokenText();
  const { isRecording, transcript } = useStore(device);
  const text = isRecording ? `“${transcript}”` : spokenText;
  if (!text) return null;

  return (
    <View style={[styles.caption, style]}>
      <Icon name={isRecording ? 'mic' : 'volume-high'} color={colors.primary} />
      <Text variant="captionStrong" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.overlay,
    pointerEvents: 'none',
  },
  text: { flex: 1 },
});
