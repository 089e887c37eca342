import { afterEach, describe, expect, it, vi } from 'vitest';

import { KAZAN_DEALERSHIP, MOSCOW_DEALERSHIP } from '../support/cars';
import { ok, outcome } from '../support/client';
import { useLoanDesk } from './desk';
import {
  applyUntil,
  checkHistory,
  CODE,
  DAY,
  enterCode,
  publishLoanCar,
  reread,
  selectOffer,
  submitForm,
  verifyIdentity,
  WRONG_CODE,
} from './flow';

const desk = useLoanDesk();
const { server } = desk;

const resend = (buyer, loan) => buyer.post(`/loans/${loan.id}/code`);
const nextCodeIs = code =>
  vi.spyOn(server.platform.smsGateway, 'newCode').mockReturnValueOnce(code);
const nextSmsFails = () =>
  vi.spyOn(server.platform.smsGateway, 'send').mockRejectedValueOnce(new Error('No link'));

afterEach(() => vi.restoreAllMocks());

describe('the right code', () => {
  it('signs, reserves the car and ends the other applications for it', async () => {
    const { buyer, loan, car } = await desk.open('offer_selected');
    const rival = await server.signIn();
    const rivalLoan = await applyUntil('offer_selected', rival, car);

    const signed = await ok(enterCode(buyer, loan));
    expect(signed).toMatchObject({ status: 'signed', handover: { status: 'pending' }, code: null });
    expect(await ok(server.guest.get(`/cars/${car.id}`))).toMatchObject({ status: 'reserved' });
    expect(await reread(rival, rivalLoan)).toMatchObject({
      status: 'expired',
      reason: 'car_unavailable',
    });
    expect(await outcome(enterCode(rival, rivalLoan))).toBe('409 loan_expired');
  });

  it('gives one signature when it comes twice at once', async () => {
    const { buyer, loan } = await desk.open('offer_selected');
    const [first, second] = await Promise.all([1, 2].map(() => ok(enterCode(buyer, loan))));
    expect(second).toEqual(first);
    const { items } = await ok(buyer.get(`/loans/${loan.id}/timeline`));
    expect(items.map(event => event.type)).toEqual([
      'started',
      'identity_verified',
      'submitted',
      'approved',
      'offer_selected',
      'signed',
    ]);
    expect(await outcome(enterCode(buyer, loan, WRONG_CODE))).toBe('409 loan_step_not_allowed');
  });

  it('keeps its leading zero', async () => {
    const { buyer, loan: decided } = await desk.open('decided');
    nextCodeIs('012345');
    const loan = await ok(selectOffer(buyer, decided));
    expect(await outcome(enterCode(buyer, loan, '12345'))).toBe('400 invalid_input');
    expect(await ok(enterCode(buyer, loan, '012345'))).toMatchObject({ smsAttempts: 0 });
  });

  it('lapses after five minutes, and a new one works', async () => {
    const { buyer, loan } = await desk.open('offer_selected');
    await server.advance(300);
    expect(await outcome(enterCode(buyer, loan))).toBe('400 code_expired');
    expect(await outcome(enterCode(buyer, loan, WRONG_CODE))).toBe('400 code_expired');
    await ok(resend(buyer, loan));
    await server.advance(290);
    expect(await ok(enterCode(buyer, loan))).toMatchObject({ status: 'signed', smsAttempts: 0 });
  });

  it('is not the sign-in code', async () => {
    const { buyer, loan: decided } = await desk.open('decided');
    nextCodeIs('777001');
    const loan = await ok(selectOffer(buyer, decided));
    await server.advance(61);
    const { phone } = buyer.user;
    await ok(server.guest.post('/auth/sms/request', { phone }));
    expect(await outcome(enterCode(buyer, loan, CODE))).toBe('400 wrong_code');
    const signIn = server.guest.post('/auth/sms/verify', { phone, code: '777001' });
    expect(await outcome(signIn)).toBe('400 wrong_code');
  });
});

