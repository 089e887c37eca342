import { z } from 'zod';

import { clientContact } from '../bookings/records';
import { photoAddress } from '../photos/endpoints';
import { id, instant, optionalText } from '../values';

export const MAX_MESSAGE_LENGTH = 2000;

export const CHAT_TOPICS = ['breakdown', 'accident', 'choosing', 'maintenance'] as const;
export const chatTopic = z.enum(CHAT_TOPICS);
export type ChatTopic = z.infer<typeof chatTopic>;

/** `open` waits for an expert. A client's message opens a thread again, whatever its status. */
export const THREAD_STATUSES = ['open', 'answered', 'closed'] as const;
export type ThreadStatus = (typeof THREAD_STATUSES)[number];

export const message = z.object({
  id,
  threadId: id,
  /** Its place in the thread, counted from 1 without gaps. */
  number: z.int(),
  senderId: id,
  clientId: z.string(),
  fromExpert: z.boolean(),
  text: z.string(),
  imageUrl: photoAddress.nullable(),
  createdAt: instant,
});
export type Message = z.infer<typeof message>;

/** A client has at most one thread on each topic. Their first message makes it. */
export const thread = z.object({
  id,
  userId: id,
  topic: chatTopic,
  status: z.enum(THREAD_STATUSES),
  lastMessage: message,
});
export type Thread = z.infer<typeof thread>;

export const staffThread = thread.extend({ client: clientContact });
export type StaffThread = z.infer<typeof staffThread>;

/**
 * `topic` names the sender's own thread, which need not exist yet. Staff who name a `threadId`
 * speak as the expert.
 */
export const threadAddress = z
  .object({ topic: chatTopic.optional(), threadId: id.optional() })
  .refine(({ topic, threadId }) => !topic !== !threadId, { path: ['threadId'], error: 'invalid' });
export type ThreadAddress = z.infer<typeof threadAddress>;

export const newMessage = threadAddress
  .safeExtend({
    /** Made by the sender. Sending it again gives the first message back and stores nothing. */
    clientId: z.string().regex(/^[\w-]{1,64}$/),
    text: optionalText(MAX_MESSAGE_LENGTH).default(''),
    imageUrl: photoAddress.optional(),
  })
  .refine(({ text, imageUrl }) => text !== '' || !!imageUrl, { path: ['text'], error: 'required' });
export type NewMessage = z.output<typeof newMessage>;
