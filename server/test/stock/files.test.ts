import { readFileSync } from 'node:fs';

import iconv from 'iconv-lite';
import { beforeAll, describe, expect, it } from 'vitest';

import { MOSCOW_DEALERSHIP, newVin, searchCars } from '../support/cars';
import { ok, outcome } from '../support/client';
import { useServer } from '../support/server';

const fixture = name => readFileSync(new URL(`fixtures/${name}`, import.meta.url), 'utf8');
const FEED = fixture('feed.xml');
const CSV = fixture('stock.csv');

const server = useServer();

const send = file => server.operator.post(`/staff/stock?dealershipId=${MOSCOW_DEALERSHIP}`, file);
const carWith = async vin => (await searchCars(server.guest, { q: vin })).items[0];

/** Imports one CSV row. Resolves to the car, or to why it was rejected. */
async function importRow(cells) {
  const row = {
    vin: newVin(),
    make: 'Kia',
    model: 'Rio',
    year: 2020,
    mileageKm: 1,
    priceRub: 9,
    body: 'sedan',
    fuel: 'petrol',
    transmission: 'manual',
    ...cells,
  };
  const file = `${Object.keys(row).join(';')}\n${Object.values(row).join(';')}\n`;
  return (await ok(send(file))).rejected[0]?.reason ?? carWith(row.vin);
}

describe('an Auto.ru feed', () => {
  it('is read with its shorthand, and without its discounts', async () => {
    expect(await ok(send(FEED))).toMatchObject({ created: 3, rejected: [] });
    expect(await carWith('XFD00000000000001')).toMatchObject({
      model: 'RAV4',
      trim: 'Престиж & Зима, 2.8d AT (204 л.с.) 4WD, VI (XA60)',
      fuel: 'diesel',
      transmission: 'automatic',
      drive: 'awd',
      body: 'suv',
      colour: 'black',
      priceRub: 5_600_000,
      mileageKm: 0,
      photos: [],
      city: 'Москва',
      loanAvailable: true,
      historyVerdict: 'incomplete',
    });
    expect(await carWith('XFD00000000000002')).toMatchObject({
      make: 'Lada',
      fuel: 'petrol',
      transmission: 'robot',
      drive: null,
    });
    expect(await carWith('XFD00000000000003')).toMatchObject({
      fuel: 'hybrid',
      transmission: 'cvt',
    });
  });

  it('changes nothing when it comes again, in another encoding too', async () => {
    const again = iconv.encode(FEED.replace('utf-8', 'windows-1251'), 'windows-1251');
    expect(await ok(send(again))).toMatchObject({ created: 0, updated: 0, unchanged: 3 });
  });

  it('rejects a used car with no mileage and a price in dollars, and takes the rest', async () => {
    const file = FEED.replace('<run>84500</run>', '').replace('RUR', 'USD');
    expect(await ok(send(file))).toMatchObject({
      unchanged: 1,
      rejected: [
        { row: 1, line: 4, reason: 'currency: the price must be in roubles' },
        { row: 2, reason: 'mileageKm: required' },
      ],
    });
  });
});

