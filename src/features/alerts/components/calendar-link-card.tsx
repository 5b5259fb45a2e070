import { Platform, View } from 'react-native';

import { showError } from '@/api/show-error';
import { Button, Card, copyText, IconButton, openLink, Text } from '@/components';
import { useServices } from '@/services/services';

export function CalendarLinkCard({ url }: { url: string }) {
  const { shareText } = useServices();
  // Android's calendar apps do not subscribe to webcal links.
  const canSubscribe = Platform.OS !== 'android';

  const openSubscription = () =>
    openLink(
      url.replace(/^https?:/, 'webcal:'),
      'No calendar app opened the link. Copy it instead.',
    );

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text preset="caption" color="text-muted">
            Your private link
          </Text>
          <Text selectable numberOfLines={1} ellipsizeMode="middle">
            {url}
          </Text>
        </View>
        <IconButton
          icon="share-outline"
          label="Share link"
          onPress={() => shareText({ message: url }).catch(showError)}
        />
      </View>
      {canSubscribe && (
        <Button label="Add to calendar" icon="calendar-outline" onPress={openSubscription} />
      )}
      <Button
        label="Copy link"
        icon="copy-outline"
        variant={canSubscribe ? 'secondary' : 'primary'}
        onPress={() => copyText(url, 'Link copied')}
      />
    </Card>
  );
}
