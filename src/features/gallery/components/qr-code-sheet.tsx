import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { useStudio } from '@/api/account';
import { getErrorMessage } from '@/api/errors';
import { Button, ErrorState, Notice, Sheet, Skeleton, Text } from '@/components';

import { useGalleryQrCode } from '../queries';

const QR_CODE_SIZE = 248;

interface QrCodeSheetProps {
  isPublished: boolean;
  isOpen: boolean;
  onClose: () => void;
}

export function QrCodeSheet({ isPublished, isOpen, onClose }: QrCodeSheetProps) {
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Scan to see the gallery"
      footer={<Button label="Done" variant="secondary" onPress={onClose} />}
    >
      {!isPublished && <Notice message="This code works once the gallery is published." />}
      <QrCode />
    </Sheet>
  );
}

function QrCode() {
  const { galleryUrl } = useStudio().data;
  const { data: qrCode, error, refetch } = useGalleryQrCode();
  if (!qrCode && error) return <ErrorState message={getErrorMessage(error)} onRetry={refetch} />;

  return (
    <View className="items-center gap-1">
      {qrCode ? (
        <View accessible role="img" aria-label="QR code of the gallery's address">
          <SvgXml xml={qrCode.svg} width={QR_CODE_SIZE} height={QR_CODE_SIZE} />
        </View>
      ) : (
        <Skeleton width={QR_CODE_SIZE} height={QR_CODE_SIZE} />
      )}
      <Text color="text-muted" className="text-center">
        {galleryUrl}
      </Text>
    </View>
  );
}
