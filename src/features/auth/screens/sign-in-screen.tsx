import { StatusBar } from 'expo-status-bar';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Logo, Text } from '@/components';

import { SignInArt } from '../components/sign-in-art';
import { useSignIn } from '../use-sign-in';

export function SignInScreen() {
  const insets = useSafeAreaInsets();
  const signIn = useSignIn();

  return (
    <View
      className="flex-1 bg-primary"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <StatusBar style="light" />
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow px-gutter pt-4">
        <View className="flex-row items-center gap-2 py-2">
          <Logo size={36} />
          <Text preset="title" color="surface">
            Panokeep
          </Text>
        </View>
        <View className="grow justify-evenly gap-6 py-4">
          <SignInArt />
          <View className="gap-3">
            <Text role="heading" preset="display" color="surface">
              Never let a tour{'\n'}lapse{' '}
              <Text preset="display" color="accent">
                unbilled.
              </Text>
            </Text>
            <Text preset="value" color="on-primary-muted">
              Every tour, client and renewal date in one list, whichever host you use.
            </Text>
          </View>
        </View>
      </ScrollView>
      <View className="gap-3 px-gutter pb-3">
        <Button
          label="Continue with Google"
          variant="light"
          icon="logo-google"
          isLoading={signIn.isPending}
          onPress={signIn.mutate}
        />
        <Text preset="caption" color="on-primary-muted" className="text-center">
          No host logins. No tracking.
        </Text>
      </View>
    </View>
  );
}
