import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

import { sql } from 'drizzle-orm';
import pg from 'pg';

import type { Logger } from '../log';
import { prepared } from './prepared';
import type { Relay } from './types';

const CHANNEL = 'events';
const RECONNECT_MS = 500;
// NOTIFY refuses 8,000 bytes. A transaction's notifications arrive together and in order.
const PART = /.{1,7000}/g;

const notifyEach = prepared('notify_each', db =>
  db
    .select({ sent: sql`pg_notify(${CHANNEL}, payload)` })
    .from(sql`unnest(${sql.placeholder('payloads')}::text[]) as payload`),
);

/** Events between nodes, over LISTEN and NOTIFY. */
export function createRelay(
  connection: pg.ClientConfig,
  log: Logger,
): Relay & { close(): Promise<void> } {
  const nodeId = randomUUID();
  let listener: pg.Client | undefined;
  let isClosed = false;

  async function connect(onMessage: (message: string) => void): Promise<pg.Client> {
    const client = new pg.Client(connection);
    let received = '';
    client.on('error', err => log.warn({ err }, 'The event connection broke'));
    client.on('notification', ({ payload = '' }) => {
      const [sender, partsLeft, part = ''] = payload.split(' ');
      if (sender === nodeId) return;
      received += part;
      if (partsLeft !== '0') return;
      onMessage(Buffer.from(received, 'base64').toString());
      received = '';
    });
    listener = client;
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    return client;
  }

  return {
    async send(tx, message) {
      const parts = Buffer.from(message).toString('base64').match(PART) ?? [];
      const payloads = parts.map((part, index) => `${nodeId} ${parts.length - 1 - index} ${part}`);
      await notifyEach(tx).execute({ payloads });
    },

    async listen(onMessage, onGap) {
      async function reconnect(): Promise<void> {
        await delay(RECONNECT_MS, undefined, { ref: false });
        if (isClosed) return;
        try {
          (await connect(onMessage)).once('end', () => void reconnect());
          onGap();
        } catch {
          void reconnect();
        }
      }
      (await connect(onMessage)).once('end', () => void reconnect());
    },

    async close() {
      isClosed = true;
      await listener?.end();
    },
  };
}
