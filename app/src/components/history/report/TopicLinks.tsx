import type { VinReport } from '@car-marketplace/contract/history/records';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { size, space, tones } from '../../../theme';
import { Icon, Row, Text, Touchable } from '../../ui';
import { STANDING_LOOKS, type Topic, TOPIC_ICONS, TOPICS } from '../looks';
import { summarise } from '../summaries';
import { useWording } from '../wording';

/** With large text, the two columns become one. */
const NARROWEST_LINK = 120;

interface TopicLinksProps {
  report: VinReport;
  onOpen: (topic: Topic) => void;
}

/** The report's contents: how each topic stands, and a way to jump to it. */
export function TopicLinks({ report, onOpen }: TopicLinksProps) {
  const words = useWording();
  const { fontScale } = useWindowDimensions();
  return (
    <Row wrap gap="xs" style={styles.links}>
      {TOPICS.map(topic => {
        const { standing, text } = summarise(topic, report, words);
        const { icon, tone } = STANDING_LOOKS[standing];
        const title = words.t(`history.topics.${topic}`);
        return (
          <Touchable
            key={topic}
            aria-label={`${title}: ${text}`}
            style={[styles.link, { minWidth: NARROWEST_LINK * fontScale }]}
            onPress={() => onOpen(topic)}
          >
            <Icon
              name={standing === 'plain' ? TOPIC_ICONS[topic] : icon}
              size={20}
              color={tones[tone].ink}
            />
            <Text variant="label" style={styles.title}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { rowGap: 0, paddingHorizontal: space.lg, paddingVertical: space.sm },
  link: {
    flexDirection: 'row',
    flexGrow: 1,
    flexBasis: '45%',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.target,
  },
  title: { flexShrink: 1 },
});
