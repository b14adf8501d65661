import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { colors, typography } from '../../theme';

type TextVariant = keyof typeof typography;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: string;
  align?: 'left' | 'center' | 'right';
  /** Gives every digit one width, so that a running clock does not jitter. */
  isTabular?: boolean;
}

const SECONDARY_VARIANTS: readonly TextVariant[] = ['caption', 'label', 'micro'];

/** Text that is already large grows less with the system text size. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  hero: 1,
  heroCompact: 1,
  heroTitle: 1,
  display: 1,
  title: 1.15,
  heading: 1.15,
  subheading: 1.3,
  label: 1.3,
  micro: 1.3,
};
const DEFAULT_MAX_FONT_SCALE = 2;

export function Text({
  variant = 'body',
  color = SECONDARY_VARIANTS.includes(variant) ? colors.textSecondary : colors.text,
  align,
  isTabular = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[typography[variant], { color, textAlign: align }, isTabular && styles.tabular, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // Tabular figures fill their cells, so tight tracking would make them touch.
  tabular: { fontVariant: ['tabular-nums'], letterSpacing: 0 },
});
