import { setStringAsync } from 'expo-clipboard';

import { showErrorToast, showToast } from './toasts';

export function copyText(text: string, confirmation: string): void {
  setStringAsync(text).then(
    () => showToast(confirmation),
    () => showErrorToast("Couldn't copy on this phone."),
  );
}
