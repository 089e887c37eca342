import { z } from 'zod';

import { endpoint } from '../endpoint';
import { byId, listOf, pageOf, pageQuery } from '../values';
import { message, newMessage, staffThread, thread, THREAD_STATUSES } from './records';

const cursorLike = (shape: RegExp) => z.string().regex(shape).optional();

export const chatEndpoints = {
  threads: endpoint({
    method: 'GET',
    path: '/chat/threads',
    access: 'user',
    summary: 'My threads, the latest message first',
    reply: listOf(thread),
  }),
  messages: endpoint({
    method: 'GET',
    path: '/chat/threads/:id/messages',
    access: 'user',
    summary: 'The messages of my thread, newest first. Staff may read any thread.',
    params: byId,
    query: pageQuery.extend({ cursor: cursorLike(/^\d{1,9}$/) }),
    reply: pageOf(message),
  }),
  send: endpoint({
    method: 'POST',
    path: '/chat/messages',
    access: 'user',
    summary: 'Send a message, as `message.send` does on the socket',
    body: newMessage,
    reply: message,
  }),
};

export const chatDeskEndpoints = {
  queue: endpoint({
    method: 'GET',
    path: '/staff/chat/threads',
    access: 'staff',
    summary: 'Threads of one status: open ones by longest wait, the others newest first',
    query: pageQuery.extend({
      status: z.enum(THREAD_STATUSES).default('open'),
      cursor: cursorLike(/^\d{1,14}_[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/),
    }),
    reply: pageOf(staffThread).extend({ total: z.int() }),
  }),
  read: endpoint({
    method: 'GET',
    path: '/staff/chat/threads/:id',
    access: 'staff',
    summary: 'A thread with its client',
    params: byId,
    reply: staffThread,
  }),
  close: endpoint({
    method: 'POST',
    path: '/staff/chat/threads/:id/close',
    access: 'staff',
    summary: 'Close a thread, unless it has a message after the one numbered `lastSeen`',
    params: byId,
    body: z.object({ lastSeen: z.int().min(1) }),
    reply: staffThread,
  }),
};
