import { MAX_DURATION_SCALE } from '@/domain/movement/fitRepetitions';
import type { MoveVersion, Side } from '@/domain/movement/moveTiming';
import { PACES, type TeacherView } from '@/domain/records/profile';

/** A lesson has no timer to fit, so it offers one pace more than the player. */
export const LESSON_PACES = ['half', ...PACES] as const;

type LessonPace = (typeof LESSON_PACES)[number];

export const SPEED_BY_PACE: Record<LessonPace, number> = {
  half: 0.5,
  slower: 1 / MAX_DURATION_SCALE,
  normal: 1,
};

export type LessonOptions = {
  view: TeacherView;
  pace: LessonPace;
  side: Side;
  version: MoveVersion;
};
