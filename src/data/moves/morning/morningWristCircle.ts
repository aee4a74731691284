import { defineMove } from '../defineMove';
import type { PoseRow } from '../moveDefinition';
import { anchorHand, HANG } from '../vocabulary/hands';
import { EASY } from '../vocabulary/stances';

const TEXT = 'movesMorning.morningWristCircle';
const CENTER = { x: 0.14, y: 0.68, z: 0.205 };
/** The palm circles at this radius about a wrist that stays in position. */
const RADIUS = 0.036;

const SPREAD_HAND = anchorHand('chest', CENTER, ['front', 'down'], { shape: 'spread' });
const LOOSE_FIST = anchorHand('chest', CENTER, ['front', 'down'], { shape: 'fist' });

const FINGERS_UP: PoseRow = {
  seconds: 1.5,
  breath: 'exhale',
  stance: EASY,
  leftHand: anchorHand('chest', CENTER, 'front', {
    fingers: 'up',
    shape: 'spread',
    offset: { y: RADIUS },
  }),
  gaze: { nod: 14 },
  easier: { leftHand: SPREAD_HAND },
};
const FINGERS_DOWN: PoseRow = {
  ...FINGERS_UP,
  breath: 'inhale',
  leftHand: anchorHand('chest', CENTER, ['back', 'back', 'down'], {
    fingers: ['down', 'down', 'front'],
    offset: { y: -RADIUS },
  }),
  easier: { leftHand: LOOSE_FIST },
};

function pointFingers(direction: 'outward' | 'inward', breath: PoseRow['breath']): PoseRow {
  const x = direction === 'outward' ? RADIUS : -RADIUS;
  return {
    ...FINGERS_UP,
    breath,
    leftHand: anchorHand('chest', CENTER, 'down', {
      fingers: ['front', direction],
      offset: { x, z: 0.015 },
    }),
    easier: { leftHand: { ...SPREAD_HAND, shape: 'cupped' } },
  };
}

function addCues(row: PoseRow, cue: PoseRow['cue'], easierCue: PoseRow['cue']): PoseRow {
  return { ...row, cue, easier: { ...row.easier, cue: easierCue } };
}

/** One repetition is a circle in each direction. */
export const MORNING_WRIST_CIRCLE = defineMove({
  id: 'morning-wrist-circle',
  text: TEXT,
  position: 'standing',
  pattern: 'symmetric',
  bestAngle: 'threeQuarter',
  defaultSec: 36,
  loads: ['wrists'],
  framing: 'upperBody',
  poses: [
    { ...FINGERS_UP, isStill: true },
    addCues(pointFingers('outward', 'inhale'), `${TEXT}.cues.circle`, `${TEXT}.cues.close`),
    FINGERS_DOWN,
    pointFingers('inward', 'exhale'),
    FINGERS_UP,
    addCues(pointFingers('inward', 'inhale'), `${TEXT}.cues.reverse`, `${TEXT}.cues.stayLoose`),
    FINGERS_DOWN,
    pointFingers('outward', 'exhale'),
  ],
  neutralPose: { stance: EASY, leftHand: HANG },
});
