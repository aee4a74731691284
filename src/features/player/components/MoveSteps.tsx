import type { ReactElement } from 'react';

import { findAnnouncement, listCurrentCueTexts } from '@/domain/player/captions';
import { getPhaseElapsedSec } from '@/domain/player/timeline';

import { Caption } from './Caption';
import { usePlayerSelector } from '../hooks/usePlayer';

/** Replaces the changing caption under Reduce Motion: all cues of a repetition, numbered. */
export function MoveSteps(): ReactElement {
  const text = usePlayerSelector((timeline, script) => {
    const elapsedSec = getPhaseElapsedSec(timeline);
    const steps = listCurrentCueTexts(script, elapsedSec).map(
      (cue, index) => `${index + 1}. ${cue}`,
    );
    return findAnnouncement(script, elapsedSec) ?? steps.join('\n');
  });
  return <Caption isList text={text} />;
}
