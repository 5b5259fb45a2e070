import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

import { chunkedStorage } from './chunked-storage';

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

/** A write that fails, as on a full store, is dropped: the app then runs from memory. */
export const cachePersister = createAsyncStoragePersister({
  storage: chunkedStorage,
  key: 'query-cache',
  serialize: serializeClient,
});
