import type { ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';

import { DateTimeField } from '../ui/DateTimeField';
import { MultiSelect, Select, type SelectProps } from '../ui/Select';
import { NumberField, TextField, type FieldProps, type NumberFieldProps, type TextFieldProps } from '../ui/TextField';
import { ConvertedField, type ConvertedFieldProps } from './ConvertedField';

/** Ties a control to a field of a `useAppForm` form. */
export interface FieldBinding<Values extends FieldValues, Output> {
  form: { control: Control<Values, unknown, Output> };
  name: Path<Values>;
}

function useBinding<Values extends FieldValues, Output>(
  { control }: FieldBinding<Values, Output>['form'],
  name: Path<Values>,
) {
  const { field, fieldState } = useController({ control, name });
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message, inputRef: field.ref };
}

export function FormText<Values extends FieldValues, Output>({
  form,
  name,
  ...props
}: FieldBinding<Values, Output> & TextFieldProps): ReactNode {
  const { value, onChange, error, inputRef } = useBinding(form, name);
  return <TextField ref={inputRef} value={value ?? ''} onChangeText={onChange} error={error} {...props} />;
}

export function FormNumber<Values extends FieldValues, Output>({
  form,
  name,
  ...props
}: FieldBinding<Values, Output> & Omit<NumberFieldProps, 'value' | 'onChange'>): ReactNode {
  const { inputRef, ...binding } = useBinding(form, name);
  return <NumberField ref={inputRef} {...binding} {...props} />;
}

export function FormConverted<Values extends FieldValues, Output>({
  form,
  name,
  ...props
}: FieldBinding<Values, Output> & Omit<ConvertedFieldProps, 'value' | 'onChange'>): ReactNode {
  const { inputRef, ...binding } = useBinding(form, name);
  return <ConvertedField ref={inputRef} {...binding} {...props} />;
}

export function FormSelect<Values extends FieldValues, Output, Value>({
  form,
  name,
  ...props
}: FieldBinding<Values, Output> & SelectProps<Value>): ReactNode {
  const { inputRef, ...binding } = useBinding(form, name);
  return <Select<Value> {...binding} {...props} />;
}

export function FormMultiSelect<Values extends FieldValues, Output, Value>({
  form,
  name,
  ...props
}: FieldBinding<Values, Output> & SelectProps<Value>): ReactNode {
  const { inputRef, ...binding } = useBinding(form, name);
  return <MultiSelect<Value> {...binding} {...props} />;
}

export function FormDateTime<Values extends FieldValues, Output>({
  form,
  name,
  ...props
}: FieldBinding<Values, Output> & FieldProps): ReactNode {
  const { inputRef, ...binding } = useBinding(form, name);
  return <DateTimeField {...binding} {...props} />;
}
