import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { ConfirmSheet, DetailRow, Notice, Text } from '@/components';
import { useRenewTours } from '@/features/tours/renewal-queries';
import type { Tour } from '@/features/tours/types';
import { formatDate } from '@/lib/dates';
import { formatCount } from '@/lib/pluralize';

const MAX_LISTED_TOURS = 20;

interface RenewToursSheetProps {
  tours: Tour[];
  isOpen: boolean;
  onClose: () => void;
  /** Called with the tours that cannot be renewed until they have a term length. */
  onEditTours: (tours: Tour[]) => void;
}

export function RenewToursSheet({ tours, isOpen, onClose, onEditTours }: RenewToursSheetProps) {
  const renewTours = useRenewTours({ isErrorHandled: true });
  const incompleteTours = tours.filter((tour) => tour.nextTermEndDate === null);
  const renewals = tours.flatMap(({ id, title, termEndDate, nextTermEndDate }) =>
    termEndDate && nextTermEndDate
      ? { tourId: id, title, previousEnd: termEndDate, newEnd: nextTermEndDate }
      : [],
  );

  function closeSheet() {
    renewTours.reset();
    onClose();
  }

  function confirmRenewals() {
    const items = renewals.map(({ tourId, previousEnd }) => ({ tourId, previousEnd }));
    renewTours.mutate(items, { onSuccess: closeSheet });
  }

  const missingLengthMessage = `${formatCount(incompleteTours.length, 'tour needs', 'tours need')} a term length first.`;

  if (renewals.length === 0) {
    return (
      <ConfirmSheet
        isOpen={isOpen}
        onClose={closeSheet}
        title="How long is the term?"
        message={missingLengthMessage}
        confirmLabel="Set term length"
        onConfirm={() => onEditTours(incompleteTours)}
      />
    );
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title="Mark renewed?"
      message="This sets the new end dates in Panokeep. Your host's own settings don't change."
      confirmLabel={`Renew ${formatCount(renewals.length, 'tour')}`}
      onConfirm={confirmRenewals}
      isLoading={renewTours.isPending}
      error={renewTours.error && getErrorMessage(renewTours.error)}
    >
      <View>
        {renewals.slice(0, MAX_LISTED_TOURS).map(({ tourId, title, newEnd }) => (
          <DetailRow key={tourId} label={title} value={formatDate(newEnd)} />
        ))}
      </View>
      {renewals.length > MAX_LISTED_TOURS && (
        <Text color="text-muted">
          And {formatCount(renewals.length - MAX_LISTED_TOURS, 'more tour')}
        </Text>
      )}
      {incompleteTours.length > 0 && (
        <Notice
          message={missingLengthMessage}
          action={{ label: 'Set length', onPress: () => onEditTours(incompleteTours) }}
        />
      )}
    </ConfirmSheet>
  );
}
