import { Platform, Pressable, StyleSheet, Switch, View } from 'react-native';

import { size, space, useColors } from '../../theme';
import { FieldNote, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ToggleProps extends FieldProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Checkbox({ label, hint, error, value, onChange, disabled }: ToggleProps) {
  const unchecked = error ? 'error' : 'outline';
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-checked={value}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.checkbox}
      >
        <Icon
          name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={26}
          color={value ? 'accent' : unchecked}
        />
        <Text variant="small" style={styles.text}>
          {label}
        </Text>
      </Touchable>
      <FieldNote hint={hint} error={error} />
    </View>
  );
}

export function SwitchRow({ label, hint, error, value, onChange, disabled }: ToggleProps) {
  const colors = useColors();
  return (
    <Row gap="md">
      {/* The words widen the target for a thumb; a screen reader needs only the switch. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.switchWords}
      >
        <Text variant="strong">{label}</Text>
        <FieldNote hint={hint} error={error} />
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ false: colors.outline, true: colors.primary }}
        thumbColor={colors.onPrimary}
        {...Platform.select({ web: { activeThumbColor: colors.onPrimary, style: styles.switch } })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.target,
    paddingVertical: space.xs,
  },
  text: { flex: 1 },
  switchWords: {
    flex: 1,
    justifyContent: 'center',
    minHeight: size.field,
    paddingVertical: space.sm,
  },
  switch: { height: 24 },
});
