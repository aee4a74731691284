import { drawEllipse } from './path';
import type { Arm } from '../skeleton/arm';
import { type Camera, PICTURE_SCALE, project } from '../stage/camera';
import { addScaled, clamp, type Vector } from '../vector';

const DOT_COUNT = 6;
const MAX_DOT_RADIUS = 0.0095;
const WRIST_TO_HAND_CENTER = 0.05;
/** Dots shrink to nothing within this distance of the hand, so a resting hand has no trail. */
const HAND_CLEARANCE = 0.04;
const FADE_IN_DISTANCE = 0.025;

function projectHandCenter({ hand }: Arm, camera: Camera): Vector {
  'worklet';
  return project(camera, addScaled(hand.origin, hand.up, WRIST_TO_HAND_CENTER));
}

/** Shrinking dots along the parabola through three evenly timed positions of one hand. */
export function drawTrail(current: Arm, halfway: Arm, final: Arm, camera: Camera): string {
  'worklet';
  const start = projectHandCenter(current, camera);
  const middle = projectHandCenter(halfway, camera);
  const end = projectHandCenter(final, camera);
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
    path += drawEllipse({ x: start.x + offsetX, y: start.y + offsetY }, radius, radius);
  }
  return path;
}
