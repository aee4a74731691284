import { createCircle, drawHull, type Ellipsoid, projectEllipsoid } from './hull';
import { drawLens, drawOpenCapsule, type Point } from './path';
import type { FingerRig } from '../skeleton/rig';
import { type Transform, transformPoint } from '../transform';
import { clamp, lerp } from '../vector';

// A hand's path is its center lines and palm; the stroke of its slot gives it thickness.

/** `droop` curls the outer fingers of a relaxed hand further, so that it fans when seen edge-on. */
const FINGERS = [
  { x: 0.0148, y: 0.05, length: 0.042, droop: 0, isIndex: true },
  { x: 0.0048, y: 0.052, length: 0.046, droop: 0, isIndex: false },
  { x: -0.005, y: 0.051, length: 0.043, droop: 0.5, isIndex: false },
  { x: -0.0145, y: 0.047, length: 0.035, droop: 1.1, isIndex: false },
];
const WRIST_RADIUS = 0.008;
const PALM: Ellipsoid = [0, 0.028, 0.001, 0.016, 0.022, 0.005];
const KNUCKLES: Ellipsoid = [0, 0.049, 0, 0.0152, 0.004, 0.001];
/** Radians at full curl. */
const KNUCKLE_BEND = 1.2;
const FINGERTIP_BEND = 3.5;

function drawThumb(hand: Transform, { curl, spread }: FingerRig): string {
  'worklet';
  const closure = clamp(curl - Math.max(0, spread), 0, 1);
  const pinch = Math.max(0, -spread);
  const joint = transformPoint(hand, lerp(0.025, 0.021, closure), 0.024, 0.007 + 0.008 * closure);
  const tip = transformPoint(
    hand,
    lerp(0.027 + 0.016 * spread, 0.012, closure),
    0.047 - 0.006 * spread + 0.016 * pinch,
    0.004 + 0.02 * curl + 0.02 * pinch,
  );
  return drawLens(
    transformPoint(hand, 0.008, 0.01, 0.003),
    joint,
    tip,
    transformPoint(hand, 0.018, 0.029, 0.007),
  );
}

/** `hand` is a projected transform, and `cuff` is where the wrist leaves the sleeve. */
export function drawHand(hand: Transform, rig: FingerRig, cuff: Point): string {
  'worklet';
  const palm = [
    createCircle(hand.origin, WRIST_RADIUS),
    projectEllipsoid(hand, PALM),
    projectEllipsoid(hand, KNUCKLES),
  ];
  let path = drawHull(palm, hand.up, 8) + drawThumb(hand, rig);
  path += drawOpenCapsule(hand.origin, WRIST_RADIUS, cuff, WRIST_RADIUS);
  for (const { x, y, length, droop, isIndex } of FINGERS) {
    const relaxedCurl = Math.min(1, rig.curl * (1 + droop * Math.max(0, rig.spread)));
    const curl = isIndex ? rig.indexCurl : relaxedCurl;
    const jointY = y + length * 0.58 * Math.cos(curl * KNUCKLE_BEND);
    const jointZ = length * 0.58 * Math.sin(curl * KNUCKLE_BEND);
    const joint = transformPoint(hand, x * (0.95 + 0.5 * rig.spread), jointY, jointZ);
    const tip = transformPoint(
      hand,
      x * (0.85 + rig.spread),
      jointY + length * 0.42 * Math.cos(curl * FINGERTIP_BEND),
      jointZ + length * 0.42 * Math.sin(curl * FINGERTIP_BEND),
    );
    path += drawLens(transformPoint(hand, x, y, 0), joint, tip, joint);
  }
  return path;
}

/** The lighter patch that shows which way the palm faces. It shrinks as the palm turns or closes. */
export function drawPalm(hand: Transform, rig: FingerRig): string {
  'worklet';
  const size = clamp(hand.forward.z * 4, 0, 1) * clamp(2 - 2.2 * rig.curl, 0, 1);
  if (size === 0) return '';
  const heel = projectEllipsoid(hand, [0, 0.024, 0.004, 0.0185 * size, 0.022 * size, 0]);
  const pads = projectEllipsoid(hand, [0, 0.043, 0.003, 0.018 * size, 0.008 * size, 0]);
  return drawHull([heel, pads], hand.up, 8);
}
