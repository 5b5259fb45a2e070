import { getErrorMessage } from '../../api';
import { Button } from '../components/buttons';
import { BackHeader } from '../components/headers';
import { Notice } from '../components/notice';
import { clearCollectionAndClose, forgetPairing, useDisconnectMutation } from '../queries';

interface SettingsViewProps {
  /** Missing while the server cannot be reached. */
  studioName?: string;
  serverUrl: string;
  onBack: () => void;
}

export function SettingsView({ studioName, serverUrl, onBack }: SettingsViewProps) {
  const disconnection = useDisconnectMutation();
  return (
    <>
      <BackHeader title="Settings" onBack={onBack} />
      <main className="scroller content">
        <dl className="card">
          {studioName && (
            <div className="detail-row">
              <dt>Studio</dt>
              <dd className="truncate">{studioName}</dd>
            </div>
          )}
          <div className="detail-row">
            <dt>Server</dt>
            <dd className="truncate">{new URL(serverUrl).host}</dd>
          </div>
        </dl>
        <section className="settings-section">
          <h2>What leaves this browser</h2>
          <p className="secondary">
            Only links to tour hosts and to sites you pick, with their titles. The extension reads a
            tab only after you click its icon, and it can only add tours to your studio.
          </p>
        </section>
        <section className="settings-section">
          <h2>Collected tours</h2>
          <p className="secondary">The list is kept until you clear it or quit the browser.</p>
          <Button variant="text" onClick={clearCollectionAndClose}>
            Clear the list and stop collecting
          </Button>
        </section>
      </main>
      <footer className="action-bar">
        {disconnection.isError ? (
          <>
            <Notice tone="danger">
              {getErrorMessage(disconnection.error)} You can disconnect here now, and remove this
              browser in the app later.
            </Notice>
            <Button variant="danger" onClick={forgetPairing}>
              Disconnect anyway
            </Button>
          </>
        ) : (
          <Button
            variant="danger"
            disabled={disconnection.isPending}
            onClick={() => disconnection.mutate()}
          >
            Disconnect this browser
          </Button>
        )}
      </footer>
    </>
  );
}
