import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, textRoom } from '../../theme';
import { Row, Stack, Text } from '../ui';

interface CarRowProps {
  /** Styled to fill its frame. */
  photo: ReactElement;
  title: string;
  facts: string;
  children?: ReactNode;
}

/** A small photo and a car's name, which drops under the photo where large text needs the room. */
export function CarRow({ photo, title, facts, children }: CarRowProps) {
  return (
    <Row wrap gap="md">
      <View style={styles.frame}>{photo}</View>
      <Stack style={styles.words}>
        <Text variant="strong">{title}</Text>
        <Text variant="small" color="secondary">
          {facts}
        </Text>
        {children}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', width: 96, height: 64, borderRadius: radius.field },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: textRoom(120), gap: 2 },
});
