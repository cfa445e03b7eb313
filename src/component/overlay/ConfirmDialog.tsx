import type { ReactNode } from 'react';

import { Button } from '../Button';
import { Dialog } from './Dialog';

export type ConfirmOptions = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

type ConfirmDialogProps = ConfirmOptions & { onClose: (isConfirmed: boolean) => void };

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onClose,
}: ConfirmDialogProps): ReactNode {
  return (
    <Dialog
      title={title}
      message={message}
      actions={
        <>
          <Button label={cancelLabel} variant="secondary" isExpanded onPress={() => onClose(false)} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isExpanded
            onPress={() => onClose(true)}
          />
        </>
      }
    />
  );
}
