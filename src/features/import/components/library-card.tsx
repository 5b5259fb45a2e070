import { View } from 'react-native';

import { useStudio } from '@/api/account';
import { Card, ProgressBar, Text } from '@/components';
import { formatCount } from '@/lib/pluralize';

export function LibraryCard() {
  const { tourCount, tourLimit } = useStudio().data;
  return (
    <Card variant="primary" className="gap-3">
      <View className="gap-1">
        <Text preset="title" color="surface">
          Bring your whole library
        </Text>
        <Text color="on-primary-muted">
          You check every tour before it is saved, and nothing that you already have is overwritten.
        </Text>
      </View>
      {tourLimit !== null && (
        <View className="gap-2">
          <ProgressBar value={Math.min(1, tourCount / tourLimit)} label="Tours used" isOnPrimary />
          <Text preset="secondary" color="on-primary-muted">
            {tourCount < tourLimit
              ? `Your plan has room for ${formatCount(tourLimit - tourCount, 'more tour')}.`
              : 'Your plan is full. A spreadsheet can still fill in the tours that you have.'}
          </Text>
        </View>
      )}
    </Card>
  );
}
