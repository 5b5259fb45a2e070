import { useState } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { Button, Notice, OptionRow, Sheet, Text } from '@/components';
import { useSetInvoiceStatuses } from '@/features/tours/renewal-queries';
import { formatShortMoney, formatTotals } from '@/lib/money';
import { formatNumber } from '@/lib/pluralize';
import { useToday } from '@/lib/use-today';

import { createStatusChanges } from '../charge-actions';
import { type Charge, sumCharges } from '../charges';
import { describeChargeTerm } from '../describe-charge';

interface MarkPaidSheetProps {
  charges: Charge[];
  isOpen: boolean;
  onClose: () => void;
}

/** Marks a subset of a client's charges paid, since one card can span several invoices. */
export function MarkPaidSheet({ charges, isOpen, onClose }: MarkPaidSheetProps) {
  const today = useToday();
  const setStatuses = useSetInvoiceStatuses({ isErrorHandled: true });
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selectedCharges = charges.filter((charge) => selectedIds.includes(charge.id));
  const total = formatTotals(sumCharges(selectedCharges));

  function toggleCharge(chargeId: string) {
    setSelectedIds((ids) =>
      ids.includes(chargeId) ? ids.filter((id) => id !== chargeId) : [...ids, chargeId],
    );
  }

  function closeSheet() {
    setSelectedIds([]);
    setStatuses.reset();
    onClose();
  }

  function markSelectedPaid() {
    setStatuses.mutate(createStatusChanges(selectedCharges, 'markPaid'), { onSuccess: closeSheet });
  }

  const footer = (
    <>
      {setStatuses.error && <Notice tone="danger" message={getErrorMessage(setStatuses.error)} />}
      <Button
        label={total ? `Mark ${total} paid` : 'Mark paid'}
        disabled={selectedCharges.length === 0}
        isLoading={setStatuses.isPending}
        onPress={markSelectedPaid}
      />
    </>
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title="Which are paid?"
      subtitle={`${formatNumber(selectedCharges.length)} of ${formatNumber(charges.length)} selected`}
      footer={footer}
    >
      <View>
        {charges.map((charge) => (
          <OptionRow
            key={charge.id}
            label={charge.tour.title}
            description={describeChargeTerm(charge, today).text}
            trailing={
              charge.price && <Text color="text-muted">{formatShortMoney(charge.price)}</Text>
            }
            isChecked={selectedIds.includes(charge.id)}
            onPress={() => toggleCharge(charge.id)}
          />
        ))}
      </View>
    </Sheet>
  );
}
