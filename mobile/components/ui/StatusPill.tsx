import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, iconSizes, opacities, radii, spacing, withOpacity } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface StatusPillProps {
  label: string;
  color?: string;
  icon?: IconName;
  hasDot?: boolean;
  size?: 'small' | 'large';
  style?: StyleProp<ViewStyle>;
}

export function StatusPill({
  label,
  color = colors.textSecondary,
  icon,
  hasDot = false,
  size = 'small',
  style,
}: StatusPillProps): ReactElement {
  const isLarge = size === 'large';
  const backgroundColor = withOpacity(color, opacities.tint);
  return (
    <View style={[styles.pill, isLarge && styles.large, { backgroundColor }, style]}>
      {hasDot && <View style={[styles.dot, { backgroundColor: color }]} />}
      {icon && <Icon name={icon} size={isLarge ? iconSizes.md : iconSizes.sm} color={color} />}
      <Text variant={isLarge ? 'headline' : 'captionStrong'} color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.sm,
  },
  large: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, borderRadius: radii.pill },
  dot: { width: 6, height: 6, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
