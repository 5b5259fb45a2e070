import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Avatar, Icon, Pill, Text, Touchable } from '@/components';
import { type AttentionContext, getDaysLeft, getExpiryState } from '@/features/tours/attention';
import { useAttentionContext } from '@/features/tours/use-attention-context';
import { type CalendarDate, formatShortDate } from '@/lib/dates';
import { formatCount } from '@/lib/pluralize';

import type { ClientSummary } from '../client-summary';

function getExpiryPill(nextExpiry: CalendarDate | null, context: AttentionContext) {
  const daysLeft = getDaysLeft(nextExpiry, context.today);
  const expiryState = getExpiryState(daysLeft);
  if (!context.hasPaidFeatures || daysLeft === null || expiryState === 'ok') return null;
  if (expiryState === 'expired') return { label: 'Expired', tone: 'danger' } as const;
  return {
    label: daysLeft === 0 ? 'Today' : formatCount(daysLeft, 'day'),
    tone: 'warning',
  } as const;
}

export function ClientRow({ client, tourCount, nextExpiry }: ClientSummary) {
  const navigation = useNavigation();
  const context = useAttentionContext();
  const pill = getExpiryPill(nextExpiry, context);
  const tourLabel = tourCount === 0 ? 'No tours' : formatCount(tourCount, 'tour');
  const description = nextExpiry
    ? `${tourLabel} • next expiry ${formatShortDate(nextExpiry, context.today)}`
    : tourLabel;

  return (
    <Touchable
      aria-label={[client.name, description, pill?.label].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('ClientDetail', { clientId: client.id })}
      className="flex-row items-center gap-3 border-b border-divider py-3"
    >
      <Avatar name={client.name} />
      <View className="flex-1">
        <Text preset="rowTitle" numberOfLines={2}>
          {client.name}
        </Text>
        <Text preset="secondary" color="text-muted">
          {description}
        </Text>
      </View>
      <View className="flex-row items-center gap-1.5">
        {pill && <Pill {...pill} />}
        <Icon name="chevron-forward" size={18} color="text-muted" />
      </View>
    </Touchable>
  );
}
