import { createContext, use } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { field: 14, sheet: 20, pill: 999 };
export const TOUCH_TARGET = 48;

export const TYPOGRAPHY = StyleSheet.create({
  display: { fontSize: 40, lineHeight: 48, fontWeight: '700' },
  headline: { fontSize: 26, lineHeight: 32, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 13, lineHeight: 17, fontWeight: '500' },
});

export const LIGHT_COLORS = {
  header: '#4B22C9',
  successHeader: '#0A6E3F',
  warningHeader: '#855200',
  dangerHeader: '#B3261E',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#E6E2EF',
  onHeaderStale: '#C4C2CC',
  brand: '#4B22C9',
  onBrand: '#FFFFFF',
  brandSurface: '#EFEAFF',
  surface: '#FFFFFF',
  surfaceMuted: '#F3F3F6',
  divider: '#E2E1E8',
  outline: '#8A8797',
  text: '#17151F',
  textMuted: '#5C5969',
  success: '#0A6E3F',
  successSurface: '#E2F5EA',
  warning: '#855200',
  warningSurface: '#FFF2D6',
  danger: '#B3261E',
  dangerSurface: '#FDEAE8',
  scrim: '#00000080',
};

export type ColorName = keyof typeof LIGHT_COLORS;

/** The colours that have a matching `…Surface`. */
export type Tone = 'brand' | 'success' | 'warning' | 'danger';

const DARK_COLORS: typeof LIGHT_COLORS = {
  ...LIGHT_COLORS,
  header: '#2E1A78',
  successHeader: '#0B4D2E',
  warningHeader: '#5C3A04',
  dangerHeader: '#7D1D17',
  brand: '#B9A6FF',
  onBrand: '#1D0B5C',
  brandSurface: '#2A2247',
  surface: '#141318',
  surfaceMuted: '#212027',
  divider: '#2F2E37',
  outline: '#767385',
  text: '#F3F2F7',
  textMuted: '#ABA8B8',
  success: '#6FD79F',
  successSurface: '#12301F',
  warning: '#F2BE5C',
  warningSurface: '#372A10',
  danger: '#FF9C92',
  dangerSurface: '#3E1B18',
  scrim: '#000000B0',
};

/** Each has a contrast of 4.5 or more with white. */
export const MONOGRAM_COLORS = [
  '#0B6BCB',
  '#C2410C',
  '#0F766E',
  '#BE185D',
  '#4D7C0F',
  '#9333EA',
  '#A16207',
  '#475569',
];

/** A context, so that the system's colour scheme has one subscriber and not one per element. */
export const ColorsContext = createContext(LIGHT_COLORS);

export function useSystemColors(): typeof LIGHT_COLORS {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

export function useColors(): typeof LIGHT_COLORS {
  return use(ColorsContext);
}

/** Whether the system's text size is so large that a grid needs fewer columns. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= 1.3;
}
