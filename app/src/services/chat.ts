import {
  chatEndpoints as own,
  chatDeskEndpoints as desk,
} from '@car-marketplace/contract/chat/endpoints';
import type {
  Message,
  NewMessage,
  Thread,
  ThreadAddress,
  ThreadStatus,
} from '@car-marketplace/contract/chat/records';

import { call } from './call';
import { socket } from './socket';

const MESSAGES_PER_PAGE = 40;
const ECHO_WAIT_MS = 4000;

/** The message as stored, or nothing if the socket is down, silent or refuses it. */
function sendOverSocket(sent: NewMessage): Promise<Message | undefined> {
  return new Promise(resolve => {
    const timer = setTimeout(finish, ECHO_WAIT_MS);
    const stops = [
      socket.on(
        'message.new',
        ({ message }) => message.clientId === sent.clientId && finish(message),
      ),
      socket.on('error', ({ clientId }) => clientId === sent.clientId && finish()),
    ];
    function finish(message?: Message) {
      clearTimeout(timer);
      stops.forEach(stop => stop());
      resolve(message);
    }
    if (!socket.send('message.send', sent)) finish();
  });
}

export const chat = {
  threads: async () => (await call(own.threads)).items,
  messages: (id: string, cursor?: string) =>
    call(own.messages, { params: { id }, query: { cursor, limit: MESSAGES_PER_PAGE } }),
  sendOverSocket,
  sendOverRest: (body: NewMessage) => call(own.send, { body }),
  typing: (to: ThreadAddress) => void socket.send('typing', to),
};

export const chatDesk = {
  queue: (status: ThreadStatus, cursor?: string) => call(desk.queue, { query: { status, cursor } }),
  read: (id: string) => call(desk.read, { params: { id } }),
  close: ({ id, lastMessage }: Thread) =>
    call(desk.close, { params: { id }, body: { lastSeen: lastMessage.number } }),
};
