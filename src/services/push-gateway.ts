import AsyncStorage from '@react-native-async-storage/async-storage';
import * as BackgroundTask from 'expo-background-task';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { AppState, Platform } from 'react-native';

import type { ApiClient } from '@/api/client';

const TOKEN_KEY = 'push-token';
const TASK_NAME = 'fetch-pushes';
const ANDROID_CHANNEL_ID = 'alerts';
const FOREGROUND_INTERVAL_MS = 60_000;
const BACKGROUND_INTERVAL_MINUTES = 15;

export type PushPermission = 'granted' | 'denied' | 'undetermined';

/** `tourId` is null for a summary of several alerts. */
export type Push = { tourId: string | null };
export type PushHandler = (push: Push) => void;

export type PushGateway = {
  permission(): Promise<PushPermission>;
  /** Asks for permission if needed. Returns this device's token, or null when it is denied. */
  register(): Promise<string | null>;
  /** Opens the place where the user can grant a denied permission. */
  openSettings(): Promise<void>;
  /** Reports pushes that arrive while the app is open. Returns the unsubscribe function. */
  onReceive(handler: PushHandler): () => void;
  /** Reports tapped notifications, including one that started the app. */
  onOpen(handler: PushHandler): () => void;
};

// Android reports "denied" before the first prompt too. The stored token shows that it was made.
async function getPermission(): Promise<PushPermission> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return 'granted';
  return canAskAgain && !(await AsyncStorage.getItem(TOKEN_KEY)) ? 'undetermined' : 'denied';
}

async function register(): Promise<string | null> {
  // Android shows the permission prompt only once a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: 'Renewal and offline alerts',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  const { status } = await Notifications.requestPermissionsAsync();
  const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? randomUUID();
  await AsyncStorage.setItem(TOKEN_KEY, token);
  if (status !== 'granted') return null;

  await BackgroundTask.registerTaskAsync(TASK_NAME, {
    minimumInterval: BACKGROUND_INTERVAL_MINUTES,
  });
  return token;
}

/** A push is acknowledged after it is shown. Shown twice, it replaces its own notification. */
async function showWaitingPushes(api: ApiClient): Promise<Push[]> {
  if (!(await api.sessionStore.load())) return [];
  const { items } = await api.get('/me/pushes');
  for (const { id, title, body, tourId } of items) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: tourId ? { tourId } : {} },
      trigger: Platform.OS === 'android' ? { channelId: ANDROID_CHANNEL_ID } : null,
    });
  }
  const ids = items.map((item) => item.id);
  if (ids.length > 0) await api.post('/me/pushes/acknowledge', { body: { ids } });
  return items;
}

function pollInForeground(api: ApiClient, handler: PushHandler): () => void {
  async function pollPushes() {
    if (AppState.currentState !== 'active') return;
    // After a failure the pushes stay on the server for the next poll.
    const pushes = await showWaitingPushes(api).catch(() => []);
    for (const { tourId } of pushes) handler({ tourId });
  }

  void pollPushes();
  const timer = setInterval(pollPushes, FOREGROUND_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', pollPushes);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

function subscribeToTaps(handler: PushHandler): () => void {
  function handleResponse({ notification }: Notifications.NotificationResponse) {
    // Otherwise the next subscriber, after a new sign-in, would open the same tour again.
    Notifications.clearLastNotificationResponse();
    const tourId = notification.request.content.data?.tourId;
    handler({ tourId: typeof tourId === 'string' ? tourId : null });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

/**
 * Fetches pushes from our own server and shows them as local notifications. Call it in the entry
 * module's top-level scope: the system runs the background task without rendering the app.
 */
export function createPushGateway(api: ApiClient): PushGateway {
  defineTask(TASK_NAME, () =>
    showWaitingPushes(api).then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  // Notifications name tours and clients, so they leave the device with the session.
  api.sessionStore.subscribe(() => {
    if (api.sessionStore.getSnapshot()) return;
    void Notifications.dismissAllNotificationsAsync();
    void BackgroundTask.unregisterTaskAsync(TASK_NAME);
  });

  return {
    permission: getPermission,
    register,
    openSettings,
    onReceive: (handler) => pollInForeground(api, handler),
    onOpen: subscribeToTaps,
  };
}
