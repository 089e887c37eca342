import {
  CLOSED_UNAUTHENTICATED,
  clientEvents,
  type ClientEventType,
} from '@car-marketplace/contract/socket';
import type { WebSocket } from '@fastify/websocket';
import { z } from 'zod';

import type { Identify } from '../platform/http/caller';
import { toRefusal } from '../platform/http/errors';
import { validated } from '../platform/http/validation';
import type { Logger } from '../platform/log';
import { Refusal } from '../platform/refusal';
import { Connection } from './connection';
import { sessionChannel, STAFF_CHANNEL, userChannel, type Hub } from './hub';

const AUTH_WAIT_MS = 10_000;
const WINDOW_MS = 10_000;
const MAX_FRAMES_PER_WINDOW = 300;
const MAX_SOCKETS_PER_USER = 20;
const CLOSED_FOR_POLICY = 1008;
const CLOSED_TRY_AGAIN = 1013;

const envelope = z.looseObject({
  type: z.enum(Object.keys(clientEvents) as ClientEventType[]),
  clientId: z.string().max(100).optional().catch(undefined),
});

function parseFrame(data: Buffer) {
  let json: unknown;
  try {
    json = JSON.parse(data.toString());
  } catch {
    throw new Refusal('invalid_input', 'A frame must be JSON');
  }
  return validated(envelope, json);
}

/** Serves one socket: an `auth` frame first, then its events one at a time, in order. */
export function converse(socket: WebSocket, hub: Hub, identify: Identify, log: Logger): void {
  let connection: Connection | undefined;
  const authTimer = setTimeout(() => socket.close(CLOSED_UNAUTHENTICATED), AUTH_WAIT_MS);

  async function authenticate(data: Buffer): Promise<void> {
    const { accessToken } = validated(clientEvents.auth, parseFrame(data));
    const caller = await identify(accessToken);
    if (!caller) throw new Refusal('unauthenticated', 'Sign in first');
    clearTimeout(authTimer);

    const others = hub.connectionsIn(userChannel(caller.userId));
    if (others.length >= MAX_SOCKETS_PER_USER) others[0]?.socket.terminate();
    connection = new Connection(socket, caller);
    hub.join(connection, userChannel(caller.userId));
    hub.join(connection, sessionChannel(caller.sessionId));
    if (caller.role === 'staff') hub.join(connection, STAFF_CHANNEL);
    connection.send('ready', {});
  }

  async function receive(data: Buffer): Promise<void> {
    if (socket.readyState !== socket.OPEN) return;
    let clientId: string | undefined;
    try {
      if (!connection) {
        await authenticate(data);
        return;
      }
      const frame = parseFrame(data);
      clientId = frame.clientId;
      await hub.dispatch(frame.type, validated(clientEvents[frame.type], frame), connection);
    } catch (error) {
      const refusal = toRefusal(error, log);
      if (connection) connection.send('error', { ...refusal.toReply(), clientId });
      else socket.close(refusal.status < 500 ? CLOSED_UNAUTHENTICATED : CLOSED_TRY_AGAIN);
    }
  }

  let queue = Promise.resolve();
  let framesInWindow = 0;
  const windowTimer = setInterval(() => (framesInWindow = 0), WINDOW_MS);
  socket.on('message', (data: Buffer) => {
    if (++framesInWindow > MAX_FRAMES_PER_WINDOW) socket.close(CLOSED_FOR_POLICY);
    else queue = queue.then(() => receive(data));
  });
  socket.on('close', () => {
    clearTimeout(authTimer);
    clearInterval(windowTimer);
    if (connection) for (const channel of connection.channels) hub.leave(connection, channel);
  });
}
