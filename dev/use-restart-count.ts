import { onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { toast } from 'sonner-native';

/**
 * Counts the `dev-restart` events that the screenshot command sends between scenarios. Remounting
 * the app on each one is several times faster than loading the bundle again.
 */
export function useRestartCount(): number {
  const [restartCount, setRestartCount] = useState(0);

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    function restartApp() {
      toast.dismiss();
      onlineManager.setOnline(true);
      setRestartCount((count) => count + 1);
    }
    addEventListener('dev-restart', restartApp);
    return () => removeEventListener('dev-restart', restartApp);
  }, []);

  return restartCount;
}
