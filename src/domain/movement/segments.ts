import type { Tempo } from './fitRepetitions';
import { type BreathDirection, getOppositeSide, type MoveTiming, type Side } from './moveTiming';

/** The `poseIndex` of the neutral stance, in which a step ends and a sided move changes sides. */
export const NEUTRAL_POSE_INDEX = -1;

export type PoseReference = {
  poseIndex: number;
  /** Poses are written for the left side; `right` is the reflection. */
  poseSide: Side;
};

/** A transition to `target`, or a hold when the previous segment has the same target. */
export type Segment = {
  target: PoseReference;
  seconds: number;
  side: Side | null;
  repetitionIndex: number;
  breath?: BreathDirection;
  cueIndex?: number;
};

export const NEUTRAL_POSE: PoseReference = { poseIndex: NEUTRAL_POSE_INDEX, poseSide: 'left' };

type RepetitionRun = {
  firstSide: Side;
  firstRepetitionIndex: number;
  repetitionCount: number;
  /** The pose that the last repetition returns to. */
  finalPose: PoseReference;
};

function getRepetitionBreath(timing: MoveTiming, index: number): BreathDirection | undefined {
  if (!timing.repetitionsPerBreath) return undefined;
  return Math.floor(index / timing.repetitionsPerBreath) % 2 === 0 ? 'inhale' : 'exhale';
}

/** Segments of consecutive repetitions, starting from the first pose on `run.firstSide`. */
export function createSegments(timing: MoveTiming, tempo: Tempo, run: RepetitionRun): Segment[] {
  const segments: Segment[] = [];
  const indexedPoses = [...timing.poses.entries()];
  const posesInArrivalOrder = [...indexedPoses.slice(1), ...indexedPoses.slice(0, 1)];
  let side = run.firstSide;

  for (let index = 0; index < run.repetitionCount; index++) {
    const nextSide = timing.pattern === 'alternating' ? getOppositeSide(side) : side;
    const isLast = index === run.repetitionCount - 1;
    const returnPose = isLast ? run.finalPose : { poseIndex: 0, poseSide: nextSide };

    for (const [poseIndex, pose] of posesInArrivalOrder) {
      const shared = {
        target: poseIndex === 0 ? returnPose : { poseIndex, poseSide: side },
        side: timing.pattern === 'symmetric' ? (pose.side ?? null) : side,
        repetitionIndex: run.firstRepetitionIndex + index,
      };
      segments.push({
        ...shared,
        seconds: pose.seconds * tempo.durationScale,
        breath: pose.breath ?? getRepetitionBreath(timing, index),
        cueIndex: pose.cueIndex,
      });
      if (pose.holdSec) {
        const seconds = pose.holdSec * tempo.holdScale;
        segments.push({ ...shared, seconds, cueIndex: pose.holdCueIndex });
      }
    }
    side = nextSide;
  }
  return segments;
}
