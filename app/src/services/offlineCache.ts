import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData, QueryClient } from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import { currentUserId, onUserChange } from './session';

/**
 * Spread into a query's options to keep its data for use offline. The storage is not encrypted,
 * so identity, income and contract data must never opt in.
 */
export const keptOffline = { meta: { keptOffline: true }, gcTime: Infinity };

export const SAVE_EVERY_MS = 1000;

/** Raise it when a kept record changes shape, so that no screen meets the old one. */
const FORMAT = 1;
const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;
/** Android cannot read back a value of over 2 MB. A kind is the first part of a query's key. */
const MAX_QUERIES_OF_A_KIND = 20;

type KeptQuery = DehydratedState['queries'][number];

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function withFirstPageOnly(data: unknown): unknown {
  if (!isPaged(data)) return data;
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

/** A refresh that failed does not make the data from before it any less worth keeping. */
function asLastLoaded(query: KeptQuery): KeptQuery {
  const data = withFirstPageOnly(query.state.data);
  const settled = { status: 'success', error: null, fetchFailureReason: null } as const;
  return { ...query, state: { ...query.state, ...settled, data } };
}

/** The newest, and always the plainest: the unfiltered list that a screen opens on. */
function worthKeeping(ofOneKind: KeptQuery[]): KeptQuery[] {
  const [plainest, ...others] = ofOneKind.sort((a, b) => a.queryHash.length - b.queryHash.length);
  others.sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  return plainest ? [plainest, ...others].slice(0, MAX_QUERIES_OF_A_KIND) : [];
}

function byKind(queries: KeptQuery[]): KeptQuery[][] {
  const kinds = new Set(queries.map(({ queryKey }) => queryKey[0]));
  return [...kinds].map(kind => queries.filter(({ queryKey }) => queryKey[0] === kind));
}

function serialize({ clientState, ...stamp }: PersistedClient): string {
  const queries = byKind(clientState.queries).flatMap(worthKeeping).map(asLastLoaded);
  return JSON.stringify({ ...stamp, clientState: { queries, mutations: [] } });
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'offline-cache',
  throttleTime: SAVE_EVERY_MS,
  serialize,
});

/** The copy is stamped with its owner, and one with another stamp is discarded unread. */
function optionsFor(queryClient: QueryClient): Parameters<typeof persistQueryClientSave>[0] {
  return {
    queryClient,
    persister,
    buster: `${FORMAT}:${currentUserId() ?? 'guest'}`,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: ({ meta, state }) => !!meta?.keptOffline && state.data !== undefined,
    },
  };
}

export async function restoreOfflineCache(queryClient: QueryClient): Promise<void> {
  // A damaged copy is removed before this rejects, and the app starts without it.
  await persistQueryClientRestore({
    ...optionsFor(queryClient),
    maxAge: MAX_AGE_MS,
    hydrateOptions: { defaultOptions: { queries: { gcTime: keptOffline.gcTime } } },
  }).catch(() => undefined);
}

/** The first save takes in what came before it, and supersedes one that is still waiting its turn. */
function startSaving(queryClient: QueryClient): () => void {
  void persistQueryClientSave(optionsFor(queryClient));
  return persistQueryClientSubscribe(optionsFor(queryClient));
}

/** Keeps the device's copy up to date, and empties both it and memory when the user leaves. */
export function maintainOfflineCache(queryClient: QueryClient): () => void {
  let stopSaving = startSaving(queryClient);
  const stopWatching = onUserChange(previousId => {
    stopSaving();
    if (previousId) {
      queryClient.getMutationCache().clear();
      // A reset keeps a query's initial data, so those that no screen still shows are dropped.
      void queryClient
        .resetQueries()
        .then(() =>
          queryClient.removeQueries({ predicate: query => query.getObserversCount() === 0 }),
        );
      void persister.removeClient();
    } else {
      void queryClient.invalidateQueries();
    }
    stopSaving = startSaving(queryClient);
  });
  return () => {
    stopWatching();
    stopSaving();
  };
}
