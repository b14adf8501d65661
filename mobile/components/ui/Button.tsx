import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, opacities, radii, sizes, spacing, withOpacity } from '../../theme';
import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

const LABEL_COLORS = {
  primary: colors.onAccent,
  secondary: colors.text,
  destructive: colors.error,
  link: colors.primary,
} as const;

interface ButtonProps extends Action {
  variant?: keyof typeof LABEL_COLORS;
  size?: 'large' | 'small';
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers where the label alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = variant === 'link' ? 'small' : 'large',
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const color = LABEL_COLORS[variant];
  return (
    <SpringPressable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[size], styles[variant], style]}
    >
      {isLoading && <ActivityIndicator color={color} />}
      {icon && !isLoading && <Icon name={icon} color={color} />}
      <Text
        variant={size === 'large' ? 'headline' : 'bodyStrong'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
  large: { minHeight: sizes.button, paddingHorizontal: spacing.xl },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  destructive: { backgroundColor: withOpacity(colors.error, opacities.tint) },
  link: { paddingHorizontal: 0 },
});
