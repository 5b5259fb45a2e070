import { View } from 'react-native';

import { Card, Text } from '@/components';
import { getAttention } from '@/features/tours/attention';
import { getRenewalPrice } from '@/features/tours/price';
import type { Tour } from '@/features/tours/types';
import { useAttentionContext } from '@/features/tours/use-attention-context';
import { formatDate } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { formatCount } from '@/lib/pluralize';

import { CountdownRing } from './countdown-ring';

function TermRow({ label, value }: { label: string; value: string | null }) {
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-2">
      <Text color="text-muted">{label}</Text>
      <Text weight={value ? 'medium' : 'regular'} color={value ? 'text' : 'text-muted'}>
        {value ?? 'Not set'}
      </Text>
    </View>
  );
}

export function TermCard({ tour }: { tour: Tour }) {
  const { daysLeft, isMonitored } = getAttention(tour, useAttentionContext());
  const { termEndDate, termMonths } = tour;
  const price = getRenewalPrice(tour);

  return (
    <Card className="flex-row items-center gap-4">
      {isMonitored && daysLeft !== null && (
        <CountdownRing daysLeft={daysLeft} termMonths={termMonths} />
      )}
      <View className="flex-1 gap-2">
        <TermRow label="Term ends" value={termEndDate && formatDate(termEndDate)} />
        <TermRow
          label="Term length"
          value={termMonths === null ? null : formatCount(termMonths, 'month')}
        />
        <TermRow label="Renewal price" value={price && formatMoney(price)} />
      </View>
    </Card>
  );
}
