import { useMemo } from 'react';
import { IoLockClosedOutline, IoScanOutline, IoSearchOutline } from 'react-icons/io5';
import { isCollectionFull, listTours } from '../../collection';
import { importStateItem, linksItem } from '../../storage';
import { Button } from '../components/buttons';
import { ProgressBar, StatusPanel } from '../components/status-panel';
import { formatCount } from '../format-count';
import { usePageStatusQuery, useScrollMutation } from '../queries';
import { useStorageItem } from '../use-storage-item';
import { ImportProgressView, ImportSummaryView } from './import-views';
import { LoadingView } from './loading-view';
import { ReviewView } from './review-view';

interface CollectionViewProps {
  /** Null when the active tab cannot be scanned. */
  tabId: number | null;
  onShowOtherSites: () => void;
}

export function CollectionView({ tabId, onShowOtherSites }: CollectionViewProps) {
  const links = useStorageItem(linksItem);
  const importState = useStorageItem(importStateItem);
  const pageStatus = usePageStatusQuery(tabId);
  const { mutate: setScrolling } = useScrollMutation(tabId);
  const tours = useMemo(() => listTours(links ?? []), [links]);

  if (!links || importState === undefined || pageStatus.isPending) return <LoadingView />;
  if (importState?.status === 'running') return <ImportProgressView {...importState} />;
  if (importState?.status === 'done') return <ImportSummaryView counts={importState.counts} />;

  if (pageStatus.data?.isScrolling) {
    return (
      <StatusPanel
        icon={IoScanOutline}
        title={`${formatCount(tours.length, 'tour')} so far`}
        message="Scrolling through the page. This carries on if you close the popup."
        actions={
          <Button variant="secondary" onClick={() => setScrolling(false)}>
            Stop and review
          </Button>
        }
      >
        <ProgressBar label="Scanning" />
      </StatusPanel>
    );
  }

  if (tours.length > 0) {
    return (
      <ReviewView
        tours={tours}
        isCollectionFull={isCollectionFull(links)}
        importError={importState?.message ?? null}
        onScanMore={tabId === null ? null : () => setScrolling(true)}
      />
    );
  }

  if (tabId === null) {
    return (
      <StatusPanel
        icon={IoLockClosedOutline}
        tone="neutral"
        title="This page can’t be scanned"
        message="Your browser keeps extensions out of it. Open your host’s dashboard or your portfolio, then click the Panokeep icon again."
      />
    );
  }

  return (
    <StatusPanel
      icon={IoSearchOutline}
      title="No tours found yet"
      message="Open a page that lists your tours, such as your host’s dashboard or your portfolio."
      actions={<Button onClick={() => setScrolling(true)}>Scan more</Button>}
    >
      <Button variant="text" onClick={onShowOtherSites}>
        My tours are on another site
      </Button>
    </StatusPanel>
  );
}
