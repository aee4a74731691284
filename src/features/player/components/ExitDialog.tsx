import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';

import { usePlayerSelector } from '../hooks/usePlayer';

type ExitDialogProps = { onConfirm: () => void; onCancel: () => void };

export function ExitDialog(props: ExitDialogProps): ReactElement {
  const { t } = useTranslation();
  const count = usePlayerSelector(({ run }) => run.completedStepIndexes.length);
  return (
    <ConfirmDialog
      title={t('player.exit.title')}
      message={count > 0 ? t('player.exit.savedMessage', { count }) : t('player.exit.emptyMessage')}
      confirmLabel={t('player.exit.confirm')}
      cancelLabel={t('player.exit.cancel')}
      {...props}
    />
  );
}
