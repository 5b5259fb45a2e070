import { type MutationMeta, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { RequestBody } from '@/api/types';
import { useApi } from '@/api/use-api';
import { playHaptic, showToast, showUndoToast } from '@/components';
import { formatDate } from '@/lib/dates';
import { formatCount } from '@/lib/pluralize';

import { invalidateTours, RENEWALS_KEY, storeTours } from './tour-cache';
import type { InvoiceStatus, InvoiceStatusChanges, Renewal, Tour } from './types';

type RenewalInput = RequestBody<'post', '/tours/{id}/renewals'> & { tourId: string };
type BulkRenewalItems = RequestBody<'post', '/renewals'>['items'];

const STATUS_DESCRIPTIONS: Record<InvoiceStatus, string> = {
  none: 'not invoiced',
  to_invoice: 'to invoice',
  invoiced: 'invoiced',
  paid: 'paid',
};

export function useRenewals(tourId: string) {
  const api = useApi();
  return useQuery({
    queryKey: [...RENEWALS_KEY, tourId],
    queryFn: async () => (await api.get('/tours/{id}/renewals', { path: { id: tourId } })).items,
  });
}

/** A refused or timed-out write can mean that the cached end dates and statuses are outdated. */
function useRefetchTours(): () => void {
  const queryClient = useQueryClient();
  return () => invalidateTours(queryClient);
}

export function useUndoRenewals(meta?: MutationMeta) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    meta,
    mutationFn: (renewalIds: string[]) => api.post('/renewals/undo', { body: { renewalIds } }),
    onSuccess: ({ tours }) => {
      storeTours(queryClient, tours);
      showToast(tours.length === 1 ? 'Renewal undone' : 'Renewals undone');
    },
    onError: useRefetchTours(),
  });
}

function useRenewalSuccessHandler() {
  const queryClient = useQueryClient();
  const undoRenewals = useUndoRenewals();
  return ({ tours, renewals }: { tours: Tour[]; renewals: Renewal[] }) => {
    storeTours(queryClient, tours);
    playHaptic();
    showUndoToast(describeRenewals(renewals), () =>
      undoRenewals.mutate(renewals.map((renewal) => renewal.id)),
    );
  };
}

function describeRenewals(renewals: Renewal[]): string {
  const [renewal] = renewals;
  return renewal && renewals.length === 1
    ? `Renewed until ${formatDate(renewal.newEnd)}`
    : `${formatCount(renewals.length, 'tour')} renewed`;
}

/** Shows a toast with Undo on success. */
export function useRenewTour(meta?: MutationMeta) {
  const api = useApi();
  const handleSuccess = useRenewalSuccessHandler();
  return useMutation({
    meta,
    mutationFn: ({ tourId, ...body }: RenewalInput) =>
      api.post('/tours/{id}/renewals', { path: { id: tourId }, body }),
    onSuccess: ({ tour, renewal }) => handleSuccess({ tours: [tour], renewals: [renewal] }),
    onError: useRefetchTours(),
  });
}

/** Renews several tours in one transaction, and shows a toast with Undo on success. */
export function useRenewTours(meta?: MutationMeta) {
  const api = useApi();
  return useMutation({
    meta,
    mutationFn: (items: BulkRenewalItems) => api.post('/renewals', { body: { items } }),
    onSuccess: useRenewalSuccessHandler(),
    onError: useRefetchTours(),
  });
}

/** Sets the statuses of tours and renewals in one transaction, and shows a toast with Undo. */
export function useSetInvoiceStatuses(meta?: MutationMeta) {
  const api = useApi();
  const queryClient = useQueryClient();

  async function saveStatuses(body: InvoiceStatusChanges) {
    const result = await api.put('/invoice-statuses', { body });
    storeTours(queryClient, result.tours);
    return result;
  }

  const undoStatuses = useMutation({
    mutationFn: saveStatuses,
    onSuccess: () => showToast('Change undone'),
  });

  return useMutation({
    meta,
    mutationFn: saveStatuses,
    onSuccess: ({ undo }, changes) => {
      playHaptic();
      showUndoToast(describeStatusChanges(changes), () => undoStatuses.mutate(undo));
    },
    onError: useRefetchTours(),
  });
}

function describeStatusChanges({ tours = [], renewals = [] }: InvoiceStatusChanges): string {
  // Only a tour's own status control omits invoiceTerm, and its renewals are not user choices.
  const chosenRenewals = tours.every((tour) => tour.invoiceTerm) ? renewals : [];
  const statuses = [...tours, ...chosenRenewals].map((change) => change.invoiceStatus);
  const [status] = statuses;
  if (!status || statuses.some((other) => other !== status)) return 'Invoice statuses saved';

  const isNoCharge = status === 'none' && chosenRenewals.length > 0;
  const description = isNoCharge ? 'no charge' : STATUS_DESCRIPTIONS[status];
  return statuses.length === 1
    ? `Marked ${description}`
    : `${formatCount(statuses.length, 'renewal')} marked ${description}`;
}
