import { SIDES } from '@/domain/movement/moveTiming';
import { BODY, CHAIR } from '@/figure/dimensions';
import { dot, getDirection, getDistance, lerpVector, subtract } from '@/figure/vector';

import {
  getAngle,
  getArmPoints,
  getFootClearance,
  getJoints,
  getKneeBend,
  getPropPenetration,
  getSlideDistance,
  getThighPenetration,
  getTrunkPenetration,
} from './measurements';
import { type Sample, SAMPLE_INTERVAL_SEC } from './sampleMove';

/** Lengths are in body heights and angles in degrees. No measured value may exceed `max`. */
type MotionLimit = {
  name: string;
  max: number;
  measure(sample: Sample): number[];
};

function getLimbs({ skeleton, previous }: Sample) {
  const { feet, trunk } = skeleton.rig;
  return SIDES.map((side) => ({
    arm: skeleton[`${side}Arm`],
    previousArm: previous[`${side}Arm`],
    armRig: skeleton.rig[`${side}Arm`],
    leg: skeleton.body[`${side}Leg`],
    previousLeg: previous.body[`${side}Leg`],
    load: (side === 'left' ? feet.leftWeight : 1 - feet.leftWeight) * (1 - trunk.seated),
  }));
}

function measureLimbs(
  measure: (limbs: ReturnType<typeof getLimbs>[number], sample: Sample) => number | number[],
) {
  return (sample: Sample) => getLimbs(sample).flatMap((limbs) => measure(limbs, sample));
}

export const MOTION_LIMITS: MotionLimit[] = [
  {
    name: 'change in a bone’s length',
    max: 1e-6,
    measure: measureLimbs(({ arm, leg }) =>
      [
        getDistance(arm.shoulder, arm.elbow) - BODY.upperArm,
        getDistance(arm.elbow, arm.hand.origin) - BODY.forearm,
        getDistance(leg.hip, leg.knee) - BODY.thigh,
        getDistance(leg.knee, leg.ankle) - BODY.shin,
      ].map(Math.abs),
    ),
  },
  {
    name: 'distance from a foot to its target',
    max: 0.001,
    measure: measureLimbs(({ leg }) => getDistance(leg.ankle, leg.foot.ankle)),
  },
  {
    name: 'distance from a supported hand to its target',
    max: 0.004,
    measure: measureLimbs(({ arm, armRig }) =>
      armRig.supported > 0.98
        ? getDistance(arm.hand.origin, armRig.wristInRoom) - (1 - armRig.supported)
        : 0,
    ),
  },
  {
    name: 'weight on a sliding or swiveling foot',
    max: 0.08,
    measure: measureLimbs(({ leg: { foot }, previousLeg, load }) => {
      const isSliding = getSlideDistance(previousLeg.foot, foot) > 0.0005;
      return isSliding || getAngle(previousLeg.foot.heading, foot.heading) > 0.5 ? load : 0;
    }),
  },
  {
    name: 'weight on a lifted foot',
    max: 0.001,
    measure: measureLimbs(({ leg, load }) => (getFootClearance(leg.foot) > 1e-6 ? load : 0)),
  },
  {
    name: 'depth below the floor',
    max: 1e-6,
    measure: ({ skeleton }) => getJoints(skeleton).map((joint) => -joint.y),
  },
  {
    name: 'depth inside the chair, wall or counter',
    max: 0.005,
    measure: ({ skeleton, prop }) => [
      ...getJoints(skeleton).map((joint) => getPropPenetration(prop, joint)),
      prop?.kind === 'chair' ? CHAIR.hipHeight - skeleton.body.pelvis.origin.y : 0,
    ],
  },
  {
    name: 'depth of an arm inside the trunk, as a fraction',
    max: 0,
    measure: measureLimbs(({ arm }, { skeleton }) =>
      getArmPoints(arm).map((point) => getTrunkPenetration(skeleton, point)),
    ),
  },
  {
    name: 'depth of an arm inside the head or a thigh',
    max: 0.012,
    measure: measureLimbs(({ arm }, { skeleton: { head, body } }) =>
      getArmPoints(arm).flatMap((point) => [
        0.06 - getDistance(head.origin, point),
        getThighPenetration(body.leftLeg, point),
        getThighPenetration(body.rightLeg, point),
      ]),
    ),
  },
  {
    name: 'backward bend of a knee',
    max: 0.001,
    measure: measureLimbs(({ leg: { hip, knee, ankle, foot } }) =>
      dot(subtract(lerpVector(hip, ankle, 0.5), knee), foot.heading),
    ),
  },
  {
    name: 'bend of a standing knee',
    max: 46,
    measure: measureLimbs(({ leg, load }, { prop }) =>
      prop?.kind !== 'chair' && load > 0.45 ? getKneeBend(leg) : 0,
    ),
  },
  {
    name: 'bend of an elbow',
    max: 150,
    measure: measureLimbs(({ arm: { shoulder, elbow, hand } }) =>
      getAngle(getDirection(shoulder, elbow), getDirection(elbow, hand.origin)),
    ),
  },
  {
    name: 'bend of a wrist',
    max: 80,
    measure: measureLimbs(({ arm: { elbow, hand } }) =>
      getAngle(getDirection(elbow, hand.origin), hand.up),
    ),
  },
  {
    name: 'roll of a forearm',
    max: 136,
    measure: measureLimbs(({ armRig }) => Math.abs(armRig.wristAngles.roll)),
  },
  {
    name: 'angle between head and chest',
    max: 50,
    measure: ({ skeleton: { head, body } }) => [
      getAngle(head.forward, body.chest.forward),
      getAngle(head.up, body.chest.up),
    ],
  },
  {
    name: 'speed of a joint, per second',
    max: 0.75,
    measure: ({ skeleton, previous }) => {
      const previousJoints = getJoints(previous);
      return getJoints(skeleton).map(
        (joint, index) => getDistance(joint, previousJoints[index] ?? joint) / SAMPLE_INTERVAL_SEC,
      );
    },
  },
  {
    name: 'angular speed of a palm, per second',
    max: 330,
    measure: measureLimbs(
      ({ arm, previousArm }) =>
        getAngle(arm.hand.forward, previousArm.hand.forward) / SAMPLE_INTERVAL_SEC,
    ),
  },
];
