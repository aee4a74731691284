import type { TFunction } from 'i18next';

import { findMove } from '@/data/moves/catalog';
import type { Equipment } from '@/data/moves/move';
import { getTotalSec, roundToMinutes, type TimedSteps } from '@/domain/practice/duration';
import type { PlayerStep } from '@/domain/records/playerState';
import { joinPhrases } from '@/localization/formatters';

/** Such as "5 minutes · 5 moves". */
export function describeLength(plan: TimedSteps, t: TFunction): string {
  return joinPhrases(
    t('common.minuteCount', { count: roundToMinutes(getTotalSec(plan)) }),
    t('common.moveCount', { count: plan.steps.length }),
  );
}

/** What the versions in `steps` need, in order of first use. */
export function listEquipment(steps: readonly PlayerStep[]): Equipment[] {
  const equipment = steps.flatMap(
    ({ moveId, version }) => findMove(moveId)?.versions[version].equipment ?? [],
  );
  return [...new Set(equipment)];
}

/** One line for each piece of equipment, or one line saying that none is needed. */
export function describeEquipment(steps: readonly PlayerStep[], t: TFunction): string[] {
  const lines = listEquipment(steps).map((equipment) => t(`catalog.equipment.${equipment}`));
  return lines.length > 0 ? lines : [t('catalog.equipment.none')];
}
