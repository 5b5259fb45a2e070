import { useState } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import {
  ConfirmSheet,
  Notice,
  Pill,
  SectionHeader,
  SkeletonList,
  Text,
  TextButton,
} from '@/components';
import { getRecordedPrice } from '@/features/tours/price';
import { useRenewals, useUndoRenewals } from '@/features/tours/renewal-queries';
import type { Renewal, Tour } from '@/features/tours/types';
import { formatDate, formatShortDate, toCalendarDate } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { useToday } from '@/lib/use-today';

import { getRenewalStatusPill } from '../renewal-statuses';

function RenewalRow({ renewal }: { renewal: Renewal }) {
  const today = useToday();
  const price = getRecordedPrice(renewal);
  const renewedOn = `Renewed ${formatShortDate(toCalendarDate(renewal.createdAt), today)}`;

  return (
    <View accessible className="flex-row items-center gap-3 border-b border-divider py-3">
      <View className="flex-1 gap-0.5">
        <Text weight="medium">
          {formatDate(renewal.previousEnd)} to {formatDate(renewal.newEnd)}
        </Text>
        <Text preset="secondary" color="text-muted">
          {renewal.createdByName ? `${renewedOn} by ${renewal.createdByName}` : renewedOn}
        </Text>
      </View>
      <View className="items-end gap-1">
        {price && <Text weight="medium">{formatMoney(price)}</Text>}
        <Pill {...getRenewalStatusPill(renewal.invoiceStatus)} />
      </View>
    </View>
  );
}

function UndoRenewalButton({ renewal, disabled }: { renewal: Renewal; disabled: boolean }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const undoRenewals = useUndoRenewals();

  return (
    <>
      <TextButton
        label="Undo latest"
        aria-label="Undo the latest renewal"
        className="-my-2.5"
        disabled={disabled}
        isLoading={undoRenewals.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Undo the latest renewal?"
        message={`The term ends on ${formatDate(renewal.previousEnd)} again, with the invoice status it had before.`}
        confirmLabel="Undo renewal"
        onConfirm={() => {
          setIsConfirming(false);
          undoRenewals.mutate([renewal.id]);
        }}
      />
    </>
  );
}

export function RenewalHistory({ tour, disabled }: { tour: Tour; disabled: boolean }) {
  const { data: renewals, error, isPending, refetch } = useRenewals(tour.id);
  const latestRenewal = renewals?.[0];
  const isUndoable = latestRenewal !== undefined && latestRenewal.newEnd === tour.termEndDate;

  return (
    <View className="gap-1">
      <SectionHeader
        title="Renewals"
        action={isUndoable && <UndoRenewalButton renewal={latestRenewal} disabled={disabled} />}
      />
      {isPending && <SkeletonList rowCount={1} leading="none" />}
      {error && !renewals && (
        <Notice
          tone="neutral"
          message={getErrorMessage(error)}
          action={{ label: 'Retry', onPress: refetch }}
        />
      )}
      {renewals?.length === 0 && <Text color="text-muted">Not renewed yet.</Text>}
      {renewals?.map((renewal) => (
        <RenewalRow key={renewal.id} renewal={renewal} />
      ))}
    </View>
  );
}
