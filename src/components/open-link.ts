import { openURL } from 'expo-linking';

import { showErrorToast } from './toasts';

/** Opens `url` in the app that the phone has for it, and says so when it has none. */
export function openLink(url: string, failureMessage = "Couldn't open the link on this phone.") {
  openURL(url).catch(() => showErrorToast(failureMessage));
}
