import { randomUUID } from 'node:crypto';

import { describe, expect, it, vi } from 'vitest';

import { Connection } from '../../src/realtime/connection';
import { notify } from '../../src/notifications/notify';
import { ok } from '../support/client';
import { useServer } from '../support/server';
import { connectAs, openSocket } from '../support/socket';

const server = useServer();

describe('the socket', () => {
  it.each([
    ['a bad token', JSON.stringify({ type: 'auth', accessToken: 'guess' })],
    ['anything but auth', '[[['],
  ])('closes when the first frame is %s', async (_name, frame) => {
    const { socket, closed } = await openSocket(server.url);
    socket.send(frame);
    expect(await closed).toBe(4401);
  });

  it('answers a bad frame with an error and stays open', async () => {
    const connection = await connectAs(server.url, await server.signIn());
    connection.socket.send('{');
    connection.send('no.such.event');
    expect((await connection.next('error')).error.message).toBe('A frame must be JSON');
    expect((await connection.next('error')).error.fields).toEqual({ type: 'invalid' });
  });

  it('closes at sign-out', async () => {
    const client = await server.signIn();
    const { closed } = await connectAs(server.url, client);
    await ok(client.post('/auth/sign-out', { refreshToken: client.refreshToken }));
    expect(await closed).toBe(4401);
  });

  it('closes on a flood of frames', async () => {
    const connection = await connectAs(server.url, await server.signIn());
    for (let sent = 0; sent < 400; sent++) connection.socket.send('{}');
    expect(await connection.closed).toBe(1008);
  });

  it('drops a reader that has stopped, instead of buffering for it', async () => {
    const client = await server.signIn();
    const sendFrame = vi.spyOn(Connection.prototype, 'sendFrame');
    const reader = await connectAs(server.url, client);
    const serverSide = sendFrame.mock.contexts[0].socket;
    sendFrame.mockRestore();
    reader.socket.pause();

    const content = { topic: 'offers', sellRequestId: randomUUID(), carName: 'x'.repeat(200_000) };
    const burst = Array(10).fill({ userId: client.user.id, content });
    for (let round = 0; round < 30 && serverSide.readyState === serverSide.OPEN; round++) {
      await server.platform.transaction(tx => notify(server.platform, tx, burst));
    }
    expect(serverSide.readyState).not.toBe(serverSide.OPEN);
    reader.socket.terminate();
  });
});
