import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { beforeAll, describe, expect, it } from 'vitest';

import { carsPublished } from '../../src/catalog/events';
import { soldPrices } from '../../src/catalog/sales';
import { hold, MOSCOW_DEALERSHIP, newVin, searchCars } from '../support/cars';
import { ok } from '../support/client';
import { useServer } from '../support/server';

const server = useServer();
const announced = [];
let staff;

beforeAll(async () => {
  staff = await server.signInStaff();
  server.platform.events.after(carsPublished, ({ carIds }) => void announced.push(...carIds));
});

function send(rows, options = {}) {
  const lines = rows.map(({ vin = '', model = 'Rio', price = 900_000, status = '', soldAt = '' }) =>
    [vin, 'Kia', model, 2020, 50_000, price, 'sedan,petrol,manual', status, soldAt].join(),
  );
  const header = 'vin,make,model,year,mileageKm,priceRub,body,fuel,transmission,status,soldAt';
  const query = new URLSearchParams({ dealershipId: MOSCOW_DEALERSHIP, ...options });
  return ok(staff.post(`/staff/stock?${query}`, [header, ...lines].join('\n')));
}

const newRows = count => Array.from({ length: count }, () => ({ vin: newVin() }));
const stored = async ({ vin }) => (await searchCars(staff, { q: vin }, '/staff/cars')).items[0];
const edit = async (row, fields) =>
  ok(staff.patch(`/staff/cars/${(await stored(row)).id}`, fields));

it('updates a car by its VIN, keeps what staff added, and announces it once', async () => {
  const [row] = newRows(1);
  await send([row]);
  const car = await edit(row, { colour: 'red', loanAvailable: false, trim: 'Luxe' });
  expect(await send([{ ...row, price: 850_000 }])).toMatchObject({ created: 0, updated: 1 });
  expect(await stored(row)).toEqual({ ...car, priceRub: 850_000 });
  expect(announced.filter(id => id === car.id)).toHaveLength(1);
});

it('never reopens or changes a sold, reserved or held car', async () => {
  const rows = newRows(3);
  await send(rows);
  await edit(rows[0], { status: 'sold' });
  await edit(rows[1], { status: 'reserved' });
  await hold(server, (await stored(rows[2])).id, 'lot');
  const before = await Promise.all(rows.map(stored));

  const report = await send(rows.map(row => ({ ...row, price: 1, status: 'available' })));
  expect(report).toMatchObject({ updated: 0, unchanged: 3 });
  expect(await Promise.all(rows.map(stored))).toEqual(before);
});

it('recognises cars without a VIN, lookalikes too, and offers no loan on them', async () => {
  const twins = price => [1, 2].map(() => ({ model: 'Optima', price }));
  expect(await send(twins(900_000))).toMatchObject({ created: 2 });
  expect(await send(twins(800_000))).toMatchObject({ created: 0, updated: 2 });
  const { items } = await searchCars(server.guest, { model: 'Optima' });
  expect(items.map(car => car.loanAvailable)).toEqual([false, false]);
});

it('loads past sales for valuation, once, without listing them', async () => {
  const sales = [
    { model: 'Ceed', price: 700_000, status: 'sold', soldAt: '2024-03-01' },
    { model: 'Ceed', price: 800_000, soldAt: '01.03.2025' },
  ];
  await send(sales);
  expect(await send(sales)).toMatchObject({ unchanged: 2 });
  const ceed = { make: 'Kia', model: 'Ceed', year: 2020 };
  expect(await soldPrices(server.platform.db, ceed, new Date('2025-02-01'))).toEqual([800_000]);
  expect((await searchCars(server.guest, { model: 'Ceed' })).total).toBe(0);
});

it('does not sell a relisted car again when its past sale is loaded once more', async () => {
  const sale = { vin: newVin(), model: 'Soul', soldAt: '2025-03-01' };
  await send([sale]);
  const [car] = (await searchCars(staff, { model: 'Soul' }, '/staff/cars')).items;
  await ok(staff.patch(`/staff/cars/${car.id}`, { status: 'available', listed: true }));
  expect(await send([sale])).toMatchObject({ unchanged: 1 });
  expect(await ok(server.guest.get(`/cars/${car.id}`))).toMatchObject({ status: 'available' });
});

