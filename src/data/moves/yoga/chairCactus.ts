import { defineMove } from '../defineMove';
import type { PoseRow } from '../moveDefinition';
import { anchorHand, LAP } from '../vocabulary/hands';
import { SEATED } from '../vocabulary/stances';

const TEXT = 'movesYoga.chairCactus';
const ELBOW_BY_RIBS = { elbow: 'down', shape: 'spread' } as const;
const HALF_OPEN: Omit<PoseRow, 'seconds'> = {
  stance: SEATED,
  leftHand: anchorHand('chest', { x: 0.215, y: 0.95, z: 0.13 }, ['front', 'inward'], {
    fingers: 'up',
    elbow: ['down', 'outward', 'front'],
  }),
  easier: {
    leftHand: anchorHand('chest', { x: 0.2, y: 0.77, z: 0.13 }, ['front', 'inward'], ELBOW_BY_RIBS),
  },
};

export const CHAIR_CACTUS = defineMove({
  id: 'chair-cactus',
  text: TEXT,
  position: 'chair',
  pattern: 'symmetric',
  bestAngle: 'seatedFront',
  defaultSec: 48,
  loads: ['shoulders', 'back'],
  poses: [
    {
      seconds: 2,
      breath: 'exhale',
      stance: SEATED,
      shoulderForward: 0.008,
      leftHand: anchorHand('chest', { x: 0.115, y: 0.91, z: 0.18 }, 'inward', {
        fingers: 'up',
        elbow: ['down', 'front'],
      }),
      easier: {
        leftHand: anchorHand('chest', { x: 0.09, y: 0.77, z: 0.17 }, 'inward', ELBOW_BY_RIBS),
      },
    },
    { seconds: 2, breath: 'inhale', cue: `${TEXT}.cues.open`, ...HALF_OPEN },
    {
      seconds: 2,
      breath: 'inhale',
      cue: `${TEXT}.cues.squeeze`,
      isStill: true,
      stance: SEATED,
      arch: 3,
      shoulderForward: -0.012,
      leftHand: anchorHand('chest', { x: 0.27, y: 0.97, z: 0.015 }, 'front', {
        fingers: 'up',
        elbow: ['down', 'outward'],
        shape: 'spread',
      }),
      easier: {
        leftHand: anchorHand('chest', { x: 0.25, y: 0.77, z: 0.03 }, 'front', ELBOW_BY_RIBS),
      },
    },
    { seconds: 2, breath: 'exhale', cue: `${TEXT}.cues.close`, ...HALF_OPEN },
  ],
  neutralPose: { stance: SEATED, leftHand: LAP },
});
