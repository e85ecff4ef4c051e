/** Returns the six-digit `hexColor` as an rgba() string with `opacity` in the range 0 to 1. */
export function withOpacity(hexColor: string, opacity: number): string {
  const [red, green, blue] = [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
  return `rgba(${red}, ${green}, ${blue}, ${opacity})`;
}

const palette = {
  background: '#F6F1E8',
  surface: '#FEFAF0',
  surfaceInset: '#F8F0E4',
  white: '#FFFFFF',
  heading: '#2C1A0E',
  text: '#3A2818',
  textMuted: '#7A5C3A',
  border: '#D9C7AD',
  borderEmphasis: '#B8956A',
  primary: '#8B2E3C',
  primaryPressed: '#6F2230',
  primaryTint: '#F8E9E5',
  /** For borders and icons only: its contrast on `surface` is below 4.5. */
  upgradeAccent: '#B87333',
  accentOnDark: '#F0D98C',
  tabBar: '#C8AD86',
  danger: '#B33A3A',
  dangerPressed: '#922E2E',
  success: '#2E7D32',
} as const;

export const colors = {
  ...palette,
  transparent: 'transparent',
  fill: withOpacity(palette.border, 0.36),
  divider: withOpacity(palette.border, 0.6),
  tape: withOpacity(palette.border, 0.88),
  primaryBorder: withOpacity(palette.primary, 0.2),
  backdrop: withOpacity(palette.heading, 0.58),
  /** Background of text and controls that lie on a photo. */
  scrim: withOpacity(palette.heading, 0.72),
  fillOnDark: withOpacity(palette.white, 0.18),
  fillOnDarkPressed: withOpacity(palette.white, 0.3),
} as const;

export type ColorName = keyof typeof colors;
