import type { ReactNode } from 'react';

import { radius, size, space, themed } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Already in words. */
  error?: string;
}

/** A control with its label above it, and its error or hint below. */
export function Field({ label, children, ...note }: FieldProps & { children: ReactNode }) {
  return (
    <Stack gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      <FieldNote {...note} />
    </Stack>
  );
}

export function FieldNote({ hint, error }: Omit<FieldProps, 'label'>) {
  if (error) {
    return (
      <Text role="alert" aria-live="polite" variant="small" color="error">
        {error}
      </Text>
    );
  }
  return hint ? (
    <Text variant="small" color="secondary">
      {hint}
    </Text>
  ) : null;
}

interface PickerFieldProps extends FieldProps {
  shown: string | undefined;
  placeholder: string;
  icon: IconName;
  disabled?: boolean;
  onPress: () => void;
}

/** Looks like a text field, and opens a picker. */
export function PickerField(props: PickerFieldProps) {
  const { shown, placeholder, icon, disabled, onPress, ...field } = props;
  const styles = useFieldStyles();
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${shown ?? placeholder}`}
        disabled={disabled}
        onPress={onPress}
        style={[styles.box, !!field.error && styles.wrong, disabled && styles.disabled]}
      >
        <Text color={shown ? 'text' : 'placeholder'} numberOfLines={2} style={styles.content}>
          {shown ?? placeholder}
        </Text>
        <Icon name={icon} />
      </Touchable>
    </Field>
  );
}

export const useFieldStyles = themed(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.field,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  wrong: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  disabled: { opacity: 0.5 },
  content: { flex: 1 },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
    fontSize: 16,
    color: colors.text,
  },
  multiline: { minHeight: 104, paddingVertical: space.md, textAlignVertical: 'top' },
}));
