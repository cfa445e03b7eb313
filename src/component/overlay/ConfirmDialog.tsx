import type { ReactNode } from 'react';

import { Button } from '../Button';
import { Dialog } from './Dialog';

export type ConfirmOptions = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Draws the prominent button in the error color. */
  isDestructive?: boolean;
  /** Makes the cancel button the prominent one, for a question that the user's own action did not raise. */
  isCancelPreferred?: boolean;
};

type ConfirmDialogProps = ConfirmOptions & { onClose: (isConfirmed: boolean) => void };

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isCancelPreferred = false,
  onClose,
}: ConfirmDialogProps): ReactNode {
  const confirmProps = { label: confirmLabel, onPress: () => onClose(true) };
  const cancelProps = { label: cancelLabel, onPress: () => onClose(false) };
  const [secondaryProps, prominentProps] = isCancelPreferred
    ? [confirmProps, cancelProps]
    : [cancelProps, confirmProps];
  return (
    <Dialog
      title={title}
      message={message}
      actions={
        <>
          <Button variant="secondary" isExpanded {...secondaryProps} />
          <Button variant={isDestructive ? 'destructive' : 'primary'} isExpanded {...prominentProps} />
        </>
      }
    />
  );
}
