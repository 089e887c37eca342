import { catalogEndpoints } from '@car-marketplace/contract/catalog/endpoints';

import { SerialisedJson } from '../platform/http/replies';
import type { Router } from '../platform/http/router';
import type { Platform } from '../platform/platform';
import { found } from '../platform/refusal';
import type { Catalog } from './catalog';
import { editCar, publishCar } from './editing';

export function catalogRoutes(router: Router, platform: Platform, catalog: Catalog): void {
  const staffCard = (carId: string) => found(catalog.staffCard(carId), 'car');

  router.handle(
    catalogEndpoints.search,
    ({ query }) => new SerialisedJson(catalog.pageJson(query)),
  );
  router.handle(catalogEndpoints.facets, () => catalog.facets());
  router.handle(
    catalogEndpoints.read,
    ({ params }) => new SerialisedJson(catalog.cardJson(found(catalog.listed(params.id), 'car'))),
  );

  router.handle(catalogEndpoints.searchStock, ({ query }) => catalog.staffPage(query));
  router.handle(catalogEndpoints.readStock, ({ params }) => staffCard(params.id));
  router.handle(catalogEndpoints.publish, async ({ body }) =>
    staffCard(await publishCar(platform, catalog.speller(), body)),
  );
  router.handle(catalogEndpoints.edit, async ({ params, body }) => {
    await editCar(platform, catalog.speller(), params.id, body);
    return staffCard(params.id);
  });
}
