import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import type { Option } from '../utils/options';
import { Chip } from './Chip';
import { Field } from './Field';

interface BaseProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  /** `grid` has two equal columns; `wrap` sizes each chip to its label. */
  layout?: 'grid' | 'wrap';
  error?: string;
}

interface SingleSelection<Value> extends BaseProps<Value> {
  isMultiple?: false;
  value: NoInfer<Value> | null;
  onChange: (value: Value) => void;
}

interface MultipleSelection<Value> extends BaseProps<Value> {
  isMultiple: true;
  value: readonly NoInfer<Value>[];
  onChange: (values: Value[]) => void;
  /** Shows a counter, and disables unselected chips once this many are selected. */
  maxCount?: number;
}

type ChipGroupProps<Value> = SingleSelection<Value> | MultipleSelection<Value>;

export function ChipGroup<Value extends string>(props: ChipGroupProps<Value>): ReactElement {
  const { label, options, layout = 'grid', error } = props;
  const selectedValues: readonly (Value | null)[] = props.isMultiple ? props.value : [props.value];
  const maxCount = props.isMultiple ? props.maxCount : undefined;
  const isFull = maxCount !== undefined && selectedValues.length >= maxCount;

  function handlePress(value: Value): void {
    if (!props.isMultiple) {
      props.onChange(value);
    } else if (props.value.includes(value)) {
      props.onChange(props.value.filter((selectedValue) => selectedValue !== value));
    } else {
      props.onChange([...props.value, value]);
    }
  }

  return (
    <Field
      label={label}
      error={error}
      counter={maxCount === undefined ? undefined : { count: selectedValues.length, maxCount }}
    >
      <View role={props.isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.chips}>
        {options.map((option) => {
          const isSelected = selectedValues.includes(option.value);
          return (
            <Chip
              key={option.value}
              label={option.label}
              role={props.isMultiple ? 'checkbox' : 'radio'}
              isSelected={isSelected}
              isDisabled={isFull && !isSelected}
              onPress={() => handlePress(option.value)}
              style={layout === 'grid' && styles.gridChip}
            />
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  gridChip: { flexBasis: '40%', flexGrow: 1, paddingHorizontal: spacing.xs },
});
