import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { HANG, placeHand } from '../vocabulary/hands';
import { EASY } from '../vocabulary/stances';

const TEXT = 'movesMorning.morningReach';

export const MORNING_REACH = defineMove({
  id: 'morning-reach',
  text: TEXT,
  position: 'standing',
  pattern: 'alternating',
  bestAngle: 'front',
  defaultSec: 48,
  loads: ['shoulders', 'back'],
  poses: [
    { seconds: 2, breath: 'exhale', stance: EASY, leftHand: HANG },
    {
      seconds: 2,
      breath: 'inhale',
      cue: createSidedCue(`${TEXT}.cues.reach`),
      stance: EASY,
      weight: [55, 45],
      leftHand: placeHand('shoulder', 'near', 'front', { offset: { x: 0.05 } }),
      rightHand: HANG,
    },
    {
      seconds: 2,
      breath: 'inhale',
      isStill: true,
      stance: EASY,
      weight: [60, 40],
      sideBend: -6,
      leftHand: placeHand('overhead', 'side', 'front', {
        shape: 'spread',
        offset: { x: -0.03, y: 0.04 },
      }),
      rightHand: HANG,
      gaze: { nod: -8 },
      easier: {
        sideBend: 0,
        leftHand: placeHand('brow', 'far', ['front', 'down'], {
          shape: 'spread',
          offset: { x: 0.07 },
        }),
      },
    },
    {
      seconds: 2,
      breath: 'exhale',
      cue: `${TEXT}.cues.lower`,
      stance: EASY,
      weight: [55, 45],
      leftHand: placeHand('shoulder', 'wide', 'down', { offset: { x: 0.03 } }),
      rightHand: HANG,
      easier: { leftHand: placeHand('chest', 'diagonal', 'down') },
    },
  ],
  easier: { bestAngle: 'side' },
});
