import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useSetInvoiceStatuses } from '@/features/tours/renewal-queries';
import type { Tour } from '@/features/tours/types';

import { type ChargeAction, createStatusChanges } from './charge-actions';
import type { ClientGroup } from './charges';
import { useEmailClient } from './use-email-client';

type ChargeSheet = 'menu' | 'markInvoiced' | 'markPaid' | 'renew';

/** Runs the actions of one client's card, and tracks which of its sheets is open. */
export function useChargeActions(group: ClientGroup, onEditTours: (tours: Tour[]) => void) {
  const [openSheet, setOpenSheet] = useState<ChargeSheet | null>(null);
  const [lastAction, setLastAction] = useState<ChargeAction | null>(null);
  // A sheet confirms the charges that its action started with. A refetch must not add a tour that
  // was not in the e-mail, or replace an end date that a teammate has just renewed.
  const [sheetGroup, setSheetGroup] = useState(group);
  const setStatuses = useSetInvoiceStatuses();
  const emailClient = useMutation({
    mutationFn: useEmailClient(group),
    onSuccess: () => setOpenSheet('markInvoiced'),
  });

  function runAction(action: ChargeAction) {
    setLastAction(action);
    setSheetGroup(group);
    switch (action) {
      case 'emailClient':
        return emailClient.mutate();
      case 'assignClient':
        return onEditTours([...new Set(group.charges.map((charge) => charge.tour))]);
      case 'markSomePaid':
        return setOpenSheet('markPaid');
      case 'markRenewed':
        return setOpenSheet('renew');
      default:
        return setStatuses.mutate(createStatusChanges(group.charges, action));
    }
  }

  return {
    runAction,
    pendingAction: setStatuses.isPending || emailClient.isPending ? lastAction : null,
    sheetGroup,
    openSheet,
    setOpenSheet,
  };
}
