import { generateKeyPairSync } from 'node:crypto';

import { SignJWT } from 'jose';
import { describe, expect, it } from 'vitest';

import { DEMO_PASSPORT, personRecord } from '../../src/demo/portal/people';
import { subjectOf } from '../../src/identity/accessToken';
import { readPerson } from '../../src/identity/person';
import { rsaVerifier } from '../../src/identity/signing';

const now = new Date('2027-03-13T21:00:00Z');

describe('an access token', () => {
  const [retired, current] = [1, 2].map(() => generateKeyPairSync('rsa', { modulusLength: 2048 }));
  const seconds = now.getTime() / 1000;
  const rules = {
    issuer: 'http://portal.invalid/',
    algorithm: 'RS256',
    keys: [retired, current].map(({ publicKey }) => rsaVerifier(publicKey)),
  };

  async function read(claims = {}, changedRules = {}) {
    const token = await new SignJWT({
      iss: rules.issuer,
      client_id: 'US',
      nbf: seconds,
      exp: seconds + 60,
      'urn:esia:sbj_id': 1000299654,
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256' })
      .sign(current.privateKey);
    return subjectOf(token, { ...rules, ...changedRules }, 'US', now);
  }

  it('is accepted without an audience, from any listed key', async () => {
    expect(await read()).toBe('1000299654');
  });

  it.each([
    ['client', { client_id: 'THEM' }, {}],
    ['issuer', { iss: 'https://portal.invalid/' }, {}],
    ['start', { nbf: seconds + 600 }, {}],
    ['expiry', { exp: seconds - 600 }, {}],
    ['signature', {}, { keys: rules.keys.slice(0, 1) }],
    ['algorithm', {}, { algorithm: 'GOST3410_2012_256' }],
  ])('is refused for the wrong %s', async (what, claims, changedRules) => {
    await expect(read(claims, changedRules)).rejects.toThrow(`wrong ${what}`);
  });
});

describe('a person', () => {
  const read = changes => readPerson('1', { ...personRecord('adult', now), ...changes }, now);

  it('needs neither a middle name nor an office code', () => {
    expect(read(personRecord('second', now))).toMatchObject({
      middleName: null,
      passport: { issueId: null },
    });
  });

  it('is known by the passport that the account names', () => {
    const old = { ...DEMO_PASSPORT, id: 1, number: '000001' };
    const { passport } = read({ documents: { elements: [old, DEMO_PASSPORT] } });
    expect(passport.number).toBe(DEMO_PASSPORT.number);
  });

  it('is an adult from midnight in Moscow on the eighteenth birthday', () => {
    expect(read({ birthDate: '14.03.2009' }).birthDate).toBe('2009-03-14');
    expect(() => read({ birthDate: '15.03.2009' })).toThrow('underage');
  });

  it.each([
    ['no_birth_date', { birthDate: undefined }],
    ['no_passport', { documents: undefined }],
    ['no_passport', { documents: { elements: [{ ...DEMO_PASSPORT, vrfStu: 'NOT_VERIFIED' }] } }],
  ])('is refused with %s for %o', (failure, changes) => {
    expect(() => read(changes)).toThrow(failure);
  });
});
