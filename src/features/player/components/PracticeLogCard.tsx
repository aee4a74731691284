import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePracticeName } from '@/components/practice/usePracticeName';
import { Card } from '@/components/ui/Card';
import { ErrorMessage } from '@/components/ui/ErrorMessage';
import { Heading } from '@/components/ui/Heading';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { roundToMinutes } from '@/domain/practice/duration';
import type { PracticeLog } from '@/domain/records/practiceLog';
import { joinPhrases } from '@/localization/formatters';
import { useAppSelector } from '@/state/hooks';
import { getPageByDate } from '@/state/pages';
import { selectIsSaved } from '@/state/persistence/selectors';
import { selectNeedsRetry } from '@/state/storageProblems';
import { SPACING } from '@/theme/metrics';

export function PracticeLogCard({ log }: { log: PracticeLog }): ReactElement {
  const { t } = useTranslation();
  const getPracticeName = usePracticeName();
  const pageName = getPageByDate('practiceLogs', log.date).name;
  const hasSaveFailed = useAppSelector(
    (state) => selectNeedsRetry(state) && !selectIsSaved(state, pageName),
  );

  return (
    <Card variant="hero">
      <View>
        <Heading>{getPracticeName(log)}</Heading>
        <Text color="secondaryText">
          {joinPhrases(
            t('common.minuteCount', { count: roundToMinutes(log.durationSec) }),
            t('common.moveCount', { count: log.completedMoves }),
          )}
        </Text>
      </View>
      {hasSaveFailed ? (
        <ErrorMessage message={t('player.end.notSaved')} />
      ) : (
        <View style={styles.status}>
          <Icon icon={CalendarCheck} color="accent" />
          <View style={styles.statusText}>
            <Text variant="bodyStrong">{t('player.end.saveToCalendar')}</Text>
            <Text variant="caption" color="secondaryText">
              {t('player.end.saved')}
            </Text>
          </View>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  statusText: { flex: 1 },
});
