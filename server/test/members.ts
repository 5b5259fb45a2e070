import { createOfflineAlerts } from '../src/modules/alerts/offline-alerts.ts';
import { context } from './context.ts';
import { createOwner, setTourColumns } from './factories.ts';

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

/** Marks the tour offline, which leaves an alert pending for everyone in the studio. */
export async function startOutage({ studioId }, tour) {
  const offlineSince = context.clock.now();
  await setTourColumns(tour, { health: 'offline', offlineSince });
  await createOfflineAlerts(context.db, [
    { studioId, tourId: tour.id, offlineSince, httpStatus: 404, error: 'http_error' },
  ]);
}
