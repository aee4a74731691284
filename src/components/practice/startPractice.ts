import { router } from 'expo-router';

import type { PlayerState } from '@/domain/records/playerState';
import type { PracticeSource } from '@/domain/records/practiceLog';

export function startPractice({ sourceType, sourceId }: PracticeSource): void {
  router.navigate({ pathname: '/player', params: { sourceType, sourceId } });
}

/** `resumeSavedAt` identifies one snapshot, so reopening the same link later asks again. */
export function resumePractice({ sourceType, sourceId, savedAt }: PlayerState): void {
  router.navigate({
    pathname: '/player',
    params: { sourceType, sourceId, resumeSavedAt: savedAt },
  });
}
