import { expect, it } from 'vitest';

import { SHOWCASE_CARS } from '../../src/demo/seed/showcase';
import { publishCar } from '../support/cars';
import { ok } from '../support/client';
import { useServer } from '../support/server';
import { HOUR } from './lots';

const server = useServer({ cars: 60 });

it('has live and upcoming lots on its own ordinary cars, however far the clock moves', async () => {
  const staff = await server.signInStaff();
  const published = await publishCar(staff, { priceRub: 1_000_000, loanAvailable: false });
  const spared = [published, ...Object.values(SHOWCASE_CARS)].map(({ id }) => id);

  for (const hours of [0, 25, 25, 24 * 10]) {
    await server.advance(hours * HOUR);
    const { items } = await ok(staff.get('/lots'));
    expect(items).toContainEqual(
      expect.objectContaining({ status: 'live', currentRub: 800_000, stepRub: 10_000 }),
    );
    expect(items.filter(({ status }) => status === 'upcoming')).toHaveLength(1);
    expect(items.filter(({ carId }) => spared.includes(carId))).toEqual([]);
  }
});
