import { useState } from 'react';
import { View } from 'react-native';

import { useIsOffline } from '@/api/connectivity';
import { getErrorMessage } from '@/api/errors';
import { ConfirmSheet, SectionHeader, SettingsRow, showToast } from '@/components';

import { useCreateCalendarFeed, useRevokeCalendarFeed } from '../settings-queries';

export function CalendarLinkActions() {
  const isOffline = useIsOffline();
  const replacement = useCreateCalendarFeed();
  const revocation = useRevokeCalendarFeed();
  const [openSheet, setOpenSheet] = useState<'replace' | 'revoke' | null>(null);

  function closeSheet() {
    setOpenSheet(null);
    replacement.reset();
    revocation.reset();
  }

  function finishReplacement() {
    closeSheet();
    showToast('New link created');
  }

  return (
    <View>
      <SectionHeader
        title="Keep it private"
        subtitle="Anyone with the link sees your tours and clients."
        className="pb-1"
      />
      <SettingsRow
        icon="refresh-outline"
        label="Replace link"
        hasChevron={false}
        disabled={isOffline}
        onPress={() => setOpenSheet('replace')}
      />
      <SettingsRow
        icon="close-circle-outline"
        label="Turn off feed"
        isDestructive
        hasChevron={false}
        disabled={isOffline}
        onPress={() => setOpenSheet('revoke')}
      />
      <ConfirmSheet
        isOpen={openSheet === 'replace'}
        title="Replace the link?"
        message="The current link stops working at once. Add the new one to your calendars."
        confirmLabel="Create new link"
        isLoading={replacement.isPending}
        error={replacement.error && getErrorMessage(replacement.error)}
        onConfirm={() => replacement.mutate(undefined, { onSuccess: finishReplacement })}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isOpen={openSheet === 'revoke'}
        title="Turn off the feed?"
        message="The link stops working at once, and your calendars stop updating."
        confirmLabel="Turn off"
        isDestructive
        isLoading={revocation.isPending}
        error={revocation.error && getErrorMessage(revocation.error)}
        onConfirm={() => revocation.mutate()}
        onClose={closeSheet}
      />
    </View>
  );
}
