import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenBody, type ScreenContentProps } from './ScreenBody';
import { ScreenFrame } from './ScreenFrame';
import { TopBar, type TopBarProps } from './TopBar';
import { getTabBarClearance } from './tabBarLayout';
import { IconButton } from '../ui/IconButton';

type TabScreenProps = Pick<TopBarProps, 'title' | 'subtitle' | 'actions'> &
  Omit<ScreenContentProps, 'footer'>;

/** The layout of a tab. The Settings button follows `actions`. */
export function TabScreen({
  title,
  subtitle,
  actions,
  ...contentProps
}: TabScreenProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <ScreenFrame>
      <TopBar
        title={title}
        titleVariant="title"
        subtitle={subtitle}
        actions={
          <>
            {actions}
            <IconButton
              icon={Settings}
              label={t('common.settings')}
              onPress={() => router.navigate('/settings')}
            />
          </>
        }
      />
      <ScreenBody bottomInset={getTabBarClearance(insets.bottom)} {...contentProps} />
    </ScreenFrame>
  );
}
