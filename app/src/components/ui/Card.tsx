import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { radius, shadows, space, themed } from '../../theme';
import { Divider, Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button, so it must hold no other. */
  onPress?: () => void;
  padded?: boolean;
  'aria-label'?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, padded = true, style, ...rest }: CardProps) {
  const styles = useStyles();
  const look = [styles.card, padded && styles.padded, style];
  return onPress ? (
    <Touchable {...rest} onPress={onPress} style={look} />
  ) : (
    <View {...rest} style={look} />
  );
}

/** A card of rows, with a line between each two. */
export function RowGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card padded={false} style={styles.rows}>
      {rows.map((row, position) => (
        <Fragment key={row.key}>
          {position > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface SectionProps {
  title: string;
  /** Stands beside the title. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <Stack>
      <Row spread wrap>
        <Text role="heading" variant="subheading" style={useStyles().title}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Stack>
  );
}

const useStyles = themed(colors => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  padded: { gap: space.md, padding: space.lg },
  rows: { paddingHorizontal: space.lg },
  title: { flexShrink: 1 },
}));
