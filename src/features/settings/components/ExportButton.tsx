import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CollectionList } from '@/components/storage/CollectionList';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ErrorMessage } from '@/components/ui/ErrorMessage';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { exportBackup, type ExportResult } from '@/state/backup/exportBackup';
import { useAppDispatch } from '@/state/hooks';

/** Shows no success message, because the share sheet does not report whether the file was saved. */
export function ExportButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [result, setResult] = useState<ExportResult | null>(null);

  // The dialog stays open until this ends: iOS cannot present the share sheet while a modal closes.
  const [runExport, isPending] = useAsyncAction(async (options: { allowIncomplete: boolean }) =>
    setResult(await dispatch(exportBackup(options))),
  );

  return (
    <>
      <Button
        icon={Share}
        label={isPending ? t('common.pending') : t('backup.export.action')}
        aria-busy={isPending}
        onPress={() => runExport({ allowIncomplete: false })}
      />
      {result?.status === 'failed' && !isPending && (
        <ErrorMessage message={t('backup.export.failed')} />
      )}
      {result?.status === 'incomplete' && (
        <ConfirmDialog
          title={t('backup.export.incomplete.title')}
          message={t('backup.export.incomplete.message')}
          confirmLabel={t('backup.export.incomplete.confirm')}
          onConfirm={() => runExport({ allowIncomplete: true })}
          onCancel={() => setResult(null)}
        >
          <CollectionList collections={result.missingCollections} />
        </ConfirmDialog>
      )}
    </>
  );
}
