import { CHAT_TOPICS } from '@car-marketplace/contract/chat/records';

import { ThreadCard } from '../../components/chat/ThreadCard';
import { WriteError } from '../../components/shell/WriteError';
import { Screen, Section } from '../../components/ui';
import { useOnline } from '../../context/connectivity';
import { useThreads } from '../../hooks/chat';
import { useT } from '../../i18n';
import type { TabProps } from '../../navigation/types';

/** The topics need no server, so a question can be written whatever became of the threads. */
export function TopicsScreen({ navigation }: TabProps<'Chat'>) {
  const t = useT();
  const isOnline = useOnline();
  const { data: threads = [], error, refetch } = useThreads();
  const unasked = CHAT_TOPICS.filter(topic => !threads.some(thread => thread.topic === topic));

  const cardOf = (topic: (typeof CHAT_TOPICS)[number]) => (
    <ThreadCard
      key={topic}
      topic={topic}
      thread={threads.find(thread => thread.topic === topic)}
      onPress={() => navigation.navigate('Thread', { topic })}
    />
  );

  return (
    <Screen title={t('shell.tabs.Chat')} onRefresh={refetch}>
      {isOnline && <WriteError write={{ error, retry: () => void refetch() }} />}
      {threads.length > 0 && (
        <Section title={t('chat.yours')}>{threads.map(({ topic }) => cardOf(topic))}</Section>
      )}
      {unasked.length > 0 && <Section title={t('chat.pickTopic')}>{unasked.map(cardOf)}</Section>}
    </Screen>
  );
}
