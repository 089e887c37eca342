import { beforeAll, describe, expect, it } from 'vitest';

import { MOSCOW_DEALERSHIP } from '../support/cars';
import { ok, outcome } from '../support/client';
import { advanceTo, moscowTime, newOwner, unusedDay, VLADIVOSTOK } from '../support/owner';
import { useServer } from '../support/server';

const server = useServer({ cars: 40 });
const HOUR = 3600;
let staff, threeHourJob;

beforeAll(async () => {
  staff = await server.signInStaff();
  const jobs = await ok(server.guest.get('/service-jobs'));
  threeHourJob = jobs.items.find(job => job.durationMin === 180);
});

async function slots(date, query = {}, dealershipId = MOSCOW_DEALERSHIP) {
  const search = new URLSearchParams({ date, kind: 'service', ...query });
  const { items } = await ok(server.guest.get(`/dealerships/${dealershipId}/slots?${search}`));
  return items.map(slot => slot.slotStart);
}

describe('slots', () => {
  it("follow the dealership's hours in its own time zone", async () => {
    const day = unusedDay(server);
    const starts = await slots(day, {}, VLADIVOSTOK);
    expect(starts).toHaveLength(12);
    expect(starts[0]).toBe(new Date(`${day}T09:00+10:00`).toISOString());
    expect(starts.at(-1)).toBe(new Date(`${day}T20:00+10:00`).toISOString());
  });

  it('hold one booking each, in a calendar for each kind', async () => {
    const day = unusedDay(server);
    const noon = moscowTime(day, 12);
    const [first, second] = [await newOwner(server), await newOwner(server)];
    expect(await ok(first.book(`${day}T12:00:00+03:00`))).toMatchObject({
      status: 'requested',
      slotStart: noon,
    });
    expect(await slots(day)).not.toContain(noon);
    expect(await outcome(second.book(noon))).toBe('409 slot_taken');
    expect(await outcome(second.book(noon, { kind: 'diagnostic' }))).toBe('200');
  });

  it('are covered by a long job for its whole length, which must end by closing time', async () => {
    const day = unusedDay(server);
    const { book } = await newOwner(server);
    const job = { serviceJobId: threeHourJob.id };
    await ok(book(moscowTime(day, 12), job));
    expect(await slots(day, job)).toEqual([9, 15, 16, 17, 18].map(hour => moscowTime(day, hour)));
    expect(await outcome(book(moscowTime(day, 14)))).toBe('409 slot_taken');
    expect(await outcome(book(moscowTime(day, 10), job))).toBe('409 slot_taken');
    expect(await outcome(book(moscowTime(day, 19), job))).toBe('409 slot_not_offered');
  });

  it('are not offered off the hour, at night, in the past or years ahead', async () => {
    const day = unusedDay(server);
    const { book } = await newOwner(server);
    for (const start of [`${day}T12:30:00+03:00`, moscowTime(day, 3), '2999-01-01T09:00:00Z']) {
      expect(await outcome(book(start))).toBe('409 slot_not_offered');
    }
    await advanceTo(server, moscowTime(day, 19), -1);
    expect(await slots(day)).toEqual([moscowTime(day, 20)]);
    expect(await outcome(book(moscowTime(day, 19)))).toBe('409 slot_passed');
    for (const far of ['1800-01-01', '9999-12-31']) expect(await slots(far)).toEqual([]);
  });
});

describe('a booking', () => {
  it('is one of at most five upcoming', async () => {
    const day = unusedDay(server);
    const { client, book } = await newOwner(server);
    for (const hour of [13, 12, 11, 10, 9]) await ok(book(moscowTime(day, hour)));
    expect(await outcome(book(moscowTime(day, 14)))).toBe('409 too_many_bookings');
    const [soonest] = (await ok(client.get('/bookings'))).items;
    expect(soonest.slotStart).toBe(moscowTime(day, 9));
    await ok(client.post(`/bookings/${soonest.id}/cancel`));
    expect(await outcome(book(moscowTime(day, 14)))).toBe('200');
  });

  it("needs the user's own car, and is hidden from others", async () => {
    const noon = moscowTime(unusedDay(server), 12);
    const [mine, theirs] = [await newOwner(server), await newOwner(server)];
    expect(await outcome(mine.book(noon, { carRef: theirs.car.id }))).toBe('404 not_found');
    const { id } = await ok(mine.book(noon));
    expect(await outcome(theirs.client.post(`/bookings/${id}/cancel`))).toBe('404 not_found');
  });

  it('views only an available car, at its own dealership', async () => {
    const { items } = await ok(server.guest.get('/cars?limit=100'));
    const car = items.find(one => one.status === 'available' && !one.lotId);
    const viewing = { kind: 'viewing', carRef: car.id, dealershipId: car.dealershipId };
    const [first, second] = await slots(unusedDay(server), { kind: 'viewing' }, car.dealershipId);
    const { book } = await newOwner(server);
    const dealershipId = car.dealershipId === MOSCOW_DEALERSHIP ? VLADIVOSTOK : MOSCOW_DEALERSHIP;
    expect(await outcome(book(first, { ...viewing, dealershipId }))).toBe('400 invalid_input');
    expect(await outcome(book(first, viewing))).toBe('200');
    for (const status of ['reserved', 'sold']) {
      await ok(staff.patch(`/staff/cars/${car.id}`, { status }));
      expect(await outcome(book(second, viewing))).toBe('409 car_unavailable');
    }
  });

  it('can be cancelled until two hours before, which frees its slot', async () => {
    const day = unusedDay(server);
    const noon = moscowTime(day, 12);
    const { client, book } = await newOwner(server);
    const early = await ok(book(noon));
    await advanceTo(server, noon, 2 * HOUR + 30);
    expect((await ok(client.post(`/bookings/${early.id}/cancel`))).status).toBe('cancelled');
    expect(await slots(day)).toContain(noon);

    const late = await ok(book(noon));
    await server.advance(31);
    const { status, body } = await client.post(`/bookings/${late.id}/cancel`);
    expect([status, body.error.code]).toEqual([409, 'too_late_to_cancel']);
    expect(body.error.details).toEqual({ hours: 2, phone: late.dealership.phone });
    expect((await ok(staff.post(`/staff/bookings/${late.id}/cancel`))).status).toBe('cancelled');
  });
});