describe('wrong codes', () => {
  it('expire the application on the third, even after a resend', async () => {
    const { buyer, loan, car } = await desk.open('offer_selected');
    const attemptsLeft = async () =>
      (await enterCode(buyer, loan, WRONG_CODE)).body.error.details.attemptsLeft;
    expect([await attemptsLeft(), await attemptsLeft()]).toEqual([2, 1]);
    await server.advance(60);
    await ok(resend(buyer, loan));
    expect(await attemptsLeft()).toBe(0);

    expect(await reread(buyer, loan)).toMatchObject({
      status: 'expired',
      reason: 'too_many_codes',
      smsAttempts: 3,
    });
    expect(await outcome(enterCode(buyer, loan))).toBe('409 loan_expired');
    expect(await applyUntil('draft', buyer, car)).toMatchObject({
      status: 'draft',
      identity: null,
      previousAnswers: { incomeRub: 150_000, downPaymentRub: 500_000 },
    });
  });

  it('stay counted through other terms and another contract', async () => {
    const { buyer, loan } = await desk.open('offer_selected');
    await enterCode(buyer, loan, WRONG_CODE);
    const decided = await ok(submitForm(buyer, loan, { termMonths: 48 }));
    expect(decided).toMatchObject({ status: 'approved', contract: null, selectedOfferId: null });
    expect(await outcome(enterCode(buyer, loan))).toBe('409 loan_step_not_allowed');
    expect((await ok(selectOffer(buyer, decided))).code.attemptsLeft).toBe(2);
  });
});

describe('another code', () => {
  it('voids the old one, comes after a minute, and five times at most', async () => {
    const { buyer, loan } = await desk.open('offer_selected');
    const early = await resend(buyer, loan);
    expect(early.status).toBe(429);
    expect(Number(early.headers.get('retry-after'))).toBeGreaterThan(0);

    for (const left of [4, 3, 2, 1, 0]) {
      await server.advance(60);
      nextCodeIs(`90000${left}`);
      expect((await ok(resend(buyer, loan))).code.resendsLeft).toBe(left);
    }
    await server.advance(60);
    expect(await outcome(resend(buyer, loan))).toBe('409 too_many_resends');
    expect(await outcome(enterCode(buyer, loan, '900001'))).toBe('400 wrong_code');
    expect(await outcome(enterCode(buyer, loan, '900000'))).toBe('200');
  });

  it('can be asked for at once, and for free, when the gateway fails', async () => {
    const { buyer, loan: decided } = await desk.open('decided');
    nextSmsFails();
    expect(await outcome(selectOffer(buyer, decided))).toBe('503 sms_unavailable');
    const loan = await reread(buyer, decided);
    expect(await outcome(enterCode(buyer, loan))).toBe('400 code_expired');

    nextSmsFails();
    expect(await outcome(resend(buyer, loan))).toBe('503 sms_unavailable');
    expect((await ok(resend(buyer, loan))).code.resendsLeft).toBe(4);
    expect(await outcome(enterCode(buyer, loan))).toBe('200');
  });

  it('comes with each contract, of which there are ten at most', async () => {
    const { buyer, loan: first } = await desk.open('offer_selected');
    const contracts = [first.contract];
    while (contracts.length < 10) contracts.push((await ok(selectOffer(buyer, first))).contract);
    expect(new Set(contracts.map(({ number }) => number)).size).toBe(10);
    expect(await outcome(selectOffer(buyer, first))).toBe('409 too_many_contracts');

    expect(await outcome(enterCode(buyer, first))).toBe('409 contract_mismatch');
    const signed = await ok(enterCode(buyer, await reread(buyer, first)));
    expect(signed).toMatchObject({ smsAttempts: 0, contract: contracts[9] });
  });
});

