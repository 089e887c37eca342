import { ERROR_STATUS } from '@car-marketplace/contract/errors';
import { FIELD_PROBLEMS } from '@car-marketplace/contract/validation';

import { wordingOf } from '../../src/i18n/errorText';
import { formats } from '../../src/i18n/format';
import { i18n, texts } from '../../src/i18n/language';

const plain = (text: string) => text.replace(/\s/g, ' ');

function leavesOf(tree: object, path = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : leavesOf(value, `${path}${key}.`),
  );
}

it.each(['en', 'ru'] as const)('words every error code and field problem in %s', language => {
  const codes = Object.keys(ERROR_STATUS);
  expect(codes.filter(code => !wordingOf(language, 'errors', code))).toEqual([]);
  expect(FIELD_PROBLEMS.filter(code => !wordingOf(language, 'fieldErrors', code))).toEqual([]);
});

it('words each code in one domain only', () => {
  const codes = leavesOf(texts.en).flatMap(
    ([key]) => /^\w+\.((?:errors|fieldErrors)\..+)/.exec(key)?.[1] ?? [],
  );
  expect(codes.filter((code, position) => codes.indexOf(code) !== position)).toEqual([]);
});

it('asks in Russian for no value that the English text is not given', () => {
  const english = new Map(leavesOf(texts.en));
  const strays = leavesOf(texts.ru).flatMap(([key, text]) => {
    const original = english.get(key.replace(/_(one|few|many)$/, '_other'));
    const values = text.match(/{{\w+}}/g) ?? [];
    return values
      .filter(value => value !== '{{count}}' && !original?.includes(value))
      .map(value => `${key} ${value}`);
  });
  expect(strays).toEqual([]);
});

it('declines Russian plurals', () => {
  const cars = (count: number) => i18n.t('catalog.total', { lng: 'ru', count, total: count });
  expect([21, 3, 11].map(cars)).toEqual(['21 автомобиль', '3 автомобиля', '11 автомобилей']);
});

it('writes money as each language does', () => {
  expect(plain(formats.en.rub(33_367))).toBe('33,367 ₽');
  expect(plain(formats.ru.rub(33_367))).toBe('33 367 ₽');
  expect(plain(formats.ru.kop(3_336_670))).toBe('33 366,70 ₽');
});

it('keeps the year’s mark beside a Russian year', () => {
  expect(formats.ru.date('2027-01-31')).toMatch(/2027[\u00A0\u202F]г\.$/);
});

it('tells the time in a given zone, and leaves a calendar day alone', () => {
  expect(formats.en.dateTime('2027-01-06T20:30:00Z', 'Asia/Vladivostok')).toBe('7 Jan, 06:30');
  expect(formats.en.date('2027-01-31', 'Pacific/Honolulu')).toBe('31 Jan 2027');
});

it.each([
  [-5, '0:00'],
  [298_001, '4:59'],
  [5_400_000, '1 h 30 min'],
  [183_900_000, '2 d 3 h'],
])('counts down %d ms as %s', (left, shown) => {
  expect(plain(formats.en.countdown(left))).toBe(shown);
});
