import { eq, sql } from 'drizzle-orm';
import { beforeAll, expect, it } from 'vitest';

import { cars } from '../../src/catalog/tables';
import { hold, MOSCOW_DEALERSHIP, newVin, publishCar } from '../support/cars';
import { ok } from '../support/client';
import { useTwoNodes } from '../support/nodes';

const SOON = { timeout: 20_000 };

const [first, second] = useTwoNodes();
let staff;

beforeAll(async () => {
  staff = await first.signInStaff();
});

const priceOnSecond = async car => (await second.guest.get(`/cars/${car.id}`)).body.priceRub;

it("shows one node's change on the other", async () => {
  const car = await publishCar(staff, { priceRub: 700_000 });
  await expect.poll(() => priceOnSecond(car), SOON).toBe(700_000);
});

it('catches up on what it missed while its event connection was down', async () => {
  const { db } = first.platform;
  const car = await publishCar(staff, { priceRub: 700_000 });
  await expect.poll(() => priceOnSecond(car), SOON).toBe(700_000);
  await db.update(cars).set({ priceRub: 650_000 }).where(eq(cars.id, car.id));
  await db.execute(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query like 'listen %'`);
  await expect.poll(() => priceOnSecond(car), SOON).toBe(650_000);
});

it('gives a car to one of twenty who ask at once', async () => {
  const car = await publishCar(staff);
  const attempts = await Promise.allSettled(
    Array.from({ length: 20 }, (_, n) =>
      hold(n % 2 ? first : second, car.id, n % 3 ? 'loan' : 'lot'),
    ),
  );
  expect(attempts.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
});

it('creates each car once when both nodes import the same file', async () => {
  const rows = Array.from({ length: 600 }, () => `${newVin()},Kia,Rio,2020,1,9,sedan,petrol,cvt\n`);
  const file = `vin,make,model,year,mileageKm,priceRub,body,fuel,transmission\n${rows.join('')}`;
  const [one, other] = await Promise.all(
    [first, second].map(node =>
      ok(node.operator.post(`/staff/stock?dealershipId=${MOSCOW_DEALERSHIP}`, file)),
    ),
  );
  expect([one.created + other.created, one.unchanged + other.unchanged]).toEqual([600, 600]);
});
