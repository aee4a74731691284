import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from './StackScreen';
import { navigateToToday } from './navigate';
import { Button } from '../ui/Button';
import { EmptyMessage } from '../ui/EmptyMessage';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('common.notFound.title')}>
      <EmptyMessage icon={Compass} message={t('common.notFound.message')}>
        <Button label={t('common.backToToday')} onPress={navigateToToday} />
      </EmptyMessage>
    </StackScreen>
  );
}
