export const SIDES = ['left', 'right'] as const;
export const MOVE_VERSIONS = ['standard', 'easier'] as const;

export type Side = (typeof SIDES)[number];
export type MoveVersion = (typeof MOVE_VERSIONS)[number];
export type BreathDirection = 'inhale' | 'exhale';

/** `alternating` changes sides on every repetition; `sided` changes once, at halfway. */
export type SidePattern = 'symmetric' | 'alternating' | 'sided';

/** The transition into a key pose. The first pose's transition ends a repetition. */
export type PoseTiming = {
  seconds: number;
  /** Omitted when the move sets `repetitionsPerBreath`. */
  breath?: BreathDirection;
  /** Seconds for which the pose is held once reached. */
  holdSec?: number;
  /** The cue that starts with the transition. */
  cueIndex?: number;
  /** The cue that starts with the hold. */
  holdCueIndex?: number;
  /** The working side, for a symmetric move whose repetition contains both sides. */
  side?: Side;
};

/** Shared by both versions of a move, so changing version never changes the schedule. */
export type MoveTiming = {
  pattern: SidePattern;
  poses: readonly PoseTiming[];
  /** For quick moves: the number of repetitions that one inhale, or one exhale, lasts. */
  repetitionsPerBreath?: number;
};

export function getOppositeSide(side: Side): Side {
  return side === 'left' ? 'right' : 'left';
}

/** The side to name in cues and labels: mirroring swaps the picture and the words together. */
export function getDisplayedSide(side: Side, mirrored: boolean): Side {
  return mirrored ? getOppositeSide(side) : side;
}

export function getMovingSec(timing: MoveTiming): number {
  return timing.poses.reduce((total, pose) => total + pose.seconds, 0);
}

export function getHoldSec(timing: MoveTiming): number {
  return timing.poses.reduce((total, pose) => total + (pose.holdSec ?? 0), 0);
}
