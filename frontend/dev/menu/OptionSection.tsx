import type { ReactElement } from 'react';

import { Chip } from '../../src/components/Chip';
import { DevSection } from './DevSection';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface OptionSectionProps<Value> {
  title: string;
  options: Option<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

export function OptionSection<Value>({
  title,
  options,
  selectedValue,
  onSelect,
}: OptionSectionProps<Value>): ReactElement {
  return (
    <DevSection title={title}>
      {options.map(({ value, label }) => (
        <Chip
          key={label}
          role="radio"
          label={label}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </DevSection>
  );
}
