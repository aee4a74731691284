import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BackupProblem } from '@/domain/backup/parseBackup';

import { CollectionList } from '../storage/CollectionList';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Text } from '../ui/Text';

type InvalidBackupDialogProps = { problem: BackupProblem; onClose: () => void };

export function InvalidBackupDialog({ problem, onClose }: InvalidBackupDialogProps): ReactElement {
  const { t } = useTranslation();
  const needsUpdate = problem.reason === 'newerVersion';

  return (
    <Dialog
      title={needsUpdate ? t('backup.invalid.updateTitle') : t('backup.invalid.title')}
      message={t(`backup.invalid.reasons.${problem.reason}`)}
      actions={<Button label={t('common.close')} onPress={onClose} />}
      onClose={onClose}
    >
      {'collection' in problem && <CollectionList collections={[problem.collection]} />}
      <Text color="secondaryText">{t('backup.invalid.unchanged')}</Text>
    </Dialog>
  );
}
