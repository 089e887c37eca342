import { afterAll, beforeAll, expect, it } from 'vitest';

import { openPostgres } from '../../src/platform/database/postgres';
import { createClient } from '../support/client';
import { startServer } from '../support/server';
import { connectAs } from '../support/socket';
import { answer, ask, readThread } from './talk';

let first, second, expert;

const onSecond = ({ accessToken }) => createClient(second.url, { accessToken });

beforeAll(async () => {
  first = await startServer();
  const { keys, log } = first.platform;
  second = await startServer({ keys, database: await openPostgres(first.database.url, log) });
  expert = onSecond(await first.signInStaff());
});

afterAll(async () => {
  await second.close();
  await first.close();
});

it('joins a client on one node with an expert on the other', async () => {
  const mine = await connectAs(first.url, await first.signIn());
  const desk = await connectAs(second.url, expert);
  const longest = 'я'.repeat(2000);

  mine.send('message.send', { topic: 'choosing', clientId: 'a', text: longest });
  const { message } = await desk.next('message.new');
  expect(message.text).toBe(longest);
  await mine.next('thread.status');
  await mine.next('message.new');

  desk.send('typing', { threadId: message.threadId });
  expect(await mine.next('typing')).toMatchObject({ fromExpert: true });
  desk.send('message.send', { threadId: message.threadId, clientId: 'b', text: 'Take a Vesta' });
  expect((await mine.next('message.new')).message.text).toBe('Take a Vesta');
  expect((await mine.next('thread.status')).thread.status).toBe('answered');
  expect((await mine.next('push.new')).push.content.topic).toBe('chat');
});

it('makes one thread and one message of a first message sent to both nodes at once', async () => {
  const client = await first.signIn();
  const senders = Array.from({ length: 10 }, (_, n) => (n % 2 ? client : onSecond(client)));
  const replies = await Promise.all(senders.map(sender => ask(sender, { clientId: 'same' })));
  expect(new Set(replies.map(message => message.id)).size).toBe(1);
  expect(await readThread(client, replies[0])).toHaveLength(1);
});

it('numbers simultaneous messages from both sides without a gap', async () => {
  const client = await first.signIn();
  const question = await ask(client);
  await Promise.all(
    Array.from({ length: 30 }, (_, n) => (n % 2 ? ask(client) : answer(expert, question))),
  );
  const numbers = (await readThread(client, question)).map(message => message.number);
  expect(numbers).toEqual(Array.from({ length: 31 }, (_, n) => 31 - n));
});
