import { useVirtualizer } from '@tanstack/react-virtual';
import { useRef } from 'react';
import type { ReviewRow } from '../../review';
import { CheckRow } from './check-row';

const ROW_HEIGHT = 58;
const OVERSCAN_ROW_COUNT = 8;

const STATUS_PILLS = {
  selected: null,
  unselected: null,
  existing: <span className="pill tone-neutral">Already added</span>,
  over_limit: <span className="pill tone-warning">Over the limit</span>,
};

interface TourListProps {
  rows: ReviewRow[];
  onToggle: (row: ReviewRow) => void;
}

export function TourList({ rows, onToggle }: TourListProps) {
  const scrollerRef = useRef<HTMLDivElement>(null);
  // eslint-disable-next-line react-hooks/incompatible-library -- the popup does not use React Compiler
  const virtualizer = useVirtualizer({
    count: rows.length,
    getScrollElement: () => scrollerRef.current,
    estimateSize: () => ROW_HEIGHT,
    overscan: OVERSCAN_ROW_COUNT,
  });

  return (
    <div ref={scrollerRef} className="scroller">
      <ul className="tour-list" aria-label="Tours" style={{ height: virtualizer.getTotalSize() }}>
        {virtualizer.getVirtualItems().map(({ index, start }) => {
          const row = rows[index];
          if (!row) return null;
          return (
            <li
              key={row.urlKey}
              aria-posinset={index + 1}
              aria-setsize={rows.length}
              style={{ top: start, height: ROW_HEIGHT }}
            >
              <CheckRow
                title={row.title ?? row.url.replace('https://', '')}
                description={row.hostName}
                tooltip={row.url}
                isChecked={row.status === 'selected'}
                disabled={row.status === 'existing' || row.status === 'over_limit'}
                trailing={STATUS_PILLS[row.status]}
                onToggle={() => onToggle(row)}
              />
            </li>
          );
        })}
      </ul>
    </div>
  );
}
