import { describe, expect, it } from 'vitest';

import { parseAmount } from '../src/amount';
import { displayPhone, normalisePhone } from '../src/phone';
import { rub, text } from '../src/values';

describe('a phone', () => {
  it.each([
    '89161234567',
    '9161234567',
    '+7 (916) 123-45-67',
    '7 916 123‑45‑67',
    '\u202a+7 916 1234567\u202c',
  ])('has one spelling: %s', typed => expect(normalisePhone(typed)).toBe('+79161234567'));

  it.each(['', '916123456', '8916123456', '891612345678', '+7916123456x'])('is not %j', typed =>
    expect(normalisePhone(typed)).toBeNull(),
  );

  it('is shown in groups', () => expect(displayPhone('+79000000001')).toBe('+7 900 000-00-01'));
});

describe('an amount', () => {
  it.each([
    ['1\u00a0149\u202f000 ₽', 1_149_000],
    ['1,149,000', 1_149_000],
    ['1.149.000,00 руб.', 1_149_000],
    ['12 345.67', 12_346],
    ['12 345,4', 12_345],
    ['154 754 км', 154_754],
  ])('reads %s', (typed, amount) => expect(parseAmount(typed)).toBe(amount));

  it.each(['', '-5', '1,14,9000', '1e6', 'много'])('is not %j', typed =>
    expect(parseAmount(typed)).toBeNull(),
  );

  it('may be the price of a very dear car', () => expect(rub.parse(657_000_000)).toBe(657_000_000));
});

describe('typed text', () => {
  it('keeps emoji, and refuses what the database cannot store', () => {
    expect(text(10).parse(' 🚗 ')).toBe('🚗');
    expect(text(10).safeParse('a\0b').success).toBe(false);
    expect(text(10).safeParse('\ud83d').success).toBe(false);
  });
});
