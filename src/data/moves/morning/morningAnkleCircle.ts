import { defineMove } from '../defineMove';
import { createSidedCue, type PoseRow } from '../moveDefinition';
import { ON_HIP, ON_SIDE_COUNTER } from '../vocabulary/hands';
import { EASY, pivotOnBall, placeFoot, suspendFoot } from '../vocabulary/stances';

const TEXT = 'movesMorning.morningAnkleCircle';
const ANKLE = { x: 0.1, y: 0.115, z: 0.12 };
const SUPPORTED = { stance: EASY, leftHand: ON_SIDE_COUNTER, rightHand: ON_HIP };

/** The easier version keeps the ball of the foot on the floor and circles the heel. */
function turnFoot(pitch: number, turnOut: number): PoseRow {
  return {
    seconds: 1.5,
    ...SUPPORTED,
    weight: [0, 100],
    leftFoot: suspendFoot(ANKLE, pitch, turnOut),
    easier: { leftFoot: { ...pivotOnBall(placeFoot(0.06, 0.19), turnOut), pitch: pitch / 2 - 30 } },
  };
}

const TOES_OUT = turnFoot(-8, 32);
const TOES_IN = turnFoot(-8, -20);

export const MORNING_ANKLE_CIRCLE = defineMove({
  id: 'morning-ankle-circle',
  text: TEXT,
  position: 'standing',
  pattern: 'sided',
  bestAngle: 'front',
  defaultSec: 48,
  loads: ['hips', 'balance'],
  isOneLegged: true,
  framing: 'lowerBody',
  trail: 'toes',
  prop: { kind: 'counter', placement: 'left' },
  poses: [
    { ...turnFoot(24, 5), breath: 'exhale', isStill: true },
    {
      ...TOES_OUT,
      breath: 'inhale',
      cue: createSidedCue(`${TEXT}.cues.circle`),
      easier: { ...TOES_OUT.easier, cue: createSidedCue(`${TEXT}.cues.circleHeel`) },
    },
    { ...turnFoot(-36, 5), breath: 'inhale' },
    {
      ...TOES_IN,
      breath: 'exhale',
      cue: `${TEXT}.cues.legStill`,
      easier: { ...TOES_IN.easier, cue: `${TEXT}.cues.toesDown` },
    },
  ],
  neutralPose: SUPPORTED,
  easier: { bestAngle: 'side', trail: 'heel' },
});
