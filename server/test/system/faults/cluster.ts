import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

import { startPostgres } from '../../../../scripts/postgres';
import { prepareInstallation } from '../../production/installation';
import { createClient, newPhone, ok } from '../../support/client';
import { BUILT } from '../../support/command';

const RETRIES = 400;
const RETRY_MS = 150;
const NO_LIMITS = {
  REQUESTS_PER_MINUTE_PER_ADDRESS: 1_000_000,
  SMS_PER_HOUR_PER_ADDRESS: 1_000_000,
  SMS_PER_MINUTE_OVERALL: 1_000_000,
  LOG_LEVEL: 'error',
};

/** Two `serve` nodes on a PostgreSQL of their own, with the company's records loaded. */
export async function startCluster() {
  const postgres = await startPostgres();
  const site = await prepareInstallation(postgres.url, BUILT);
  const startNode = settings => site.cli.start(['serve'], { ...NO_LIMITS, ...settings });
  const nodes = await Promise.all([startNode(), startNode()]);
  const killed = [];
  const staffPhone = newPhone();
  await Promise.all([
    site.cli.run(['staff', 'add', staffPhone]),
    ...['dealerships', 'programmes'].map(kind =>
      site.cli.run(['load', kind, `examples/${kind}.json`], { SERVER_URL: nodes[0].url }),
    ),
  ]);

  let turn = 0;
  const cluster = {
    postgres,
    site,
    nodes,
    startNode,
    /** Requests that a fault cut short, and any that got a 500. */
    interrupted: 0,
    failures: [],
    nextUrl: () => nodes[turn++ % nodes.length].url,
    output: () => [...killed, ...nodes].map(node => node.output).join(''),

    async killAndRestart(index) {
      await nodes[index].stop('SIGKILL');
      killed.push(nodes[index]);
      nodes[index] = await startNode({ PORT: nodes[index].port });
    },

    /** Like a phone behind a balancer: it repeats an unanswered request under the same key. */
    clientOf({ accessToken, user } = {}) {
      async function request(method, path, body?) {
        const headers = { 'idempotency-key': randomUUID() };
        for (let tries = 0; tries < RETRIES; tries++) {
          const reply = await createClient(cluster.nextUrl(), { accessToken })
            .request(method, path, body, headers)
            .catch(error => ({ status: error.cause?.code === 'ECONNREFUSED' ? 502 : 503 }));
          if (reply.status === 500) cluster.failures.push(`${method} ${path}`);
          if (reply.status <= 500) return reply;
          if (reply.status === 503 && tries === 0) cluster.interrupted++;
          await delay(reply.status === 503 ? RETRY_MS : RETRY_MS / 10);
        }
        throw new Error(`No node answered ${method} ${path}`);
      }
      return {
        accessToken,
        user,
        get: path => request('GET', path),
        post: (path, body?) => request('POST', path, body),
      };
    },

    async signIn(phone = newPhone()) {
      const guest = cluster.clientOf();
      await ok(guest.post('/auth/sms/request', { phone }));
      const code = site.takeCode(phone);
      return cluster.clientOf(await ok(guest.post('/auth/sms/verify', { phone, code })));
    },

    async close() {
      await Promise.all(nodes.map(node => node.stop('SIGKILL')));
      await site.close();
      postgres.remove();
    },
  };
  return Object.assign(cluster, { staff: await cluster.signIn(staffPhone) });
}
