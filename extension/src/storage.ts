import { storage } from 'wxt/utils/storage';
import type { ImportResult } from './api';
import type { CollectedLink } from './collection';
import type { HostFilter } from './links';
import { DEFAULT_SELECTION, type Selection } from './review';

type ImportState =
  | { status: 'running'; tourCount: number }
  | { status: 'done'; counts: ImportResult['counts']; isSeen: boolean }
  | { status: 'failed'; message: string };

export const serverUrlItem = storage.defineItem<string>('local:serverUrl', {
  fallback: import.meta.env.WXT_SERVER_URL ?? '',
});
export const tokenItem = storage.defineItem<string>('local:token');

// Session storage outlives the popup and the background worker, and is never written to disk.
export const linksItem = storage.defineItem<CollectedLink[]>('session:links', { fallback: [] });
export const hostFilterItem = storage.defineItem<HostFilter>('session:hostFilter', {
  fallback: { platformDomains: [], pickedHostnames: [] },
});
export const tabIdsItem = storage.defineItem<number[]>('session:tabIds', { fallback: [] });
export const selectionItem = storage.defineItem<Selection>('session:selection', {
  fallback: DEFAULT_SELECTION,
});
export const importStateItem = storage.defineItem<ImportState>('session:importState');
