import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { shortenStep } from '../vocabulary/adjustments';
import { ON_HIP, ON_SIDE_COUNTER } from '../vocabulary/hands';
import { HEEL_EMPTY, HOME, T_STEP } from '../vocabulary/stances';

const TEXT = 'movesWalking.walkEmptyStep';

export const WALK_EMPTY_STEP = defineMove({
  id: 'walk-empty-step',
  text: TEXT,
  traditionalName: { chinese: '虚步', pinyin: 'xū bù' },
  position: 'walking',
  pattern: 'alternating',
  bestAngle: 'profile',
  defaultSec: 48,
  loads: ['knees', 'balance'],
  poses: [
    { seconds: 1.6, breath: 'exhale', stance: HOME, leftHand: ON_HIP },
    {
      seconds: 1.5,
      breath: 'inhale',
      cue: createSidedCue(`${TEXT}.cues.shift`),
      stance: T_STEP,
      weight: [0, 100],
      leftHand: ON_HIP,
    },
    {
      seconds: 2.5,
      breath: 'inhale',
      cue: createSidedCue(`${TEXT}.cues.touch`),
      isStill: true,
      stance: HEEL_EMPTY,
      weight: [0, 100],
      leftHand: ON_HIP,
    },
    {
      seconds: 2.4,
      breath: 'exhale',
      cue: `${TEXT}.cues.return`,
      stance: T_STEP,
      weight: [0, 100],
      leftHand: ON_HIP,
    },
  ],
  easier: {
    prop: { kind: 'counter', placement: 'left' },
    setupKey: `${TEXT}.easierSetup`,
    adjustPose: (pose) => ({ ...shortenStep(pose), leftHand: ON_SIDE_COUNTER, rightHand: ON_HIP }),
  },
});
