import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { AT_WAIST, placeHand } from '../vocabulary/hands';
import { SEATED } from '../vocabulary/stances';

const TEXT = 'movesSeated.seatedPushPalm';

export const SEATED_PUSH_PALM = defineMove({
  id: 'seated-push-palm',
  text: TEXT,
  traditionalName: { chinese: '转腰推掌', pinyin: 'zhuǎn yāo tuī zhǎng' },
  position: 'chair',
  pattern: 'alternating',
  bestAngle: 'seatedFront',
  defaultSec: 48,
  loads: ['back', 'shoulders', 'wrists'],
  poses: [
    { seconds: 2, breath: 'inhale', stance: SEATED, leftHand: AT_WAIST },
    {
      seconds: 2,
      breath: 'exhale',
      cue: createSidedCue(`${TEXT}.cues.push`),
      stance: SEATED,
      waist: 10,
      leftHand: AT_WAIST,
      rightHand: placeHand('chest', 'near', 'front'),
      easier: { cue: createSidedCue(`${TEXT}.cues.pushAhead`) },
    },
    {
      seconds: 2,
      breath: 'exhale',
      isStill: true,
      stance: SEATED,
      weight: [55, 45],
      waist: 25,
      leftHand: AT_WAIST,
      rightHand: placeHand('chest', 'farCenter', 'front', { offset: { x: -0.04, y: 0.05 } }),
      gaze: 'rightHand',
      easier: { rightHand: placeHand('chest', 'far', 'front', { offset: { y: 0.04 } }) },
    },
    {
      seconds: 2,
      breath: 'inhale',
      cue: `${TEXT}.cues.drawBack`,
      stance: SEATED,
      waist: 10,
      leftHand: AT_WAIST,
      rightHand: placeHand('ribs', 'mid', 'up'),
      gaze: 'rightHand',
    },
  ],
  easier: { bestAngle: 'side', adjustPose: () => ({ waist: 0 }) },
});
