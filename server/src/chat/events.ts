import { defineEvent } from '../platform/events';

interface ThreadNews {
  threadId: string;
  /** The thread's client. */
  userId: string;
}

/** `messageId` is the message that changed it. Closing a thread adds none. */
export const threadChanged = defineEvent<ThreadNews & { messageId?: string }>('thread.changed');

export const typingStarted = defineEvent<ThreadNews & { fromExpert: boolean }>('typing.started');
