import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { ErrorState, ScrollScreen } from '@/components';

import { SignOutButton } from '../components/sign-out-button';

export function LoadErrorScreen({ error, onRetry }: { error: Error; onRetry: () => void }) {
  return (
    <ScrollScreen>
      <View className="grow justify-center">
        <ErrorState
          title="Couldn’t open your studio"
          message={getErrorMessage(error)}
          onRetry={onRetry}
        />
      </View>
      <SignOutButton label="Sign out" />
    </ScrollScreen>
  );
}
