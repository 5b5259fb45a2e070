import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { PERSISTED_QUERY_OPTIONS } from '@/api/cache-persister';
import { isApiError } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { useApi } from '@/api/use-api';

export type PairedBrowser = Schemas['PairedBrowser'];

export interface PairingCode {
  code: string;
  /** By this device's clock. */
  expiresAtMs: number;
  /** The browsers that were paired before this code was issued. */
  previousBrowserIds: string[];
}

const PAIRED_BROWSERS_KEY = ['paired-browsers'];
const POLL_INTERVAL_MS = 3000;

/** Returns the browser that `userId` paired with `pairingCode`, once there is one. */
export function findNewBrowser(
  browsers: PairedBrowser[] | undefined,
  pairingCode: PairingCode,
  userId: string,
): PairedBrowser | undefined {
  return browsers?.find(
    (browser) => browser.userId === userId && !pairingCode.previousBrowserIds.includes(browser.id),
  );
}

/** Polls while `pairingCode` can still be used, so that the new browser appears by itself. */
export function usePairedBrowsers(pairingCode: PairingCode | undefined, userId: string) {
  const api = useApi();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: PAIRED_BROWSERS_KEY,
    queryFn: async ({ signal }) => (await api.get('/paired-browsers', { signal })).items,
    refetchInterval: ({ state }) =>
      pairingCode &&
      pairingCode.expiresAtMs > Date.now() &&
      !findNewBrowser(state.data, pairingCode, userId)
        ? POLL_INTERVAL_MS
        : false,
  });
}

export function useCreatePairingCode() {
  const api = useApi();
  return useMutation({
    async mutationFn(): Promise<PairingCode> {
      const { items: browsers } = await api.get('/paired-browsers');
      const { code, expiresInSeconds } = await api.post('/pairing-codes');
      return {
        code,
        expiresAtMs: Date.now() + expiresInSeconds * 1000,
        previousBrowserIds: browsers.map((browser) => browser.id),
      };
    },
  });
}

export function useRevokeBrowser() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    meta: { isErrorHandled: true },
    async mutationFn(id: string) {
      await api.delete('/paired-browsers/{id}', { path: { id } }).catch((error: unknown) => {
        // The extension has already disconnected itself.
        if (!isApiError(error, 404)) throw error;
      });
    },
    onSuccess: (_result, id) =>
      queryClient.setQueryData<PairedBrowser[]>(PAIRED_BROWSERS_KEY, (browsers) =>
        browsers?.filter((browser) => browser.id !== id),
      ),
  });
}
