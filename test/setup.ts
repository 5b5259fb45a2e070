import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

import { cachePersister } from '@/api/cache-persister';

import { resetNetwork } from './network';

configure({ asyncUtilTimeout: 15_000 });

// Cache expiry timers must not keep Jest's process alive.
function unrefTimer(timer) {
  timer.unref?.();
  return timer;
}
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => unrefTimer(setTimeout(callback, delayMs)),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => unrefTimer(setInterval(callback, delayMs)),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(async () => {
  // The whole app runs on real timers and I/O, so it also renders between a test's act() calls.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  resetNetwork();
  onlineManager.setOnline(true);
  // This also cancels a throttled write of the previous test.
  await cachePersister.removeClient();
  await AsyncStorage.clear();
});
