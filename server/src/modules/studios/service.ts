import { and, eq, isNull } from 'drizzle-orm';
import type { Config } from '../../config.ts';
import { getOnlyRow, isUniqueViolation } from '../../db/queries.ts';
import { studios } from '../../db/schema/studios.ts';
import { tours } from '../../db/schema/tours.ts';
import { users } from '../../db/schema/users.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, ForbiddenError } from '../../http/errors.ts';
import type { Member, User } from '../auth/caller.ts';
import type { NewStudio, StudioChanges, StudioResponse } from './schemas.ts';
import { changeStudio, loadStudioContext } from './studio-context.ts';

class SlugTakenError extends ApiError {
  constructor() {
    const message = 'This address is taken. Try another.';
    super(409, 'slug_taken', message, { errors: [{ field: 'slug', message }] });
  }
}

function rethrowSlugConflict(error: unknown): never {
  throw isUniqueViolation(error) ? new SlugTakenError() : error;
}

export function getGalleryUrl(config: Config, slug: string): string {
  return `${config.PUBLIC_BASE_URL}/g/${slug}`;
}

/** The caller's own slug counts as available. */
export async function checkSlug({ db, config }: Dependencies, user: User, slug: string) {
  const [studio] = await db.select({ id: studios.id }).from(studios).where(eq(studios.slug, slug));
  if (studio && studio.id !== user.studioId) throw new SlugTakenError();
  return { slug, galleryUrl: getGalleryUrl(config, slug) };
}

export async function getStudio(
  dependencies: Dependencies,
  member: Member,
): Promise<StudioResponse> {
  const { db, config, studio } = await loadStudioContext(dependencies, member);
  return {
    id: studio.id,
    name: studio.name,
    slug: studio.slug,
    timeZone: studio.timeZone,
    plan: studio.plan,
    planExpiresAt: studio.planExpiresAt,
    tourLimit: studio.tourLimit,
    memberLimit: studio.memberLimit,
    hasPaidFeatures: studio.hasPaidFeatures,
    isReadOnly: studio.isReadOnly,
    tourCount: await db.$count(tours, eq(tours.studioId, studio.id)),
    memberCount: await db.$count(users, eq(users.studioId, studio.id)),
    reminderLeadDays: studio.reminderLeadDays,
    galleryUrl: getGalleryUrl(config, studio.slug),
  };
}

export async function createStudio(dependencies: Dependencies, userId: string, input: NewStudio) {
  const studioId = await dependencies.db.transaction(async (tx) => {
    const [user] = await tx
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.id, userId), isNull(users.studioId)))
      .for('no key update');
    if (!user) throw new ApiError(409, 'already_in_studio', 'You already have a studio.');

    const { id } = await tx
      .insert(studios)
      .values({ ...input, createdAt: dependencies.clock.now() })
      .returning({ id: studios.id })
      .then(getOnlyRow, rethrowSlugConflict);
    await tx.update(users).set({ studioId: id, role: 'owner' }).where(eq(users.id, userId));
    return id;
  });
  return getStudio(dependencies, { userId, studioId, role: 'owner' });
}

export function updateStudio(dependencies: Dependencies, member: Member, changes: StudioChanges) {
  return changeStudio(dependencies, member, async (context) => {
    const { name = context.studio.name, slug = context.studio.slug } = changes;
    const isRenamed = name !== context.studio.name || slug !== context.studio.slug;
    if (isRenamed && member.role !== 'owner') {
      throw new ForbiddenError("Only the studio's owner can change its name and address.");
    }
    await context.db
      .update(studios)
      .set({ ...changes, name, slug })
      .where(eq(studios.id, member.studioId))
      .catch(rethrowSlugConflict);
    return getStudio(context, member);
  });
}
