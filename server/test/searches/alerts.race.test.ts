import { expect, it } from 'vitest';

import { newCar } from '../../src/catalog/newCar';
import { cars } from '../../src/catalog/tables';
import { logArrival } from '../../src/searches/arrivals';
import { carForm, publishCar } from '../support/cars';
import { ok } from '../support/client';
import { pushesOf } from '../support/inbox';
import { onNode, useTwoNodes } from '../support/nodes';

const nodes = useTwoNodes();
const [first] = nodes;

const sweepBoth = () => Promise.all(nodes.map(({ platform }) => platform.sweeps.runAll()));

it('tells of every car once, while two nodes publish and match at the same time', async () => {
  const staff = await first.signInStaff();
  const user = await first.signIn();
  const searchIds = [];
  for (let yearMin = 1990; yearMin < 2020; yearMin++) {
    searchIds.push((await ok(user.post('/saved-searches', { filters: { yearMin } }))).id);
  }

  await Promise.all(
    Array.from({ length: 40 }, (_, n) => publishCar(onNode(nodes[n % 2], staff)).then(sweepBoth)),
  );
  const firstHour = await pushesOf(user);
  expect(firstHour.map(push => push.searchId).sort()).toEqual(searchIds.sort());
  const { items } = await ok(user.get('/notifications'));
  await ok(user.post('/notifications/shown', { ids: items.map(({ id }) => id) }));

  await first.advance(3600);
  await sweepBoth();
  const pushes = [...firstHour, ...(await pushesOf(user))];
  for (const id of searchIds) {
    const counts = pushes.filter(push => push.searchId === id).map(push => push.count);
    expect(counts.length).toBeLessThanOrEqual(2);
    expect(counts.reduce((sum, count) => sum + count)).toBe(40);
  }
});

it("matches a car whose event has not reached the node's catalog", async () => {
  const user = await first.signIn();
  await ok(user.post('/saved-searches', { filters: { make: 'Volvo' } }));
  const now = first.platform.clock.now();
  const car = newCar(carForm({ make: 'Volvo', city: 'Москва' }), now);
  await first.platform.transaction(async tx => {
    await tx.insert(cars).values(car);
    await logArrival(tx, [car.id], now);
  });
  await sweepBoth();
  expect(await pushesOf(user)).toMatchObject([{ carId: car.id }]);
});