describe('the desk', () => {
  it("lists a day with clients' phones, and opens on each dealership's today", async () => {
    const day = unusedDay(server);
    const { client, book } = await newOwner(server);
    const { id, slotStart } = await ok(
      book(`${day}T09:00:00+10:00`, { dealershipId: VLADIVOSTOK }),
    );
    const listed = async query => (await ok(staff.get(`/staff/bookings?${query}`))).items;
    const expected = [{ id, client: { phone: client.user.phone } }];
    expect(await listed(`date=${day}&dealershipId=${VLADIVOSTOK}`)).toMatchObject(expected);
    expect(await listed(`date=${day}&dealershipId=${MOSCOW_DEALERSHIP}`)).toEqual([]);
    await advanceTo(server, slotStart, 8 * HOUR);
    expect(await listed('')).toMatchObject(expected);
  });

  it('confirms once, and tells the client', async () => {
    const { client, book } = await newOwner(server);
    const { id } = await ok(book(moscowTime(unusedDay(server), 12)));
    const waiting = async () =>
      (await ok(staff.get('/staff/bookings/unconfirmed'))).items.map(booking => booking.id);
    expect(await waiting()).toContain(id);
    await ok(staff.post(`/staff/bookings/${id}/confirm`));
    await ok(staff.post(`/staff/bookings/${id}/confirm`));
    expect(await waiting()).not.toContain(id);
    expect((await ok(client.get('/notifications'))).items).toMatchObject([
      { content: { topic: 'bookings', bookingId: id, status: 'confirmed' } },
    ]);
  });

  it("adds a finished service to the car's history once, given its VIN and mileage", async () => {
    const vin = 'WVGZZZ5NZJM131395';
    const { client, book } = await newOwner(server);
    const day = unusedDay(server);
    const { id, slotEnd } = await ok(book(moscowTime(day, 9), { serviceJobId: threeHourJob.id }));
    await advanceTo(server, slotEnd, -24 * HOUR);
    const finish = body => staff.post(`/staff/bookings/${id}/done`, body);
    expect((await finish({})).body.error.fields).toEqual({
      vin: 'required',
      mileageKm: 'required',
    });
    await ok(finish({ vin, mileageKm: 85_000 }));
    await ok(finish({ vin, mileageKm: 85_000 }));
    const { report, entries } = await ok(staff.get(`/staff/history/${vin}`));
    expect(entries).toHaveLength(1);
    expect(report.serviceRecords).toMatchObject([
      { date: day, mileageKm: 85_000, work: threeHourJob.name },
    ]);
    expect(await outcome(client.post(`/bookings/${id}/cancel`))).toBe('409 booking_closed');
  });
});

it('replaces the price list, keeping ids and the bookings of dropped jobs', async () => {
  const { client, book } = await newOwner(server);
  const day = unusedDay(server);
  const dropped = { serviceJobId: threeHourJob.id };
  await ok(book(moscowTime(day, 9), dropped));
  const [kept] = (await ok(server.guest.get('/service-jobs'))).items;
  const items = [
    { name: 'Мойка', fromPriceRub: 700, durationMin: 20 },
    { name: kept.name, fromPriceRub: 1, durationMin: 30 },
  ];
  const replace = list => server.operator.put('/staff/service-jobs', { items: list });
  expect(await outcome(replace([...items, items[0]]))).toBe('400 invalid_input');
  expect((await ok(replace(items))).items).toMatchObject([items[0], { ...items[1], id: kept.id }]);
  expect((await ok(client.get('/bookings'))).items[0].serviceJob.name).toBe(threeHourJob.name);
  expect(await outcome(book(moscowTime(day, 15), dropped))).toBe('404 not_found');
});
