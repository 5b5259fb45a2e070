import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { useMe, useStudio } from '@/api/account';
import { useIsOffline } from '@/api/connectivity';
import { getErrorMessage } from '@/api/errors';
import {
  ErrorState,
  Notice,
  OfflineBanner,
  ScreenHeader,
  ScrollScreen,
  TextButton,
} from '@/components';
import type { PlanId } from '@/services/billing';

import { DowngradeNotice } from '../components/downgrade-notice';
import { PlanAction } from '../components/plan-action';
import { PlanOption } from '../components/plan-option';
import { PlansSkeleton } from '../components/plans-skeleton';
import { isHigherPlan, suggestPlan } from '../plan-choice';
import { formatPrice, formatTourUsage } from '../plan-labels';
import { usePlanCatalog, useRestorePurchases } from '../queries';

type PlansParams = { reason?: string; suggestedPlan?: PlanId } | undefined;

/** The cached plan can be higher than the one that caused a 402, so a drop keeps the reason. */
function useReasonUntilUpgrade(reason?: string): string | undefined {
  const { plan } = useStudio().data;
  const [lowestPlan, setLowestPlan] = useState(plan);
  if (isHigherPlan(lowestPlan, plan)) setLowestPlan(plan);
  return isHigherPlan(plan, lowestPlan) ? undefined : reason;
}

function RestoreButton() {
  const isOffline = useIsOffline();
  const restore = useRestorePurchases();
  return (
    <TextButton
      label="Restore"
      disabled={isOffline}
      isLoading={restore.isPending}
      onPress={restore.mutate}
    />
  );
}

export function PlansScreen({ route: { params } }: StaticScreenProps<PlansParams>) {
  const studio = useStudio().data;
  const isOwner = useMe().data.role === 'owner';
  const isOffline = useIsOffline();
  const { data: catalog, error, refetch } = usePlanCatalog();
  const [chosenPlan, setChosenPlan] = useState(params?.suggestedPlan);
  const reason = useReasonUntilUpgrade(params?.reason);

  const plans = catalog?.plans ?? [];
  const defaultPlan = reason || !studio.hasPaidFeatures ? suggestPlan(plans, studio) : studio.plan;
  const selectedPlan = isOwner ? (chosenPlan ?? defaultPlan) : studio.plan;
  const selectedLimits = plans.find(({ plan }) => plan === selectedPlan);

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title="Plans"
          subtitle={`${formatTourUsage(studio)} in use`}
          leading="close"
          actions={isOwner && <RestoreButton />}
        />
      }
      footer={
        isOwner &&
        catalog &&
        selectedLimits && <PlanAction catalog={catalog} limits={selectedLimits} />
      }
      contentClassName="gap-3 pt-1"
    >
      {isOffline && <OfflineBanner message="Connect to change your plan." />}
      {reason ? (
        <Notice tone="primary" icon="lock-closed-outline" message={reason} />
      ) : (
        <DowngradeNotice />
      )}
      {!isOwner && <Notice tone="neutral" message="Only the studio’s owner can change the plan." />}
      {catalog && (
        <View role="radiogroup" aria-label="Plans" className="gap-5 pt-3">
          {plans.map((limits) => (
            <PlanOption
              key={limits.plan}
              limits={limits}
              price={formatPrice(limits.plan, catalog.products)}
              isCurrent={limits.plan === studio.plan}
              isSelected={limits.plan === selectedPlan}
              onSelect={isOwner ? () => setChosenPlan(limits.plan) : undefined}
            />
          ))}
        </View>
      )}
      {!catalog &&
        (error ? (
          <ErrorState message={getErrorMessage(error)} onRetry={refetch} />
        ) : (
          <PlansSkeleton />
        ))}
    </ScrollScreen>
  );
}
