import { getBreathCycleSec } from '@/domain/movement/breathing';
import type { MoveTiming, MoveVersion } from '@/domain/movement/moveTiming';
import type { Pose, Prop } from '@/figure/pose';

import type { CueKeys, Move, MoveVariant } from './move';
import type { Cue, MoveDefinition } from './moveDefinition';

type VersionedCue = Record<MoveVersion, CueKeys>;

function convertToCueKeys(cue: Cue): CueKeys {
  return typeof cue === 'string' ? { left: cue, right: cue } : cue;
}

function findCueIndex(cues: readonly VersionedCue[], cue: Cue | undefined): number | undefined {
  if (!cue) return undefined;
  return cues.findIndex(({ standard }) => standard.left === convertToCueKeys(cue).left);
}

/** The distinct cues in spoken order. A repetition reaches its first pose last. */
function collectCues([firstRow, ...otherRows]: MoveDefinition['poses']): VersionedCue[] {
  const cues: VersionedCue[] = [];
  for (const row of [...otherRows, firstRow]) {
    for (const field of ['cue', 'holdCue'] as const) {
      const cue = row[field];
      if (cue && findCueIndex(cues, cue) === -1) {
        cues.push({
          standard: convertToCueKeys(cue),
          easier: convertToCueKeys(row.easier?.[field] ?? cue),
        });
      }
    }
  }
  return cues;
}

function createTiming(definition: MoveDefinition, cues: readonly VersionedCue[]): MoveTiming {
  return {
    pattern: definition.pattern,
    repetitionsPerBreath: definition.repetitionsPerBreath,
    poses: definition.poses.map(({ seconds, breath, holdSec, side, cue, holdCue }) => ({
      seconds,
      breath,
      holdSec,
      side,
      cueIndex: findCueIndex(cues, cue),
      holdCueIndex: findCueIndex(cues, holdCue),
    })),
  };
}

function createVariant(
  definition: MoveDefinition,
  cues: readonly VersionedCue[],
  version: MoveVersion,
): MoveVariant {
  const { text, position, framing = 'wholeBody' } = definition;
  const easier = version === 'easier' ? (definition.easier ?? {}) : undefined;
  const defaultProp: Prop | undefined = position === 'chair' ? { kind: 'chair' } : undefined;
  const prop = easier?.prop ?? definition.prop ?? defaultProp;
  const bestAngle = easier?.bestAngle ?? definition.bestAngle;
  const trail = easier?.trail ?? definition.trail ?? 'hands';

  function createVersionPose(row: Pose & { easier?: Partial<Pose> }): Pose {
    return easier ? { ...row, ...easier.adjustPose?.(row), ...row.easier } : row;
  }

  const poses = definition.poses.map(createVersionPose);
  const neutralPose = createVersionPose(definition.neutralPose ?? definition.poses[0]);
  return {
    setupKey: easier?.setupKey ?? `${text}.setup`,
    cues: cues.map((cue) => cue[version]),
    equipment: prop?.kind ?? definition.nearbyEquipment ?? null,
    leavesSeat: position === 'chair' && poses.some((pose) => !pose.stance.isSeated),
    choreography: { poses, neutralPose, prop, bestAngle, framing, trail },
  };
}

/** Derives a move's record from its table. No geometry is solved until the move is drawn. */
export function defineMove(definition: MoveDefinition): Move {
  const { id, text, position, defaultSec, loads, pattern, poses } = definition;
  const cues = collectCues(poses);
  const timing = createTiming(definition, cues);
  return {
    id,
    nameKey: `${text}.name`,
    position,
    animationAsset: id,
    cueKeys: cues.map((cue) => cue.standard.left),
    defaultSec,
    breathCycleSec: getBreathCycleSec(timing),
    sided: pattern !== 'symmetric' || poses.some((row) => row.side),
    mistakeKey: `${text}.mistake`,
    easierKey: `${text}.easier`,
    traditionalName: definition.traditionalName ?? null,
    loads,
    isOneLegged: definition.isOneLegged ?? false,
    stillPoseIndex: poses.findIndex((row) => row.isStill),
    timing,
    versions: {
      standard: createVariant(definition, cues, 'standard'),
      easier: createVariant(definition, cues, 'easier'),
    },
  };
}
