import { historyEndpoints } from '@car-marketplace/contract/history/endpoints';
import { eq } from 'drizzle-orm';

import { entriesOfVin } from '../../history/entries';
import { readReport } from '../../history/reading';
import { SerialisedJson } from '../../platform/http/replies';
import type { Router } from '../../platform/http/router';
import type { Platform } from '../../platform/platform';
import { found } from '../../platform/refusal';
import type { Catalog } from '../catalog';
import { cars } from '../tables';
import { listHistoryGaps } from './gaps';
import { cacheReports } from './reportCache';
import { shareReports } from './sharedPdf';

/** History knows VINs only, so the routes that also need the car are here. */
export function carHistoryRoutes(router: Router, platform: Platform, catalog: Catalog): void {
  const { db, clock } = platform;
  const listed = (carId: string) => found(catalog.listed(carId), 'car');
  const reportJson = cacheReports(platform);
  const reportPdf = shareReports(platform);

  router.handle(
    historyEndpoints.report,
    async ({ params }) => new SerialisedJson(await reportJson(listed(params.id))),
  );
  router.handle(historyEndpoints.reportPdf, ({ params }) => reportPdf(listed(params.id).car));
  router.handle(historyEndpoints.gaps, ({ query }) => listHistoryGaps(platform, query));

  router.handle(historyEndpoints.file, async ({ params: { vin } }) => {
    const [car] = await db.select().from(cars).where(eq(cars.vin, vin));
    return {
      car: car ?? null,
      report: await readReport(db, car ?? { vin, mileageKm: null }, clock.now()),
      entries: await entriesOfVin(db, vin),
    };
  });
}
