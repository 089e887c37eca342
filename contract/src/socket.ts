import { z } from 'zod';

import { auctionLot } from './auctions/records';
import { message, newMessage, thread, threadAddress } from './chat/records';
import { errorReply } from './errors';
import { push } from './notifications/records';
import { id } from './values';

export const SOCKET_PATH = '/ws';
export const MAX_FRAME_BYTES = 32 * 1024;

/** The server closes with this code when the token is bad or the session has ended. */
export const CLOSED_UNAUTHENTICATED = 4401;

/**
 * What the app sends. A frame is JSON: `{type, ...fields}`. The first is `auth`, so that no token
 * stands in a URL; the server answers `ready`.
 */
export const clientEvents = {
  auth: z.object({ accessToken: z.string().max(1000) }),
  /** Answered by `message.new` or `error`, with the same `clientId`. */
  'message.send': newMessage,
  typing: threadAddress,
  /** Answered by a `lot.update` at once, and by another after every change. */
  'lot.subscribe': z.object({ lotId: id }),
  'lot.unsubscribe': z.object({ lotId: id }),
};

/** What the server sends. */
export const serverEvents = {
  ready: z.object({}),
  /** A frame was refused. `clientId` is that frame's, if it had one. */
  error: errorReply.extend({ clientId: z.string().optional() }),
  'message.new': z.object({ message }),
  /** After every message, and when staff close the thread. */
  'thread.status': z.object({ thread }),
  typing: z.object({ threadId: id, fromExpert: z.boolean() }),
  'lot.update': z.object({ lot: auctionLot }),
  'push.new': z.object({ push }),
};

export type ClientEventType = keyof typeof clientEvents;
export type ClientEvent<T extends ClientEventType> = z.output<(typeof clientEvents)[T]>;

export type ServerEventType = keyof typeof serverEvents;
export type ServerEvent<T extends ServerEventType> = z.output<(typeof serverEvents)[T]>;
