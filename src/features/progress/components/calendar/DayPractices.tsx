import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePracticeName } from '@/components/practice/usePracticeName';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { roundToMinutes } from '@/domain/practice/duration';
import type { PracticeLog } from '@/domain/records/practiceLog';
import type { LocalDate } from '@/domain/time/localDate';
import { joinPhrases } from '@/localization/formatters';
import { useFormatters } from '@/localization/useFormatters';

type DayPracticesProps = {
  date: LocalDate;
  logs: readonly PracticeLog[];
  onEditNote: (log: PracticeLog) => void;
};

export function DayPractices({ date, logs, onEditNote }: DayPracticesProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const getPracticeName = usePracticeName();

  return (
    <Section title={formatDate(date, 'weekdayLong')}>
      {logs.length === 0 && <Text color="secondaryText">{t('progress.calendar.emptyDay')}</Text>}
      {logs.map((log) => (
        <Card key={log.id}>
          <View>
            <Heading level={3} variant="bodyStrong">
              {getPracticeName(log)}
            </Heading>
            <Text variant="caption" color="secondaryText">
              {joinPhrases(
                t('common.minuteCount', { count: roundToMinutes(log.durationSec) }),
                t('progress.calendar.movesDone', {
                  completed: log.completedMoves,
                  count: log.totalMoves,
                }),
              )}
            </Text>
          </View>
          {log.note ? <Text>{log.note}</Text> : null}
          <Button
            label={t(log.note ? 'progress.calendar.editNote' : 'progress.calendar.addNote')}
            icon={Pencil}
            variant="tinted"
            onPress={() => onEditNote(log)}
          />
        </Card>
      ))}
    </Section>
  );
}
