import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useSetInvoiceStatuses } from '@/features/tours/renewal-queries';
import type { Tour } from '@/features/tours/types';

import { type ChargeAction, createStatusChanges } from './charge-actions';
import type { ClientGroup } from './charges';
import { useEmailClient } from './use-email-client';

type ChargeSheet = 'menu' | 'markInvoiced' | 'renew';

/** Runs the actions of one client's card, and tracks which of its sheets is open. */
export function useChargeActions(group: ClientGroup, onEditTours: (tours: Tour[]) => void) {
  const [openSheet, setOpenSheet] = useState<ChargeSheet | null>(null);
  const [lastAction, setLastAction] = useState<ChargeAction | null>(null);
  const setStatuses = useSetInvoiceStatuses();
  const emailClient = useMutation({
    mutationFn: useEmailClient(group),
    onSuccess: () => setOpenSheet('markInvoiced'),
  });

  function runAction(action: ChargeAction) {
    setLastAction(action);
    switch (action) {
      case 'emailClient':
        return emailClient.mutate();
      case 'assignClient':
        return onEditTours([...new Set(group.charges.map((charge) => charge.tour))]);
      case 'markRenewed':
        return setOpenSheet('renew');
      default:
        return setStatuses.mutate(createStatusChanges(group.charges, action));
    }
  }

  return {
    runAction,
    pendingAction: setStatuses.isPending || emailClient.isPending ? lastAction : null,
    openSheet,
    setOpenSheet,
  };
}
