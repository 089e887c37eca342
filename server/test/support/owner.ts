import { MOSCOW_DEALERSHIP } from './cars';
import { ok } from './client';

export const VLADIVOSTOK = '00000000-0000-4000-8000-000000000012';

export const RIO = { make: 'Kia', model: 'Rio', year: 2019, mileageKm: 84_000 };
export const ANSWERS = { ...RIO, owners: 1, condition: 4, accidents: false };

const DAY_MS = 24 * 60 * 60 * 1000;
let daysUsed = 1;

/** A coming day on which no other test of the file books. */
export function unusedDay(server) {
  const now = server.platform.clock.now().getTime();
  return new Date(now + ++daysUsed * DAY_MS).toISOString().slice(0, 10);
}

export function moscowTime(day, hour) {
  return new Date(`${day}T${String(hour).padStart(2, '0')}:00+03:00`).toISOString();
}

export function advanceTo(server, moment, secondsBefore = 0) {
  const lead = Date.parse(moment) - server.platform.clock.now().getTime();
  return server.advance(lead / 1000 - secondsBefore);
}

/** A new user with a car, who books in Moscow. */
export async function newOwner(server) {
  const client = await server.signIn();
  const car = await ok(client.post('/garage', RIO));
  const book = (slotStart, more = {}) =>
    client.post('/bookings', {
      kind: 'service',
      dealershipId: MOSCOW_DEALERSHIP,
      carRef: car.id,
      slotStart,
      ...more,
    });
  return { client, car, book };
}

/** A seller whose car has been valued and booked for a diagnostic. */
export async function newSeller(server) {
  const owner = await newOwner(server);
  const { id } = await ok(
    owner.client.post('/sell-requests', { ...ANSWERS, ownedCarId: owner.car.id }),
  );
  const diagnostic = await ok(
    owner.book(moscowTime(unusedDay(server), 12), { kind: 'diagnostic' }),
  );
  const path = `/sell-requests/${id}`;
  return { ...owner, diagnostic, path, read: () => ok(owner.client.get(path)) };
}

/** A seller whose inspected car has an open offer of each of the kinds. */
export async function newSellerWithOffers(server, staff, kinds = ['buyout', 'tradein']) {
  const seller = await newSeller(server);
  await ok(staff.post(`/staff${seller.path}/inspect`));
  for (const kind of kinds) {
    await ok(staff.post(`/staff${seller.path}/offers`, { kind, amountRub: 900_000 }));
  }
  const { offers } = await seller.read();
  const answer = (kind, step) =>
    seller.client.post(`${seller.path}/offers/${offers.find(o => o.kind === kind).id}/${step}`);
  return { ...seller, answer };
}
