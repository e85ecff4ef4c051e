import { format, isValid, parseISO } from 'date-fns';
import type { ReactElement } from 'react';

import type { DatePickerProps } from '../../src/services/services';
import { colors, fontFamilies, radii, spacing, typography } from '../../src/theme';

const INPUT_DATE_FORMAT = 'yyyy-MM-dd';

export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  const { accessibilityLabel, value, minimumDate, maximumDate, onChange } = props;
  return (
    <input
      type="date"
      aria-label={accessibilityLabel}
      defaultValue={format(value, INPUT_DATE_FORMAT)}
      min={format(minimumDate, INPUT_DATE_FORMAT)}
      max={format(maximumDate, INPUT_DATE_FORMAT)}
      onChange={({ target }) => {
        const date = parseISO(target.value);
        if (isValid(date) && target.validity.valid) onChange(date);
      }}
      style={{
        padding: spacing.md,
        border: `1px solid ${colors.borderEmphasis}`,
        borderRadius: radii.md,
        color: colors.text,
        fontFamily: fontFamilies.regular,
        fontSize: typography.input.fontSize,
      }}
    />
  );
}
