import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { loanEvents } from '../../src/loans/tables';
import { ok, outcome } from '../support/client';
import { useLoanDesk } from './desk';
import { applyUntil, checkHistory, DAY, enterCode, reread, selectOffer, submitForm } from './flow';

const desk = useLoanDesk();
const { server } = desk;

const close = (loan, how, body?) => desk.staff.post(`/staff/handovers/${loan.id}/${how}`, body);
const statusOf = async car => (await ok(server.guest.get(`/cars/${car.id}`))).status;

describe('a handover', () => {
  it('is listed for staff, oldest first and by dealership', async () => {
    const { items: dealerships } = await ok(server.guest.get('/dealerships'));
    const dealershipId = dealerships[1].id;
    const first = await desk.open('signed', { car: { dealershipId } });
    const elsewhere = await desk.open('signed');
    const last = await desk.open('signed', { car: { dealershipId } });
    const list = query => ok(desk.staff.get(`/staff/handovers?${query}`));

    expect((await list('')).items.map(({ id }) => id)).toEqual(
      [first, elsewhere, last].map(({ loan }) => loan.id),
    );
    const page = await list(`dealershipId=${dealershipId}&limit=1`);
    expect(page).toMatchObject({
      total: 2,
      items: [{ buyerName: 'Соколова Анна Сергеевна', buyerPhone: first.buyer.user.phone }],
    });
    expect(await list(`dealershipId=${dealershipId}&cursor=${page.nextCursor}`)).toMatchObject({
      items: [{ id: last.loan.id }],
      nextCursor: null,
    });
    expect(await outcome(desk.staff.get('/staff/handovers?cursor=x'))).toBe('400 invalid_input');
  });

  it('sells the car, but only on fresh, clear legal checks', async () => {
    const { buyer, loan, car } = await desk.open('signed');
    expect(await outcome(close(loan, 'complete'))).toBe('409 legal_checks_needed');
    const longAgo = new Date(server.platform.clock.now().getTime() - 31 * DAY * 1000);
    await checkHistory(desk.staff, car, { checkedAt: longAgo.toISOString() });
    expect(await outcome(close(loan, 'complete'))).toBe('409 legal_checks_needed');
    await checkHistory(desk.staff, car, { restriction: [{ active: true, date: '2026-11-01' }] });
    expect(await outcome(close(loan, 'complete'))).toBe('409 legal_checks_needed');

    await checkHistory(desk.staff, car);
    const completed = await ok(close(loan, 'complete'));
    expect(await ok(close(loan, 'complete'))).toEqual(completed);
    expect(await statusOf(car)).toBe('sold');
    expect(await outcome(close(loan, 'cancel'))).toBe('409 loan_step_not_allowed');
    expect(await outcome(buyer.post(`/loans/${loan.id}/withdraw`))).toBe(
      '409 loan_step_not_allowed',
    );
  });

  it('is the only way to free the car, which someone else can then finance', async () => {
    const { buyer, loan, car } = await desk.open('signed');
    const freed = desk.staff.patch(`/staff/cars/${car.id}`, { status: 'available' });
    expect(await outcome(freed)).toBe('409 car_held');

    await ok(close(loan, 'cancel', { note: 'The bank did not pay' }));
    expect((await reread(buyer, loan)).handover).toMatchObject({
      status: 'cancelled',
      note: 'The bank did not pay',
    });
    await applyUntil('signed', await server.signIn(), car);
    await ok(close(loan, 'cancel'));
    await ok(enterCode(buyer, loan));
    expect(await statusOf(car)).toBe('reserved');
  });

  it('can be withdrawn by the buyer, who keeps the papers and owes nothing', async () => {
    const { buyer, loan, car } = await desk.open('signed');
    expect(await ok(buyer.post(`/loans/${loan.id}/withdraw`))).toMatchObject({
      status: 'signed',
      handover: { status: 'withdrawn' },
    });
    expect(await outcome(buyer.get(`/loans/${loan.id}/evidence`))).toBe('200');
    expect((await applyUntil('signed', buyer, car)).offers[0].debtBurdenPct).toBe(22.2);
  });

  it('shows staff the papers of signed loans only, and logs who read them', async () => {
    const { buyer, loan } = await desk.open('offer_selected');
    const read = paper => outcome(desk.staff.get(`/staff/handovers/${loan.id}/${paper}`));
    expect(await read('contract')).toBe('404 not_found');
    expect(await outcome(close(loan, 'cancel'))).toBe('404 not_found');

    await ok(enterCode(buyer, loan));
    expect([await read('contract'), await read('evidence')]).toEqual(['200', '200']);
    const logged = await server.platform.db
      .select()
      .from(loanEvents)
      .where(eq(loanEvents.loanId, loan.id))
      .orderBy(loanEvents.id);
    const staffRead = { type: 'staff_read', staffId: desk.staff.user.id };
    expect(logged.slice(-2)).toMatchObject([staffRead, staffRead]);
  });
});

describe('a programme', () => {
  const save = (slug, body) => desk.staff.put(`/staff/programmes/${slug}`, body);

  it('makes offers at once, and an edit leaves them as they are', async () => {
    await ok(save('promo', { bank: 'Банк Акция', ratePct: 0 }));
    const answers = { downPaymentRub: 0, termMonths: 12, employment: 'unemployed' };
    const { buyer, car, loan } = await desk.open('decided', {
      car: { priceRub: 120_000 },
      answers,
    });
    expect(loan.offers).toMatchObject([{ monthlyRub: 10_000, pskPct: 0, pskKop: 0 }]);
    const quoted = async () => (await ok(server.guest.get(`/cars/${car.id}/quote`))).items[0];
    expect(await quoted()).toMatchObject({ programme: 'promo', monthlyRub: 1600 });

    await ok(save('promo', { bank: 'Другой банк', ratePct: 30, active: false }));
    expect((await quoted()).programme).not.toBe('promo');
    expect((await ok(selectOffer(buyer, loan))).offers).toEqual(loan.offers);
    expect((await server.smsTo(buyer.user.phone))[0].text).toContain('Банк Акция');
    expect(await ok(submitForm(buyer, loan, answers))).toMatchObject({ status: 'declined' });

    const slugs = async path => (await ok(desk.staff.get(path))).items.map(({ slug }) => slug);
    expect(await slugs('/staff/programmes')).toContain('promo');
    expect(await slugs('/programmes')).not.toContain('promo');
  });

  it.each([
    { ratePct: -1 },
    { ratePct: 12.3456 },
    { ratePct: '12' },
    { bank: '' },
    { requiredCostPct: 100 },
    { employments: [] },
  ])('is refused with %o', async wrong => {
    const { status, body } = await save('wrong', { bank: 'Банк', ratePct: 12, ...wrong });
    expect([status, Object.keys(body.error.fields)]).toEqual([400, Object.keys(wrong)]);
  });
});
