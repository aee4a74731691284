import Check from 'lucide-react-native/icons/check';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { listWeekDates, type LocalDate } from '@/domain/time/localDate';
import { joinPhrases } from '@/localization/formatters';
import { useFormatters } from '@/localization/useFormatters';
import { useAppSelector } from '@/state/hooks';
import { selectPracticeLogsByDate } from '@/state/practiceLogs';
import { selectHasUpcomingSession } from '@/state/practicePlan';
import { createStylesHook } from '@/theme/createStylesHook';
import { RADIUS, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

function WeekStripDay({ date, isToday }: { date: LocalDate; isToday: boolean }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { isCompact } = useTheme();
  const styles = useStyles();
  const isPracticed = useAppSelector((state) => selectPracticeLogsByDate(state, date).length > 0);
  const isPlanned =
    useAppSelector((state) => selectHasUpcomingSession(state, date)) && !isPracticed;

  const shortName = formatDate(date, isCompact ? 'weekdayInitial' : 'weekdayAbbreviation');
  const label = joinPhrases(
    formatDate(date, 'weekdayLong'),
    isToday ? t('calendar.today') : '',
    isPracticed ? t('calendar.practiced') : '',
    isPlanned ? t('today.planned') : '',
  );

  return (
    <View accessible role="img" aria-label={label} style={styles.day}>
      <Text
        variant={isToday ? 'captionStrong' : 'caption'}
        color={isToday ? 'text' : 'secondaryText'}
      >
        {shortName}
      </Text>
      <View style={[styles.dot, isToday && styles.todayDot, isPracticed && styles.practicedDot]}>
        {isPracticed && <Icon icon={Check} color="onAccent" size={20} />}
        {isPlanned && <Icon icon={PersonStanding} color="accent" size={20} />}
      </View>
    </View>
  );
}

export function WeekStrip({ today }: { today: LocalDate }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      {listWeekDates(today).map((date) => (
        <WeekStripDay key={date} date={date} isToday={date === today} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  strip: { flexDirection: 'row', marginHorizontal: -SPACING.xs },
  day: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  dot: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 34,
    height: 34,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.inset,
  },
  todayDot: { borderWidth: 3, borderColor: colors.accent, backgroundColor: colors.card },
  practicedDot: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
