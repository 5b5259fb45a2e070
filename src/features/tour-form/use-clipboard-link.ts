import * as Clipboard from 'expo-clipboard';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';

const LINK_PATTERN = /https?:\/\/\S/i;

async function checkClipboardForLink(): Promise<boolean> {
  // Reading the text on iOS shows a paste prompt; hasUrlAsync does not, and exists only there.
  if (Platform.OS === 'ios') return Clipboard.hasUrlAsync();
  return LINK_PATTERN.test(await Clipboard.getStringAsync());
}

export async function readClipboardText(): Promise<string> {
  // Safari and the share sheet copy a link as a URL item, which may have no text form.
  const url = Platform.OS === 'ios' ? await Clipboard.getUrlAsync() : null;
  return url ?? (await Clipboard.getStringAsync()).trim();
}

/** Checks again on each return to the foreground, where a link may have just been copied. */
export function useHasClipboardLink(isEnabled: boolean): boolean {
  const { data, refetch } = useQuery({
    queryKey: ['clipboard', 'has-link'],
    queryFn: checkClipboardForLink,
    enabled: isEnabled,
    staleTime: 0,
    gcTime: 0,
  });

  // Android hides the clipboard until the window has focus, which follows the 'active' state.
  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled) return;
    const subscription = AppState.addEventListener('focus', () => void refetch());
    return () => subscription.remove();
  }, [isEnabled, refetch]);

  return isEnabled && data === true;
}
