import { useEffect } from 'react';
import { IoCheckmark, IoCloudUploadOutline } from 'react-icons/io5';
import type { ImportResult } from '../../api';
import { importStateItem } from '../../storage';
import { Button } from '../components/buttons';
import { ProgressBar, StatusPanel } from '../components/status-panel';
import { formatCount } from '../format-count';
import { clearCollectionAndClose, markSummarySeen } from '../queries';

export function ImportProgressView({ tourCount }: { tourCount: number }) {
  return (
    <StatusPanel
      icon={IoCloudUploadOutline}
      title={`Importing ${formatCount(tourCount, 'tour')}…`}
      message="This takes a few seconds, and carries on if you close the popup."
    >
      <ProgressBar label="Importing" />
    </StatusPanel>
  );
}

export function ImportSummaryView({ counts }: { counts: ImportResult['counts'] }) {
  useEffect(() => {
    void markSummarySeen();
  }, []);

  const skippedGroups = [
    { label: 'Already in your studio', count: counts.existing + counts.updated + counts.duplicate },
    { label: 'Over your plan’s limit', count: counts.overLimit },
    { label: 'Not a valid link', count: counts.invalid },
  ].filter((group) => group.count > 0);

  return (
    <StatusPanel
      icon={IoCheckmark}
      tone={counts.new > 0 ? 'success' : 'neutral'}
      title={counts.new > 0 ? `${formatCount(counts.new, 'tour')} imported` : 'Nothing was added'}
      message="New tours show “Needs term date” in the app."
      actions={
        <>
          <Button variant="secondary" onClick={() => importStateItem.removeValue()}>
            Back to list
          </Button>
          <Button onClick={clearCollectionAndClose}>Done</Button>
        </>
      }
    >
      {skippedGroups.length > 0 && (
        <dl className="card">
          {skippedGroups.map(({ label, count }) => (
            <div key={label} className="detail-row">
              <dt>{label}</dt>
              <dd>{formatCount(count)}</dd>
            </div>
          ))}
        </dl>
      )}
      {counts.new > 0 && (
        <section className="card next-step">
          <h2>Next: dates and clients</h2>
          <p className="secondary">
            On your phone, select many tours and edit them together, or import a spreadsheet that
            has their links.
          </p>
        </section>
      )}
    </StatusPanel>
  );
}
