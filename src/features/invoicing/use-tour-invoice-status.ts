import { useState } from 'react';

import { useSetInvoiceStatuses } from '@/features/tours/renewal-queries';
import type { InvoiceStatus, InvoiceStatusChanges, Tour } from '@/features/tours/types';

type SavedChoice = {
  tourUpdatedAt?: string;
  /** The statuses that the tour's renewals had before the first of consecutive choices. */
  originalRenewals: InvoiceStatusChanges['renewals'];
};

/**
 * The state of a tour's status control. `invoiced` and `paid` can advance a renewal, so a choice
 * that corrects the previous one restores that renewal first. Otherwise it would stay settled.
 */
export function useTourInvoiceStatus(tour: Tour) {
  const { mutate, isPending, variables } = useSetInvoiceStatuses();
  const [savedChoice, setSavedChoice] = useState<SavedChoice | null>(null);

  function setInvoiceStatus(invoiceStatus: InvoiceStatus) {
    const isCorrection = savedChoice?.tourUpdatedAt === tour.updatedAt;
    const renewals = isCorrection ? savedChoice.originalRenewals : undefined;
    mutate(
      { tours: [{ id: tour.id, invoiceStatus, termEndDate: tour.termEndDate }], renewals },
      {
        onSuccess: ({ tours: [savedTour], undo }) =>
          setSavedChoice({
            tourUpdatedAt: savedTour?.updatedAt,
            originalRenewals: renewals?.length ? renewals : undo.renewals,
          }),
      },
    );
  }

  const pendingStatus = isPending ? variables.tours?.[0]?.invoiceStatus : undefined;
  return { invoiceStatus: pendingStatus ?? tour.invoiceStatus, setInvoiceStatus, isPending };
}
