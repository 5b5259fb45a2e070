import { screen } from '@testing-library/react-native';

import { addMonths, getToday } from '@/lib/dates';

import { buildStudio } from '../../../../test/api/account-factory';
import { createFakeServer } from '../../../../test/api/fake-server';
import { buildTour } from '../../../../test/api/tour-factory';
import { press, renderApp } from '../../../../test/render-app';
import { getRowTitles } from '../../../../test/tour-list';

const buildTourEndingIn = (monthCount, overrides) =>
  buildTour({ termEndDate: addMonths(getToday(), monthCount), termMonths: 12, ...overrides });

const renderForecast = (state) =>
  renderApp({ server: createFakeServer(state), route: ['Forecast'] });

it('opens from the summary card, and counts a 6-month term twice', async () => {
  const tours = [buildTourEndingIn(2, { termMonths: 6, renewalPrice: '60.00' })];
  await renderApp({ server: createFakeServer({ tours }) });

  await press(/Next 12 months/);

  expect(await screen.findByText('from 2 renewals')).toBeOnTheScreen();
  expect(screen.getByText('$120')).toBeOnTheScreen();
});

it("lists a month's tours when its bar is pressed", async () => {
  await renderForecast({
    tours: [
      buildTourEndingIn(1, { title: 'Loft', renewalPrice: '60.00' }),
      buildTourEndingIn(4, { title: 'Villa', renewalPrice: '90.00' }),
    ],
  });

  await press(/\$90, 1 renewal$/, 'tab');

  expect(getRowTitles()).toEqual(['Villa']);
});

it('shows one currency at a time', async () => {
  await renderForecast({
    tours: [
      buildTourEndingIn(1, { title: 'Paris', renewalPrice: '60.00', currency: 'EUR' }),
      buildTourEndingIn(1, { title: 'Boston', renewalPrice: '90.00' }),
    ],
  });

  await press('USD');

  expect(getRowTitles()).toEqual(['Boston']);
});

it('says what is missing when no renewal is due', async () => {
  await renderForecast({ tours: [buildTour()] });

  expect(await screen.findByText('No renewals ahead')).toBeOnTheScreen();
});

it('is locked on the Free plan', async () => {
  await renderForecast({ studio: buildStudio({ plan: 'free' }), tours: [buildTourEndingIn(1)] });

  expect(await screen.findByText('See the year ahead')).toBeOnTheScreen();
});
