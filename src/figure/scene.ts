import { getStepSec } from '@/domain/movement/fitRepetitions';
import { getKeyframe } from '@/domain/movement/movePhase';
import { createMoveSchedule } from '@/domain/movement/moveSchedule';
import type { MoveTiming, Side } from '@/domain/movement/moveTiming';
import type { TeacherView } from '@/domain/records/profile';

import { drawSkeleton } from './drawing/drawSkeleton';
import { getFrameShapes, NO_TRAILS, type Shape } from './drawing/slots';
import { createMotion, type Motion, sampleSkeleton } from './motion/motion';
import { resolvePose } from './motion/resolvePose';
import type { Choreography } from './pose';
import { NEUTRAL_BREATH_LEVEL } from './skeleton/body';
import { type Skeleton, solveSkeleton } from './skeleton/skeleton';
import { createCamera } from './stage/camera';
import { fitStage, type Stage } from './stage/stage';
import { lerp } from './vector';

const STAGE_SAMPLE_FRACTIONS = [0, 0.2, 0.4, 0.6, 0.8];

export type AnimatedScene = {
  motion: Motion;
  stage: Stage;
};

export type StillScene = {
  stage: Stage;
  /** The whole picture, back to front. */
  shapes: Shape[];
};

/** Samples each distinct transition once. A step of two cycles contains all of them. */
function sampleTransitions(motion: Motion, timing: MoveTiming): Skeleton[] {
  const schedule = createMoveSchedule(timing, getStepSec(timing, 2), 'normal');
  const timesByTransition = new Map<string, number[]>();
  schedule.keyframes.forEach((from, index) => {
    const to = getKeyframe(schedule, index + 1);
    timesByTransition.set(
      [from.poseSide, from.poseIndex, to.poseSide, to.poseIndex].join(),
      STAGE_SAMPLE_FRACTIONS.map((fraction) => lerp(from.timeSec, to.timeSec, fraction)),
    );
  });
  return [...timesByTransition.values()]
    .flat()
    .map((timeSec) => sampleSkeleton(motion, schedule, timeSec));
}

/** Fits the stage to the whole move, on both sides, so that the camera never moves. */
export function createAnimatedScene(
  choreography: Choreography,
  timing: MoveTiming,
  view: TeacherView,
): AnimatedScene {
  const { prop, framing } = choreography;
  const motion = createMotion(choreography);
  const skeletons = sampleTransitions(motion, timing);
  return { motion, stage: fitStage(skeletons, createCamera(view, choreography), prop, framing) };
}

/** Solves one key pose and fits the stage to it alone. A still always shows the whole body. */
export function createStillScene(
  choreography: Choreography,
  poseIndex: number,
  side: Side,
  view: TeacherView,
): StillScene {
  const { poses, neutralPose, prop } = choreography;
  const rig = resolvePose(poses[poseIndex] ?? neutralPose, side, prop);
  const skeleton = solveSkeleton(rig, NEUTRAL_BREATH_LEVEL);
  const stage = fitStage([skeleton], createCamera(view, choreography), prop, 'wholeBody');
  const figure = getFrameShapes(drawSkeleton(skeleton, stage.camera, NO_TRAILS));
  return { stage, shapes: [...stage.background, ...figure, ...stage.foreground] };
}
