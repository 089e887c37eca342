import { describe, expect, it, vi } from 'vitest';

import { proofFrom } from '../identity/portal';
import { newVin, publishCar } from '../support/cars';
import { ok, outcome } from '../support/client';
import { useLoanDesk } from './desk';
import {
  applyUntil,
  checkHistory,
  DAY,
  enterCode,
  publishLoanCar,
  reread,
  selectOffer,
  submitForm,
  verifyIdentity,
} from './flow';

const desk = useLoanDesk();
const { server } = desk;

const quote = (car, query = '') => server.guest.get(`/cars/${car.id}/quote?${query}`);
const editCar = (car, fields) => ok(desk.staff.patch(`/staff/cars/${car.id}`, fields));

describe('a quote', () => {
  it("starts from the card's payment, and gives the range of the full cost", async () => {
    const car = await publishLoanCar(desk.staff);
    const { items, ...assumptions } = await ok(quote(car));
    expect(assumptions).toMatchObject({
      downPaymentRub: 400_000,
      termMonths: 60,
      pskRange: { minPct: items[0].pskPct, maxPct: items.at(-1).pskPct },
    });
    expect(items[0].monthlyRub).toBe(car.fromMonthlyRub);
  });

  it('has the same figures as the offers that follow it', async () => {
    const { car, loan } = await desk.open('decided');
    const { items } = await ok(quote(car, 'downPaymentRub=500000&termMonths=60'));
    expect(loan.offers).toMatchObject(items);
    expect(loan.offers[0]).toMatchObject({ ratePct: 12, monthlyRub: 33_367, debtBurdenPct: 22.2 });
  });

  it.each(['downPaymentRub=1800001', 'downPaymentRub=-1', 'termMonths=11', 'termMonths=soon'])(
    'names the field in %s',
    async query => {
      const { status, body } = await quote(await publishLoanCar(desk.staff), query);
      expect([status, Object.keys(body.error.fields)]).toEqual([400, [query.split('=')[0]]]);
    },
  );
});

describe('starting', () => {
  it('resumes the open application for the same car', async () => {
    const { buyer, car, loan } = await desk.open('decided');
    expect(await applyUntil('draft', buyer, car)).toEqual(loan);
  });

  it('fills in the last answers, but not the terms of another car', async () => {
    const { buyer } = await desk.open('decided');
    const next = await applyUntil('draft', buyer, await publishLoanCar(desk.staff));
    expect(next.previousAnswers).toEqual({
      incomeRub: 150_000,
      employment: 'employed',
      employer: 'ООО «Пример»',
      otherPaymentsRub: 0,
    });
    expect((await ok(buyer.get('/loans'))).items.map(loan => loan.status)).toEqual([
      'draft',
      'approved',
    ]);
  });

  it.each([
    ['not_offered', { loanAvailable: false }, {}],
    ['reserved', { status: 'reserved' }, {}],
    ['sold', { status: 'sold' }, {}],
    ['wanted', {}, { wanted: [{ active: true, date: '2026-11-01' }] }],
  ])('is refused for a car that is %s, as is a quote', async (block, fields, findings) => {
    const car = await publishLoanCar(desk.staff, fields);
    await checkHistory(desk.staff, car, findings);
    const refusal = { code: 'car_unavailable', details: { block } };
    expect((await desk.staff.post('/loans', { carId: car.id })).body.error).toMatchObject(refusal);
    expect((await quote(car)).body.error).toMatchObject(refusal);
  });

  it('is refused until the car has a VIN, without which it could not be handed over', async () => {
    const car = await publishCar(desk.staff, { vin: null, loanAvailable: true });
    const start = () => outcome(desk.staff.post('/loans', { carId: car.id }));
    expect(car).toMatchObject({ loanBlock: 'not_offered', fromMonthlyRub: null });
    expect(await start()).toBe('409 car_unavailable');

    await editCar(car, { vin: newVin() });
    expect(await start()).toBe('200');
  });
});

