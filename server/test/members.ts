import { createOfflineAlerts } from '../src/modules/alerts/offline-alerts.ts';
import { context } from './context.ts';
import { createAgent, createOwner, setTourColumns } from './factories.ts';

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

/** Returns an agent that sends the token of a browser paired by `user`. */
export async function pairExtension(user) {
  const { code } = (await user.post('/pairing-codes')).body;
  const response = await createAgent()
    .post('/extension/pair')
    .send({ code, browserName: 'Chrome on Mac' })
    .expect(201);
  return createAgent(response.body.token);
}

/** Marks the tour offline, which leaves an alert pending for everyone in the studio. */
export async function startOutage({ studioId }, tour) {
  const offlineSince = context.clock.now();
  await setTourColumns(tour, { health: 'offline', offlineSince });
  await createOfflineAlerts(context.db, [
    { studioId, tourId: tour.id, offlineSince, httpStatus: 404, error: 'http_error' },
  ]);
}
