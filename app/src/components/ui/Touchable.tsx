import {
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

export function Touchable({ feedback = 'dim', style, ...rest }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...rest}
      style={({ pressed }) => [style, pressed && styles[feedback]]}
    />
  );
}

const styles = StyleSheet.create({
  shrink: { transform: [{ scale: 0.96 }] },
  dim: { opacity: 0.7 },
});
