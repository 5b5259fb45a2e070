import AsyncStorage from '@react-native-async-storage/async-storage';

import type { ApiClient } from '@/api/client';
import { showActionToast } from '@/components';
import type { PushGateway, PushHandler, PushPermission } from '@/services/push-gateway';

import { createDevApi } from './dev-api';

const TOKEN_KEY = 'dev-push-token';
const POLL_INTERVAL_MS = 3000;

type RecordedPush = { title: string; body: string; tourId: string | null };

/** Shows the server's recorded pushes as toasts. `PUT /dev/push-permission` sets the permission. */
export function createFakePushGateway(api: ApiClient): PushGateway {
  const { http } = createDevApi(api.baseUrl);
  let token: string | null = null;
  let openHandler: PushHandler | null = null;

  async function getPermission() {
    return (await http.get<{ permission: PushPermission }>('/push-permission')).data.permission;
  }

  async function showRecordedPushes(receiveHandler: PushHandler) {
    if (!token) return;
    const { data } = await http.post<{ items: RecordedPush[] }>('/pushes/fetch', { token });
    for (const { title, body, tourId } of data.items) {
      showActionToast(title, { label: 'Open', onPress: () => openHandler?.({ tourId }) }, body);
      receiveHandler({ tourId });
    }
  }

  return {
    permission: getPermission,
    async register() {
      if ((await getPermission()) === 'denied') return null;
      token =
        (await AsyncStorage.getItem(TOKEN_KEY)) ?? `dev-${Math.random().toString(36).slice(2)}`;
      await AsyncStorage.setItem(TOKEN_KEY, token);
      return token;
    },
    async openSettings() {
      await http.put('/push-permission', { permission: 'granted' });
    },
    onReceive(handler) {
      // A poll fails while the server restarts. The next one fetches the same pushes.
      const pollPushes = () => showRecordedPushes(handler).catch(() => undefined);
      const timer = setInterval(pollPushes, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    onOpen(handler) {
      openHandler = handler;
      return () => (openHandler = null);
    },
  };
}
