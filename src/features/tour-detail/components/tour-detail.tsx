import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';

import { useIsOffline } from '@/api/connectivity';
import {
  IconButton,
  MenuSheet,
  Notice,
  OfflineBanner,
  SectionHeader,
  SettingsRow,
  Text,
  type Action,
  type MenuItem,
} from '@/components';
import { HealthSection } from '@/features/health/components/health-section';
import { ReadOnlyNotice } from '@/features/tour-form/components/read-only-notice';
import type { Tour } from '@/features/tours/types';

import { useTourActions } from '../use-tour-actions';
import { ArchiveSheet } from './archive-sheet';
import { DeleteSheet } from './delete-sheet';
import { DetailFooter } from './detail-footer';
import { DetailsSection } from './details-section';
import { HeroLayout } from './hero-layout';
import { InvoiceSection } from './invoice-section';
import { RenewSheet } from './renew-sheet';
import { RenewalHistory } from './renewal-history';
import { TermCard } from './term-card';
import { TourHeading } from './tour-heading';

type SheetName = 'menu' | 'renew' | 'archive' | 'delete';

export function TourDetail({ tour }: { tour: Tour }) {
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const actions = useTourActions(tour);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  // Fixed when the sheet opens, so that a teammate's renewal conflicts instead of being repeated.
  const [tourToRenew, setTourToRenew] = useState(tour);
  const isEditDisabled = isOffline || tour.isReadOnly;

  const closeSheet = () => setOpenSheet(null);
  const refetchScreen = () => queryClient.refetchQueries({ type: 'active' });

  const restoreAction: MenuItem = {
    icon: 'arrow-undo-outline',
    label: 'Restore tour',
    onPress: actions.restoreTour,
  };
  const archiveAction: MenuItem = {
    icon: 'archive-outline',
    label: 'Not renewing',
    description: 'Archive it and keep its history',
    onPress: () => setOpenSheet('archive'),
  };
  const menuItems: MenuItem[] = [
    { ...(tour.isArchived ? restoreAction : archiveAction), disabled: isEditDisabled },
    {
      icon: 'trash-outline',
      label: 'Delete tour',
      isDestructive: true,
      disabled: isOffline,
      onPress: () => setOpenSheet('delete'),
    },
  ];

  function openRenewSheet() {
    setTourToRenew(tour);
    setOpenSheet('renew');
  }

  function getMainAction(): Action {
    if (tour.isArchived) return { ...restoreAction, label: 'Restore' };
    if (tour.termEndDate === null) {
      return { icon: 'calendar-outline', label: 'Set term date', onPress: actions.editTour };
    }
    return { icon: 'refresh-outline', label: 'Mark renewed', onPress: openRenewSheet };
  }

  return (
    <HeroLayout
      title={tour.title}
      imageUrl={tour.thumbnailUrl}
      onRefresh={refetchScreen}
      actions={
        <>
          <IconButton
            icon="share-outline"
            label="Share tour"
            variant="surface"
            onPress={actions.shareTour}
          />
          <IconButton
            icon="create-outline"
            label="Edit tour"
            variant="surface"
            disabled={isEditDisabled}
            onPress={actions.editTour}
          />
          <IconButton
            icon="ellipsis-horizontal"
            label="More actions"
            variant="surface"
            onPress={() => setOpenSheet('menu')}
          />
        </>
      }
      footer={
        <DetailFooter
          mainAction={{
            ...getMainAction(),
            disabled: isEditDisabled,
            isLoading: actions.isUpdating,
          }}
          onOpenTour={actions.openTour}
        />
      }
    >
      <View className="gap-3.5">
        <TourHeading tour={tour} />
        {isOffline && <OfflineBanner onRetry={refetchScreen} />}
        {tour.isReadOnly && <ReadOnlyNotice />}
        {tour.isArchived && (
          <Notice
            tone="neutral"
            icon="archive-outline"
            message="Not renewing. This tour is left out of your gallery, reminders, checks and forecast."
          />
        )}
        <TermCard tour={tour} />
      </View>
      <InvoiceSection tour={tour} disabled={isEditDisabled} />
      <HealthSection tour={tour} />
      <RenewalHistory tour={tour} disabled={isEditDisabled} />
      {tour.notes !== null && (
        <View className="gap-1">
          <SectionHeader title="Notes" />
          <Text selectable>{tour.notes}</Text>
        </View>
      )}
      <DetailsSection tour={tour} />
      <View className="-mt-2">
        {menuItems.map((item) => (
          <SettingsRow key={item.label} {...item} hasChevron={false} />
        ))}
      </View>

      <MenuSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={tour.title}
        items={menuItems}
      />
      <RenewSheet tour={tourToRenew} isOpen={openSheet === 'renew'} onClose={closeSheet} />
      <ArchiveSheet
        tour={tour}
        isOpen={openSheet === 'archive'}
        onClose={closeSheet}
        onConfirm={() => {
          closeSheet();
          actions.archiveTour();
        }}
      />
      <DeleteSheet
        tour={tour}
        isOpen={openSheet === 'delete'}
        onClose={closeSheet}
        onConfirm={() => {
          closeSheet();
          actions.deleteTour();
        }}
      />
    </HeroLayout>
  );
}
