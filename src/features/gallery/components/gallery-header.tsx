import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useStudio } from '@/api/account';
import { useIsOffline } from '@/api/connectivity';
import { showError } from '@/api/show-error';
import { useCanEditStudio } from '@/api/use-can-edit-studio';
import { IconButton, OfflineBanner, SectionHeader, TabHeader, TextButton } from '@/components';
import { DowngradeNotice } from '@/features/plans/components/downgrade-notice';
import type { Tour } from '@/features/tours/types';
import { formatCount, formatNumber } from '@/lib/pluralize';
import { useServices } from '@/services/services';

import type { Gallery } from '../queries';
import { AccentPicker } from './accent-picker';
import { GalleryPreview } from './gallery-preview';
import { HeadlineField } from './headline-field';
import { OfflineToursNotice } from './offline-tours-notice';
import { PublishSwitch } from './publish-switch';

interface GalleryHeaderProps {
  gallery: Gallery;
  shownTours: Tour[];
  activeTourCount: number;
  onRetry: () => void;
}

export function GalleryHeader({
  gallery,
  shownTours,
  activeTourCount,
  onRetry,
}: GalleryHeaderProps) {
  const navigation = useNavigation();
  const { shareText } = useServices();
  const studio = useStudio().data;
  const isOffline = useIsOffline();
  const canEdit = useCanEditStudio();

  function shareGallery() {
    shareText({ title: studio.name, message: studio.galleryUrl }).catch(showError);
  }

  return (
    <View className="gap-3">
      <TabHeader
        title="Gallery"
        subtitle={`${formatNumber(shownTours.length)} of ${formatCount(activeTourCount, 'tour')} shown`}
        actions={
          gallery.galleryPublished && (
            <IconButton icon="share-outline" label="Share gallery" onPress={shareGallery} />
          )
        }
      />
      {isOffline && <OfflineBanner onRetry={onRetry} />}
      {studio.isReadOnly && <DowngradeNotice />}
      <OfflineToursNotice shownTours={shownTours} />
      <GalleryPreview gallery={gallery} shownTours={shownTours} />
      <PublishSwitch gallery={gallery} disabled={!canEdit} />
      <HeadlineField gallery={gallery} disabled={!canEdit} />
      <AccentPicker gallery={gallery} disabled={!canEdit} />
      {shownTours.length > 0 && (
        <SectionHeader
          title="Tours shown"
          action={
            <TextButton
              label="Choose tours"
              disabled={!canEdit}
              onPress={() => navigation.navigate('GalleryTours')}
            />
          }
        />
      )}
    </View>
  );
}
