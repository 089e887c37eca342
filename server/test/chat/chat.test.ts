import { randomUUID } from 'node:crypto';

import sharp from 'sharp';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { ok, outcome } from '../support/client';
import { useServer } from '../support/server';
import { connectAs } from '../support/socket';
import { answer, ask, post, readAll, readThread } from './talk';

const server = useServer();
let client, expert;

beforeAll(async () => {
  expert = await server.signInStaff();
});
beforeEach(async () => {
  client = await server.signIn();
});

const threadsOf = async user => (await ok(user.get('/chat/threads'))).items;
const queue = status => readAll(expert, `/staff/chat/threads?status=${status}&limit=2`);
const close = ({ threadId, number }) =>
  expert.post(`/staff/chat/threads/${threadId}/close`, { lastSeen: number });

async function uploadAs(user) {
  const create = { width: 8, height: 8, channels: 3, background: 'red' } as const;
  return (await ok(user.post('/photos', await sharp({ create }).png().toBuffer()))).url;
}

describe('a thread', () => {
  it('is open, answered, closed, and opened again by the client', async () => {
    const status = async () => (await threadsOf(client)).map(thread => thread.status).join();
    const question = await ask(client);
    expect(await status()).toBe('open');
    const reply = await answer(expert, question);
    expect(await status()).toBe('answered');
    await ok(close(reply));
    expect(await status()).toBe('closed');
    expect(await ask(client)).toMatchObject({ threadId: question.threadId, number: 3 });
    expect(await status()).toBe('open');
  });

  it('is not closed over a message that the expert has not seen', async () => {
    const seen = await ask(client);
    await ask(client);
    expect(await outcome(close(seen))).toBe('409 thread_has_news');
  });

  it('pages its messages newest first, with none missing', async () => {
    let last;
    for (let sent = 0; sent < 8; sent++) last = await ask(client);
    const numbers = (await readThread(client, last)).map(message => message.number);
    expect(numbers).toEqual([8, 7, 6, 5, 4, 3, 2, 1]);
  });

  it('does not exist for another client', async () => {
    const { threadId } = await ask(client);
    const other = await server.signIn();
    expect(await threadsOf(other)).toEqual([]);
    expect(await outcome(other.get(`/chat/threads/${threadId}/messages`))).toBe('404 not_found');
    expect(await outcome(post(other, { threadId }))).toBe('404 not_found');
    expect(await outcome(other.get(`/staff/chat/threads/${threadId}`))).toBe('403 forbidden');
  });

  it('goes with its client’s account, photos from the expert included', async () => {
    const question = await ask(client);
    const { imageUrl } = await answer(expert, question, { imageUrl: await uploadAs(expert) });
    await ok(client.delete('/me'));
    for (const path of [`/chat/threads/${question.threadId}/messages`, imageUrl]) {
      expect(await outcome(expert.get(path))).toBe('404 not_found');
    }
  });
});

describe('a message', () => {
  it('is stored once, however often its client id is sent', async () => {
    const first = await ask(client, { clientId: 'same' });
    expect(await ask(client, { clientId: 'same' })).toEqual(first);
    expect(await readThread(client, first)).toHaveLength(1);
    expect((await ask(await server.signIn(), { clientId: 'same' })).id).not.toBe(first.id);
  });

  it('may be a photo, but only the sender’s own', async () => {
    const question = await ask(client, { text: '', imageUrl: await uploadAs(client) });
    const imageUrl = await uploadAs(expert);
    const stolen = await post(client, { topic: 'accident', imageUrl });
    expect(stolen.body.error.fields).toEqual({ imageUrl: 'invalid' });
    expect(await threadsOf(client)).toHaveLength(1);

    await answer(expert, question, { imageUrl });
    expect((await client.get(imageUrl)).status).toBe(200);
  });

  it.each([
    ['blank', { text: ' \n ' }, { text: 'required' }],
    ['too long', { text: 'я'.repeat(2001) }, { text: 'too_long' }],
    ['unstorable', { text: 'a\0b' }, { text: 'invalid' }],
    ['without an address', { topic: undefined }, { threadId: 'invalid' }],
    ['with two addresses', { threadId: randomUUID() }, { threadId: 'invalid' }],
  ])('is refused when %s, naming the field', async (_, fields, problems) => {
    const { body } = await post(client, { topic: 'breakdown', ...fields });
    expect(body.error.fields).toEqual(problems);
  });

  it('is refused after thirty in a minute, though a retry is still answered', async () => {
    for (let sent = 0; sent < 30; sent++) await ask(client, { clientId: String(sent) });
    expect(await outcome(post(client, { topic: 'breakdown' }))).toBe('429 rate_limited');
    expect((await ask(client, { clientId: '29' })).number).toBe(30);
    await server.advance(60);
    expect((await ask(client)).number).toBe(31);
  });

  it('from an expert leaves one push for the client', async () => {
    const question = await ask(client);
    await answer(expert, question, { clientId: 'reply' });
    await answer(expert, question, { clientId: 'reply' });
    const { items } = await ok(client.get('/notifications'));
    expect(items.map(push => push.content)).toEqual([
      { topic: 'chat', threadId: question.threadId, about: 'breakdown' },
    ]);
  });
});

it('queues the longest wait first, and writing again keeps the place', async () => {
  const ids = [];
  for (const topic of ['accident', 'breakdown', 'choosing', 'accident']) {
    ids.push((await ask(client, { topic })).threadId);
    await server.advance(1);
  }
  const waiting = (await queue('open')).filter(thread => thread.userId === client.user.id);
  expect(waiting.map(thread => thread.id)).toEqual(ids.slice(0, 3));
  expect(waiting[0].client.phone).toBe(client.user.phone);
  expect(await outcome(expert.get('/staff/chat/threads?cursor=x_y'))).toBe('400 invalid_input');
});

describe('the socket', () => {
  it('carries a thread to its client and to staff, and to nobody else', async () => {
    const other = await server.signIn();
    const [mine, desk, theirs] = await Promise.all(
      [client, expert, other].map(user => connectAs(server.url, user)),
    );
    mine.send('message.send', { topic: 'accident', clientId: 'a', text: 'Help' });
    const { message } = await desk.next('message.new');
    expect((await mine.next('message.new')).message).toEqual(message);
    expect((await mine.next('thread.status')).thread).toEqual({
      id: message.threadId,
      userId: client.user.id,
      topic: 'accident',
      status: 'open',
      lastMessage: message,
    });

    theirs.send('typing', { threadId: message.threadId });
    theirs.send('message.send', { threadId: message.threadId, clientId: 'b', text: 'Hi' });
    expect(await theirs.next('error')).toMatchObject({
      clientId: 'b',
      error: { code: 'not_found' },
    });

    desk.send('typing', { threadId: message.threadId });
    expect(await mine.next('typing')).toMatchObject({ fromExpert: true });
    await ok(close(message));
    expect((await mine.next('thread.status')).thread.status).toBe('closed');
    expect([mine.frames, theirs.frames]).toEqual([[], []]);
  });

  it('confirms a repeated message to its sender', async () => {
    const first = await ask(client, { clientId: 'a' });
    const mine = await connectAs(server.url, client);
    mine.send('message.send', { topic: 'breakdown', clientId: 'a', text: first.text });
    expect((await mine.next('message.new')).message).toEqual(first);
  });
});
