import type { ReactElement, ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors, iconSizes, spacing } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** A larger label needs the icon's width to stay on one line. */
const MAX_FONT_SCALE_WITH_ICON = 1.15;

interface StatProps {
  label?: string;
  value: string;
  unit?: string;
  caption?: string;
  icon?: IconName;
  labelColor?: string;
  size?: 'medium' | 'large';
  isTabular?: boolean;
}

/** A figure with its label and unit, which screen readers announce as one element. */
export function Stat({
  label,
  value,
  unit,
  caption,
  icon,
  labelColor = colors.textSecondary,
  size = 'medium',
  isTabular,
}: StatProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View accessible aria-label={[label, value, unit, caption].filter(Boolean).join(' ')}>
      {label ? (
        <View style={styles.label}>
          {icon && fontScale <= MAX_FONT_SCALE_WITH_ICON && (
            <Icon name={icon} size={iconSizes.sm} color={labelColor} />
          )}
          <Text variant="label" color={labelColor}>
            {label}
          </Text>
        </View>
      ) : null}
      <View style={styles.figure}>
        <Text variant={size === 'large' ? 'title' : 'heading'} isTabular={isTabular}>
          {value}
        </Text>
        {unit ? <Text variant="caption">{unit}</Text> : null}
      </View>
      {caption ? <Text variant="caption">{caption}</Text> : null}
    </View>
  );
}

interface StatRowProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function StatRow({ children, style }: StatRowProps): ReactElement {
  return <View style={[styles.row, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginBottom: 2 },
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.md },
});
