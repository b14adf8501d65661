import type { TextStyle } from 'react-native';

/** Returns a `#rrggbb` color with an alpha channel; `opacity` is from 0 to 1. */
export function withOpacity(hexColor: string, opacity: number): string {
  const alphaByte = Math.round(opacity * 255);
  return `${hexColor}${alphaByte.toString(16).padStart(2, '0')}`;
}

const WHITE = '#ffffff';

export const colors = {
  background: '#0e0e0e',
  sheet: '#1a1919',
  /** Opaque ground for labels and controls that float above other content. */
  overlay: '#29282b',
  mapGround: '#151419',
  surface: withOpacity(WHITE, 0.05),
  surfaceRaised: withOpacity(WHITE, 0.08),
  border: withOpacity(WHITE, 0.1),
  divider: withOpacity(WHITE, 0.07),
  /** The outline of an input; it has a contrast of 3 against the background and sheets. */
  outline: '#6b6970',
  /** The part of a route, chart or switch that is not reached or not on. */
  inactive: '#55535a',
  shadow: '#000000',

  text: WHITE,
  textSecondary: '#adaaaa',
  onAccent: '#14091f',

  primary: '#cc97ff',
  primaryDeep: '#9c48ea',
  water: '#699cff',
  caution: '#fbbf24',
  success: '#34d399',
  supporter: '#ff6daf',
  error: '#ff6e84',
} as const;

export const opacities = { tint: 0.15, disabled: 0.4, backdrop: 0.65 } as const;

export const fonts = {
  regular: 'MonaSans_400Regular',
  semiBold: 'MonaSans_600SemiBold',
  extraBold: 'MonaSans_800ExtraBold',
} as const;

export const typography = {
  hero: { fontFamily: fonts.extraBold, fontSize: 108, lineHeight: 116, letterSpacing: -5 },
  heroCompact: { fontFamily: fonts.extraBold, fontSize: 72, lineHeight: 78, letterSpacing: -3 },
  heroTitle: { fontFamily: fonts.extraBold, fontSize: 72, lineHeight: 88, letterSpacing: -3 },
  display: { fontFamily: fonts.extraBold, fontSize: 56, lineHeight: 64, letterSpacing: -2.2 },
  title: { fontFamily: fonts.extraBold, fontSize: 32, lineHeight: 38, letterSpacing: -1 },
  heading: { fontFamily: fonts.extraBold, fontSize: 26, lineHeight: 31, letterSpacing: -0.8 },
  subheading: { fontFamily: fonts.extraBold, fontSize: 21, lineHeight: 26, letterSpacing: -0.5 },
  headline: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: fonts.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
  micro: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

/** A button, chip or table cell has one line, so it follows the system text size only this far. */
export const MAX_CONTROL_FONT_SCALE = 1.3;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, screen: 20 } as const;

export const radii = { sm: 10, md: 14, card: 20, sheet: 28, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  runTouchTarget: 64,
  button: 56,
  iconDisc: 40,
  thumbnail: 56,
  tabBar: 64,
  /** Below this window height, screens use their tighter layout. */
  compactWindowHeight: 720,
  /** Below this window width, rows of controls use their tighter layout. */
  narrowWindowWidth: 390,
} as const;

export const iconSizes = { sm: 15, md: 20, lg: 28 } as const;

export const motion = {
  fastMs: 150,
  normalMs: 250,
  pressedScale: 0.97,
  spring: { damping: 22, stiffness: 280, mass: 0.8 },
} as const;
