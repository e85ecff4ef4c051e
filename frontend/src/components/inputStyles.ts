import { StyleSheet } from 'react-native';

import { borderWidths, colors, radii, sizes, spacing, typography } from '../theme';

const BORDER_GROWTH = borderWidths.thick - borderWidths.thin;

/** It has no `lineHeight`, with which iOS draws the text of a single-line input below its center. */
export const inputTextStyle = { fontFamily: typography.input.fontFamily, fontSize: typography.input.fontSize };

/** The box that text, date and picker inputs share. */
export const inputStyles = StyleSheet.create({
  box: {
    minHeight: sizes.input,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
    borderWidth: borderWidths.thin,
    borderColor: colors.borderEmphasis,
    backgroundColor: colors.white,
  },
  emphasized: {
    paddingHorizontal: spacing.lg - BORDER_GROWTH,
    paddingVertical: spacing.md - BORDER_GROWTH,
    borderWidth: borderWidths.thick,
    borderColor: colors.primary,
  },
  invalid: { borderColor: colors.danger },
});
