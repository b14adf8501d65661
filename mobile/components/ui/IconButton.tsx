import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../../theme';
import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';

const BACKGROUND_COLORS = {
  neutral: colors.surfaceRaised,
  primary: colors.primary,
  overlay: colors.overlay,
  plain: 'transparent',
} as const;

const ICON_TO_BUTTON_RATIO = 0.45;

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof BACKGROUND_COLORS;
  size?: number;
  color?: string;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'neutral',
  size = sizes.touchTarget,
  color = variant === 'primary' ? colors.onAccent : colors.text,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const backgroundColor = BACKGROUND_COLORS[variant];
  return (
    <SpringPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { width: size, height: size, backgroundColor }]}
    >
      <Icon name={icon} size={Math.round(size * ICON_TO_BUTTON_RATIO)} color={color} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
