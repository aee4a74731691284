import { createLoopSchedule } from '@/domain/movement/moveSchedule';
import { type MoveTiming, type Side, SIDES } from '@/domain/movement/moveTiming';
import type { TeacherView } from '@/domain/records/profile';

import { drawSkeleton } from './drawing/drawSkeleton';
import { getFrameShapes, type Shape } from './drawing/slots';
import { createMotion, type Motion, sampleSkeleton } from './motion/motion';
import { resolvePose } from './motion/resolvePose';
import type { Choreography } from './pose';
import { type Skeleton, solveSkeleton } from './skeleton/skeleton';
import { createCamera } from './stage/camera';
import { fitStage, type Stage } from './stage/stage';

const STILL_BREATH_LEVEL = 0.5;
const STAGE_SAMPLE_FRACTIONS = [0, 1 / 3, 2 / 3];

export interface AnimatedScene {
  motion: Motion;
  stage: Stage;
}

export interface StillScene {
  stage: Stage;
  /** The whole picture, back to front. */
  shapes: Shape[];
}

function sampleLoop(motion: Motion, timing: MoveTiming, side: Side): Skeleton[] {
  const schedule = createLoopSchedule(timing, side);
  return schedule.keyframes.flatMap(({ timeSec }, index) => {
    const next = schedule.keyframes[index + 1];
    if (!next) return [];
    return STAGE_SAMPLE_FRACTIONS.map((fraction) =>
      sampleSkeleton(motion, schedule, timeSec + fraction * (next.timeSec - timeSec)),
    );
  });
}

/** Fits the stage to the whole move, on both sides, so that the camera never moves. */
export function createAnimatedScene(
  choreography: Choreography,
  timing: MoveTiming,
  view: TeacherView,
): AnimatedScene {
  const { prop, framing } = choreography;
  const motion = createMotion(choreography);
  const loopSides: readonly Side[] = timing.pattern === 'sided' ? SIDES : ['left'];
  const skeletons = [
    solveSkeleton(motion.neutral, STILL_BREATH_LEVEL),
    ...loopSides.flatMap((side) => sampleLoop(motion, timing, side)),
  ];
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
  const skeleton = solveSkeleton(rig, STILL_BREATH_LEVEL);
  const stage = fitStage([skeleton], createCamera(view, choreography), prop, 'wholeBody');
  const figure = getFrameShapes(drawSkeleton(skeleton, stage.camera, ''));
  return { stage, shapes: [...stage.background, ...figure, ...stage.foreground] };
}
