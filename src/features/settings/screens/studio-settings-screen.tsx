import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { useMe, useStudio } from '@/api/account';
import { useIsOffline } from '@/api/connectivity';
import { showFormError } from '@/api/show-error';
import { useCanEditStudio } from '@/api/use-can-edit-studio';
import {
  Button,
  DiscardSheet,
  Notice,
  OfflineBanner,
  playHaptic,
  ScreenHeader,
  ScrollScreen,
  showToast,
  Text,
  useDiscardGuard,
} from '@/components';
import { StudioFields } from '@/features/auth/components/studio-fields';
import { studioFormSchema } from '@/features/auth/studio-form';
import { DowngradeNotice } from '@/features/plans/components/downgrade-notice';

import { TimeZoneField } from '../components/time-zone-field';
import { useUpdateStudio } from '../queries';

export function StudioSettingsScreen() {
  const navigation = useNavigation();
  const studio = useStudio().data;
  const isOwner = useMe().data.role === 'owner';
  const isOffline = useIsOffline();
  const canEdit = useCanEditStudio();
  const updateStudio = useUpdateStudio();
  const form = useForm({
    resolver: zodResolver(studioFormSchema),
    defaultValues: { name: studio.name, slug: studio.slug },
  });
  const slug = useWatch({ control: form.control, name: 'slug' });
  const [chosenTimeZone, setChosenTimeZone] = useState<string>();

  const timeZone = chosenTimeZone ?? studio.timeZone;
  const isRenamed = form.formState.isDirty;
  const isChanged = isRenamed || timeZone !== studio.timeZone;
  const guard = useDiscardGuard(isChanged);

  function finishSave() {
    playHaptic();
    showToast('Studio saved');
    guard.allowLeave();
    navigation.goBack();
  }

  const submitForm = form.handleSubmit((values) =>
    updateStudio.mutate(
      { ...(isRenamed && values), timeZone: chosenTimeZone },
      { onSuccess: finishSave, onError: (error) => showFormError(error, form) },
    ),
  );

  return (
    <ScrollScreen
      header={<ScreenHeader title="Studio" subtitle="Name, address and time zone" />}
      footer={
        <Button
          label="Save"
          className="flex-1"
          disabled={!canEdit || !isChanged}
          isLoading={updateStudio.isPending}
          onPress={submitForm}
        />
      }
      contentClassName="gap-4 pt-2"
    >
      {isOffline && <OfflineBanner />}
      {studio.isReadOnly && <DowngradeNotice />}
      {!isOwner && (
        <Notice tone="neutral" message="Only the studio’s owner can change its name and address." />
      )}
      <StudioFields form={form} currentSlug={studio.slug} disabled={!canEdit || !isOwner} />
      {slug !== studio.slug && (
        <Notice
          icon="unlink-outline"
          title="Old links will stop working"
          message={`Once you save, links and QR codes that end in /g/${studio.slug} no longer lead to your gallery, and anyone can take that address.`}
        />
      )}
      <View className="gap-2.5">
        <TimeZoneField value={timeZone} onChange={setChosenTimeZone} disabled={!canEdit} />
        <Text preset="secondary" color="text-muted">
          Renewal reminders go out from 9:00 AM in this time zone.
        </Text>
      </View>
      <DiscardSheet guard={guard} />
    </ScrollScreen>
  );
}
