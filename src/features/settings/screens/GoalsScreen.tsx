import Egg from 'lucide-react-native/icons/egg';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Wheat from 'lucide-react-native/icons/wheat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMeasureFormatters } from '@/components/formatters/useMeasureFormatters';
import { GoalSheet } from '@/components/forms/GoalSheet';
import { StackScreen } from '@/components/navigation/StackScreen';
import { ListCard } from '@/components/ui/ListCard';
import { Text } from '@/components/ui/Text';
import { selectGoals } from '@/state/goals';
import { useAppSelector } from '@/state/hooks';

import { ModalItem } from '../components/ModalItem';

const GOAL_ROWS = [
  { goal: 'kcal', icon: Flame },
  { goal: 'proteinG', icon: Egg },
  { goal: 'fiberG', icon: Wheat },
  { goal: 'steps', icon: Footprints },
] as const;

export function GoalsScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatGoal } = useMeasureFormatters();
  const goals = useAppSelector(selectGoals);

  return (
    <StackScreen title={t('settings.measures.goals')}>
      <Text color="secondaryText">{t('settings.measures.goalsHint')}</Text>
      <ListCard>
        {GOAL_ROWS.map(({ goal, icon }) => (
          <ModalItem
            key={goal}
            icon={icon}
            title={t(`measures.goals.${goal}.title`)}
            detail={formatGoal(goal, goals[goal])}
            renderModal={(onClose) => <GoalSheet goal={goal} onClose={onClose} />}
          />
        ))}
      </ListCard>
    </StackScreen>
  );
}
