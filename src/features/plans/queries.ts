import { useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { STUDIO_QUERY_KEY, useMe, type Studio } from '@/api/account';
import type { ApiClient } from '@/api/client';
import { showToast } from '@/components';
import type { Entitlement, PlanId } from '@/services/billing';
import { useServices } from '@/services/services';

import { PLAN_NAMES, type PlanCatalog } from './plan-labels';

export function usePlanCatalog() {
  const { api, billing } = useServices();
  return useQuery({
    queryKey: ['plans'],
    queryFn: async (): Promise<PlanCatalog> => {
      const [{ items, contactEmail }, products] = await Promise.all([
        api.get('/plans'),
        billing.products(),
      ]);
      return { plans: items, contactEmail, products };
    },
  });
}

function verifyEntitlement(api: ApiClient, { receipt }: Entitlement): Promise<Studio> {
  return api.post('/billing/verify', { body: { receipt } });
}

/** A change of plan refetches everything, since the plan decides what is locked or read-only. */
function storeStudio(queryClient: QueryClient, studio: Studio): void {
  const previousPlan = queryClient.getQueryData<Studio>(STUDIO_QUERY_KEY)?.plan;
  queryClient.setQueryData(STUDIO_QUERY_KEY, studio);
  if (studio.plan !== previousPlan) void queryClient.invalidateQueries();
}

export function usePurchasePlan() {
  const { api, billing } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    meta: { isErrorHandled: true },
    mutationFn: async (planId: PlanId) => verifyEntitlement(api, await billing.purchase(planId)),
    onSuccess: (studio) => storeStudio(queryClient, studio),
  });
}

/** Without a purchase in the store, it reloads the studio, whose plan the operator may have set. */
export function useRestorePurchases() {
  const { api, billing } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => {
      const entitlement = await billing.restore();
      return entitlement ? verifyEntitlement(api, entitlement) : api.get('/studio');
    },
    onSuccess: (studio) => {
      storeStudio(queryClient, studio);
      showToast(
        studio.hasPaidFeatures
          ? `Your studio is on the ${PLAN_NAMES[studio.plan]} plan`
          : 'No purchase found. You are on the Free plan.',
      );
    },
  });
}

/**
 * Sends the device's receipt at launch and on foreground. That brings in a subscription's renewal,
 * and a purchase whose first verification did not reach the server.
 */
export function useEntitlementSync(): void {
  const { api, billing } = useServices();
  const queryClient = useQueryClient();
  useQuery({
    queryKey: ['entitlement'],
    enabled: useMe().data.role === 'owner',
    queryFn: async () => {
      const entitlement = await billing.currentEntitlement();
      if (entitlement) storeStudio(queryClient, await verifyEntitlement(api, entitlement));
      return null;
    },
  });
}
