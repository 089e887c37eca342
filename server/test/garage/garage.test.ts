import { expect, it } from 'vitest';

import { ok, outcome } from '../support/client';
import { advanceTo, moscowTime, newOwner, newSeller, RIO, unusedDay } from '../support/owner';
import { useServer } from '../support/server';

const server = useServer();

it('stores a make and a VIN in one spelling', async () => {
  const client = await server.signIn();
  const typed = { ...RIO, make: 'киа', vin: 'ХТА11193070000001', plate: 'а123вс 77' };
  const car = await ok(client.post('/garage', typed));
  expect(car).toMatchObject({ make: 'Kia', vin: 'XTA11193070000001', plate: 'А123ВС 77' });
  expect((await ok(client.get('/garage'))).items).toEqual([car]);
});

it('names each wrong field', async () => {
  const client = await server.signIn();
  const { body } = await client.post('/garage', { ...RIO, make: ' ', mileageKm: -1, vin: '1' });
  expect(body.error.fields).toEqual({
    make: 'required',
    mileageKm: 'too_small',
    vin: 'invalid_vin',
  });
});

it('changes only the fields that an edit names, and clears an emptied one', async () => {
  const { client, car } = await newOwner(server);
  const path = `/garage/${car.id}`;
  await ok(client.patch(path, { vin: 'WVGZZZ5NZJM131395', plate: 'A1' }));
  expect(await ok(client.patch(path, { mileageKm: 90_000 }))).toMatchObject({
    ...RIO,
    mileageKm: 90_000,
    vin: 'WVGZZZ5NZJM131395',
    plate: 'A1',
  });
  expect(await ok(client.patch(path, { vin: '', plate: '' }))).toMatchObject({
    vin: null,
    plate: null,
  });
});

it("hides one user's car from another", async () => {
  const { car } = await newOwner(server);
  const other = await server.signIn();
  expect(await outcome(other.patch(`/garage/${car.id}`, { year: 2000 }))).toBe('404 not_found');
  expect(await outcome(other.delete(`/garage/${car.id}`))).toBe('404 not_found');
  expect((await ok(other.get('/garage'))).items).toEqual([]);
});

it('keeps a car until its booking is over, and the booking after the car has gone', async () => {
  const { client, car, book } = await newOwner(server);
  const booking = await ok(book(moscowTime(unusedDay(server), 12)));
  expect(await outcome(client.delete(`/garage/${car.id}`))).toBe('409 car_has_booking');
  await advanceTo(server, booking.slotEnd, -1);
  await ok(client.delete(`/garage/${car.id}`));
  expect((await ok(client.get('/bookings'))).items).toMatchObject([{ carTitle: 'Kia Rio, 2019' }]);
});

it('keeps a car until its sell request is withdrawn', async () => {
  const { client, car, path, read } = await newSeller(server);
  expect(await outcome(client.delete(`/garage/${car.id}`))).toBe('409 car_has_sell_request');
  await ok(client.post(`${path}/withdraw`));
  await ok(client.delete(`/garage/${car.id}`));
  expect(await read()).toMatchObject({ status: 'closed', ownedCarId: null, answers: RIO });
});

it('erases cars, bookings and sell requests with the account', async () => {
  const staff = await server.signInStaff();
  const { client, car, path, diagnostic } = await newSeller(server);
  await ok(client.delete('/me'));
  expect(await outcome(staff.get(`/staff${path}`))).toBe('404 not_found');
  const { rows } = await server.platform.db.execute(
    `select from owned_cars where id = '${car.id}'`,
  );
  expect(rows).toEqual([]);
  const next = await newOwner(server);
  expect(await outcome(next.book(diagnostic.slotStart, { kind: 'diagnostic' }))).toBe('200');
});
