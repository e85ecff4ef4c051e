import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { borderWidths, colors, radii, sizes } from '../theme';

const SELECTED_RING_WIDTH = 7;

interface RadioIndicatorProps {
  isSelected: boolean;
}

export function RadioIndicator({ isSelected }: RadioIndicatorProps): ReactElement {
  return <View style={[styles.indicator, isSelected && styles.selected]} />;
}

const styles = StyleSheet.create({
  indicator: {
    width: sizes.radio,
    height: sizes.radio,
    borderRadius: radii.full,
    borderWidth: borderWidths.thin,
    borderColor: colors.borderEmphasis,
    backgroundColor: colors.white,
  },
  selected: { borderWidth: SELECTED_RING_WIDTH, borderColor: colors.primary },
});
