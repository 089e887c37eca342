import type { HistoryEvent } from '@car-marketplace/contract/history/records';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { space, themed } from '../../theme';
import { factLine } from '../../utils/cars';
import { IconDisc, Row, Text } from '../ui';
import { describeEvent } from './describeEvent';
import { useWording } from './wording';

interface EventRowProps {
  event: HistoryEvent;
  /** Draws the thread on to the next event. */
  continues: boolean;
  badge?: ReactNode;
}

export function EventRow({ event, continues, badge }: EventRowProps) {
  const words = useWording();
  const styles = useStyles();
  const { icon, tone, title, detail } = describeEvent(event, words);
  return (
    <View accessible style={styles.event}>
      <View style={styles.rail}>
        <IconDisc name={icon} tone={tone} size={32} />
        {continues && <View style={styles.thread} />}
      </View>
      <View style={[styles.texts, continues && styles.spaced]}>
        <Text variant="caption" color="secondary">
          {factLine(words.day(event.date), words.sourceNames(event.sources))}
        </Text>
        <Row wrap>
          <Text variant="strong" style={styles.title}>
            {title}
          </Text>
          {badge}
        </Row>
        {detail ? (
          <Text variant="small" color="secondary">
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = themed(colors => ({
  event: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  thread: { flex: 1, width: 2, backgroundColor: colors.border },
  texts: { flex: 1 },
  title: { flexShrink: 1 },
  spaced: { paddingBottom: space.lg },
}));
