import { z } from 'zod';

import { chatTopic } from '../chat/records';
import { id, instant } from '../values';

/** Each has its own switch in the notification settings. */
export const PUSH_TOPICS = ['searches', 'offers', 'bookings', 'tows', 'chat', 'auctions'] as const;
export type PushTopic = (typeof PUSH_TOPICS)[number];

/** A push carries facts, and the app words them in the user's language. */
export const pushContent = z.discriminatedUnion('topic', [
  z.object({
    topic: z.literal('searches'),
    searchId: id,
    /** The newest of the `count` cars that matched. */
    carId: id,
    carName: z.string(),
    count: z.int(),
  }),
  z.object({ topic: z.literal('offers'), sellRequestId: id, carName: z.string() }),
  z.object({
    topic: z.literal('bookings'),
    bookingId: id,
    status: z.enum(['confirmed', 'cancelled']),
    slotStart: instant,
    timeZone: z.string(),
  }),
  z.object({
    topic: z.literal('tows'),
    towId: id,
    status: z.enum(['assigned', 'arrived', 'done', 'cancelled']),
  }),
  z.object({ topic: z.literal('chat'), threadId: id, about: chatTopic }),
  z.object({
    topic: z.literal('auctions'),
    lotId: id,
    carName: z.string(),
    isWinner: z.boolean(),
    amountRub: z.int(),
  }),
]);
export type PushContent = z.infer<typeof pushContent>;

export const push = z.object({ id, content: pushContent, createdAt: instant });
export type Push = z.infer<typeof push>;

export const pushSettings = z.record(z.enum(PUSH_TOPICS), z.boolean());
export type PushSettings = z.infer<typeof pushSettings>;
