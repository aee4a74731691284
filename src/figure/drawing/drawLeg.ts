import { drawTrouser } from './drawTrouser';
import { drawEllipse, drawOpenCapsule, type Point } from './path';
import type { Frame } from './slots';
import type { Foot, Leg } from '../skeleton/leg';
import type { Skeleton } from '../skeleton/skeleton';
import { type Camera, isViewedFromBehind, projectVector } from '../stage/camera';
import { transformPoint } from '../transform';
import { addScaled, lerpVector } from '../vector';

const SOCK_RADIUS = 0.0155;
const FULL_GLOW_RADIUS = 0.12;
/** The height of a circle on the floor as a fraction of its width. */
const FLOOR_ASPECT = 0.26;
/** The magnitude of the camera's `near.z` above which seated thighs are seen end-on. */
const END_ON_THRESHOLD = 0.9;

type LegPaths = Pick<Frame, `${'far' | 'near'}${'Sole' | 'Shoe' | 'Leg'}`>;

type FootDrawing = {
  shoe: string;
  /** The sole and the sock, which are drawn behind the shoe. */
  sole: string;
};

type LegDrawing = FootDrawing & {
  trouser: string;
};

/** A cloth shoe. Its contrasting sole and sock show the angle of the foot. */
function drawFoot(foot: Foot, sockTop: Point, camera: Camera): FootDrawing {
  'worklet';
  const up = projectVector(camera, foot.up);
  const heel = projectVector(camera, lerpVector(foot.heel, foot.ball, 0.14));
  const ball = projectVector(camera, lerpVector(foot.heel, foot.ball, 0.85));
  const toe = projectVector(camera, lerpVector(foot.ball, foot.toe, 0.62));
  const ankle = projectVector(camera, foot.ankle);
  // From behind, the sock hides the instep. The instep is lowered, because the shoe is drawn last.
  const recession = Math.max(0, -projectVector(camera, foot.heading).z) ** 4;
  const instep = addScaled(lerpVector(heel, ball, 0.75), up, 0.023 - 0.012 * recession);
  return {
    shoe:
      drawEllipse(instep, 0.0195, 0.0195) +
      drawOpenCapsule(instep, 0.0195, addScaled(heel, up, 0.02), 0.0165, 0.001) +
      drawOpenCapsule(instep, 0.0195, addScaled(toe, up, 0.017 - 0.008 * recession), 0.014, 0.002),
    sole:
      drawOpenCapsule(sockTop, SOCK_RADIUS, addScaled(ankle, up, -0.008), SOCK_RADIUS) +
      drawOpenCapsule(addScaled(ball, up, 0.0155), 0.019, addScaled(heel, up, 0.012), 0.0155) +
      drawOpenCapsule(addScaled(instep, up, -0.0075), 0.019, addScaled(toe, up, 0.0115), 0.0148),
  };
}

function drawLeg(leg: Leg, camera: Camera): LegDrawing {
  'worklet';
  const hip = projectVector(camera, leg.hip);
  const knee = projectVector(camera, leg.knee);
  const ankle = projectVector(camera, leg.ankle);
  const hem = lerpVector(knee, ankle, 0.95);
  const { shoe, sole } = drawFoot(leg.foot, hem, camera);
  return { shoe, sole, trouser: drawTrouser(hip, knee, hem) };
}

export function drawLegs({ body, rig }: Skeleton, camera: Camera): LegPaths {
  'worklet';
  // The order depends only on the camera, so the legs never swap slots mid-move.
  const far = drawLeg(camera.near.x < 0 ? body.leftLeg : body.rightLeg, camera);
  const near = drawLeg(camera.near.x < 0 ? body.rightLeg : body.leftLeg, camera);
  let farLeg = far.trouser;
  let nearLeg = near.trouser;
  if (rig.trunk.seated === 1 && Math.abs(camera.near.z) > END_ON_THRESHOLD) {
    // The legs share one slot, and the pelvis in the other closes the gap between them.
    const pelvis = drawEllipse(
      projectVector(camera, transformPoint(body.pelvis, 0, -0.016, 0)),
      0.098,
      0.05,
    );
    const bothLegs = far.trouser + near.trouser;
    farLeg = isViewedFromBehind(camera) ? bothLegs : pelvis;
    nearLeg = isViewedFromBehind(camera) ? pelvis : bothLegs;
  }
  return {
    farSole: far.sole,
    farShoe: far.shoe,
    farLeg,
    nearSole: near.sole,
    nearShoe: near.shoe,
    nearLeg,
  };
}

/** An ellipse on the floor, sized by the foot's `weightShare` from 0 to 1. */
export function drawWeightGlow(foot: Foot, weightShare: number, camera: Camera): string {
  'worklet';
  const { x, z } = lerpVector(foot.heel, foot.toe, 0.5);
  const radius = FULL_GLOW_RADIUS * weightShare ** 0.75;
  return drawEllipse(projectVector(camera, { x, y: 0, z }), radius, radius * FLOOR_ASPECT);
}
