import {
  type GestureResponderEvent,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** Small controls shrink under the thumb; rows and cards dim. */
  feedback?: 'shrink' | 'dim';
  style?: StyleProp<ViewStyle>;
}

/** react-native-web lets Space press only a button, but it is the key for any checkbox or radio. */
function pressedBySpace({ role, onPress, disabled }: TouchableProps) {
  if (Platform.OS !== 'web' || disabled || (role !== 'checkbox' && role !== 'radio')) return null;
  return {
    onKeyDown(event: GestureResponderEvent & { key: string; repeat: boolean }) {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) onPress?.(event);
    },
  };
}

export function Touchable({ feedback = 'dim', style, ...rest }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...rest}
      {...pressedBySpace(rest)}
      style={({ pressed }) => [style, pressed && styles[feedback]]}
    />
  );
}

const styles = StyleSheet.create({
  shrink: { transform: [{ scale: 0.96 }] },
  dim: { opacity: 0.7 },
});
