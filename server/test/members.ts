import { createOwner } from './factories.ts';

export const INVITED_EMAIL = 'jo@example.com';

export function createTeamOwner(columns = {}) {
  return createOwner({ plan: 'studio', ...columns });
}

export function postInvite(user, email = INVITED_EMAIL) {
  return user.post('/invites').send({ email });
}

export async function createInvite(owner, email?) {
  return (await postInvite(owner, email).expect(201)).body;
}

export async function listEmails(user, path) {
  return (await user.get(path).expect(200)).body.items.map(({ email }) => email);
}
