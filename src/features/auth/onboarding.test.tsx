import { act, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { BackHandler } from 'react-native';

import { buildMe } from '../../../test/api/account-factory';
import { createFakeServer, createProblem } from '../../../test/api/fake-server';
import { fillField, press, renderApp } from '../../../test/render-app';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: () => [{ timeZone: 'Europe/Lisbon' }],
}));

const INVITE = { id: 'invite-1', studioName: 'Atlas', ownerName: 'Ana Ruiz', refusalReason: null };

function createNewUserServer(state) {
  const server = createFakeServer({ me: buildMe({ role: null, studioId: null }), ...state });
  server.on('post', '/me/invites/{id}/accept', () => {
    server.state.me = buildMe({ role: 'member' });
    return server.state.studio;
  });
  return server;
}

const findAttentionTab = () => screen.findByRole('tab', { name: 'Attention' });

describe('Studio set-up', () => {
  it("creates the studio in the device's time zone, and refreshes the token", async () => {
    const { server } = await renderApp({ server: createNewUserServer() });

    await fillField('Studio name', ' North Lens ');
    await press('Create studio');

    await findAttentionTab();
    expect(server.getRequests('post', '/studios')[0].body).toEqual({
      name: 'North Lens',
      slug: 'north-lens',
      timeZone: 'Europe/Lisbon',
    });
    expect(server.getRequests('post', '/auth/refresh')).toHaveLength(1);
  });

  it("creates the studio in UTC when the server refuses the device's time zone", async () => {
    const server = createNewUserServer();
    const errors = [{ field: 'timeZone', message: 'Choose a time zone from the list.' }];
    server.on('post', '/studios', ({ body }) => {
      if (body.timeZone !== 'UTC') throw createProblem(400, 'Invalid.', { errors });
      server.state.me = buildMe();
      return server.state.studio;
    });
    await renderApp({ server });
    await fillField('Studio name', 'North Lens');

    await press('Create studio');

    expect(await findAttentionTab()).toBeOnTheScreen();
  });

  it('stops suggesting a slug once the user has edited it', async () => {
    await renderApp({ server: createNewUserServer() });
    await fillField('Gallery address', 'nl-360');

    await fillField('Studio name', 'North Lens');

    expect(screen.getByLabelText('Gallery address')).toHaveDisplayValue('nl-360');
  });

  it('says that a slug is taken before the form is submitted', async () => {
    await renderApp({ server: createNewUserServer({ takenSlugs: ['north-lens'] }) });

    await fillField('Studio name', 'North Lens');

    expect(await screen.findByText('north-lens is taken. Try another address.')).toBeOnTheScreen();
  });

  it('shows a field error and sends nothing for an invalid slug', async () => {
    const { server } = await renderApp({ server: createNewUserServer() });
    await fillField('Studio name', 'North Lens');
    await fillField('Gallery address', 'north lens');

    await press('Create studio');

    expect(
      await screen.findByText('Use only lowercase letters, digits and hyphens.'),
    ).toBeOnTheScreen();
    expect(server.getRequests('post', '/studios')).toEqual([]);
  });

  it("puts the server's refusal on the slug field and keeps what was typed", async () => {
    await renderApp({ server: createNewUserServer({ takenSlugs: ['north-lens'] }) });
    await fillField('Studio name', 'North Lens');

    await press('Create studio');

    expect(await screen.findByText('This address is taken. Try another.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Studio name')).toHaveDisplayValue('North Lens');
  });

  it('opens the studio when it was created but the reply was lost', async () => {
    const server = createNewUserServer();
    server.on('post', '/studios', () => {
      server.state.me = buildMe();
      throw new AxiosError('Timeout', AxiosError.ECONNABORTED);
    });
    await renderApp({ server });
    await fillField('Studio name', 'North Lens');

    await press('Create studio');

    expect(await findAttentionTab()).toBeOnTheScreen();
  });
});

describe('Joining a studio', () => {
  it('joins the inviting studio', async () => {
    await renderApp({ server: createNewUserServer({ receivedInvites: [INVITE] }) });

    await press('Join Atlas');

    expect(await findAttentionTab()).toBeOnTheScreen();
  });

  it('joins the selected one of several studios', async () => {
    const invites = [INVITE, { ...INVITE, id: 'invite-2', studioName: 'Voss' }];
    const { server } = await renderApp({
      server: createNewUserServer({ receivedInvites: invites }),
    });

    await press(/Voss/, 'radio');
    await press('Join Voss');

    await findAttentionTab();
    expect(server.getRequests('post', '/me/invites/{id}/accept')[0].params.id).toBe('invite-2');
  });

  it('lets an invited user set up their own studio', async () => {
    await renderApp({ server: createNewUserServer({ receivedInvites: [INVITE] }) });

    await press('Create my own studio instead');

    expect(await screen.findByText('Name your studio')).toBeOnTheScreen();
  });

  it("returns from set-up to the invite on Android's back button", async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderApp({ server: createNewUserServer({ receivedInvites: [INVITE] }) });
    await press('Create my own studio instead');
    const [, handleBackPress] = addEventListener.mock.lastCall;

    const isHandled = await act(async () => handleBackPress());

    expect(isHandled).toBe(true);
    expect(screen.getByRole('button', { name: 'Join Atlas' })).toBeOnTheScreen();
  });

  it('explains an invite that cannot be accepted', async () => {
    const invites = [{ ...INVITE, refusalReason: 'Its plan has ended.' }];

    await renderApp({ server: createNewUserServer({ receivedInvites: invites }) });

    expect(await screen.findByText('Its plan has ended.')).toBeOnTheScreen();
  });

  it('does not offer set-up while the invites are unknown', async () => {
    const server = createNewUserServer();
    server.fail('get', '/me/invites', createProblem(500, 'Server error.'));

    await renderApp({ server });

    expect(await screen.findByText('Server error.')).toBeOnTheScreen();
    expect(screen.queryByText('Name your studio')).toBeNull();
  });
});
