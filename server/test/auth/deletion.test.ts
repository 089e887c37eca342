import { once } from 'node:events';
import { request } from 'node:http';

import { beforeAll, describe, expect, it } from 'vitest';

import { DEMO_PASSPORT } from '../../src/demo/portal/people';
import { verifyEvidence } from '../../src/loans/evidenceFile';
import { ok, outcome } from '../support/client';
import { dumpTables, tablesHolding } from '../support/dump';
import { makeEverything, PERSONAL } from '../support/everything';
import { RIO } from '../support/owner';
import { useServer } from '../support/server';

const server = useServer();
let client, staff, records, before, after;

beforeAll(async () => {
  ({ client, staff, records } = await makeEverything(server));
  before = await dumpTables(server.platform.db);
  await ok(client.delete('/me'));
  after = await dumpTables(server.platform.db);
});

describe('after an account is deleted', () => {
  it.each(Object.keys(PERSONAL))('no table holds its %s', kind => {
    expect(tablesHolding(before, PERSONAL[kind])).not.toEqual([]);
    expect(tablesHolding(after, PERSONAL[kind])).toEqual([]);
  });

  it('no table holds its phone, or what the portal said', () => {
    const fromPortal = ['Соколова', '1988-03-14', DEMO_PASSPORT.issuedBy];
    for (const text of [client.user.phone.slice(2), ...fromPortal]) {
      expect(tablesHolding(after, text), text).toEqual([]);
    }
  });

  it('only its emptied row, its signed loan and counts of use name it', () => {
    expect(tablesHolding(after, client.user.id)).toEqual([
      'allowance_uses',
      'loan_applications',
      'users',
    ]);
    const loans = after.loan_applications.filter(loan => loan.user_id === client.user.id);
    expect(loans.map(({ id }) => id)).toEqual([records.signedLoan.id]);
    expect(tablesHolding(after, records.openLoan.id)).toEqual([]);
    expect(tablesHolding(after, records.photo.id)).toEqual([]);
  });

  it('the log holds none of its data', () => {
    for (const text of [client.user.phone.slice(2), ...Object.values(PERSONAL)]) {
      expect(server.logLines.join('')).not.toContain(text);
    }
  });

  it('its signed contract still opens and verifies', async () => {
    const { id, contract } = records.signedLoan;
    const evidence = await ok(staff.get(`/staff/handovers/${id}/evidence`));
    const { publicKey } = server.platform.keys.evidenceKey();
    const { facts, pdf } = await verifyEvidence(String(evidence), publicKey);
    expect(facts).toMatchObject({
      phone: client.user.phone,
      contract: { sha256: contract.sha256 },
    });
    expect(pdf.equals(await ok(staff.get(`/staff/handovers/${id}/contract`)))).toBe(true);
  });

  it('what a request under way stores late is erased too', async () => {
    const slow = await server.signIn();
    const body = JSON.stringify({ ...RIO, plate: PERSONAL.plate });
    const late = request(`${server.url}/garage`, {
      method: 'POST',
      headers: { authorization: `Bearer ${slow.accessToken}`, 'content-type': 'application/json' },
    });
    const arrived = once(server.router.fastify.server, 'request');
    late.flushHeaders();
    const [incoming] = await arrived;
    // The body is listened for once the caller has been admitted.
    await expect.poll(() => incoming.listenerCount('data'), { timeout: 20_000 }).toBe(1);
    await ok(slow.delete('/me'));
    const [reply] = await once(late.end(body), 'response');
    expect(reply.resume().statusCode).toBe(200);

    await server.advance(5 * 60);
    expect(tablesHolding(await dumpTables(server.platform.db), PERSONAL.plate)).toEqual([]);
  });

  it('its session is over, and its phone starts an empty account', async () => {
    expect(await outcome(client.get('/me'))).toBe('401 unauthenticated');
    await server.advance(60);
    const again = await server.signIn(client.user.phone);
    expect(again.user.id).not.toBe(client.user.id);
    expect((await ok(again.get('/loans'))).items).toEqual([]);
  });
});
