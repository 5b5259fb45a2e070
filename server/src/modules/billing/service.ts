import { randomUUID } from 'node:crypto';
import { and, eq, gte } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { purchases } from '../../db/schema/billing.ts';
import { planEnum, studios } from '../../db/schema/studios.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';
import type { Member } from '../auth/caller.ts';
import { enqueueMonitoring } from '../health-checks/enqueue-monitoring.ts';
import { hasPlanExpired, PLAN_LIMITS, type Plan } from '../plans/plans.ts';
import { getStudio } from '../studios/service.ts';
import { changeStudio, type StudioContext } from '../studios/studio-context.ts';
import type { VerifiedReceipt } from './receipt-verifier.ts';

const PLANS_ASCENDING = planEnum.enumValues;

interface Entitlement {
  plan: Plan;
  /** Null never expires. */
  expiresAt: Date | null;
}

export function listPlans() {
  return PLANS_ASCENDING.map((plan) => ({ plan, ...PLAN_LIMITS[plan] }));
}

async function writeEntitlement(db: Database, studioId: string, { plan, expiresAt }: Entitlement) {
  await db
    .update(studios)
    .set({ plan, planExpiresAt: plan === 'free' ? null : expiresAt })
    .where(eq(studios.id, studioId));
  if (PLAN_LIMITS[plan].hasPaidFeatures) await enqueueMonitoring(db);
}

/** Binds the transaction to the studio. Returns false when the studio has presented it before. */
async function claimPurchase({ db, studio }: StudioContext, receipt: VerifiedReceipt) {
  const { transactionId, purchasedAt } = receipt;
  const insertedRows = await db
    .insert(purchases)
    .values({ transactionId, purchasedAt, studioId: studio.id })
    .onConflictDoNothing()
    .returning({ transactionId: purchases.transactionId });
  if (insertedRows.length > 0) return true;

  const ownRowCount = await db.$count(
    purchases,
    and(eq(purchases.transactionId, transactionId), eq(purchases.studioId, studio.id)),
  );
  if (ownRowCount > 0) return false;
  throw new ApiError(409, 'receipt_in_use', 'This purchase belongs to another studio.');
}

async function isLatestPurchase({ db, studio }: StudioContext, { purchasedAt }: VerifiedReceipt) {
  const laterPurchaseCount = await db.$count(
    purchases,
    and(eq(purchases.studioId, studio.id), gte(purchases.purchasedAt, purchasedAt)),
  );
  return laterPurchaseCount === 0 && purchasedAt >= studio.createdAt;
}

/** A receipt may add to what the studio has. Only its latest purchase may choose a lower plan. */
async function isReceiptApplicable(context: StudioContext, receipt: VerifiedReceipt) {
  const { plan, planExpiresAt } = context.studio;
  if (receipt.plan === plan) return planExpiresAt !== null && receipt.expiresAt > planExpiresAt;
  const isUpgrade = PLANS_ASCENDING.indexOf(receipt.plan) > PLANS_ASCENDING.indexOf(plan);
  return isUpgrade || isLatestPurchase(context, receipt);
}

export async function applyReceipt(dependencies: Dependencies, owner: Member, receiptText: string) {
  const receipt = await dependencies.verifyReceipt(receiptText);
  if (!receipt) {
    throw new ApiError(400, 'invalid_receipt', 'The store did not confirm this purchase.');
  }
  return changeStudio(dependencies, owner, async (context) => {
    if (receipt.expiresAt <= context.now) {
      throw new ApiError(400, 'expired_receipt', 'This purchase has ended.');
    }
    const isApplicable = await isReceiptApplicable(context, receipt);
    const isFirstUse = await claimPurchase(context, receipt);
    // A replayed receipt counts only when it outlasts an expired plan, so that no paid time is lost.
    if (isApplicable && (isFirstUse || hasPlanExpired(context.studio, context.now))) {
      await writeEntitlement(context.db, owner.studioId, receipt);
    }
    return getStudio(context, owner);
  });
}

/** The operator's override. Returns the studio's name, or null when no studio has the slug. */
export function setPlan(
  { db, clock }: Pick<Dependencies, 'db' | 'clock'>,
  slug: string,
  entitlement: Entitlement,
): Promise<string | null> {
  return db.transaction(async (tx) => {
    const [studio] = await tx
      .select({ id: studios.id, name: studios.name })
      .from(studios)
      .where(eq(studios.slug, slug))
      .for('no key update');
    if (!studio) return null;

    await writeEntitlement(tx, studio.id, entitlement);
    // Recorded as a purchase, so that an earlier receipt cannot lower the plan again.
    await tx.insert(purchases).values({
      transactionId: `operator-${randomUUID()}`,
      studioId: studio.id,
      purchasedAt: clock.now(),
    });
    return studio.name;
  });
}
