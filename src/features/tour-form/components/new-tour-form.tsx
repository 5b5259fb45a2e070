import { useLocales } from 'expo-localization';

import { useIsOffline } from '@/api/connectivity';
import { Button } from '@/components';
import { useCreateTour } from '@/features/tours/queries';

import { getNewTourValues, toTourInput } from '../form-values';
import { useTourDefaults } from '../queries';
import { useTourForm } from '../use-tour-form';
import { TourFormLayout } from './tour-form-layout';

export function NewTourForm({ clientId }: { clientId?: string }) {
  const isOffline = useIsOffline();
  const deviceCurrency = useLocales()[0].currencyCode ?? 'USD';
  const { data: defaults } = useTourDefaults();
  const createTour = useCreateTour({ isErrorHandled: true });

  const tourForm = useTourForm({
    initialValues: getNewTourValues({ defaults, clientId, deviceCurrency }),
    saveTour: (values, thumbnailId) =>
      createTour.mutateAsync({ ...toTourInput(values), thumbnailId }),
  });

  return (
    <TourFormLayout
      title="Add tour"
      tourForm={tourForm}
      footer={
        <Button
          label="Save tour"
          className="flex-1"
          disabled={isOffline}
          isLoading={tourForm.isSubmitting}
          onPress={() => tourForm.submitForm(() => tourForm.closeForm('Tour added'))}
        />
      }
    />
  );
}