describe('the portal sign-in', () => {
  it('comes before the form, and shows the passport masked', async () => {
    const { buyer, loan } = await desk.open('draft');
    expect(await outcome(submitForm(buyer, loan))).toBe('409 identity_required');
    expect((await ok(verifyIdentity(buyer, loan))).identity).toMatchObject({
      fullName: 'Соколова Анна Сергеевна',
      passport: '•••• ••••91',
      current: true,
    });
    expect(await ok(buyer.get('/me'))).toMatchObject({ govVerified: true });
  });

  it('leaves a draft when the portal is down', async () => {
    const { buyer, loan } = await desk.open('draft');
    await ok(server.guest.post('/demo/portal', { mode: 'down' }));
    const refused = await outcome(buyer.post(`/loans/${loan.id}/identity`));
    await ok(server.guest.post('/demo/portal', { mode: 'up' }));
    expect(refused).toBe('503 identity_unavailable');
    expect(await reread(buyer, loan)).toEqual(loan);
  });

  it('verifies nobody when its address is completed by someone else', async () => {
    const sender = await desk.open('draft');
    const receiver = await desk.open('draft');
    const { url } = await ok(sender.buyer.post(`/loans/${sender.loan.id}/identity`));
    const proof = await proofFrom(url, 'second');
    const completed = receiver.buyer.post(`/loans/${receiver.loan.id}/identity/complete`, {
      proof,
    });
    expect(await outcome(completed)).toBe('409 identity_proof_invalid');
    for (const { buyer, loan } of [sender, receiver]) {
      expect((await reread(buyer, loan)).identity).toBeNull();
      expect((await ok(buyer.get('/me'))).govVerified).toBe(false);
    }
  });

  it('counts only for its own session, and must be repeated by the same person', async () => {
    const { buyer, loan } = await desk.open('offer_selected');
    await server.advance(61);
    const otherPhone = await server.signIn(buyer.user.phone);
    expect((await reread(otherPhone, loan)).identity.current).toBe(false);
    const resend = () => otherPhone.post(`/loans/${loan.id}/code`);
    for (const step of [submitForm, selectOffer, resend, enterCode]) {
      expect(await outcome(step(otherPhone, loan))).toBe('409 identity_required');
    }
    expect(await outcome(verifyIdentity(otherPhone, loan, 'second'))).toBe('409 identity_mismatch');
    await ok(verifyIdentity(otherPhone, loan));
    expect(await outcome(enterCode(otherPhone, loan))).toBe('200');
  });

  it('lasts 24 hours', async () => {
    const { buyer, loan } = await desk.open('verified');
    await server.advance(DAY - 120);
    expect(await outcome(submitForm(buyer, loan))).toBe('200');
    await server.advance(120);
    expect(await outcome(submitForm(buyer, loan))).toBe('409 identity_required');
  });
});

