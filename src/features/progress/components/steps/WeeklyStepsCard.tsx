import Target from 'lucide-react-native/icons/target';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart } from '@/components/charts/BarChart';
import { GoalSheet } from '@/components/forms/GoalSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { Text } from '@/components/ui/Text';
import { getChartStartDate, listDailySteps } from '@/domain/steps/stepTotals';
import type { LocalDate } from '@/domain/time/localDate';
import { joinPhrases } from '@/localization/formatters';
import { useFormatters } from '@/localization/useFormatters';
import { selectGoals } from '@/state/goals';
import { useAppSelector } from '@/state/hooks';
import { selectStepEntriesInRange } from '@/state/stepEntries';

type WeeklyStepsCardProps = { today: LocalDate; selectedDate: LocalDate };

export function WeeklyStepsCard({ today, selectedDate }: WeeklyStepsCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const { steps: goal } = useAppSelector(selectGoals);
  const startDate = getChartStartDate(today);
  const entries = useAppSelector((state) => selectStepEntriesInRange(state, startDate, today));
  const [isEditingGoal, setIsEditingGoal] = useState(false);
  const days = listDailySteps(entries, today);
  const dayDescriptions = days.map(({ date, steps }) =>
    t('progress.steps.chart.day', { weekday: formatDate(date, 'weekdayName'), steps }),
  );

  return (
    <Card>
      <Heading>{t('progress.steps.chart.title')}</Heading>
      {entries.length === 0 && <Text color="secondaryText">{t('progress.steps.chart.empty')}</Text>}
      <BarChart
        bars={days.map(({ date, steps }) => ({
          key: date,
          label: formatDate(date, 'weekdayAbbreviation'),
          value: steps,
          valueLabel: formatNumber(steps),
          isEmphasized: date === selectedDate,
        }))}
        goal={goal}
        goalLabel={t('progress.steps.chart.goal', { goal })}
        description={t('progress.steps.chart.description', {
          goal,
          days: joinPhrases(...dayDescriptions),
        })}
      />
      <Button
        label={t('progress.steps.changeGoal')}
        icon={Target}
        variant="tinted"
        onPress={() => setIsEditingGoal(true)}
      />
      {isEditingGoal && <GoalSheet goal="steps" onClose={() => setIsEditingGoal(false)} />}
    </Card>
  );
}
