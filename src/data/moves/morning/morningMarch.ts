import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { HANG, placeHand } from '../vocabulary/hands';
import { EASY } from '../vocabulary/stances';

const TEXT = 'movesMorning.morningMarch';

export const MORNING_MARCH = defineMove({
  id: 'morning-march',
  text: TEXT,
  position: 'standing',
  pattern: 'alternating',
  bestAngle: 'profile',
  defaultSec: 48,
  loads: ['hips', 'knees', 'balance'],
  nearbyEquipment: 'counter',
  repetitionsPerBreath: 2,
  poses: [
    { seconds: 1, cue: `${TEXT}.cues.land`, stance: EASY, sink: 0.006, leftHand: HANG },
    {
      seconds: 1,
      cue: createSidedCue(`${TEXT}.cues.lift`),
      isStill: true,
      stance: EASY,
      sink: 0.006,
      leftFoot: { z: 0.1, lift: 0.05, pitch: -8 },
      weight: [0, 100],
      waist: 5,
      leftHand: placeHand('thigh', 'side', 'inward', { offset: { x: -0.03, z: -0.14 } }),
      rightHand: placeHand('belly', 'mid', 'inward', { shape: 'cupped' }),
      easier: {
        cue: createSidedCue(`${TEXT}.cues.liftHeel`),
        leftFoot: { pitch: -35 },
        weight: [10, 90],
      },
    },
  ],
});
