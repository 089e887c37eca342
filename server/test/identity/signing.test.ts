import { X509Certificate } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { createAuthority, signedRequest } from '../../src/demo/portal/authority';
import { subjectOf } from '../../src/identity/accessToken';
import { gostVerifier } from '../../src/identity/gost';
import { formatTimestamp, SCOPE, signedText } from '../../src/identity/protocol';
import { configuredPortal, portalSettings } from '../../src/identity/settings';
import { programSigner } from '../../src/identity/signing';
import { createGostCredentials, hasGostEngine, openssl } from './gostEngine';

const folder = mkdtempSync(join(tmpdir(), 'portal-test-'));
afterAll(() => rmSync(folder, { recursive: true }));

describe("with OpenSSL's GOST engine", () => {
  const now = new Date();
  let ours, theirs, portal;

  const portalTrusting = certificates =>
    configuredPortal(
      portalSettings.parse({
        ESIA_URL: 'https://portal.invalid/',
        ESIA_CLIENT_ID: 'US',
        ESIA_REDIRECT_URI: 'https://cars.invalid/identity/callback',
        ESIA_CERTIFICATE: ours.certificate,
        ESIA_SIGN_COMMAND: JSON.stringify(ours.command),
        ESIA_TOKEN_ALGORITHM: 'GOST3410_2012_256',
        ESIA_TOKEN_CERTIFICATES: certificates,
      }),
    );

  beforeEach(({ skip }) => {
    skip(!hasGostEngine && !process.env.CI, 'needs the package libengine-gost-openssl');
    ours = createGostCredentials(folder, 'client');
    theirs = createGostCredentials(folder, 'portal');
    portal = portalTrusting(`${ours.certificate}, ${theirs.certificate}`);
  });

  it('a certificate on another curve is refused by the name of its setting', () => {
    const { certificate } = createGostCredentials(folder, 'other', 'TCA');
    expect(() => portalTrusting(certificate)).toThrow(/ESIA_TOKEN_CERTIFICATES.*CryptoPro curve/);
  });

  it('the stand-in accepts our signature and certificate hash', async () => {
    const certificate = new X509Certificate(readFileSync(ours.certificate));
    const der = join(folder, 'client.der');
    writeFileSync(der, certificate.raw);
    const hash = openssl('dgst', '-md_gost12_256', '-binary', der).toString('hex').toUpperCase();
    const registered = { id: 'US', certificateHash: hash, verify: gostVerifier(certificate) };
    const authority = await createAuthority(registered, () => now);

    const fields = {
      client_id: 'US',
      scope: SCOPE,
      timestamp: formatTimestamp(now),
      state: crypto.randomUUID(),
      redirect_uri: portal.addressesFor('ignored').redirectUri,
    };
    const request = signedRequest.parse({
      ...fields,
      client_certificate_hash: portal.certificateHash,
      client_secret: (await portal.sign(signedText(fields))).toString('base64url'),
    });

    expect(authority.refusalOf(request)).toBeNull();
    expect(authority.refusalOf({ ...request, scope: 'openid' })).not.toBeNull();
  });

  it('a token that the portal signed with GOST is verified', async () => {
    const seconds = now.getTime() / 1000;
    const claims = { iss: 'http://portal.invalid/', client_id: 'US', nbf: seconds, exp: seconds };
    const text = [{ alg: 'GOST3410_2012_256' }, { ...claims, 'urn:esia:sbj_id': 7 }]
      .map(part => Buffer.from(JSON.stringify(part)).toString('base64url'))
      .join('.');
    const signature = await programSigner({ command: theirs.command, reversed: false })(text);

    expect(subjectOf(`${text}.${signature.toString('base64url')}`, portal.tokens, 'US', now)).toBe(
      '7',
    );
  });

  it.each(['A', 'B', 'C', 'XA', 'XB'])(
    'only a genuine signature passes on curve %s',
    async curve => {
      const { certificate, command } = createGostCredentials(folder, curve, curve);
      const verify = gostVerifier(new X509Certificate(readFileSync(certificate)));
      const signature = await programSigner({ command, reversed: false })('подпись');

      expect(verify('подпись', signature)).toBe(true);
      expect(verify('подпись.', signature)).toBe(false);
      expect(verify('подпись', await portal.sign('подпись'))).toBe(false);
      for (const byte of [0, 255]) expect(verify('подпись', Buffer.alloc(64, byte))).toBe(false);
    },
  );
});

describe('a signing program', () => {
  const run = (script, text, reversed = false) =>
    programSigner({ command: [process.execPath, '-e', script, '{in}', '{out}'], reversed })(text);
  const COPY = 'fs.copyFileSync(process.argv[1], process.argv[2])';

  it("has its bytes reversed when it is CryptoPro's", async () => {
    const signature = await run(COPY, 'ab'.padEnd(64, '-'), true);
    expect(signature.toString()).toBe('ba'.padStart(64, '-'));
  });

  it('must write 64 bytes', async () => {
    await expect(run(COPY, 'short')).rejects.toThrow('wrote 5 bytes');
  });

  it('fails without repeating its arguments', async () => {
    await expect(run('process.exit(3) // password', '')).rejects.toThrow(/failed with code 3$/);
  });
});

it('signs the fields in the order, and with the timestamp, that the portal expects', () => {
  const timestamp = formatTimestamp(new Date('2027-01-06T09:05:03Z'));
  const fields = { client_id: 'A', scope: 'B', timestamp, state: 'C', redirect_uri: 'D' };
  expect(signedText({ ...fields, code: 'E' })).toBe('AB2027.01.06 09:05:03 +0000CDE');
});

it('names every setting that is missing or wrong', () => {
  const { error } = portalSettings.safeParse({
    ESIA_URL: 'http://portal.invalid',
    ESIA_CERTIFICATE: join(folder, 'missing.pem'),
    ESIA_SIGN_COMMAND: 'openssl dgst',
  });
  const required = Object.keys(portalSettings.shape).filter(name => !name.endsWith('REVERSED'));
  expect(error.issues.map(({ path }) => path[0])).toEqual(required);
});
