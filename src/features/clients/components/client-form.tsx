import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';

import { showFormError } from '@/api/show-error';
import {
  Button,
  DiscardSheet,
  FieldGroup,
  FormTextField,
  playHaptic,
  ScreenHeader,
  ScrollScreen,
  showToast,
  useDiscardGuard,
} from '@/components';

import { type Client, useCreateClient, useUpdateClient } from '../queries';
import { useClientAccess } from '../use-client-access';
import { ClientNotices } from './client-notices';

function getFormValues(client?: Client) {
  return {
    name: client?.name ?? '',
    company: client?.company ?? '',
    email: client?.email ?? '',
    phone: client?.phone ?? '',
    notes: client?.notes ?? '',
  };
}

type ClientFormValues = ReturnType<typeof getFormValues>;

/** Creates a client, or edits `client`. The server validates, and its errors appear by the fields. */
export function ClientForm({ client }: { client?: Client }) {
  const navigation = useNavigation();
  const { canEdit } = useClientAccess();
  const createClient = useCreateClient({ isErrorHandled: true });
  const updateClient = useUpdateClient();
  const form = useForm({ defaultValues: getFormValues(client) });
  const { dirtyFields, isDirty, isSubmitting } = form.formState;
  const guard = useDiscardGuard(isDirty);
  const fieldProps = { control: form.control, disabled: !canEdit };

  // Sending an unchanged field would overwrite a teammate's edit of it.
  function pickChanges(values: ClientFormValues): Partial<ClientFormValues> {
    return Object.fromEntries(Object.entries(values).filter(([name]) => name in dirtyFields));
  }

  const saveClient = form.handleSubmit(async (values) => {
    try {
      if (client) {
        await updateClient.mutateAsync({ clientId: client.id, changes: pickChanges(values) });
      } else {
        await createClient.mutateAsync(values);
      }
    } catch (error) {
      return showFormError(error, form);
    }
    playHaptic();
    showToast('Client saved');
    guard.allowLeave();
    navigation.goBack();
  });

  function getNextFieldProps(name: keyof ClientFormValues) {
    return {
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(name),
    } as const;
  }

  return (
    <ScrollScreen
      header={<ScreenHeader title={client ? 'Edit client' : 'New client'} leading="close" />}
      footer={
        <Button
          label="Save client"
          className="flex-1"
          disabled={!canEdit}
          isLoading={isSubmitting}
          onPress={saveClient}
        />
      }
    >
      <ClientNotices />
      <FieldGroup>
        <FormTextField
          {...fieldProps}
          {...getNextFieldProps('company')}
          name="name"
          label="Name"
          placeholder="Who you invoice"
          autoCapitalize="words"
          autoFocus={!client}
        />
        <FormTextField
          {...fieldProps}
          {...getNextFieldProps('email')}
          name="company"
          label="Company"
          placeholder="Optional"
          autoCapitalize="words"
        />
      </FieldGroup>
      <FieldGroup>
        <FormTextField
          {...fieldProps}
          {...getNextFieldProps('phone')}
          name="email"
          label="E-mail"
          placeholder="Where renewal notices go"
          keyboardType="email-address"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormTextField
          {...fieldProps}
          {...getNextFieldProps('notes')}
          name="phone"
          label="Phone"
          placeholder="Optional"
          keyboardType="phone-pad"
        />
      </FieldGroup>
      <FieldGroup>
        <FormTextField
          {...fieldProps}
          name="notes"
          label="Notes"
          placeholder="Only your studio sees these"
          multiline
        />
      </FieldGroup>
      <DiscardSheet guard={guard} />
    </ScrollScreen>
  );
}
