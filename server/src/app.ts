import { reportFieldProblems } from '@car-marketplace/contract/validation';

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
import type { Portal } from './identity/portalClient';
import { identityRoutes } from './identity/routes';
import { createIdentitySignIns, identityUpkeep } from './identity/signIn';
import { pictureRoutes } from './pictures/routes';
import { historyRoutes } from './history/routes';
import { cacheActiveProgrammes } from './lenders/programmes';
import { lenderRoutes } from './lenders/routes';
import { loanRoutes } from './loans/routes';
import { loanUpkeep } from './loans/upkeep';
import { keepInboxes } from './notifications/inbox';
import { notificationRoutes } from './notifications/routes';
import { erasePhotosWithAccounts } from './photos/library';
import { photoRoutes } from './photos/routes';
import { Router } from './platform/http/router';
import { createHttpServer } from './platform/http/server';
import { serviceRoutes } from './platform/http/serviceRoutes';
import type { Platform } from './platform/platform';
import { socketRoute } from './realtime/routes';
import { openReference } from './reference/reference';
import { referenceRoutes } from './reference/routes';
import { searchRoutes } from './searches/routes';
import { searchUpkeep } from './searches/upkeep';
import { placeRoutes, towRoutes } from './road/routes';
import { eraseTowsWithAccounts } from './road/tows';
import { sellingRoutes } from './selling/routes';
import { sellingUpkeep } from './selling/upkeep';
import { stockRoutes } from './stock/routes';

/** Every feature, wired together. The demo and production both run exactly this. */
export async function buildApp(platform: Platform, portal: Portal): Promise<Router> {
  reportFieldProblems();
  const fastify = await createHttpServer(platform);
  const identify = createIdentify(platform);
  const router = new Router(fastify, platform, identify);
  await serviceRoutes(router, platform);
  const hub = await socketRoute(fastify, platform, identify);
  const reference = await openReference(platform);
  const catalog = await Catalog.open(platform);

  authRoutes(router, platform);
  authUpkeep(platform);
  dealershipRoutes(router, platform);
  referenceRoutes(router, platform, reference);
  catalogRoutes(router, platform, catalog);
  stockRoutes(router, platform, catalog);
  chatRoutes(router, platform);
  chatOverSocket(platform, hub);
  // Before photos are erased, so that one which an expert is just sending goes with them.
  eraseThreadsWithAccounts(platform);
  photoRoutes(router, platform);
  erasePhotosWithAccounts(platform);
  notificationRoutes(router, platform);
  keepInboxes(platform, hub);
  historyRoutes(router, platform);
  carHistoryRoutes(router, platform);
  pictureRoutes(router);
  identityRoutes(router, platform, portal);
  identityUpkeep(platform);
  const activeProgrammes = cacheActiveProgrammes(platform);
  lenderRoutes(router, platform, activeProgrammes);
  const identitySignIns = createIdentitySignIns(platform, portal);
  loanRoutes(router, platform, { catalog, activeProgrammes, identitySignIns });
  loanUpkeep(platform);

  const spellCar: SpellCar = typed => catalog.speller().spellCar(typed);
  garageRoutes(router, platform, spellCar);
  eraseGaragesWithAccounts(platform);
  sellingRoutes(router, platform, spellCar);
  sellingUpkeep(platform);
  bookingRoutes(router, platform);
  bookingUpkeep(platform);
  towRoutes(router, platform);
  eraseTowsWithAccounts(platform);
  placeRoutes(router, platform);
  faqRoutes(router, platform);

  // Last, so that deleting an account locks the user's row after their other records, as loans do.
  auctionRoutes(router, platform, catalog);
  lotsOverSocket(platform, hub);
  auctionUpkeep(platform);
  searchRoutes(router, platform);
  searchUpkeep(platform, catalog);

  fastify.addHook('onReady', () => platform.sweeps.start());
  fastify.addHook('onClose', () => platform.sweeps.stop());
  return router;
}
