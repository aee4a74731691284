import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { SEAT_EDGE } from '../vocabulary/hands';
import { BALL_ONLY, SEATED } from '../vocabulary/stances';

const TEXT = 'movesYoga.chairMarch';

export const CHAIR_MARCH = defineMove({
  id: 'chair-march',
  text: TEXT,
  position: 'chair',
  pattern: 'alternating',
  bestAngle: 'profile',
  defaultSec: 48,
  loads: ['hips'],
  repetitionsPerBreath: 1,
  poses: [
    { seconds: 0.5, stance: SEATED, leftHand: SEAT_EDGE },
    {
      seconds: 0.5,
      cue: createSidedCue(`${TEXT}.cues.lift`),
      stance: SEATED,
      leftFoot: BALL_ONLY,
      weight: [45, 55],
      leftHand: SEAT_EDGE,
      easier: { cue: createSidedCue(`${TEXT}.cues.liftHeel`) },
    },
    {
      seconds: 1,
      isStill: true,
      stance: SEATED,
      leftFoot: { z: 0.3, lift: 0.045, pitch: -2 },
      weight: [40, 60],
      leftHand: SEAT_EDGE,
      easier: { leftFoot: { pitch: -40 } },
    },
    {
      seconds: 1,
      cue: `${TEXT}.cues.lower`,
      stance: SEATED,
      leftFoot: BALL_ONLY,
      weight: [45, 55],
      leftHand: SEAT_EDGE,
    },
  ],
});
