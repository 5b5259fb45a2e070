import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useIsOffline } from '@/api/connectivity';
import { showFormError } from '@/api/show-error';
import { Button, playHaptic } from '@/components';

import { GallerySample } from '../components/gallery-sample';
import { OnboardingLayout } from '../components/onboarding-layout';
import { StudioFields } from '../components/studio-fields';
import { useCreateStudio } from '../queries';
import { studioFormSchema } from '../studio-form';

export function StudioSetupScreen({ notices }: { notices: ReactNode }) {
  const isOffline = useIsOffline();
  const createStudio = useCreateStudio();
  const form = useForm({
    resolver: zodResolver(studioFormSchema),
    defaultValues: { name: '', slug: '' },
  });
  const name = useWatch({ control: form.control, name: 'name' });

  const submitForm = form.handleSubmit((values) =>
    createStudio.mutate(values, {
      onSuccess: playHaptic,
      onError: (error) => showFormError(error, form),
    }),
  );

  return (
    <OnboardingLayout
      title="Name your studio"
      subtitle="Clients see this on your public gallery. You can change both later."
      footer={
        <Button
          label="Create studio"
          className="flex-1"
          disabled={isOffline}
          isLoading={createStudio.isPending}
          onPress={submitForm}
        />
      }
    >
      {notices}
      <StudioFields form={form} />
      <GallerySample caption="Your gallery" studioName={name.trim() || 'Your studio'} />
    </OnboardingLayout>
  );
}
