import { expect, it } from 'vitest';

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
