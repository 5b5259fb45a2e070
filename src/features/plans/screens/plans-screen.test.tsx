import { screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { createBilling } from '@/services/billing';

import { buildMe, buildStudio } from '../../../../test/api/account-factory';
import { createFakeServer, createProblem } from '../../../../test/api/fake-server';
import { buildTour } from '../../../../test/api/tour-factory';
import { buildEntitlement, createFakeBilling } from '../../../../test/fake-billing';
import { setAirplaneMode } from '../../../../test/network';
import {
  fillField,
  getCurrentRoute,
  navigate,
  press,
  renderApp,
} from '../../../../test/render-app';

function renderPlans({ studio = {}, role = 'owner', params, billing = createFakeBilling() } = {}) {
  const server = createFakeServer({
    studio: buildStudio({ plan: 'free', ...studio }),
    me: buildMe({ role }),
  });
  return renderApp({ server, route: ['Plans', params], services: { billing } });
}

describe('comparison', () => {
  it("shows the server's limits and the store's prices", async () => {
    await renderPlans();

    expect(await screen.findByRole('radio', { name: 'Pro' })).toHaveTextContent(
      /\$12 a month.*250 tours/,
    );
    expect(screen.getByRole('radio', { name: 'Studio' })).toHaveTextContent(
      /\$29 a month.*Up to 10 members/,
    );
  });

  it('shows why it was opened', async () => {
    await renderPlans({ params: { reason: 'Client records come with Pro and Studio.' } });

    expect(await screen.findByText('Client records come with Pro and Studio.')).toBeOnTheScreen();
  });

  it.each([
    ['Pro', { tourCount: 10 }],
    ['Studio', { tourCount: 400 }],
    ['Studio', { memberCount: 3 }],
    ['Studio', { plan: 'pro', tourCount: 250 }],
  ])('suggests %s for %j', async (name, studio) => {
    await renderPlans({ studio, params: { reason: 'Your plan is full.' } });

    expect(await screen.findByRole('radio', { name })).toBeChecked();
  });

  it('says what a lower plan makes read-only', async () => {
    await renderPlans({ studio: { plan: 'studio', tourCount: 400, memberCount: 2 } });

    await press('Pro', 'radio');

    expect(screen.getByText('On Pro, 150 tours and 1 member will be read-only.')).toBeOnTheScreen();
  });

  it('says that a lower plan replaces the current one at once', async () => {
    await renderPlans({ studio: { plan: 'studio' } });

    await press('Pro', 'radio');

    expect(screen.getByText('Pro replaces your Studio plan at once.')).toBeOnTheScreen();
  });

  it('says when a paid plan returns to Free', async () => {
    await renderPlans({ studio: { plan: 'pro', planExpiresAt: '2027-11-03T12:00:00.000Z' } });

    await press('Free', 'radio');

    expect(screen.getByText(/you return to Free on Nov 3, 2027/)).toBeOnTheScreen();
  });

  it('tells a member why they cannot buy or restore', async () => {
    await renderPlans({ role: 'member', studio: { plan: 'studio' } });

    expect(await screen.findByRole('radio', { name: 'Pro' })).toBeDisabled();
    expect(screen.getByText('Only the studio’s owner can change the plan.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Continue with|Restore/ })).toBeNull();
  });

  it('loads again after a failure', async () => {
    const server = createFakeServer();
    const restoreRoute = server.fail('get', '/plans');
    await renderApp({ server, route: ['Plans'] });
    await screen.findByText('Server error.');
    restoreRoute();

    await press('Retry');

    expect(await screen.findByRole('radio', { name: 'Pro, current plan' })).toBeChecked();
  });
});

describe('purchase', () => {
  it('applies the plan and closes', async () => {
    const { server } = await renderPlans();

    await press('Studio', 'radio');
    await press('Continue with Studio');

    expect(await screen.findByText('Your studio is on the Studio plan')).toBeOnTheScreen();
    expect(server.state.studio.plan).toBe('studio');
    await waitFor(() => expect(getCurrentRoute().name).toBe('Attention'));
  });

  it.each([
    ['cancelled', 'You cancelled the purchase. Your plan has not changed.'],
    ['failed', 'The purchase did not go through. Your plan has not changed.'],
  ])('keeps the plan when it is %s', async (purchaseFailure, expectedMessage) => {
    const { server } = await renderPlans({ billing: createFakeBilling({ purchaseFailure }) });

    await press('Continue with Pro');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(server.state.studio.plan).toBe('free');
  });

  it('points to Restore when the receipt is not confirmed', async () => {
    const { server } = await renderPlans();
    server.fail('post', '/billing/verify');

    await press('Continue with Pro');

    expect(await screen.findByText(/If you were charged, tap Restore/)).toBeOnTheScreen();
  });

  it('is disabled while offline', async () => {
    await renderPlans();
    const button = await screen.findByRole('button', { name: 'Continue with Pro' });

    setAirplaneMode(true);

    await waitFor(() => expect(button).toBeDisabled());
  });
});

describe('restore', () => {
  it('applies a purchase and drops the reason', async () => {
    const billing = createFakeBilling({ restoredEntitlement: buildEntitlement('pro') });
    await renderPlans({ billing, params: { reason: 'Your plan is full.' } });

    await press('Restore');

    expect(await screen.findByRole('radio', { name: 'Pro, current plan' })).toBeChecked();
    expect(screen.queryByText('Your plan is full.')).toBeNull();
  });

  it('says when there is no purchase', async () => {
    await renderPlans();

    await press('Restore');

    expect(
      await screen.findByText('No purchase found. You are on the Free plan.'),
    ).toBeOnTheScreen();
  });

  it("shows the server's refusal", async () => {
    const { server } = await renderPlans({
      billing: createFakeBilling({ restoredEntitlement: buildEntitlement('pro') }),
    });
    server.fail(
      'post',
      '/billing/verify',
      createProblem(409, 'This purchase belongs to another studio.'),
    );

    await press('Restore');

    expect(await screen.findByText('This purchase belongs to another studio.')).toBeOnTheScreen();
  });

  it("applies the device's purchase at launch", async () => {
    const server = createFakeServer({ studio: buildStudio({ plan: 'free' }) });
    const billing = createFakeBilling({ currentEntitlement: buildEntitlement('pro') });
    await renderApp({ server, services: { billing } });

    await navigate('Plans');

    expect(await screen.findByRole('radio', { name: 'Pro, current plan' })).toBeOnTheScreen();
  });
});

describe('a 402 for a plan that has ended since it was loaded', () => {
  async function saveClientAfterDowngrade() {
    const server = createFakeServer({ tours: [buildTour()] });
    await renderApp({ server, route: ['ClientForm'] });
    await fillField('Name', 'Crestview Homes');
    server.state.studio = buildStudio({ plan: 'free' });
    server.state.tours = [buildTour({ isReadOnly: true })];
    server.fail('post', '/clients', createProblem(402, 'This needs Pro.'));
    await press('Save client');
    await screen.findByRole('radio', { name: 'Free, current plan' });
  }

  it('keeps its reason on the screen', async () => {
    await saveClientAfterDowngrade();

    expect(screen.getByText('This needs Pro.')).toBeOnTheScreen();
  });

  it('reloads which tours are read-only', async () => {
    await saveClientAfterDowngrade();

    expect(await screen.findByText('Read-only', { hidden: true })).toBeOnTheScreen();
  });
});

describe('without a store', () => {
  it('writes to the contact about the selected plan', async () => {
    await renderPlans({ billing: createBilling() });

    await press('Ask about Pro');

    expect(decodeURIComponent(openURL.mock.lastCall[0])).toBe(
      'mailto:plans@panokeep.example?subject=Pro plan for North Lens&body=Please set up the Pro plan for my studio, North Lens (north-lens).',
    );
  });

  it('restores the plan that the operator set', async () => {
    const { server } = await renderPlans({ billing: createBilling() });
    await screen.findByRole('radio', { name: 'Free, current plan' });
    server.state.studio = buildStudio({ plan: 'studio' });

    await press('Restore');

    expect(await screen.findByRole('radio', { name: 'Studio, current plan' })).toBeOnTheScreen();
  });
});
