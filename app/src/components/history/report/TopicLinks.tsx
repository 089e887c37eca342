import type { VinReport } from '@car-marketplace/contract/history/records';
import { StyleSheet } from 'react-native';

import { size, space, textRoom, tones } from '../../../theme';
import { Icon, Row, Text, Touchable } from '../../ui';
import { STANDING_LOOKS, type Topic, TOPIC_ICONS, TOPICS } from '../looks';
import { summarise } from '../summaries';
import { useWording } from '../wording';

interface TopicLinksProps {
  report: VinReport;
  onOpen: (topic: Topic) => void;
}

/** The report's contents: how each topic stands, and a way to jump to it. */
export function TopicLinks({ report, onOpen }: TopicLinksProps) {
  const words = useWording();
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
            style={styles.link}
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
    // One column on a narrow phone or with large text, where a title's longest word would not fit.
    minWidth: textRoom(145),
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.target,
  },
  title: { flexShrink: 1 },
});
