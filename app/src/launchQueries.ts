import { noop, type QueryClient } from '@tanstack/react-query';

import { carSearchQuery } from './hooks/catalog';
import { citiesQuery } from './hooks/reference';
import { createQueryClient } from './services/queryClient';
import { searchFromParams } from './utils/carSearch';

/** A client that is already asking for the catalog, which needs no session. */
export function launchQueries(): QueryClient {
  const queryClient = createQueryClient();
  // After a failure the screen asks again, and shows why.
  queryClient.infiniteQuery(carSearchQuery(searchFromParams())).catch(noop);
  queryClient.query(citiesQuery).catch(noop);
  return queryClient;
}
