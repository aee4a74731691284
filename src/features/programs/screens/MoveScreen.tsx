import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { StackScreen } from '@/components/navigation/StackScreen';
import { findMove } from '@/data/moves/catalog';
import { MOVE_VERSIONS } from '@/domain/movement/moveTiming';
import { useAppSelector } from '@/state/hooks';
import { getInitialVersion } from '@/state/practicePlan';
import { selectProfile } from '@/state/profile';

import { MoveLesson } from '../components/lesson/MoveLesson';
import { formatMoveSubtitle } from '../model/moveSubtitle';

export function MoveScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ id: string; version?: string }>();
  const profile = useAppSelector(selectProfile);
  const move = findMove(params.id);
  if (!move) return <NotFoundScreen />;

  const version =
    MOVE_VERSIONS.find((candidate) => candidate === params.version) ??
    getInitialVersion(move, profile);

  return (
    <StackScreen title={t(move.nameKey)} subtitle={formatMoveSubtitle(move, t)}>
      <MoveLesson
        key={move.id}
        move={move}
        initialOptions={{ view: profile.teacherView, pace: profile.pace, side: 'left', version }}
      />
    </StackScreen>
  );
}
