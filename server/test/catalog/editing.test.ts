import { eq } from 'drizzle-orm';
import { beforeAll, describe, expect, it } from 'vitest';

import { carsPublished } from '../../src/catalog/events';
import { releaseCar, sellCar } from '../../src/catalog/holds';
import { soldPrices } from '../../src/catalog/sales';
import { cars } from '../../src/catalog/tables';
import { carForm, hold, KAZAN_DEALERSHIP, newVin, publishCar, searchCars } from '../support/cars';
import { ok, outcome } from '../support/client';
import { useServer } from '../support/server';

const server = useServer({ config: { photoHosts: ['photos.dealer.example'] } });
const announced = [];
let staff;

beforeAll(async () => {
  staff = await server.signInStaff();
  server.platform.events.after(carsPublished, ({ carIds }) => void announced.push(...carIds));
});

const edit = (car, fields) => staff.patch(`/staff/cars/${car.id}`, fields);
const shown = car => ok(server.guest.get(`/cars/${car.id}`));
const salesOf = car => soldPrices(server.platform.db, car, new Date(0));

describe('publishing and editing', () => {
  it("shows a new car in the next request, in its dealership's city", async () => {
    const car = await publishCar(staff, { dealershipId: KAZAN_DEALERSHIP, priceRub: 657_000_000 });
    const [newest] = (await searchCars(server.guest)).items;
    expect(newest).toMatchObject({ id: car.id, city: 'Казань', status: 'available', photos: [] });
    expect(announced).toContain(car.id);
  });

  it('changes only the fields that are sent', async () => {
    const car = await publishCar(staff, { trim: 'Luxe', drive: 'fwd', colour: 'red' });
    expect(await ok(edit(car, { mileageKm: 61_000 }))).toEqual({ ...car, mileageKm: 61_000 });
    expect(await ok(edit(car, {}))).toEqual({ ...car, mileageKm: 61_000 });
  });

  it('stores one spelling, of an unknown make too', async () => {
    const lada = await publishCar(staff, { make: 'LADA (ВАЗ)', model: 'веста', city: 'г. орел' });
    expect(lada).toMatchObject({ make: 'Lada', model: 'Vesta', city: 'Орёл' });
    await publishCar(staff, { make: 'Voyah', model: 'Free' });
    const again = await publishCar(staff, { make: 'VOYAH', model: 'free' });
    expect(again).toMatchObject({ make: 'Voyah', model: 'Free' });
  });

  it('refuses a second car with a VIN, and names the first', async () => {
    const { id, vin } = await publishCar(staff);
    const { body } = await staff.post('/staff/cars', carForm({ vin: vin.toLowerCase() }));
    expect(body.error).toMatchObject({ code: 'vin_taken', details: { carId: id } });
    expect(await outcome(edit(await publishCar(staff), { vin }))).toBe('409 vin_taken');
  });

  it('hides an unlisted car from buyers, and lets staff find and relist it', async () => {
    const car = await publishCar(staff);
    await ok(edit(car, { listed: false }));
    expect(await outcome(server.guest.get(`/cars/${car.id}`))).toBe('404 not_found');
    expect((await searchCars(server.guest, { q: car.vin, listed: false })).total).toBe(0);
    expect((await searchCars(staff, { q: car.vin, listed: false }, '/staff/cars')).total).toBe(1);

    await ok(edit(car, { listed: true }));
    expect((await searchCars(server.guest)).items[0].id).toBe(car.id);
    expect(announced.filter(id => id === car.id)).toHaveLength(2);
  });

  it('records a sale at the price of the day, and keeps it when the car comes back', async () => {
    const car = await publishCar(staff, { model: 'Sorento' });
    await ok(edit(car, { status: 'sold', priceRub: 1_150_000 }));
    await server.advance(30 * 86_400);
    await ok(edit(car, { status: 'available', priceRub: 900_000 }));
    expect(await salesOf(car)).toEqual([1_150_000]);
  });

  it.each(['available', 'reserved'])('forgets a sale if the car is soon %s again', async status => {
    const car = await publishCar(staff, { model: 'Soul' });
    await ok(edit(car, { status: 'sold' }));
    await server.advance(29 * 86_400);
    expect(await salesOf(car)).toEqual([car.priceRub]);
    await ok(edit(car, { status }));
    expect(await salesOf(car)).toEqual([]);
  });
});

describe('photos', () => {
  const hidden = [
    'https://stranger.example/1.jpg',
    '//stranger.example/2.jpg',
    '/\\stranger.example/3.jpg',
    'https://photos.dealer.example@stranger.example/4.jpg',
    'https://photos.dealer.example.stranger.example/5.jpg',
  ];
  const allowed = ['/pictures/sedan/red/side.webp', 'https://photos.dealer.example/1.jpg'];

  it('shows only those of our own server and of allowed hosts', async () => {
    const car = await publishCar(staff, { photos: [...hidden, ...allowed] });
    expect((await shown(car)).photos).toEqual(allowed);
  });

  it('keeps the hidden ones through an edit', async () => {
    const car = await publishCar(staff, { photos: [...hidden, ...allowed] });
    await ok(edit(car, { photos: [] }));
    const [row] = await server.platform.db.select().from(cars).where(eq(cars.id, car.id));
    expect(row.photos).toEqual(hidden);
  });
});

describe('holds', () => {
  const inStep = (step, ...rest) =>
    server.platform.transaction(tx => step(server.platform, tx, ...rest));

  it('gives a car to one holder only', async () => {
    const car = await publishCar(staff);
    const lotId = await hold(server, car.id, 'lot');
    expect(await shown(car)).toMatchObject({ status: 'available', loanBlock: 'auction', lotId });
    await expect(hold(server, car.id, 'loan')).rejects.toMatchObject({ code: 'car_unavailable' });

    await hold(server, car.id, 'win', lotId);
    expect(await shown(car)).toMatchObject({ status: 'reserved', lotId: null });
  });

  it("keeps staff from changing a held car's status, VIN, price or listing", async () => {
    const car = await publishCar(staff);
    await hold(server, car.id, 'loan');
    const refused = [{ status: 'sold' }, { vin: newVin() }, { priceRub: 1 }, { listed: false }];
    for (const fields of refused) expect(await outcome(edit(car, fields))).toBe('409 car_held');
    expect(await outcome(edit(car, { priceRub: car.priceRub, colour: 'red' }))).toBe('200');
  });

  it('lets only the holder free or sell the car', async () => {
    const car = await publishCar(staff, { model: 'Seltos' });
    const first = await hold(server, car.id, 'loan');
    await inStep(releaseCar, car.id, first);
    const second = await hold(server, car.id, 'loan');

    await inStep(releaseCar, car.id, first);
    await expect(inStep(sellCar, car.id, first)).rejects.toMatchObject({ code: 'car_unavailable' });
    expect((await shown(car)).status).toBe('reserved');

    await inStep(sellCar, car.id, second, 1_300_000);
    expect(await shown(car)).toMatchObject({ status: 'sold', fromMonthlyRub: null });
    expect(await salesOf(car)).toEqual([1_300_000]);
  });
});
