import type { ServerEvent, ServerEventType } from '@car-marketplace/contract/socket';
import type { WebSocket } from '@fastify/websocket';

import type { Caller } from '../platform/http/caller';

/** A reader this far behind is dropped. It reconnects and fetches what it missed. */
const MAX_UNSENT_BYTES = 1024 * 1024;

export function toFrame<T extends ServerEventType>(type: T, event: ServerEvent<T>): Buffer {
  return Buffer.from(JSON.stringify({ type, ...event }));
}

/** A signed-in user's socket. */
export class Connection {
  readonly channels = new Set<string>();

  constructor(
    readonly socket: WebSocket,
    readonly caller: Caller,
  ) {}

  send<T extends ServerEventType>(type: T, event: ServerEvent<T>): void {
    this.sendFrame(toFrame(type, event));
  }

  sendFrame(frame: Buffer): void {
    if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) this.socket.terminate();
    else this.socket.send(frame, { binary: false });
  }
}
