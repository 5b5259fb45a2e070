import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getErrorMessage } from '@/api/errors';
import {
  Button,
  FieldGroup,
  FormTextField,
  playHaptic,
  Sheet,
  showActionToast,
  showToast,
  Text,
} from '@/components';
import { useServices } from '@/services/services';

import { useCreateInvite, type Invite } from '../queries';

const inviteFormSchema = z.object({
  email: z
    .string()
    .trim()
    .regex(z.regexes.html5Email, 'Enter an e-mail address, such as name@example.com.'),
});

/** The form outlives its sheet, so closing the sheet keeps what was typed. */
export function InviteButton({ disabled }: { disabled: boolean }) {
  const { shareText } = useServices();
  const createInvite = useCreateInvite();
  const [isOpen, setIsOpen] = useState(false);
  const form = useForm({ resolver: zodResolver(inviteFormSchema), defaultValues: { email: '' } });

  function finishInvite(invite: Invite) {
    playHaptic();
    setIsOpen(false);
    form.reset();
    if (invite.isEmailSent) return showToast(`Invitation sent to ${invite.email}`);
    showActionToast(
      'The e-mail was not sent',
      { label: 'Share', onPress: () => void shareText({ message: invite.shareText }) },
      'The invitation is saved. Pass it on yourself.',
    );
  }

  const submitForm = form.handleSubmit((values) =>
    createInvite.mutate(values, {
      onSuccess: finishInvite,
      onError: (error) => form.setError('email', { message: getErrorMessage(error) }),
    }),
  );

  return (
    <>
      <Button
        label="Invite someone"
        icon="person-add-outline"
        className="flex-1"
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Invite someone"
        subtitle="Members add and edit tours and clients, and get alerts."
        footer={
          <Button label="Send invitation" isLoading={createInvite.isPending} onPress={submitForm} />
        }
      >
        <FieldGroup>
          <FormTextField
            control={form.control}
            name="email"
            label="E-mail address"
            placeholder="name@example.com"
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
            autoFocus
            returnKeyType="send"
            onSubmitEditing={submitForm}
          />
        </FieldGroup>
        <Text preset="secondary" color="text-muted">
          Use the address of their Google account. They join when they first sign in with it.
        </Text>
      </Sheet>
    </>
  );
}
