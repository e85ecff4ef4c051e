import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, stateStyles } from '../theme';
import { AppText } from './AppText';
import { choiceStyles } from './choiceStyles';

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
        choiceStyles.box,
        styles.chip,
        isSelected && choiceStyles.selected,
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
  chip: { minHeight: sizes.touchTarget, justifyContent: 'center', borderRadius: radii.full },
});
