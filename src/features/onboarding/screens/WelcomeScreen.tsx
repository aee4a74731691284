import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RestoreButton } from '@/components/backup/RestoreButton';
import { ScreenBody } from '@/components/navigation/ScreenBody';
import { ScreenFrame } from '@/components/navigation/ScreenFrame';
import { LanguageChoices } from '@/components/preferences/LanguageChoices';
import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { useTheme } from '@/theme/useTheme';

import { WelcomeCard } from '../components/WelcomeCard';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  const insets = useSafeAreaInsets();
  // In a compact layout a second footer button would leave too little room for the languages.
  const restoreButton = <RestoreButton variant="plain" />;

  return (
    <ScreenFrame>
      <ScreenBody
        bottomInset={insets.bottom}
        footer={
          <>
            <Button
              label={t('preferences.continue')}
              onPress={() => router.navigate('/welcome/disclaimer')}
            />
            {!isCompact && restoreButton}
          </>
        }
      >
        <WelcomeCard />
        <Heading variant="bodyStrong">{t('onboarding.chooseLanguage')}</Heading>
        <LanguageChoices />
        {isCompact && restoreButton}
      </ScreenBody>
    </ScreenFrame>
  );
}
