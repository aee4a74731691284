import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PracticePlan } from '@/domain/practice/practicePlan';
import { useTheme } from '@/theme/useTheme';

import { PracticeCover } from './PracticeCover';
import { describeLength } from './describePractice';
import { startPractice } from './startPractice';
import { usePracticeName } from './usePracticeName';
import { IconButton } from '../ui/IconButton';
import { ListItem } from '../ui/ListItem';

const PATHNAME_BY_SOURCE_TYPE = { session: '/sessions/[id]', routine: '/routines/[id]' } as const;

type PracticeItemProps = { plan: PracticePlan; showsCover?: boolean };

/** A row that opens a session or routine, with a button that starts it at once. */
export function PracticeItem({ plan, showsCover = true }: PracticeItemProps): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  const getPracticeName = usePracticeName();
  const name = getPracticeName(plan);
  const pathname = PATHNAME_BY_SOURCE_TYPE[plan.sourceType];

  return (
    <ListItem
      title={name}
      detail={describeLength(plan, t)}
      leading={showsCover && !isCompact && <PracticeCover plan={plan} width={64} height={76} />}
      action={
        <IconButton
          icon={Play}
          label={t('programs.startNamed', { name })}
          variant="tinted"
          disabled={plan.steps.length === 0}
          onPress={() => startPractice(plan)}
        />
      }
      onPress={() => router.navigate({ pathname, params: { id: plan.sourceId } })}
    />
  );
}
