import { StudioSetupScreen } from './studio-setup-screen';

export function OnboardingScreen() {
  return <StudioSetupScreen />;
}
