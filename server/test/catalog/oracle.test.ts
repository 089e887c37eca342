import {
  BODIES,
  CAR_SORTS,
  CAR_STATUSES,
  DRIVES,
  FUELS,
  TRANSMISSIONS,
} from '@car-marketplace/contract/catalog/values';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { buildSqlCatalog, sqlCatalogPage } from '../../../bench/catalogSql';
import { publishCar, searchCars } from '../support/cars';
import { ok } from '../support/client';
import { useServer } from '../support/server';

const server = useServer({ cars: 1000 });

const oneOf = values => fc.constantFrom(...values);
const price = fc.integer({ min: 1, max: 800 }).map(steps => steps * 5000);
const year = fc.integer({ min: 2005, max: 2027 });
const mileage = fc.integer({ min: 0, max: 2500 }).map(steps => steps * 100);

const FILTERS = {
  q: oneOf(['toyota', 'тойота камри', 'lada comfort', 'volksw', 'x5', 'solaris', '2018 cvt', 'qq']),
  make: oneOf(['Lada', 'Toyota', 'Kia', 'Bentley']),
  model: oneOf(['Granta', 'Camry', 'Rio']),
  city: oneOf(['Москва', 'Казань']),
  body: oneOf(BODIES),
  fuel: oneOf(FUELS),
  transmission: oneOf(TRANSMISSIONS),
  drive: oneOf(DRIVES),
  yearMin: year,
  yearMax: year,
  priceMin: price,
  priceMax: price,
  mileageMax: mileage,
  monthlyMax: fc.integer({ min: 0, max: 90_000 }),
  loanAvailable: fc.boolean(),
  noAccidents: fc.boolean(),
};

const filters = fc
  .subarray(Object.keys(FILTERS), { maxLength: 3 })
  .chain(names => fc.record(Object.fromEntries(names.map(name => [name, FILTERS[name]]))));

const edit = fc.record(
  {
    model: FILTERS.model,
    priceRub: price,
    year,
    mileageKm: mileage,
    body: FILTERS.body,
    city: FILTERS.city,
    status: oneOf(CAR_STATUSES),
    listed: fc.boolean(),
    loanAvailable: fc.boolean(),
  },
  { requiredKeys: [] },
);

async function expectSameAsSql(seed) {
  const { db, clock } = server.platform;
  await buildSqlCatalog(db, clock.now());
  const limits = fc.integer({ min: 1, max: 100 });
  const twoPagesAgree = fc.asyncProperty(
    filters,
    oneOf(CAR_SORTS),
    limits,
    async (query, sort, limit) => {
      const expected = await sqlCatalogPage(db, query, { sort, limit: 2 * limit });
      const first = await searchCars(server.guest, { ...query, sort, limit });
      const cursor = first.nextCursor;
      const second = cursor
        ? await searchCars(server.guest, { ...query, sort, limit, cursor })
        : null;

      expect(first.total).toBe(expected.total);
      expect(cursor !== null).toBe(expected.total > limit);
      const shown = [...first.items, ...(second?.items ?? [])];
      expect(shown.map(car => car.id)).toEqual(expected.items.map(car => car.id));
    },
  );
  await fc.assert(twoPagesAgree, { seed, numRuns: 150 });
}

it('gives the pages and totals that one SQL query gives', () => expectSameAsSql(1));

it('still does after cars are edited and published', async () => {
  const staff = await server.signInStaff();
  const { items } = await searchCars(staff, { limit: 100, priceMin: 900_000, sort: 'price_asc' });
  const edits = fc.sample(edit, { seed: 2, numRuns: items.length });
  for (const [index, fields] of edits.entries()) {
    if (index % 4 === 0) await publishCar(staff, fields);
    else if (!items[index].lotId) await ok(staff.patch(`/staff/cars/${items[index].id}`, fields));
  }
  await expectSameAsSql(3);
});
