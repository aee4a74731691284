import { FACING_WALL, FRONT_WALL } from './wallPoses';
import { defineMove } from '../defineMove';

const TEXT = 'movesWall.wallHeelToe';
const HEEL_RAISED = { pitch: -30 };
const TOES_RAISED = { pitch: 14 };
const HEEL_HALF_RAISED = { pitch: -15 };
const TOES_HALF_RAISED = { pitch: 7 };

export const WALL_HEEL_TOE = defineMove({
  id: 'wall-heel-toe',
  text: TEXT,
  position: 'wall',
  pattern: 'symmetric',
  bestAngle: 'pastProfile',
  defaultSec: 48,
  loads: ['balance'],
  prop: FRONT_WALL,
  poses: [
    { seconds: 2, breath: 'inhale', cue: `${TEXT}.cues.lowerToes`, ...FACING_WALL },
    {
      seconds: 2,
      breath: 'inhale',
      cue: `${TEXT}.cues.raiseHeels`,
      isStill: true,
      ...FACING_WALL,
      leftFoot: HEEL_RAISED,
      rightFoot: HEEL_RAISED,
      pelvisForward: 0.025,
      easier: { leftFoot: HEEL_HALF_RAISED, rightFoot: HEEL_HALF_RAISED },
    },
    { seconds: 2, breath: 'exhale', cue: `${TEXT}.cues.lowerHeels`, ...FACING_WALL },
    {
      seconds: 2,
      breath: 'exhale',
      cue: `${TEXT}.cues.raiseToes`,
      ...FACING_WALL,
      leftFoot: TOES_RAISED,
      rightFoot: TOES_RAISED,
      pelvisForward: -0.01,
      easier: { leftFoot: TOES_HALF_RAISED, rightFoot: TOES_HALF_RAISED, pelvisForward: 0 },
    },
  ],
});
