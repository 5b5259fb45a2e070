import { eq } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { studios, type StudioRow } from '../../db/schema/studios.ts';
import type { Dependencies } from '../../dependencies.ts';
import { UnauthenticatedError } from '../../http/errors.ts';
import { getDateInTimeZone } from '../../lib/calendar-date.ts';
import type { Member } from '../auth/caller.ts';
import { getEffectivePlan, PLAN_LIMITS, PlanLimitError, type PlanLimits } from '../plans/plans.ts';

/** The caller's studio as it is now: `plan` and the limits have the plan's expiry applied. */
export interface Studio extends StudioRow, PlanLimits {
  /** The date in the studio's time zone. */
  today: string;
  /** The caller is a member, and the plan no longer includes members. */
  isReadOnly: boolean;
}

/** Dependencies bound to one member's request. Inside changeStudio, `db` is the transaction. */
export interface StudioContext extends Dependencies {
  member: Member;
  studio: Studio;
  now: Date;
}

function selectStudio(db: Database, member: Member) {
  return db.select().from(studios).where(eq(studios.id, member.studioId));
}

function createContext(dependencies: Dependencies, member: Member, row?: StudioRow): StudioContext {
  // The owner deleted the studio after this request was authenticated.
  if (!row) throw new UnauthenticatedError();
  const now = dependencies.clock.now();
  const plan = getEffectivePlan(row, now);
  const limits = PLAN_LIMITS[plan];
  const today = getDateInTimeZone(now, row.timeZone);
  const isReadOnly = member.role === 'member' && limits.memberLimit === 1;
  return { ...dependencies, member, now, studio: { ...row, ...limits, plan, today, isReadOnly } };
}

export async function loadStudioContext(dependencies: Dependencies, member: Member) {
  const [row] = await selectStudio(dependencies.db, member);
  return createContext(dependencies, member, row);
}

/**
 * Runs `change` in a transaction that holds the studio's row lock. A studio's writes therefore run
 * one at a time, and a limit that `change` checks still holds when it commits.
 */
export function changeStudio<Result>(
  dependencies: Dependencies,
  member: Member,
  change: (context: StudioContext) => Promise<Result>,
): Promise<Result> {
  return dependencies.db.transaction(async (tx) => {
    const [row] = await selectStudio(tx, member).for('no key update');
    const context = createContext({ ...dependencies, db: tx }, member, row);
    if (context.studio.isReadOnly) {
      throw new PlanLimitError('member_read_only', 'Members can edit only on the Studio plan.');
    }
    return change(context);
  });
}
