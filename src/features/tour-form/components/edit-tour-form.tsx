import { useMemo } from 'react';

import { useIsOffline } from '@/api/connectivity';
import { Button } from '@/components';
import { useTours, useUpdateTour } from '@/features/tours/queries';
import type { Tour } from '@/features/tours/types';
import { useAttentionContext } from '@/features/tours/use-attention-context';
import { formatCount, pluralize } from '@/lib/pluralize';

import { getTourChanges, getTourValues } from '../form-values';
import { getNextUndatedTours } from '../undated-tours';
import { useTourForm } from '../use-tour-form';
import { TourFormLayout } from './tour-form-layout';

interface EditTourFormProps {
  tour: Tour;
  onEditTour: (tourId: string) => void;
}

function describeUndatedTours(tourCount: number): string {
  return `${formatCount(tourCount, 'other tour')} ${pluralize(tourCount, 'needs', 'need')} a term date`;
}

export function EditTourForm({ tour, onEditTour }: EditTourFormProps) {
  const isOffline = useIsOffline();
  const context = useAttentionContext();
  const { data: tours } = useTours();
  const updateTour = useUpdateTour({ isErrorHandled: true });
  const undatedTours = useMemo(
    () => getNextUndatedTours(tours ?? [], tour.id, context),
    [tours, tour.id, context],
  );
  const [nextTour] = undatedTours;

  const initialValues = getTourValues(tour);
  const tourForm = useTourForm({
    initialValues,
    editedTour: tour,
    saveTour: (values, thumbnailId) =>
      updateTour.mutateAsync({
        tourId: tour.id,
        changes: { ...getTourChanges(initialValues, values), thumbnailId },
      }),
  });

  const saveState = { disabled: isOffline || tour.isReadOnly, isLoading: tourForm.isSubmitting };
  const isSaveAndNextPrimary = nextTour !== undefined && tour.termEndDate === null;

  return (
    <TourFormLayout
      title="Edit tour"
      subtitle={nextTour && describeUndatedTours(undatedTours.length)}
      tourForm={tourForm}
      editedTour={tour}
      footer={
        <>
          <Button
            {...saveState}
            label="Save tour"
            variant={isSaveAndNextPrimary ? 'secondary' : 'primary'}
            className="flex-auto"
            onPress={() => tourForm.submitForm(() => tourForm.closeForm('Changes saved'))}
          />
          {nextTour && (
            <Button
              {...saveState}
              label="Save and next"
              variant={isSaveAndNextPrimary ? 'primary' : 'secondary'}
              className="flex-auto"
              onPress={() => tourForm.submitForm(() => onEditTour(nextTour.id))}
            />
          )}
        </>
      }
    />
  );
}
