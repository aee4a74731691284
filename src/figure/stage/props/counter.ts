import {
  type Box,
  createBoxParts,
  divideRange,
  getVisibleFace,
  insetRange,
  type PropPart,
  type Range,
} from './propPart';
import { COUNTER } from '../../dimensions';
import type { Paint } from '../../drawing/slots';
import type { Vector } from '../../vector';
import type { Camera } from '../camera';

const PANEL: Paint = { stroke: 'woodShade', strokeWidth: 40 };
const HANDLE: Paint = { stroke: 'woodShade', strokeWidth: 100 };

const LENGTHS = { front: [-0.36, 0.36], left: [-0.24, 0.34] } as const;
const DOOR_COUNT = 3;
const OVERHANG = 0.014;

const PLINTH_Y: Range = [0, 0.045];
const CABINET_Y: Range = [PLINTH_Y[1], COUNTER.height - 0.028];
const TOP_Y: Range = [CABINET_Y[1], COUNTER.height];
const DOOR_Y: Range = [0.065, 0.39];
const DRAWER_Y: Range = [0.412, 0.498];
const HANDLE_Y: Range = [0.455, 0.455];

/** A kitchen cabinet on a plinth, under a stone top. */
export function createCounter(placement: keyof typeof LENGTHS, camera: Camera): PropPart[] {
  const length = LENGTHS[placement];
  const doorAxis = placement === 'front' ? 'z' : 'x';
  const endAxis = placement === 'front' ? 'x' : 'z';

  function createBox(y: Range, inset: number, span: Range = length): Box {
    const depth = insetRange([COUNTER.distance, COUNTER.distance + COUNTER.depth], inset);
    const along = insetRange(span, inset);
    return { x: along, y, z: along, [doorAxis]: depth };
  }

  function createPanels(y: Range, inset: number): Vector[][] {
    return divideRange(insetRange(length, OVERHANG), DOOR_COUNT).map((span) =>
      getVisibleFace(createBox(y, OVERHANG, insetRange(span, inset)), doorAxis, camera),
    );
  }

  const endPanel = createBox(
    [DOOR_Y[0], DRAWER_Y[1]],
    3 * OVERHANG,
    insetRange(length, -2 * OVERHANG),
  );
  return [
    ...createBoxParts(
      createBox(PLINTH_Y, 2 * OVERHANG),
      { x: 'woodShade', y: 'woodShade', z: 'woodShade' },
      camera,
    ),
    ...createBoxParts(
      createBox(CABINET_Y, OVERHANG),
      { x: 'wood', y: 'wood', z: 'wood', [doorAxis]: 'cabinet' },
      camera,
    ),
    { polygons: [...createPanels(DOOR_Y, 0), ...createPanels(DRAWER_Y, 0)], paint: PANEL },
    { polygons: [getVisibleFace(endPanel, endAxis, camera)], paint: PANEL },
    { polygons: createPanels(HANDLE_Y, 0.06), paint: HANDLE },
    ...createBoxParts(
      createBox(TOP_Y, 0),
      { x: 'stoneShade', y: 'stone', z: 'stoneShade' },
      camera,
    ),
  ];
}
