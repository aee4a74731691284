import { defineMove } from '../defineMove';
import { createSidedCue } from '../moveDefinition';
import { ON_FRONT_COUNTER, ON_HIP } from '../vocabulary/hands';
import { PARALLEL, SOFT } from '../vocabulary/stances';

const TEXT = 'movesMorning.morningHipCircle';
const HANDS_ON_HIPS = { stance: PARALLEL, sink: SOFT, leftHand: ON_HIP };

// `hinge` and `sideBend` oppose the pelvis, so that the head stays above the feet.
export const MORNING_HIP_CIRCLE = defineMove({
  id: 'morning-hip-circle',
  text: TEXT,
  position: 'standing',
  pattern: 'sided',
  bestAngle: 'front',
  defaultSec: 48,
  loads: ['hips', 'back'],
  trail: 'hips',
  poses: [
    { seconds: 1.5, breath: 'exhale', ...HANDS_ON_HIPS, pelvisForward: 0.03, hinge: -5 },
    {
      seconds: 1.5,
      breath: 'inhale',
      cue: createSidedCue(`${TEXT}.cues.circle`),
      isStill: true,
      ...HANDS_ON_HIPS,
      weight: [80, 20],
      sideBend: -11,
      gaze: { tilt: 9 },
      easier: { cue: createSidedCue(`${TEXT}.cues.sway`), weight: [70, 30], sideBend: -6 },
    },
    { seconds: 1.5, breath: 'inhale', ...HANDS_ON_HIPS, pelvisForward: -0.035, hinge: 9 },
    {
      seconds: 1.5,
      breath: 'exhale',
      cue: `${TEXT}.cues.around`,
      ...HANDS_ON_HIPS,
      weight: [20, 80],
      sideBend: 11,
      gaze: { tilt: -9 },
      easier: { cue: `${TEXT}.cues.swayBack`, weight: [30, 70], sideBend: 6 },
    },
  ],
  neutralPose: HANDS_ON_HIPS,
  easier: {
    prop: { kind: 'counter', placement: 'front' },
    bestAngle: 'back',
    trail: 'hands',
    setupKey: `${TEXT}.easierSetup`,
    adjustPose: () => ({ leftHand: ON_FRONT_COUNTER, pelvisForward: 0, hinge: 0, gaze: {} }),
  },
});
