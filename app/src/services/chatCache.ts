import type { Message, StaffThread, Thread } from '@car-marketplace/contract/chat/records';
import { type InfiniteData, notifyManager, type QueryClient } from '@tanstack/react-query';

import { outbox } from './outbox';
import { currentUserId } from './session';
import { socket } from './socket';

export const chatKeys = {
  threads: ['chat-threads'],
  desk: ['chat-desk'],
  deskThread: (threadId: string) => ['chat-desk', 'thread', threadId],
  allMessages: ['chat-messages'],
  messages: (threadId: string) => ['chat-messages', threadId],
} as const;

/** Staff hear of every thread, and on a busy day a fetch for each would never finish. */
const DESK_REFRESH_MS = 1000;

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
  queryClient.setQueryData<StaffThread>(
    chatKeys.deskThread(thread.id),
    known => known && { ...known, ...thread },
  );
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
  let deskTimer: ReturnType<typeof setTimeout> | undefined;
  function refreshDeskSoon() {
    deskTimer ??= setTimeout(() => {
      deskTimer = undefined;
      fetchAgain(queryClient, chatKeys.desk);
    }, DESK_REFRESH_MS);
  }

  const stops = [
    () => clearTimeout(deskTimer),
    socket.on('thread.status', refreshDeskSoon),
    socket.on('message.new', ({ message }) => takeInMessage(queryClient, message)),
    socket.on('thread.status', ({ thread }) => takeInThread(queryClient, thread)),
    socket.on('ready', () => {
      const { threads, desk, allMessages } = chatKeys;
      for (const queryKey of [threads, desk, allMessages]) fetchAgain(queryClient, queryKey);
    }),
  ];
  return () => stops.forEach(stop => stop());
}
