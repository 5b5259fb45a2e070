import { useIsOffline } from '@/api/connectivity';
import { Button, Notice } from '@/components';
import type { Tour } from '@/features/tours/types';

import { getHealthStatus } from '../health-status';
import { useAcceptPage } from '../queries';

/** Says what the tour's health means and what to do next. Renders nothing while all is well. */
export function HealthNotice({ tour }: { tour: Tour }) {
  switch (getHealthStatus(tour)) {
    case 'offline':
      return (
        <Notice
          tone="danger"
          message={`Visitors may not be able to open this tour. Make sure it is still published on ${tour.hostName}, or edit the link.`}
        />
      );
    case 'failing':
      return (
        <Notice message="If the next check fails too, we mark the tour offline and alert you." />
      );
    case 'inconclusive':
      return (
        <Notice
          tone="neutral"
          message="This doesn’t mean that the tour is down. We keep trying; open the tour to be sure."
        />
      );
    case 'soft_404':
      return <Soft404Notice tour={tour} />;
    case 'online':
    case 'pending':
      return null;
  }
}

function Soft404Notice({ tour }: { tour: Tour }) {
  const isOffline = useIsOffline();
  const acceptPage = useAcceptPage(tour.id);

  return (
    <Notice
      title="Is this still your tour?"
      message="The link answers, but the page no longer looks like the tour. The host may be showing a home, sign-in or error page. Open the tour to see."
    >
      <Button
        label="Looks fine"
        variant="light"
        size="compact"
        isLoading={acceptPage.isPending}
        disabled={isOffline || tour.isReadOnly}
        onPress={() => acceptPage.mutate()}
      />
    </Notice>
  );
}
