import { ConfirmSheet, Notice } from '@/components';
import type { Tour } from '@/features/tours/types';

interface ArchiveSheetProps {
  tour: Tour;
  isOpen: boolean;
  onClose: () => void;
  onConfirm: () => void;
}

export function ArchiveSheet({ tour, ...props }: ArchiveSheetProps) {
  return (
    <ConfirmSheet
      {...props}
      title="Not renewing this tour?"
      message="It moves to Archived with its history, and leaves your gallery, reminders, checks and forecast. You can restore it at any time."
      confirmLabel="Archive tour"
    >
      <Notice
        icon="bulb-outline"
        message={`Remember to free its slot at ${tour.hostName}, so that you stop paying for it.`}
      />
    </ConfirmSheet>
  );
}
