import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';

import { useMe } from '@/api/account';
import { useIsOffline } from '@/api/connectivity';
import { getErrorMessage } from '@/api/errors';
import {
  ConfirmSheet,
  IconButton,
  IconCircle,
  Notice,
  SectionHeader,
  showToast,
  SkeletonList,
  Text,
} from '@/components';
import { formatDateTime } from '@/lib/dates';
import { useToday } from '@/lib/use-today';

import { type PairedBrowser, useRevokeBrowser } from '../queries';

interface PairedBrowserListProps {
  query: UseQueryResult<PairedBrowser[]>;
  onRevoked: (browser: PairedBrowser) => void;
}

export function PairedBrowserList({ query, onRevoked }: PairedBrowserListProps) {
  // The browser stays set while the sheet closes, so that its text does not change.
  const [selectedBrowser, setSelectedBrowser] = useState<PairedBrowser | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const revocation = useRevokeBrowser();

  function openSheet(browser: PairedBrowser) {
    revocation.reset();
    setSelectedBrowser(browser);
    setIsSheetOpen(true);
  }

  function revokeBrowser(browser: PairedBrowser) {
    revocation.mutate(browser.id, {
      onSuccess() {
        setIsSheetOpen(false);
        showToast(`${browser.name} disconnected`);
        onRevoked(browser);
      },
    });
  }

  return (
    <View className="gap-1">
      <SectionHeader title="Connected browsers" subtitle="They can add tours and nothing else." />
      {query.isPending && <SkeletonList rowCount={2} leading="avatar" />}
      {query.isError && !query.data && (
        <View className="pt-2">
          <Notice
            tone="danger"
            message={getErrorMessage(query.error)}
            action={{ label: 'Retry', onPress: () => void query.refetch() }}
          />
        </View>
      )}
      {query.data?.length === 0 && (
        <View className="flex-row items-center gap-3 py-3">
          <IconCircle name="laptop-outline" />
          <Text color="text-muted" className="flex-1">
            None yet. Get a code to connect one.
          </Text>
        </View>
      )}
      {query.data?.map((browser) => (
        <BrowserRow key={browser.id} browser={browser} onDisconnect={() => openSheet(browser)} />
      ))}
      <ConfirmSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={`Disconnect ${selectedBrowser?.name}?`}
        message="It will need a new code to import again. The tours it imported stay."
        confirmLabel="Disconnect"
        isDestructive
        isLoading={revocation.isPending}
        error={revocation.error ? getErrorMessage(revocation.error) : undefined}
        onConfirm={() => selectedBrowser && revokeBrowser(selectedBrowser)}
      />
    </View>
  );
}

function BrowserRow({
  browser,
  onDisconnect,
}: {
  browser: PairedBrowser;
  onDisconnect: () => void;
}) {
  const { data: me } = useMe();
  const today = useToday();
  const isOffline = useIsOffline();
  return (
    <View className="flex-row items-center gap-3 border-b border-divider py-3">
      <IconCircle name="laptop-outline" tone="primary" />
      <View className="flex-1">
        <Text preset="rowTitle">{browser.name}</Text>
        {browser.userId !== me.id && (
          <Text preset="secondary" color="text-muted" numberOfLines={1}>
            Connected by {browser.userName}
          </Text>
        )}
        <Text preset="secondary" color="text-muted">
          Last used: {formatDateTime(browser.lastUsedAt, today)}
        </Text>
      </View>
      <IconButton
        icon="remove-circle-outline"
        variant="plain"
        color="danger"
        label={`Disconnect ${browser.name}`}
        disabled={isOffline}
        onPress={onDisconnect}
      />
    </View>
  );
}
