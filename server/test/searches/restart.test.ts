import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';

import { publishCar } from '../support/cars';
import { ok } from '../support/client';
import { pushesOf } from '../support/inbox';
import { startRestartable } from '../support/restart';

it('pushes a match after a restart, when the server failed halfway through its alert', async () => {
  const { first, restart, close } = await startRestartable();
  onTestFinished(close);
  const { db } = first.platform;
  const user = await first.signIn();
  await ok(user.post('/saved-searches', { filters: { make: 'Kia' } }));
  await db.execute(sql`alter table pushes add constraint broken check (false)`);
  const car = await publishCar(await first.signInStaff());
  await first.advance(120);
  expect(first.logLines.join()).toContain('A sweep failed');

  const second = await restart(() => db.execute(sql`alter table pushes drop constraint broken`));
  const returning = await second.signIn(user.user.phone);
  await expect
    .poll(() => pushesOf(returning), { timeout: 20_000 })
    .toMatchObject([{ carId: car.id, count: 1 }]);
});
