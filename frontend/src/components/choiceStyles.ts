import { StyleSheet } from 'react-native';

import { borderWidths, colors, spacing } from '../theme';

/** The outline of a selectable chip or row. */
export const choiceStyles = StyleSheet.create({
  box: {
    paddingHorizontal: spacing.lg,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    // The padding compensates for the thicker border, so that selection does not move the content.
    paddingHorizontal: spacing.lg - (borderWidths.thick - borderWidths.thin),
    borderWidth: borderWidths.thick,
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
});
