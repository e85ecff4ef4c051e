import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { borderWidths, colors, radii, sizes, spacing, stateStyles } from '../theme';
import { AppText } from './AppText';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Chip({ label, isSelected, onPress, role = 'checkbox', isDisabled, style }: ChipProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.chip,
        isSelected && styles.selected,
        pressed && stateStyles.pressed,
        isDisabled && stateStyles.disabled,
        style,
      ]}
    >
      <AppText variant="label" color={isSelected ? 'primary' : 'text'} align="center">
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    // The padding compensates for the thicker border, so that selection does not reflow a wrapping group.
    paddingHorizontal: spacing.lg - (borderWidths.thick - borderWidths.thin),
    borderWidth: borderWidths.thick,
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
});
