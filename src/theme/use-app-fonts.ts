import { useFonts } from 'expo-font';

import { fonts } from './tokens';

/** Returns true once loading has settled. After a load error the system font is used. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fonts.regular]: require('../../assets/fonts/Onest-Regular.ttf'),
    [fonts.medium]: require('../../assets/fonts/Onest-Medium.ttf'),
    [fonts.semibold]: require('../../assets/fonts/Onest-SemiBold.ttf'),
  });
  return isLoaded || error !== null;
}
