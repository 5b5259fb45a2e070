import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useMe } from '@/api/account';
import { useIsOffline } from '@/api/connectivity';
import { OfflineBanner, ScreenHeader, ScrollScreen } from '@/components';
import { invalidateTours } from '@/features/tours/tour-cache';

import { PairedBrowserList } from '../components/paired-browser-list';
import { PairingCard } from '../components/pairing-card';
import { PairingSteps } from '../components/pairing-steps';
import { findNewBrowser, useCreatePairingCode, usePairedBrowsers } from '../queries';

export function ExtensionScreen() {
  const { data: me } = useMe();
  const isOffline = useIsOffline();
  const queryClient = useQueryClient();
  const codeRequest = useCreatePairingCode();
  const pairingCode = codeRequest.data;
  const browsers = usePairedBrowsers(pairingCode, me.id);
  const newBrowser = pairingCode && findNewBrowser(browsers.data, pairingCode, me.id);

  // The user imports on the computer while this screen is open, and then goes back to the list.
  useEffect(() => () => void invalidateTours(queryClient), [queryClient]);

  return (
    <ScrollScreen
      header={<ScreenHeader title="Browser extension" leading="back" />}
      contentClassName="gap-6"
      onRefresh={browsers.refetch}
    >
      {isOffline && <OfflineBanner message="Pairing is paused." />}
      <PairingCard
        pairingCode={pairingCode}
        newBrowser={newBrowser}
        isRequesting={codeRequest.isPending}
        onRequestCode={() => codeRequest.mutate()}
      />
      <PairingSteps />
      <PairedBrowserList
        query={browsers}
        onRevoked={(browser) => browser.id === newBrowser?.id && codeRequest.reset()}
      />
    </ScrollScreen>
  );
}
