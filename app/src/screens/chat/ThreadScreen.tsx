import { type ChatTopic, chatTopic } from '@car-marketplace/contract/chat/records';
import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

import { Conversation } from '../../components/chat/Conversation';
import { TOPIC_ICONS } from '../../components/chat/looks';
import { EmptyState, Loaded } from '../../components/ui';
import { useOnline } from '../../context/connectivity';
import { useThreads } from '../../hooks/chat';
import { useT } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';

export function ThreadScreen({ route }: ScreenProps<'Thread'>) {
  const t = useT();
  const topic = chatTopic.safeParse(route.params.topic).data;
  return topic ? (
    <OwnThread key={topic} topic={topic} />
  ) : (
    <EmptyState icon="help-circle-outline" title={t('common.errors.not_found')} />
  );
}

function OwnThread({ topic }: { topic: ChatTopic }) {
  const t = useT();
  const navigation = useNavigation();
  const isOnline = useOnline();
  const threads = useThreads();
  const title = t(`chat.topics.${topic}`);
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const invitation = (
    <EmptyState
      icon={TOPIC_ICONS[topic]}
      title={t('chat.ask')}
      text={t(`chat.askHints.${topic}`)}
    />
  );
  return (
    <Conversation
      to={{ topic }}
      thread={threads.data?.find(thread => thread.topic === topic)}
      withoutThread={isOnline ? <Loaded query={threads}>{() => invitation}</Loaded> : invitation}
    />
  );
}
