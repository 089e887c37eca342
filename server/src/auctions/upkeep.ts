import { lotStatusAt } from '@car-marketplace/contract/auctions/rules';
import { carWithYear } from '@car-marketplace/contract/garage/records';
import { eq } from 'drizzle-orm';

import { lockAccountRow } from '../auth/accountLock';
import { accountInUse } from '../auth/erasure';
import { accountErased } from '../auth/events';
import { cars } from '../catalog/tables';
import type { Platform } from '../platform/platform';
import { isLedBy } from './bidding';
import { closeEndedLots } from './closing';
import { bids, lots } from './tables';

export function auctionUpkeep(platform: Platform): void {
  platform.sweeps.every('close ended lots', 1, () => closeEndedLots(platform));

  platform.events.during(accountErased, async (tx, { userId }) => {
    await lockAccountRow(tx, userId);
    const [led] = await tx
      .select({ lot: lots, car: cars })
      .from(lots)
      .innerJoin(cars, eq(cars.id, lots.carId))
      .where(isLedBy(userId))
      .limit(1);
    if (led) {
      const kind = lotStatusAt(led.lot, platform.clock.now()) === 'ended' ? 'win' : 'bid';
      throw accountInUse({ kind, id: led.lot.id, car: carWithYear(led.car) });
    }
    await tx.update(bids).set({ userId: null }).where(eq(bids.userId, userId));
  });
}
