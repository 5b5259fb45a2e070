import type { Request } from 'express';
import type { Dependencies } from '../dependencies.ts';
import type { Member, User } from '../modules/auth/caller.ts';
import { findSessionUser } from '../modules/auth/sessions.ts';
import { findExtensionMember } from '../modules/pairing/extension-tokens.ts';
import { ApiError, ForbiddenError, UnauthenticatedError } from './errors.ts';

export interface CallerByAccess {
  public: null;
  /** Signed in, with or without a studio. */
  user: User;
  /** An owner or a member of a studio. */
  member: User & Member;
  owner: User & Member;
  /** A member, through the app or through a paired browser extension. */
  importer: Member & { isExtension: boolean };
}

export type Access = keyof CallerByAccess;

type Authenticator<Result> = (dependencies: Dependencies, token: string) => Promise<Result>;

const authenticateUser: Authenticator<User> = async (dependencies, token) => {
  const user = await findSessionUser(dependencies, token);
  if (!user) throw new UnauthenticatedError();
  return user;
};

const authenticateMember: Authenticator<User & Member> = async (dependencies, token) => {
  const { studioId, role, ...user } = await authenticateUser(dependencies, token);
  if (!studioId || !role) throw new ApiError(403, 'no_studio', 'Create or join a studio first.');
  return { ...user, studioId, role };
};

const AUTHENTICATORS: { [Key in Access]: Authenticator<CallerByAccess[Key]> } = {
  public: () => Promise.resolve(null),
  user: authenticateUser,
  member: authenticateMember,
  async owner(dependencies, token) {
    const member = await authenticateMember(dependencies, token);
    if (member.role !== 'owner') throw new ForbiddenError("Only the studio's owner can do this.");
    return member;
  },
  async importer(dependencies, token) {
    const extensionMember = await findExtensionMember(dependencies, token);
    if (extensionMember) return { ...extensionMember, isExtension: true };
    return { ...(await authenticateMember(dependencies, token)), isExtension: false };
  },
};

export function authenticateRequest<RouteAccess extends Access>(
  dependencies: Dependencies,
  request: Request,
  access: RouteAccess,
): Promise<CallerByAccess[RouteAccess]> {
  const token = /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1] ?? '';
  return AUTHENTICATORS[access](dependencies, token);
}
