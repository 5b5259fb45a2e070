import type { ReactNode } from 'react';
import { IoAlertCircleOutline } from 'react-icons/io5';

export function Notice({ tone, children }: { tone: 'warning' | 'danger'; children: ReactNode }) {
  return (
    <p className={`notice tone-${tone}`} role={tone === 'danger' ? 'alert' : 'status'}>
      <IoAlertCircleOutline aria-hidden size={18} />
      <span>{children}</span>
    </p>
  );
}
