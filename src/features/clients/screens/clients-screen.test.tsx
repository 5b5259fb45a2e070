import { screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { buildStudio } from '../../../../test/api/account-factory';
import { buildClient } from '../../../../test/api/client-factory';
import { createFakeServer, createProblem } from '../../../../test/api/fake-server';
import { buildTour, getDateInDays } from '../../../../test/api/tour-factory';
import { fillField, getCurrentRoute, press, renderApp } from '../../../../test/render-app';

function openClients(state = {}, server = createFakeServer(state)) {
  return renderApp({ server, route: ['Tabs', { screen: 'Clients' }] });
}

function openClient(client, state = {}) {
  const server = createFakeServer({ clients: [client], ...state });
  return renderApp({ server, route: ['ClientDetail', { clientId: client.id }] });
}

describe('the list', () => {
  it("shows a client's tour count and days to the next expiry", async () => {
    const client = buildClient();
    const tours = [5, 90].map((dayCount) =>
      buildTour({ clientId: client.id, termEndDate: getDateInDays(dayCount) }),
    );

    await openClients({ clients: [client], tours });

    expect(
      await screen.findByLabelText(/^Oakline Realty, 2 tours • next expiry .*, 5 days$/),
    ).toBeOnTheScreen();
  });

  it('finds a client by company, ignoring accents', async () => {
    const clients = [buildClient(), buildClient({ name: 'Lena', company: 'Café Müller' })];
    await openClients({ clients });

    await fillField('Search clients', 'muller');

    expect(screen.getByText('Lena')).toBeOnTheScreen();
    expect(screen.queryByText('Oakline Realty')).toBeNull();
  });

  it('leads to Plans on Free', async () => {
    await openClients({ studio: buildStudio({ plan: 'free' }) });

    await press('See plans');

    expect(getCurrentRoute().name).toBe('Plans');
  });

  it('stays visible and read-only after a downgrade', async () => {
    await openClients({ studio: buildStudio({ plan: 'free' }), clients: [buildClient()] });

    expect(await screen.findByText('Oakline Realty')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'New client' })).toBeNull();
  });

  it('does not offer Pro to a read-only member of a Pro studio', async () => {
    await openClients({ studio: buildStudio({ plan: 'pro', isReadOnly: true }) });

    expect(await screen.findByText(/^Clients are read-only/)).toBeOnTheScreen();
    expect(screen.queryByText(/come with Pro/)).not.toBeOnTheScreen();
  });

  it('shows a failed load as an error', async () => {
    const server = createFakeServer();
    server.fail('get', '/clients');

    await openClients({}, server);

    expect(await screen.findByText('Server error.')).toBeOnTheScreen();
  });
});

describe('the form', () => {
  it('adds a client to the list', async () => {
    await openClients();

    await press('Add client');
    await fillField('Name', 'Crestview Homes');
    await press('Save client');

    expect(await screen.findByLabelText('Crestview Homes, No tours')).toBeOnTheScreen();
  });

  it('shows a field error and keeps what was typed', async () => {
    const { server } = await openClients();
    const errors = [{ field: 'email', message: 'Enter an e-mail address.' }];
    server.fail('post', '/clients', createProblem(400, 'Invalid.', { errors }));

    await press('Add client');
    await fillField('E-mail', 'crestview');
    await press('Save client');

    expect(await screen.findByText('Enter an e-mail address.')).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('crestview');
  });

  it('asks before it discards a change', async () => {
    await openClients();

    await press('Add client');
    await fillField('Name', 'Crestview Homes');
    await press('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it("sends only the changed fields, so that a teammate's edit is kept", async () => {
    const { server } = await openClient(buildClient());

    await press('Edit client');
    await fillField('Notes', 'Net 30');
    await press('Save client');

    await screen.findByText('Client saved');
    expect(server.getRequests('patch', '/clients/{id}')[0].body).toEqual({ notes: 'Net 30' });
  });

  it('shows an edit on the detail screen', async () => {
    await openClient(buildClient());

    await press('Edit client');
    await fillField('Notes', 'Net 30');
    await press('Save client');

    expect(await screen.findByText('Net 30')).toBeOnTheScreen();
  });
});

describe('the detail screen', () => {
  it('opens the mail app', async () => {
    await openClient(buildClient({ email: 'accounts@oakline.example' }));

    await press('E-mail');

    expect(openURL).toHaveBeenCalledWith('mailto:accounts@oakline.example');
  });

  it.each([
    ['+1 (555) 0142 ext. 12', 'tel:+15550142'],
    ['+44 (0)20 7946 0000', 'tel:+442079460000'],
  ])('dials %s as %s', async (phone, expectedUrl) => {
    await openClient(buildClient({ phone }));

    await press('Call');

    expect(openURL).toHaveBeenCalledWith(expectedUrl);
  });

  it('starts a new tour for the client', async () => {
    const client = buildClient();
    await openClient(client);

    await press('Add tour');

    expect(getCurrentRoute()).toMatchObject({ name: 'TourForm', params: { clientId: client.id } });
  });

  it('deletes a client without tours after a confirmation, and goes back', async () => {
    const { server } = await openClient(buildClient());

    await press('Delete client');
    await press('Delete');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Attention'));
    expect(server.state.clients).toEqual([]);
  });

  it('asks for reassignment when the only tour is archived', async () => {
    const client = buildClient();
    await openClient(client, { tours: [buildTour({ clientId: client.id, isArchived: true })] });

    await press('Delete client');

    expect(await screen.findByText('Reassign the tours first')).toBeOnTheScreen();
  });
});
