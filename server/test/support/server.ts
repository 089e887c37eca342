import { afterAll, beforeAll } from 'vitest';

import { commonConfig, commonSettings } from '../../src/commands/settings';
import { startDemo } from '../../src/demoServer';
import { newKeySet } from '../../src/platform/keyFile';
import { Keyring } from '../../src/platform/keyring';
import { createLog } from '../../src/platform/log';
import { createClient, newPhone, ok, signInTo } from './client';
import { openTestDatabase } from './database';

/** The real demo server on a free port, with its own database. */
export async function startServer({ cars = 0, config = {}, database, keys } = {}) {
  const logLines = [];
  const log = createLog('info', {
    write(line) {
      logLines.push(line);
      if (process.env.TEST_LOG) process.stderr.write(line);
    },
  });
  const usedDatabase = database ?? (await openTestDatabase(log));
  const demo = await startDemo({
    config: {
      ...commonConfig(commonSettings.parse({})),
      mode: 'demo',
      operatorToken: 'operator-token-of-the-tests',
      onePendingHandoverPerPerson: false,
      ...config,
    },
    database: usedDatabase,
    keys: keys ?? new Keyring([newKeySet()]),
    log,
    host: '127.0.0.1',
    port: 0,
    carCount: cars,
  });
  const guest = createClient(demo.url);
  return {
    ...demo,
    database: usedDatabase,
    logLines,
    guest,
    operator: createClient(demo.url, { accessToken: demo.platform.config.operatorToken }),
    signIn: (phone?) => signInTo(demo.url, phone),
    async signInStaff(phone = newPhone()) {
      await ok(guest.post('/demo/staff', { phone }));
      return signInTo(demo.url, phone);
    },
    advance: advanceSeconds => ok(guest.post('/demo/clock', { advanceSeconds })),
    smsTo: async phone =>
      (await ok(guest.get(`/demo/sms?phone=${encodeURIComponent(phone)}`))).items,
  };
}

/** One server for the tests of a file. Its fields are there from `beforeAll` on. */
export function useServer(options?) {
  const server = {} as Awaited<ReturnType<typeof startServer>>;
  beforeAll(async () => {
    Object.assign(server, await startServer(options));
  });
  afterAll(() => server.close());
  return server;
}
