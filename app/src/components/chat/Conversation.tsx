import type { Message, Thread, ThreadAddress } from '@car-marketplace/contract/chat/records';
import { type ReactNode, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useMessages, useOutbox, useUnsent } from '../../hooks/chat';
import { useT } from '../../i18n';
import { space, useLargeText } from '../../theme';
import { Button, ErrorNotice, Loaded, Screen, Stack } from '../ui';
import { SCROLL_TAB_INDEX } from '../ui/Screen';
import { SentBubble, UnsentBubble } from './Bubble';
import { Composer } from './Composer';
import { ThreadStanding } from './ThreadStanding';

interface ConversationProps {
  /** A client writes to a topic, and an expert to a thread's id. */
  to: ThreadAddress;
  /** Missing while it loads, and until a client's first message. */
  thread: Thread | undefined;
  /** Shown in place of the messages while there is no thread. */
  withoutThread: ReactNode;
  header?: ReactNode;
}

/** The composer and unsent messages need nothing from the server, so they are always there. */
export function Conversation({ to, thread, withoutThread, header }: ConversationProps) {
  const t = useT();
  const asExpert = to.threadId !== undefined;
  const messages = useMessages(thread?.id, asExpert);
  const unsent = useUnsent(to);
  const outbox = useOutbox(to);
  // Pinned at that size, the header would leave no room for messages above the keyboard.
  const headerScrolls = useLargeText();
  const list = useRef<FlatList<Message>>(null);

  const latest = (
    <View>
      {thread && <ThreadStanding thread={thread} asExpert={asExpert} />}
      {unsent.map(message => (
        <UnsentBubble
          key={message.clientId}
          message={message}
          onRetry={() => outbox.retry(message)}
          onDiscard={() => outbox.discard(message)}
        />
      ))}
    </View>
  );

  const earliest = messages.data ? (
    messages.hasNextPage && (
      <Stack>
        {messages.isFetchNextPageError && <ErrorNotice error={messages.error} />}
        <Button
          variant="plain"
          label={t('chat.earlier')}
          busy={messages.isFetchingNextPage}
          onPress={messages.fetchNextPage}
        />
      </Stack>
    )
  ) : thread ? (
    <Loaded query={messages}>{() => null}</Loaded>
  ) : (
    withoutThread
  );

  return (
    <Screen
      scroll={false}
      padded={false}
      footer={<Composer to={to} onSent={() => list.current?.scrollToOffset({ offset: 0 })} />}
    >
      {!headerScrolls && header}
      {/* Inverted, so its header is at the bottom and it opens on the newest message. */}
      <FlatList
        ref={list}
        inverted
        data={messages.data}
        renderItem={({ item }) => (
          <SentBubble message={item} isOwn={item.fromExpert === asExpert} />
        )}
        ListHeaderComponent={latest}
        ListFooterComponent={
          <>
            {headerScrolls && header}
            {earliest}
          </>
        }
        ListFooterComponentStyle={!messages.data && styles.fill}
        tabIndex={SCROLL_TAB_INDEX}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  content: { flexGrow: 1, paddingHorizontal: space.gutter, paddingVertical: space.md },
});
