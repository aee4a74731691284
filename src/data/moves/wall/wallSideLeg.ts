import { FACING_WALL, FRONT_WALL } from './wallPoses';
import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { BALL_ONLY } from '../vocabulary/stances';

const TEXT = 'movesWall.wallSideLeg';

export const WALL_SIDE_LEG = defineMove({
  id: 'wall-side-leg',
  text: TEXT,
  position: 'wall',
  pattern: 'sided',
  bestAngle: 'back',
  defaultSec: 60,
  loads: ['hips', 'balance'],
  isOneLegged: true,
  prop: FRONT_WALL,
  poses: [
    {
      seconds: 3,
      breath: 'inhale',
      cue: `${TEXT}.cues.return`,
      ...FACING_WALL,
      leftFoot: BALL_ONLY,
      weight: [5, 95],
    },
    {
      seconds: 3,
      breath: 'exhale',
      cue: createSidedCue(`${TEXT}.cues.lift`),
      isStill: true,
      ...FACING_WALL,
      leftFoot: { x: 0.185, lift: 0.04 },
      weight: [0, 100],
      easier: { cue: createSidedCue(`${TEXT}.cues.tap`), leftFoot: { x: 0.165, ...BALL_ONLY } },
    },
  ],
  neutralPose: FACING_WALL,
});
