import { execFile } from 'node:child_process';
import { createPublicKey } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { setTimeout as delay } from 'node:timers/promises';
import { promisify } from 'node:util';

import fc from 'fast-check';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { verifyEvidence } from '../../src/loans/evidenceFile';
import { bid } from '../auctions/lots';
import { ask } from '../chat/talk';
import { publishLoanCar } from '../loans/flow';
import { createClient, ok, outcome } from '../support/client';
import { connectAs } from '../support/socket';
import { startCluster } from './faults/cluster';
import { prepareTraffic } from './faults/traffic';

const KILLS = Number(process.env.FAULT_KILLS ?? 20);
const KILLS_PER_OUTAGE = 7;
const PAUSES_MS = fc.sample(fc.noBias(fc.integer({ min: 200, max: 2000 })), {
  seed: 1,
  numRuns: KILLS,
});
const SOON = { timeout: 60_000, interval: 100 };

let cluster, traffic, publicKey;
const healthInOutages = [];

const healthOfNodes = () =>
  Promise.all(cluster.nodes.map(({ url }) => outcome(createClient(url).get('/health'))));

async function rowsOf(statement) {
  const client = new pg.Client(cluster.postgres.url);
  await client.connect();
  return (await client.query(statement).finally(() => client.end())).rows;
}

async function restartPostgres() {
  cluster.postgres.kill();
  await delay(1000);
  healthInOutages.push(...(await healthOfNodes()));
  cluster.postgres.start();
  await vi.waitFor(async () => expect(await healthOfNodes()).toEqual(['200', '200']), SOON);
}

async function injectFaults() {
  for (const [kill, pause] of PAUSES_MS.entries()) {
    await delay(pause);
    if (kill % KILLS_PER_OUTAGE === 0) await restartPostgres();
    await cluster.killAndRestart(kill % 2);
  }
  // Last, so that every kind of write must succeed again on nodes that lived through an outage.
  await restartPostgres();
  const kinds = Object.values(traffic.acknowledged);
  const counts = kinds.map(kind => kind.length);
  await vi.waitUntil(() => kinds.every((kind, index) => kind.length > counts[index]), SOON);
}

async function verifiedContract(staff, loanId) {
  const evidence = await ok(staff.get(`/staff/handovers/${loanId}/evidence`));
  return (await verifyEvidence(String(evidence), publicKey)).facts.contract.sha256;
}

beforeAll(async () => {
  cluster = await startCluster();
  publicKey = createPublicKey(await ok(cluster.staff.get('/loans/evidence-key')));
  traffic = await prepareTraffic(cluster);
});
afterAll(() => cluster?.close());

