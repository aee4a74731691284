import { type ArmDrawing, drawArm } from './drawArm';
import { drawFace } from './drawFace';
import { drawHair } from './drawHair';
import { drawLap, drawLeg, drawWeightGlow } from './drawLeg';
import { drawTrunk } from './drawTrunk';
import { drawOpenCapsule } from './path';
import type { Frame } from './slots';
import type { Skeleton } from '../skeleton/skeleton';
import { type Camera, project, projectTransform } from '../stage/camera';
import { transformPoint } from '../transform';

type ForearmPaths = Pick<ArmDrawing, 'forearm' | 'cuff' | 'hand' | 'palm'>;

const NO_FOREARM: ForearmPaths = { forearm: '', cuff: '', hand: '', palm: '' };
/** The camera's `near.z` below which the trunk covers the space in which the hands move. */
const BACK_TURNED_THRESHOLD = -0.3;
const END_ON_THRESHOLD = 0.9;

export function drawSkeleton(skeleton: Skeleton, camera: Camera, trails: string): Frame {
  'worklet';
  const { pelvis, chest, leftLeg, rightLeg } = skeleton.body;
  const { feet, trunk } = skeleton.rig;
  const head = {
    ...projectTransform(camera.eyeLevel, skeleton.head),
    origin: project(camera, skeleton.head.origin),
  };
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
  const coveredUpperArms =
    (farArm.isUpperArmInFront ? '' : farArm.upperArm) +
    (nearArm.isUpperArmInFront ? '' : nearArm.upperArm);
  const standing = 1 - trunk.seated;
  // These depend only on the camera, so trails and trouser shades never swap mid-move.
  const isBackTurned = camera.near.z < BACK_TURNED_THRESHOLD;
  const farLeg = drawLeg(camera.near.x < 0 ? leftLeg : rightLeg, camera);
  const nearLeg = drawLeg(camera.near.x < 0 ? rightLeg : leftLeg, camera);
  const areThighsEndOn = trunk.seated === 1 && Math.abs(camera.near.z) > END_ON_THRESHOLD;
  const areShinsInFront = areThighsEndOn && !isBackTurned;
  const lap = areThighsEndOn ? drawLap(pelvis, camera) : '';

  return {
    glow:
      drawWeightGlow(leftLeg.foot, feet.leftWeight * standing, camera) +
      drawWeightGlow(rightLeg.foot, (1 - feet.leftWeight) * standing, camera),
    backTrails: isBackTurned ? trails : '',
    backUpperArms: isBackTurned ? '' : coveredUpperArms,
    backForearms: farBack.forearm + nearBack.forearm,
    backCuffs: farBack.cuff + nearBack.cuff,
    backHands: farBack.hand + nearBack.hand,
    backPalms: farBack.palm + nearBack.palm,
    middleUpperArms: isBackTurned ? coveredUpperArms : '',
    farSole: farLeg.sole,
    farShoe: farLeg.shoe,
    farLeg: lap + farLeg.thigh + (areShinsInFront ? nearLeg.thigh : farLeg.shin),
    nearSole: nearLeg.sole,
    nearShoe: nearLeg.shoe,
    nearLeg: nearLeg.shin + (areShinsInFront ? farLeg.shin : nearLeg.thigh),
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
    frontTrails: isBackTurned ? '' : trails,
  };
}
