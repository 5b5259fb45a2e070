import type { Studio } from '@/api/account';
import { NetworkError } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { formatDate, toCalendarDate } from '@/lib/dates';
import { formatCount } from '@/lib/pluralize';
import { PurchaseError, type PlanId, type Product, type PurchaseFailure } from '@/services/billing';

export type PlanLimits = Schemas['PlanLimits'];

export type PlanCatalog = {
  /** Lowest first. */
  plans: PlanLimits[];
  products: Product[];
  contactEmail: string | null;
};

export const PLAN_NAMES: Record<PlanId, string> = { free: 'Free', pro: 'Pro', studio: 'Studio' };

const PURCHASE_FAILURE_MESSAGES: Record<PurchaseFailure, string> = {
  cancelled: 'You cancelled the purchase. Your plan has not changed.',
  failed: 'The purchase did not go through. Your plan has not changed.',
  unavailable: 'Plans can’t be bought in the app. Your plan has not changed.',
};

export function listBenefits({ plan, tourLimit, memberLimit }: PlanLimits): string[] {
  const tours = tourLimit === null ? 'Unlimited tours' : formatCount(tourLimit, 'tour');
  switch (plan) {
    case 'free':
      return [`${tours} from any host`, 'Public gallery', 'Import and export'];
    case 'pro':
      return [
        tours,
        'Renewal reminders and invoice flags',
        'Client records',
        'Offline monitoring every 6 hours',
      ];
    case 'studio':
      return ['Everything in Pro', tours, `Up to ${memberLimit} members`];
  }
}

export function formatPrice(planId: PlanId, products: Product[]): string {
  if (planId === 'free') return 'No charge';
  return products.find((product) => product.planId === planId)?.price ?? 'Price on request';
}

export function formatTourUsage({ tourCount, tourLimit }: Studio): string {
  return tourLimit === null
    ? formatCount(tourCount, 'tour')
    : `${tourCount} of ${formatCount(tourLimit, 'tour')}`;
}

export function formatPlanExpiry({ planExpiresAt }: Studio): string | null {
  return planExpiresAt && formatDate(toCalendarDate(planExpiresAt));
}

/** Lists what `limits` would make read-only in the studio, such as "4 tours and 1 member". */
export function describeExcess({ tourCount, memberCount }: Studio, limits: PlanLimits): string {
  const excessTourCount = tourCount - (limits.tourLimit ?? tourCount);
  const excessMemberCount = memberCount - limits.memberLimit;
  return [
    excessTourCount > 0 && formatCount(excessTourCount, 'tour'),
    excessMemberCount > 0 && formatCount(excessMemberCount, 'member'),
  ]
    .filter(Boolean)
    .join(' and ');
}

export function describePurchaseError(error: Error): string {
  if (error instanceof PurchaseError) return PURCHASE_FAILURE_MESSAGES[error.reason];
  const cause =
    error instanceof NetworkError
      ? 'Panokeep can’t be reached'
      : 'The purchase could not be confirmed';
  return `${cause}. If you were charged, tap Restore in a moment.`;
}
