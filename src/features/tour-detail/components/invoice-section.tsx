import { View } from 'react-native';

import { SectionHeader, SegmentedControl } from '@/components';
import { TourInvoicingNotices } from '@/features/invoicing/components/tour-invoicing-notices';
import { INVOICE_STATUS_OPTIONS } from '@/features/tour-form/options';
import { useSetInvoiceStatuses } from '@/features/tours/renewal-queries';
import type { Tour } from '@/features/tours/types';

export function InvoiceSection({ tour, disabled }: { tour: Tour; disabled: boolean }) {
  const { mutate: setInvoiceStatuses, isPending, variables } = useSetInvoiceStatuses();
  const pendingStatus = isPending ? variables.tours?.[0]?.invoiceStatus : undefined;

  return (
    <View className="gap-2.5">
      <SectionHeader title="Invoice" />
      <SegmentedControl
        label="Invoice status"
        options={INVOICE_STATUS_OPTIONS}
        value={pendingStatus ?? tour.invoiceStatus}
        disabled={disabled || isPending}
        onChange={(invoiceStatus) =>
          setInvoiceStatuses({ tours: [{ id: tour.id, invoiceStatus }] })
        }
      />
      <TourInvoicingNotices tour={tour} />
    </View>
  );
}
