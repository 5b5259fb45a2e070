import { screen, waitFor } from '@testing-library/react-native';

import { buildMe, buildStudio } from '../../../test/api/account-factory';
import { createFakeServer } from '../../../test/api/fake-server';
import { setAirplaneMode } from '../../../test/network';
import { fillField, getCurrentRoute, press, renderApp } from '../../../test/render-app';

const SETTINGS = ['Tabs', { screen: 'Settings' }];
const STUDIO_SETTINGS = ['StudioSettings'];
const DELETE_ACCOUNT = ['DeleteAccount'];

function renderRoute(route, { studio, role = 'owner', ...state } = {}) {
  const server = createFakeServer({ studio: buildStudio(studio), me: buildMe({ role }), ...state });
  return renderApp({ server, route });
}

describe('Settings', () => {
  it.each([
    ['Free plan, 7 of 10 tours', { plan: 'free', tourCount: 7 }],
    [
      'Pro plan, 48 of 250 tours • until Nov 3, 2027',
      { tourCount: 48, planExpiresAt: '2027-11-03T12:00:00.000Z' },
    ],
    ['Studio plan, 400 tours', { plan: 'studio', tourCount: 400 }],
  ])('shows "%s"', async (name, studio) => {
    await renderRoute(SETTINGS, { studio });

    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('says what an ended plan made read-only', async () => {
    await renderRoute(SETTINGS, {
      studio: { plan: 'free', tourCount: 14, planExpiresAt: '2026-12-20T12:00:00.000Z' },
    });

    expect(await screen.findByText('Paid plan ended Dec 20, 2026')).toBeOnTheScreen();
    expect(
      screen.getByText('Nothing was deleted. Read-only until you upgrade: 4 tours.'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Name and address', 'StudioSettings'],
    ['Members', 'Members'],
    ['Import tours', 'Import'],
    ['Browser extension', 'Extension'],
    ['Export', 'Export'],
    ['Privacy', 'Privacy'],
    ['Delete account', 'DeleteAccount'],
  ])('opens "%s"', async (label, expectedRouteName) => {
    await renderRoute(SETTINGS);

    await press(label);

    expect(getCurrentRoute().name).toBe(expectedRouteName);
  });

  it('offers a member no restore', async () => {
    await renderRoute(SETTINGS, { role: 'member', studio: { plan: 'studio' } });

    expect(await screen.findByText('North Lens • Member')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Restore purchases' })).toBeNull();
  });

  it('explains an invitation that cannot be accepted until it is declined', async () => {
    const invite = {
      id: 'invite-1',
      studioName: 'Atlas',
      ownerName: 'Ana Ruiz',
      refusalReason: 'You have a studio.',
    };
    await renderRoute(SETTINGS, { receivedInvites: [invite] });
    await screen.findByText('You have a studio.');

    await press('Decline invitation');

    await waitFor(() => expect(screen.queryByText('You have a studio.')).toBeNull());
  });

  it('signs out', async () => {
    await renderRoute(SETTINGS);

    await press('Sign out');

    expect(await screen.findByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen();
  });
});

describe('Studio settings', () => {
  it('shows the new name in Settings', async () => {
    await renderRoute(SETTINGS);
    await press('Name and address');

    await fillField('Studio name', 'South Lens');
    await press('Save');

    expect(await screen.findByText('South Lens • Owner')).toBeOnTheScreen();
  });

  it('warns that links to the old address stop', async () => {
    await renderRoute(STUDIO_SETTINGS);

    await fillField('Gallery address', 'south-lens');

    expect(await screen.findByText('south-lens is available')).toBeOnTheScreen();
    expect(
      screen.getByText(/end in \/g\/north-lens no longer lead to your gallery/),
    ).toBeOnTheScreen();
  });

  it('keeps a taken address in the form with its error', async () => {
    await renderRoute(STUDIO_SETTINGS, { takenSlugs: ['south-lens'] });

    await fillField('Gallery address', 'south-lens');
    await press('Save');

    expect(await screen.findByText('This address is taken. Try another.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Gallery address')).toHaveDisplayValue('south-lens');
  });

  it.each(['owner', 'member'])(
    'saves only the time zone that the %s found by city',
    async (role) => {
      const { server } = await renderRoute(STUDIO_SETTINGS, { role, studio: { plan: 'studio' } });

      await press('Time zone');
      await fillField('Search by city or country', 'mumbai');
      await press('Kolkata', 'radio');
      await press('Save');

      await screen.findByText('Studio saved');
      expect(server.getRequests('patch', '/studio')[0].body).toEqual({ timeZone: 'Asia/Kolkata' });
    },
  );

  it('marks a time zone that is saved under an older name', async () => {
    await renderRoute(STUDIO_SETTINGS, { studio: { timeZone: 'Asia/Calcutta' } });

    await press('Time zone');

    expect(await screen.findByRole('radio', { name: 'Kolkata' })).toBeChecked();
  });

  it('tells a member why the name is locked', async () => {
    await renderRoute(STUDIO_SETTINGS, { role: 'member', studio: { plan: 'studio' } });

    expect(await screen.findByLabelText('Studio name')).toBeDisabled();
    expect(
      screen.getByText('Only the studio’s owner can change its name and address.'),
    ).toBeOnTheScreen();
  });

  it('asks before leaving with changes', async () => {
    await renderRoute(STUDIO_SETTINGS);
    await fillField('Studio name', 'South Lens');

    await press('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('Delete account', () => {
  it('tells an owner that the studio and its members go', async () => {
    await renderRoute(DELETE_ACCOUNT, {
      studio: { plan: 'studio', tourCount: 48, memberCount: 3 },
    });

    expect(await screen.findByText('North Lens and its 48 tours')).toBeOnTheScreen();
    expect(screen.getByText('Access for 2 members')).toBeOnTheScreen();
  });

  it("tells a member that the studio's records stay", async () => {
    await renderRoute(DELETE_ACCOUNT, { role: 'member', studio: { plan: 'studio' } });

    expect(await screen.findByText('The studio’s records stay')).toBeOnTheScreen();
  });

  it('offers an export', async () => {
    await renderRoute(DELETE_ACCOUNT);

    await press('Export');

    expect(getCurrentRoute().name).toBe('Export');
  });

  it('deletes nothing without confirmation', async () => {
    const { server } = await renderRoute(DELETE_ACCOUNT);

    await press('Delete my account');
    await press('Keep my account');

    expect(server.getRequests('delete', '/me')).toEqual([]);
  });

  it('returns to Sign in after deleting', async () => {
    const { server } = await renderRoute(DELETE_ACCOUNT);

    await press('Delete my account');
    await press('Delete for good');

    expect(await screen.findByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen();
    expect(server.getRequests('delete', '/me')).toHaveLength(1);
  });

  it('stays signed in and shows a failure', async () => {
    const { server } = await renderRoute(DELETE_ACCOUNT);
    server.fail('delete', '/me');

    await press('Delete my account');
    await press('Delete for good');

    expect(await screen.findByText('Server error.')).toBeOnTheScreen();
    expect(getCurrentRoute().name).toBe('DeleteAccount');
  });

  it('is disabled while offline', async () => {
    await renderRoute(DELETE_ACCOUNT);
    const button = await screen.findByRole('button', { name: 'Delete my account' });

    setAirplaneMode(true);

    await waitFor(() => expect(button).toBeDisabled());
  });
});
