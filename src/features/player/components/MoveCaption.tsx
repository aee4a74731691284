import type { ReactElement } from 'react';

import { getCaption, isCaptioned } from '@/domain/player/captions';
import { getPhaseElapsedSec } from '@/domain/player/timeline';

import { Caption } from './Caption';
import { usePlayerSelector } from '../hooks/usePlayer';

export function MoveCaption(): ReactElement {
  const { cues, lines } = usePlayerSelector((_, script) => script);
  const caption = usePlayerSelector((timeline, script) =>
    getCaption(script, getPhaseElapsedSec(timeline)),
  );
  const texts = [...new Set([...cues, ...lines.filter(isCaptioned)].map(({ text }) => text))];
  return <Caption text={caption} alternateTexts={texts} />;
}
