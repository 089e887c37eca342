import {
  chatEndpoints as chat,
  chatDeskEndpoints as desk,
} from '@car-marketplace/contract/chat/endpoints';

import type { Router } from '../platform/http/router';
import type { Platform } from '../platform/platform';
import { found } from '../platform/refusal';
import { findThread, listOwnThreads, readMessages, readQueue } from './reading';
import { closeThread, sendMessage } from './writing';

export function chatRoutes(router: Router, platform: Platform): void {
  const { db } = platform;
  router.handle(chat.threads, async ({ caller }) => ({
    items: await listOwnThreads(db, caller.userId),
  }));
  router.handle(chat.messages, ({ caller, params, query }) =>
    readMessages(db, caller, { ...query, threadId: params.id }),
  );
  router.handle(
    chat.send,
    async ({ caller, body }) => (await sendMessage(platform, caller, body)).message,
  );

  router.handle(desk.queue, ({ query }) => readQueue(db, query));
  router.handle(desk.read, async ({ params }) => found(await findThread(db, params.id), 'thread'));
  router.handle(desk.close, ({ params, body }) => closeThread(platform, params.id, body.lastSeen));
}
