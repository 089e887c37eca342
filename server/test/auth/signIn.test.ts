import { describe, expect, it, vi } from 'vitest';

import { newPhone, ok, outcome } from '../support/client';
import { useServer } from '../support/server';

const server = useServer();
const request = phone => server.guest.post('/auth/sms/request', { phone });
const verify = (phone, code = '123456') => server.guest.post('/auth/sms/verify', { phone, code });

describe('signing in', () => {
  it('gives one account to every spelling of a phone', async () => {
    const ids = new Set();
    for (const spelling of ['89161234567', '9161234567', '+7 (916) 123-45-67']) {
      const { user } = await server.signIn(spelling);
      expect(user).toMatchObject({ phone: '+79161234567', role: 'client', govVerified: false });
      ids.add(user.id);
      await server.advance(60);
    }
    expect(ids.size).toBe(1);
  });

  it('names the field when the phone is no phone', async () => {
    expect((await request('12345')).body.error.fields).toEqual({ phone: 'invalid_phone' });
  });

  it('keeps the leading zero of a code', async () => {
    const phone = newPhone();
    vi.spyOn(server.platform.smsGateway, 'newCode').mockReturnValueOnce('012345');
    await ok(request(phone));
    expect(await outcome(verify(phone, '12345'))).toBe('400 invalid_input');
    expect(await outcome(verify(phone, '012345'))).toBe('200');
  });

  it('takes a code once, and for five minutes', async () => {
    const [prompt, late] = [newPhone(), newPhone()];
    await ok(request(prompt));
    await ok(request(late));
    await ok(verify(prompt));
    expect(await outcome(verify(prompt))).toBe('400 code_expired');
    await server.advance(301);
    expect(await outcome(verify(late))).toBe('400 code_expired');
  });

  it('judges five guesses at a code, even when they come at once', async () => {
    const phone = newPhone();
    await ok(request(phone));
    const outcomes = await Promise.all(
      Array.from({ length: 12 }, () => outcome(verify(phone, '000000'))),
    );
    expect(outcomes.filter(result => result === '400 wrong_code')).toHaveLength(5);
    expect(await outcome(verify(phone))).toBe('400 code_expired');
  });

  it('sends one code a minute and five an hour', async () => {
    const phone = newPhone();
    await ok(request(phone));
    const tooSoon = await request(phone);
    expect(tooSoon.status).toBe(429);
    expect(Number(tooSoon.headers.get('retry-after'))).toBeLessThanOrEqual(60);

    for (let sent = 1; sent < 5; sent++) {
      await server.advance(60);
      await ok(request(phone));
    }
    await server.advance(60);
    expect(Number((await request(phone)).headers.get('retry-after'))).toBeGreaterThan(3000);
    expect(await server.smsTo(phone)).toHaveLength(5);
  });

  it('tells of a failed send, and counts it against no limit', async () => {
    const phone = newPhone();
    vi.spyOn(server.platform.smsGateway, 'send').mockRejectedValueOnce(new Error('gateway down'));
    expect(await outcome(request(phone))).toBe('503 sms_unavailable');
    expect(await outcome(request(phone))).toBe('200');
  });
});
