import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';

import { colors, stateStyles } from '../theme';
import type { Option } from '../utils/options';
import { Field } from './Field';
import { SelectBox } from './SelectBox';

const PLACEHOLDER = 'Choose one';
const PLACEHOLDER_VALUE = '';

interface PickerFieldProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  error?: string;
}

export function PickerField<Value extends string>({
  label,
  options,
  value,
  onChange,
  error,
}: PickerFieldProps<Value>): ReactElement {
  const [isWheelVisible, setIsWheelVisible] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label ?? null;
  // On iOS the picker is an inline wheel. Elsewhere it is a control that opens the system's list when touched.
  const isWheel = Platform.OS === 'ios';

  function handleValueChange(pickedValue: string): void {
    const option = options.find((candidate) => candidate.value === pickedValue);
    if (option) onChange(option.value);
  }

  function toggleWheel(): void {
    Keyboard.dismiss();
    setIsWheelVisible(!isWheelVisible);
  }

  const box = (
    <SelectBox
      text={selectedLabel}
      placeholder={PLACEHOLDER}
      icon={isWheelVisible ? 'chevron-up' : 'chevron-down'}
      isActive={isWheelVisible}
      isInvalid={Boolean(error)}
    />
  );
  const picker = (
    <Picker<string>
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value ?? PLACEHOLDER_VALUE}
      onValueChange={handleValueChange}
      itemStyle={styles.wheelItem}
      style={!isWheel && styles.overlay}
    >
      <Picker.Item label={PLACEHOLDER} value={PLACEHOLDER_VALUE} enabled={value === null} />
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );

  return (
    <Field label={label} error={error}>
      {isWheel ? (
        <>
          <Pressable
            role="button"
            aria-label={`${label}, ${selectedLabel ?? PLACEHOLDER}`}
            aria-expanded={isWheelVisible}
            onPress={toggleWheel}
            style={({ pressed }) => pressed && stateStyles.pressed}
          >
            {box}
          </Pressable>
          {isWheelVisible && picker}
        </>
      ) : (
        <View>
          {box}
          {picker}
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  wheelItem: { color: colors.text },
  // TalkBack skips a view whose opacity is exactly 0.
  overlay: { position: 'absolute', width: '100%', height: '100%', opacity: 0.01 },
});
