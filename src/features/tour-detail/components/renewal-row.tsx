import { useState } from 'react';
import { View } from 'react-native';

import { OptionRow, Pill, Sheet, Text, Touchable } from '@/components';
import { getRecordedPrice } from '@/features/tours/price';
import { useSetInvoiceStatuses } from '@/features/tours/renewal-queries';
import type { InvoiceStatus, Renewal } from '@/features/tours/types';
import { formatDate, formatShortDate, toCalendarDate } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { useToday } from '@/lib/use-today';

import { getRenewalStatusPill, RENEWAL_STATUS_OPTIONS } from '../renewal-statuses';

/** Opens the renewal's invoice status, so that one settled by mistake can be reopened. */
export function RenewalRow({ renewal, disabled }: { renewal: Renewal; disabled: boolean }) {
  const today = useToday();
  const setInvoiceStatuses = useSetInvoiceStatuses();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const price = getRecordedPrice(renewal);
  const term = `${formatDate(renewal.previousEnd)} to ${formatDate(renewal.newEnd)}`;
  const renewedOn = `Renewed ${formatShortDate(toCalendarDate(renewal.createdAt), today)}`;

  function selectStatus(invoiceStatus: InvoiceStatus) {
    setIsSheetOpen(false);
    if (invoiceStatus === renewal.invoiceStatus) return;
    setInvoiceStatuses.mutate({ renewals: [{ id: renewal.id, invoiceStatus }] });
  }

  return (
    <>
      <Touchable
        accessibilityHint="Changes this renewal's invoice status"
        disabled={disabled || setInvoiceStatuses.isPending}
        onPress={() => setIsSheetOpen(true)}
        className="flex-row items-center gap-3 border-b border-divider py-3"
      >
        <View className="flex-1 gap-0.5">
          <Text weight="medium">{term}</Text>
          <Text preset="secondary" color="text-muted">
            {renewal.createdByName ? `${renewedOn} by ${renewal.createdByName}` : renewedOn}
          </Text>
        </View>
        <View className="items-end gap-1">
          {price && <Text weight="medium">{formatMoney(price)}</Text>}
          <Pill {...getRenewalStatusPill(renewal.invoiceStatus)} />
        </View>
      </Touchable>
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Renewal invoice"
        subtitle={term}
      >
        <View role="radiogroup">
          {RENEWAL_STATUS_OPTIONS.map(({ value, label }) => (
            <OptionRow
              key={value}
              role="radio"
              label={label}
              isChecked={value === renewal.invoiceStatus}
              onPress={() => selectStatus(value)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
