import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { pickBackup, type PickResult } from '@/state/backup/pickBackup';
import { useAppDispatch } from '@/state/hooks';

import { InvalidBackupDialog } from './InvalidBackupDialog';
import { RestoreDialog } from './RestoreDialog';
import { Button } from '../ui/Button';
import { useAsyncAction } from '../ui/useAsyncAction';

/** Opens the document picker, then the dialog that confirms or rejects the picked file. */
export function RestoreButton({ variant }: { variant: 'plain' | 'secondary' }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [result, setResult] = useState<PickResult | null>(null);
  const [pickFile] = useAsyncAction(async () => setResult(await dispatch(pickBackup())));
  const closeDialog = (): void => setResult(null);

  return (
    <>
      <Button label={t('backup.restore.action')} variant={variant} onPress={pickFile} />
      {result?.status === 'valid' && (
        <RestoreDialog backup={result.backup} summary={result.summary} onClose={closeDialog} />
      )}
      {result?.status === 'invalid' && (
        <InvalidBackupDialog problem={result} onClose={closeDialog} />
      )}
    </>
  );
}
