import { type ArmDrawing, drawArm } from './drawArm';
import { drawFace } from './drawFace';
import { drawHair } from './drawHair';
import { drawLegs, drawWeightGlow } from './drawLeg';
import { drawTrunk } from './drawTrunk';
import { drawOpenCapsule } from './path';
import type { Frame, Trails } from './slots';
import type { Skeleton } from '../skeleton/skeleton';
import { type Camera, isViewedFromBehind, projectVector, projectTransform } from '../stage/camera';
import { transformPoint } from '../transform';

type ForearmPaths = Pick<ArmDrawing, 'forearm' | 'cuff' | 'hand' | 'palm'>;

const NO_FOREARM: ForearmPaths = { forearm: '', cuff: '', hand: '', palm: '' };

export function drawSkeleton(skeleton: Skeleton, camera: Camera, trails: Trails): Frame {
  'worklet';
  const { chest, leftLeg, rightLeg } = skeleton.body;
  const { feet, trunk } = skeleton.rig;
  const head = {
    ...projectTransform(camera.eyeLevel, skeleton.head),
    origin: projectVector(camera, skeleton.head.origin),
  };
  const neckBase = projectVector(camera, transformPoint(chest, 0, 0.03, 0));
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
  const coveredUpperArms =
    (farArm.isUpperArmInFront ? '' : farArm.upperArm) +
    (nearArm.isUpperArmInFront ? '' : nearArm.upperArm);
  const standing = 1 - trunk.seated;
  const isBackTurned = isViewedFromBehind(camera);
  const legs = drawLegs(skeleton, camera);

  return {
    glow:
      drawWeightGlow(leftLeg.foot, feet.leftWeight * standing, camera) +
      drawWeightGlow(rightLeg.foot, (1 - feet.leftWeight) * standing, camera),
    backTrails: trails.backTrails,
    backUpperArms: isBackTurned ? '' : coveredUpperArms,
    backForearms: farBack.forearm + nearBack.forearm,
    backCuffs: farBack.cuff + nearBack.cuff,
    backHands: farBack.hand + nearBack.hand,
    backPalms: farBack.palm + nearBack.palm,
    middleUpperArms: isBackTurned ? coveredUpperArms : '',
    farSole: legs.farSole,
    farShoe: legs.farShoe,
    farLeg: legs.farLeg,
    nearSole: legs.nearSole,
    nearShoe: legs.nearShoe,
    nearLeg: legs.nearLeg,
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
    frontTrails: trails.frontTrails,
  };
}
