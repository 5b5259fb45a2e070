import { useEffect, useState } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import {
  Avatar,
  Button,
  FieldGroup,
  IconButton,
  Notice,
  Screen,
  TabHeader,
  Text,
  TextField,
  Touchable,
} from '@/components';

import type { DevAccount, DevApi } from './dev-api';

interface AccountChooserProps {
  devApi: DevApi;
  /** Receives the chosen e-mail address, or `null` when the chooser is dismissed. */
  onClose: (email: string | null) => void;
}

function AccountRow({ account, onPress }: { account: DevAccount; onPress: () => void }) {
  return (
    <Touchable
      onPress={onPress}
      className="flex-row items-center gap-3 border-b border-divider py-3"
    >
      <Avatar name={account.label} />
      <View className="flex-1">
        <Text preset="rowTitle">{account.label}</Text>
        <Text preset="secondary">{account.email}</Text>
        <Text preset="secondary" color="text-muted">
          {account.description}
        </Text>
      </View>
    </Touchable>
  );
}

/** Stands in for Google's account chooser. */
export function AccountChooser({ devApi, onClose }: AccountChooserProps) {
  const [email, setEmail] = useState('');
  const [accounts, setAccounts] = useState<DevAccount[]>([]);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const isEmailValid = /^\S+@\S+\.\S+$/.test(email.trim());
  const submitForm = () => isEmailValid && onClose(email.trim());

  useEffect(() => {
    devApi.listAccounts().then(setAccounts, () => setHasLoadFailed(true));
  }, [devApi]);

  return (
    <Modal animationType="slide" statusBarTranslucent onRequestClose={() => onClose(null)}>
      <SafeAreaProvider>
        <Screen
          header={
            <TabHeader
              title="Test accounts"
              subtitle="Pick a demo, or enter any address to start empty."
              actions={<IconButton icon="close" label="Close" onPress={() => onClose(null)} />}
            />
          }
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-3 px-gutter pb-12 pt-4"
          >
            <FieldGroup>
              <TextField
                label="E-mail address"
                value={email}
                onChangeText={setEmail}
                onSubmitEditing={submitForm}
                inputMode="email"
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="go"
              />
            </FieldGroup>
            <Button label="Sign in" disabled={!isEmailValid} onPress={submitForm} />
            {hasLoadFailed && <Notice message="The dev server isn’t answering. Is it running?" />}
            <View>
              {accounts.map((account) => (
                <AccountRow
                  key={account.email}
                  account={account}
                  onPress={() => onClose(account.email)}
                />
              ))}
            </View>
          </ScrollView>
        </Screen>
      </SafeAreaProvider>
    </Modal>
  );
}
