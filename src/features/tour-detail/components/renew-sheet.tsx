import { useState } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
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
import { getFieldErrorMessage } from '@/features/tour-form/field-error';
import { getRenewalPrice } from '@/features/tours/price';
import { useRenewTour } from '@/features/tours/renewal-queries';
import type { Tour } from '@/features/tours/types';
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

interface RenewFormProps {
  tour: Tour;
  onClose: () => void;
}

function RenewForm({ tour: latestTour, onClose }: RenewFormProps) {
  // Keep the tour that the user saw, so that a teammate's renewal conflicts and is not repeated.
  const [tour] = useState(latestTour);
  const [termMonthsText, setTermMonthsText] = useState('');
  const [invoiceStatus, setInvoiceStatus] = useState(tour.renewalInvoiceStatus);
  const { mutate: renewTour, isPending, error } = useRenewTour({ isErrorHandled: true });

  const previousEnd = tour.termEndDate;
  if (previousEnd === null) return null;

  const termMonths = tour.termMonths === null ? Number(termMonthsText) : undefined;
  const newEnd =
    termMonths === undefined ? tour.nextTermEndDate : getRenewedEndDate(tour, termMonths);
  const price = getRenewalPrice(tour);
  const termMonthsError = getFieldErrorMessage(error, 'termMonths');

  return (
    <>
      <DateChange previousEnd={previousEnd} newEnd={newEnd} />
      {tour.termMonths === null && (
        <FieldGroup>
          <TermLengthField
            value={termMonthsText}
            onChange={setTermMonthsText}
            placeholder="How many months is it renewed for?"
            error={termMonthsError}
          />
        </FieldGroup>
      )}
      <View className="gap-2">
        <SectionHeader
          title="Invoice for this renewal"
          action={price && <Text preset="section">{formatMoney(price)}</Text>}
        />
        <SegmentedControl
          label="Invoice for this renewal"
          options={RENEWAL_STATUS_OPTIONS}
          value={invoiceStatus}
          onChange={setInvoiceStatus}
        />
      </View>
      <FieldMessage
        tone="neutral"
        message={`Nothing changes at ${tour.hostName}. Extend the hosting there too.`}
      />
      {error && !termMonthsError && <Notice tone="danger" message={getErrorMessage(error)} />}
      <Button
        label="Confirm renewal"
        disabled={newEnd === null}
        isLoading={isPending}
        onPress={() =>
          renewTour(
            { tourId: tour.id, previousEnd, termMonths, invoiceStatus },
            { onSuccess: onClose },
          )
        }
      />
    </>
  );
}

export function RenewSheet({ isOpen, tour, onClose }: RenewFormProps & { isOpen: boolean }) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Mark renewed" subtitle={tour.title}>
      <RenewForm tour={tour} onClose={onClose} />
    </Sheet>
  );
}
