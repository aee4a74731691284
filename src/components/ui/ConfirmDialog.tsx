import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';
import { useIsInsideModal } from './ModalPanel';

type ConfirmDialogProps = Pick<DialogProps, 'title' | 'message' | 'children'> & {
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  destructive,
  onConfirm,
  onCancel,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const [isDismissing, setIsDismissing] = useState(false);
  // `onConfirm` may close the enclosing sheet. If both close at once, iOS dismisses only the
  // dialog, and the sheet stays on screen and blocks every touch.
  const mustDismissFirst = useIsInsideModal() && Platform.OS === 'ios';

  return (
    <Dialog
      visible={!isDismissing}
      onDismiss={isDismissing ? onConfirm : undefined}
      onClose={onCancel}
      actions={
        <>
          <Button
            label={confirmLabel}
            variant={destructive ? 'destructive' : 'primary'}
            onPress={mustDismissFirst ? () => setIsDismissing(true) : onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={onCancel}
          />
        </>
      }
      {...dialogProps}
    />
  );
}
