import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { bid, openLot } from '../auctions/lots';
import { answer, ask } from '../chat/talk';
import { applyUntil, checkHistory, DAY, publishLoanCar } from '../loans/flow';
import { MOSCOW_DEALERSHIP } from './cars';
import { ok } from './client';
import { ANSWERS, moscowTime, RIO, unusedDay } from './owner';

/** What the client tells us about themselves. Each value is found nowhere else. */
export const PERSONAL = {
  name: 'Евлампия Приметная',
  city: 'Приметинск',
  plate: 'Х999ХХ799',
  vin: 'XPR0PERS0NAL00001',
  employer: 'ООО «Приметный работодатель»',
  question: 'Приметный стук слева',
  address: 'Приметный переулок, 7',
  search: 'приметная машина',
};

export const newPicture = () =>
  sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .jpeg()
    .toBuffer();

export const RESTAURANT = {
  type: 'Feature',
  geometry: { type: 'Point', coordinates: [37.6, 55.7] },
  properties: { name: 'Привал', amenity: 'cafe', nearestParkingM: 20 },
};
export const placesFile = place => JSON.stringify({ type: 'FeatureCollection', features: [place] });

/** A visit on a day that nothing else has booked. */
export const visitForm = (server, kind, carRef) => ({
  kind,
  dealershipId: MOSCOW_DEALERSHIP,
  carRef,
  slotStart: moscowTime(unusedDay(server), 12),
});

async function loansOf(client, staff) {
  const answers = { employer: PERSONAL.employer };
  const bought = await publishLoanCar(staff);
  await checkHistory(staff, bought);
  const signedLoan = await applyUntil('signed', client, bought, { answers });
  await ok(staff.post(`/staff/handovers/${signedLoan.id}/complete`));

  const car = await publishLoanCar(staff);
  const check = await checkHistory(staff, car, {
    accidents: [{ date: '2024-05-01', damageCodes: ['04'] }],
    service: [{ date: '2024-06-01', mileageKm: 30_000, work: 'Замена масла' }],
  });
  const openLoan = await applyUntil('offer_selected', client, car, { answers });

  const draft = await applyUntil('draft', client, await publishLoanCar(staff));
  await ok(client.post(`/loans/${draft.id}/identity`));
  return { car, check, signedLoan, openLoan };
}

async function garageOf(server, client, staff, photo) {
  const { vin, plate, address } = PERSONAL;
  const ownedCar = await ok(
    client.post('/garage', { ...RIO, vin, plate }, { 'idempotency-key': randomUUID() }),
  );
  const answers = { ...ANSWERS, vin, photos: [photo.url], ownedCarId: ownedCar.id };
  const { id } = await ok(client.post('/sell-requests', answers));
  await ok(client.post('/bookings', visitForm(server, 'diagnostic', ownedCar.id)));
  await ok(staff.post(`/staff/sell-requests/${id}/inspect`));
  const sellRequest = await ok(
    staff.post(`/staff/sell-requests/${id}/offers`, { kind: 'buyout', amountRub: 900_000 }),
  );
  const booking = await ok(client.post('/bookings', visitForm(server, 'service', ownedCar.id)));
  const tow = await ok(client.post('/tows', { address, carId: ownedCar.id, problem: 'Не едет' }));
  return { ownedCar, sellRequest, booking, tow };
}

/**
 * Makes one of every kind of record through the API, and returns them with their `client` and a
 * member of `staff`. The client has nothing that would keep their account from being deleted.
 */
export async function makeEverything(server) {
  // A contract lasts until midnight in Moscow, so start in the morning.
  await server.advance(DAY - ((server.platform.clock.now().getTime() / 1000) % DAY) + 3 * 3600);
  const [client, rival, staff] = [
    await server.signIn(),
    await server.signIn(),
    await server.signInStaff(),
  ];
  await ok(client.patch('/me', { name: PERSONAL.name, city: PERSONAL.city }));
  await ok(client.patch('/notifications/settings', { tows: false }));
  await ok(staff.post('/staff/reference', { makes: [{ name: 'Aurus' }] }));
  await ok(staff.post('/staff/places', placesFile(RESTAURANT)));

  const photo = await ok(client.post('/photos', await newPicture()));
  const message = await ask(client, { text: PERSONAL.question, imageUrl: photo.url });
  await answer(staff, message);

  const search = await ok(client.post('/saved-searches', { filters: { q: PERSONAL.search } }));
  const lot = await openLot(server, staff);
  await ok(bid(client, lot, 810_000));
  await ok(bid(rival, lot, 820_000));

  const records = {
    photo,
    thread: { id: message.threadId },
    search,
    lot,
    ...(await loansOf(client, staff)),
    ...(await garageOf(server, client, staff, photo)),
    handover: await applyUntil('signed', rival, await publishLoanCar(staff), { person: 'second' }),
  };

  // Past the wait between two sign-in codes.
  await server.advance(60);
  await ok(server.guest.post('/auth/sms/request', { phone: client.user.phone }));
  return { client, staff, records };
}
