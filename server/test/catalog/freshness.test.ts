import { eq, sql } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';

import { cars } from '../../src/catalog/tables';
import { publishCar, searchCars } from '../support/cars';
import { ok } from '../support/client';
import { useServer } from '../support/server';

const DAY = 86_400;

const server = useServer();
let staff;

// A session does not outlive the jumps of the clock.
beforeEach(async () => {
  staff = await server.signInStaff();
});

const card = async ({ vin }, filters = {}) =>
  (await searchCars(server.guest, { q: vin, ...filters })).items[0];

function check({ vin }, findings) {
  const clear = { accidents: [], pledge: [], restriction: [], wanted: [] };
  const checkedAt = server.platform.clock.now().toISOString();
  return ok(
    staff.post(`/staff/history/${vin}`, { source: 'police', checkedAt, ...clear, ...findings }),
  );
}

it('takes a car off loan as soon as a pledge is recorded', async () => {
  const car = await publishCar(staff);
  expect(await card(car, { loanAvailable: true })).toMatchObject({ historyVerdict: 'incomplete' });
  await check(car, { pledge: [{ active: true, date: '2025-01-01' }] });
  expect(await card(car)).toMatchObject({ loanBlock: 'pledge', fromMonthlyRub: null });
  expect(await card(car, { loanAvailable: true })).toBeUndefined();
});

it('stops calling each car clean when its own checks go stale', async () => {
  const [early, late] = [await publishCar(staff), await publishCar(staff)];
  const verdicts = async () => [
    (await card(early)).historyVerdict,
    (await card(late)).historyVerdict,
  ];
  await check(early, {});
  await server.advance(10 * DAY);
  await check(late, {});
  expect(await verdicts()).toEqual(['clean', 'clean']);
  await server.advance(21 * DAY);
  expect(await verdicts()).toEqual(['incomplete', 'clean']);
  await server.advance(10 * DAY);
  expect(await verdicts()).toEqual(['incomplete', 'incomplete']);
});

it('reprices for a new programme, and again when the car grows too old for it', async () => {
  const year = server.platform.clock.now().getUTCFullYear();
  const car = await publishCar(staff, { year, priceRub: 1_500_000 });
  await ok(staff.put('/staff/programmes/free', { bank: 'Free', ratePct: 0, maxCarAgeYears: 1 }));
  expect(await card(car, { monthlyMax: 20_000 })).toMatchObject({ fromMonthlyRub: 20_000 });
  await server.advance(3 * 365 * DAY);
  expect(await card(car, { monthlyMax: 20_000 })).toBeUndefined();
});

it('rebuilds itself after an update could not be read', async () => {
  const { db, sweeps } = server.platform;
  const car = await publishCar(staff);
  await db.update(cars).set({ priceRub: 777_000 }).where(eq(cars.id, car.id));
  await db.execute(sql`alter table history_digests rename to out_of_reach`);
  await staff.patch(`/staff/cars/${car.id}`, { mileageKm: 1 });
  await db.execute(sql`alter table out_of_reach rename to history_digests`);
  await sweeps.runAll();
  expect(await card(car)).toMatchObject({ priceRub: 777_000, mileageKm: 1 });
});
