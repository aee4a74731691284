import type { ErrorBoundaryProps } from 'expo-router';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { ScreenFrame } from './ScreenFrame';
import { Button } from '../ui/Button';
import { EmptyMessage } from '../ui/EmptyMessage';
import { Heading } from '../ui/Heading';
import { ScrollArea } from '../ui/ScrollArea';

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <ScrollArea contentContainerStyle={styles.content}>
        <Heading level={1} variant="heading" align="center">
          {t('common.error.title')}
        </Heading>
        <EmptyMessage icon={CloudRain} message={t('common.error.message')}>
          <Button label={t('common.tryAgain')} onPress={retry} />
        </EmptyMessage>
      </ScrollArea>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xl },
});
