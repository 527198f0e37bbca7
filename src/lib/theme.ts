/** Design tokens. Components take every color, size and font from here. */
export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#F3F0EA',
  surface: '#FDFDFB',
  /** Track of segmented controls, steppers and progress bars. */
  surfaceMuted: '#EFEDE8',
  /** Selected segment. */
  surfaceRaised: '#FDFDFB',
  text: '#28231F',
  textMuted: '#6A625B',
  /** Text on a `text`, `success` or `danger` fill. */
  textInverse: '#FDFDFB',
  border: '#DCD6D0',
  /** Outlines that carry meaning, such as empty cells and switch tracks. */
  borderStrong: '#B9B1A8',
  accent: '#EA6A2A',
  accentText: '#B8440F',
  /** Fill and outline of a selected control. */
  accentMuted: '#FCEBE1',
  accentBorder: '#F2A47C',
  success: '#2F6F4F',
  warning: '#8A5A00',
  danger: '#B53A26',
  info: '#1F6BB0',
  scrim: '#00000066',
};

export type ColorToken = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorToken, string> = {
  background: '#191715',
  surface: '#24211E',
  surfaceMuted: '#302C28',
  surfaceRaised: '#48423C',
  text: '#EFECE6',
  textMuted: '#A8A19A',
  textInverse: '#191715',
  border: '#423D38',
  borderStrong: '#655E57',
  accent: '#EE844F',
  accentText: '#EE844F',
  accentMuted: '#3D2B21',
  accentBorder: '#9E5C3A',
  success: '#6DBA91',
  warning: '#ECB851',
  danger: '#E58A78',
  info: '#62ABDF',
  scrim: '#00000099',
};

export interface Theme {
  scheme: ColorScheme;
  colors: Record<ColorToken, string>;
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: LIGHT_COLORS },
  dark: { scheme: 'dark', colors: DARK_COLORS },
};

export const SPACING = { tiny: 4, small: 8, gap: 12, gutter: 16, card: 20, section: 28 } as const;

export const RADIUS = { badge: 8, control: 12, button: 16, card: 24, round: 999 } as const;

export const SIZE = {
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  target: 44,
  button: 52,
  floatingBar: 54,
  row: 56,
  sidePanelWidth: 340,
  maxDialogWidth: 400,
  maxFormWidth: 640,
  maxContentWidth: 1200,
} as const;

export const SHADOW = {
  resting: '0px 3px 8px rgba(0, 0, 0, 0.08)',
  raised: '0px 6px 18px rgba(0, 0, 0, 0.2)',
} as const;

export const DISABLED_OPACITY = 0.38;

export const FONT_FAMILY = {
  regular: 'Outfit_400Regular',
  medium: 'Outfit_500Medium',
  semibold: 'Outfit_600SemiBold',
  serifBold: 'Fraunces_700Bold',
  serifBlack: 'Fraunces_900Black',
} as const;

export const TYPOGRAPHY = {
  title: { font: 'serifBlack', fontSize: 30, lineHeight: 38, letterSpacing: -0.5 },
  heading: { font: 'serifBold', fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  subheading: { font: 'serifBold', fontSize: 17, lineHeight: 22 },
  large: { font: 'medium', fontSize: 20, lineHeight: 26 },
  input: { font: 'regular', fontSize: 17, lineHeight: 22 },
  body: { font: 'regular', fontSize: 15, lineHeight: 21 },
  caption: { font: 'regular', fontSize: 13, lineHeight: 18 },
  button: { font: 'semibold', fontSize: 13, lineHeight: 18, letterSpacing: 1.8, textTransform: 'uppercase' },
  label: { font: 'medium', fontSize: 11, lineHeight: 15, letterSpacing: 1.5, textTransform: 'uppercase' },
  tiny: { font: 'medium', fontSize: 11, lineHeight: 14 },
} as const;

/** The limit to which each style follows the user's text size. Text that is already large or wide grows less. */
export const MAX_FONT_SCALES: Record<keyof typeof TYPOGRAPHY, number> = {
  title: 1.2,
  heading: 1.2,
  subheading: 1.3,
  large: 1.3,
  input: 1.6,
  body: 1.6,
  caption: 1.6,
  button: 1.3,
  label: 1.4,
  tiny: 1.2,
};

/** Appends an alpha channel to a `#RRGGBB` color. `opacity` runs from 0 to 1. */
export function applyOpacity(hex: string, opacity: number): string {
  return `${hex}${Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0')}`;
}
