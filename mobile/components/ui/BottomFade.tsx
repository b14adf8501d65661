import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, withOpacity } from '../../theme';

const FADE_COLORS = [withOpacity(colors.background, 0), colors.background] as const;
const FADE_STOPS = [0, 0.7] as const;

/** Fades what lies under it into the background. `style` gives its vertical position. */
export function BottomFade({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  return (
    <LinearGradient colors={FADE_COLORS} locations={FADE_STOPS} style={[styles.fade, style]} />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
