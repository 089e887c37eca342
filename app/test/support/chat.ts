import { randomUUID } from 'node:crypto';

import { fill, press } from './app';

export async function write(text: string) {
  await fill('Message', text);
  await press('Send');
}

export const ask = (client, text: string) =>
  client.post('/chat/messages', { topic: 'breakdown', clientId: randomUUID(), text });

export const answer = (expert, { threadId }, text: string) =>
  expert.post('/chat/messages', { threadId, clientId: randomUUID(), text });

/** What the server has in the client's latest thread, oldest first. */
export async function storedMessages(client) {
  const [thread] = (await client.get('/chat/threads')).items;
  return thread ? (await client.get(`/chat/threads/${thread.id}/messages`)).items.reverse() : [];
}
