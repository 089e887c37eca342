import { expect, it } from 'vitest';

import { publishCar } from '../support/cars';
import { ok, outcome } from '../support/client';
import { moscowTime, newOwner, unusedDay } from '../support/owner';
import { useServer } from '../support/server';

const server = useServer();

const outcomes = async replies => (await Promise.all(replies.map(outcome))).sort();

it('gives a slot to one of 20 users who race for it', async () => {
  const owners = await Promise.all(Array.from({ length: 20 }, () => newOwner(server)));
  const noon = moscowTime(unusedDay(server), 12);
  expect(await outcomes(owners.map(owner => owner.book(noon)))).toEqual([
    '200',
    ...Array(19).fill('409 slot_taken'),
  ]);
});

it('lets five of ten bookings through when one user sends them at once', async () => {
  const { book } = await newOwner(server);
  const day = unusedDay(server);
  const replies = Array.from({ length: 10 }, (_, hours) => book(moscowTime(day, 9 + hours)));
  expect(await outcomes(replies)).toEqual([
    ...Array(5).fill('200'),
    ...Array(5).fill('409 too_many_bookings'),
  ]);
});

it('never both books and deletes a car', async () => {
  const day = unusedDay(server);
  for (let hour = 9; hour < 19; hour++) {
    const { client, car, book } = await newOwner(server);
    await Promise.all([book(moscowTime(day, hour)), client.delete(`/garage/${car.id}`)]);
    const [cars, bookings] = [await ok(client.get('/garage')), await ok(client.get('/bookings'))];
    expect(bookings.items).toHaveLength(cars.items.length);
  }
});

it('leaves no open viewing of a car that is sold while viewings are booked and confirmed', async () => {
  const staff = await server.signInStaff();
  for (let round = 0; round < 10; round++) {
    const [car, day] = [await publishCar(staff), unusedDay(server)];
    const { client, book } = await newOwner(server);
    const view = hour => book(moscowTime(day, hour), { kind: 'viewing', carRef: car.id });
    const first = await ok(view(10));
    await Promise.all([
      view(11),
      staff.post(`/staff/bookings/${first.id}/confirm`),
      ok(staff.patch(`/staff/cars/${car.id}`, { status: 'sold' })),
    ]);
    const { items } = await ok(client.get('/bookings'));
    expect(items.filter(({ status }) => status !== 'cancelled')).toEqual([]);
  }
});
