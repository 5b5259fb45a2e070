import type { PlanId } from '@/services/billing';

import { buildEntitlement } from '../fake-billing';
import { buildStudio } from './account-factory';
import { createProblem, type FakeServer } from './fake-server';

const PLAN_IDS: PlanId[] = ['free', 'pro', 'studio'];

function buildPlanLimits(plan: PlanId) {
  const { tourLimit, memberLimit, hasPaidFeatures } = buildStudio({ plan });
  return { plan, tourLimit, memberLimit, hasPaidFeatures };
}

export function registerHandlers(server: FakeServer): void {
  server.on('get', '/plans', () => ({
    items: PLAN_IDS.map(buildPlanLimits),
    contactEmail: 'plans@panokeep.example',
  }));

  server.on('post', '/billing/verify', ({ body }) => {
    const plan = PLAN_IDS.find((planId) => planId === body.receipt);
    if (!plan) throw createProblem(400, 'The store did not confirm this purchase.');
    return Object.assign(server.state.studio, buildPlanLimits(plan), {
      planExpiresAt: buildEntitlement(plan).expiresAt,
    });
  });
}
