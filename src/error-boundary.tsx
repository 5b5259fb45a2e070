import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';

import { cachePersister } from '@/api/cache-persister';
import { ErrorState, ScrollScreen } from '@/components';

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  // After an error in the first render, the effect that hides the splash screen never runs.
  componentDidCatch() {
    hideSplashScreen();
  }

  // The cached data may be what failed to render, so the retry starts without it.
  retry = async () => {
    await cachePersister.removeClient();
    this.setState({ hasError: false });
  };

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <ScrollScreen contentClassName="justify-center">
        <ErrorState
          title="Something went wrong"
          message="Panokeep couldn’t show this screen. Everything you saved is safe."
          onRetry={this.retry}
        />
      </ScrollScreen>
    );
  }
}
