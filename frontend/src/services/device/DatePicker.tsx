import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { DatePickerProps } from '../services';

function DialogDatePicker({ value, minimumDate, maximumDate, onChange, onClose }: DatePickerProps) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      display: 'spinner',
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) => {
        onChange(date);
        onClose();
      },
      onDismiss: onClose,
    });
  });

  useEffect(() => openDialog(), []);
  return null;
}

function InlineDatePicker({ accessibilityLabel, value, minimumDate, maximumDate, onChange }: DatePickerProps) {
  return (
    <DateTimePicker
      accessibilityLabel={accessibilityLabel}
      mode="date"
      display="spinner"
      themeVariant="light"
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

export const DatePicker = Platform.OS === 'android' ? DialogDatePicker : InlineDatePicker;
