import type { ChatTopic, Thread } from '@car-marketplace/contract/chat/records';
import type { StyleProp, ViewStyle } from 'react-native';

import { useHasUnsent } from '../../hooks/chat';
import { useFormat, useT } from '../../i18n';
import { Badge, Card, Icon, IconDisc, Row, Stack, Text } from '../ui';
import { STATUS_TONES, TOPIC_ICONS } from './looks';

interface ThreadCardProps {
  topic: ChatTopic;
  /** Missing until the client's first message on the topic. */
  thread: Thread | undefined;
  /** Given in the staff queue. */
  clientName?: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function ThreadCard({ topic, thread, clientName, ...card }: ThreadCardProps) {
  const t = useT();
  const format = useFormat();
  const hasUnsent = useHasUnsent(clientName === undefined ? { topic } : { threadId: thread?.id });
  const last = thread?.lastMessage;
  return (
    <Card {...card}>
      <Row gap="md">
        <IconDisc name={TOPIC_ICONS[topic]} />
        <Stack grow gap="xs">
          <Text variant="strong">{t(`chat.topics.${topic}`)}</Text>
          {clientName ? <Text variant="label">{clientName}</Text> : null}
          <Text variant="small" color="secondary" numberOfLines={last && 2}>
            {last ? last.text || t('chat.photo') : t(`chat.topicHints.${topic}`)}
          </Text>
          {(thread !== undefined || hasUnsent) && (
            <Row wrap>
              {hasUnsent && <Badge tone="error" label={t('chat.notSent')} />}
              {thread && (
                <Badge
                  tone={STATUS_TONES[thread.status]}
                  label={t(`chat.statuses.${thread.status}`)}
                />
              )}
              {last && (
                <Text variant="caption" color="secondary">
                  {format.dateTime(last.createdAt)}
                </Text>
              )}
            </Row>
          )}
        </Stack>
        <Icon name="chevron-right" />
      </Row>
    </Card>
  );
}
