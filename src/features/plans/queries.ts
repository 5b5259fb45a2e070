import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { STUDIO_QUERY_KEY, useMe, useStudio, type Studio } from '@/api/account';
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

export function usePurchasePlan() {
  const { api, billing } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    meta: { isErrorHandled: true },
    mutationFn: async (planId: PlanId) => verifyEntitlement(api, await billing.purchase(planId)),
    onSuccess: (studio) => queryClient.setQueryData(STUDIO_QUERY_KEY, studio),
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
      queryClient.setQueryData(STUDIO_QUERY_KEY, studio);
      showToast(
        studio.hasPaidFeatures
          ? `Your studio is on the ${PLAN_NAMES[studio.plan]} plan`
          : 'No purchase found. You are on the Free plan.',
      );
    },
  });
}

/** The plan decides what is locked or read-only, and can also change away from this device. */
function useRefetchOnPlanChange(): void {
  const queryClient = useQueryClient();
  const { plan } = useStudio().data;
  const previousPlan = useRef(plan);
  useEffect(() => {
    if (plan !== previousPlan.current) void queryClient.invalidateQueries();
    previousPlan.current = plan;
  }, [plan, queryClient]);
}

/**
 * Sends the device's receipt at launch and on foreground. That brings in a subscription's renewal,
 * and a purchase whose first verification did not reach the server. Also keeps the other queries
 * in step with the plan.
 */
export function useEntitlementSync(): void {
  useRefetchOnPlanChange();
  const { api, billing } = useServices();
  const queryClient = useQueryClient();
  useQuery({
    queryKey: ['entitlement'],
    enabled: useMe().data.role === 'owner',
    queryFn: async () => {
      const entitlement = await billing.currentEntitlement();
      if (entitlement) {
        queryClient.setQueryData(STUDIO_QUERY_KEY, await verifyEntitlement(api, entitlement));
      }
      return null;
    },
  });
}
