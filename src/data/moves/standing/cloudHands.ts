import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { halveTurn } from '../vocabulary/adjustments';
import { CLOUD_HANDS_ARMS } from '../vocabulary/cloudHandsArms';
import { HANG, placeHand } from '../vocabulary/hands';
import { HORSE, SOFT } from '../vocabulary/stances';

const TEXT = 'movesStanding.cloudHands';

export const CLOUD_HANDS = defineMove({
  id: 'cloud-hands',
  text: TEXT,
  traditionalName: { chinese: '云手', pinyin: 'yún shǒu' },
  position: 'standing',
  pattern: 'alternating',
  bestAngle: 'front',
  defaultSec: 60,
  loads: ['knees', 'shoulders', 'back'],
  repetitionsPerBreath: 1,
  poses: [
    {
      seconds: 1.8,
      cue: `${TEXT}.cues.change`,
      stance: HORSE,
      weight: [25, 75],
      waist: -35,
      ...CLOUD_HANDS_ARMS.start,
    },
    {
      seconds: 1.6,
      cue: createSidedCue(`${TEXT}.cues.drift`),
      stance: HORSE,
      ...CLOUD_HANDS_ARMS.middle,
      rightHand: placeHand('belly', 'near', ['back', 'inward'], { offset: { x: -0.03, y: -0.03 } }),
    },
    {
      seconds: 1.6,
      isStill: true,
      stance: HORSE,
      weight: [75, 25],
      waist: 35,
      ...CLOUD_HANDS_ARMS.end,
    },
  ],
  neutralPose: { stance: HORSE, sink: SOFT, leftHand: HANG },
  easier: { adjustPose: (pose) => ({ ...halveTurn(pose), sink: SOFT }) },
});
