import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PracticeCover } from '@/components/practice/PracticeCover';
import { describeLength } from '@/components/practice/describePractice';
import { startPractice } from '@/components/practice/startPractice';
import { usePracticeName } from '@/components/practice/usePracticeName';
import { IconButton } from '@/components/ui/IconButton';
import { ListItem } from '@/components/ui/ListItem';
import type { PracticePlan } from '@/domain/practice/practicePlan';
import { useTheme } from '@/theme/useTheme';

const PATHNAME_BY_SOURCE_TYPE = { session: '/sessions/[id]', routine: '/routines/[id]' } as const;

/** A row that opens a session or routine, with a button that starts it at once. */
export function PracticeItem({ plan }: { plan: PracticePlan }): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  const getPracticeName = usePracticeName();
  const name = getPracticeName(plan);
  const pathname = PATHNAME_BY_SOURCE_TYPE[plan.sourceType];

  return (
    <ListItem
      title={name}
      detail={describeLength(plan, t)}
      leading={!isCompact && <PracticeCover plan={plan} width={64} height={76} />}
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