describe('a CSV file', () => {
  const excel = [
    'Остатки на складе;;',
    '',
    'Марка;Модель;Комплектация;Год выпуска;Пробег, км;Цена, руб.;Кузов;Топливо;КПП;Привод;Город;VIN',
    'Škoda;Октавия;Style, IV;2021;49 900;1\u00a0149\u00a0000 ₽;Лифтбек;Бензин;Автомат;Передний;г. Москва;XCS00000000000001',
    ';;;;;;;;;;;',
    'ВАЗ;Калина;Норма;2014;158735;345000,00;Хэтчбек 5 дв.;Бензин;МКПП;Передний;Орел;ХСS00000000000002',
    'бмв;5 серии;520d;2019 г.;87000;3650000;Седан;Дизель;АКПП;Задний;СПб;xcs00000000000003',
  ].join('\r\n');
  const inWindows1251 = text => iconv.encode(text.replace('Š', 'S').replace('₽', 'р.'), 'win1251');

  beforeAll(() => ok(send(CSV)));

  it.each([
    ['Windows-1251, with semicolons, Russian headers and a title', inWindows1251(excel)],
    ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${excel}`)],
    ['UTF-16 with tabs', Buffer.from(`\ufeff${excel.replaceAll(';', '\t')}`, 'utf16le')],
    ['mostly Latin Windows-1251', inWindows1251(CSV)],
    [
      'Windows-1251 after a long Latin start',
      inWindows1251(CSV.replace('\n', `\n${' '.repeat(300_000)}\n`)),
    ],
  ])('is the same as the clean file in %s', async (_, file) => {
    expect(await ok(send(file))).toMatchObject({
      created: 0,
      updated: 0,
      unchanged: 3,
      rejected: [],
    });
  });

  it.each(['Хэтчбек', 'хетчбэк 5 дв.', 'hatchback'])('reads %s as one body', async body => {
    expect(await importRow({ body })).toMatchObject({ body: 'hatchback' });
  });

  it.each([
    ['1\u00a0149\u00a0000 ₽', 1_149_000],
    ['1,149,000', 1_149_000],
    ['12 345.67', 12_346],
    ['657000000', 657_000_000],
    ['1.149000E+06', 1_149_000],
  ])('reads the price %s', async (priceRub, expected) => {
    expect(await importRow({ priceRub })).toMatchObject({ priceRub: expected });
  });

  it.each([
    [{ priceRub: '1.15E+06' }, 'priceRub: "1.15E+06" is not a number'],
    [{ priceRub: '0' }, 'priceRub: too small'],
    [{ vin: '11111111111111111' }, 'is not a VIN'],
    [{ body: 'tractor' }, 'body: "tractor" is not one of'],
    [{ model: 'R\0io' }, 'model: invalid'],
    [{ soldAt: '03/04/2026' }, 'is not a date'],
    [{ soldAt: '2999-01-01' }, 'in the future'],
    [{ trim: 'one;two' }, 'more cells than the header'],
  ])('rejects a row with %j', async (cells, reason) => {
    expect(await importRow(cells)).toContain(reason);
  });

  it('makes one car of a VIN that comes twice', async () => {
    const [header, row] = CSV.replace('XCS', 'XTW').split('\n');
    expect(await ok(send([header, row, row].join('\n')))).toMatchObject({
      created: 1,
      rejected: [{ row: 2, line: 3 }],
    });
  });
});

describe('a broken file', () => {
  const feed = FEED.replaceAll('XFD', 'XBR');
  const csv = CSV.replaceAll('XCS', 'XBR');
  const declaring = entity =>
    feed
      .replace('<data>', `<!DOCTYPE data [<!ENTITY make ${entity}>]><data>`)
      .replace('Lexus', '&make;');

  it.each([
    ['empty', ''],
    ['a feed with no cars', '<data><cars/></data>'],
    ['a cut-off feed', feed.slice(0, feed.indexOf('Lexus'))],
    ['a feed that uses its own entity', declaring('"Kia"')],
    ['a feed that uses an outside entity', declaring('SYSTEM "make.txt"')],
    ['endlessly nested', '<a>'.repeat(100_000)],
    ['a cut-off table', csv.slice(0, csv.indexOf('diesel'))],
    ['a table with an open quote', csv.replace('Норма', '"Норма')],
    ['a table with an endless row', csv + ','.repeat(2_000_000)],
    ['a table with no prices', csv.replace('priceRub', 'notes')],
    ['not text', Buffer.from(Array.from({ length: 4000 }, (_, index) => (index * 37) % 256))],
  ])('changes nothing if it is %s', async (_, file) => {
    expect(await outcome(send(file))).toBe('422 unreadable_stock_file');
    expect(await carWith('XBR00000000000001')).toBeUndefined();
  });
});
