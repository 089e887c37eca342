import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, radius, size, space, useColors } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LOOKS = {
  primary: { ink: 'onPrimary', ground: 'primary' },
  secondary: { ink: 'accent', ground: 'accentTint' },
  neutral: { ink: 'text', ground: 'muted' },
  danger: { ink: 'error', ground: 'errorTint' },
  plain: { ink: 'accent', ground: 'transparent' },
  /** On a photo. */
  overlay: { ink: 'onPrimary', ground: 'overlay' },
  disabled: { ink: 'onMuted', ground: 'muted' },
} as const satisfies Record<string, { ink: ColorName; ground: ColorName }>;

interface ButtonProps {
  label: string;
  /** May be async, like a form's `handleSubmit`, if it handles its own failure. */
  onPress: () => unknown;
  variant?: Exclude<keyof typeof LOOKS, 'disabled'>;
  icon?: IconName;
  /** 56 high: a screen's main action. */
  large?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** For a screen reader, where the label alone is ambiguous. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon, large, busy, disabled, style } = props;
  const colors = useColors();
  const { ink, ground } = LOOKS[disabled ? 'disabled' : variant];
  return (
    <Touchable
      feedback="shrink"
      aria-label={props['aria-label']}
      aria-busy={busy}
      disabled={disabled === true || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        large && styles.large,
        disabled && styles.muted,
        { backgroundColor: colors[ground] },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <Text variant={large ? 'strong' : 'label'} color={ink} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Pick<
  ButtonProps,
  'label' | 'onPress' | 'variant' | 'disabled' | 'style'
> {
  icon: IconName;
}

export function IconButton(props: IconButtonProps) {
  const { icon, label, onPress, variant = 'plain', disabled, style } = props;
  const colors = useColors();
  const { ink, ground } = LOOKS[variant];
  return (
    <Touchable
      feedback="shrink"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.round,
        disabled && styles.disabled,
        { backgroundColor: colors[ground] },
        style,
      ]}
    >
      <Icon name={icon} color={variant === 'plain' ? 'secondary' : ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.target,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  large: { minHeight: size.largeButton },
  // Still readable, since the label may give the reason.
  muted: { opacity: 0.85 },
  disabled: { opacity: 0.6 },
  label: { flexShrink: 1 },
  round: {
    alignItems: 'center',
    justifyContent: 'center',
    width: size.target,
    height: size.target,
    borderRadius: radius.pill,
  },
});
