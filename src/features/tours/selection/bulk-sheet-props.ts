import type { Tour } from '../types';

export interface BulkSheetProps {
  tours: Tour[];
  isOpen: boolean;
  onClose: () => void;
  /** Called after the change is saved. */
  onDone: () => void;
}
