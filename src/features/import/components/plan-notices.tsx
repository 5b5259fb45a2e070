import { useNavigation } from '@react-navigation/native';

import { LockedNotice } from '@/components';
import { formatCount } from '@/lib/pluralize';

import type { ImportReport } from '../types';

export function PlanNotices({ report }: { report: ImportReport }) {
  const navigation = useNavigation();
  const { counts, tourLimit, areClientsSkipped } = report;
  const showPlans = () => navigation.navigate('Plans');
  return (
    <>
      {counts.overLimit > 0 && (
        <LockedNotice
          message={`Your plan holds ${tourLimit} tours, which leaves out ${formatCount(counts.overLimit, 'tour')}.`}
          onSeePlans={showPlans}
        />
      )}
      {areClientsSkipped && (
        <LockedNotice
          message="Client columns are skipped on the Free plan."
          onSeePlans={showPlans}
        />
      )}
    </>
  );
}
