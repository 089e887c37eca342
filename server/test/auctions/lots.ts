import { publishCar } from '../support/cars';
import { ok } from '../support/client';

export const HOUR = 3600;

/** An instant some seconds ahead of the server's clock. */
export const secondsAhead = (server, seconds) =>
  new Date(server.platform.clock.now().getTime() + seconds * 1000).toISOString();

export function lotForm(server, car, fields = {}) {
  const endsAt = secondsAhead(server, HOUR);
  return { carId: car.id, startRub: 800_000, stepRub: 10_000, endsAt, ...fields };
}

/** A lot on a new car: by default live for an hour, at 800,000 with a step of 10,000. */
export async function openLot(server, staff, fields?) {
  return ok(staff.post('/staff/lots', lotForm(server, await publishCar(staff), fields)));
}

export const bid = (user, lot, amountRub) => user.post(`/lots/${lot.id}/bids`, { amountRub });

export const reread = (user, lot) => ok(user.get(`/lots/${lot.id}`));

export const carOf = (user, lot) => ok(user.get(`/cars/${lot.carId}`));
