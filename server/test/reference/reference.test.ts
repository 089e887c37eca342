import { expect, it } from 'vitest';

import { publishCar, searchCars } from '../support/cars';
import { ok } from '../support/client';
import { useServer } from '../support/server';

const server = useServer();

const list = async (name, query?) =>
  (await ok(server.guest.get(`/reference/${name}?${new URLSearchParams(query)}`))).items;

it('leads from a make to its models and their trims, in any spelling', async () => {
  expect(await list('makes')).toEqual(expect.arrayContaining(['Lada', 'Toyota', 'УАЗ']));
  expect(await list('models', { make: 'ВАЗ' })).toContain('Vesta');
  expect(await list('trims', { make: 'лада', model: 'веста' })).toContain('Comfort');
  expect(await list('models', { make: 'Unheard-of' })).toEqual([]);
});

it.each([
  ['орел', 'Орёл'],
  ['petersb', 'Санкт-Петербург'],
  ['ростов на', 'Ростов-на-Дону'],
  ['новгород', 'Нижний Новгород'],
  ['', 'Москва'],
])('finds a city by "%s"', async (q, name) => {
  expect(await list('cities', { q, limit: 1 })).toMatchObject([{ name, lat: expect.any(Number) }]);
});

it("adds an operator's data to the lists, and to the search for cars already in stock", async () => {
  const car = await publishCar(await server.signInStaff(), { make: 'Voyah', model: 'Free' });
  const data = {
    makes: [
      { name: 'Voyah', spellings: ['воя'], models: [{ name: 'Free', spellings: ['фри'] }] },
      { name: 'ВАЗ', models: [{ name: 'Iskra', trims: ['Life'] }] },
    ],
    cities: [{ name: 'Суздаль', englishName: 'Suzdal', lat: 56.42, lng: 40.45 }],
  };
  await ok(server.operator.post('/staff/reference', data));
  await ok(server.operator.post('/staff/reference', data));

  expect(await list('models', { make: 'Lada' })).toEqual(
    expect.arrayContaining(['Iskra', 'Vesta']),
  );
  expect(await list('cities', { q: 'suz' })).toEqual(data.cities);
  expect((await searchCars(server.guest, { q: 'воя фри' })).items).toMatchObject([{ id: car.id }]);
});
