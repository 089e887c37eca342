import {
  CLOSED_UNAUTHENTICATED,
  MAX_FRAME_BYTES,
  SOCKET_PATH,
} from '@car-marketplace/contract/socket';
import websocket, { type WebSocket } from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';

import { sessionsEnded } from '../auth/events';
import type { Identify } from '../platform/http/caller';
import type { Platform } from '../platform/platform';
import { converse } from './conversation';
import { Hub, sessionChannel } from './hub';

const PING_MS = 30_000;
const CLOSED_FOR_RESTART = 1012;

/** Phones vanish without closing, so a socket that misses a ping is dropped. */
function dropSilentSockets(fastify: FastifyInstance): void {
  const unanswered = new WeakSet<WebSocket>();
  const timer = setInterval(() => {
    for (const socket of fastify.websocketServer.clients) {
      if (unanswered.has(socket)) socket.terminate();
      unanswered.add(socket);
      socket.once('pong', () => unanswered.delete(socket)).ping();
    }
  }, PING_MS).unref();
  fastify.addHook('onClose', () => clearInterval(timer));
}

export async function socketRoute(
  fastify: FastifyInstance,
  { events, log }: Platform,
  identify: Identify,
): Promise<Hub> {
  const hub = new Hub();
  // In a scope of its own, so that its hooks cost the other routes nothing.
  await fastify.register(async scope => {
    await scope.register(websocket, {
      options: { maxPayload: MAX_FRAME_BYTES },
      errorHandler: (_error, socket) => socket.terminate(),
    });
    const schema = { summary: 'The WebSocket for chat, auctions and pushes', tags: ['ws'] };
    scope.get(SOCKET_PATH, { websocket: true, schema }, socket =>
      converse(socket, hub, identify, log),
    );
    dropSilentSockets(scope);

    // Clients catch up when they reconnect.
    events.afterGap(() => {
      for (const socket of scope.websocketServer.clients) socket.close(CLOSED_FOR_RESTART);
    });
  });

  events.after(sessionsEnded, ({ sessionIds }) => {
    for (const { socket } of sessionIds.flatMap(id => hub.connectionsIn(sessionChannel(id)))) {
      socket.close(CLOSED_UNAUTHENTICATED);
    }
  });
  return hub;
}
