import type { ReactElement } from 'react';

import { findAnnouncement, listCurrentCueTexts } from '@/domain/player/captions';
import { getPhaseElapsedSec } from '@/domain/player/timeline';

import { Caption } from './Caption';
import { usePlayerSelector } from '../hooks/usePlayer';

/** Replaces the changing caption under Reduce Motion: all cues of a repetition, numbered. */
export function MoveSteps(): ReactElement {
  const announcement = usePlayerSelector((timeline, script) =>
    findAnnouncement(script, getPhaseElapsedSec(timeline)),
  );
  const cueLines = usePlayerSelector((timeline, script) =>
    listCurrentCueTexts(script, getPhaseElapsedSec(timeline)).join('\n'),
  );
  return <Caption isTall isNumbered={!announcement} text={announcement ?? cueLines} />;
}
