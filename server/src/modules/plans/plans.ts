import { and, gt, isNull, ne, or } from 'drizzle-orm';
import { studios, type StudioRow } from '../../db/schema/studios.ts';
import { ApiError } from '../../http/errors.ts';

export type Plan = StudioRow['plan'];

export interface PlanLimits {
  /** Null is unlimited. */
  tourLimit: number | null;
  /** Includes the owner and pending invites. */
  memberLimit: number;
  /** Reminders, invoice flags, client records and link monitoring. */
  hasPaidFeatures: boolean;
}

export const PLAN_LIMITS: Record<Plan, PlanLimits> = {
  free: { tourLimit: 10, memberLimit: 1, hasPaidFeatures: false },
  pro: { tourLimit: 250, memberLimit: 1, hasPaidFeatures: true },
  studio: { tourLimit: null, memberLimit: 10, hasPaidFeatures: true },
};

export class PlanLimitError extends ApiError {
  constructor(code: string, detail: string) {
    super(402, code, detail);
  }
}

export function hasPlanExpired({ planExpiresAt }: Pick<StudioRow, 'planExpiresAt'>, now: Date) {
  return planExpiresAt !== null && planExpiresAt <= now;
}

export function getEffectivePlan(studio: Pick<StudioRow, 'plan' | 'planExpiresAt'>, now: Date) {
  return hasPlanExpired(studio, now) ? 'free' : studio.plan;
}

/** The SQL form of hasPaidFeatures, for a query that joins `studios`. */
export function matchPaidStudios(now: Date) {
  return and(
    ne(studios.plan, 'free'),
    or(isNull(studios.planExpiresAt), gt(studios.planExpiresAt, now)),
  );
}

/** featureName is a plural in the user's words, such as "Client records". */
export function assertPaidFeature(limits: PlanLimits, featureName: string): void {
  if (!limits.hasPaidFeatures) {
    throw new PlanLimitError('paid_feature', `${featureName} come with Pro and Studio.`);
  }
}
