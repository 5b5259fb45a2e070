import { View } from 'react-native';

import { useIsOffline } from '@/api/connectivity';
import { Button, Notice, TextButton } from '@/components';
import { getAttention } from '@/features/tours/attention';
import { formatStaleStatus, INVOICE_STATUS_LABELS } from '@/features/tours/labels';
import { useSetInvoiceStatuses } from '@/features/tours/renewal-queries';
import type { Tour } from '@/features/tours/types';
import { useAttentionContext } from '@/features/tours/use-attention-context';
import { formatDate } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import type { Tone } from '@/theme/tokens';

import { ACTION_LABELS } from '../action-labels';
import { createStatusChanges, type StatusAction } from '../charge-actions';
import { type Charge, collectCharges } from '../charges';

/** The tour's open invoicing questions and unpaid invoices, each with its own actions. */
export function TourInvoicingNotices({ tour }: { tour: Tour }) {
  const context = useAttentionContext();
  const { staleStatuses, unbilledRenewals, unpaidInvoices } = collectCharges([
    { tour, attention: getAttention(tour, context) },
  ]);
  const noticeCount = staleStatuses.length + unbilledRenewals.length + unpaidInvoices.length;
  if (!context.hasPaidFeatures || noticeCount === 0) return null;

  return (
    <View className="gap-2">
      {staleStatuses.map((charge) => (
        <ChargeNotice
          key={charge.id}
          charge={charge}
          tone="warning"
          title={formatStaleStatus(tour.invoiceStatus)}
          message={`“${INVOICE_STATUS_LABELS[tour.invoiceStatus]}” was set before this renewal came due.`}
          actions={['requireInvoice', 'confirmStatus']}
        />
      ))}
      {unbilledRenewals.map((charge) => (
        <ChargeNotice
          key={charge.id}
          charge={charge}
          tone="warning"
          title="Renewed without an invoice"
          message={describeAmountAndTerm(charge)}
          actions={['markInvoiced', 'markPaid']}
        />
      ))}
      {unpaidInvoices.map((charge) => (
        <ChargeNotice
          key={charge.id}
          charge={charge}
          tone="info"
          title="Awaiting payment"
          message={describeAmountAndTerm(charge)}
          actions={['markPaid']}
        />
      ))}
    </View>
  );
}

function describeAmountAndTerm({ tour, renewal, price }: Charge): string {
  const amount = price ? formatMoney(price) : 'No price set';
  if (renewal) {
    return `${amount} for ${formatDate(renewal.previousEnd)} to ${formatDate(renewal.newEnd)}`;
  }
  return `${amount} for ${tour.invoiceTerm === 'next' ? 'the coming renewal' : 'the current term'}`;
}

interface ChargeNoticeProps {
  charge: Charge;
  tone: Tone;
  title: string;
  message: string;
  actions: StatusAction[];
}

function ChargeNotice({ charge, actions, ...noticeProps }: ChargeNoticeProps) {
  const setStatuses = useSetInvoiceStatuses();
  const isDisabled = useIsOffline() || charge.tour.isReadOnly || setStatuses.isPending;
  const getActionProps = (action: StatusAction) => ({
    label: ACTION_LABELS[action].label,
    disabled: isDisabled,
    onPress: () => setStatuses.mutate(createStatusChanges([charge], action)),
  });

  return (
    <Notice icon="receipt-outline" {...noticeProps}>
      <View className="flex-row flex-wrap gap-2">
        {actions.map((action) => (
          <Button
            key={action}
            {...getActionProps(action)}
            variant="light"
            size="compact"
            className="grow"
          />
        ))}
        {charge.renewal && (
          <TextButton {...getActionProps('waiveCharge')} color="text" className="grow px-1" />
        )}
      </View>
    </Notice>
  );
}
