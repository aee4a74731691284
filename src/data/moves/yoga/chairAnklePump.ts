import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { SEAT_EDGE } from '../vocabulary/hands';
import { SEATED, SLIDE_LIFT } from '../vocabulary/stances';

const TEXT = 'movesYoga.chairAnklePump';
/** Keeps the working foot clear of the other one in profile. */
const SLIGHTLY_FORWARD = { z: 0.28 };

// The heel slides as the foot rocks, so the ankle and the knee stay still.
export const CHAIR_ANKLE_PUMP = defineMove({
  id: 'chair-ankle-pump',
  text: TEXT,
  position: 'chair',
  pattern: 'sided',
  bestAngle: 'profile',
  defaultSec: 48,
  loads: ['knees'],
  poses: [
    {
      seconds: 1.5,
      breath: 'inhale',
      stance: SEATED,
      leftFoot: { lift: SLIDE_LIFT, z: 0.435, pitch: 38 },
      leftHand: SEAT_EDGE,
      easier: { leftFoot: SLIGHTLY_FORWARD },
    },
    {
      seconds: 1.5,
      breath: 'inhale',
      cue: createSidedCue(`${TEXT}.cues.flex`),
      isStill: true,
      stance: SEATED,
      leftFoot: { lift: SLIDE_LIFT, z: 0.458, pitch: 68 },
      leftHand: SEAT_EDGE,
      easier: { leftFoot: { ...SLIGHTLY_FORWARD, pitch: 28 } },
    },
    {
      seconds: 3,
      breath: 'exhale',
      cue: `${TEXT}.cues.point`,
      stance: SEATED,
      leftFoot: { lift: SLIDE_LIFT, z: 0.41, pitch: 8 },
      leftHand: SEAT_EDGE,
      easier: { cue: `${TEXT}.cues.liftHeel`, leftFoot: { ...SLIGHTLY_FORWARD, pitch: -32 } },
    },
  ],
  neutralPose: { stance: SEATED, leftHand: SEAT_EDGE },
  easier: { setupKey: `${TEXT}.easierSetup` },
});
