import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getInstructionCaption } from '@/domain/player/captions';
import { getPhaseElapsedSec, isLeadIn } from '@/domain/player/timeline';

import { Caption } from './Caption';
import { useCurrentStep, usePlayerSelector } from '../hooks/usePlayer';
import { listEquipmentInstructions } from '../model/phaseScript';

/** How to get into position. The lead-in first shows how to set up the equipment. */
export function RestCaption(): ReactElement {
  const { t } = useTranslation();
  const { move, version } = useCurrentStep();
  const steps = usePlayerSelector(({ run }) => run.steps);
  const showsEquipment = usePlayerSelector(({ run }) => isLeadIn(run));
  const instructions = [
    ...(showsEquipment ? listEquipmentInstructions(steps, t) : []),
    t(move.versions[version].setupKey),
  ];
  const caption = usePlayerSelector((timeline, script) =>
    getInstructionCaption(
      instructions,
      script,
      getPhaseElapsedSec(timeline),
      timeline.phaseDurationSec,
    ),
  );
  return <Caption text={caption} alternateTexts={instructions} />;
}
