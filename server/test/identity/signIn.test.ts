import { randomUUID } from 'node:crypto';

import { afterEach, describe, expect, it, vi } from 'vitest';

import { DEMO_PASSPORT } from '../../src/demo/portal/people';
import { createIdentitySignIns } from '../../src/identity/signIn';
import { identitySignIns } from '../../src/identity/tables';
import { ok } from '../support/client';
import { useServer } from '../support/server';
import { closingMessage, passPortal, proofFrom, withChoice } from './portal';

const server = useServer();

const setPortal = mode => ok(server.guest.post('/demo/portal', { mode }));
const newOwner = () => ({ userId: randomUUID(), sessionId: randomUUID(), subjectId: randomUUID() });
const signIns = changes => createIdentitySignIns(server.platform, { ...server.portal, ...changes });
const begin = (owner = newOwner(), changes = {}) => signIns(changes).begin(owner, server.url);
const redeem = (owner, proof) =>
  server.platform.transaction(tx => signIns({}).redeem(tx, owner, proof));

async function callbackOf(url) {
  const redirect = await fetch(withChoice(url), { redirect: 'manual' });
  return redirect.headers.get('location');
}

function edited(url, changes) {
  const result = new URL(url);
  for (const [name, value] of Object.entries(changes)) result.searchParams.set(name, value);
  return result.href;
}

const INVALID = { code: 'identity_proof_invalid' };
const UNAVAILABLE = { code: 'identity_unavailable' };

afterEach(async () => {
  vi.restoreAllMocks();
  await setPortal('up');
});

describe('a proof', () => {
  it('gives the verified person, once', async () => {
    const owner = newOwner();
    const proof = await proofFrom(await begin(owner));

    expect(await redeem(owner, proof)).toMatchObject({
      lastName: 'Соколова',
      birthDate: '1988-03-14',
      passport: { number: DEMO_PASSPORT.number, issueDate: '2012-04-22' },
    });
    await expect(redeem(owner, proof)).rejects.toMatchObject(INVALID);
  });

  it.each(['userId', 'sessionId', 'subjectId'])('is no use under another %s', async field => {
    const owner = newOwner();
    const proof = await proofFrom(await begin(owner));

    await expect(redeem({ ...owner, [field]: randomUUID() }, proof)).rejects.toMatchObject(INVALID);
    await expect(redeem(owner, proof)).resolves.toBeDefined();
  });

  it('lapses after ten minutes, and the person is forgotten', async () => {
    const owner = newOwner();
    const proof = await proofFrom(await begin(owner));
    await server.advance(601);

    await expect(redeem(owner, proof)).rejects.toMatchObject(INVALID);
    expect(await server.platform.db.select().from(identitySignIns)).toEqual([]);
  });

  it('is not given to someone who knows only the URL that another person completed', async () => {
    const url = await begin();
    await proofFrom(url);
    const callback = `${server.url}/identity/callback?state=${new URL(url).searchParams.get('state')}`;

    expect(await closingMessage(callback)).toEqual({ outcome: 'stale' });
    expect(await passPortal(url)).toEqual({ outcome: 'stale' });
  });

  it('waits with the passport encrypted and out of the log', async () => {
    await proofFrom(await begin());
    const rows = await server.platform.db.select().from(identitySignIns);
    const stored = rows.flatMap(Object.values).join();

    expect(stored + server.logLines.join()).not.toContain(DEMO_PASSPORT.number);
  });
});

describe('the callback', () => {
  it('exchanges the code once, however often the redirect is repeated', async () => {
    const callback = await callbackOf(await begin());
    const calls = vi.spyOn(globalThis, 'fetch');
    const together = await Promise.all([closingMessage(callback), closingMessage(callback)]);
    const later = await closingMessage(callback);

    expect(later.outcome).toBe('verified');
    expect(together).toEqual([later, later]);
    expect(calls.mock.calls.filter(([url]) => String(url).endsWith('/v3/te'))).toHaveLength(1);
  });

  it.each([
    [{ outcome: 'cancel' }, 'cancelled'],
    [{ outcome: 'fail' }, 'unavailable'],
    [{ person: 'unconfirmed' }, 'unconfirmed'],
    [{ person: 'no_passport' }, 'no_passport'],
    [{ person: 'no_inn' }, 'no_inn'],
    [{ person: 'underage' }, 'underage'],
  ])('answers %o with %s and no proof', async (choice, outcome) => {
    expect(await passPortal(await begin(), choice)).toEqual({ outcome });
  });

  it.each([
    ['ESIA-007019: no grants', 'cancelled'],
    ['ESIA-007055: not confirmed', 'unconfirmed'],
    ['ESIA-007007: internal', 'unavailable'],
    ['ESIA-007053: secret', 'unavailable'],
    ['<script>', 'unavailable'],
  ])('reads access_denied with "%s" as %s', async (error_description, outcome) => {
    const state = new URL(await begin()).searchParams.get('state');
    const query = new URLSearchParams({ state, error: 'access_denied', error_description });

    expect(await closingMessage(`${server.url}/identity/callback?${query}`)).toEqual({ outcome });
  });

  it('finds a sign-in stale after ten minutes, or without a known state', async () => {
    const url = await begin();
    await server.advance(601);

    expect(await passPortal(url)).toEqual({ outcome: 'stale' });
    expect(await closingMessage(`${server.url}/identity/callback?state=x&code=y`)).toEqual({
      outcome: 'stale',
    });
  });

  it('reports a portal that goes down before the exchange', async () => {
    const callback = await callbackOf(await begin());
    await setPortal('down');

    expect(await closingMessage(callback)).toEqual({ outcome: 'unavailable' });
  });
});

describe('beginning', () => {
  it.each(['down', 'slow'])('is refused while the portal is %s', async mode => {
    await setPortal(mode);
    await expect(begin(newOwner(), { timeoutMs: 200 })).rejects.toMatchObject(UNAVAILABLE);
  });

  it('keeps the phone on the host name that it used', async () => {
    const origin = server.url.replace('127.0.0.1', 'localhost');
    const url = await signIns({}).begin(newOwner(), origin);

    expect(new URL(url).origin).toBe(origin);
    expect(new URL(await callbackOf(url)).origin).toBe(origin);
  });
});

describe('the stand-in', () => {
  it('says that it is a demo, and remembers nobody', async () => {
    const page = await fetch(await begin(), { headers: { 'accept-language': 'ru-RU' } });

    expect(await page.text()).toContain('Демо: это не Госуслуги');
    expect(page.headers.getSetCookie()).toEqual([]);
  });

  it('refuses a request that was changed after signing', async () => {
    const url = edited(await begin(), { scope: 'openid' });
    expect(await callbackOf(url)).toContain('ESIA-007053');
  });

  it('refuses a stale timestamp', async () => {
    const url = await begin();
    await server.advance(3600);
    expect(await callbackOf(url)).toContain('ESIA-007015');
  });

  it('never redirects to a foreign address', async () => {
    const url = edited(await begin(), { redirect_uri: `${server.url}/elsewhere` });
    const reply = await fetch(withChoice(url), { redirect: 'manual' });

    expect(reply.status).toBe(400);
    expect(await reply.text()).toContain('ESIA-007023');
  });

  it('refuses a code that was used before', async () => {
    const used = await callbackOf(await begin());
    await closingMessage(used);
    const state = new URL(await begin()).searchParams.get('state');

    expect(await closingMessage(edited(used, { state }))).toEqual({ outcome: 'stale' });
  });
});
