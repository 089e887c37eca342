import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';

import { MOSCOW_DEALERSHIP } from '../support/cars';
import { ok, outcome } from '../support/client';
import {
  advanceTo,
  ANSWERS,
  moscowTime,
  newSeller,
  newSellerWithOffers,
  unusedDay,
} from '../support/owner';
import { useServer } from '../support/server';

const server = useServer();
const HOUR = 3600;
let staff;

beforeEach(async () => {
  staff = await server.signInStaff();
});

const statusesOf = ({ offers }) => Object.fromEntries(offers.map(o => [o.kind, o.status]));
const offer = (path, kind) => staff.post(`/staff${path}/offers`, { kind, amountRub: 800_000 });

describe('a valuation', () => {
  it('rests on the last 12 months of sales of the model, however it is spelt', async () => {
    const year = server.platform.clock.now().getUTCFullYear() - 5;
    const car = { make: 'Lada', model: 'Самоделка', year, mileageKm: 100_000 };
    const listing = { ...car, body: 'sedan', fuel: 'petrol', transmission: 'manual' };
    async function sellOne() {
      const { id } = await ok(
        staff.post('/staff/cars', {
          ...listing,
          priceRub: 1_000_000,
          dealershipId: MOSCOW_DEALERSHIP,
        }),
      );
      await ok(staff.patch(`/staff/cars/${id}`, { status: 'sold' }));
    }
    const typed = { ...ANSWERS, ...car, make: 'ваз', model: 'самоделка', accidents: true };
    const value = async () => ok((await server.signIn()).post('/sell-requests', typed));

    for (let sold = 0; sold < 4; sold++) await sellOne();
    expect(await value()).toMatchObject({ estimateMinRub: null, salesCount: 4 });
    await sellOne();
    expect(await value()).toMatchObject({
      status: 'estimated',
      estimateMinRub: 771_900,
      estimateMaxRub: 888_100,
      salesCount: 5,
    });
    await server.advance(367 * 24 * HOUR);
    expect(await value()).toMatchObject({ estimateMaxRub: null, salesCount: 0 });
  });

  it('adds the car to the garage once, and replaces its earlier estimate', async () => {
    const client = await server.signIn();
    const answers = { ...ANSWERS, vin: 'WVGZZZ5NZJM131395' };
    const first = await ok(client.post('/sell-requests', answers));
    const second = await ok(client.post('/sell-requests', answers));
    expect((await ok(client.get('/garage'))).items).toMatchObject([{ id: second.ownedCarId }]);
    expect((await ok(client.get('/sell-requests'))).items).toMatchObject([
      { id: second.id, status: 'estimated' },
      { id: first.id, status: 'closed' },
    ]);
  });

  it('does not replace a sale that is under way', async () => {
    const { client, car } = await newSellerWithOffers(server, staff);
    const again = client.post('/sell-requests', { ...ANSWERS, ownedCarId: car.id });
    expect(await outcome(again)).toBe('409 sale_in_progress');
  });

  it("takes only the seller's own photos, and stores nothing when it refuses", async () => {
    const create = { width: 8, height: 8, channels: 3, background: 'red' };
    const [seller, other] = [await server.signIn(), await server.signIn()];
    const { url } = await ok(seller.post('/photos', await sharp({ create }).png().toBuffer()));
    const answers = { ...ANSWERS, photos: [url] };
    expect((await ok(seller.post('/sell-requests', answers))).answers.photos).toEqual([url]);
    expect(await outcome(other.post('/sell-requests', answers))).toBe('400 invalid_input');
    expect((await ok(other.get('/garage'))).items).toEqual([]);
  });
});

describe('a diagnostic', () => {
  it('can be booked again after it is cancelled or missed', async () => {
    const { client, book, diagnostic, read } = await newSeller(server);
    expect(await read()).toMatchObject({ status: 'diagnostic_booked', diagnostic });
    await ok(client.post(`/bookings/${diagnostic.id}/cancel`));
    expect(await read()).toMatchObject({ status: 'estimated', diagnostic: null });
    const second = await ok(book(moscowTime(unusedDay(server), 9), { kind: 'diagnostic' }));
    expect((await read()).status).toBe('diagnostic_booked');
    await advanceTo(server, second.slotEnd, -1);
    expect((await read()).status).toBe('estimated');
  });

  it('must be done before any offer, and may be marked done late', async () => {
    const { path, diagnostic, read } = await newSeller(server);
    expect(await outcome(offer(path, 'buyout'))).toBe('409 sell_request_moved_on');
    await advanceTo(server, diagnostic.slotEnd, -HOUR);
    await ok(staff.post(`/staff/bookings/${diagnostic.id}/done`));
    expect((await read()).status).toBe('inspected');
  });
});

