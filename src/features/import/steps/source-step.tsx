import { useNavigation } from '@react-navigation/native';

import { useStudio } from '@/api/account';
import { useIsOffline } from '@/api/connectivity';
import { getErrorMessage } from '@/api/errors';
import { useCanEditStudio } from '@/api/use-can-edit-studio';
import { LockedNotice, Notice, ScreenHeader, ScrollScreen } from '@/components';

import { ImportOfflineBanner } from '../components/import-offline-banner';
import { LibraryCard } from '../components/library-card';
import { SourceCard } from '../components/source-card';
import { SpreadsheetArt } from '../components/spreadsheet-art';
import { usePickSpreadsheet } from '../queries';
import type { Spreadsheet } from '../types';

interface SourceStepProps {
  onPaste: () => void;
  onSpreadsheetRead: (spreadsheet: Spreadsheet) => void;
}

export function SourceStep({ onPaste, onSpreadsheetRead }: SourceStepProps) {
  const navigation = useNavigation();
  const { isReadOnly } = useStudio().data;
  const isOffline = useIsOffline();
  const picking = usePickSpreadsheet();
  const canEditStudio = useCanEditStudio();
  const isDisabled = !canEditStudio || picking.isPending;

  function pickSpreadsheet() {
    picking.mutate(undefined, {
      onSuccess: (spreadsheet) => spreadsheet && onSpreadsheetRead(spreadsheet),
    });
  }

  return (
    <ScrollScreen header={<ScreenHeader title="Import tours" />} contentClassName="gap-3 pt-1">
      <ImportOfflineBanner />
      {isReadOnly ? (
        <LockedNotice
          message="Members can import only on the Studio plan."
          onSeePlans={() => navigation.navigate('Plans')}
        />
      ) : (
        <LibraryCard />
      )}
      {picking.isError && !isOffline && (
        <Notice
          tone="danger"
          title="Couldn’t read the file"
          message={getErrorMessage(picking.error)}
        />
      )}
      <SourceCard
        icon="grid-outline"
        title="Pick a spreadsheet"
        description={
          picking.isPending ? 'Reading the file…' : 'CSV or Excel, with dates and prices'
        }
        isLoading={picking.isPending}
        disabled={isDisabled}
        onPress={pickSpreadsheet}
      >
        <SpreadsheetArt />
      </SourceCard>
      <SourceCard
        icon="link-outline"
        title="Paste links"
        description="Many at once, from any host"
        disabled={isDisabled}
        onPress={onPaste}
      />
      <SourceCard
        icon="desktop-outline"
        title="Use the browser extension"
        description="Straight from your host’s dashboard"
        disabled={isDisabled}
        onPress={() => navigation.navigate('Extension')}
      />
    </ScrollScreen>
  );
}
