import { type ReactElement, useState } from 'react';

import { Button, type ButtonProps } from './Button';
import { ConfirmDialog } from './ConfirmDialog';

export type ConfirmButtonProps = Omit<ButtonProps, 'onPress'> & {
  dialogText: { title: string; message: string; confirmLabel: string };
  onConfirm: () => void;
};

/** A button that opens a `ConfirmDialog` before it calls `onConfirm`. */
export function ConfirmButton({
  dialogText,
  onConfirm,
  ...buttonProps
}: ConfirmButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmAction(): void {
    setIsConfirming(false);
    onConfirm();
  }

  return (
    <>
      <Button onPress={() => setIsConfirming(true)} {...buttonProps} />
      {isConfirming && (
        <ConfirmDialog
          destructive={buttonProps.variant === 'destructive'}
          onConfirm={confirmAction}
          onCancel={() => setIsConfirming(false)}
          {...dialogText}
        />
      )}
    </>
  );
}
