import type { TranslationKey } from '@/domain/localization/translationKey';
import type { PoseTiming, SidePattern } from '@/domain/movement/moveTiming';
import type { Framing, Pose, Prop, TrailSource, ViewAngle } from '@/figure/pose';

import type { CueKeys, Equipment, Move } from './move';

type KeyPrefix<Key, Suffix extends string> = Key extends `moves${infer Rest}.${Suffix}`
  ? `moves${Rest}`
  : never;

/** A locale entry with `name`, `setup`, `mistake` and `easier`, such as `movesStanding.opening`. */
type MoveTextKey = KeyPrefix<TranslationKey, 'mistake'>;

export type Cue = TranslationKey | CueKeys;

/** One row of a move's table: a key pose, and how the teacher arrives at it. */
export type PoseRow = Pose &
  Omit<PoseTiming, 'cueIndex' | 'holdCueIndex'> & {
    /** Spoken as she starts toward this pose. */
    cue?: Cue;
    /** Spoken as the hold starts. */
    holdCue?: Cue;
    /** Marks the pose that represents the move in a still picture. */
    isStill?: boolean;
    /** What differs in the easier version. */
    easier?: Partial<Pose> & { cue?: Cue; holdCue?: Cue };
  };

type EasierDefinition = {
  /** Overrides for every pose, applied before each row's own `easier`. */
  adjustPose?: (pose: Pose) => Partial<Pose>;
  /** These replace the standard version's values. */
  prop?: Prop;
  bestAngle?: ViewAngle;
  trail?: TrailSource;
  setupKey?: TranslationKey;
};

export type MoveDefinition = Pick<Move, 'id' | 'position' | 'defaultSec' | 'loads'> & {
  text: MoveTextKey;
  traditionalName?: NonNullable<Move['traditionalName']>;
  pattern: SidePattern;
  repetitionsPerBreath?: number;
  bestAngle: ViewAngle;
  /** Defaults to `wholeBody`. */
  framing?: Framing;
  /** Defaults to `hands`. Any other value needs four poses, a quarter of a circle apart. */
  trail?: TrailSource;
  /** Defaults to the chair for a chair move. */
  prop?: Prop;
  /** Support to keep within reach in a version that draws no `prop`. */
  nearbyEquipment?: Equipment;
  isOneLegged?: boolean;
  /** Written for the left side. */
  poses: readonly [PoseRow, ...PoseRow[]];
  /** Where a step ends and a sided move changes sides. Defaults to the first pose. */
  neutralPose?: Pose & { easier?: Partial<Pose> };
  easier?: EasierDefinition;
};

/** A cue whose locale entry holds a whole sentence for `left` and another for `right`. */
export function createSidedCue(key: KeyPrefix<TranslationKey, 'left'>): CueKeys {
  return { left: `${key}.left`, right: `${key}.right` };
}
