export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, full: 999 } as const;

export const borderWidths = { thin: 1, thick: 2 } as const;

export const iconSizes = { xs: 14, sm: 16, md: 20, lg: 22, xl: 24, xxl: 32 } as const;

export const opacities = { pressed: 0.7, disabled: 0.4 } as const;

/** Dimensions, in points, that several components share. */
export const sizes = {
  gutter: 16,
  sheetGutter: 20,
  touchTarget: 44,
  button: 52,
  input: 52,
  radio: 22,
  tag: 32,
  pill: 24,
  badge: 20,
  avatar: 44,
  tabHeader: 76,
  stackHeader: 56,
  offlineBanner: 36,
  row: 56,
  rowWithSubtitle: 64,
  rowTile: 32,
  tabBar: 64,
  /** Bottom padding that keeps the end of a tab's content clear of the floating tab bar. */
  tabBarClearance: 108,
} as const;
