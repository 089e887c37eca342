import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { afterEach, expect, it, vi } from 'vitest';

import { proofFrom } from '../identity/portal';
import { ok, outcome } from '../support/client';
import { useLoanDesk } from './desk';
import {
  checkHistory,
  CODE,
  DAY,
  enterCode,
  publishLoanCar,
  reread,
  selectOffer,
  submitForm,
  WRONG_CODE,
} from './flow';
import { LoanModel } from './model';

const desk = useLoanDesk();
const { server } = desk;

const anyContract = loan => ({ ...loan, contract: loan.contract ?? { sha256: '0'.repeat(64) } });

/** What each of the model's actions is over HTTP. */
const REQUESTS = {
  start: ({ buyer, car }) => buyer.post('/loans', { carId: car.id }),
  async verify({ buyer, loan }) {
    const begun = await buyer.post(`/loans/${loan.id}/identity`);
    const proof = begun.body.url ? await proofFrom(begun.body.url) : 'none';
    return buyer.post(`/loans/${loan.id}/identity/complete`, { proof });
  },
  submit: ({ buyer, loan }) => submitForm(buyer, loan),
  submitUnemployed: ({ buyer, loan }) => submitForm(buyer, loan, { employment: 'unemployed' }),
  select: ({ buyer, loan }) => selectOffer(buyer, loan, loan.offers[0] ?? { id: randomUUID() }),
  resend: ({ buyer, loan }) => buyer.post(`/loans/${loan.id}/code`),
  rightCode: ({ buyer, loan }) => enterCode(buyer, anyContract(loan), CODE),
  wrongCode: ({ buyer, loan }) => enterCode(buyer, anyContract(loan), WRONG_CODE),
  withdraw: ({ buyer, loan }) => buyer.post(`/loans/${loan.id}/withdraw`),
  cancel: ({ loan }) => desk.staff.post(`/staff/handovers/${loan.id}/cancel`),
  async complete({ loan, car }) {
    await checkHistory(desk.staff, car);
    return desk.staff.post(`/staff/handovers/${loan.id}/complete`);
  },
  reprice: ({ car }) => desk.staff.patch(`/staff/cars/${car.id}`, { priceRub: --car.priceRub }),
  addFinding: ({ car }) =>
    desk.staff.post(`/staff/history/${car.vin}`, {
      source: 'staff',
      checkedAt: server.platform.clock.now().toISOString(),
      accidents: [{ date: '2024-03-02', number: randomUUID(), severity: 'minor' }],
    }),
};

/** Blind choices seldom get far, so most moves are one of those that make sense next. */
function sensibleActions(model, loan) {
  if (!loan || loan.status === 'expired') return ['start'];
  if (loan.status === 'signed') {
    return loan.handover === 'pending' ? ['complete', 'cancel', 'withdraw'] : ['start'];
  }
  if (model.identityRefusal(loan)) return ['verify'];
  if (loan.status === 'offer_selected') return ['wrongCode', 'wrongCode', 'rightCode', 'resend'];
  return loan.status === 'approved' ? ['select'] : ['submit'];
}

const buyer = fc.constantFrom(0, 1);
const move = fc.oneof(
  { weight: 14, arbitrary: fc.record({ buyer, sensible: fc.nat() }) },
  { weight: 5, arbitrary: fc.record({ buyer, action: fc.constantFrom(...Object.keys(REQUESTS)) }) },
  {
    weight: 2,
    arbitrary: fc.record({ wait: fc.constantFrom(59, 60, 300, DAY / 2, DAY, 21 * DAY) }),
  },
);

afterEach(() => vi.restoreAllMocks());

async function play(moves, passTime, seen) {
  desk.staff = await server.signInStaff();
  const model = new LoanModel();
  const car = await publishLoanCar(desk.staff);
  const buyers = [await server.signIn(), await server.signIn()];
  const loans = [];

  for (const { wait = 0, buyer, sensible, action: chosen } of moves) {
    model.moveTo(await passTime(wait));
    if (!wait) {
      const options = sensibleActions(model, model.loans[buyer]);
      const action = loans[buyer] ? (chosen ?? options[sensible % options.length]) : 'start';
      const reply = await REQUESTS[action]({ buyer: buyers[buyer], loan: loans[buyer], car });
      const expected = model[action](action === 'start' ? buyer : model.loans[buyer]);
      expect(`${action}: ${await outcome(reply)}`).toBe(`${action}: ${expected}`);
      if (action === 'start' && reply.status === 200) loans[buyer] = reply.body;
      seen.add(expected);
    }

    // Every client speaks after each move, which also keeps its session alive.
    expect((await ok(desk.staff.get(`/cars/${car.id}`))).status).toBe(model.carStatus);
    await ok(desk.staff.get('/me'));
    for (const [at, client] of buyers.entries()) {
      if (!loans[at]) {
        await ok(client.get('/me'));
        continue;
      }
      const { status, reason, attempts, handover } = model.loans[at];
      loans[at] = await reread(client, loans[at]);
      expect({ ...loans[at], handover: loans[at].handover?.status ?? null }).toMatchObject({
        status,
        reason,
        handover,
        smsAttempts: attempts,
      });
      seen.add(handover ?? reason ?? status);
    }
  }
}

it('answers random actions and clock moves as the model does', { timeout: 300_000 }, async () => {
  // Time stands still between moves, so that a slow machine cannot push a step past a deadline.
  let now = Date.UTC(server.platform.clock.now().getUTCFullYear() + 1, 0, 10, 6) / 1000;
  vi.spyOn(server.platform.clock, 'now').mockImplementation(() => new Date(now * 1000));
  const passTime = async seconds => {
    now += seconds;
    if (seconds > DAY && now % 7 < 4) await server.platform.sweeps.runAll();
    return now;
  };

  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(fc.array(move, { minLength: 40, maxLength: 40 }), moves =>
      play(moves, passTime, seen),
    ),
    {
      seed: Number(process.env.MODEL_SEED ?? 3),
      numRuns: Number(process.env.MODEL_RUNS ?? 12),
      unbiased: true,
      endOnFailure: true,
    },
  );
  expect([...seen]).toEqual(
    expect.arrayContaining(['completed', 'too_many_codes', 'lapsed', 'car_unavailable']),
  );
});
