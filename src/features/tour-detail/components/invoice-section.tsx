import { View } from 'react-native';

import { SectionHeader, SegmentedControl } from '@/components';
import { TourInvoicingNotices } from '@/features/invoicing/components/tour-invoicing-notices';
import { useTourInvoiceStatus } from '@/features/invoicing/use-tour-invoice-status';
import { INVOICE_STATUS_OPTIONS } from '@/features/tour-form/options';
import type { Tour } from '@/features/tours/types';

export function InvoiceSection({ tour, disabled }: { tour: Tour; disabled: boolean }) {
  const { invoiceStatus, setInvoiceStatus, isPending } = useTourInvoiceStatus(tour);

  return (
    <View className="gap-2.5">
      <SectionHeader title="Invoice" />
      <SegmentedControl
        label="Invoice status"
        options={INVOICE_STATUS_OPTIONS}
        value={invoiceStatus}
        disabled={disabled || isPending}
        onChange={setInvoiceStatus}
      />
      <TourInvoicingNotices tour={tour} />
    </View>
  );
}
