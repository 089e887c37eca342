import { StyleSheet, View, type ViewProps } from 'react-native';

import { space, themed } from '../../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its neighbours leave. */
  grow?: boolean;
}

export function Stack({ gap = 'md', grow, style, ...rest }: StackProps) {
  return <View {...rest} style={[{ gap: space[gap] }, grow && styles.grow, style]} />;
}

interface RowProps extends StackProps {
  wrap?: boolean;
  /** Pushes the first and the last child to the edges. */
  spread?: boolean;
  /** Aligns children at the top rather than the middle. */
  top?: boolean;
}

export function Row({ gap = 'sm', wrap, spread, top, style, ...rest }: RowProps) {
  return (
    <Stack
      {...rest}
      gap={gap}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, top && styles.top, style]}
    />
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
});

const useStyles = themed(colors => ({ divider: { height: 1, backgroundColor: colors.border } }));
