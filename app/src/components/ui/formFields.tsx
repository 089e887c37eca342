import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { useFieldErrorText } from '../../i18n';
import { AmountField, type AmountFieldProps } from './AmountField';
import { ChoiceField, type ChoiceProps } from './Chips';
import { DateField, type DateFieldProps } from './DateField';
import { Select, type SelectProps } from './Select';
import { TextField, type TextFieldProps } from './TextField';
import { SwitchRow, type ToggleProps } from './Toggles';

interface Binding<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPath<Values>;
}

type Bound<Values extends FieldValues, Props> = Binding<Values> &
  Omit<Props, 'value' | 'onChange' | 'error'>;

/** A form's field as the props of a control, with its error in words. */
function useBinding<Values extends FieldValues>({ control, name }: Binding<Values>) {
  const { field, fieldState } = useController({ control, name });
  const error = useFieldErrorText()(fieldState.error?.message);
  return {
    state: { value: field.value, onChange: field.onChange, error },
    focus: { ref: field.ref, onBlur: field.onBlur },
  };
}

export function FormText<V extends FieldValues>({
  control,
  name,
  ...rest
}: Bound<V, TextFieldProps>) {
  const { state, focus } = useBinding({ control, name });
  const text: unknown = state.value;
  return <TextField {...rest} {...state} {...focus} value={typeof text === 'string' ? text : ''} />;
}

/** Holds a number, null while empty, or NaN for text that is no amount, which no schema accepts. */
export function FormAmount<V extends FieldValues>({
  control,
  name,
  ...rest
}: Bound<V, AmountFieldProps>) {
  const { state, focus } = useBinding({ control, name });
  return (
    <AmountField
      {...rest}
      {...state}
      {...focus}
      onChange={(amount, unreadable) => state.onChange(unreadable ? NaN : amount)}
    />
  );
}

export function FormChoice<V extends FieldValues>({
  control,
  name,
  ...rest
}: Bound<V, ChoiceProps<unknown>>) {
  return <ChoiceField {...rest} {...useBinding({ control, name }).state} />;
}

export function FormSelect<V extends FieldValues>({
  control,
  name,
  ...rest
}: Bound<V, SelectProps<unknown>>) {
  return <Select {...rest} {...useBinding({ control, name }).state} />;
}

export function FormDate<V extends FieldValues>({
  control,
  name,
  ...rest
}: Bound<V, DateFieldProps>) {
  return <DateField {...rest} {...useBinding({ control, name }).state} />;
}

export function FormSwitch<V extends FieldValues>({
  control,
  name,
  ...rest
}: Bound<V, ToggleProps>) {
  const { state } = useBinding({ control, name });
  return <SwitchRow {...rest} {...state} value={Boolean(state.value)} />;
}
