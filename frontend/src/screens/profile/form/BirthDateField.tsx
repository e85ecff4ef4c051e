import { parseISO, subYears } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { Keyboard, Pressable } from 'react-native';

import { Field } from '../../../components/Field';
import { SelectBox } from '../../../components/SelectBox';
import { getServices } from '../../../services/services';
import { stateStyles } from '../../../theme';
import { toCalendarDate } from '../../../utils/age';
import { formatLongDate } from '../../../utils/dates';

const LABEL = 'Birth date';
const PLACEHOLDER = 'Choose a date';
/** Without a minimum, Android's picker stops at 1970. */
const MINIMUM_DATE = new Date(1900, 0, 1);
/** Where the picker starts. The field stays empty until the member chooses a date. */
const INITIAL_PICKER_AGE = 30;

interface BirthDateFieldProps {
  value: string | null;
  onChange: (birthDate: string) => void;
  isLocked: boolean;
  error?: string;
}

export function BirthDateField({ value, onChange, isLocked, error }: BirthDateFieldProps): ReactElement {
  const { DatePicker } = getServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [today] = useState(() => new Date());
  // Unlike the Date constructor, `parseISO` reads a date without a time as local midnight.
  const date = value === null ? null : parseISO(value);
  const text = date && formatLongDate(date);

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <Field label={LABEL} error={error} hint={isLocked ? 'Contact support to correct your birth date.' : undefined}>
      <Pressable
        role="button"
        aria-label={`${LABEL}, ${text ?? PLACEHOLDER}`}
        aria-expanded={isPickerOpen}
        disabled={isLocked}
        onPress={togglePicker}
        style={({ pressed }) => pressed && stateStyles.pressed}
      >
        <SelectBox
          text={text}
          placeholder={PLACEHOLDER}
          icon={isLocked ? 'lock-closed-outline' : 'calendar-outline'}
          isActive={isPickerOpen}
          isInvalid={Boolean(error)}
        />
      </Pressable>
      {isPickerOpen && (
        <DatePicker
          accessibilityLabel="Date picker"
          value={date ?? subYears(today, INITIAL_PICKER_AGE)}
          minimumDate={MINIMUM_DATE}
          maximumDate={today}
          onChange={(pickedDate) => onChange(toCalendarDate(pickedDate))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
