import { expect, it } from 'vitest';

import { ok, outcome } from '../support/client';
import { newOwner } from '../support/owner';
import { useServer } from '../support/server';

const server = useServer();
const STRANDED = { lat: 55.7, lng: 37.5, problem: 'It will not start' };
const DAY_SECONDS = 24 * 60 * 60;

async function newTow() {
  const [{ client, car }, staff] = [await newOwner(server), await server.signInStaff()];
  const tow = await ok(client.post('/tows', { ...STRANDED, carId: car.id }));
  return {
    client,
    car,
    staff,
    tow,
    path: `/tows/${tow.id}`,
    step: name => staff.post(`/staff/tows/${tow.id}/${name}`),
    pushed: async () => (await ok(client.get('/notifications'))).items.map(push => push.content),
    queued: async () => (await ok(staff.get('/staff/tows'))).items.find(({ id }) => id === tow.id),
  };
}

it('needs a whole point or an address, and a problem', async () => {
  const client = await server.signIn();
  const wrong = async body => (await client.post('/tows', body)).body.error.fields;
  expect(await wrong({ problem: ' ', address: ' ' })).toEqual({
    problem: 'required',
    address: 'required',
  });
  expect(await wrong({ problem: 'Flat', lat: 55 })).toEqual({ lng: 'required' });
  expect(await wrong({ ...STRANDED, lat: 91 })).toEqual({ lat: 'too_big' });
  expect(await ok(client.post('/tows', { problem: 'Flat', address: 'M4, km 62' }))).toMatchObject({
    status: 'new',
    address: 'M4, km 62',
    lat: null,
    carId: null,
  });
});

it('takes a point at zero for a point', async () => {
  const client = await server.signIn();
  const tow = await ok(client.post('/tows', { ...STRANDED, lat: 0, lng: 0, address: '' }));
  expect(tow).toMatchObject({ lat: 0, lng: 0, address: null });
});

it('moves one step at a time, and tells the client of each step once', async () => {
  const { client, tow, path, step, pushed } = await newTow();
  expect(await outcome(step('done'))).toBe('409 tow_moved_on');
  for (const name of ['assign', 'assign', 'arrived', 'done']) await ok(step(name));
  expect(await outcome(step('cancel'))).toBe('409 tow_moved_on');
  expect((await ok(client.get(path))).status).toBe('done');
  const pushes = await pushed();
  expect(pushes.map(({ status }) => status).sort()).toEqual(['arrived', 'assigned', 'done']);
  expect(pushes[0]).toMatchObject({ topic: 'tows', towId: tow.id });
});

it('lets the client cancel until the truck arrives, and staff after that', async () => {
  const early = await newTow();
  await ok(early.step('assign'));
  expect((await ok(early.client.post(`${early.path}/cancel`))).status).toBe('cancelled');
  expect(await outcome(early.step('arrived'))).toBe('409 tow_moved_on');

  const late = await newTow();
  for (const name of ['assign', 'arrived']) await ok(late.step(name));
  expect(await outcome(late.client.post(`${late.path}/cancel`))).toBe('409 tow_moved_on');
  await ok(late.step('cancel'));
  expect(await late.pushed()).toContainEqual(expect.objectContaining({ status: 'cancelled' }));
});

it('sends one truck for several requests at once, and another once it has come', async () => {
  const [client, staff] = [await server.signIn(), await server.signInStaff()];
  const tries = await Promise.all([1, 2, 3].map(() => outcome(client.post('/tows', STRANDED))));
  expect(tries.sort()).toEqual(['200', '409 tow_on_its_way', '409 tow_on_its_way']);
  const [{ id }] = (await ok(client.get('/tows'))).items;
  for (const name of ['assign', 'arrived']) await ok(staff.post(`/staff/tows/${id}/${name}`));
  expect(await outcome(client.post('/tows', STRANDED))).toBe('200');
});

it("hides a request and a car from other clients, and shows staff the client's phone", async () => {
  const { client, car, tow, path, queued } = await newTow();
  const other = await server.signIn();
  expect(await outcome(other.get(path))).toBe('404 not_found');
  expect(await outcome(other.post(`${path}/cancel`))).toBe('404 not_found');
  expect(await outcome(other.post('/tows', { ...STRANDED, carId: car.id }))).toBe('404 not_found');
  expect((await ok(other.get('/tows'))).items).toEqual([]);
  expect(await outcome(client.post(`/staff${path}/assign`))).toBe('403 forbidden');
  expect(await queued()).toEqual({ ...tow, client: { phone: client.user.phone, name: null } });
});

it('keeps an open request in the queue, ahead of ended ones, which go after a day', async () => {
  const [ended, open] = [await newTow(), await newTow()];
  await ok(ended.step('cancel'));
  const ids = (await ok(open.staff.get('/staff/tows'))).items.map(({ id }) => id);
  expect(ids.indexOf(ended.tow.id)).toBeGreaterThan(ids.indexOf(open.tow.id));
  await server.advance(DAY_SECONDS + 1);
  expect(await ended.queued()).toBeUndefined();
  expect(await open.queued()).toMatchObject({ status: 'new' });
});

it('still names a car that was deleted', async () => {
  const { client, car, path } = await newTow();
  await ok(client.delete(`/garage/${car.id}`));
  expect(await ok(client.get(path))).toMatchObject({ carId: null, carTitle: 'Kia Rio, 2019' });
});

it('is erased with the account', async () => {
  const { client, queued, step } = await newTow();
  await ok(client.delete('/me'));
  expect(await queued()).toBeUndefined();
  expect(await outcome(step('assign'))).toBe('404 not_found');
});
