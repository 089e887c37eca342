import type {
  ClientEvent,
  ClientEventType,
  ServerEvent,
  ServerEventType,
} from '@car-marketplace/contract/socket';

import { rateLimited } from '../platform/refusal';
import { toFrame, type Connection } from './connection';

const MAX_CHANNELS_PER_CONNECTION = 200;

export const STAFF_CHANNEL = 'staff';
export const userChannel = (userId: string) => `user:${userId}`;
export const sessionChannel = (sessionId: string) => `session:${sessionId}`;

type FrameHandler<T extends ClientEventType> = (
  event: ClientEvent<T>,
  connection: Connection,
) => Promise<void> | void;

/**
 * This node's sockets, grouped in channels. To reach users on every node, a feature publishes an
 * event and broadcasts from its `events.after` listener.
 */
export class Hub {
  private readonly members = new Map<string, Set<Connection>>();
  private readonly handlers = new Map<ClientEventType, FrameHandler<never>>();

  /** A `Refusal` thrown by the handler reaches the sender as an `error` frame. */
  handle<T extends ClientEventType>(type: T, handler: FrameHandler<T>): void {
    this.handlers.set(type, handler);
  }

  async dispatch(type: ClientEventType, event: unknown, connection: Connection): Promise<void> {
    await this.handlers.get(type)?.(event as never, connection);
  }

  join(connection: Connection, channel: string): void {
    const { socket, channels } = connection;
    if (socket.readyState !== socket.OPEN || channels.has(channel)) return;
    if (channels.size >= MAX_CHANNELS_PER_CONNECTION)
      throw rateLimited('Too many subscriptions', 1);
    channels.add(channel);
    this.members.set(channel, (this.members.get(channel) ?? new Set()).add(connection));
  }

  leave(connection: Connection, channel: string): void {
    connection.channels.delete(channel);
    const members = this.members.get(channel);
    members?.delete(connection);
    if (members?.size === 0) this.members.delete(channel);
  }

  connectionsIn(channel: string): Connection[] {
    return [...(this.members.get(channel) ?? [])];
  }

  hasListeners(channel: string): boolean {
    return this.members.has(channel);
  }

  /** Serialises once, however many listen. */
  broadcast<T extends ServerEventType>(channel: string, type: T, event: ServerEvent<T>): void {
    const members = this.members.get(channel);
    if (!members) return;
    const frame = toFrame(type, event);
    for (const connection of members) connection.sendFrame(frame);
  }
}
