import { inArray, sql } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { lockReport } from '../../src/history/reading';
import { historyDigests } from '../../src/history/tables';
import { newVin } from '../support/cars';
import { ok } from '../support/client';
import { useServer } from '../support/server';

const server = useServer();

const post = (vin, source, answers) =>
  ok(
    server.operator.post(`/staff/history/${vin}`, {
      source,
      checkedAt: '2026-01-01T00:00:00Z',
      ...answers,
    }),
  );

it('keeps every finding in the digest when checks arrive at once', async () => {
  const risks = ['pledge', 'restriction', 'wanted'];
  const vins = Array.from({ length: 10 }, newVin);
  await Promise.all(
    vins.flatMap(vin => risks.map(risk => post(vin, risk, { [risk]: [{ active: true }] }))),
  );
  const digests = await server.platform.db
    .select()
    .from(historyDigests)
    .where(inArray(historyDigests.vin, vins));
  expect(digests.map(({ activeRisks }) => activeRisks)).toEqual(vins.map(() => risks));
});

it('makes a new finding wait for the transaction that has locked the report', async () => {
  const { db, clock, transaction } = server.platform;
  const listing = { vin: newVin(), mileageKm: 1 };
  const waiting = async () => {
    const { rows } = await db.execute(sql`
      select 1 from pg_stat_activity where datname = current_database() and wait_event = 'advisory'`);
    return rows.length;
  };
  let arriving;
  await transaction(async tx => {
    await lockReport(tx, listing, clock.now());
    arriving = post(listing.vin, 'registry', { pledge: [{ active: true }] });
    await expect.poll(waiting, { timeout: 20_000 }).toBe(1);
    expect((await lockReport(tx, listing, clock.now())).legalRisks).toEqual([]);
  });
  expect(await arriving).toMatchObject({ pledge: [{ active: true }] });
});
