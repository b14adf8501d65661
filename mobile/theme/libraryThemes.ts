import { DarkTheme, type Theme } from '@react-navigation/native';
import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';
import { colors, fonts } from './index';

/** Paper's Babel plugin cannot resolve MD3DarkTheme, so importing it bundles every component. */
export const paperTheme: MD3Theme = {
  ...DefaultTheme,
  dark: true,
  // Each weight is a font family of its own, so `fontWeight` must not ask for another.
  fonts: configureFonts({
    config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 },
  }),
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    onPrimary: colors.onAccent,
    background: colors.background,
    surface: colors.sheet,
    surfaceVariant: colors.overlay,
    onSurface: colors.text,
    onSurfaceVariant: colors.textSecondary,
    surfaceDisabled: colors.border,
    onSurfaceDisabled: colors.outline,
    outline: colors.outline,
    error: colors.error,
  },
};

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.primary,
    background: colors.background,
    card: colors.background,
    text: colors.text,
    border: colors.border,
  },
};
