import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { version as currentVersion } from '../../../package.json';
import { verifyEvidence } from '../../src/loans/evidenceFile';
import { Keyring } from '../../src/platform/keyring';
import { createLog } from '../../src/platform/log';
import { enterCode } from '../loans/flow';
import { createClient, ok } from '../support/client';
import { openTestDatabase } from '../support/database';
import { dumpTables } from '../support/dump';
import { startServer } from '../support/server';
import { readFixture, storedVersions } from './fixture';

const versions = await storedVersions();

it('has a database stored by this version', () => {
  expect(versions, 'Run "npm run db:fixture"').toContain(currentVersion);
});

describe.each(versions)('a database stored by version %s', version => {
  let fixture, tables, server, client, staff;

  beforeAll(async () => {
    fixture = await readFixture(version);
    // The demo's clock goes on from the moment of writing, however long ago that is.
    const turnBack = `update demo_state set clock_offset_ms = ${fixture.writtenAt} - extract(epoch from clock_timestamp()) * 1000`;
    const database = await openTestDatabase(createLog('silent'), `${fixture.sql};${turnBack}`);
    tables = await dumpTables(database.db);
    server = await startServer({ database, keys: new Keyring(fixture.throwawayKeys) });
    client = createClient(server.url, { refreshToken: fixture.refreshTokens.client });
    staff = createClient(server.url, { refreshToken: fixture.refreshTokens.staff });
  });
  afterAll(() => server?.close());

  it.runIf(version === currentVersion)('has a row in every table', () => {
    const empty = Object.keys(tables).filter(table => tables[table].length === 0);
    expect(empty, 'Add to makeEverything, then run "npm run db:fixture"').toEqual([]);
  });

  it('reads every record as it did then', async () => {
    for (const [address, reading] of Object.entries(fixture.readings)) {
      const reader = address.startsWith('/staff/') ? staff : client;
      expect(await ok(reader.get(address)), address).toMatchObject(reading);
    }
    expect((await ok(client.get(fixture.records.photo.url))).toString('hex', 0, 2)).toBe('ffd8');
  });

  it('verifies its signed contract', async () => {
    const { id, contract } = fixture.records.signedLoan;
    const evidence = await ok(client.get(`/loans/${id}/evidence`));
    const { publicKey } = server.platform.keys.evidenceKey();
    const { facts, pdf } = await verifyEvidence(String(evidence), publicKey);
    expect(facts.contract.sha256).toBe(contract.sha256);
    expect(pdf.equals(await ok(client.get(`/loans/${id}/contract`)))).toBe(true);
  });

  it('lets its open application be signed', async () => {
    expect((await ok(enterCode(client, fixture.records.openLoan))).status).toBe('signed');
  });
});
