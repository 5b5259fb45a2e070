import { ScreenHeader, TextButton } from '@/components';
import { formatCount, formatNumber } from '@/lib/pluralize';

import type { Tour } from '../types';

interface SelectionHeaderProps {
  filterLabel?: string;
  shownTours: Tour[];
  selectedCount: number;
  onSelect: (tourIds: string[]) => void;
  onClose: () => void;
}

export function SelectionHeader(props: SelectionHeaderProps) {
  const { filterLabel, shownTours, selectedCount, onSelect, onClose } = props;
  const isAllSelected = selectedCount > 0 && selectedCount === shownTours.length;

  return (
    <ScreenHeader
      title={selectedCount === 0 ? 'Select tours' : `${formatNumber(selectedCount)} selected`}
      subtitle={`${filterLabel} • ${formatCount(shownTours.length, 'tour')}`}
      leading="close"
      onLeadingPress={onClose}
      actions={
        <TextButton
          label={isAllSelected ? 'Select none' : 'Select all'}
          disabled={shownTours.length === 0}
          onPress={() => onSelect(isAllSelected ? [] : shownTours.map((tour) => tour.id))}
        />
      }
    />
  );
}
