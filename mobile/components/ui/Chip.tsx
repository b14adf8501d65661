import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, iconSizes, opacities, radii, sizes, spacing, withOpacity } from '../../theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

interface ChipProps extends Action {
  isSelected?: boolean;
  trailingIcon?: IconName;
  /** Use `radio` for one choice of several. */
  role?: 'button' | 'radio';
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  isSelected = false,
  role = 'button',
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const color = isSelected ? colors.primary : colors.text;
  const stateProps =
    role === 'radio' ? { 'aria-checked': isSelected } : { 'aria-selected': isSelected };
  return (
    <SpringPressable
      role={role}
      aria-label={accessibilityLabel}
      {...stateProps}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={iconSizes.sm} color={color} />}
      <Text variant="captionStrong" color={color} numberOfLines={1}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={iconSizes.sm} color={color} />}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: withOpacity(colors.primary, 0.5),
    backgroundColor: withOpacity(colors.primary, opacities.tint),
  },
});
