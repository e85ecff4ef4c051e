import type { TextStyle } from 'react-native';

import { fontFamilies } from './fonts';

/** Layouts are designed for system text sizes up to this multiple of the default. */
export const MAX_FONT_SCALE = 1.5;
/** The limit for a label whose width cannot grow, such as a badge, a segment or a grid caption. */
export const MAX_COMPACT_FONT_SCALE = 1.2;

export const typography = {
  display: { fontFamily: fontFamilies.title, fontSize: 44, lineHeight: 50, letterSpacing: -1 },
  title: { fontFamily: fontFamilies.title, fontSize: 30, lineHeight: 36, letterSpacing: -0.5 },
  heading: { fontFamily: fontFamilies.title, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  quote: { fontFamily: fontFamilies.title, fontSize: 20, lineHeight: 27, letterSpacing: -0.2 },
  name: { fontFamily: fontFamilies.title, fontSize: 18, lineHeight: 24 },
  nameSmall: { fontFamily: fontFamilies.title, fontSize: 15, lineHeight: 18 },
  button: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 20 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  bubble: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 20 },
  input: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: fontFamilies.semiBold, fontSize: 11, lineHeight: 14 },
  tabSelected: { fontFamily: fontFamilies.bold, fontSize: 11, lineHeight: 14 },
  overline: {
    fontFamily: fontFamilies.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 2,
    textTransform: 'uppercase',
  },
  accent: { fontFamily: fontFamilies.accent, fontSize: 24, lineHeight: 26 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
