import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, spacing, withOpacity } from '../../theme';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useErrorAnnouncement } from './useErrorAnnouncement';

export const MESSAGE_TONES = {
  info: { color: colors.textSecondary, icon: 'information-circle' },
  success: { color: colors.success, icon: 'checkmark-circle' },
  caution: { color: colors.caution, icon: 'warning' },
  error: { color: colors.error, icon: 'alert-circle' },
} as const;

export type MessageTone = keyof typeof MESSAGE_TONES;

interface BannerProps {
  message: string;
  tone?: MessageTone;
  icon?: IconName;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

/** An inline message that stays for as long as its cause does. */
export function Banner({ message, tone = 'info', icon, action, style }: BannerProps): ReactElement {
  const { color, icon: toneIcon } = MESSAGE_TONES[tone];
  useErrorAnnouncement(tone === 'error' ? message : undefined);
  return (
    <View style={[styles.banner, { backgroundColor: withOpacity(color, 0.12) }, style]}>
      <Icon name={icon ?? toneIcon} color={color} />
      <Text
        variant="caption"
        role={tone === 'error' ? 'alert' : undefined}
        aria-live="polite"
        color={colors.text}
        style={styles.message}
      >
        {message}
      </Text>
      {action && <Button variant="link" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
  },
  message: { flex: 1, paddingVertical: 10 },
});
