import { THREAD_STATUSES, type ThreadStatus } from '@car-marketplace/contract/chat/records';
import { displayPhone } from '@car-marketplace/contract/phone';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ThreadCard } from '../../components/chat/ThreadCard';
import { QueuePicker } from '../../components/staff/QueuePicker';
import { EmptyState, PagedList, Screen } from '../../components/ui';
import { useChatQueue } from '../../hooks/chat';
import { useT } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { space } from '../../theme';

export function ChatDeskScreen({ navigation }: ScreenProps<'ChatDesk'>) {
  const t = useT();
  const [status, setStatus] = useState<ThreadStatus>('open');
  const queue = useChatQueue(status);
  const options = THREAD_STATUSES.map(value => ({ value, label: t(`chat.desk.queues.${value}`) }));
  const empty = (
    <EmptyState
      icon="chat-outline"
      title={t('chat.desk.empty')}
      text={t(`chat.desk.emptyHints.${status}`)}
    />
  );
  return (
    <Screen scroll={false} padded={false}>
      <QueuePicker
        label={t('chat.desk.title')}
        options={options}
        value={status}
        onChange={setStatus}
      />
      <PagedList
        query={queue}
        items={queue.data}
        empty={empty}
        renderItem={({ item: thread }) => (
          <ThreadCard
            topic={thread.topic}
            thread={thread}
            clientName={thread.client.name ?? displayPhone(thread.client.phone ?? '')}
            onPress={() => navigation.navigate('DeskThread', { threadId: thread.id })}
            style={styles.thread}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  thread: { marginBottom: space.md },
});
