import type { UserRow } from '../../db/schema/users.ts';

export interface User extends Pick<UserRow, 'email' | 'displayName' | 'studioId' | 'role'> {
  userId: string;
  sessionId: string;
}

export interface Member {
  userId: string;
  studioId: string;
  role: NonNullable<UserRow['role']>;
}
