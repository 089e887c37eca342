import type { FaqItem } from '@car-marketplace/contract/faq/records';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, space } from '../../theme';
import { Icon, Text, Touchable } from '../ui';

export function Question({ item: { title, body } }: { item: FaqItem }) {
  const [open, setOpen] = useState(false);
  return (
    <View>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.question}>
        <Text variant="strong" style={styles.title}>
          {title}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {open && (
        <Text color="secondary" style={styles.answer}>
          {body}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  question: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.largeButton,
    paddingVertical: space.md,
  },
  title: { flex: 1 },
  answer: { paddingBottom: space.lg },
});
