import { drawEllipse } from './path';
import { type Camera, PICTURE_SCALE, projectVector } from '../stage/camera';
import type { Transform } from '../transform';
import { addScaled, clamp, type Vector } from '../vector';

const DOT_COUNT = 6;
const MAX_DOT_RADIUS = 0.011;
const WRIST_TO_HAND_CENTER = 0.05;
/** Dots shrink to nothing within this distance of the hand, so a resting hand has no trail. */
const HAND_CLEARANCE = 0.04;
const FADE_IN_DISTANCE = 0.025;

/** Shrinking dots from `hand`, parallel to the parabola through three evenly timed wrist positions. */
export function drawTrail(
  hand: Transform,
  halfwayWrist: Vector,
  finalWrist: Vector,
  camera: Camera,
): string {
  'worklet';
  const center = projectVector(camera, addScaled(hand.origin, hand.up, WRIST_TO_HAND_CENTER));
  const start = projectVector(camera, hand.origin);
  const middle = projectVector(camera, halfwayWrist);
  const end = projectVector(camera, finalWrist);
  let path = '';
  for (let index = 1; index <= DOT_COUNT; index++) {
    const progress = index / DOT_COUNT;
    const middleWeight = 4 * progress * (1 - progress);
    const endWeight = progress * (2 * progress - 1);
    const offsetX = (middle.x - start.x) * middleWeight + (end.x - start.x) * endWeight;
    const offsetY = (middle.y - start.y) * middleWeight + (end.y - start.y) * endWeight;
    const distance = Math.hypot(offsetX, offsetY) / PICTURE_SCALE;
    const fadeIn = clamp((distance - HAND_CLEARANCE) / FADE_IN_DISTANCE, 0, 1);
    const radius = MAX_DOT_RADIUS * fadeIn * (1 - 0.62 * progress);
    path += drawEllipse({ x: center.x + offsetX, y: center.y + offsetY }, radius, radius);
  }
  return path;
}
