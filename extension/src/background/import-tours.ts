import { getErrorMessage, type ImportLink } from '../api';
import { importStateItem } from '../storage';
import { loadApi } from '../stored-api';

/** Runs here and reports through storage, so that closing the popup loses nothing. */
export async function importTours(links: ImportLink[]): Promise<void> {
  await importStateItem.setValue({ status: 'running', tourCount: links.length });
  try {
    const api = await loadApi();
    const { counts } = await api.importLinks(links);
    await importStateItem.setValue({ status: 'done', counts, isSeen: false });
  } catch (error) {
    await importStateItem.setValue({ status: 'failed', message: getErrorMessage(error) });
  }
}

/** A summary waits until the user has seen it once. After that the popup opens on the list. */
export async function dismissSeenSummary(): Promise<void> {
  const state = await importStateItem.getValue();
  if (state?.status === 'done' && state.isSeen) await importStateItem.removeValue();
}
