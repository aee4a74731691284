import { type Camera, PICTURE_SCALE, projectVector } from './camera';
import { drawFootprints } from './footprints';
import { createChair } from './props/chair';
import { createCounter } from './props/counter';
import type { PropPart } from './props/propPart';
import { createWall } from './props/wall';
import { drawEllipse, drawPolygon, type Point } from '../drawing/path';
import type { Shape } from '../drawing/slots';
import type { Framing, Prop } from '../pose';
import type { Skeleton } from '../skeleton/skeleton';
import { transformPoint } from '../transform';
import type { Vector } from '../vector';

/** Covers the thickness of a limb around its landmarks, plus padding. */
const STAGE_MARGIN = 0.042 * PICTURE_SCALE;
const EDGE_PADDING = 0.012 * PICTURE_SCALE;
const FLOOR_MARGIN_X = 0.085 * PICTURE_SCALE;
const FLOOR_MARGIN_Y = 0.04 * PICTURE_SCALE;
/** Keeps the floor wider than the weight glow when the feet are close together. */
const MIN_FLOOR_POINTS: Vector[] = [-0.14, 0.14].map((x) => ({ x, y: 0, z: 0 }));

type Bounds = {
  x: number;
  y: number;
  width: number;
  height: number;
};

/** Everything about a picture that does not change while the teacher moves. */
export type Stage = {
  camera: Camera;
  bounds: Bounds;
  background: Shape[];
  foreground: Shape[];
};

function getBounds(points: readonly Point[], marginX: number, marginY: number): Bounds {
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  const x = Math.floor(Math.min(...xValues) - marginX);
  const y = Math.floor(Math.min(...yValues) - marginY);
  return {
    x,
    y,
    width: Math.ceil(Math.max(...xValues) + marginX) - x,
    height: Math.ceil(Math.max(...yValues) + marginY) - y,
  };
}

function getCorners({ x, y, width, height }: Bounds): Point[] {
  return [
    { x, y },
    { x: x + width, y: y + height },
  ];
}

/** The extremities that `framing` must keep in the picture. */
export function getLandmarks(skeleton: Skeleton, framing: Framing): Vector[] {
  const { body, head, leftArm, rightArm, rig } = skeleton;
  const legs = [body.leftLeg, body.rightLeg];
  const upperBody = [
    transformPoint(head, 0, 0.075, -0.05),
    transformPoint(head, 0, 0.06, 0.05),
    transformPoint(body.pelvis, 0, 0, -0.06),
    ...[leftArm, rightArm].flatMap(({ elbow, hand }) => [
      elbow,
      hand.origin,
      transformPoint(hand, 0, 0.09, 0),
    ]),
    ...(rig.trunk.seated === 1 ? legs.map(({ knee }) => knee) : []),
  ];
  const lowerBody = [
    body.waist.origin,
    ...legs.flatMap(({ hip, knee, foot }) => [hip, knee, foot.heel, foot.toe]),
  ];
  return { upperBody, lowerBody, wholeBody: [...upperBody, ...lowerBody] }[framing];
}

/** The parts of `prop`, back to front. */
function createPropParts(
  prop: Prop | undefined,
  skeletons: readonly Skeleton[],
  camera: Camera,
): PropPart[] {
  switch (prop?.kind) {
    case undefined:
      return [];
    case 'chair':
      return createChair(camera);
    case 'counter':
      return createCounter(prop.placement, camera);
    case 'wall':
      return createWall(
        prop.z,
        skeletons.flatMap((skeleton) => getLandmarks(skeleton, 'wholeBody')),
        camera,
      );
  }
}

function drawPropParts(parts: readonly PropPart[], camera: Camera): Shape[] {
  return parts.map(({ polygons, paint }) => ({
    path: polygons
      .map((points) => drawPolygon(points.map((point) => projectVector(camera, point))))
      .join(''),
    paint,
  }));
}

/** Fits a fixed picture around all of `skeletons`, the floor under them and the prop. */
export function fitStage(
  skeletons: readonly Skeleton[],
  camera: Camera,
  prop: Prop | undefined,
  framing: Framing,
): Stage {
  const parts = createPropParts(prop, skeletons, camera);
  const propPoints = parts.flatMap((part) => part.polygons.flat());
  const feet = skeletons.flatMap(({ body }) => [body.leftLeg.foot, body.rightLeg.foot]);
  const floorPoints = [
    ...MIN_FLOOR_POINTS,
    ...feet.flatMap(({ heel, toe }) => [heel, toe]),
    ...propPoints,
  ];
  const floor = getBounds(
    floorPoints.map((point) => projectVector(camera, { ...point, y: 0 })),
    FLOOR_MARGIN_X,
    FLOOR_MARGIN_Y,
  );
  const floorPath = drawEllipse(
    { x: floor.x + floor.width / 2, y: floor.y + floor.height / 2 },
    floor.width / 2 / PICTURE_SCALE,
    floor.height / 2 / PICTURE_SCALE,
  );
  const footprintsPath = drawFootprints(
    skeletons.map(({ rig }) => rig.feet),
    camera,
  );

  const showsFloor = framing === 'wholeBody';
  const landmarks = skeletons.flatMap((skeleton) => getLandmarks(skeleton, framing));
  const subject = getBounds(
    [...landmarks, ...(showsFloor ? propPoints : [])].map((point) => projectVector(camera, point)),
    STAGE_MARGIN,
    STAGE_MARGIN,
  );

  return {
    camera,
    bounds: showsFloor
      ? getBounds([subject, floor].flatMap(getCorners), EDGE_PADDING, EDGE_PADDING)
      : subject,
    background: [
      { path: floorPath, paint: { fill: 'floor' } },
      { path: footprintsPath, paint: { fill: 'footprint' } },
      ...drawPropParts(
        parts.filter((part) => !part.isInFront),
        camera,
      ),
    ],
    foreground: drawPropParts(
      parts.filter((part) => part.isInFront),
      camera,
    ),
  };
}

export function getViewBox({ bounds }: Stage): string {
  return `${bounds.x} ${bounds.y} ${bounds.width} ${bounds.height}`;
}
