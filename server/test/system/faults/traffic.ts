import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

import { bid } from '../../auctions/lots';
import { post } from '../../chat/talk';
import { checkHistory, enterCode, publishLoanCar, selectOffer, submitForm } from '../../loans/flow';
import { ok } from '../../support/client';
import { RIO } from '../../support/owner';

const DAY_MS = 24 * 60 * 60 * 1000;
const PAUSE_MS = 100;
const WRITES_PER_VISIT = 10;
const STEP_RUB = 10;
/** Three people want each car. The income covers every loan that they come to sign. */
const PEOPLE = ['adult', 'second', 'long_name'];
const INCOME = { incomeRub: 1_000_000_000 };

const daysAhead = days => new Date(Date.now() + days * DAY_MS).toISOString();

/** What users do, and `acknowledged`: the reply to each write that they were told is stored. */
export async function prepareTraffic(cluster) {
  const { site, staff } = cluster;
  const acknowledged = { loans: [], sales: [], bids: [], cars: [], bookings: [], messages: [] };
  const abandoned = [];
  const [dealership] = (await ok(staff.get('/dealerships'))).items;
  const lot = await ok(
    staff.post('/staff/lots', {
      carId: (await publishLoanCar(staff)).id,
      startRub: 1000,
      stepRub: STEP_RUB,
      endsAt: daysAhead(1),
    }),
  );

  async function keep(kind, pendingReply, more = {}) {
    const { status, body } = await pendingReply;
    if (status === 200) acknowledged[kind].push({ ...body, ...more });
    return status === 200 ? body : undefined;
  }

  /** A fault may leave a journey unable to go on, as it may a user's. The next starts afresh. */
  const attempt = journey => journey().catch(error => void abandoned.push(error.message));

  async function reachContract(car, person) {
    const buyer = await cluster.signIn();
    const { id } = await ok(buyer.post('/loans', { carId: car.id }));
    const { url } = await ok(buyer.post(`/loans/${id}/identity`));
    const { proof } = await site.portal.approve(`${url}&person=${person}`, cluster.nextUrl());
    await ok(buyer.post(`/loans/${id}/identity/complete`, { proof }));
    const loan = await ok(selectOffer(buyer, await ok(submitForm(buyer, { id }, INCOME))));
    return { buyer, loan, code: site.takeCode(buyer.user.phone) };
  }

  async function handOverSignedCars() {
    for (const { id } of (await ok(staff.get('/staff/handovers'))).items) {
      await keep('sales', staff.post(`/staff/handovers/${id}/complete`));
    }
  }

  async function sellOneCar() {
    await handOverSignedCars();
    const car = await publishLoanCar(staff);
    await checkHistory(staff, car);
    const rivals = await Promise.all(PEOPLE.map(one => attempt(() => reachContract(car, one))));
    await Promise.all(
      rivals
        .filter(Boolean)
        .map(({ buyer, loan, code }) => keep('loans', enterCode(buyer, loan, code))),
    );
  }

  /** A new user who makes one kind of write a few times. */
  const visit = write => async () => {
    const user = await cluster.signIn();
    for (let count = 0; count < WRITES_PER_VISIT; count++) {
      await write(user);
      await delay(PAUSE_MS);
    }
  };

  const bidding = visit(async user => {
    const amountRub = (await ok(user.get(`/lots/${lot.id}`))).currentRub + STEP_RUB;
    await keep('bids', bid(user, lot, amountRub), { amountRub, userId: user.user.id });
  });

  const chatting = visit(user =>
    keep('messages', post(user, { topic: 'breakdown', text: randomUUID() })),
  );

  let bookingsTried = 0;
  const booking = visit(async user => {
    // Only the idempotency key keeps a repeat from adding the car twice.
    const car = await keep('cars', user.post('/garage', { ...RIO, model: randomUUID() }));
    const kind = bookingsTried % 2 ? 'service' : 'diagnostic';
    const date = daysAhead(1 + (Math.floor(bookingsTried++ / 4) % 170)).slice(0, 10);
    const slots = await ok(
      user.get(`/dealerships/${dealership.id}/slots?kind=${kind}&date=${date}`),
    );
    if (!car || slots.items.length === 0) return;
    const form = { kind, dealershipId: dealership.id, carRef: car.id, ...slots.items[0] };
    await keep('bookings', user.post('/bookings', form));
  });

  return {
    acknowledged,
    abandoned,
    lot,
    /** Repeats every journey until `faults` has ended. */
    async during(faults) {
      let isOver = false;
      const journeys = [sellOneCar, bidding, bidding, booking, booking, chatting];
      const running = journeys.map(async journey => {
        while (!isOver) await Promise.all([attempt(journey), delay(PAUSE_MS)]);
      });
      await faults().finally(() => (isOver = true));
      await Promise.all(running);
    },
  };
}
