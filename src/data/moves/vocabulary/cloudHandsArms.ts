import { placeHand } from './hands';
import type { PoseRow } from '../moveDefinition';

type ArmPose = Pick<PoseRow, 'leftHand' | 'rightHand' | 'gaze' | 'easier'>;

/** Shared by the standing and the seated move. Each supplies its own lower hand in `middle`. */
export const CLOUD_HANDS_ARMS: Record<'start' | 'middle' | 'end', ArmPose> = {
  start: {
    leftHand: placeHand('shoulder', 'midAcross', 'back'),
    rightHand: placeHand('ribs', 'mid', ['down', 'down', 'front'], {
      offset: { x: 0.1, y: 0.02, z: -0.03 },
    }),
    gaze: 'leftHand',
    easier: {
      leftHand: placeHand('chest', 'midAcross', 'back', { offset: { y: 0.02 } }),
      rightHand: placeHand('belly', 'mid', 'down', { offset: { x: 0.1, y: 0.03, z: -0.03 } }),
    },
  },
  middle: {
    leftHand: placeHand('face', 'midCenter', 'back', {
      offset: { x: 0.065, y: -0.025 },
      elbow: ['down', 'outward'],
    }),
    gaze: 'leftHand',
    easier: {
      leftHand: placeHand('chest', 'midCenter', 'back', { offset: { x: 0.04, y: 0.04 } }),
    },
  },
  end: {
    leftHand: placeHand('face', 'mid', ['front', 'inward'], {
      offset: { x: 0.06, y: 0.01, z: -0.02 },
    }),
    rightHand: placeHand('ribs', 'nearAcross', ['back', 'up'], { offset: { y: -0.03 } }),
    gaze: 'leftHand',
    easier: {
      leftHand: placeHand('chest', 'mid', ['front', 'inward'], {
        fingers: 'up',
        offset: { x: 0.12, y: 0.04, z: -0.03 },
      }),
    },
  },
};
