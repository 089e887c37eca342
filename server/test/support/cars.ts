import { holdCar, lockCar } from '../../src/catalog/holds';
import { ok } from './client';

export const MOSCOW_DEALERSHIP = '00000000-0000-4000-8000-000000000001';
export const KAZAN_DEALERSHIP = '00000000-0000-4000-8000-000000000005';

let vinsUsed = 0;

export const newVin = () => `XTS${String(++vinsUsed).padStart(14, '0')}`;

export function carForm(fields = {}) {
  return {
    make: 'Kia',
    model: 'Rio',
    year: 2020,
    mileageKm: 60_000,
    priceRub: 1_200_000,
    body: 'sedan',
    fuel: 'petrol',
    transmission: 'automatic',
    dealershipId: MOSCOW_DEALERSHIP,
    vin: newVin(),
    ...fields,
  };
}

export const publishCar = (staff, fields?) => ok(staff.post('/staff/cars', carForm(fields)));

export const searchCars = (client, query = {}, path = '/cars') =>
  ok(client.get(`${path}?${new URLSearchParams(query)}`));

/** Takes a car's hold as a loan or an auction would. Resolves to the holder's id. */
export async function hold({ platform }, carId, kind, id = crypto.randomUUID()) {
  await platform.transaction(async tx =>
    holdCar(platform, tx, await lockCar(tx, carId), { kind, id }),
  );
  return id;
}