describe('the form', () => {
  it('refuses what is out of range, names the field and stores nothing', async () => {
    const { buyer, loan } = await desk.open('verified');
    for (const wrong of [
      { incomeRub: 0 },
      { incomeRub: 1e12 },
      { downPaymentRub: -1 },
      { downPaymentRub: 1_800_001 },
      { termMonths: 11 },
      { termMonths: 85 },
      { termMonths: 60.5 },
      { employment: 'student' },
      { employer: ' ' },
      { employer: 'a\0b' },
      { otherPaymentsRub: -5 },
      { consents: ['personal_data', 'e_signature', 'e_signature'] },
    ]) {
      const { status, body } = await submitForm(buyer, loan, wrong);
      expect([status, Object.keys(body.error.fields)]).toEqual([400, Object.keys(wrong)]);
    }
    const old = { consentVersions: { e_signature: '0' } };
    expect(await outcome(submitForm(buyer, loan, old))).toBe('409 consents_outdated');
    expect(await reread(buyer, loan)).toEqual(loan);
  });

  it('is approved at each limit, with offers by total cost', async () => {
    const { buyer, loan } = await desk.open('verified');
    const { items } = await ok(server.guest.get('/loans/consents'));
    const consentVersions = Object.fromEntries(items.map(({ kind, version }) => [kind, version]));
    for (const answers of [
      { downPaymentRub: 0, termMonths: 84 },
      { downPaymentRub: 1_800_000, termMonths: 12, employment: 'retired', employer: '' },
      { downPaymentRub: 800_000, consentVersions },
    ]) {
      const { status, offers } = await ok(submitForm(buyer, loan, answers));
      const totals = offers.map(offer => offer.totalKop);
      expect([status, totals]).toEqual(['approved', totals.toSorted((a, b) => a - b)]);
    }
  });

  it('is declined with a reason and with terms that are then approved', async () => {
    const answers = { incomeRub: 60_000, otherPaymentsRub: 14_000 };
    const { buyer, loan } = await desk.open('decided', { answers });
    expect(loan).toMatchObject({ status: 'declined', reason: 'debt_burden', offers: [] });
    expect(loan.nearestTerms).toHaveLength(2);
    for (const { monthlyRub, ...terms } of loan.nearestTerms) {
      expect(await ok(submitForm(buyer, loan, { ...answers, ...terms }))).toMatchObject({
        status: 'approved',
        reason: null,
        nearestTerms: [],
        offers: [{ monthlyRub }],
      });
    }
  });

  it.each([
    ['applicant_age', { person: 'senior' }],
    ['employment', { answers: { employment: 'unemployed' } }],
    ['amount_too_big', { car: { priceRub: 657_000_000 }, answers: { downPaymentRub: 5e8 } }],
  ])('is declined for %s, with no terms to try', async (reason, choices) => {
    const { loan } = await desk.open('decided', choices);
    expect(loan).toMatchObject({ status: 'declined', reason, nearestTerms: [] });
  });

  it('voids the earlier offers', async () => {
    const { buyer, loan } = await desk.open('decided');
    await ok(submitForm(buyer, loan, { termMonths: 48 }));
    expect(await outcome(selectOffer(buyer, loan))).toBe('404 not_found');
  });
});

describe('an open application', () => {
  it.each([
    ['price_changed', { priceRub: 1_999_999 }],
    ['car_unavailable', { status: 'sold' }],
    ['car_unavailable', { loanAvailable: false }],
    ['car_unavailable', { vin: 'XLN0ANTHER0000001' }],
  ])('expires as %s when staff set %o', async (reason, fields) => {
    const { buyer, loan, car } = await desk.open('decided');
    await editCar(car, { trim: 'Elegance' });
    expect(await reread(buyer, loan)).toMatchObject({ status: 'approved' });
    await editCar(car, fields);
    expect((await selectOffer(buyer, loan)).body.error).toMatchObject({
      code: 'loan_expired',
      details: { reason },
    });
  });

  it('can be withdrawn, for good', async () => {
    const { buyer, loan } = await desk.open('decided');
    const withdraw = () => ok(buyer.post(`/loans/${loan.id}/withdraw`));
    expect(await withdraw()).toMatchObject({ status: 'expired', reason: 'withdrawn' });
    expect(await withdraw()).toMatchObject({ status: 'expired', acceptBy: null });
    expect(await outcome(submitForm(buyer, loan))).toBe('409 loan_expired');
    expect(await outcome(buyer.post(`/loans/${loan.id}/identity`))).toBe('409 loan_expired');
  });

  it('lapses after 21 idle days, whether or not the sweep has run', async ({ onTestFinished }) => {
    const { buyer, loan, car } = await desk.open('decided');
    await server.advance(21 * DAY - 120);
    expect(await reread(buyer, loan)).toMatchObject({ status: 'approved' });

    const sweeps = vi.spyOn(server.platform.sweeps, 'runAll').mockResolvedValue();
    onTestFinished(() => sweeps.mockRestore());
    await server.advance(120);
    const lastEvents = async () =>
      (await ok(buyer.get(`/loans/${loan.id}/timeline`))).items.slice(-2);
    const lapse = [{ type: 'approved' }, { type: 'expired', reason: 'lapsed', at: loan.acceptBy }];
    expect(await reread(buyer, loan)).toMatchObject({ status: 'expired', reason: 'lapsed' });
    expect(await outcome(selectOffer(buyer, loan))).toBe('409 loan_expired');
    expect(await lastEvents()).toMatchObject(lapse);

    expect((await applyUntil('draft', buyer, car)).id).not.toBe(loan.id);
    expect(await lastEvents()).toMatchObject(lapse);
  });
});
