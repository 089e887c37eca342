import type { Message, Thread } from '@car-marketplace/contract/chat/records';
import { type InfiniteData, notifyManager, type QueryClient } from '@tanstack/react-query';

import { outbox } from './outbox';
import { currentUserId } from './session';
import { socket } from './socket';

export const chatKeys = {
  threads: ['chat-threads'],
  desk: ['chat-desk'],
  allMessages: ['chat-messages'],
  messages: (threadId: string) => ['chat-messages', threadId],
} as const;

type Pages = InfiniteData<{ items: Message[]; nextCursor: string | null }>;

const NO_MESSAGES: Pages = { pages: [{ items: [], nextCursor: null }], pageParams: [undefined] };

/** A fetch that is under way may have been answered before the news, so it starts again. */
function fetchAgain(queryClient: QueryClient, queryKey: readonly string[]): void {
  void queryClient
    .cancelQueries({ queryKey })
    .then(() => queryClient.invalidateQueries({ queryKey }));
}

/** Adds a message only right after the newest one. Any further ahead, and the thread is fetched. */
export function takeInMessage(queryClient: QueryClient, message: Message): void {
  const queryKey = chatKeys.messages(message.threadId);
  const state = queryClient.getQueryState<Pages>(queryKey);
  const { pages, pageParams } = state?.data ?? NO_MESSAGES;
  const [latest, ...earlier] = pages;
  const ahead = message.number - (latest?.items[0]?.number ?? 0);

  if (latest && ahead === 1) {
    const grown = { ...latest, items: [message, ...latest.items] };
    queryClient.setQueryData<Pages>(queryKey, { pages: [grown, ...earlier], pageParams });
  }
  if (ahead > 1 || state?.fetchStatus === 'fetching') fetchAgain(queryClient, queryKey);
  // In step with the query's observers, so that the message does not blink.
  notifyManager.schedule(() => outbox.remove([message]));
}

function takeInThread(queryClient: QueryClient, thread: Thread): void {
  fetchAgain(queryClient, chatKeys.desk);
  if (thread.userId !== currentUserId()) return;
  queryClient.setQueryData<Thread[]>(
    chatKeys.threads,
    known => known && [thread, ...known.filter(({ id }) => id !== thread.id)],
  );
  // Two nodes' events may arrive out of order, so the server has the last word.
  fetchAgain(queryClient, chatKeys.threads);
}

/** Keeps threads and messages in step with the socket, and fetches what a drop made it miss. */
export function followChat(queryClient: QueryClient): () => void {
  const stops = [
    socket.on('message.new', ({ message }) => takeInMessage(queryClient, message)),
    socket.on('thread.status', ({ thread }) => takeInThread(queryClient, thread)),
    socket.on('ready', () => {
      const { threads, desk, allMessages } = chatKeys;
      for (const queryKey of [threads, desk, allMessages]) fetchAgain(queryClient, queryKey);
    }),
  ];
  return () => stops.forEach(stop => stop());
}
