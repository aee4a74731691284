import type { TFunction } from 'i18next';

import { listEquipment } from '@/components/practice/describePractice';
import { getCueKey, type MoveVariant } from '@/data/moves/move';
import { createMoveSchedule } from '@/domain/movement/moveSchedule';
import { createMoveScript, type CoachScript } from '@/domain/player/moveScript';
import { createRestScript } from '@/domain/player/restScript';
import { getCurrentStep, isLeadIn, type Timeline } from '@/domain/player/timeline';
import type { PlayerStep } from '@/domain/records/playerState';
import type { Profile } from '@/domain/records/profile';

import { getCurrentMove } from './currentMove';

type CoachSettings = Pick<Profile, 'locale' | 'pace'>;

export function listEquipmentInstructions(steps: readonly PlayerStep[], t: TFunction): string[] {
  const lines = listEquipment(steps).map((equipment) => t(`player.safety.${equipment}`));
  return lines.length > 0 ? lines : [t('player.safety.none')];
}

export function listSafetyInstructions(steps: readonly PlayerStep[], t: TFunction): string[] {
  return [t('player.safety.stop'), ...listEquipmentInstructions(steps, t)];
}

function listCountWords(t: TFunction): string[] {
  return [t('player.coach.three'), t('player.coach.two'), t('player.coach.one')];
}

function isFacingWall({ choreography: { prop } }: MoveVariant): boolean {
  return prop?.kind === 'wall' && prop.z > 0;
}

function createWorkPhaseScript(
  { run }: Timeline,
  settings: CoachSettings,
  t: TFunction,
): CoachScript {
  const { sec, version } = getCurrentStep(run);
  const move = getCurrentMove(run);
  const introductionRepeatCount = move.sided ? 1 : 2;
  return createMoveScript({
    schedule: createMoveSchedule(move.timing, sec, settings.pace),
    language: settings.locale,
    mirrored: run.mirrored,
    // A person who faces the wall cannot see the screen.
    maxCueRepeatCount: isFacingWall(move.versions[version]) ? Infinity : introductionRepeatCount,
    name: t(move.nameKey),
    halfwayText: t('player.coach.halfway'),
    sideChangeText: t('player.coach.changeSides'),
    countWords: listCountWords(t),
    getCueText: (cueIndex, side) => t(getCueKey(move, version, cueIndex, side)),
  });
}

function createRestPhaseScript(
  timeline: Timeline,
  settings: CoachSettings,
  t: TFunction,
): CoachScript {
  const { run, phaseDurationSec } = timeline;
  const move = getCurrentMove(run);
  const introduction = isLeadIn(run)
    ? listSafetyInstructions(run.steps, t)
    : [t('player.coach.nextMove', { name: t(move.nameKey) })];
  const lines = createRestScript({
    instructions: [...introduction, t(move.versions[getCurrentStep(run).version].setupKey)],
    countWords: listCountWords(t),
    durationSec: phaseDurationSec,
    language: settings.locale,
  });
  return { lines, cues: [] };
}

export function createPhaseScript(
  timeline: Timeline,
  settings: CoachSettings,
  t: TFunction,
): CoachScript {
  return timeline.run.phase === 'work'
    ? createWorkPhaseScript(timeline, settings, t)
    : createRestPhaseScript(timeline, settings, t);
}
