import { useState } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { ConfirmSheet, Notice, SectionHeader, SkeletonList, Text, TextButton } from '@/components';
import { useRenewals, useUndoRenewals } from '@/features/tours/renewal-queries';
import type { Renewal, Tour } from '@/features/tours/types';
import { formatDate } from '@/lib/dates';

import { RenewalRow } from './renewal-row';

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
        message={`The term ends on ${formatDate(renewal.previousEnd)} again. An invoice or payment that you recorded since then is kept.`}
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
        <RenewalRow key={renewal.id} renewal={renewal} disabled={disabled} />
      ))}
    </View>
  );
}
