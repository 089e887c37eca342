import { eq, sql } from 'drizzle-orm';
import pg from 'pg';
import { afterEach, beforeAll, describe, expect, it, vi } from 'vitest';

import { cars } from '../../src/catalog/tables';
import { referenceChanged } from '../../src/reference/reference';
import { publishCar } from '../support/cars';
import { ok, outcome } from '../support/client';
import { useServer } from '../support/server';

const POOL_SIZE = 20;
const server = useServer();
const { query } = pg.Client.prototype;
let staff;

beforeAll(async () => {
  staff = await server.signInStaff();
});
afterEach(() => vi.restoreAllMocks());

/** Runs `fault` in place of every statement with this text. */
function interfereWith(text, fault) {
  vi.spyOn(pg.Client.prototype, 'query').mockImplementation(function (...args) {
    const send = () => query.apply(this, args);
    return args[0].text === text ? fault(send, this.connection.stream) : send();
  });
}

describe('a connection that breaks', () => {
  it('as a transaction begins does not use up the pool', async () => {
    interfereWith('begin', (send, socket) => {
      socket.destroy();
      return send();
    });
    for (let broken = 0; broken <= POOL_SIZE; broken++) {
      const reply = server.guest.post('/auth/sign-out', { refreshToken: 'any' });
      expect(await outcome(reply)).toBe('503 unavailable');
    }
    vi.restoreAllMocks();
    expect(await outcome(server.guest.get('/health'))).toBe('200');
  });

  it('after a commit went through leaves no stale cache', async () => {
    const { db } = server.platform;
    const car = await publishCar(staff, { priceRub: 700_000 });
    interfereWith('commit', async (send, socket) => {
      await send();
      socket.destroy();
      throw new Error('Connection terminated unexpectedly');
    });
    const edit = staff.patch(`/staff/cars/${car.id}`, { priceRub: 650_000 });
    expect(await outcome(edit)).toBe('503 unavailable');

    expect(await db.$count(cars, eq(cars.priceRub, 650_000))).toBe(1);
    await expect
      .poll(async () => (await ok(server.guest.get(`/cars/${car.id}`))).priceRub, {
        timeout: 20_000,
      })
      .toBe(650_000);
  });
});

it('reloads reference data whose refresh failed', async () => {
  const { db, events, sweeps } = server.platform;
  events.during(referenceChanged, tx =>
    tx.execute(sql`alter table reference_additions rename to away`),
  );
  await ok(staff.post('/staff/reference', { makes: [{ name: 'Aurus' }] }));
  await db.execute(sql`alter table away rename to reference_additions`);
  await sweeps.runAll();
  expect((await ok(server.guest.get('/reference/makes'))).items).toContain('Aurus');
});
