import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Backup, BackupSummary } from '@/domain/backup/backup';
import { LIST_COLLECTIONS } from '@/domain/records/collections';
import { type ReplaceResult, restoreBackup } from '@/state/backup/replaceData';
import { useAppDispatch } from '@/state/hooks';
import { requestReminderPermission } from '@/state/reminders/enableReminder';
import { SPACING } from '@/theme/metrics';

import { ReplaceDataDialog } from './ReplaceDataDialog';
import { useFormatTimestamp } from '../formatters/useFormatTimestamp';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

type RestoreDialogProps = { backup: Backup; summary: BackupSummary; onClose: () => void };

export function RestoreDialog({ backup, summary, onClose }: RestoreDialogProps): ReactElement {
  const { t } = useTranslation();
  const formatTimestamp = useFormatTimestamp();
  const dispatch = useAppDispatch();
  const { exportedAt, recordCounts } = summary;

  async function restoreData(): Promise<ReplaceResult> {
    const result = await dispatch(restoreBackup(backup));
    // A new phone has not yet granted the permission that the restored reminder needs.
    if (result.status === 'replaced' && backup.reminder.enabled) {
      void dispatch(requestReminderPermission());
    }
    return result;
  }

  return (
    <ReplaceDataDialog operation="restore" onConfirm={restoreData} onClose={onClose}>
      <Card variant="hero" style={styles.summary}>
        <Text variant="captionStrong">
          {t('backup.summary.createdAt', formatTimestamp(exportedAt))}
        </Text>
        <Text variant="caption">{t('backup.summary.settings')}</Text>
        {LIST_COLLECTIONS.filter((collection) => recordCounts[collection] > 0).map((collection) => (
          <Text key={collection} variant="caption">
            {t(`backup.summary.${collection}`, { count: recordCounts[collection] })}
          </Text>
        ))}
      </Card>
    </ReplaceDataDialog>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xs, padding: SPACING.md },
});
