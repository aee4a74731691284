import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RestoreButton } from '@/components/backup/RestoreButton';
import { StackScreen } from '@/components/navigation/StackScreen';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { Text } from '@/components/ui/Text';

import { ExportButton } from '../components/ExportButton';
import { useLastExportText } from '../hooks/useLastExportText';

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const lastExportText = useLastExportText();

  return (
    <StackScreen title={t('backup.title')}>
      <Card variant="hero">
        <Heading>{t('backup.export.heading')}</Heading>
        <Text color="secondaryText">{t('backup.export.description')}</Text>
        <Text variant="captionStrong" color="accent">
          {lastExportText}
        </Text>
        <ExportButton />
      </Card>
      <Card>
        <Heading>{t('backup.restore.heading')}</Heading>
        <Text color="secondaryText">{t('backup.restore.description')}</Text>
        <RestoreButton variant="secondary" />
      </Card>
    </StackScreen>
  );
}
