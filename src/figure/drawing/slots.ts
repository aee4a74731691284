export type TeacherColor =
  | 'glow'
  | 'trail'
  | 'sole'
  | 'soleLine'
  | 'farShoe'
  | 'nearShoe'
  | 'farTrouser'
  | 'nearTrouser'
  | 'trouserLine'
  | 'jacket'
  | 'jacketLine'
  | 'sleeve'
  | 'trim'
  | 'skin'
  | 'skinShade'
  | 'skinLine'
  | 'palm'
  | 'blush'
  | 'lips'
  | 'eyes'
  | 'hair'
  | 'hairLine'
  | 'floor'
  | 'footprint'
  | 'wood'
  | 'woodShade'
  | 'cabinet'
  | 'stone'
  | 'stoneShade'
  | 'wall'
  | 'wallShade'
  | 'translucentWall'
  | 'mortar';

export type Paint = {
  fill?: TeacherColor;
  stroke?: TeacherColor;
  /** In picture units. */
  strokeWidth?: number;
};

const LINE_WIDTH = 22;
const TROUSER_LINE_WIDTH = 30;
const FINGER_WIDTH = 88;

const SLEEVE: Paint = { fill: 'sleeve', stroke: 'jacketLine', strokeWidth: LINE_WIDTH };
const CUFF: Paint = { fill: 'trim', stroke: 'jacketLine', strokeWidth: LINE_WIDTH };
const HAND_OUTLINE: Paint = { stroke: 'skinLine', strokeWidth: FINGER_WIDTH + 30 };
const HAND: Paint = { fill: 'skin', stroke: 'skin', strokeWidth: FINGER_WIDTH };
const SOLE: Paint = { fill: 'sole', stroke: 'soleLine', strokeWidth: LINE_WIDTH };
const HAIR: Paint = { fill: 'hair', stroke: 'hairLine', strokeWidth: 18 };

/**
 * The teacher's paths, back to front. A slot's paint never changes: a limb changes depth by moving
 * to another slot. Each arm uses one of the `back`, `middle` and `front` groups at a time.
 */
export const SLOTS = [
  { name: 'glow', paint: { fill: 'glow' } },
  { name: 'backTrails', paint: { fill: 'trail' } },
  { name: 'backUpperArms', paint: SLEEVE },
  { name: 'backForearms', paint: SLEEVE },
  { name: 'backHands', paint: HAND_OUTLINE },
  { name: 'backCuffs', paint: CUFF },
  { name: 'backHands', paint: HAND },
  { name: 'backPalms', paint: { fill: 'palm' } },
  { name: 'middleUpperArms', paint: SLEEVE },
  { name: 'farSole', paint: SOLE },
  { name: 'farShoe', paint: { fill: 'farShoe' } },
  {
    name: 'farLeg',
    paint: { fill: 'farTrouser', stroke: 'trouserLine', strokeWidth: TROUSER_LINE_WIDTH },
  },
  { name: 'nearSole', paint: SOLE },
  { name: 'nearShoe', paint: { fill: 'nearShoe' } },
  {
    name: 'nearLeg',
    paint: { fill: 'nearTrouser', stroke: 'trouserLine', strokeWidth: TROUSER_LINE_WIDTH },
  },
  { name: 'neck', paint: { fill: 'skinShade' } },
  { name: 'jacket', paint: { fill: 'jacket', stroke: 'jacketLine', strokeWidth: LINE_WIDTH } },
  { name: 'trim', paint: { fill: 'trim' } },
  { name: 'backHair', paint: HAIR },
  { name: 'face', paint: { fill: 'skin' } },
  { name: 'blush', paint: { fill: 'blush' } },
  { name: 'lips', paint: { fill: 'lips' } },
  { name: 'eyes', paint: { fill: 'eyes' } },
  { name: 'hair', paint: HAIR },
  { name: 'frontBun', paint: HAIR },
  { name: 'frontUpperArms', paint: SLEEVE },
  { name: 'middleForearm', paint: SLEEVE },
  { name: 'middleHand', paint: HAND_OUTLINE },
  { name: 'middleCuff', paint: CUFF },
  { name: 'middleHand', paint: HAND },
  { name: 'middlePalm', paint: { fill: 'palm' } },
  { name: 'frontForearm', paint: SLEEVE },
  { name: 'frontHand', paint: HAND_OUTLINE },
  { name: 'frontCuff', paint: CUFF },
  { name: 'frontHand', paint: HAND },
  { name: 'frontPalm', paint: { fill: 'palm' } },
  { name: 'frontTrails', paint: { fill: 'trail' } },
] as const satisfies readonly { name: string; paint: Paint }[];

export type SlotName = (typeof SLOTS)[number]['name'];

/** Path data for each slot; an unused slot is an empty string. */
export type Frame = Record<SlotName, string>;

export type Trails = Pick<Frame, 'backTrails' | 'frontTrails'>;

export const NO_TRAILS: Trails = { backTrails: '', frontTrails: '' };

export type Shape = {
  path: string;
  paint: Paint;
};

export function getFrameShapes(frame: Frame): Shape[] {
  return SLOTS.map(({ name, paint }) => ({ path: frame[name], paint })).filter(({ path }) => path);
}
