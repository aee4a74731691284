import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { HANG } from '../vocabulary/hands';
import { EASY } from '../vocabulary/stances';

const TEXT = 'movesMorning.morningNeckTurn';

export const MORNING_NECK_TURN = defineMove({
  id: 'morning-neck-turn',
  text: TEXT,
  position: 'standing',
  pattern: 'alternating',
  bestAngle: 'front',
  defaultSec: 36,
  loads: ['neck', 'balance'],
  framing: 'upperBody',
  poses: [
    {
      seconds: 3,
      breath: 'inhale',
      cue: `${TEXT}.cues.center`,
      stance: EASY,
      leftHand: HANG,
      gaze: { retraction: 0.005 },
    },
    {
      seconds: 3,
      breath: 'exhale',
      cue: createSidedCue(`${TEXT}.cues.turn`),
      isStill: true,
      stance: EASY,
      leftHand: HANG,
      gaze: { turn: 45 },
      easier: { gaze: { turn: 23 } },
    },
  ],
});
