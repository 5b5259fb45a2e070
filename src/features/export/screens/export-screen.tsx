import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useIsOffline } from '@/api/connectivity';
import { getErrorMessage } from '@/api/errors';
import {
  EmptyState,
  ErrorState,
  Notice,
  OfflineBanner,
  ScreenHeader,
  ScrollScreen,
  Skeleton,
  TourListArt,
} from '@/components';

import { ExportCard } from '../components/export-card';
import { useExportCounts, useShareExport, type ExportKind } from '../queries';

const KINDS: ExportKind[] = ['tours', 'clients', 'renewals'];

export function ExportScreen() {
  return (
    <ScrollScreen
      header={<ScreenHeader title="Export" subtitle="Your data, on every plan" />}
      contentClassName="gap-3 pt-1"
    >
      <ExportContent />
    </ScrollScreen>
  );
}

function ExportContent() {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { data: counts, error, refetch } = useExportCounts();
  const sharing = useShareExport();

  if (!counts && error) return <ErrorState message={getErrorMessage(error)} onRetry={refetch} />;
  if (!counts) {
    return (
      <View accessible aria-label="Loading" className="gap-3">
        {KINDS.map((kind) => (
          <Skeleton key={kind} height={116} radius={16} />
        ))}
      </View>
    );
  }
  if (KINDS.every((kind) => counts[kind] === 0)) {
    return (
      <EmptyState
        art={<TourListArt />}
        title="Nothing to export yet"
        message="Once you have tours, you can take them with you as a spreadsheet."
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    );
  }
  return (
    <>
      {isOffline && <OfflineBanner message="Exporting needs a connection." />}
      {KINDS.map((kind) => (
        <ExportCard
          key={kind}
          kind={kind}
          rowCount={counts[kind]}
          isSharing={sharing.isPending && sharing.variables === kind}
          disabled={isOffline || sharing.isPending}
          onShare={() => sharing.mutate(kind)}
        />
      ))}
      <Notice
        tone="neutral"
        message="Each export is a CSV file that opens in Excel, Numbers or Google Sheets."
      />
    </>
  );
}
