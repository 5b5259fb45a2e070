import { getStringAsync } from 'expo-clipboard';
import { View } from 'react-native';

import { useIsOffline } from '@/api/connectivity';
import {
  Button,
  FieldGroup,
  ScreenHeader,
  ScrollScreen,
  showErrorToast,
  Text,
  TextButton,
  TextField,
} from '@/components';

import { ImportOfflineBanner } from '../components/import-offline-banner';

const FIELD_STYLE = { height: 180 };

interface PasteStepProps {
  text: string;
  onChange: (text: string) => void;
  onContinue: () => void;
}

export function PasteStep({ text, onChange, onContinue }: PasteStepProps) {
  const isOffline = useIsOffline();
  const isEmpty = text.trim() === '';

  async function appendClipboard() {
    const clipboardText = await getStringAsync();
    if (clipboardText.trim() === '') showErrorToast('Copy some links first.');
    else onChange(isEmpty ? clipboardText : `${text.trimEnd()}\n${clipboardText}`);
  }

  return (
    <ScrollScreen
      header={<ScreenHeader title="Paste links" subtitle="One tour on each line" />}
      footer={
        <Button
          label="Preview"
          className="flex-1"
          disabled={isEmpty || isOffline}
          onPress={onContinue}
        />
      }
      contentClassName="gap-3 pt-1"
    >
      <ImportOfflineBanner />
      <FieldGroup>
        <TextField
          label="Tour links"
          value={text}
          onChangeText={onChange}
          placeholder={'https://my.matterport.com/show/?m=…\nhttps://youriguide.com/…'}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          style={FIELD_STYLE}
        />
      </FieldGroup>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Button
          label="Paste from clipboard"
          icon="clipboard-outline"
          variant="secondary"
          size="compact"
          onPress={appendClipboard}
        />
        {!isEmpty && <TextButton label="Clear" onPress={() => onChange('')} />}
      </View>
      <Text preset="secondary" color="text-muted">
        Embed codes work too. Each tour gets its title and picture from its page after the import.
      </Text>
    </ScrollScreen>
  );
}
