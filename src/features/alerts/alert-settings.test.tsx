import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { buildStudio } from '../../../test/api/account-factory';
import { createFakeServer } from '../../../test/api/fake-server';
import { setAirplaneMode } from '../../../test/network';
import { fillField, getCurrentRoute, press, renderApp } from '../../../test/render-app';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const CUSTOM_FIELD = 'Another number of days';
const FEED = { url: 'https://panokeep.example/calendar/first.ics' };

function renderScreen(name, state) {
  return renderApp({ server: createFakeServer(state), route: [name] });
}

it.each(['LeadTimes', 'EmailAlerts', 'CalendarFeed'])('%s leads to Plans on Free', async (name) => {
  await renderScreen(name, { studio: buildStudio({ plan: 'free' }) });

  await press('See plans');

  expect(getCurrentRoute().name).toBe('Plans');
});

describe('lead times', () => {
  it('are saved and then shown in Settings', async () => {
    await renderApp({ route: ['Tabs', { screen: 'Settings' }] });
    await press('Lead times');

    await press('30 days before', 'checkbox');
    await press('1 day before', 'checkbox');
    await press('Save lead times');

    expect(await screen.findByText('7 and 1 days')).toBeOnTheScreen();
  });

  it('include a typed number that was not added yet', async () => {
    const { server } = await renderScreen('LeadTimes');

    await fillField(CUSTOM_FIELD, '45');
    await press('Save lead times');

    await waitFor(() => expect(server.state.studio.reminderLeadDays).toEqual([45, 30, 7]));
  });

  it('refuse a number above 365 and keep it in the field', async () => {
    await renderScreen('LeadTimes');

    await fillField(CUSTOM_FIELD, '366');
    await press('Add');

    expect(screen.getByText('Use whole days from 0 to 365.')).toBeOnTheScreen();
    expect(screen.getByLabelText(CUSTOM_FIELD)).toHaveDisplayValue('366');
  });

  it('are limited to five', async () => {
    const studio = buildStudio({ reminderLeadDays: [90, 60, 30, 14, 7] });
    await renderScreen('LeadTimes', { studio });

    await fillField(CUSTOM_FIELD, '3');
    await press('Add');

    expect(screen.getByText('You have five lead times. Remove one first.')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: '1 day before' })).toBeDisabled();
  });

  it('warn when none is chosen', async () => {
    await renderScreen('LeadTimes', { studio: buildStudio({ reminderLeadDays: [7] }) });

    await press('7 days before', 'checkbox');

    expect(screen.getByText('With no lead time, you get no renewal reminders.')).toBeOnTheScreen();
  });

  it('keep the choice when saving fails', async () => {
    const { server } = await renderScreen('LeadTimes');
    server.fail('patch', '/studio');

    await press('14 days before', 'checkbox');
    await press('Save lead times');

    expect(await screen.findByText('Server error.')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: '14 days before' })).toBeChecked();
  });

  it('ask before changes are discarded', async () => {
    await renderScreen('LeadTimes');

    await press('14 days before', 'checkbox');
    await press('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('cannot be changed offline', async () => {
    await renderScreen('LeadTimes');

    await setAirplaneMode(true);

    expect(screen.getByRole('checkbox', { name: '7 days before' })).toBeDisabled();
  });
});

describe('e-mail alerts', () => {
  const SWITCH = 'Send me e-mail alerts';

  it('can be turned off', async () => {
    const { server } = await renderScreen('EmailAlerts');

    await press(SWITCH, 'switch');

    await screen.findByRole('switch', { name: SWITCH, checked: false, disabled: false });
    expect(server.state.emailAlerts.isEnabled).toBe(false);
  });

  it('stay on when the change fails', async () => {
    const { server } = await renderScreen('EmailAlerts');
    server.fail('put', '/me/email-alerts');

    await press(SWITCH, 'switch');

    await screen.findByText('Server error.');
    expect(await screen.findByRole('switch', { name: SWITCH, checked: true })).toBeOnTheScreen();
  });

  it('are said to be unavailable when the server cannot send e-mail', async () => {
    await renderScreen('EmailAlerts', { emailAlerts: { isAvailable: false, isEnabled: false } });

    expect(await screen.findByText('E-mail alerts are unavailable')).toBeOnTheScreen();
  });
});

describe('the calendar feed', () => {
  it('shows its link once it is created', async () => {
    await renderScreen('CalendarFeed');

    await press('Create private link');

    expect(await screen.findByText(/feed-1\.ics$/)).toBeOnTheScreen();
  });

  it('copies its link', async () => {
    await renderScreen('CalendarFeed', { calendarFeed: FEED });

    await press('Copy link');

    expect(setStringAsync).toHaveBeenCalledWith(FEED.url);
  });

  if (Platform.OS === 'ios') {
    it('opens as a subscription on iOS', async () => {
      await renderScreen('CalendarFeed', { calendarFeed: FEED });

      await press('Add to calendar');

      expect(openURL).toHaveBeenCalledWith('webcal://panokeep.example/calendar/first.ics');
    });
  } else {
    it('offers no subscription on Android', async () => {
      await renderScreen('CalendarFeed', { calendarFeed: FEED });

      await screen.findByRole('button', { name: 'Copy link' });

      expect(screen.queryByRole('button', { name: 'Add to calendar' })).not.toBeOnTheScreen();
    });
  }

  it('gets a new link after a confirmation', async () => {
    await renderScreen('CalendarFeed', { calendarFeed: FEED });

    await press('Replace link');
    await press('Create new link');

    expect(await screen.findByText(/feed-1\.ics$/)).toBeOnTheScreen();
  });

  it('is turned off after a confirmation', async () => {
    const { server } = await renderScreen('CalendarFeed', { calendarFeed: FEED });

    await press('Turn off feed');
    await press('Turn off');

    await screen.findByRole('button', { name: 'Create private link' });
    expect(server.state.calendarFeed).toEqual({ url: null });
  });

  it('shows in the sheet that turning it off failed', async () => {
    const { server } = await renderScreen('CalendarFeed', { calendarFeed: FEED });
    server.fail('delete', '/me/calendar-feed');

    await press('Turn off feed');
    await press('Turn off');

    expect(await screen.findByText('Server error.')).toBeOnTheScreen();
  });
});
