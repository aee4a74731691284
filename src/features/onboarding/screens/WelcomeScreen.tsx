import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RestoreButton } from '@/components/backup/RestoreButton';
import { CraneMark } from '@/components/brand/CraneMark';
import { ScreenBody } from '@/components/navigation/ScreenBody';
import { ScreenFrame } from '@/components/navigation/ScreenFrame';
import { LanguageChoices } from '@/components/preferences/LanguageChoices';
import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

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
        <View style={styles.greeting}>
          <CraneMark size={isCompact ? 64 : 104} />
          <Heading
            level={1}
            variant={isCompact ? 'subheading' : 'heading'}
            align="center"
            style={styles.title}
          >
            {t('onboarding.welcome')}
          </Heading>
          <Text variant={isCompact ? 'caption' : 'body'} color="secondaryText" align="center">
            {t('onboarding.tagline')}
          </Text>
        </View>
        <Heading variant="bodyStrong" align="center">
          {t('onboarding.chooseLanguage')}
        </Heading>
        <LanguageChoices />
        {isCompact && restoreButton}
      </ScreenBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  greeting: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.md,
  },
  title: { paddingTop: SPACING.md },
});
