import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { toast } from 'sonner-native';

import { chunkedStorage } from '@/api/chunked-storage';
import { App } from '@/app';
import { navigationRef } from '@/navigation/studio-navigator';

import { buildTokens } from './api/account-factory';
import { createFakeServer } from './api/fake-server';
import { createTestServices } from './services';

const renderedServers = [];

// The toast store is global, so a toast would otherwise appear in the next test.
afterEach(() => {
  act(() => void toast.dismiss());
});

afterEach(() => {
  expect(renderedServers.splice(0).flatMap((server) => server.unhandledRequests)).toEqual([]);
});

/** Waits for the navigator, then opens the screen `name`. */
export async function navigate(name, params) {
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  await act(async () => navigationRef.navigate(name, params));
}

export function getCurrentRoute() {
  return navigationRef.current?.getCurrentRoute();
}

/** Waits for an enabled control, then presses it. */
export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

/** Waits for the text field with this label, then replaces its text. */
export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** The cache is written up to a second after a change. */
export async function waitForCachedText(text) {
  await waitFor(async () => expect(await chunkedStorage.getItem('query-cache')).toContain(text));
}

/** Renders the whole app. Without `tokens` it starts from what is in AsyncStorage. */
export async function launchApp({ connection, tokens, route, services: overrides }) {
  const services = createTestServices(connection, overrides);
  if (tokens) await services.api.sessionStore.save(tokens);
  render(<App services={services} />);
  await act(() => services.api.sessionStore.load());
  if (route) await navigate(...route);

  /** Simulates a cold start: only AsyncStorage is kept. */
  async function restart() {
    screen.unmount();
    return launchApp({ connection, services: overrides });
  }
  return { services, restart };
}

/** Renders the whole app against a fake server, by default as the owner of a Pro studio. */
export async function renderApp({
  server = createFakeServer(),
  isSignedIn = true,
  ...options
} = {}) {
  renderedServers.push(server);
  const tokens = isSignedIn ? buildTokens({ userId: server.state.me.id }) : undefined;
  return { server, ...(await launchApp({ connection: server, tokens, ...options })) };
}
