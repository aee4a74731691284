import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { ListItem } from '@/components/ui/ListItem';
import { copyMealEntry } from '@/domain/nutrition/mealEntryDraft';
import { sumNutrients } from '@/domain/nutrition/nutrients';
import type { MealEntry } from '@/domain/records/mealEntry';
import type { LocalDate } from '@/domain/time/localDate';
import { joinPhrases } from '@/localization/formatters';
import { useAppSelector } from '@/state/hooks';
import { selectToday } from '@/state/today';
import { MIN_TARGET_SIZE } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { useFoods } from '../hooks/useFoods';
import { useLogEntries } from '../hooks/useLogEntries';
import { formatCalories, getEntryText } from '../model/foodText';

type RepeatMealItemProps = { entries: readonly MealEntry[]; targetDate: LocalDate };

/** Copies the previous day's `entries` to `targetDate` in one tap. */
export function RepeatMealItem({ entries, targetDate }: RepeatMealItemProps): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  const { findFood } = useFoods();
  const logEntries = useLogEntries();
  const isToday = useAppSelector(selectToday) === targetDate;
  const drafts = entries.map((entry) => copyMealEntry(entry, targetDate, findFood(entry.foodId)));
  const foodNames = drafts.map((draft) => getEntryText(draft, findFood(draft.foodId), t).name);

  return (
    <ListItem
      title={t(isToday ? 'nutrition.diary.repeatYesterday' : 'nutrition.diary.repeatPreviousDay')}
      detail={joinPhrases(...new Set(foodNames), formatCalories(sumNutrients(drafts), t))}
      trailing={
        isCompact ? (
          <Icon icon={Repeat} color="accent" />
        ) : (
          <IconBadge icon={Repeat} size={MIN_TARGET_SIZE} />
        )
      }
      onPress={() => logEntries(drafts, t('nutrition.diary.repeated'))}
    />
  );
}
