import { type ArmDrawing, drawArm } from './drawArm';
import { drawFace } from './drawFace';
import { drawHair } from './drawHair';
import { drawShoe, drawTrouserLeg, drawWeightGlow } from './drawLeg';
import { drawTrunk } from './drawTrunk';
import { drawOpenCapsule } from './path';
import type { Frame } from './slots';
import type { Skeleton } from '../skeleton/skeleton';
import { type Camera, project, projectTransform } from '../stage/camera';
import { transformPoint } from '../transform';

type ForearmPaths = Pick<ArmDrawing, 'forearm' | 'cuff' | 'hand' | 'palm'>;

const NO_FOREARM: ForearmPaths = { forearm: '', cuff: '', hand: '', palm: '' };

export function drawSkeleton(skeleton: Skeleton, camera: Camera, trails: string): Frame {
  'worklet';
  const { chest, leftLeg, rightLeg } = skeleton.body;
  const { feet, trunk } = skeleton.rig;
  const head = projectTransform(camera, skeleton.head);
  const neckBase = project(camera, transformPoint(chest, 0, 0.03, 0));
  const { hair, backHair, frontBun, hairpin } = drawHair(head);
  const { face, eyes, lips, blush } = drawFace(head);
  const { jacket, trim } = drawTrunk(skeleton, camera);

  const leftArm = drawArm(skeleton, camera, 1);
  const rightArm = drawArm(skeleton, camera, -1);
  const nearArm = leftArm.nearness >= rightArm.nearness ? leftArm : rightArm;
  const farArm = nearArm === leftArm ? rightArm : leftArm;
  const front = nearArm.isForearmInFront ? nearArm : NO_FOREARM;
  const middle = farArm.isForearmInFront ? farArm : NO_FOREARM;
  const nearBack = nearArm.isForearmInFront ? NO_FOREARM : nearArm;
  const farBack = farArm.isForearmInFront ? NO_FOREARM : farArm;
  const standing = 1 - trunk.seated;

  return {
    glow:
      drawWeightGlow(leftLeg.foot, feet.leftWeight * standing, camera) +
      drawWeightGlow(rightLeg.foot, (1 - feet.leftWeight) * standing, camera),
    backUpperArms:
      (farArm.isUpperArmInFront ? '' : farArm.upperArm) +
      (nearArm.isUpperArmInFront ? '' : nearArm.upperArm),
    backForearms: farBack.forearm + nearBack.forearm,
    backCuffs: farBack.cuff + nearBack.cuff,
    backHands: farBack.hand + nearBack.hand,
    backPalms: farBack.palm + nearBack.palm,
    // The nearer leg depends only on the camera, so the two trouser shades never swap mid-move.
    farShoe: drawShoe((camera.near.x < 0 ? leftLeg : rightLeg).foot, camera),
    farLeg: drawTrouserLeg(camera.near.x < 0 ? leftLeg : rightLeg, camera),
    nearShoe: drawShoe((camera.near.x < 0 ? rightLeg : leftLeg).foot, camera),
    nearLeg: drawTrouserLeg(camera.near.x < 0 ? rightLeg : leftLeg, camera),
    neck: drawOpenCapsule(neckBase, 0.0225, transformPoint(head, 0, -0.035, -0.006), 0.0205),
    jacket: jacket + hairpin,
    trim,
    backHair,
    face,
    blush,
    lips,
    eyes,
    hair,
    frontBun,
    frontUpperArms:
      (farArm.isUpperArmInFront ? farArm.upperArm : '') +
      (nearArm.isUpperArmInFront ? nearArm.upperArm : ''),
    middleForearm: middle.forearm,
    middleCuff: middle.cuff,
    middleHand: middle.hand,
    middlePalm: middle.palm,
    frontForearm: front.forearm,
    frontCuff: front.cuff,
    frontHand: front.hand,
    frontPalm: front.palm,
    trails,
  };
}
