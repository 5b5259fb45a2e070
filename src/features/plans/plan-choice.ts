import type { Studio } from '@/api/account';
import { createMailtoUrl } from '@/lib/mailto';
import type { PlanId } from '@/services/billing';

import { describeExcess, PLAN_NAMES, type PlanLimits } from './plan-labels';

const PLANS_ASCENDING: PlanId[] = ['free', 'pro', 'studio'];

export function isHigherPlan(plan: PlanId, otherPlan: PlanId): boolean {
  return PLANS_ASCENDING.indexOf(plan) > PLANS_ASCENDING.indexOf(otherPlan);
}

/** The lowest upgrade that holds the studio's tours and members, or else its current plan. */
export function suggestPlan(plans: PlanLimits[], studio: Studio): PlanId {
  const upgrade = plans.find(
    (limits) => isHigherPlan(limits.plan, studio.plan) && describeExcess(studio, limits) === '',
  );
  return upgrade?.plan ?? studio.plan;
}

export function createPlanRequestUrl(contactEmail: string, studio: Studio, planId: PlanId): string {
  const subject = `${PLAN_NAMES[planId]} plan for ${studio.name}`;
  const body = `Please set up the ${PLAN_NAMES[planId]} plan for my studio, ${studio.name} (${studio.slug}).`;
  return createMailtoUrl(contactEmail, { subject, body });
}
