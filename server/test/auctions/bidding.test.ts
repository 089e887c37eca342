import { endAfterBid } from '@car-marketplace/contract/auctions/rules';
import { beforeAll, describe, expect, it } from 'vitest';

import { soldPrices } from '../../src/catalog/sales';
import { publishCar } from '../support/cars';
import { ok, outcome } from '../support/client';
import { pushesOf } from '../support/inbox';
import { useServer } from '../support/server';
import { connectAs } from '../support/socket';
import { bid, carOf, HOUR, lotForm, openLot, reread, secondsAhead } from './lots';

const server = useServer();
let staff;

beforeAll(async () => {
  staff = await server.signInStaff();
});

const deskIds = async () => (await ok(staff.get('/staff/lots'))).items.map(({ id }) => id);

async function wonLot() {
  const [lot, winner] = [await openLot(server, staff), await server.signIn()];
  await ok(bid(winner, lot, 900_000));
  await server.advance(HOUR);
  return { lot, winner };
}

describe('opening', () => {
  it('keeps the car on sale, but out of loans and other lots', async () => {
    const lot = await openLot(server, staff);
    expect(lot).toMatchObject({ status: 'live', currentRub: 800_000, bidCount: 0 });
    const car = await carOf(staff, lot);
    expect(car).toMatchObject({ status: 'available', lotId: lot.id, loanBlock: 'auction' });
    const buyer = await server.signIn();
    expect(await outcome(buyer.post('/loans', { carId: car.id }))).toBe('409 car_unavailable');
    expect(await outcome(staff.post('/staff/lots', lotForm(server, car)))).toBe(
      '409 car_unavailable',
    );
  });

  it.each([{ status: 'reserved' }, { status: 'sold' }, { listed: false }])(
    'refuses a car that is %o',
    async fields => {
      const form = lotForm(server, await publishCar(staff, fields));
      expect(await outcome(staff.post('/staff/lots', form))).toBe('409 car_unavailable');
    },
  );

  it('names the field that is wrong', async () => {
    const car = await publishCar(staff);
    const problems = async fields =>
      (await staff.post('/staff/lots', lotForm(server, car, fields))).body.error.fields;
    expect(await problems({ stepRub: 0 })).toEqual({ stepRub: 'too_small' });
    expect(await problems({ endsAt: secondsAhead(server, -1) })).toEqual({ endsAt: 'past_date' });
    expect(await problems({ startsAt: secondsAhead(server, 2 * HOUR) })).toEqual({
      endsAt: 'too_small',
    });
  });

  it('can be undone until the first bid', async () => {
    const [mistake, wanted] = [await openLot(server, staff), await openLot(server, staff)];
    const user = await server.signIn();
    await ok(bid(user, wanted, 810_000));
    expect(await outcome(staff.post(`/staff/lots/${wanted.id}/cancel`))).toBe('409 lot_has_bids');
    await ok(staff.post(`/staff/lots/${mistake.id}/cancel`));
    expect(await carOf(user, mistake)).toMatchObject({ lotId: null, loanBlock: null });
    expect(await outcome(bid(user, mistake, 810_000))).toBe('409 lot_ended');
  });
});

describe('bidding', () => {
  it('takes the current bid plus the step, and not a rouble less', async () => {
    const [lot, user] = [await openLot(server, staff), await server.signIn()];
    const low = await bid(user, lot, 809_999);
    expect(low.status).toBe(409);
    expect(low.body.error).toMatchObject({ code: 'bid_too_low', details: { minimumRub: 810_000 } });
    expect(await ok(bid(user, lot, 810_000))).toMatchObject({
      currentRub: 810_000,
      bidCount: 1,
      endsAt: lot.endsAt,
    });
    expect(await outcome(bid(user, lot, 819_999))).toBe('409 bid_too_low');
  });

  it('takes bids only between the start and the end', async () => {
    const lot = await openLot(server, staff, { startsAt: secondsAhead(server, HOUR / 2) });
    const user = await server.signIn();
    expect(lot.status).toBe('upcoming');
    expect(await outcome(bid(user, lot, 810_000))).toBe('409 lot_not_started');
    await server.advance(HOUR / 2);
    expect(await outcome(bid(user, lot, 810_000))).toBe('200');
    await server.advance(HOUR / 2);
    expect(await outcome(bid(user, lot, 900_000))).toBe('409 lot_ended');
  });

  it('adds 60 s to the end for a bid in the last 60 s', async () => {
    const [lot, user] = [await openLot(server, staff), await server.signIn()];
    await server.advance(HOUR - 50);
    const { endsAt } = await ok(bid(user, lot, 810_000));
    expect(Date.parse(endsAt) - Date.parse(lot.endsAt)).toBe(60_000);
    await server.advance(55);
    expect((await reread(user, lot)).status).toBe('live');

    const end = new Date(100_000);
    expect(endAfterBid(end, new Date(39_999))).toEqual(end);
    expect(endAfterBid(end, new Date(40_000))).toEqual(new Date(160_000));
  });

  it('tells watchers of each bid, but never who made it', async () => {
    const lot = await openLot(server, staff);
    const [bidder, rival] = [await server.signIn(), await server.signIn()];
    const watcher = await connectAs(server.url, rival);
    watcher.send('lot.subscribe', { lotId: lot.id.toUpperCase() });
    expect((await watcher.next('lot.update')).lot).toEqual(lot);

    await ok(bid(bidder, lot, 850_000));
    const update = await watcher.next('lot.update');
    expect(update.lot).toMatchObject({ currentRub: 850_000, version: lot.version + 1 });
    const seen = [update, await reread(rival, lot), await ok(staff.get('/staff/lots'))];
    const ofThisLot = JSON.stringify([seen[0], seen[1], seen[2].items.find(l => l.id === lot.id)]);
    expect(ofThisLot).not.toContain(bidder.user.id);
    expect(ofThisLot).not.toContain(bidder.user.phone);
    expect((await reread(rival, lot)).myBidRub).toBeNull();
    expect((await reread(bidder, lot)).myBidRub).toBe(850_000);

    watcher.send('lot.unsubscribe', { lotId: lot.id });
    watcher.send('lot.subscribe', { lotId: crypto.randomUUID() });
    expect((await watcher.next('error')).error.code).toBe('not_found');
    await ok(bid(bidder, lot, 900_000));
    watcher.send('lot.subscribe', { lotId: 'no id' });
    await watcher.next('error');
    expect(watcher.frames).toEqual([]);
    watcher.socket.close();
  });
});

