import type { ImportResult } from './api';
import type { CollectedTour } from './collection';

export interface Selection {
  /** Applies to every tour without an override, including those found later. */
  isSelectedByDefault: boolean;
  overridesByKey: Record<string, boolean>;
}

export const DEFAULT_SELECTION: Selection = { isSelectedByDefault: true, overridesByKey: {} };

type RowStatus = 'selected' | 'unselected' | 'existing' | 'over_limit';

export interface ReviewRow {
  urlKey: string;
  url: string;
  title?: string;
  hostName: string;
  status: RowStatus;
}

export interface Review {
  rows: ReviewRow[];
  selectedRows: ReviewRow[];
  newCount: number;
  existingCount: number;
  /** How many more tours the plan allows, or null when all the new ones fit. */
  remainingCapacity: number | null;
}

/** Combines the server's preview of `tours`, which has the same order, with the user's selection. */
export function createReview(
  tours: CollectedTour[],
  preview: Pick<ImportResult, 'rows' | 'counts'>,
  selection: Selection,
): Review {
  const remainingCapacity = preview.counts.overLimit > 0 ? preview.counts.new : null;
  const capacity = remainingCapacity ?? Infinity;
  const rows: ReviewRow[] = [];
  const selectedRows: ReviewRow[] = [];

  tours.forEach(({ urlKey, title }, index) => {
    const previewRow = preview.rows[index];
    if (!previewRow?.url) return;
    const { url, hostName, outcome } = previewRow;
    const isNew = outcome === 'new' || outcome === 'over_limit';
    const isRequested =
      selection.overridesByKey[urlKey] ?? (selection.isSelectedByDefault && outcome === 'new');
    const row: ReviewRow = { urlKey, url, title, hostName: hostName ?? '', status: 'existing' };
    if (isNew)
      row.status = isRequested && selectedRows.length < capacity ? 'selected' : 'unselected';
    if (row.status === 'selected') selectedRows.push(row);
    rows.push(row);
  });

  // Deselecting one tour frees its capacity for any other.
  if (selectedRows.length === capacity) {
    for (const row of rows) if (row.status === 'unselected') row.status = 'over_limit';
  }

  const existingCount = rows.filter((row) => row.status === 'existing').length;
  const newCount = rows.length - existingCount;
  return { rows, selectedRows, newCount, existingCount, remainingCapacity };
}

export function toggleRow(selection: Selection, row: ReviewRow): Selection {
  const overridesByKey = { ...selection.overridesByKey, [row.urlKey]: row.status !== 'selected' };
  return { ...selection, overridesByKey };
}
