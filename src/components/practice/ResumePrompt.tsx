import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import { useAppSelector } from '@/state/hooks';
import { selectPlayerSnapshot } from '@/state/playerSnapshot';

import { ResumeDialog } from './ResumeDialog';
import { resumePractice } from './startPractice';

/** Offers an interrupted run. While the player covers this screen, the snapshot is the player's. */
export function ResumePrompt(): ReactElement | null {
  const isFocused = useIsFocused();
  const snapshot = useAppSelector((state) => (isFocused ? selectPlayerSnapshot(state) : null));
  return snapshot && <ResumeDialog snapshot={snapshot} onResume={() => resumePractice(snapshot)} />;
}
