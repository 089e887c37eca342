import { reportFieldProblems } from '@car-marketplace/contract/validation';

import { leaderOf } from './auctions/lots';
import { auctionRoutes } from './auctions/routes';
import { auctionUpkeep } from './auctions/upkeep';
import { lotsOverSocket } from './auctions/watching';
import { createIdentify } from './auth/accessTokens';
import { authRoutes } from './auth/routes';
import { authUpkeep } from './auth/upkeep';
import { bookingRoutes } from './bookings/routes';
import { bookingUpkeep } from './bookings/upkeep';
import { Catalog } from './catalog/catalog';
import { carHistoryRoutes } from './catalog/history/routes';
import { catalogRoutes } from './catalog/routes';
import { chatOverSocket } from './chat/live';
import { chatRoutes } from './chat/routes';
import { eraseThreadsWithAccounts } from './chat/writing';
import { dealershipRoutes } from './dealerships/routes';
import { faqRoutes } from './faq/routes';
import { eraseGaragesWithAccounts, type SpellCar } from './garage/ownedCars';
import { garageRoutes } from './garage/routes';
import { historyRoutes } from './history/routes';
import type { Portal } from './identity/portalClient';
import { identityRoutes } from './identity/routes';
import { createIdentitySignIns, identityUpkeep } from './identity/signIn';
import { cacheActiveProgrammes } from './lenders/programmes';
import { lenderRoutes } from './lenders/routes';
import { borrowerOf } from './loans/handover';
import { loanRoutes } from './loans/routes';
import { loanUpkeep } from './loans/upkeep';
import { keepInboxes } from './notifications/inbox';
import { notificationRoutes } from './notifications/routes';
import { erasePhotosWithAccounts } from './photos/library';
import { photoRoutes } from './photos/routes';
import { pictureRoutes } from './pictures/routes';
import { Router } from './platform/http/router';
import { createHttpServer } from './platform/http/server';
import { serviceRoutes } from './platform/http/serviceRoutes';
import type { Platform } from './platform/platform';
import type { Hub } from './realtime/hub';
import { socketRoute } from './realtime/routes';
import { openReference } from './reference/reference';
import { referenceRoutes } from './reference/routes';
import { placeRoutes, towRoutes } from './road/routes';
import { eraseTowsWithAccounts } from './road/tows';
import { searchRoutes } from './searches/routes';
import { searchUpkeep } from './searches/upkeep';
import { sellingRoutes } from './selling/routes';
import { sellingUpkeep } from './selling/upkeep';
import { stockRoutes } from './stock/routes';

/** What the features are built on. */
interface Shared {
  platform: Platform;
  router: Router;
  hub: Hub;
  catalog: Catalog;
}

function wireAccounts({ platform, router, hub }: Shared): void {
  authRoutes(router, platform);
  authUpkeep(platform);
  notificationRoutes(router, platform);
  keepInboxes(platform, hub);
}

function wireCars({ platform, router, catalog }: Shared): void {
  dealershipRoutes(router, platform);
  catalogRoutes(router, platform, catalog);
  stockRoutes(router, platform, catalog);
  pictureRoutes(router);
  photoRoutes(router, platform);
  erasePhotosWithAccounts(platform);
  historyRoutes(router, platform);
  carHistoryRoutes(router, platform, catalog);
}

function wireLoans({ platform, router, catalog }: Shared, portal: Portal): void {
  const activeProgrammes = cacheActiveProgrammes(platform);
  const identitySignIns = createIdentitySignIns(platform, portal);
  identityRoutes(router, platform, portal);
  identityUpkeep(platform);
  lenderRoutes(router, platform, activeProgrammes);
  loanRoutes(router, platform, { catalog, activeProgrammes, identitySignIns });
  loanUpkeep(platform);
}

function wireOwners({ platform, router, catalog }: Shared): void {
  const spellCar: SpellCar = typed => catalog.speller().spellCar(typed);
  garageRoutes(router, platform, spellCar);
  eraseGaragesWithAccounts(platform);
  sellingRoutes(router, platform, spellCar);
  sellingUpkeep(platform);
  bookingRoutes(router, platform);
  bookingUpkeep(platform, { loan: borrowerOf, win: leaderOf });
  towRoutes(router, platform);
  eraseTowsWithAccounts(platform);
  placeRoutes(router, platform);
  faqRoutes(router, platform);
}

function wireChat({ platform, router, hub }: Shared): void {
  chatRoutes(router, platform);
  chatOverSocket(platform, hub);
  eraseThreadsWithAccounts(platform);
}

function wireAuctionsAndSearches({ platform, router, hub, catalog }: Shared): void {
  auctionRoutes(router, platform, catalog);
  lotsOverSocket(platform, hub);
  auctionUpkeep(platform);
  searchRoutes(router, platform);
  searchUpkeep(platform, catalog);
}

/** Every feature, wired together. The demo and production both run exactly this. */
export async function buildApp(platform: Platform, portal: Portal): Promise<Router> {
  reportFieldProblems();
  const fastify = await createHttpServer(platform);
  const identify = createIdentify(platform);
  const router = new Router(fastify, platform, identify);
  await serviceRoutes(router, platform);
  referenceRoutes(router, platform, await openReference(platform));
  const hub = await socketRoute(fastify, platform, identify);
  const shared = { platform, router, hub, catalog: await Catalog.open(platform) };

  // An account is erased in this order: chats before the photos and pushes that they add, and the
  // user's row, which auctions and searches lock, after the records that other steps lock first.
  wireChat(shared);
  wireCars(shared);
  wireLoans(shared, portal);
  wireOwners(shared);
  wireAccounts(shared);
  wireAuctionsAndSearches(shared);

  fastify.addHook('onReady', () => platform.sweeps.start());
  fastify.addHook('onClose', () => platform.sweeps.stop());
  return router;
}
