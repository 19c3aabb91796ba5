import type { ReactNode } from 'react';

import { WrapRow } from '@/components/common/WrapRow';
import { Chip } from './Chip';
import { InputFrame, type InputLabels } from './InputFrame';
import { type Option, type OptionValue, toggleValue } from './options';
import type { SelectBoxProps } from './Select';

export function RadioChips<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...labels
}: SelectBoxProps<Value>): ReactNode {
  function selectValue(selectedValue: Value): void {
    if (selectedValue !== value) onChange(selectedValue);
  }

  return (
    <InputFrame {...labels}>
      <WrapRow role="radiogroup" aria-label={labels.label}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </WrapRow>
    </InputFrame>
  );
}

export interface CheckboxChipsProps<Value extends OptionValue> extends InputLabels {
  options: readonly Option<Value>[];
  value: readonly Value[];
  onChange: (value: Value[]) => void;
  /** Extra chips after the options, such as "More…". */
  children?: ReactNode;
}

export function CheckboxChips<Value extends OptionValue>({
  options,
  value,
  onChange,
  children,
  ...labels
}: CheckboxChipsProps<Value>): ReactNode {
  return (
    <InputFrame {...labels}>
      <WrapRow role="group" aria-label={labels.label}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="checkbox"
            label={option.label}
            isSelected={value.includes(option.value)}
            onPress={() => onChange(toggleValue(value, option.value))}
          />
        ))}
        {children}
      </WrapRow>
    </InputFrame>
  );
}
