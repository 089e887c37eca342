import { describe, expect, it } from 'vitest';

import { ok, outcome } from '../support/client';
import { useLoanDesk } from './desk';
import {
  applyUntil,
  checkHistory,
  enterCode,
  publishLoanCar,
  reread,
  selectOffer,
  submitForm,
  WRONG_CODE,
} from './flow';

const desk = useLoanDesk();
const { server } = desk;

const times = (count, make) => Promise.all(Array.from({ length: count }, make));

async function tally(replies) {
  const counts = {};
  for (const answer of await Promise.all(replies.map(outcome))) {
    counts[answer] = (counts[answer] ?? 0) + 1;
  }
  return counts;
}

const repeated = (count, send) => tally(Array.from({ length: count }, send));

async function eventsOf(buyer, loan, type) {
  const { items } = await ok(buyer.get(`/loans/${loan.id}/timeline`));
  return items.filter(event => event.type === type);
}

describe('at the same moment', () => {
  it('20 buyers sign for one car, and exactly one succeeds', async () => {
    const car = await publishLoanCar(desk.staff);
    const rivals = await times(20, async () => {
      const buyer = await server.signIn();
      return { buyer, loan: await applyUntil('offer_selected', buyer, car) };
    });
    expect(await tally(rivals.map(({ buyer, loan }) => enterCode(buyer, loan)))).toEqual({
      200: 1,
      '409 loan_expired': 19,
    });
    const after = await Promise.all(rivals.map(({ buyer, loan }) => reread(buyer, loan)));
    expect(after.filter(({ reason }) => reason === 'car_unavailable')).toHaveLength(19);
  });

  it('ten wrong codes spend three attempts', async () => {
    const { buyer, loan } = await desk.open('offer_selected');
    expect(await repeated(10, () => enterCode(buyer, loan, WRONG_CODE))).toEqual({
      '400 wrong_code': 3,
      '409 loan_expired': 7,
    });
    expect(await reread(buyer, loan)).toMatchObject({ reason: 'too_many_codes', smsAttempts: 3 });
  });

  it('ten right codes give one signature', async () => {
    const { buyer, loan } = await desk.open('offer_selected');
    const replies = await times(10, () => ok(enterCode(buyer, loan)));
    expect(replies).toEqual(Array(10).fill(replies[0]));
    expect(await eventsOf(buyer, loan, 'signed')).toHaveLength(1);
  });

  it('one buyer signs for five cars, and gets one', async () => {
    const buyer = await server.signIn();
    const loans = await times(5, async () =>
      applyUntil('offer_selected', buyer, await publishLoanCar(desk.staff)),
    );
    expect(await tally(loans.map(loan => enterCode(buyer, loan)))).toEqual({
      200: 1,
      '409 handover_pending': 4,
    });
  });

  it('ten starts make one application, and ten resends one message', async () => {
    const [buyer, car] = [await server.signIn(), await publishLoanCar(desk.staff)];
    const drafts = await times(10, () => applyUntil('draft', buyer, car));
    expect(new Set(drafts.map(({ id }) => id)).size).toBe(1);

    const loan = await applyUntil('offer_selected', buyer, car);
    await server.advance(60);
    expect(await repeated(10, () => buyer.post(`/loans/${loan.id}/code`))).toEqual({
      200: 1,
      '429 rate_limited': 9,
    });
  });

  it('twelve selections make ten contracts, and the one that stands can be signed', async () => {
    const { buyer, loan } = await desk.open('decided');
    expect(await repeated(12, () => selectOffer(buyer, loan))).toEqual({
      200: 10,
      '409 too_many_contracts': 2,
    });
    expect(await outcome(enterCode(buyer, await reread(buyer, loan)))).toBe('200');
  });

  it('a new form leaves no contract for an offer that it voided', async () => {
    const { buyer, loan } = await desk.open('decided');
    await Promise.all([selectOffer(buyer, loan), submitForm(buyer, loan, { termMonths: 48 })]);
    expect(await reread(buyer, loan)).toMatchObject({ status: 'approved', contract: null });
  });

  it('a signature and a price change never both succeed', async () => {
    const deals = await times(6, () => desk.open('offer_selected'));
    for (const { buyer, loan, car } of deals) {
      const repriced = desk.staff.patch(`/staff/cars/${car.id}`, { priceRub: 2_100_000 });
      expect([
        { 200: 1, '409 car_held': 1 },
        { 200: 1, '409 loan_expired': 1 },
      ]).toContainEqual(await tally([enterCode(buyer, loan), repriced]));
    }
  });

  it('a handover is completed or withdrawn, and the car follows', async () => {
    const { buyer, loan, car } = await desk.open('signed');
    await checkHistory(desk.staff, car);
    expect(
      await tally([
        desk.staff.post(`/staff/handovers/${loan.id}/complete`),
        buyer.post(`/loans/${loan.id}/withdraw`),
      ]),
    ).toEqual({ 200: 1, '409 loan_step_not_allowed': 1 });
    const { handover } = await reread(buyer, loan);
    const { status } = await ok(server.guest.get(`/cars/${car.id}`));
    expect(['completed sold', 'withdrawn available']).toContain(`${handover.status} ${status}`);
  });
});
