import { waitFor } from '@testing-library/react-native';
import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';

import { createApiClient } from '@/api/client';

import { buildTokens } from '../../test/api/account-factory';
import { createFakeServer } from '../../test/api/fake-server';
import { createPushGateway } from './push-gateway';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const MESSAGE = { id: 'push-1', title: 'Renewal due', body: 'Ends today.', tourId: 'tour-1' };

let server;
let api;
let gateway;

beforeEach(async () => {
  jest.clearAllMocks();
  server = createFakeServer({ pushMessages: [MESSAGE] });
  api = createApiClient({ baseUrl: 'https://panokeep.example', adapter: server.adapter });
  await api.sessionStore.save(buildTokens({ userId: server.state.me.id }));
  gateway = createPushGateway(api);
});

function setSystemPermission(status) {
  Notifications.getPermissionsAsync.mockResolvedValue({ status, canAskAgain: true });
  Notifications.requestPermissionsAsync.mockResolvedValue({ status, canAskAgain: true });
}

function runBackgroundTask() {
  const [, executeTask] = defineTask.mock.lastCall;
  return executeTask();
}

function buildResponse(data) {
  return { notification: { request: { content: { data } } } };
}

describe('register', () => {
  it('returns the same token after a restart', async () => {
    setSystemPermission('granted');

    const token = await gateway.register();

    expect(token).toHaveLength(36);
    expect(await createPushGateway(api).register()).toBe(token);
  });

  it('schedules the task that the gateway defined', async () => {
    setSystemPermission('granted');

    await gateway.register();

    expect(BackgroundTask.registerTaskAsync.mock.lastCall[0]).toBe(defineTask.mock.lastCall[0]);
  });

  it('returns null when permission is denied', async () => {
    setSystemPermission('denied');

    expect(await gateway.register()).toBeNull();
  });
});

it("takes Android's denied status as undetermined until the first prompt", async () => {
  setSystemPermission('denied');
  expect(await gateway.permission()).toBe('undetermined');

  await gateway.register();

  expect(await gateway.permission()).toBe('denied');
});

describe('the background task', () => {
  it('shows a waiting push once', async () => {
    await runBackgroundTask();
    await runBackgroundTask();

    expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
      [{ content: { title: 'Renewal due', body: 'Ends today.', data: { tourId: 'tour-1' } } }],
    ]);
  });

  it('leaves a push on the server when showing it fails', async () => {
    Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Not scheduled'));

    expect(await runBackgroundTask()).toBe(BackgroundTask.BackgroundTaskResult.Failed);
    expect(server.state.pushMessages).toEqual([MESSAGE]);
  });

  it('makes no request when nobody is signed in', async () => {
    await api.sessionStore.clear();

    await runBackgroundTask();

    expect(server.getRequests('get', '/me/pushes')).toEqual([]);
  });
});

it('reports a push that it fetches in the foreground', async () => {
  AppState.currentState = 'active';
  const handler = jest.fn();

  const unsubscribe = gateway.onReceive(handler);

  await waitFor(() => expect(handler).toHaveBeenCalledWith({ tourId: 'tour-1' }));
  unsubscribe();
});

it('reports the tap that started the app, and clears it', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(
    buildResponse({ tourId: 'tour-1' }),
  );
  const handler = jest.fn();

  gateway.onOpen(handler);

  expect(handler).toHaveBeenCalledWith({ tourId: 'tour-1' });
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('reports a tap on a summary without a tour', () => {
  const handler = jest.fn();
  gateway.onOpen(handler);

  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  listener(buildResponse({}));

  expect(handler).toHaveBeenCalledWith({ tourId: null });
});

it('removes its notifications and its task on sign-out', async () => {
  await api.sessionStore.clear();

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalled();
});
