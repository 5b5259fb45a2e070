import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';

import { getErrorMessage, getFieldErrorMessage } from '@/api/errors';
import {
  Button,
  FieldGroup,
  FieldMessage,
  Icon,
  Notice,
  SectionHeader,
  SegmentedControl,
  Sheet,
  Text,
} from '@/components';
import { TermLengthField } from '@/features/tour-form/components/term-length-field';
import { getRenewalPrice } from '@/features/tours/price';
import { useRenewTour } from '@/features/tours/renewal-queries';
import { invalidateTours } from '@/features/tours/tour-cache';
import type { InvoiceStatus, Tour } from '@/features/tours/types';
import { formatDate, type CalendarDate } from '@/lib/dates';
import { formatMoney } from '@/lib/money';

import { getRenewedEndDate } from '../renewal-preview';
import { RENEWAL_STATUS_OPTIONS } from '../renewal-statuses';

interface DateChangeProps {
  previousEnd: CalendarDate;
  newEnd: CalendarDate | null;
}

function DateChange({ previousEnd, newEnd }: DateChangeProps) {
  return (
    <View className="flex-row items-center gap-3 rounded-card bg-primary p-4">
      <View accessible className="flex-auto gap-0.5">
        <Text preset="caption" color="on-primary-muted">
          Current end
        </Text>
        <Text preset="section" weight="medium" color="surface">
          {formatDate(previousEnd)}
        </Text>
      </View>
      <Icon name="arrow-forward" color="on-primary-muted" />
      <View accessible className="flex-auto items-end gap-0.5">
        <Text preset="caption" color="on-primary-muted">
          New end
        </Text>
        <Text preset="section" color="accent">
          {newEnd ? formatDate(newEnd) : '—'}
        </Text>
      </View>
    </View>
  );
}

interface RenewSheetProps {
  tour: Tour;
  isOpen: boolean;
  onClose: () => void;
}

export function RenewSheet({ tour, isOpen, onClose }: RenewSheetProps) {
  const queryClient = useQueryClient();
  const [termMonthsText, setTermMonthsText] = useState('');
  const [chosenStatus, setChosenStatus] = useState<InvoiceStatus | null>(null);
  const { mutate: renewTour, isPending, error, reset } = useRenewTour({ isErrorHandled: true });

  const previousEnd = tour.termEndDate;
  if (previousEnd === null) return null;

  const termMonths = tour.termMonths === null ? Number(termMonthsText) : undefined;
  const newEnd =
    termMonths === undefined ? tour.nextTermEndDate : getRenewedEndDate(tour, termMonths);
  const invoiceStatus = chosenStatus ?? tour.renewalInvoiceStatus;
  const price = getRenewalPrice(tour);
  const termMonthsError = getFieldErrorMessage(error, 'termMonths');

  function closeSheet() {
    setChosenStatus(null);
    reset();
    onClose();
  }

  const confirmButton = (
    <Button
      label="Confirm renewal"
      disabled={newEnd === null}
      isLoading={isPending}
      onPress={() =>
        renewTour(
          { tourId: tour.id, previousEnd, termMonths, invoiceStatus },
          // A conflict means that the cached end date is outdated.
          { onSuccess: closeSheet, onError: () => invalidateTours(queryClient) },
        )
      }
    />
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title="Mark renewed"
      subtitle={tour.title}
      footer={confirmButton}
    >
      <DateChange previousEnd={previousEnd} newEnd={newEnd} />
      {tour.termMonths === null && (
        <FieldGroup>
          <TermLengthField
            value={termMonthsText}
            onChange={setTermMonthsText}
            placeholder="How many months?"
            error={termMonthsError}
          />
        </FieldGroup>
      )}
      <View className="gap-2">
        <SectionHeader
          title="Renewal invoice"
          action={price && <Text preset="section">{formatMoney(price)}</Text>}
        />
        <SegmentedControl
          label="Renewal invoice"
          options={RENEWAL_STATUS_OPTIONS}
          value={invoiceStatus}
          onChange={setChosenStatus}
        />
      </View>
      <FieldMessage
        tone="neutral"
        message={`Nothing changes at ${tour.hostName}. Extend the hosting there too.`}
      />
      {error && !termMonthsError && <Notice tone="danger" message={getErrorMessage(error)} />}
    </Sheet>
  );
}
