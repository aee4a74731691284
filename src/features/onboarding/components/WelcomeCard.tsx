import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CraneMark } from '@/components/brand/CraneMark';
import { TeacherStill } from '@/components/teacher/TeacherStill';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { Text } from '@/components/ui/Text';
import { getMove } from '@/data/moves/catalog';
import { RADIUS, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

export function WelcomeCard(): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useTheme();

  return (
    <Card variant="hero" style={styles.card}>
      <View style={styles.greeting}>
        <CraneMark size={isCompact ? 56 : 64} />
        <Heading level={1} variant={isCompact ? 'subheading' : 'heading'}>
          {t('onboarding.welcome')}
        </Heading>
        <Text variant="caption" color="secondaryText">
          {t('onboarding.tagline')}
        </Text>
      </View>
      {!isCompact && (
        <View style={styles.teacher}>
          <TeacherStill move={getMove('white-crane')} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginTop: SPACING.md,
    marginBottom: SPACING.xs,
    borderRadius: RADIUS.xl,
  },
  greeting: { flex: 1, gap: SPACING.sm },
  teacher: { width: '42%', height: 204 },
});