describe('ending', () => {
  it('reserves the car for the highest bidder, and tells every bidder once', async () => {
    const lot = await openLot(server, staff);
    const [winner, loser] = [await server.signIn(), await server.signIn()];
    await ok(bid(winner, lot, 810_000));
    await ok(bid(loser, lot, 820_000));
    await ok(bid(winner, lot, 830_000));
    await server.advance(HOUR);
    await server.advance(HOUR);

    expect(await reread(loser, lot)).toMatchObject({ status: 'ended', outcome: 'won' });
    expect(await carOf(loser, lot)).toMatchObject({ status: 'reserved', lotId: null });
    const result = { topic: 'auctions', lotId: lot.id, carName: 'Kia Rio', amountRub: 830_000 };
    expect(await pushesOf(winner)).toEqual([{ ...result, isWinner: true }]);
    expect(await pushesOf(loser)).toEqual([{ ...result, isWinner: false }]);
    expect((await ok(winner.get('/lots'))).items).toMatchObject([{ id: lot.id }]);
    expect((await ok(loser.get('/lots'))).items).toEqual([]);
    const desk = (await ok(staff.get('/staff/lots'))).items;
    expect(desk.find(({ id }) => id === lot.id).winner.phone).toBe(winner.user.phone);
  });

  it('frees a car that nobody bid on', async () => {
    const lot = await openLot(server, staff);
    await server.advance(HOUR);
    expect((await reread(staff, lot)).outcome).toBe('unsold');
    expect(await carOf(staff, lot)).toMatchObject({ status: 'available', loanBlock: null });
    expect(await outcome(staff.post(`/staff/lots/${lot.id}/collect`))).toBe(
      '409 no_win_to_collect',
    );
  });

  it('sells a collected car at the winning bid, and only then lets the winner bid again', async () => {
    const { lot, winner } = await wonLot();
    const next = await openLot(server, staff);
    expect(await outcome(bid(winner, next, 810_000))).toBe('409 win_uncollected');

    await ok(staff.post(`/staff/lots/${lot.id}/collect`));
    const car = await carOf(staff, lot);
    expect(car.status).toBe('sold');
    expect(await soldPrices(server.platform.db, car, new Date(0))).toContain(900_000);
    expect(await deskIds()).not.toContain(lot.id);
    expect(await outcome(staff.post(`/staff/lots/${lot.id}/cancel`))).toBe('409 lot_ended');
    expect(await outcome(bid(winner, next, 810_000))).toBe('200');
  });

  it('frees the car of a cancelled win', async () => {
    const { lot } = await wonLot();
    await ok(staff.post(`/staff/lots/${lot.id}/cancel`));
    expect(await outcome(staff.post(`/staff/lots/${lot.id}/collect`))).toBe(
      '409 no_win_to_collect',
    );
    const car = await carOf(staff, lot);
    expect(await outcome(staff.post('/staff/lots', lotForm(server, car)))).toBe('200');
  });
});

it('keeps the account of a leader or a winner, and lets an outbid user go', async () => {
  const lot = await openLot(server, staff);
  const [outbid, leader] = [await server.signIn(), await server.signIn()];
  const blockedBy = kind => ({ code: 'account_in_use', details: { kind, id: lot.id } });
  await ok(bid(outbid, lot, 810_000));
  expect((await outbid.delete('/me')).body.error).toMatchObject(blockedBy('bid'));
  await ok(bid(leader, lot, 820_000));
  expect(await outcome(outbid.delete('/me'))).toBe('200');

  await server.advance(HOUR);
  expect((await leader.delete('/me')).body.error).toMatchObject(blockedBy('win'));
  await ok(staff.post(`/staff/lots/${lot.id}/collect`));
  expect(await outcome(leader.delete('/me'))).toBe('200');
});
