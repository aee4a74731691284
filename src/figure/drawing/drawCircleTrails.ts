import { drawEllipse } from './path';
import type { Trails } from './slots';
import type { JointCircle } from '../motion/jointCircles';
import { type Camera, projectVector } from '../stage/camera';
import { addScaled } from '../vector';

const DOT_COUNT = 15;
const MAX_DOT_RADIUS = 0.012;
/** Keeps the dots of a small circle apart: their greatest radius as a fraction of the circle's. */
const MAX_DOT_FRACTION = 0.15;
const TRAIL_TURNS = 0.85;

/**
 * Shrinking dots around each circle, ahead of a joint that has made `turns` of it.
 * `dotScale` from 0 to 1 fades them in. Dots beyond the body's vertical axis go behind the body.
 */
export function drawCircleTrails(
  circles: readonly JointCircle[],
  turns: number,
  dotScale: number,
  camera: Camera,
): Trails {
  'worklet';
  const trails = { backTrails: '', frontTrails: '' };
  for (const { center, firstAxis, secondAxis } of circles) {
    const circleRadius = Math.hypot(firstAxis.x, firstAxis.y, firstAxis.z);
    const firstDotRadius = dotScale * Math.min(MAX_DOT_RADIUS, circleRadius * MAX_DOT_FRACTION);
    for (let index = 0; index < DOT_COUNT; index++) {
      const progress = index / DOT_COUNT;
      const angle = 2 * Math.PI * (turns + TRAIL_TURNS * progress);
      const point = addScaled(
        addScaled(center, firstAxis, Math.cos(angle)),
        secondAxis,
        Math.sin(angle),
      );
      const radius = firstDotRadius * (1 - 0.7 * progress);
      const isInFront = point.x * camera.near.x + point.z * camera.near.z > 0;
      trails[isInFront ? 'frontTrails' : 'backTrails'] += drawEllipse(
        projectVector(camera, point),
        radius,
        radius,
      );
    }
  }
  return trails;
}
