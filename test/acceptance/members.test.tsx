import { screen } from '@testing-library/react-native';

import { fillField, navigate, press } from '../render-app';
import { setUpServer } from './harness';

const server = setUpServer();

async function createMember(owner) {
  const member = await server.createUser();
  const invite = await owner.post('/invites', { email: member.email });
  await member.post(`/me/invites/${invite.id}/accept`);
  return member;
}

it('offers the studio to the address that the owner invited', async () => {
  await server.renderApp({
    user: await server.createOwner({ plan: 'studio' }),
    route: ['Members'],
  });
  await press('Invite someone');
  await fillField('E-mail address', 'Jo@Test.example');
  await press('Send invitation');
  await screen.findByText('2 of 10 seats used');
  screen.unmount();
  const invitedUser = await server.createUser('jo@test.example');
  await server.renderApp({ user: invitedUser });

  await press('Join North Lens');

  expect(await screen.findByText('No tours yet')).toBeOnTheScreen();
  expect((await invitedUser.get('/me')).role).toBe('member');
});

it('returns a removed member to Sign in on their next request', async () => {
  const owner = await server.createOwner({ plan: 'studio' });
  const member = await createMember(owner);
  await server.renderApp({ user: member });
  await screen.findByText('No tours yet');

  await owner.delete(`/members/${(await member.get('/me')).id}`);
  await navigate('Members');

  expect(await screen.findByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen();
});

it("deletes an owner's account with its studio", async () => {
  const owner = await server.createOwner({ slug: 'deleted-studio' });
  await server.renderApp({ user: owner, route: ['DeleteAccount'] });

  await press('Delete my account');
  await press('Delete for good');

  expect(await screen.findByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen();
  const newUser = await server.createUser();
  expect(await newUser.get('/slugs/deleted-studio')).toMatchObject({ slug: 'deleted-studio' });
});
