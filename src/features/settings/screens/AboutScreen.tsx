import Constants from 'expo-constants';
import Apple from 'lucide-react-native/icons/apple';
import Palette from 'lucide-react-native/icons/palette';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CraneMark } from '@/components/brand/CraneMark';
import { StackScreen } from '@/components/navigation/StackScreen';
import { IconParagraph } from '@/components/ui/IconParagraph';
import { ListCard } from '@/components/ui/ListCard';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/theme/metrics';

const CREDITS = [
  { key: 'content', icon: PersonStanding },
  { key: 'foods', icon: Apple },
  { key: 'design', icon: Palette },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <StackScreen title={t('settings.about.versionAndCredits')}>
      <View style={styles.identity}>
        <CraneMark size={88} />
        <Text variant="heading">{t('common.appName')}</Text>
        <Text color="secondaryText">
          {t('settings.about.version', { version: Constants.expoConfig?.version })}
        </Text>
      </View>
      <ListCard>
        {CREDITS.map(({ key, icon }) => (
          <IconParagraph
            key={key}
            icon={icon}
            title={t(`settings.about.${key}.title`)}
            body={t(`settings.about.${key}.body`)}
          />
        ))}
      </ListCard>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.md },
});
