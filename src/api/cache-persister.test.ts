import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate, QueryClient } from '@tanstack/react-query';

import { buildTour, buildUnsettledRenewal } from '../../test/api/tour-factory';
import { cachePersister } from './cache-persister';

const MINUTE_MS = 60_000;
const TOURS = [buildTour()];

function persistTours(tours, { updatedAt = 1, state = {} } = {}) {
  const queryClient = new QueryClient();
  queryClient.setQueryData(['tours'], tours, { updatedAt });
  const clientState = dehydrate(queryClient);
  clientState.queries[0].state = { ...clientState.queries[0].state, ...state };
  return cachePersister.persistClient({ timestamp: 1, buster: 'user-1', clientState });
}

async function getRestoredState() {
  return (await cachePersister.restoreClient())?.clientState.queries[0].state;
}

describe('cachePersister', () => {
  it('stores 10,000 tours that each have an unsettled renewal', async () => {
    const tours = Array.from({ length: 10_000 }, () =>
      buildTour({ unsettledRenewals: [buildUnsettledRenewal()] }),
    );

    await persistTours(tours);

    expect((await getRestoredState())?.data.length).toBe(10_000);
  });

  it('writes nothing when a refetch returns the same data', async () => {
    await persistTours(TOURS);
    AsyncStorage.multiSet.mockClear();

    await persistTours(TOURS, { updatedAt: MINUTE_MS });

    expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
  });

  it('writes changed data', async () => {
    await persistTours(TOURS);

    await persistTours([]);

    expect((await getRestoredState()).data).toEqual([]);
  });

  it('updates the stored fetch time of unchanged data once it is outdated', async () => {
    await persistTours(TOURS);

    await persistTours(TOURS, { updatedAt: 10 * MINUTE_MS });

    expect((await getRestoredState()).dataUpdatedAt).toBe(10 * MINUTE_MS);
  });

  it('writes the same data again after the cache was removed', async () => {
    await persistTours(TOURS);
    await cachePersister.removeClient();

    await persistTours(TOURS);

    expect((await getRestoredState()).data).toEqual(TOURS);
  });

  it('restores a query whose last refetch failed without its error', async () => {
    await persistTours(TOURS, { state: { status: 'error', error: new Error('Timeout') } });

    expect(await getRestoredState()).toMatchObject({ status: 'success', error: null, data: TOURS });
  });
});
