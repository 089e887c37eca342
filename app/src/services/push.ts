import {
  notificationEndpoints as endpoints,
  INBOX_PAGE_SIZE,
} from '@car-marketplace/contract/notifications/endpoints';
import type {
  Push,
  PushContent,
  PushSettings,
} from '@car-marketplace/contract/notifications/records';

import { call } from './call';
import { socket } from './socket';

/** All that the app knows of how pushes travel. A push vendor would be a second version of it. */
export interface PushService {
  /** Receives the pushes addressed to `token`, until the returned function is called. */
  register: (token: string) => () => void;
  /** Tells of each push once. */
  onMessage: (listener: (push: Push) => void) => () => void;
  /** Shows what a push is about: for a saved search, the car with its `carId`. */
  open: (content: PushContent) => void;
}

/** Fed by the socket and the server's inbox, so only while the app runs. A token is a user's id. */
export function createLocalPushService(open: PushService['open']): PushService {
  const listeners = new Set<(push: Push) => void>();
  const told = new Set<string>();

  async function deliver(token: string, pushes: Push[]): Promise<void> {
    for (const push of pushes) {
      const receipt = `${token} ${push.id}`;
      if (!told.has(receipt)) listeners.forEach(listener => listener(push));
      told.add(receipt);
    }
    const ids = pushes.map(push => push.id);
    if (ids.length > 0) await call(endpoints.markShown, { body: { ids } });
  }

  async function emptyInbox(token: string): Promise<void> {
    const { items } = await call(endpoints.inbox);
    await deliver(token, items);
    if (items.length === INBOX_PAGE_SIZE) await emptyInbox(token);
  }

  // Whatever fails stays in the inbox, which the next connection reads again.
  const leaveInInbox = () => undefined;

  return {
    open,
    onMessage(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    register(token) {
      const catchUp = () => void emptyInbox(token).catch(leaveInInbox);
      const stops = [
        socket.on('push.new', ({ push }) => void deliver(token, [push]).catch(leaveInInbox)),
        socket.on('ready', catchUp),
      ];
      catchUp();
      return () => stops.forEach(stop => stop());
    },
  };
}

export const pushSwitches = {
  read: () => call(endpoints.settings),
  change: (body: Partial<PushSettings>) => call(endpoints.changeSettings, { body }),
};
