import type {
  Message,
  Thread,
  ThreadAddress,
  ThreadStatus,
} from '@car-marketplace/contract/chat/records';
import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState, useSyncExternalStore } from 'react';

import { toast } from '../context/toasts';
import { useT } from '../i18n';
import { chat, chatDesk } from '../services/chat';
import { chatKeys, takeInMessage } from '../services/chatCache';
import { keptOffline } from '../services/offlineCache';
import { MAX_UNSENT, outbox, type Unsent, unsent } from '../services/outbox';
import { allItems, byCursor } from './paging';
import { useSocketEvent } from './socket';
import { useWrite, type WriteOptions } from './write';

const TYPING_SENT_EVERY_MS = 2500;
const TYPING_SHOWN_MS = 5000;

export function useThreads() {
  return useQuery({
    ...keptOffline,
    queryKey: chatKeys.threads,
    async queryFn() {
      const threads = await chat.threads();
      outbox.remove(threads.map(thread => thread.lastMessage));
      return threads;
    },
  });
}

/** Newest first. Clients' threads are not kept on an expert's phone. */
export function useMessages(threadId: string | undefined, asExpert: boolean) {
  const id = threadId ?? '';
  return useInfiniteQuery({
    ...(asExpert ? {} : keptOffline),
    enabled: threadId !== undefined,
    queryKey: chatKeys.messages(id),
    async queryFn({ pageParam }) {
      const page = await chat.messages(id, pageParam);
      outbox.remove(page.items);
      return page;
    },
    ...byCursor,
    select: allItems,
  });
}

export function useUnsent(to: ThreadAddress): Unsent[] {
  return useSyncExternalStore(unsent.subscribe, unsent.get).filter(
    message => message.to.topic === to.topic && message.to.threadId === to.threadId,
  );
}

export function useHasUnsent(to: ThreadAddress): boolean {
  return useUnsent(to).some(message => !message.isSending);
}

export function useOutbox(to: ThreadAddress) {
  const t = useT();
  const queryClient = useQueryClient();

  function onStored(message: Message) {
    takeInMessage(queryClient, message);
    // Without a socket, no event tells of the thread's new status.
    void queryClient.invalidateQueries({ queryKey: to.topic ? chatKeys.threads : chatKeys.desk });
  }

  return {
    /** Each photo is a message, and the text goes with the last. False if there is no room. */
    send(text: string, photoUris: string[]): boolean {
      const parts = photoUris.length > 0 ? photoUris : [undefined];
      if (unsent.get().length + parts.length > MAX_UNSENT) {
        toast(t('chat.outboxFull'), 'warning');
        return false;
      }
      parts.forEach((photoUri, position) =>
        outbox.send({ to, photoUri, text: position === parts.length - 1 ? text : '' }, onStored),
      );
      return true;
    },
    retry: (message: Unsent) => outbox.retry(message, onStored),
    discard: (message: Unsent) => outbox.remove([message]),
  };
}

/** Call it on every keystroke. */
export function useTypingSignal(to: ThreadAddress): () => void {
  const lastSentAt = useRef(0);
  return () => {
    if (Date.now() - lastSentAt.current < TYPING_SENT_EVERY_MS) return;
    lastSentAt.current = Date.now();
    chat.typing(to);
  };
}

/** Whether the other side of a thread is typing. It ends with their message, or with silence. */
export function useOtherSideTyping(threadId: string | undefined, asExpert: boolean): boolean {
  const [heardAt, setHeardAt] = useState<number>();
  const isOtherSide = (news: Pick<Message, 'threadId' | 'fromExpert'>) =>
    news.threadId === threadId && news.fromExpert !== asExpert;

  useSocketEvent('typing', news => isOtherSide(news) && setHeardAt(Date.now()));
  useSocketEvent('message.new', ({ message }) => isOtherSide(message) && setHeardAt(undefined));
  useEffect(() => {
    const timer = setTimeout(() => setHeardAt(undefined), TYPING_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [heardAt]);
  return heardAt !== undefined;
}

export function useChatQueue(status: ThreadStatus) {
  return useInfiniteQuery({
    queryKey: [...chatKeys.desk, 'queue', status],
    queryFn: ({ pageParam }) => chatDesk.queue(status, pageParam),
    ...byCursor,
    select: allItems,
  });
}

export function useDeskThread(id: string) {
  return useQuery({ queryKey: chatKeys.deskThread(id), queryFn: () => chatDesk.read(id) });
}

export function useCloseThread(thread: Thread, options: WriteOptions) {
  const refreshes = [chatKeys.desk, chatKeys.messages(thread.id)];
  return useWrite(() => chatDesk.close(thread), { refreshes, ...options });
}
