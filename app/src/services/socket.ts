import {
  type ClientEvent,
  type ClientEventType,
  CLOSED_UNAUTHENTICATED,
  type ServerEvent,
  serverEvents,
  type ServerEventType,
  SOCKET_PATH,
} from '@car-marketplace/contract/socket';
import { z } from 'zod';

import { backoffMs } from '../utils/backoff';
import { parseJson } from '../utils/json';
import { online } from './connectivity';
import { serverAddress } from './serverAddress';
import { onUserChange, renewSession, type Session, session } from './session';

const HANDSHAKE_TIMEOUT_MS = 15_000;

const knownFrame = z.object({ type: z.keyof(z.object(serverEvents)) });

const listeners = new Set<{ type: ServerEventType; hear: (event: never) => void }>();
const subscriptions = new Set<{ frame: string }>();

let connection: WebSocket | undefined;
let isReady = false;
let failures = 0;
/** The deadline of a handshake, or the wait before the next one. */
let timer: ReturnType<typeof setTimeout> | undefined;

function frameOf<Type extends ClientEventType>(type: Type, fields: ClientEvent<Type>): string {
  return JSON.stringify({ type, ...fields });
}

function sendFrame(frame: string): boolean {
  if (isReady) connection?.send(frame);
  return isReady;
}

function becomeReady(): void {
  clearTimeout(timer);
  isReady = true;
  failures = 0;
  subscriptions.forEach(({ frame }) => sendFrame(frame));
}

function receive(text: string): void {
  const frame = parseJson(text);
  // A newer server may send events that this version does not know.
  const type = knownFrame.safeParse(frame).data?.type;
  const event = type && serverEvents[type].safeParse(frame).data;
  if (!event) return;
  if (type === 'ready') becomeReady();
  for (const listener of [...listeners]) {
    if (listener.type === type) listener.hear(event as never);
  }
}

function disconnect(): void {
  clearTimeout(timer);
  isReady = false;
  if (!connection) return;
  connection.onopen = connection.onmessage = connection.onclose = null;
  connection.close();
  connection = undefined;
}

function retryLater(): void {
  disconnect();
  timer = setTimeout(connect, backoffMs(failures++));
}

function handleClose(code: number | undefined, caller: Session): void {
  retryLater();
  // If the refresh fails, the next attempt is refused as well, and asks again.
  if (code === CLOSED_UNAUTHENTICATED) renewSession(caller).catch(() => undefined);
}

function connect(): void {
  disconnect();
  const caller = session.get();
  if (!caller || !online.get()) return;
  const opened = new WebSocket(serverAddress().replace(/^http/, 'ws') + SOCKET_PATH);
  opened.onopen = () => opened.send(frameOf('auth', { accessToken: caller.accessToken }));
  opened.onmessage = ({ data }) => receive(String(data));
  opened.onclose = ({ code }) => handleClose(code, caller);
  // Every error is followed by a close, which decides what to do.
  opened.onerror = () => undefined;
  connection = opened;
  timer = setTimeout(retryLater, HANDSHAKE_TIMEOUT_MS);
}

function connectAfresh(): void {
  failures = 0;
  connect();
}

export const socket = {
  /** Keeps one connection open for as long as a user is signed in and online. */
  keepOpen(): () => void {
    const stops = [onUserChange(connectAfresh), online.subscribe(connectAfresh), disconnect];
    connectAfresh();
    return () => stops.forEach(stop => stop());
  },

  /** `ready` comes after every connection, which is the moment to fetch what was missed. */
  on<Type extends ServerEventType>(type: Type, hear: (event: ServerEvent<Type>) => void) {
    const listener = { type, hear };
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },

  /** False without a connection. Nothing is kept to be sent later. */
  send<Type extends ClientEventType>(type: Type, fields: ClientEvent<Type>): boolean {
    return sendFrame(frameOf(type, fields));
  },

  /** Sends a frame now and on every later connection, until the returned function is called. */
  subscribe<Type extends ClientEventType>(type: Type, fields: ClientEvent<Type>) {
    const subscription = { frame: frameOf(type, fields) };
    subscriptions.add(subscription);
    sendFrame(subscription.frame);
    return () => void subscriptions.delete(subscription);
  },
};
