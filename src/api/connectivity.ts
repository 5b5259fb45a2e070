import { addEventListener, configure } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** True when the device has no network, or the last request did not reach the server. */
export function useIsOffline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => !onlineManager.isOnline());
}

/** Reports network and foreground changes to React Query, which refetches on both. */
export function useDeviceStateListeners(): void {
  useEffect(() => {
    // NetInfo's reachability test would contact Google. The API's own responses replace it.
    configure({ reachabilityShouldRun: () => false });
    let wasConnected = true;
    const removeNetworkListener = addEventListener((state) => {
      const isConnected = state.isConnected !== false;
      if (isConnected !== wasConnected) onlineManager.setOnline(isConnected);
      wasConnected = isConnected;
    });
    const appStateSubscription = AppState.addEventListener('change', (status) =>
      focusManager.setFocused(status === 'active'),
    );
    return () => {
      removeNetworkListener();
      appStateSubscription.remove();
    };
  }, []);
}
