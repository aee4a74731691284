import type { TranslationKey } from '@/domain/localization/translationKey';
import type { MoveTiming, MoveVersion, Side } from '@/domain/movement/moveTiming';
import type { BodyArea } from '@/domain/records/profile';
import type { Choreography, Prop } from '@/figure/pose';

import type { MoveId } from './moveIds';

export const MOVE_POSITIONS = ['standing', 'chair', 'walking', 'wall'] as const;

export type MovePosition = (typeof MOVE_POSITIONS)[number];
export type Equipment = Prop['kind'];

/** A cue's key for each side. A cue that names no side has the same key for both. */
export type CueKeys = Record<Side, TranslationKey>;

export type MoveVariant = {
  /** How to get into position. */
  setupKey: TranslationKey;
  /** Indexed by a schedule's `cueIndex`, in the order in which a repetition reaches them. */
  cues: readonly CueKeys[];
  equipment: Equipment | null;
  /** True when a chair move asks the person to stand. */
  leavesSeat: boolean;
  choreography: Choreography;
};

export type Move = {
  id: MoveId;
  nameKey: TranslationKey;
  position: MovePosition;
  /** Names the choreography. */
  animationAsset: string;
  /** The standard version's cues for the left side. */
  cueKeys: readonly TranslationKey[];
  /** The move's length in a session. */
  defaultSec: number;
  breathCycleSec: number;
  /** True when the move has a left and a right side, whether it alternates or changes at halfway. */
  sided: boolean;
  mistakeKey: TranslationKey;
  easierKey: TranslationKey;
  traditionalName: { chinese: string; pinyin: string } | null;
  loads: readonly BodyArea[];
  isOneLegged: boolean;
  stillPoseIndex: number;
  timing: MoveTiming;
  versions: Record<MoveVersion, MoveVariant>;
};

/** `side` is the side to name, which `getDisplayedSide` gives when the picture is mirrored. */
export function getCueKey(
  move: Move,
  version: MoveVersion,
  cueIndex: number,
  side: Side,
): TranslationKey {
  const cue = move.versions[version].cues[cueIndex];
  if (!cue) throw new RangeError(`Move "${move.id}" has no cue at cueIndex ${cueIndex}.`);
  return cue[side];
}
