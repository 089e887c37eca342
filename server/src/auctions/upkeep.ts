import { eq } from 'drizzle-orm';

import { lockAccountRow } from '../auth/accountLock';
import { accountErased } from '../auth/events';
import type { Platform } from '../platform/platform';
import { Refusal } from '../platform/refusal';
import { isLedBy } from './bidding';
import { closeEndedLots } from './closing';
import { bids, lots } from './tables';

export function auctionUpkeep(platform: Platform): void {
  platform.sweeps.every('close ended lots', 1, () => closeEndedLots(platform));

  platform.events.during(accountErased, async (tx, { userId }) => {
    await lockAccountRow(tx, userId);
    if ((await tx.$count(lots, isLedBy(userId))) > 0) {
      throw new Refusal('account_in_use', 'You lead a live lot, or have a win to collect');
    }
    await tx.update(bids).set({ userId: null }).where(eq(bids.userId, userId));
  });
}
