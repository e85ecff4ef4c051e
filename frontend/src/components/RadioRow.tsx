import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { sizes, spacing, stateStyles } from '../theme';
import { AppText } from './AppText';
import { RadioIndicator } from './RadioIndicator';

interface RadioRowProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ label, isSelected, onPress }: RadioRowProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && stateStyles.pressed]}
    >
      <AppText variant={isSelected ? 'label' : 'body'} color={isSelected ? 'primary' : 'text'} style={styles.label}>
        {label}
      </AppText>
      <RadioIndicator isSelected={isSelected} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.input, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
