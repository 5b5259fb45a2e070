import { eq } from 'drizzle-orm';
import { getOnlyRow } from '../src/db/queries.ts';
import { invites } from '../src/db/schema/members.ts';
import { studios } from '../src/db/schema/studios.ts';
import { addMilliseconds, DAY_MS } from '../src/lib/clock.ts';
import { DEMO_ACCOUNTS } from './demo/accounts.ts';
import { TEAM_STUDIO } from './demo/small-studios.ts';
import type { FakeDependencies } from './fake-dependencies.ts';

export async function seedInvites({ db, clock }: FakeDependencies): Promise<void> {
  const studio = await db
    .select({ id: studios.id })
    .from(studios)
    .where(eq(studios.slug, TEAM_STUDIO.studio.slug))
    .then(getOnlyRow);
  await db.insert(invites).values({
    studioId: studio.id,
    email: DEMO_ACCOUNTS.invited.email,
    isEmailSent: true,
    createdAt: addMilliseconds(clock.now(), -2 * DAY_MS),
  });
}