describe('a contract', () => {
  it('needs the warning accepted when the debt burden is above 50%', async () => {
    const { buyer, loan } = await desk.open('offer_selected', { answers: { incomeRub: 60_000 } });
    expect(loan.offers[0].debtBurdenPct).toBe(55.6);
    expect(await outcome(enterCode(buyer, loan, WRONG_CODE))).toBe('409 debt_warning_required');
    const signed = await ok(enterCode(buyer, loan, CODE, { acceptDebtWarning: true }));
    expect(signed).toMatchObject({ status: 'signed', smsAttempts: 0 });
  });

  it('cannot be signed on a later day', async () => {
    const { buyer, loan } = await desk.open('offer_selected');
    await server.advance(DAY);
    expect((await reread(buyer, loan)).contract.outdated).toBe(true);
    expect(await outcome(enterCode(buyer, loan))).toBe('409 contract_outdated');
    expect(await outcome(resend(buyer, loan))).toBe('409 contract_outdated');

    await ok(verifyIdentity(buyer, loan));
    const fresh = await ok(selectOffer(buyer, loan));
    expect(fresh.contract.date > loan.contract.date).toBe(true);
    expect(await outcome(enterCode(buyer, fresh))).toBe('200');
  });

  it('waits until the buyer has seen a new finding', async () => {
    const { buyer, loan, car } = await desk.open('offer_selected');
    await checkHistory(desk.staff, car, { accidents: [{ date: '2024-03-02', severity: 'minor' }] });
    expect(await outcome(enterCode(buyer, loan))).toBe('409 history_changed');
    const { items } = await ok(buyer.get(`/loans/${loan.id}/history-changes`));
    expect(items).toMatchObject([{ change: 'added', event: { type: 'accident' } }]);

    const fresh = await ok(selectOffer(buyer, loan));
    expect(await ok(enterCode(buyer, fresh))).toMatchObject({ smsAttempts: 0 });
  });

  it('answers a new pledge as a changed history, and only then ends the application', async () => {
    const { buyer, loan, car } = await desk.open('offer_selected');
    await checkHistory(desk.staff, car, { pledge: [{ active: true, date: '2026-11-01' }] });
    expect(await outcome(enterCode(buyer, loan))).toBe('409 history_changed');
    expect((await selectOffer(buyer, loan)).body.error).toMatchObject({
      code: 'car_unavailable',
      details: { block: 'pledge' },
    });
    expect(await reread(buyer, loan)).toMatchObject({ reason: 'car_unavailable' });
  });

  it('takes no notice of a newer check that found nothing', async () => {
    const { buyer, loan, car } = await desk.open('offer_selected');
    await checkHistory(desk.staff, car, { accidents: [] });
    expect(await outcome(enterCode(buyer, loan))).toBe('200');
  });
});

describe('a second loan', () => {
  it("waits for the first one's handover, and then counts its payment", async () => {
    const { buyer, loan: first, car } = await desk.open('offer_selected');
    const second = await applyUntil('offer_selected', buyer, await publishLoanCar(desk.staff));
    await ok(enterCode(buyer, first));
    expect(await outcome(enterCode(buyer, second))).toBe('409 handover_pending');

    await checkHistory(desk.staff, car);
    await ok(desk.staff.post(`/staff/handovers/${first.id}/complete`));
    expect(await outcome(enterCode(buyer, second))).toBe('409 offers_outdated');
    expect(await outcome(selectOffer(buyer, second))).toBe('409 offers_outdated');

    const decided = await ok(submitForm(buyer, second));
    expect(decided.offers[0].debtBurdenPct).toBe(44.5);
    expect(await outcome(enterCode(buyer, await ok(selectOffer(buyer, decided))))).toBe('200');
  });
});

it('spends one attempt on a wrong code that is retried after a lost reply', async () => {
  const { buyer, loan } = await desk.open('offer_selected');
  const form = { code: WRONG_CODE, contractSha256: loan.contract.sha256 };
  const send = () => buyer.post(`/loans/${loan.id}/sign`, form, { 'idempotency-key': 'once' });
  const [first, retry] = [await send(), await send()];
  expect(retry).toMatchObject({ status: 400, body: first.body });
  expect((await reread(buyer, loan)).smsAttempts).toBe(1);
});

it('signs no contract that pays a dealership which the car has left', async () => {
  const at = { dealershipId: MOSCOW_DEALERSHIP };
  const { buyer, loan, car } = await desk.open('offer_selected', { car: at });
  await ok(desk.staff.patch(`/staff/cars/${car.id}`, { dealershipId: KAZAN_DEALERSHIP }));
  expect(await outcome(enterCode(buyer, loan))).toBe('409 loan_expired');
});
