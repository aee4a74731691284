import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReplaceResult } from '@/state/backup/replaceData';

import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { ErrorMessage } from '../ui/ErrorMessage';
import { useShowSnackbar } from '../ui/SnackbarProvider';
import { useAsyncAction } from '../ui/useAsyncAction';

/** Keeps the second tap of a double tap that opened the dialog from confirming it. */
const CONFIRM_DELAY_MS = 800;

type ReplaceDataDialogProps = PropsWithChildren<{
  operation: 'restore' | 'reset';
  onConfirm: () => Promise<ReplaceResult>;
  onClose: () => void;
}>;

/** Confirms a restore or a reset. It stays open while that runs, and after a failure. */
export function ReplaceDataDialog({
  operation,
  onConfirm,
  onClose,
  children,
}: ReplaceDataDialogProps): ReactElement {
  const { t, i18n } = useTranslation();
  const showSnackbar = useShowSnackbar();
  const [hasFailed, setHasFailed] = useState(false);
  const [canConfirm, setCanConfirm] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setCanConfirm(true), CONFIRM_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  const [replaceData, isPending] = useAsyncAction(async () => {
    setHasFailed(false);
    const { status } = await onConfirm();
    if (status === 'failed') {
      setHasFailed(true);
      return;
    }
    onClose();
    // `t` is bound to the previous language, which the new data may have changed.
    showSnackbar({ message: i18n.t(`backup.${operation}.done`) });
  });

  function requestClose(): void {
    if (!isPending) onClose();
  }

  return (
    <Dialog
      title={t(`backup.${operation}.title`)}
      message={t(`backup.${operation}.message`)}
      actions={
        <>
          {hasFailed && <ErrorMessage message={t(`backup.${operation}.failed`)} />}
          <Button
            label={isPending ? t('common.pending') : t(`backup.${operation}.confirm`)}
            variant="destructive"
            disabled={!canConfirm}
            aria-busy={isPending}
            onPress={replaceData}
          />
          <Button
            label={t('common.cancel')}
            variant="secondary"
            disabled={isPending}
            onPress={onClose}
          />
        </>
      }
      onClose={requestClose}
    >
      {children}
    </Dialog>
  );
}
