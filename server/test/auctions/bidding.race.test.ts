import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { bids } from '../../src/auctions/tables';
import { applyUntil, checkHistory, enterCode, publishLoanCar } from '../loans/flow';
import { ok, outcome } from '../support/client';
import { pushesOf } from '../support/inbox';
import { onNode, useTwoNodes } from '../support/nodes';
import { connectAs } from '../support/socket';
import { bid, HOUR, lotForm, openLot, reread } from './lots';

const [first, second] = useTwoNodes();

const times = (count, make) => Promise.all(Array.from({ length: count }, (_, n) => make(n)));

it('turns 200 bids at once on two nodes into a strictly rising ladder and one winner', async () => {
  const staff = await first.signInStaff();
  const lot = await openLot(first, staff);
  const users = await times(40, () => first.signIn());
  const watcher = await connectAs(second.url, onNode(second, staff));
  watcher.send('lot.subscribe', { lotId: lot.id });
  await watcher.next('lot.update');

  // Half a step apart, and each amount twice, so that neighbours cannot both stand.
  const amountOf = n => 810_000 + Math.floor(n / 2) * 5000;
  const replies = await times(200, n =>
    bid(onNode(n % 2 ? first : second, users[n % 40]), lot, amountOf(n)),
  );
  const refusals = replies.flatMap(({ body }) => body.error?.code ?? []);
  expect(new Set(refusals)).toEqual(new Set(['bid_too_low']));
  const ladder = replies
    .filter(({ status }) => status === 200)
    .map(({ body }) => body)
    .sort((a, b) => a.version - b.version);
  ladder.forEach(({ currentRub, bidCount }, rung) => {
    expect(bidCount).toBe(rung + 1);
    expect(currentRub).toBeGreaterThanOrEqual((ladder[rung - 1] ?? lot).currentRub + lot.stepRub);
  });
  expect(await first.platform.db.$count(bids, eq(bids.lotId, lot.id))).toBe(ladder.length);
  await expect.poll(() => watcher.frames.length, { timeout: 20_000 }).toBe(ladder.length);
  watcher.socket.close();

  await Promise.all([first.advance(HOUR), second.advance(HOUR)]);
  const inboxes = await Promise.all(users.map(pushesOf));
  const winners = users.filter((_, n) => inboxes[n].some(push => push.isWinner));
  expect(Math.max(...inboxes.map(inbox => inbox.length))).toBe(1);
  expect(winners).toHaveLength(1);
  expect((await reread(winners[0], lot)).myBidRub).toBe(ladder.at(-1).currentRub);
});

it('never lets a car be both won and financed', async () => {
  const staff = await first.signInStaff();
  for (let round = 0; round < 6; round++) {
    const car = await publishLoanCar(staff);
    await checkHistory(staff, car);
    const [buyer, bidder] = [await first.signIn(), await first.signIn()];
    const loan = await applyUntil('offer_selected', buyer, car);

    const sign = () => enterCode(buyer, loan, undefined, { acceptDebtWarning: true });
    const open = async () => {
      // Signing has more to do before it reaches the car, so each round gives it a longer start.
      await new Promise(resolve => setTimeout(resolve, round * 3));
      return onNode(second, staff).post('/staff/lots', lotForm(first, car));
    };
    const [signed, opened] = await Promise.all([sign(), open()]);
    expect([signed.status, opened.status].sort()).toEqual([200, 409]);

    if (opened.status === 200) {
      await ok(bid(bidder, opened.body, 810_000));
      await first.advance(HOUR);
      expect((await sign()).status).toBe(409);
    }
    const { hold } = await ok(staff.get(`/staff/cars/${car.id}`));
    expect(hold).toBe(opened.status === 200 ? 'win' : 'loan');
  }
});

it('never leaves a deleted account in the lead', async () => {
  const staff = await first.signInStaff();
  await times(10, async () => {
    const [lot, user] = [await openLot(first, staff), await first.signIn()];
    const outcomes = await Promise.all([
      outcome(bid(onNode(second, user), lot, 810_000)),
      outcome(user.delete('/me')),
    ]);
    expect([
      ['200', '409 account_in_use'],
      ['401 unauthenticated', '200'],
    ]).toContainEqual(outcomes);
  });
});
