import { IoAlertCircleOutline, IoCloudOfflineOutline, IoUnlinkOutline } from 'react-icons/io5';
import { getErrorMessage, isNetworkError, isRevokedError } from '../../api';
import { tokenItem } from '../../storage';
import { Button } from '../components/buttons';
import { StatusPanel } from '../components/status-panel';

export function ErrorView({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  if (isRevokedError(error)) {
    return (
      <StatusPanel
        icon={IoUnlinkOutline}
        tone="neutral"
        title="This browser was disconnected"
        message="Its access to the studio has ended. Get a new code in the Panokeep app to connect again."
        actions={<Button onClick={() => tokenItem.removeValue()}>Connect again</Button>}
      />
    );
  }

  const retryButton = <Button onClick={() => onRetry()}>Try again</Button>;
  if (isNetworkError(error)) {
    return (
      <StatusPanel
        icon={IoCloudOfflineOutline}
        tone="neutral"
        title="No connection"
        message="Panokeep can’t be reached. The tours collected so far are kept."
        actions={retryButton}
      />
    );
  }
  return (
    <StatusPanel
      icon={IoAlertCircleOutline}
      tone="danger"
      title="That didn’t work"
      message={getErrorMessage(error)}
      actions={retryButton}
    />
  );
}
