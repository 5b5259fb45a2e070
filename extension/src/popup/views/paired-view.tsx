import { useState } from 'react';
import { IoGlobeOutline, IoSettingsOutline } from 'react-icons/io5';
import { IconButton } from '../components/buttons';
import { BrandHeader } from '../components/headers';
import { useScanQuery } from '../queries';
import { CollectionView } from './collection-view';
import { ErrorView } from './error-view';
import { LoadingView } from './loading-view';
import { OtherSitesView } from './other-sites-view';
import { SettingsView } from './settings-view';

export function PairedView({ serverUrl }: { serverUrl: string }) {
  const [route, setRoute] = useState<'tours' | 'otherSites' | 'settings'>('tours');
  const scan = useScanQuery();
  const tabId = scan.data?.tabId ?? null;
  const showTours = () => setRoute('tours');
  const showOtherSites = () => setRoute('otherSites');

  if (route === 'settings') {
    return (
      <SettingsView studioName={scan.data?.studioName} serverUrl={serverUrl} onBack={showTours} />
    );
  }
  if (route === 'otherSites') return <OtherSitesView tabId={tabId} onBack={showTours} />;

  const pendingStatus = scan.isError ? 'Not connected' : 'Connecting…';
  return (
    <>
      <BrandHeader status={scan.isSuccess ? `Connected to ${scan.data.studioName}` : pendingStatus}>
        {tabId !== null && (
          <IconButton icon={IoGlobeOutline} label="Links to other sites" onClick={showOtherSites} />
        )}
        <IconButton
          icon={IoSettingsOutline}
          label="Settings"
          onClick={() => setRoute('settings')}
        />
      </BrandHeader>
      {scan.isPending && <LoadingView />}
      {scan.isError && <ErrorView error={scan.error} onRetry={scan.refetch} />}
      {scan.isSuccess && <CollectionView tabId={tabId} onShowOtherSites={showOtherSites} />}
    </>
  );
}