it('takes a file whose content type is not a media type', async () => {
  const file = `make,model,year,mileageKm,priceRub,body,fuel,transmission
Kia,Picanto,2020,1000,900000,hatchback,petrol,manual`;
  const path = `/staff/stock?dealershipId=${MOSCOW_DEALERSHIP}`;
  expect(await ok(staff.post(path, file, { 'content-type': 'csv' }))).toMatchObject({ created: 1 });
});

it('reports in a dry run just what the import then does', async () => {
  const [leaving, repriced, staying, coming] = newRows(4);
  await send([leaving, repriced, staying], { feed: 'dry' });
  const rows = [{ ...repriced, price: 1 }, staying, coming, { vin: 'bad' }];
  const rehearsal = await send(rows, { feed: 'dry', dryRun: true });
  expect(rehearsal).toMatchObject({ created: 1, updated: 1, unchanged: 1, unlisted: 1 });
  expect(await send(rows, { feed: 'dry' })).toEqual(rehearsal);
});

it('stores and lists a file of many batches, and says how far it is', async () => {
  const importId = crypto.randomUUID();
  const rows = newRows(3000).map(row => ({ ...row, model: 'Seltos' }));
  expect(await send(rows, { importId })).toMatchObject({ created: 3000, rejected: [] });
  expect((await searchCars(server.guest, { model: 'Seltos' })).total).toBe(3000);
  expect(await ok(staff.get(`/staff/stock/imports/${importId}`))).toEqual({ share: 1 });
});

describe('a named feed', () => {
  it('unlists its own available cars that are gone, and relists those that return', async () => {
    const [gone, reserved, misprinted, ...rest] = newRows(5);
    const [foreign] = newRows(1);
    await send([gone, reserved, misprinted, ...rest], { feed: 'used' });
    await send([foreign], { feed: 'new' });
    await edit(reserved, { status: 'reserved' });

    const report = await send([{ ...misprinted, price: 'ask' }, ...rest], { feed: 'used' });
    expect(report.unlisted).toBe(1);
    const cars = await Promise.all([gone, reserved, misprinted, foreign].map(stored));
    expect(cars.map(car => car.listed)).toEqual([false, true, true, true]);

    await send([gone, misprinted, ...rest], { feed: 'used' });
    expect((await stored(gone)).listed).toBe(true);
  });

  it('unlists nothing if over half would go', async () => {
    const rows = newRows(4);
    await send(rows, { feed: 'halved' });
    const report = await send(rows.slice(0, 1), { feed: 'halved' });
    expect(report).toMatchObject({ unlisted: 0, warnings: [expect.stringContaining('3 of')] });
    expect(await send(rows.slice(0, 2), { feed: 'halved' })).toMatchObject({ unlisted: 2 });
  });

  it('still knows a car that staff have given a VIN', async () => {
    const rows = [{ model: 'Soul' }, ...newRows(2)];
    await send(rows, { feed: 'named' });
    const [{ id }] = (await searchCars(staff, { model: 'Soul' })).items;
    await ok(staff.patch(`/staff/cars/${id}`, { vin: newVin() }));
    expect(await send(rows, { feed: 'named' })).toMatchObject({ unchanged: 3, unlisted: 0 });
  });

  it('does not relist a car that staff unlisted', async () => {
    const rows = newRows(1);
    await send(rows, { feed: 'overruled' });
    await edit(rows[0], { listed: false });
    await send(rows, { feed: 'overruled' });
    expect(await send(rows, { feed: 'overruled' })).toMatchObject({ unchanged: 1 });
    expect((await stored(rows[0])).listed).toBe(false);
  });
});

it('imports from the command line into the dealership that is named', async () => {
  const command = ['server/src/cli.ts', 'import-stock', 'server/test/stock/fixtures/feed.xml'];
  const { operatorToken } = server.platform.config;
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', ...command, '--dealership', 'казань'],
    { env: { ...process.env, SERVER_URL: server.url, OPERATOR_TOKEN: operatorToken } },
  );
  expect(stdout).toContain('3 created, 0 updated, 0 unchanged, 0 unlisted, 0 rejected');
  expect((await stored({ vin: 'XFD00000000000001' })).city).toBe('Казань');
});
