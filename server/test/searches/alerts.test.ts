import { MAX_SEARCHES_PER_USER } from '@car-marketplace/contract/searches/records';
import { beforeAll, expect, it } from 'vitest';

import { arrivals, savedSearches } from '../../src/searches/tables';
import { MOSCOW_DEALERSHIP, newVin, publishCar, searchCars } from '../support/cars';
import { ok, outcome } from '../support/client';
import { pushesOf } from '../support/inbox';
import { useServer } from '../support/server';
import { connectAs } from '../support/socket';

const HOUR = 3600;

const server = useServer();
let staff;

beforeAll(async () => {
  staff = await server.signInStaff();
});

async function subscriber(filters) {
  const user = await server.signIn();
  return { user, search: await ok(user.post('/saved-searches', { filters })) };
}

/** The inbox once the sweeps have run, some seconds on. */
async function pushesAfter(seconds, user) {
  await server.advance(seconds);
  return pushesOf(user);
}

it("keeps each user's searches apart, and saves the same filters once", async () => {
  const { user, search } = await subscriber({ make: 'Kia', priceMax: 900_000 });
  expect(search).toMatchObject({ sort: 'newest', alertsOn: true, lastNotifiedAt: null });
  const again = { filters: { priceMax: '900000', make: 'Kia' }, sort: 'price_asc' };
  await ok(user.post('/saved-searches', again));
  expect(await ok(user.get('/saved-searches'))).toEqual({
    items: [{ ...search, sort: 'price_asc' }],
  });

  const [other, path] = [await server.signIn(), `/saved-searches/${search.id}`];
  expect(await outcome(other.patch(path, { alertsOn: false }))).toBe('404 not_found');
  expect(await outcome(other.delete(path))).toBe('404 not_found');
  await ok(user.delete(path));
  expect((await ok(user.get('/saved-searches'))).items).toEqual([]);
});

it('refuses an unknown filter, and one search too many', async () => {
  const user = await server.signIn();
  const save = filters => user.post('/saved-searches', { filters });
  expect((await save({ maxPrice: 1 })).body.error.fields).toHaveProperty(['filters.maxPrice']);
  for (let priceMax = 1; priceMax <= MAX_SEARCHES_PER_USER; priceMax++) await save({ priceMax });
  expect(await outcome(save({ priceMax: 0 }))).toBe('409 too_many_searches');
  expect(await outcome(save({ priceMax: 1 }))).toBe('200');
});

it('pushes the first match by itself, and nothing from before the search', async () => {
  await publishCar(staff, { make: 'Toyota', model: 'Camry' });
  const { user, search } = await subscriber({ q: 'тойота камри' });
  const phone = await connectAs(server.url, user);
  await publishCar(staff);
  const car = await publishCar(staff, { make: 'Toyota', model: 'Camry' });
  expect((await phone.next('push.new')).push.content).toEqual({
    topic: 'searches',
    searchId: search.id,
    carId: car.id,
    carName: 'Toyota Camry',
    count: 1,
  });
  phone.socket.close();
});

it('gathers the matches of the next hour into one push, without those already sold', async () => {
  const { user } = await subscriber({ make: 'Mazda' });
  const publish = () => publishCar(staff, { make: 'Mazda', model: '6' });
  await publish();
  expect(await pushesAfter(0, user)).toHaveLength(1);

  const [, newest, sold] = [await publish(), await publish(), await publish()];
  await ok(staff.patch(`/staff/cars/${sold.id}`, { status: 'sold' }));
  expect(await pushesAfter(HOUR - 60, user)).toHaveLength(1);
  expect(await pushesAfter(60, user)).toMatchObject([{ count: 1 }, { count: 2, carId: newest.id }]);
  expect(await pushesAfter(HOUR, user)).toHaveLength(2);
});

it('says nothing of cars that came while its alerts were off', async () => {
  const { user, search } = await subscriber({ make: 'Skoda' });
  const switchTo = alertsOn => ok(user.patch(`/saved-searches/${search.id}`, { alertsOn }));
  await switchTo(false);
  await publishCar(staff, { make: 'Skoda' });
  expect(await pushesAfter(0, user)).toEqual([]);
  await switchTo(true);
  expect(await pushesAfter(0, user)).toEqual([]);
  await publishCar(staff, { make: 'Skoda' });
  expect(await pushesAfter(0, user)).toMatchObject([{ count: 1 }]);
});

it('counts of an import what the catalog finds with the same filters', async () => {
  const user = await server.signIn();
  const asked = [
    { make: 'Лада' },
    { q: 'vesta', priceMax: 1_000_000 },
    { make: 'ВАЗ', yearMin: 2019, transmission: 'manual' },
    { make: 'lada', loanAvailable: true, mileageMax: 30_000 },
  ];
  const searches = [];
  for (const filters of asked) searches.push(await ok(user.post('/saved-searches', { filters })));
  const rows = Array.from({ length: 60 }, (_, n) =>
    [newVin(), 'LADA', n % 2 ? 'Vesta' : 'Granta', 2016 + (n % 7), n * 1000, 500_000 + n * 20_000]
      .concat('sedan', 'petrol', n % 3 ? 'manual' : 'cvt')
      .join(),
  );
  const file = ['vin,make,model,year,mileageKm,priceRub,body,fuel,transmission', ...rows].join(
    '\n',
  );
  await ok(server.operator.post(`/staff/stock?dealershipId=${MOSCOW_DEALERSHIP}`, file));

  const pushes = await pushesAfter(0, user);
  for (const { id, filters } of searches) {
    const { total, items } = await searchCars(user, filters);
    expect(pushes).toContainEqual(
      expect.objectContaining({ searchId: id, count: total, carId: items[0].id }),
    );
  }
});

it('forgets arrivals that every search has seen, and goes on alerting', async () => {
  const { user } = await subscriber({ make: 'Volvo' });
  await server.advance(25 * HOUR);
  expect(await server.platform.db.$count(arrivals)).toBe(0);
  await publishCar(staff, { make: 'Volvo' });
  expect(await pushesAfter(0, user)).toHaveLength(1);
});

it('erases searches with the account', async () => {
  const { user, search } = await subscriber({ city: 'Казань' });
  await ok(user.delete('/me'));
  const left = await server.platform.db.select().from(savedSearches);
  expect(left.map(({ id }) => id)).not.toContain(search.id);
});
