import { useMemo } from 'react';
import type { CollectedTour } from '../../collection';
import { sendMessage } from '../../messaging';
import { createReview, toggleRow, type Review } from '../../review';
import { selectionItem } from '../../storage';
import { Button } from '../components/buttons';
import { Notice } from '../components/notice';
import { TourList } from '../components/tour-list';
import { formatCount } from '../format-count';
import { usePreviewQuery } from '../queries';
import { useStorageItem } from '../use-storage-item';
import { ErrorView } from './error-view';
import { LoadingView } from './loading-view';

interface ReviewViewProps {
  tours: CollectedTour[];
  isCollectionFull: boolean;
  importError: string | null;
  /** Null when the active tab cannot be scanned. */
  onScanMore: (() => void) | null;
}

export function ReviewView({ tours, isCollectionFull, importError, onScanMore }: ReviewViewProps) {
  const { data, error, refetch } = usePreviewQuery(tours);
  const selection = useStorageItem(selectionItem);
  const review = useMemo(
    () => data && selection && createReview(data.tours, data.preview, selection),
    [data, selection],
  );

  if (error) return <ErrorView error={error} onRetry={refetch} />;
  if (!review || !selection) return <LoadingView />;

  const { rows, selectedRows, newCount, remainingCapacity } = review;
  const hasSelection = selectedRows.length > 0;
  const isSelectable = newCount > 0 && remainingCapacity !== 0;

  function toggleAll() {
    void selectionItem.setValue({ isSelectedByDefault: !hasSelection, overridesByKey: {} });
  }

  function importSelectedTours() {
    const links = selectedRows.map(({ url, title }) => ({ url, title }));
    void sendMessage('importTours', links);
  }

  return (
    <>
      <main className="review">
        <div className="review-heading">
          <div className="text-stack">
            <h1>{formatCount(rows.length, 'tour')} found</h1>
            <span className="secondary">{describeCounts(review)}</span>
          </div>
          {isSelectable && (
            <Button variant="text" onClick={toggleAll}>
              {hasSelection ? 'Select none' : 'Select all'}
            </Button>
          )}
        </div>
        {importError && <Notice tone="danger">{importError} Importing again is safe.</Notice>}
        {remainingCapacity !== null && (
          <Notice tone="warning">{describeCapacity(remainingCapacity)}</Notice>
        )}
        {isCollectionFull && <Notice tone="warning">The list is full. Import these first.</Notice>}
        <TourList
          rows={rows}
          onToggle={(row) => selectionItem.setValue(toggleRow(selection, row))}
        />
      </main>
      <footer className="action-bar">
        <p className="caption action-hint">
          {onScanMore
            ? 'More pages? Open each one and Panokeep keeps collecting.'
            : 'This page can’t be scanned. These tours are from earlier pages.'}
        </p>
        {onScanMore && (
          <Button variant="secondary" onClick={onScanMore}>
            Scan more
          </Button>
        )}
        <Button disabled={!hasSelection} onClick={importSelectedTours}>
          {hasSelection
            ? `Import ${formatCount(selectedRows.length, 'tour')}`
            : 'Nothing to import'}
        </Button>
      </footer>
    </>
  );
}

function describeCounts({ newCount, existingCount }: Review): string {
  if (newCount === 0) return 'All already in your studio';
  const newText = `${formatCount(newCount)} new`;
  return existingCount === 0
    ? newText
    : `${newText} • ${formatCount(existingCount)} already in your studio`;
}

function describeCapacity(remainingCapacity: number): string {
  return remainingCapacity === 0
    ? 'Your plan is full. Upgrade in the Panokeep app to add more tours.'
    : `Your plan has room for ${formatCount(remainingCapacity, 'more tour')}. Choose which, or upgrade in the Panokeep app.`;
}
