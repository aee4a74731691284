import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { halveTurn } from '../vocabulary/adjustments';
import { anchorHand, HANG, placeHand } from '../vocabulary/hands';
import { PARALLEL, SOFT } from '../vocabulary/stances';

const TEXT = 'movesMorning.morningWaistSwing';

export const MORNING_WAIST_SWING = defineMove({
  id: 'morning-waist-swing',
  text: TEXT,
  position: 'standing',
  pattern: 'alternating',
  bestAngle: 'front',
  defaultSec: 48,
  loads: ['back', 'hips', 'knees'],
  repetitionsPerBreath: 1,
  poses: [
    {
      seconds: 1.4,
      cue: `${TEXT}.cues.release`,
      stance: PARALLEL,
      sink: SOFT,
      leftHand: placeHand('thigh', 'side', 'inward', { offset: { x: 0.08 } }),
    },
    {
      seconds: 0.7,
      cue: createSidedCue(`${TEXT}.cues.swing`),
      stance: PARALLEL,
      sink: 0.018,
      weight: [60, 40],
      waist: 20,
      leftHand: placeHand('thigh', 'side', 'back', { offset: { x: 0.02, y: 0.02, z: -0.11 } }),
      rightHand: placeHand('hip', 'mid', ['inward', 'back']),
      gaze: { turn: 20 },
    },
    {
      seconds: 0.9,
      isStill: true,
      stance: PARALLEL,
      sink: 0.022,
      weight: [65, 35],
      waist: 30,
      leftHand: anchorHand('chest', { x: 0.1, y: 0.51, z: -0.12 }, 'back', {
        elbow: ['outward', 'back'],
      }),
      rightHand: placeHand('belly', 'nearCenter', 'back', { offset: { x: -0.04, z: -0.02 } }),
      gaze: { turn: 30 },
    },
  ],
  neutralPose: { stance: PARALLEL, leftHand: HANG },
  easier: { adjustPose: halveTurn },
});
