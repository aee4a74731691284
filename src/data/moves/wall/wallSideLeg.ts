import { FACING_WALL } from './wallPoses';
import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { placeHandOnWall } from '../vocabulary/hands';
import { BALL_ONLY } from '../vocabulary/stances';

const TEXT = 'movesWall.wallSideLeg';

/** Close enough to bend the elbows, so that the forearms are upright and not seen end-on. */
const WALL_Z = 0.22;
const PALM_ON_WALL = placeHandOnWall(WALL_Z, 0.83);

/** The hands show on both sides of the trunk at the `back` angle. */
const HANDS_WIDE = {
  ...FACING_WALL,
  leftHand: { ...PALM_ON_WALL, position: { ...PALM_ON_WALL.position, x: 0.235 } },
};

export const WALL_SIDE_LEG = defineMove({
  id: 'wall-side-leg',
  text: TEXT,
  position: 'wall',
  pattern: 'sided',
  bestAngle: 'back',
  defaultSec: 60,
  loads: ['hips', 'balance'],
  isOneLegged: true,
  prop: { kind: 'wall', z: WALL_Z },
  poses: [
    {
      seconds: 3,
      breath: 'inhale',
      cue: `${TEXT}.cues.return`,
      ...HANDS_WIDE,
      leftFoot: BALL_ONLY,
      weight: [5, 95],
    },
    {
      seconds: 3,
      breath: 'exhale',
      cue: createSidedCue(`${TEXT}.cues.lift`),
      isStill: true,
      ...HANDS_WIDE,
      leftFoot: { x: 0.185, lift: 0.04 },
      weight: [0, 100],
      easier: { cue: createSidedCue(`${TEXT}.cues.tap`), leftFoot: { x: 0.165, ...BALL_ONLY } },
    },
  ],
  neutralPose: HANDS_WIDE,
});
