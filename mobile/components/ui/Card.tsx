import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, spacing, withOpacity } from '../../theme';
import { SpringPressable } from './SpringPressable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  /** Outlines and tints the card, to mark it as selected or important. */
  accentColor?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  onPress,
  accessibilityLabel,
  accentColor,
  style,
}: CardProps): ReactElement {
  const accentStyle = accentColor
    ? { borderColor: accentColor, backgroundColor: withOpacity(accentColor, 0.1) }
    : null;
  const cardStyle = [styles.card, accentStyle, style];

  if (!onPress) {
    return (
      <View
        aria-label={accessibilityLabel}
        accessible={Boolean(accessibilityLabel)}
        style={cardStyle}
      >
        {children}
      </View>
    );
  }
  return (
    <SpringPressable aria-label={accessibilityLabel} onPress={onPress} style={cardStyle}>
      {children}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
