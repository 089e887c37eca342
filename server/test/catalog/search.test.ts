import { CAR_SORTS } from '@car-marketplace/contract/catalog/values';
import { beforeAll, describe, expect, it } from 'vitest';

import { Catalog } from '../../src/catalog/catalog';
import { soldPrices } from '../../src/catalog/sales';
import { publishCar, searchCars } from '../support/cars';
import { ok, outcome } from '../support/client';
import { useServer } from '../support/server';

const server = useServer({ cars: 300 });
let staff;

beforeAll(async () => {
  staff = await server.signInStaff();
  await publishCar(staff, { make: 'Solaris', model: 'HS' });
  await publishCar(staff, { make: 'Belgee', model: 'X50' });
  await publishCar(staff, { make: 'BMW', model: 'X5' });
  await publishCar(staff, { make: 'Toyota', model: 'Corolla Fielder' });
  await publishCar(staff, { make: 'Lada', model: '2107', vin: 'XTA11193070000001' });
});

async function found(q) {
  const { items } = await searchCars(server.guest, { q, limit: 100 });
  return [...new Set(items.map(car => `${car.make} ${car.model}`))].sort();
}

describe('text search', () => {
  it.each(['тойота камри', 'camry toyota', 'toyo cam', 'Камри'])('finds Camrys by %s', async q => {
    expect(await found(q)).toEqual(['Toyota Camry']);
  });

  it.each([
    ['toyota', 'toyo'],
    ['toyota camry', '  TOYOTA   CAMRY '],
    ['toyota camry', 'toyotacamry'],
    ['rav4', 'rav 4'],
    ['land cruiser', 'landcruiser'],
    ['cx-5', 'cx5'],
    ['bmw x5', 'бмв х 5'],
    ['хендэ', 'ХЁНДЭ'],
    ['skoda', 'Škoda'],
    ['Лада', 'LADA (ВАЗ)'],
    ['Лада', 'ВАЗ'],
  ])('gives for %s what it gives for %s', async (plain, other) => {
    const expected = await searchCars(server.guest, { q: plain });
    expect(expected.total).toBeGreaterThan(0);
    expect(await searchCars(server.guest, { q: other })).toEqual(expected);
  });

  it('finds both the model and the make called Solaris', async () => {
    expect(await found('solaris')).toEqual(['Hyundai Solaris', 'Solaris HS']);
  });

  it('finds an unknown model by the Russian name of its family', async () => {
    expect(await found('королла')).toContain('Toyota Corolla Fielder');
  });

  it('does not take X5 for the start of X50', async () => {
    expect(await found('x5')).toEqual(['BMW X5']);
  });

  it('finds a car by its VIN, in either alphabet', async () => {
    expect(await found('хта11193070000001')).toEqual(['Lada 2107']);
  });

  it.each(['%', "'", '\\', '_', '.*', '-', 'toyota%'])('reads %s as plain text', async q => {
    expect(await found(q)).toEqual([]);
  });
});

describe('filters', () => {
  it('takes a make, model and city in any spelling', async () => {
    const stored = { make: 'Toyota', model: 'Camry', city: 'Москва' };
    const expected = await searchCars(server.guest, stored);
    expect(expected.total).toBeGreaterThan(0);
    const typed = { make: 'тойота', model: 'камри', city: 'moscow' };
    expect(await searchCars(server.guest, typed)).toEqual(expected);
  });

  it('offers only what is in stock', async () => {
    const makes = async () => (await ok(server.guest.get('/cars/facets'))).makes;
    const car = await publishCar(staff, { make: 'Aurus', model: 'Senat' });
    expect(await makes()).toContainEqual({ name: 'Aurus', models: ['Senat'] });
    await ok(staff.patch(`/staff/cars/${car.id}`, { listed: false }));
    expect((await makes()).map(make => make.name)).not.toContain('Aurus');
  });

  it('matches a saved search against the given cars that are on sale', async () => {
    const cheap = await publishCar(staff, { priceRub: 500_000 });
    const dear = await publishCar(staff, { priceRub: 900_000 });
    const sold = await publishCar(staff, { priceRub: 500_000, status: 'sold' });
    const match = (await Catalog.open(server.platform)).matcher([cheap.id, dear.id, sold.id]);
    expect(match({ q: 'киа рио', priceMax: 500_000 })).toEqual({ total: 1, carIds: [cheap.id] });
    expect(match({ make: 'Lada' }).total).toBe(0);
  });
});

describe('paging', () => {
  it.each(CAR_SORTS)('shows every car once by %s while stock comes and goes', async sort => {
    const walk = async betweenPages => {
      const seen = [];
      let cursor = '';
      while (cursor !== null) {
        const page = await searchCars(server.guest, { sort, limit: 70, cursor });
        seen.push(...page.items.map(car => car.id));
        cursor = page.nextCursor;
        await betweenPages(page.items.at(-1));
      }
      return seen;
    };
    const before = await walk(() => undefined);
    const seen = await walk(async last => {
      await publishCar(staff, { priceRub: last.priceRub, year: last.year });
      await staff.patch(`/staff/cars/${last.id}`, { listed: false });
    });
    expect(seen.filter(id => before.includes(id))).toEqual(before);
    expect(new Set(seen).size).toBe(seen.length);
  });

  it('refuses a forged cursor, and one of another order', async () => {
    const { nextCursor } = await searchCars(server.guest, { sort: 'price_asc' });
    for (const cursor of ['nonsense', nextCursor]) {
      expect(await outcome(server.guest.get(`/cars?cursor=${cursor}`))).toBe('400 invalid_input');
    }
  });
});

it('has enough past sales in a small demo to value a common car', async () => {
  const { db, clock } = server.platform;
  const yearAgo = new Date(clock.now().getTime() - 365 * 86_400_000);
  const prices = await soldPrices(db, { make: 'Kia', model: 'Rio', year: 2018 }, yearAgo);
  expect(prices.length).toBeGreaterThanOrEqual(5);
});
