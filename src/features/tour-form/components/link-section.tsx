import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import {
  FieldGroup,
  FieldRow,
  FormTextField,
  IconButton,
  SelectField,
  TextField,
} from '@/components';
import type { Tour } from '@/features/tours/types';

import { HOST_OPTIONS } from '../options';
import { readClipboardText, useHasClipboardLink } from '../use-clipboard-link';
import type { TourForm } from '../use-tour-form';
import { FormClientField } from './form-fields';
import { LinkCard } from './link-card';

interface LinkSectionProps extends Pick<TourForm, 'form' | 'lookup'> {
  editedTour?: Tour;
  disabled: boolean;
}

export function LinkSection({ form, lookup, editedTour, disabled }: LinkSectionProps) {
  const { control } = form;
  const { field: urlField, fieldState: urlState } = useController({ control, name: 'url' });
  const { field: hostField } = useController({ control, name: 'host' });
  const { ref: urlRef, value: url } = urlField;
  const [isTypingLink, setIsTypingLink] = useState(false);
  const hasClipboardLink = useHasClipboardLink(url === '' && !disabled);

  const host = hostField.value ?? lookup.link?.host ?? null;
  const detectedHostName = host === lookup.link?.host ? lookup.link.hostName : undefined;

  function changeLink(text: string) {
    urlField.onChange(text);
    hostField.onChange(null);
  }

  async function pasteLink() {
    const text = await readClipboardText();
    if (text !== '') changeLink(text);
  }

  return (
    <View className="gap-3">
      <LinkCard
        lookup={lookup}
        editedTour={editedTour}
        onPaste={hasClipboardLink ? pasteLink : undefined}
      />
      <FieldGroup>
        <TextField
          ref={urlRef}
          label="Tour link"
          placeholder="Paste a link or embed code"
          value={url}
          onChangeText={changeLink}
          error={urlState.error?.message ?? (isTypingLink ? undefined : lookup.error)}
          disabled={disabled}
          keyboardType="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('title')}
          onFocus={() => setIsTypingLink(true)}
          onBlur={() => setIsTypingLink(false)}
          trailing={
            <IconButton
              icon="clipboard-outline"
              label="Paste from clipboard"
              variant="plain"
              color="text-muted"
              disabled={disabled}
              onPress={pasteLink}
            />
          }
        />
        <FormTextField
          control={control}
          name="title"
          label="Title"
          placeholder="Address or name of the place"
          returnKeyType="done"
          disabled={disabled}
        />
        <FieldRow>
          <FormClientField control={control} name="clientId" disabled={disabled} />
          <SelectField
            label="Host"
            placeholder="Automatic"
            options={HOST_OPTIONS}
            value={host}
            displayValue={detectedHostName}
            onChange={hostField.onChange}
            disabled={disabled}
          />
        </FieldRow>
      </FieldGroup>
    </View>
  );
}
