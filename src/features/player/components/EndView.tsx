import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CraneMark } from '@/components/brand/CraneMark';
import { ScreenBody } from '@/components/navigation/ScreenBody';
import { ScreenFrame } from '@/components/navigation/ScreenFrame';
import { navigateToToday } from '@/components/navigation/navigate';
import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { createPracticeLog } from '@/domain/records/playerState';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { PracticeLogCard } from './PracticeLogCard';
import { PracticeNoteField } from './PracticeNoteField';
import { usePlayerSelector } from '../hooks/usePlayer';

export function EndView(): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  const insets = useSafeAreaInsets();
  const run = usePlayerSelector((timeline) => timeline.run);
  const log = createPracticeLog(run, 'completed');
  const title = t(log ? 'player.end.title' : 'player.end.skippedTitle');

  useAnnouncement(title);

  return (
    <ScreenFrame>
      <ScreenBody
        bottomInset={insets.bottom}
        footer={<Button label={t('common.backToToday')} onPress={navigateToToday} />}
      >
        <View style={[styles.greeting, !isCompact && styles.expandedGreeting]}>
          <CraneMark size={isCompact ? 64 : 104} />
          <Heading level={1} variant={isCompact ? 'heading' : 'display'} align="center">
            {title}
          </Heading>
          <Text color="secondaryText" align="center">
            {t(log ? 'player.end.message' : 'player.end.skippedMessage')}
          </Text>
        </View>
        {log && <PracticeLogCard log={log} />}
        {log && <PracticeNoteField log={log} />}
      </ScreenBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  greeting: { alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.lg },
  expandedGreeting: { gap: SPACING.md, paddingTop: SPACING.xxl, paddingBottom: SPACING.sm },
});
