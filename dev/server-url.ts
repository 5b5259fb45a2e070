import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The dev server runs on the machine that serves the bundle, which is not a phone's localhost. */
export function getDevServerUrl(): string {
  const { hostUri, extra } = Constants.expoConfig ?? {};
  if (Platform.OS !== 'web') return `http://${hostUri?.split(':')[0]}:${extra?.apiPort}`;
  // The screenshot command stores the address of its own server.
  return localStorage.getItem('dev-server-url') ?? `http://${location.hostname}:${extra?.apiPort}`;
}
