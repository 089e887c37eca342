import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

import { size, space } from '../../theme';
import { Field, type FieldProps, useFieldStyles } from './Field';
import { Text } from './Text';

const CELLS = [0, 1, 2, 3, 4, 5];
const CODE_LENGTH = CELLS.length;

interface CodeFieldProps extends FieldProps {
  value: string;
  onChange: (digits: string) => void;
  /** Called once for a complete code, however many times autofill delivers it. */
  onComplete?: (code: string) => void;
  editable?: boolean;
  autoFocus?: boolean;
}

function codeIn(text: string): string {
  const digits = text.replace(/\D/g, '');
  // Autofill may add a whole new code after the one that is already there.
  return digits.length >= 2 * CODE_LENGTH
    ? digits.slice(-CODE_LENGTH)
    : digits.slice(0, CODE_LENGTH);
}

/** Six cells drawn under one real input, so that paste, autofill and screen readers just work. */
export function CodeField(props: CodeFieldProps) {
  const { value, onChange, onComplete, editable, autoFocus = true, ...field } = props;
  const fieldStyles = useFieldStyles();
  const [focused, setFocused] = useState(false);
  const reported = useRef<string>(null);

  useEffect(() => {
    if (value.length < CODE_LENGTH) reported.current = null;
  }, [value]);

  function read(text: string) {
    const code = codeIn(text);
    onChange(code);
    if (code.length < CODE_LENGTH || code === reported.current) return;
    reported.current = code;
    onComplete?.(code);
  }

  return (
    <Field {...field}>
      <View>
        <View aria-hidden style={styles.cells}>
          {CELLS.map(cell => (
            <View
              key={cell}
              style={[
                fieldStyles.box,
                styles.cell,
                !!field.error && fieldStyles.wrong,
                focused && cell === Math.min(value.length, CODE_LENGTH - 1) && fieldStyles.focused,
              ]}
            >
              <Text variant="title">{value[cell]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={field.label}
          aria-invalid={!!field.error}
          value={value}
          onChangeText={read}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          editable={editable}
          autoFocus={autoFocus}
          inputMode="numeric"
          autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
          caretHidden
          selectionColor="transparent"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: space.sm },
  cell: { flex: 1, justifyContent: 'center', minHeight: size.largeButton, paddingHorizontal: 0 },
  // iOS sends no touches to a view that is fully transparent.
  input: { opacity: 0.02, color: 'transparent', fontSize: 16 },
});
