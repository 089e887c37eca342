import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import { freePort } from '../../../scripts/postgres';
import { LOADABLES } from '../../src/commands/loadables';
import { enterCode, selectOffer, submitForm } from '../loans/flow';
import { createClient, newPhone, ok, outcome } from '../support/client';
import { commandLine, FROM_SOURCE } from '../support/command';
import { createPostgresDatabase } from '../support/database';
import { connectAs } from '../support/socket';
import { prepareInstallation } from './installation';

const SMS_PER_ADDRESS = 8;
let database, site, nodes, metricsPort, buyer, loan;

const startNode = settings =>
  site.cli.start(['serve'], { SMS_PER_HOUR_PER_ADDRESS: SMS_PER_ADDRESS, ...settings });
const guestOf = node => createClient(node.url);

beforeAll(async () => {
  database = await createPostgresDatabase();
  site = await prepareInstallation(database.url);
  metricsPort = await freePort();
  // Together, so that both meet the empty database.
  nodes = await Promise.all([startNode({ METRICS_PORT: metricsPort }), startNode()]);
});

afterAll(async () => {
  await Promise.all(nodes.map(node => node.stop()));
  await site.close();
  await database.drop();
});

// In order: each test goes on from the one before, as docs/operations.md does.
describe('a production installation', () => {
  it('names every missing setting at once', async () => {
    const { stderr } = await commandLine(FROM_SOURCE, { HOST: '127.0.0.1' })
      .run(['serve'])
      .catch(error => error);
    const required = Object.keys(site.settings).filter(name => !/^(HOST|NODE_)/.test(name));
    expect(stderr.match(/\w+(?=: missing)/g).sort()).toEqual(required.sort());
  });

  it('has no demo route, browser build or fixed code', async () => {
    const guest = guestOf(nodes[0]);
    for (const path of ['/', '/app/', '/demo/sms?phone=9160000000', '/demo/portal/', '/metrics']) {
      expect(await outcome(guest.get(path))).toBe('404 not_found');
    }
    for (const path of ['/demo/staff', '/demo/clock', '/demo/portal']) {
      expect(await outcome(guest.post(path, {}))).toBe('404 not_found');
    }
    const phone = newPhone();
    await ok(guest.post('/auth/sms/request', { phone }));
    const sentCode = site.takeCode(phone);
    expect(await outcome(guest.post('/auth/sms/verify', { phone, code: '123456' }))).toBe(
      sentCode === '123456' ? '200' : '400 wrong_code',
    );
  });

  it('goes from an empty database to a signed loan', async () => {
    const operator = { SERVER_URL: nodes[0].url };
    for (const kind of LOADABLES)
      await site.cli.run(['load', kind, `examples/${kind}.json`], operator);
    await site.cli.run(['import-stock', 'examples/stock.csv'], operator);

    // The other node learns of the stock by itself.
    const { url } = nodes[1];
    buyer = await site.signIn(url);
    const car = await vi.waitUntil(
      async () => (await ok(buyer.get('/cars?q=vesta'))).items[0],
      10_000,
    );
    loan = await ok(buyer.post('/loans', { carId: car.id }));
    const portal = await ok(buyer.post(`/loans/${loan.id}/identity`));
    const { proof } = await site.portal.approve(portal.url, nodes[0].url);
    await ok(buyer.post(`/loans/${loan.id}/identity/complete`, { proof }));
    loan = await ok(selectOffer(buyer, await ok(submitForm(buyer, loan))));
    loan = await ok(enterCode(buyer, loan, site.takeCode(buyer.user.phone)));
    expect(loan.status).toBe('signed');
  }, 120_000);

  it('gives staff rights, and takes them away along with open sockets', async () => {
    const phone = newPhone();
    await site.cli.run(['staff', 'add', phone]);
    const staff = await site.signIn(nodes[0].url, phone);
    expect(staff.user.role).toBe('staff');
    const { closed } = await connectAs(nodes[1].url, staff);
    await site.cli.run(['staff', 'remove', phone]);
    expect(await closed).toBe(4401);
    expect(await outcome(staff.get('/me'))).toBe('401 unauthenticated');
  });

  it('counts one address’s SMS across nodes, whatever it says it is forwarded for', async () => {
    const outcomes = [];
    for (let sent = 0; sent < SMS_PER_ADDRESS; sent++) {
      const headers = { 'x-forwarded-for': `203.0.113.${sent}` };
      outcomes.push(
        await outcome(
          guestOf(nodes[sent % 2]).post('/auth/sms/request', { phone: newPhone() }, headers),
        ),
      );
    }
    // The tests above sent four.
    expect(outcomes).toEqual([...Array(4).fill('200'), ...Array(4).fill('429 rate_limited')]);
  });

  it('serves metrics on their own port', async () => {
    const metrics = await (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text();
    expect(metrics).toMatch(
      /http_request_duration_seconds_count\{method="GET",route="\/health",status="200"\} \d/,
    );
  });

  it('still opens and verifies a contract after its key is rotated', async () => {
    const { KEYS_FILE } = site.settings;
    const [evidenceFile, keyFile] = [
      join(site.folder, 'evidence'),
      join(site.folder, 'public.pem'),
    ];
    await writeFile(keyFile, await site.cli.run(['keys', 'public', KEYS_FILE]));
    const newKeyId = (await site.cli.run(['keys', 'add', KEYS_FILE])).trim();
    await site.cli.run(['keys', 'use', KEYS_FILE, newKeyId]);
    expect(await nodes[1].stop()).toBe(0);
    nodes[1] = await startNode({ PORT: nodes[1].port });

    await writeFile(evidenceFile, await ok(buyer.get(`/loans/${loan.id}/evidence`)));
    const verdict = await site.cli.run(['verify-contract', evidenceFile, '--key', keyFile]);
    expect(verdict).toMatch(/^VALID/);
    expect(verdict).toContain(loan.contract.sha256);
  }, 120_000);

  it('is refused by the demo, and refuses another key file', async () => {
    await expect(site.cli.run(['demo'], { DATA_DIR: site.folder })).rejects.toThrow(
      'a production database',
    );
    const KEYS_FILE = join(site.folder, 'other.json');
    await site.cli.run(['keys', 'create', KEYS_FILE]);
    await expect(site.cli.run(['serve'], { KEYS_FILE })).rejects.toThrow('lacks keys');
  });
});
