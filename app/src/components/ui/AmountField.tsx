import { parseAmount } from '@car-marketplace/contract/amount';
import { useState } from 'react';

import { useFormat, useT } from '../../i18n';
import { TextField, type TextFieldProps } from './TextField';

const MAX_TYPED_LENGTH = 19;

export interface AmountFieldProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  value: number | null | undefined;
  /** `amount` is null for an empty field, and also for text that is `unreadable`. */
  onChange: (amount: number | null, unreadable: boolean) => void;
  /** Off for a year or a count. */
  grouped?: boolean;
}

const separatorsOf = (text: string) => text.replace(/\d/g, '');

/**
 * A whole number, grouped as it is typed. Text with separators of the user's own, such as
 * "12 345.67", stays as typed until they leave the field, so kopecks never become roubles.
 */
export function AmountField(props: AmountFieldProps) {
  const { value, onChange, onBlur, grouped = true, error, ...field } = props;
  const t = useT();
  const format = useFormat();
  const [typed, setTyped] = useState<string | null>(null);
  const [left, setLeft] = useState(false);

  const amount = value == null || Number.isNaN(value) ? null : value;
  const verbatim = typed !== null && parseAmount(typed) === amount ? typed : null;
  const formatted = amount === null ? '' : grouped ? format.number(amount) : String(amount);
  const unreadable = verbatim !== null && amount === null;

  function read(text: string) {
    const ownSeparators = verbatim === null ? separatorsOf(formatted) : '';
    const onlyDigitsChanged = ownSeparators.startsWith(separatorsOf(text));
    const meant = onlyDigitsChanged ? text.replace(/\D/g, '') : text;
    const next = parseAmount(meant);
    const isUnreadable = next === null && meant !== '';
    setTyped(onlyDigitsChanged && !isUnreadable ? null : text);
    setLeft(false);
    onChange(next, isUnreadable);
  }

  return (
    <TextField
      inputMode="numeric"
      maxLength={MAX_TYPED_LENGTH}
      {...field}
      value={verbatim ?? formatted}
      error={unreadable && left ? t('common.fieldErrors.invalid_amount') : error}
      onChange={read}
      onBlur={() => {
        if (!unreadable) setTyped(null);
        setLeft(true);
        onBlur?.();
      }}
    />
  );
}