// In order: the first test causes what the others examine.
describe(`two nodes, killed ${KILLS} times, whose PostgreSQL crashes too`, () => {
  it('keep serving buyers, and answer none with a 500', async () => {
    await traffic.during(injectFaults);
    const counts = Object.entries(traffic.acknowledged).map(([kind, all]) => [kind, all.length]);
    const { interrupted } = cluster;
    console.table({
      ...Object.fromEntries(counts),
      interrupted,
      abandoned: traffic.abandoned.length,
    });
    if (process.env.TEST_LOG) console.log(traffic.abandoned, cluster.output());
    expect(interrupted).toBeGreaterThan(0);
    expect(cluster.failures).toEqual([]);
  });

  it('outlive each outage, and say that they are not ready', () => {
    expect(new Set(healthInOutages)).toEqual(new Set(['503 unavailable']));
  });

  it.each([
    ['loans', ['id', 'status'], `select id, status from loan_applications`],
    ['sales', ['id'], `select id from loan_applications where handover_status = 'completed'`],
    ['bids', ['userId', 'amountRub'], 'select user_id, amount_rub from bids'],
    ['cars', ['id'], 'select id from owned_cars'],
    ['bookings', ['id', 'carRef'], 'select id, car_ref from bookings'],
    ['messages', ['id', 'number', 'text'], 'select id, number, text from chat_messages'],
  ])('lose none of the acknowledged %s', async (kind, fields, statement) => {
    const stored = new Set((await rowsOf(statement)).map(row => Object.values(row).join()));
    const told = traffic.acknowledged[kind].map(reply => fields.map(field => reply[field]).join());
    expect(told.filter(write => !stored.has(write))).toEqual([]);
  });

  it.each([
    ['garage car', 'owned_cars group by model'],
    ['booking of a car', 'bookings group by car_ref'],
    ['booking of a slot', 'bookings group by kind, slot_start'],
    ['message', 'chat_messages group by text'],
    ['bid', 'bids group by amount_rub'],
    ['signature', `loan_events where type = 'signed' group by loan_id`],
    ['sale of a car', `loan_applications where status = 'signed' group by car_id`],
  ])('double no %s', async (_what, groups) => {
    expect(await rowsOf(`select count(*) from ${groups} having count(*) > 1`)).toEqual([]);
  });

  it('leave no step half done', async () => {
    const halves = await rowsOf(`
      select 'lot' from lots where (current_rub, bid_count) <>
        (select max(amount_rub), count(*)::int from bids where lot_id = lots.id)
      union all select 'thread' from chat_threads where message_count <>
        (select count(*) from chat_messages where thread_id = chat_threads.id)
      union all select 'car' from cars
        left join loan_applications loan on loan.car_id = cars.id and loan.status = 'signed'
        where cars.status <> case loan.handover_status
          when 'completed' then 'sold' when 'pending' then 'reserved' else 'available' end`);
    expect(halves).toEqual([]);
  });

  it('verify every signed contract', async () => {
    const signed = await rowsOf(
      `select id, contract from loan_applications where status = 'signed'`,
    );
    for (const { id, contract } of [...signed, ...traffic.acknowledged.loans]) {
      expect(await verifiedContract(cluster.staff, id)).toBe(contract.sha256);
    }
  });

  it('each list the cars as the database has them', async () => {
    for (const { id, status } of await rowsOf('select id, status from cars')) {
      for (const { url } of cluster.nodes) {
        const listed = async () => (await createClient(url).get(`/cars/${id}`)).body.status;
        await expect.poll(listed, SOON).toBe(status);
      }
    }
  });

  it.each([0, 1])('pass events from node %i to the other again', async index => {
    const [here, there] = [cluster.nodes[index].url, cluster.nodes[1 - index].url];
    const user = createClient(here, { accessToken: (await cluster.signIn()).accessToken });
    const socket = await connectAs(there, user);
    socket.send('lot.subscribe', { lotId: traffic.lot.id });
    const { lot } = await socket.next('lot.update');

    const message = await ask(user);
    expect((await socket.next('message.new')).message).toEqual(message);
    const { currentRub } = await ok(bid(user, lot, lot.currentRub + lot.stepRub));
    expect((await socket.next('lot.update')).lot.currentRub).toBe(currentRub);
    const car = await publishLoanCar(
      createClient(here, { accessToken: cluster.staff.accessToken }),
    );
    await expect.poll(() => outcome(createClient(there).get(`/cars/${car.id}`)), SOON).toBe('200');
  });

  it('can be backed up and restored with the manual’s commands', async () => {
    const manual = await readFile('docs/operations.md', 'utf8');
    const [, commands] = /## Backup and restore.*?```sh\n(.*?)```/s.exec(manual);
    const { href, hostname, port, username } = new URL(cluster.postgres.url);
    const env = { DATABASE_URL: href, PGHOST: hostname, PGPORT: port, PGUSER: username };
    await promisify(execFile)('sh', ['-ec', commands], {
      cwd: cluster.site.folder,
      env: { PATH: process.env.PATH, ...env },
    });

    const node = await cluster.startNode({ DATABASE_URL: new URL('cars_restored', href).href });
    onTestFinished(() => node.stop());
    const staff = createClient(node.url, { accessToken: cluster.staff.accessToken });
    for (const { id, contract } of traffic.acknowledged.loans) {
      expect(await verifiedContract(staff, id)).toBe(contract.sha256);
    }
  });
});
