import {
  auctionDeskEndpoints as desk,
  auctionEndpoints as bidder,
} from '@car-marketplace/contract/auctions/endpoints';

import type { Catalog } from '../catalog/catalog';
import type { Router } from '../platform/http/router';
import type { Platform } from '../platform/platform';
import { placeBid } from './bidding';
import { cancelLot, collectWin } from './closing';
import { openLot } from './opening';
import { listDesk, listLots, showLot } from './reading';

export function auctionRoutes(router: Router, platform: Platform, catalog: Catalog): void {
  router.handle(bidder.list, async ({ caller }) => ({
    items: await listLots(platform, catalog, caller.userId),
  }));
  router.handle(bidder.read, ({ caller, params }) =>
    showLot(platform, catalog, caller.userId, params.id),
  );
  router.handle(bidder.bid, async ({ caller: { userId }, params, body: { amountRub } }) => {
    const bid = { lotId: params.id, userId, amountRub };
    const lot = await platform.transaction(tx => placeBid(platform, tx, bid));
    return { ...lot, myBidRub: amountRub };
  });

  router.handle(desk.list, async () => ({ items: await listDesk(platform, catalog) }));
  router.handle(desk.open, ({ body }) => platform.transaction(tx => openLot(platform, tx, body)));
  router.handle(desk.collect, ({ params }) => collectWin(platform, params.id));
  router.handle(desk.cancel, ({ params }) => cancelLot(platform, params.id));
}
