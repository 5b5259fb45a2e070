import type { ReactNode } from 'react';

import { Button } from '../button';
import { Notice } from '../states/notice';
import { Text } from '../text';
import { Sheet } from './sheet';

interface ConfirmSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: string | null;
  children?: ReactNode;
}

export function ConfirmSheet({
  isOpen,
  onClose,
  title,
  message,
  confirmLabel,
  onConfirm,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isLoading = false,
  error,
  children,
}: ConfirmSheetProps) {
  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="secondary" onPress={onClose} />
    </>
  );

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} footer={footer}>
      <Text preset="rowTitle" weight="regular" color="text-muted">
        {message}
      </Text>
      {children}
      {error ? <Notice tone="danger" message={error} /> : null}
    </Sheet>
  );
}
