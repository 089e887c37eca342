import { describe, expect, it } from 'vitest';

import { bid, HOUR, lotForm } from '../auctions/lots';
import { useLoanDesk } from '../loans/desk';
import { applyUntil, publishLoanCar } from '../loans/flow';
import { KAZAN_DEALERSHIP, MOSCOW_DEALERSHIP } from '../support/cars';
import { ok } from '../support/client';
import { pushesOf } from '../support/inbox';
import { advanceTo, moscowTime, newOwner, unusedDay } from '../support/owner';

const desk = useLoanDesk();
const { server } = desk;

const newCar = () => publishLoanCar(desk.staff, { dealershipId: MOSCOW_DEALERSHIP });
const edit = (car, fields) => ok(desk.staff.patch(`/staff/cars/${car.id}`, fields));

async function newViewer(car) {
  const { client, book } = await newOwner(server);
  const noon = moscowTime(unusedDay(server), 12);
  const viewing = await ok(book(noon, { kind: 'viewing', carRef: car.id }));
  const status = async () => (await ok(client.get('/bookings'))).items[0].status;
  return { client, viewing, status };
}

describe('a viewing', () => {
  it.each([
    ['sold', { status: 'sold' }],
    ['reserved', { status: 'reserved' }],
    ['unlisted', { listed: false }],
    ['moved', { dealershipId: KAZAN_DEALERSHIP }],
  ])('is cancelled, and its client told once, when the car is %s', async (_, change) => {
    const car = await newCar();
    const { client, viewing, status } = await newViewer(car);
    await edit(car, { priceRub: 1_900_000 });
    expect(await status()).toBe('requested');

    await edit(car, change);
    await edit(car, { colour: 'red' });
    expect(await status()).toBe('cancelled');
    expect(await pushesOf(client)).toMatchObject([
      { topic: 'bookings', bookingId: viewing.id, status: 'cancelled' },
    ]);
  });

  it('stays only for the buyer who signs a loan for the car', async () => {
    const car = await newCar();
    const [buyer, rival] = [await newViewer(car), await newViewer(car)];
    await applyUntil('signed', buyer.client, car);
    await edit(car, { colour: 'red' });
    expect([await buyer.status(), await rival.status()]).toEqual(['requested', 'cancelled']);
  });

  it('stays during an auction, and afterwards only for its winner', async () => {
    const car = await newCar();
    const [winner, rival] = [await newViewer(car), await newViewer(car)];
    const lot = await ok(desk.staff.post('/staff/lots', lotForm(server, car)));
    await ok(bid(winner.client, lot, 810_000));
    expect(await rival.status()).toBe('requested');
    await server.advance(HOUR);
    expect([await winner.status(), await rival.status()]).toEqual(['requested', 'cancelled']);
  });

  it('stays once it has begun, since its client may be the one who is buying', async () => {
    const car = await newCar();
    const { viewing, status } = await newViewer(car);
    await advanceTo(server, viewing.slotStart, -60);
    await edit(car, { status: 'sold' });
    expect(await status()).toBe('requested');
  });
});
