import { useState, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, MAX_FONT_SCALE, typography } from '../theme';
import { countCodePoints } from '../utils/text';
import { Field } from './Field';
import { inputStyles, inputTextStyle } from './inputStyles';

const MULTILINE_MIN_HEIGHT = 88;

export interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  value: string;
  isOptional?: boolean;
  hint?: string;
  error?: string;
  /** Shows a counter. Input is never truncated, so the form must validate the length. */
  maxCodePoints?: number;
  /** Inside a Sheet, the sheet text input of the services. */
  inputComponent?: ComponentType<TextInputProps>;
}

export function TextField({
  label,
  isOptional,
  hint,
  error,
  maxCodePoints,
  inputComponent: Input = TextInput,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const counter =
    maxCodePoints === undefined ? undefined : { count: countCodePoints(inputProps.value), maxCount: maxCodePoints };
  const isInvalid = Boolean(error);

  return (
    <Field label={label} isOptional={isOptional} counter={counter} hint={hint} error={error}>
      <Input
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          inputStyles.box,
          styles.text,
          inputProps.multiline && styles.multiline,
          (isFocused || isInvalid) && inputStyles.emphasized,
          isInvalid && inputStyles.invalid,
          style,
        ]}
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  text: { ...inputTextStyle, color: colors.text },
  multiline: { ...typography.input, minHeight: MULTILINE_MIN_HEIGHT, textAlignVertical: 'top' },
});
