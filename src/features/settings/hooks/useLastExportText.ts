import { useTranslation } from 'react-i18next';

import { useFormatTimestamp } from '@/components/formatters/useFormatTimestamp';
import { selectLastExportedAt } from '@/state/backup/exportBackup';
import { useAppSelector } from '@/state/hooks';

export function useLastExportText(): string {
  const { t } = useTranslation();
  const formatTimestamp = useFormatTimestamp();
  const lastExportedAt = useAppSelector(selectLastExportedAt);

  return lastExportedAt
    ? t('backup.export.lastExport', formatTimestamp(lastExportedAt))
    : t('backup.export.neverExported');
}
