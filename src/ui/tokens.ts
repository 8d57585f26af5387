import type { TextStyle } from 'react-native';

export const colors = {
  background: '#070709',
  surface: '#141418',
  surfaceRaised: '#232329',
  /** Over the picture. White text on it keeps a contrast ratio above 4.5 on a white picture. */
  overlay: 'rgba(32, 32, 39, 0.76)',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  border: 'rgba(255, 255, 255, 0.14)',
  track: 'rgba(255, 255, 255, 0.28)',
  text: '#FFFFFF',
  textSecondary: '#B3B3BF',
  textOnAccent: '#0B0B10',
  danger: '#FF7A80',
  recording: '#FF3B4E',
} as const;

/** The only accent: shutter ring, selection and Pro. */
export const IRIDESCENT_STOPS = ['#7DEBFF', '#A7A6FF', '#FF9BE2', '#FFD98E'] as const;

/** `fill` lights the face, and `neon` is the glow at the preview's edge. */
export const studioLightColors = {
  white: { fill: '#FFFFFF', neon: '#9CC4FF' },
  warm: { fill: '#FFE0B0', neon: '#FF9A2E' },
  pink: { fill: '#FF9AD8', neon: '#FF1FA5' },
  violet: { fill: '#C3A2FF', neon: '#7B2BFF' },
  cyan: { fill: '#8CF4FF', neon: '#00A8FF' },
  lime: { fill: '#D2FF85', neon: '#3FDB00' },
} as const;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { sm: 8, md: 14, lg: 20, xl: 28, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 52,
  icon: 22,
  iconSmall: 16,
  iconStroke: 1.75,
  /** Width limit of a column of controls or text in a wide window. */
  contentWidth: 480,
  /** Below this window height, controls shrink to leave room for the picture. */
  shortWindowHeight: 700,
} as const;

export const fontFamilies = {
  regular: 'Geist_400Regular',
  medium: 'Geist_500Medium',
  semibold: 'Geist_600SemiBold',
} as const;

export const typography = {
  countdown: { fontFamily: fontFamilies.medium, fontSize: 80, lineHeight: 96, letterSpacing: -2 },
  display: { fontFamily: fontFamilies.semibold, fontSize: 30, lineHeight: 35, letterSpacing: -0.8 },
  title: { fontFamily: fontFamilies.semibold, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  headline: {
    fontFamily: fontFamilies.semibold,
    fontSize: 16,
    lineHeight: 22,
    letterSpacing: -0.2,
  },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 18 },
  footnote: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 14, letterSpacing: 0.1 },
} as const satisfies Record<string, TextStyle>;

export const motion = {
  spring: { damping: 34, stiffness: 380, mass: 1 },
  fadeDurationMs: 160,
  resizeDurationMs: 280,
} as const;

const SCRIM_STOPS =
  'rgba(0, 0, 0, 0.78), rgba(0, 0, 0, 0.6) 50%, rgba(0, 0, 0, 0.22) 80%, rgba(0, 0, 0, 0)';

/** Values for the `backgroundImage` style. */
export const gradients = {
  iridescent: `linear-gradient(110deg, ${IRIDESCENT_STOPS.join(', ')})`,
  /** Stands in for a picture that is not rendered yet. */
  placeholder: `linear-gradient(150deg, ${IRIDESCENT_STOPS.map((stop) => `${stop}66`).join(', ')})`,
  backgroundFade: `linear-gradient(to bottom, ${colors.background}00 65%, ${colors.background} 99%)`,
  topScrim: `linear-gradient(to bottom, ${SCRIM_STOPS})`,
  bottomScrim: `linear-gradient(to top, ${SCRIM_STOPS})`,
} as const;
