import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { halveTurn } from '../vocabulary/adjustments';
import { CLOUD_HANDS_ARMS } from '../vocabulary/cloudHandsArms';
import { LAP, placeHand } from '../vocabulary/hands';
import { SEATED } from '../vocabulary/stances';

const TEXT = 'movesSeated.seatedCloudHands';

export const SEATED_CLOUD_HANDS = defineMove({
  id: 'seated-cloud-hands',
  text: TEXT,
  traditionalName: { chinese: '云手', pinyin: 'yún shǒu' },
  position: 'chair',
  pattern: 'alternating',
  bestAngle: 'seatedFront',
  defaultSec: 60,
  loads: ['shoulders', 'back'],
  repetitionsPerBreath: 1,
  poses: [
    {
      seconds: 1.8,
      cue: `${TEXT}.cues.change`,
      stance: SEATED,
      weight: [40, 60],
      waist: -25,
      ...CLOUD_HANDS_ARMS.start,
    },
    {
      seconds: 1.6,
      cue: createSidedCue(`${TEXT}.cues.drift`),
      stance: SEATED,
      ...CLOUD_HANDS_ARMS.middle,
      rightHand: placeHand('belly', 'near', ['back', 'inward'], { offset: { x: -0.05, y: 0.035 } }),
    },
    {
      seconds: 1.6,
      isStill: true,
      stance: SEATED,
      weight: [60, 40],
      waist: 25,
      ...CLOUD_HANDS_ARMS.end,
    },
  ],
  neutralPose: { stance: SEATED, leftHand: LAP },
  easier: { adjustPose: halveTurn },
});
