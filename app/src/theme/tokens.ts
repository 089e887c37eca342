import { PixelRatio, type TextStyle, useWindowDimensions } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, gutter: 16 } as const;

export const radius = { field: 8, card: 12, sheet: 20, pill: 999 } as const;

export const size = {
  /** The smallest thing a thumb can hit. */
  target: 44,
  field: 50,
  largeButton: 56,
  /** The widest that a dialog, or the app in a browser, gets. */
  column: 480,
} as const;

/** Room for some words: it grows with the user's text size, so a wrapping row breaks in time. */
export const textRoom = (points: number) => points * PixelRatio.getFontScale();

/** Whether the user's text is so large that words need a line to themselves. */
export function useLargeText() {
  return useWindowDimensions().fontScale >= 1.5;
}

export const typography = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.5 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '800', letterSpacing: -0.4 },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.2 },
  subheading: { fontSize: 18, lineHeight: 24, fontWeight: '700', letterSpacing: -0.2 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
