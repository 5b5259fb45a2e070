import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { browser } from 'wxt/browser';
import { createApi } from '../api';
import type { CollectedTour } from '../collection';
import { sendMessage } from '../messaging';
import { importStateItem, serverUrlItem, tokenItem } from '../storage';
import { loadApi } from '../stored-api';
import { getBrowserName } from './browser-name';
import { useDebouncedValue } from './use-debounced-value';

const PAGE_STATUS_INTERVAL_MS = 500;
/** Keeps a page that is still loading rows within the server's rate limit for previews. */
const PREVIEW_DELAY_MS = 500;

export function usePairMutation() {
  return useMutation({
    async mutationFn({ serverUrl, code }: { serverUrl: string; code: string }) {
      const api = createApi({ serverUrl, token: null });
      const { token } = await api.pair(code, getBrowserName(navigator.userAgent));
      await serverUrlItem.setValue(serverUrl);
      await tokenItem.setValue(token);
    },
  });
}

export async function forgetPairing(): Promise<void> {
  await sendMessage('clearCollection');
  await tokenItem.removeValue();
}

export function useDisconnectMutation() {
  return useMutation({
    async mutationFn() {
      await (await loadApi()).disconnect();
      await forgetPairing();
    },
  });
}

/** Fetches the host list and collects the active tab. `tabId` is null if the browser refuses. */
export function useScanQuery() {
  return useQuery({
    queryKey: ['scan'],
    async queryFn() {
      const { studioName, platformDomains } = await (await loadApi()).getSettings();
      const [tab] = await browser.tabs.query({ active: true, currentWindow: true });
      const tabId = tab?.id;
      const isCollected =
        tabId !== undefined && (await sendMessage('collectTab', { tabId, platformDomains }));
      return { studioName, tabId: isCollected ? tabId : null };
    },
  });
}

export function usePageStatusQuery(tabId: number | null) {
  return useQuery({
    queryKey: ['page-status', tabId],
    // Between two pages the tab has no collector to answer.
    queryFn: () =>
      tabId === null ? null : sendMessage('getPageStatus', undefined, tabId).catch(() => null),
    refetchInterval: PAGE_STATUS_INTERVAL_MS,
  });
}

export function useScrollMutation(tabId: number | null) {
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(isScrolling: boolean) {
      if (tabId !== null) await sendMessage('setScrolling', isScrolling, tabId);
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['page-status'] }),
  });
}

/** Returns the tours with their preview, since the two are matched by index. */
export function usePreviewQuery(latestTours: CollectedTour[]) {
  const tours = useDebouncedValue(latestTours, PREVIEW_DELAY_MS);
  const toursKey = useMemo(() => JSON.stringify(tours), [tours]);
  return useQuery({
    queryKey: ['preview', toursKey],
    async queryFn() {
      const links = tours.map(({ url, title }) => ({ url, title }));
      return { tours, preview: await (await loadApi()).previewImport(links) };
    },
    placeholderData: keepPreviousData,
  });
}

export async function markSummarySeen(): Promise<void> {
  const state = await importStateItem.getValue();
  if (state?.status === 'done') await importStateItem.setValue({ ...state, isSeen: true });
}

export async function clearCollectionAndClose(): Promise<void> {
  await sendMessage('clearCollection');
  window.close();
}
