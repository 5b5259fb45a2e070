import { addEventListener } from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { AxiosError } from 'axios';

let isAirplaneModeOn = false;
const listeners = new Set();

export function resetNetwork() {
  isAirplaneModeOn = false;
  listeners.clear();
  addEventListener.mockImplementation((listener) => {
    listeners.add(listener);
    listener({ isConnected: !isAirplaneModeOn });
    return () => listeners.delete(listener);
  });
}

/** While on, NetInfo reports no connection and every request fails. */
export function setAirplaneMode(isOn) {
  isAirplaneModeOn = isOn;
  act(() => listeners.forEach((listener) => listener({ isConnected: !isOn })));
}

export function createNetworkAdapter(adapter) {
  return (config) =>
    isAirplaneModeOn
      ? Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config))
      : adapter(config);
}
