import { View } from 'react-native';

import { Avatar, Button, Card, DetailRow, Text } from '@/components';
import type { Tour } from '@/features/tours/types';
import { useAddTour } from '@/features/tours/use-add-tour';
import { formatShortDate } from '@/lib/dates';
import { formatTotals } from '@/lib/money';
import { formatNumber } from '@/lib/pluralize';
import { useToday } from '@/lib/use-today';

import { getYearlyTotals, summarizeClient } from '../client-summary';
import { openDialer, openEmail } from '../contact-links';
import type { Client } from '../queries';
import { useClientAccess } from '../use-client-access';

const NO_VALUE = '—';

export function ClientOverview({ client, tours }: { client: Client; tours: Tour[] }) {
  const { name, company, email, phone, notes } = client;
  const today = useToday();
  const { tourCount, nextExpiry } = summarizeClient(client, tours);

  return (
    <View className="gap-4">
      <View className="flex-row items-center gap-3.5">
        <Avatar name={name} size={64} />
        <View className="flex-1">
          <Text role="heading" preset="figure">
            {name}
          </Text>
          {company && <Text color="text-muted">{company}</Text>}
        </View>
      </View>
      <ContactActions client={client} />
      <Card className="flex-row flex-wrap gap-3">
        <Figure label="Tours" value={formatNumber(tourCount)} />
        <Figure
          label="Next expiry"
          value={nextExpiry ? formatShortDate(nextExpiry, today) : NO_VALUE}
        />
        <Figure label="Per year" value={formatTotals(getYearlyTotals(tours)) || NO_VALUE} />
      </Card>
      <View className="-mt-3">
        {email && <DetailRow label="E-mail" value={email} />}
        {phone && <DetailRow label="Phone" value={phone} />}
        {notes && <DetailRow label="Notes" value={notes} />}
      </View>
    </View>
  );
}

function ContactActions({ client: { id, email, phone } }: { client: Client }) {
  const addTour = useAddTour(id);
  const { canEdit } = useClientAccess();
  const buttonProps = { variant: 'secondary', size: 'compact', className: 'grow' } as const;
  return (
    <View className="flex-row flex-wrap gap-2">
      {email && (
        <Button
          {...buttonProps}
          icon="mail-outline"
          label="E-mail"
          onPress={() => openEmail(email)}
        />
      )}
      {phone && (
        <Button
          {...buttonProps}
          icon="call-outline"
          label="Call"
          onPress={() => openDialer(phone)}
        />
      )}
      <Button {...buttonProps} icon="add" label="Add tour" disabled={!canEdit} onPress={addTour} />
    </View>
  );
}

function Figure({ label, value }: { label: string; value: string }) {
  return (
    <View accessible className="max-w-full grow">
      <Text preset="caption" color="text-muted">
        {label}
      </Text>
      <Text preset="title">{value}</Text>
    </View>
  );
}
