import { type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useColors } from '../../theme';
import { Field, type FieldProps, useFieldStyles } from './Field';
import { Text } from './Text';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'style' | 'onChange' | 'onChangeText' | 'onBlur'> {
  value: string;
  onChange: (text: string) => void;
  onBlur?: () => void;
  /** A unit, shown after the text. */
  suffix?: string;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps) {
  const { label, hint, error, suffix, onChange, onFocus, onBlur, ...input } = props;
  const styles = useFieldStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <View
        style={[
          styles.box,
          focused && styles.focused,
          !!error && styles.wrong,
          input.editable === false && styles.disabled,
        ]}
      >
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.placeholder}
          {...input}
          onChangeText={onChange}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          style={[styles.input, input.multiline && styles.multiline]}
        />
        {suffix ? <Text color="secondary">{suffix}</Text> : null}
      </View>
    </Field>
  );
}
