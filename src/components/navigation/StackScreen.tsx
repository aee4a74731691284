import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenBody, type ScreenContentProps } from './ScreenBody';
import { ScreenFrame } from './ScreenFrame';
import { TopBar, type TopBarProps } from './TopBar';
import { navigateBack } from './navigate';
import { IconButton } from '../ui/IconButton';

type StackScreenProps = Pick<TopBarProps, 'title' | 'subtitle' | 'actions'> & ScreenContentProps;

/** The layout of a screen outside the tabs. */
export function StackScreen({
  title,
  subtitle,
  actions,
  ...contentProps
}: StackScreenProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <ScreenFrame>
      <TopBar
        title={title}
        titleVariant="heading"
        subtitle={subtitle}
        leading={<IconButton icon={ChevronLeft} label={t('common.back')} onPress={navigateBack} />}
        actions={actions}
      />
      <ScreenBody bottomInset={insets.bottom} {...contentProps} />
    </ScreenFrame>
  );
}