describe('offers', () => {
  it('are told to the seller, one open of each kind', async () => {
    const { client, path, read } = await newSellerWithOffers(server, staff, ['buyout']);
    expect(await outcome(offer(path, 'buyout'))).toBe('409 sale_offer_exists');
    expect((await read()).status).toBe('offered');
    expect((await ok(client.get('/notifications'))).items).toMatchObject([
      { content: { topic: 'offers', carName: 'Kia Rio, 2019' } },
    ]);
  });

  it('are declined when another is accepted, and staff then close the request', async () => {
    const { path, answer } = await newSellerWithOffers(server, staff);
    expect(await outcome(staff.post(`/staff${path}/close`))).toBe('409 sell_request_moved_on');
    const request = await ok(answer('tradein', 'accept'));
    expect(request.status).toBe('accepted');
    expect(statusesOf(request)).toEqual({ tradein: 'accepted', buyout: 'declined' });
    expect(await outcome(answer('buyout', 'accept'))).toBe('409 sale_offer_answered');
    expect(await outcome(offer(path, 'auction'))).toBe('409 sell_request_moved_on');
    expect((await ok(staff.post(`/staff${path}/close`))).status).toBe('closed');
  });

  it('leave the request declined once the last is declined, until a new one comes', async () => {
    const { path, answer } = await newSellerWithOffers(server, staff);
    expect((await ok(answer('buyout', 'decline'))).status).toBe('offered');
    expect((await ok(answer('tradein', 'decline'))).status).toBe('declined');
    expect((await ok(offer(path, 'buyout'))).status).toBe('offered');
  });

  it('lapse after 72 hours, and can be made anew', async () => {
    const { path, answer, read } = await newSellerWithOffers(server, staff, ['buyout']);
    await server.advance(72 * HOUR - 60);
    expect((await read()).status).toBe('offered');
    await server.advance(60);
    expect(await read()).toMatchObject({ status: 'inspected', offers: [{ status: 'expired' }] });
    expect(await outcome(answer('buyout', 'accept'))).toBe('409 sale_offer_expired');
    expect((await ok(offer(path, 'buyout'))).offers).toMatchObject([
      { status: 'open' },
      { status: 'expired' },
    ]);
  });

  it("are hidden from anyone but the request's seller", async () => {
    const { path, read } = await newSellerWithOffers(server, staff);
    const [{ id }] = (await read()).offers;
    const other = await server.signIn();
    for (const reply of [
      other.get(path),
      other.post(`${path}/offers/${id}/accept`),
      other.post(`${path}/withdraw`),
    ]) {
      expect(await outcome(reply)).toBe('404 not_found');
    }
  });
});

describe('withdrawing', () => {
  it('declines what stood', async () => {
    const { client, path, answer } = await newSellerWithOffers(server, staff);
    await ok(answer('buyout', 'accept'));
    const request = await ok(client.post(`${path}/withdraw`));
    expect(request.status).toBe('closed');
    expect(statusesOf(request)).toEqual({ buyout: 'declined', tradein: 'declined' });
  });

  it('cancels the diagnostic, unless it is under two hours away', async () => {
    const [early, late] = [await newSeller(server), await newSeller(server)];
    async function bookingAfterWithdrawal({ client, path }) {
      await ok(client.post(`${path}/withdraw`));
      return (await ok(client.get('/bookings'))).items[0].status;
    }
    expect(await bookingAfterWithdrawal(early)).toBe('cancelled');
    await advanceTo(server, late.diagnostic.slotStart, HOUR);
    expect(await bookingAfterWithdrawal(late)).toBe('requested');
  });
});

it("pages through those awaiting an offer, oldest first, with sellers' phones", async () => {
  await newSellerWithOffers(server, staff, []);
  const { client } = await newSellerWithOffers(server, staff, []);
  await newSellerWithOffers(server, staff);
  const whole = await ok(staff.get('/staff/sell-requests'));
  expect(whole.total).toBe(whole.items.length);
  expect(whole.items.at(-1).client.phone).toBe(client.user.phone);

  const paged = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await ok(staff.get(`/staff/sell-requests?limit=1&cursor=${cursor}`));
    paged.push(...page.items);
    cursor = page.nextCursor;
  }
  expect(paged).toEqual(whole.items);
});
