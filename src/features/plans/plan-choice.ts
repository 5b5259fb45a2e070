import type { Studio } from '@/api/account';
import type { PlanId } from '@/services/billing';

import { describeExcess, PLAN_NAMES, type PlanLimits } from './plan-labels';

export function isUpgrade(plans: PlanLimits[], studio: Studio, planId: PlanId): boolean {
  const planIds = plans.map(({ plan }) => plan);
  return planIds.indexOf(planId) > planIds.indexOf(studio.plan);
}

/** The lowest upgrade that holds the studio's tours and members, or else its current plan. */
export function suggestPlan(plans: PlanLimits[], studio: Studio): PlanId {
  const upgrade = plans.find(
    (limits) => isUpgrade(plans, studio, limits.plan) && describeExcess(studio, limits) === '',
  );
  return upgrade?.plan ?? studio.plan;
}

export function createPlanRequestUrl(contactEmail: string, studio: Studio, planId: PlanId): string {
  const subject = `${PLAN_NAMES[planId]} plan for ${studio.name}`;
  const body = `Please set up the ${PLAN_NAMES[planId]} plan for my studio, ${studio.name} (${studio.slug}).`;
  return `mailto:${contactEmail}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`;
}
