import type { ReactNode } from 'react';

import { useStudio } from '@/api/account';
import { ScreenHeader, ScrollScreen } from '@/components';

import { LockedAlerts, type LockedAlertsProps } from './locked-alerts';

interface PaidAlertsScreenProps extends LockedAlertsProps {
  title: string;
  children: ReactNode;
}

/** Renders `children` on a paid plan, and the locked state of `feature` on Free. */
export function PaidAlertsScreen({ title, feature, children }: PaidAlertsScreenProps) {
  const { data: studio } = useStudio();
  return (
    <ScrollScreen header={<ScreenHeader title={title} />} contentClassName="gap-5 pt-2">
      {studio.hasPaidFeatures ? children : <LockedAlerts feature={feature} />}
    </ScrollScreen>
  );
}
