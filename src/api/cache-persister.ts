import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistedClient, Persister } from '@tanstack/react-query-persist-client';

import { chunkedStorage } from './chunked-storage';

// The offline banner shows the stored fetch time.
const MAX_FETCH_TIME_LAG_MS = 5 * 60_000;

/** Spread into the options of a query that must be readable after an offline cold start. */
export const PERSISTED_QUERY_OPTIONS = { gcTime: Infinity, meta: { isPersisted: true } };

// A query whose last refetch failed still holds data. Its Error would not survive JSON.
function serializeClient(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  }));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

function hasChanged(previousClient: PersistedClient, client: PersistedClient): boolean {
  const previousQueries = previousClient.clientState.queries;
  const { queries } = client.clientState;
  if (previousClient.buster !== client.buster) return true;
  if (previousQueries.length !== queries.length) return true;

  // Structural sharing keeps the reference of `data` when a refetch returns equal values.
  return queries.some(({ state }, index) => {
    const previousState = previousQueries[index]?.state;
    return (
      !previousState ||
      previousState.data !== state.data ||
      state.dataUpdatedAt - previousState.dataUpdatedAt > MAX_FETCH_TIME_LAG_MS
    );
  });
}

// A write that fails, as on a full store, is dropped: the app then runs from memory.
const storagePersister = createAsyncStoragePersister({
  storage: chunkedStorage,
  key: 'query-cache',
  serialize: serializeClient,
});

let lastPersistedClient: PersistedClient | null = null;

/**
 * React Query persists on every event of any query or mutation, such as a link lookup while the
 * user types. A large library is several megabytes of JSON, so unchanged data is not written again.
 */
export const cachePersister: Persister = {
  async persistClient(client) {
    if (lastPersistedClient && !hasChanged(lastPersistedClient, client)) return;
    lastPersistedClient = client;
    await storagePersister.persistClient(client);
  },
  restoreClient: storagePersister.restoreClient,
  removeClient() {
    lastPersistedClient = null;
    return storagePersister.removeClient();
  },
};
