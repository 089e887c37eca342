import { once } from 'node:events';

import { vi } from 'vitest';
import { WebSocket } from 'ws';

/** A raw socket to the server, which keeps the frames that it has received. */
export async function openSocket(url) {
  const socket = new WebSocket(new URL('/ws', url));
  const frames = [];
  socket.on('message', data => frames.push(JSON.parse(String(data))));
  const closed = new Promise(resolve => socket.on('close', resolve));
  await once(socket, 'open');
  return {
    socket,
    frames,
    /** Resolves to the close code. */
    closed,
    send: (type, fields = {}) => socket.send(JSON.stringify({ type, ...fields })),
    /** Waits for the next frame of a type, and takes it out of `frames`. */
    next: type =>
      vi.waitFor(
        () => {
          const position = frames.findIndex(frame => frame.type === type);
          if (position < 0) throw new Error(`No ${type} among ${JSON.stringify(frames)}`);
          return frames.splice(position, 1)[0];
        },
        { timeout: 10_000, interval: 10 },
      ),
  };
}

/** A socket of a signed-in client, once the server is ready. */
export async function connectAs(url, client) {
  // Renews the access token if the clock has moved.
  await client.get('/me');
  const connection = await openSocket(url);
  connection.send('auth', { accessToken: client.accessToken });
  await connection.next('ready');
  return connection;
}
