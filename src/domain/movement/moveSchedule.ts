import { type BreathSpan, createBreathSpans, joinBreathAcrossLoop } from './breathing';
import { fitRepetitions, type RepetitionFit, SIDE_ENTRY_SEC } from './fitRepetitions';
import { type MoveTiming, type Side, SIDES } from './moveTiming';
import { createSegments, NEUTRAL_POSE, type PoseReference, type Segment } from './segments';
import type { Pace } from '../records/profile';

const MIN_IDLE_SEC = 1e-6;

export type Keyframe = PoseReference & {
  timeSec: number;
  /** The working side on the way to this keyframe; null in a move without sides. */
  side: Side | null;
};

export type ScheduledCue = {
  cueIndex: number;
  /** `left` in a move without sides, whose cues are the same for both. */
  side: Side;
  /** When the teacher starts toward the cue's pose. */
  startSec: number;
  repetitionIndex: number;
};

/** The single source of pose, side, breath and cues. Plain data, so a worklet can capture it. */
export type MoveSchedule = {
  durationSec: number;
  isLoop: boolean;
  /** When a sided move changes sides; otherwise null. */
  sideChangeSec: number | null;
  keyframes: readonly [Keyframe, ...Keyframe[]];
  breaths: readonly BreathSpan[];
  cues: readonly ScheduledCue[];
};

function createScheduleFromSegments(
  initialPose: PoseReference,
  segments: readonly Segment[],
): MoveSchedule {
  const keyframes: [Keyframe, ...Keyframe[]] = [{ ...initialPose, timeSec: 0, side: null }];
  const cues: ScheduledCue[] = [];
  let timeSec = 0;
  for (const { target, seconds, side, cueIndex, repetitionIndex } of segments) {
    if (cueIndex !== undefined) {
      cues.push({ cueIndex, side: side ?? 'left', startSec: timeSec, repetitionIndex });
    }
    timeSec += seconds;
    keyframes.push({ ...target, timeSec, side });
  }
  const breaths = createBreathSpans(segments);
  return { durationSec: timeSec, isLoop: false, sideChangeSec: null, keyframes, breaths, cues };
}

/** Fills the remainder of `durationSec` with free breathing in the last pose. */
function appendIdleSegment(segments: Segment[], durationSec: number): Segment[] {
  const last = segments.at(-1);
  const seconds = segments.reduce((remainder, segment) => remainder - segment.seconds, durationSec);
  if (!last || seconds < MIN_IDLE_SEC) return segments;
  return [...segments, { ...last, seconds, breath: undefined, cueIndex: undefined }];
}

/** One half of a sided move: from the neutral stance, through its repetitions, and back. */
function createSideSegments(timing: MoveTiming, fit: RepetitionFit, side: Side): Segment[] {
  const repetitionIndex = side === 'left' ? 0 : fit.cycleCount;
  const entry: Segment = {
    target: { poseIndex: 0, poseSide: side },
    seconds: SIDE_ENTRY_SEC,
    breath: timing.poses[0]?.breath,
    side,
    repetitionIndex,
  };
  const repetitions = createSegments(timing, fit, {
    firstSide: side,
    firstRepetitionIndex: repetitionIndex,
    repetitionCount: fit.cycleCount,
    finalPose: NEUTRAL_POSE,
  });
  return [entry, ...repetitions];
}

/** Schedules one step of a session or routine. It lasts exactly `durationSec` at either pace. */
export function createMoveSchedule(
  timing: MoveTiming,
  durationSec: number,
  pace: Pace,
): MoveSchedule {
  const fit = fitRepetitions(timing, durationSec, pace);

  if (timing.pattern === 'sided') {
    const sideChangeSec = durationSec / 2;
    const halves = SIDES.flatMap((side) =>
      appendIdleSegment(createSideSegments(timing, fit, side), sideChangeSec),
    );
    return { ...createScheduleFromSegments(NEUTRAL_POSE, halves), durationSec, sideChangeSec };
  }

  const repetitions = createSegments(timing, fit, {
    firstSide: 'left',
    firstRepetitionIndex: 0,
    repetitionCount: fit.cycleCount * (timing.pattern === 'alternating' ? 2 : 1),
    finalPose: NEUTRAL_POSE,
  });
  const segments = appendIdleSegment(repetitions, durationSec);
  return {
    ...createScheduleFromSegments({ poseIndex: 0, poseSide: 'left' }, segments),
    durationSec,
  };
}

/**
 * Schedules an endless loop at normal tempo; elapsed time wraps at `durationSec`.
 * A sided move stays on `side`, and an alternating move starts on it.
 */
export function createLoopSchedule(timing: MoveTiming, side: Side): MoveSchedule {
  const firstSide = timing.pattern === 'symmetric' ? 'left' : side;
  const firstPose = { poseIndex: 0, poseSide: firstSide };
  const repetitionsPerCycle = timing.pattern === 'alternating' ? 2 : 1;
  const segments = createSegments(
    timing,
    { durationScale: 1, holdScale: 1 },
    {
      firstSide,
      firstRepetitionIndex: 0,
      repetitionCount: Math.max(repetitionsPerCycle, 2 * (timing.repetitionsPerBreath ?? 0)),
      finalPose: firstPose,
    },
  );
  const schedule = createScheduleFromSegments(firstPose, segments);
  return { ...schedule, isLoop: true, breaths: joinBreathAcrossLoop(schedule.breaths) };
}
