import { useMutation } from '@tanstack/react-query';
import { IoGlobeOutline } from 'react-icons/io5';
import { getErrorMessage } from '../../api';
import { sendMessage } from '../../messaging';
import { hostFilterItem } from '../../storage';
import { Button } from '../components/buttons';
import { CheckRow } from '../components/check-row';
import { BackHeader } from '../components/headers';
import { Notice } from '../components/notice';
import { StatusPanel } from '../components/status-panel';
import { formatCount } from '../format-count';
import { usePageStatusQuery } from '../queries';
import { useStorageItem } from '../use-storage-item';

export function OtherSitesView({ tabId, onBack }: { tabId: number | null; onBack: () => void }) {
  const pageStatus = usePageStatusQuery(tabId);
  const pickedHostnames = useStorageItem(hostFilterItem)?.pickedHostnames ?? [];
  const picking = useMutation({
    mutationFn: (hostnames: string[]) => sendMessage('setPickedHostnames', hostnames),
  });
  const hosts = pageStatus.data?.unknownHosts ?? [];
  const header = <BackHeader title="Links to other sites" onBack={onBack} />;

  function toggleHostname(hostname: string) {
    picking.mutate(
      pickedHostnames.includes(hostname)
        ? pickedHostnames.filter((pickedHostname) => pickedHostname !== hostname)
        : [...pickedHostnames, hostname],
    );
  }

  if (pageStatus.isPending) return header;
  if (hosts.length === 0) {
    return (
      <>
        {header}
        <StatusPanel
          icon={IoGlobeOutline}
          tone="neutral"
          title="No other links here"
          message="This page has no https links to sites that Panokeep doesn’t already know."
        />
      </>
    );
  }

  return (
    <>
      {header}
      <main className="scroller content">
        <p className="secondary">
          Pick a site that hosts your tours, and its links join your list. Links to the rest never
          leave this browser.
        </p>
        {picking.isError && <Notice tone="danger">{getErrorMessage(picking.error)}</Notice>}
        <ul aria-label="Sites">
          {hosts.map(({ hostname, linkCount, exampleUrl }) => (
            <li key={hostname}>
              <CheckRow
                title={hostname}
                description={exampleUrl.replace('https://', '')}
                isChecked={pickedHostnames.includes(hostname)}
                trailing={
                  <span className="pill tone-neutral">{formatCount(linkCount, 'link')}</span>
                }
                onToggle={() => toggleHostname(hostname)}
              />
            </li>
          ))}
        </ul>
      </main>
      <footer className="action-bar">
        <Button onClick={onBack}>Review tours</Button>
      </footer>
    </>
  );
}
