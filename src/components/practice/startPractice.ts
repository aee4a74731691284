import { router } from 'expo-router';

import type { PracticeSource } from '@/domain/records/practiceLog';

export function startPractice({ sourceType, sourceId }: PracticeSource): void {
  router.navigate({ pathname: '/player', params: { sourceType, sourceId } });
}
