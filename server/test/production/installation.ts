import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createClient, newPhone, ok } from '../support/client';
import { commandLine, FROM_SOURCE } from '../support/command';
import { startSmsCentre } from '../support/smsCentre';
import { startPortal } from './portal';

/** What `serve` needs around it, all on loopback: keys, an SMS centre and a portal. */
export async function prepareInstallation(databaseUrl: string, program = FROM_SOURCE) {
  const folder = await mkdtemp(join(tmpdir(), 'car-marketplace-'));
  const centre = await startSmsCentre();
  const portal = await startPortal(folder);
  const settings = {
    HOST: '127.0.0.1',
    DATABASE_URL: databaseUrl,
    KEYS_FILE: join(folder, 'keys.json'),
    OPERATOR_TOKEN: 'an-operator-token-of-enough-length',
    SMPP_URL: centre.account.url,
    SMPP_SYSTEM_ID: centre.account.systemId,
    SMPP_PASSWORD: centre.account.password,
    SMPP_SENDER: 'CarMarket',
    ...portal.settings,
  };
  const cli = commandLine(program, settings);
  await cli.run(['keys', 'create', settings.KEYS_FILE]);

  const takeCode = (phone: string) => /\b\d{6}\b/.exec(centre.takeText(phone))?.[0] ?? '';
  return {
    folder,
    settings,
    cli,
    centre,
    portal,
    takeCode,
    async signIn(nodeUrl: string, phone = newPhone()) {
      const guest = createClient(nodeUrl);
      await ok(guest.post('/auth/sms/request', { phone }));
      const session = await ok(guest.post('/auth/sms/verify', { phone, code: takeCode(phone) }));
      return createClient(nodeUrl, session);
    },
    async close() {
      centre.close();
      await portal.close();
      await rm(folder, { recursive: true });
    },
  };
}
