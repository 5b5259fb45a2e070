import { screen } from '@testing-library/react-native';

import { createFakeServer } from './api/fake-server';
import { fillField, press, renderApp } from './render-app';

export const TOUR_URL = 'https://tours.example/smith-loft';

export async function renderForm(server = createFakeServer(), params = undefined) {
  await renderApp({ server, route: ['TourForm', params] });
  return server;
}

export async function fillRequiredFields() {
  await fillField('Tour link', TOUR_URL);
  await fillField('Title', 'Smith loft');
}

export async function saveTour(server) {
  await press('Save tour');
  await screen.findByText('Tour added');
  return server.getRequests('post', '/tours')[0].body;
}
