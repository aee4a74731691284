import { useEffect, useState } from 'react';
import {
  type SharedValue,
  useAnimatedReaction,
  useFrameCallback,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getMovePhase } from '@/domain/movement/movePhase';
import type { MoveSchedule } from '@/domain/movement/moveSchedule';
import {
  getAdjacentStopSec,
  getPoseStopSec,
  type StepDirection,
} from '@/domain/movement/poseStepping';
import { useTheme } from '@/theme/useTheme';

const STEP_DURATION_MS = 900;

export type LoopPlayback = {
  /** Advances on the UI thread. */
  elapsedSec: SharedValue<number>;
  /** A sample of `elapsedSec` for text, which changes only with the pose or the breath. */
  captionSec: number;
  isPlaying: boolean;
  togglePlayback: () => void;
  stepPose: (direction: StepDirection) => void;
};

/** Plays `loop` at `speed` times its normal tempo. With Reduce Motion it starts paused on `stillPoseIndex`. */
export function useLoopPlayback(
  loop: MoveSchedule,
  speed: number,
  stillPoseIndex: number,
): LoopPlayback {
  const { reduceMotion } = useTheme();
  const [pausedSec, setPausedSec] = useState(
    reduceMotion ? getPoseStopSec(loop, stillPoseIndex) : null,
  );
  const [sampledSec, setSampledSec] = useState(0);
  const elapsedSec = useSharedValue(pausedSec ?? 0);
  const isPlaying = pausedSec === null;

  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    elapsedSec.set(elapsedSec.get() + (speed * (timeSincePreviousFrame ?? 0)) / 1000);
  }, false);

  useEffect(() => frameCallback.setActive(isPlaying), [frameCallback, isPlaying]);

  useAnimatedReaction(
    () => getMovePhase(loop, elapsedSec.get()),
    (phase, previous) => {
      if (phase.keyframeIndex !== previous?.keyframeIndex || phase.breath !== previous.breath) {
        scheduleOnRN(setSampledSec, elapsedSec.get());
      }
    },
  );

  function togglePlayback(): void {
    setPausedSec(isPlaying ? elapsedSec.get() : null);
  }

  function stepPose(direction: StepDirection): void {
    const stopSec = getAdjacentStopSec(loop, pausedSec ?? elapsedSec.get(), direction);
    // A frame that ran before the effect above would cancel the step's animation.
    frameCallback.setActive(false);
    elapsedSec.set(
      reduceMotion ? stopSec : withTiming(stopSec, { duration: STEP_DURATION_MS / speed }),
    );
    setPausedSec(stopSec);
  }

  return { elapsedSec, captionSec: pausedSec ?? sampledSec, isPlaying, togglePlayback, stepPose };
}
