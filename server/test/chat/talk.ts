import { randomUUID } from 'node:crypto';

import { ok } from '../support/client';

export const post = (sender, fields) =>
  sender.post('/chat/messages', { clientId: randomUUID(), text: 'It knocks', ...fields });

export const ask = (client, fields = {}) => ok(post(client, { topic: 'breakdown', ...fields }));

export const answer = (expert, { threadId }, fields = {}) =>
  ok(post(expert, { threadId, text: 'Come in', ...fields }));

/** Every item of a paged list. `path` already has a query. */
export async function readAll(reader, path, cursor = '') {
  const { items, nextCursor } = await ok(reader.get(`${path}&cursor=${cursor}`));
  return nextCursor ? [...items, ...(await readAll(reader, path, nextCursor))] : items;
}

export const readThread = (reader, { threadId }) =>
  readAll(reader, `/chat/threads/${threadId}/messages?limit=4`);
