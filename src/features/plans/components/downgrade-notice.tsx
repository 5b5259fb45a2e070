import { useStudio } from '@/api/account';
import { Notice } from '@/components';

import { describeExcess, formatPlanExpiry } from '../plan-labels';

/** Says what an ended or lowered plan has made read-only. It renders nothing otherwise. */
export function DowngradeNotice() {
  const studio = useStudio().data;
  const expiry = !studio.hasPaidFeatures && formatPlanExpiry(studio);
  const excess = describeExcess(studio, studio);
  if (!expiry && excess === '') return null;

  const readOnlyMessage = studio.isReadOnly
    ? 'You can view and export, and edit again once the owner gets the Studio plan.'
    : excess && `Read-only until you upgrade: ${excess}.`;
  return (
    <Notice
      icon="time-outline"
      title={expiry ? `Paid plan ended ${expiry}` : 'The plan has changed'}
      message={`Nothing was deleted. ${readOnlyMessage || 'Reminders and link checks are paused.'}`}
    />
  );
}
