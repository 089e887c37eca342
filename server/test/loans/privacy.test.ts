import { fillPath } from '@car-marketplace/contract/endpoint';
import { handoverEndpoints, loanEndpoints } from '@car-marketplace/contract/loans/endpoints';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { personRecord, DEMO_PASSPORT } from '../../src/demo/portal/people';
import { loanContracts, loans } from '../../src/loans/tables';
import { ok, outcome } from '../support/client';
import { useLoanDesk } from './desk';
import { applyUntil, CODE, DAY, enterCode, FORM, publishLoanCar, reread } from './flow';

const desk = useLoanDesk({ config: { onePendingHandoverPerPerson: true } });
const { server } = desk;

const withdraw = (buyer, loan) => ok(buyer.post(`/loans/${loan.id}/withdraw`));

/** Every row of every table, with binary columns in hex. */
async function dumpDatabase() {
  const { db } = server.platform;
  const tables = await db.execute(sql`select tablename from pg_tables where schemaname = 'public'`);
  const dump = [];
  for (const { tablename } of tables.rows) {
    const { rows } = await db.execute(
      sql`select t::text as line from ${sql.identifier(tablename)} t`,
    );
    dump.push(...rows.map(({ line }) => line));
  }
  return dump.join('\n');
}

describe("another user's application", () => {
  it('is 404 on every route, for staff too, and the staff routes are closed', async () => {
    const { buyer, loan } = await desk.open('signed');
    const stranger = await server.signIn();
    const params = { id: loan.id, offerId: loan.selectedOfferId };
    const body = {
      ...FORM,
      ...params,
      proof: 'p',
      code: CODE,
      contractSha256: loan.contract.sha256,
    };
    const call = (client, { method, path }) =>
      outcome(client.request(method, fillPath(path, params), method === 'GET' ? undefined : body));

    const own = Object.values(loanEndpoints).filter(({ path }) => path.startsWith('/loans/:id'));
    expect(own.length).toBeGreaterThan(12);
    for (const endpoint of own) {
      const answers = [stranger, desk.staff, server.guest].map(client => call(client, endpoint));
      expect([endpoint.path, ...(await Promise.all(answers))]).toEqual([
        endpoint.path,
        '404 not_found',
        '404 not_found',
        '401 unauthenticated',
      ]);
    }
    for (const endpoint of Object.values(handoverEndpoints)) {
      expect(await call(buyer, endpoint)).toBe('403 forbidden');
    }
    expect((await ok(stranger.get('/loans'))).items).toEqual([]);
    expect(await reread(buyer, loan)).toEqual(loan);
    await withdraw(buyer, loan);
  });
});

describe('the passport, the taxpayer number and the name', () => {
  it('are in no log or table after a full flow, and replies are not stored', async () => {
    const { buyer, loan } = await desk.open('offer_selected');
    const form = { code: CODE, contractSha256: loan.contract.sha256 };
    await ok(buyer.post(`/loans/${loan.id}/sign`, form, { 'idempotency-key': 'once' }));
    for (const paper of ['', '/contract', '/evidence']) {
      const { status, headers } = await buyer.get(`/loans/${loan.id}${paper}`);
      expect([status, headers.get('cache-control')]).toEqual([200, 'no-store']);
    }

    const { inn, lastName } = personRecord('adult', new Date());
    const [dump, log] = [await dumpDatabase(), server.logLines.join('')];
    expect(dump).toContain(loan.contract.sha256);
    expect(log).toContain('/loans/:id/sign');
    // Hex and hashes hold any six digits by chance, so the number must stand alone.
    const inClear = new RegExp(`\\b(${DEMO_PASSPORT.number}|${inn})\\b`);
    const replies = JSON.stringify([
      await reread(buyer, loan),
      await ok(desk.staff.get('/staff/handovers')),
    ]);
    for (const text of [dump, log, replies]) expect(inClear.test(text)).toBe(false);
    for (const secret of [DEMO_PASSPORT.number, inn, lastName, '%PDF-1.']) {
      expect(dump.includes(Buffer.from(secret).toString('hex'))).toBe(false);
    }
    expect((dump + log).includes(lastName)).toBe(false);
    await withdraw(buyer, loan);
  });
});

describe('one person with two accounts', () => {
  it("has one pending handover, and the other account's payment counts", async () => {
    const first = await desk.open('signed');
    const second = await desk.open('offer_selected');
    expect(second.loan.offers[0].debtBurdenPct).toBe(44.5);
    expect(await outcome(enterCode(second.buyer, second.loan))).toBe('409 handover_pending');
    const someoneElse = await desk.open('signed', { person: 'second' });

    await withdraw(first.buyer, first.loan);
    await ok(enterCode(second.buyer, second.loan));
    for (const { buyer, loan } of [second, someoneElse]) await withdraw(buyer, loan);
  });
});

describe('erasure', () => {
  const contractsOf = loan =>
    server.platform.db.$count(loanContracts, eq(loanContracts.loanId, loan.id));

  it('of an account waits for its handover, and keeps only what was signed', async () => {
    const { buyer, loan: signed } = await desk.open('signed');
    const unsigned = await applyUntil('offer_selected', buyer, await publishLoanCar(desk.staff));
    expect(await outcome(buyer.delete('/me'))).toBe('409 account_in_use');
    expect(await contractsOf(unsigned)).toBe(1);

    await withdraw(buyer, signed);
    await ok(buyer.delete('/me'));
    const { db } = server.platform;
    const kept = await db
      .select({ id: loans.id })
      .from(loans)
      .where(eq(loans.userId, signed.userId));
    expect(kept).toEqual([{ id: signed.id }]);
    expect(await contractsOf(unsigned)).toBe(0);
    expect(await outcome(desk.staff.get(`/staff/handovers/${signed.id}/evidence`))).toBe('200');
  });

  it('comes 30 days after an application ends unsigned', async () => {
    const { buyer, loan: signed } = await desk.open('signed');
    const idle = await applyUntil('offer_selected', buyer, await publishLoanCar(desk.staff));
    await server.advance(25 * DAY);
    await reread(buyer, idle);
    await server.advance(25 * DAY);
    expect(await reread(buyer, idle)).toMatchObject({ reason: 'lapsed', incomeRub: 150_000 });

    await server.advance(DAY);
    expect(await reread(buyer, idle)).toMatchObject({
      reason: 'lapsed',
      identity: null,
      incomeRub: null,
      employer: null,
      offers: [],
      contract: null,
    });
    expect(await contractsOf(idle)).toBe(0);
    expect(await outcome(buyer.get(`/loans/${signed.id}/evidence`))).toBe('200');
  });
});
