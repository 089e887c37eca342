import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { notify } from '../../src/notifications/notify';
import { ok } from '../support/client';
import { useServer } from '../support/server';
import { connectAs } from '../support/socket';

const server = useServer();
const content = { topic: 'chat', threadId: randomUUID(), about: 'breakdown' };
const tell = ({ user }) =>
  server.platform.transaction(tx => notify(server.platform, tx, [{ userId: user.id, content }]));
const inboxOf = async client => (await ok(client.get('/notifications'))).items;

describe('a push', () => {
  it('reaches the socket, and stays in the inbox until its own user has seen it', async () => {
    const [client, stranger] = [await server.signIn(), await server.signIn()];
    const connection = await connectAs(server.url, client);
    await tell(client);
    const { push } = await connection.next('push.new');
    expect(push.content).toEqual(content);

    await ok(stranger.post('/notifications/shown', { ids: [push.id] }));
    expect(await inboxOf(stranger)).toEqual([]);
    expect(await inboxOf(client)).toEqual([push]);
    await ok(client.post('/notifications/shown', { ids: [push.id] }));
    expect(await inboxOf(client)).toEqual([]);
  });

  it('is not made while its topic is off', async () => {
    const client = await server.signIn();
    const settings = await ok(client.patch('/notifications/settings', { chat: false }));
    expect(settings).toMatchObject({ chat: false, auctions: true });
    await tell(client);
    await ok(client.patch('/notifications/settings', { chat: true }));
    await tell(client);
    expect(await inboxOf(client)).toHaveLength(1);
  });
});
