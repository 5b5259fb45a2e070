import { getErrorMessage } from '@/api/errors';
import { EmptyState, ErrorState, ScreenHeader, ScrollScreen, SkeletonList } from '@/components';

interface ClientPlaceholderProps {
  isMissing: boolean;
  error: Error | null;
  onRetry: () => void;
}

/** Stands in for a client's screen while it loads, fails to load or has been deleted. */
export function ClientPlaceholder({ isMissing, error, onRetry }: ClientPlaceholderProps) {
  function renderState() {
    if (isMissing) {
      return (
        <EmptyState
          icon="people-outline"
          title="Client not found"
          message="This client has been deleted."
        />
      );
    }
    if (error) return <ErrorState message={getErrorMessage(error)} onRetry={onRetry} />;
    return <SkeletonList leading="avatar" rowCount={3} />;
  }

  return <ScrollScreen header={<ScreenHeader />}>{renderState()}</ScrollScreen>;
}
