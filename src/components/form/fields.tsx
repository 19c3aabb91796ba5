import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { CheckboxChips, type CheckboxChipsProps, RadioChips } from '@/components/input/ChipGroup';
import { DateBox, type DateBoxProps } from '@/components/input/DateBox';
import type { OptionValue } from '@/components/input/options';
import { SelectBox, type SelectBoxProps } from '@/components/input/Select';
import { SwitchRow, type SwitchRowProps } from '@/components/input/SwitchRow';
import {
  DECIMAL_INPUT_PROPS,
  INTEGER_INPUT_PROPS,
  TextBox,
  type TextBoxProps,
} from '@/components/input/TextBox';

interface FieldReference<Values extends FieldValues> {
  control: Control<Values, unknown, unknown>;
  name: FieldPath<Values>;
}

interface FieldBinding<Value> {
  value: Value;
  onChange: (value: unknown) => void;
  error: string | undefined;
}

/** The props of an input whose value and error come from the form field `name`. */
type FieldProps<Values extends FieldValues, InputProps> = Omit<
  InputProps,
  keyof FieldBinding<unknown>
> &
  FieldReference<Values>;

function useFieldBinding<Values extends FieldValues>(
  reference: FieldReference<Values>,
): FieldBinding<FieldPathValue<Values, FieldPath<Values>>> {
  const { field, fieldState } = useController(reference);
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  onChangeText,
  ...inputProps
}: FieldProps<Values, TextBoxProps>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  function handleChangeText(text: string): void {
    onChange(text);
    onChangeText?.(text);
  }

  return (
    <TextBox
      {...inputProps}
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={handleChangeText}
      onBlur={onBlur}
    />
  );
}

/** Holds text; the form's schema parses it. */
export function NumberField<Values extends FieldValues>({
  isInteger,
  ...fieldProps
}: FieldProps<Values, TextBoxProps> & { isInteger?: boolean }): ReactNode {
  return <TextField {...(isInteger ? INTEGER_INPUT_PROPS : DECIMAL_INPUT_PROPS)} {...fieldProps} />;
}

export function SelectField<Values extends FieldValues>({
  control,
  name,
  ...inputProps
}: FieldProps<Values, SelectBoxProps<OptionValue>>): ReactNode {
  const binding = useFieldBinding({ control, name });
  return <SelectBox {...inputProps} {...binding} />;
}

export function RadioChipsField<Values extends FieldValues>({
  control,
  name,
  ...inputProps
}: FieldProps<Values, SelectBoxProps<OptionValue>>): ReactNode {
  const binding = useFieldBinding({ control, name });
  return <RadioChips {...inputProps} {...binding} />;
}

export function CheckboxChipsField<Values extends FieldValues>({
  control,
  name,
  ...inputProps
}: FieldProps<Values, CheckboxChipsProps<OptionValue>>): ReactNode {
  const binding = useFieldBinding({ control, name });
  return <CheckboxChips {...inputProps} {...binding} />;
}

export function DateField<Values extends FieldValues>({
  control,
  name,
  isOptional,
  ...inputProps
}: FieldProps<Values, DateBoxProps> & { isOptional?: boolean }): ReactNode {
  const binding = useFieldBinding({ control, name });
  const clearDate = isOptional ? () => binding.onChange(null) : undefined;
  return <DateBox {...inputProps} {...binding} onClear={clearDate} />;
}

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  ...inputProps
}: FieldProps<Values, SwitchRowProps>): ReactNode {
  const { field } = useController({ control, name });
  return <SwitchRow {...inputProps} value={field.value} onChange={field.onChange} />;
}
