import { View } from 'react-native';

import { size, useColors, useScheme } from '../../theme';
import type { DateFieldProps } from './DateField';
import { Field, useFieldStyles } from './Field';

export function DateField({ value, onChange, min, max, ...field }: DateFieldProps) {
  const styles = useFieldStyles();
  const colors = useColors();
  const colorScheme = useScheme();
  return (
    <Field {...field}>
      <View style={[styles.box, !!field.error && styles.wrong]}>
        <input
          type="date"
          aria-label={field.label}
          value={value ?? ''}
          min={min}
          max={max}
          onChange={({ target }) => {
            if (target.value) onChange(target.value);
          }}
          style={{ ...bare, colorScheme, color: colors.text }}
        />
      </View>
    </Field>
  );
}

const bare = {
  flex: 1,
  height: size.target,
  border: 0,
  background: 'none',
  font: '16px system-ui',
};
