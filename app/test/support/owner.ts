import type { Account, DemoServer } from './demoServer';

// The browser tests share this file.

export const RIO = { make: 'Kia', model: 'Rio', year: 2019, mileageKm: 84_000 };

const DAY_MS = 24 * 60 * 60 * 1000;

/** Books the first free slot of the day after tomorrow, by the server's clock. */
export async function bookSoon(server: DemoServer, owner: Account, visit: { kind; carRef }) {
  const { now } = await server.advanceClock(0);
  const date = new Date(Date.parse(now) + 2 * DAY_MS).toISOString().slice(0, 10);
  const [{ id: dealershipId }] = (await server.guest.get('/dealerships')).items;
  const slots = await owner.get(
    `/dealerships/${dealershipId}/slots?date=${date}&kind=${visit.kind}`,
  );
  return owner.post('/bookings', { ...visit, dealershipId, slotStart: slots.items[0].slotStart });
}

export async function advanceToAnHourBefore(server: DemoServer, moment: string) {
  const { now } = await server.advanceClock(0);
  await server.advanceClock((Date.parse(moment) - Date.parse(now)) / 1000 - 3600);
}

/** Five sales at a million, which is what a valuation needs. */
export async function sellFive(server: DemoServer, car: typeof RIO) {
  const staff = await server.newStaff();
  const [{ id: dealershipId }] = (await server.guest.get('/dealerships')).items;
  const listing = { ...car, body: 'sedan', fuel: 'petrol', transmission: 'manual', dealershipId };
  for (let sold = 0; sold < 5; sold++) {
    const { id } = await staff.post('/staff/cars', { ...listing, priceRub: 1_000_000 });
    await staff.patch(`/staff/cars/${id}`, { status: 'sold' });
  }
}

/** A sell request with an open buyout and an open trade-in. */
export async function requestWithTwoOffers(server: DemoServer, seller: Account) {
  const answers = { ...RIO, owners: 1, condition: 4, accidents: false };
  const { id, ownedCarId } = await seller.post('/sell-requests', answers);
  await bookSoon(server, seller, { kind: 'diagnostic', carRef: ownedCarId });
  const staff = await server.newStaff();
  await staff.post(`/staff/sell-requests/${id}/inspect`);
  await staff.post(`/staff/sell-requests/${id}/offers`, { kind: 'buyout', amountRub: 900_000 });
  return staff.post(`/staff/sell-requests/${id}/offers`, { kind: 'tradein', amountRub: 960_000 });
}
