import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { View } from 'react-native';

import { useStudio } from '@/api/account';
import { useIsOffline } from '@/api/connectivity';
import {
  DiscardSheet,
  FieldGroup,
  FormSwitchRow,
  FormTextField,
  LockedNotice,
  OfflineBanner,
  ScreenHeader,
  ScrollScreen,
  SectionHeader,
  SegmentedControl,
} from '@/components';
import type { Tour } from '@/features/tours/types';

import { INVOICE_STATUS_OPTIONS } from '../options';
import type { TourForm } from '../use-tour-form';
import { LinkSection } from './link-section';
import { ReadOnlyNotice } from './read-only-notice';
import { TermSection } from './term-section';

interface TourFormLayoutProps {
  title: string;
  subtitle?: string;
  tourForm: TourForm;
  editedTour?: Tour;
  footer: ReactNode;
}

export function TourFormLayout({
  title,
  subtitle,
  tourForm: { form, lookup, guard },
  editedTour,
  footer,
}: TourFormLayoutProps) {
  const navigation = useNavigation();
  const { data: studio } = useStudio();
  const isOffline = useIsOffline();
  const isReadOnly = editedTour?.isReadOnly ?? false;
  const { control } = form;

  return (
    <ScrollScreen
      header={<ScreenHeader title={title} subtitle={subtitle} leading="close" />}
      footer={footer}
    >
      {isOffline && <OfflineBanner message="You can save once you are back online." />}
      {isReadOnly && <ReadOnlyNotice />}
      <LinkSection form={form} lookup={lookup} editedTour={editedTour} disabled={isReadOnly} />
      <TermSection form={form} disabled={isReadOnly} />
      {!studio.hasPaidFeatures && !isReadOnly && (
        <LockedNotice
          message="Free keeps the date. Pro reminds you before it."
          onSeePlans={() => navigation.navigate('Plans')}
        />
      )}
      <View className="gap-2">
        <SectionHeader title="Invoice" />
        <Controller
          control={control}
          name="invoiceStatus"
          render={({ field }) => (
            <SegmentedControl
              label="Invoice status"
              options={INVOICE_STATUS_OPTIONS}
              value={field.value}
              onChange={field.onChange}
              disabled={isReadOnly}
            />
          )}
        />
        <FormSwitchRow
          control={control}
          name="inGallery"
          label="Show in gallery"
          disabled={isReadOnly}
        />
      </View>
      <FieldGroup>
        <FormTextField
          control={control}
          name="notes"
          label="Notes"
          placeholder="Only your studio sees these"
          multiline
          disabled={isReadOnly}
        />
      </FieldGroup>
      <DiscardSheet guard={guard} />
    </ScrollScreen>
  );
}
