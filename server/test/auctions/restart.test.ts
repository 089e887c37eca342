import { expect, it, onTestFinished } from 'vitest';

import { demoState } from '../../src/demo/tables';
import { ok } from '../support/client';
import { pushesOf } from '../support/inbox';
import { startRestartable } from '../support/restart';
import { bid, carOf, HOUR, openLot } from './lots';

it('ends a lot whose time ran out while the server was down', async () => {
  const { first, restart, close } = await startRestartable();
  onTestFinished(close);
  const lot = await openLot(first, await first.signInStaff());
  const bidder = await first.signIn();
  await ok(bid(bidder, lot, 810_000));

  const second = await restart(() =>
    first.platform.db.update(demoState).set({ clockOffsetMs: HOUR * 1000 }),
  );
  const winner = await second.signIn(bidder.user.phone);
  await expect
    .poll(async () => (await carOf(winner, lot)).status, { timeout: 20_000 })
    .toBe('reserved');
  expect(await pushesOf(winner)).toMatchObject([{ lotId: lot.id, isWinner: true }]);
});
