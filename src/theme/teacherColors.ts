import type { Paint, TeacherColor } from '@/figure/drawing/slots';

export type TeacherPalette = Record<TeacherColor | 'closeUpBackdrop', string>;

const light: TeacherPalette = {
  closeUpBackdrop: '#D9EDE7',
  glow: '#F0B24F',
  trail: '#E8961E',
  sole: '#FFFDF7',
  soleLine: '#8793A1',
  farShoe: '#171E27',
  nearShoe: '#242C38',
  farTrouser: '#3F5169',
  nearTrouser: '#475A73',
  trouserLine: '#1E2836',
  jacket: '#0E6B5E',
  jacketLine: '#0A5349',
  sleeve: '#4DB9A1',
  trim: '#FFF6E2',
  skin: '#E8B48F',
  skinShade: '#D69C76',
  skinLine: '#A96B47',
  palm: '#F9D7BD',
  blush: '#E3A07F',
  lips: '#B85A50',
  eyes: '#4A352F',
  hair: '#D9DDE3',
  hairLine: '#97A0AD',
  floor: '#CAE4DB',
  footprint: '#B1D4C8',
  wood: '#CFA274',
  woodShade: '#AD8055',
  cabinet: '#E6C9A3',
  stone: '#A9B4B8',
  stoneShade: '#7F8D93',
  wall: '#EFE7D8',
  wallShade: '#DDD1BB',
  translucentWall: '#EFE7D847',
  mortar: '#C6B698',
};

const dark: TeacherPalette = {
  ...light,
  closeUpBackdrop: '#123833',
  glow: '#C98F2E',
  trail: '#FFC65C',
  sole: '#5C6B7E',
  soleLine: '#5C6B7E',
  farShoe: '#E6E3DA',
  nearShoe: '#FAF7EF',
  farTrouser: '#A1AEC0',
  nearTrouser: '#AEBACA',
  trouserLine: '#5C6B7E',
  jacket: '#1B8C79',
  jacketLine: '#0F6557',
  sleeve: '#7CDCC6',
  floor: '#16423B',
  footprint: '#245C52',
  wood: '#B98D61',
  woodShade: '#916A44',
  cabinet: '#6E5238',
  stone: '#6F7F85',
  stoneShade: '#525F65',
  wall: '#3B4441',
  wallShade: '#48514D',
  translucentWall: '#7B858033',
  mortar: '#69736D',
};

export const TEACHER_PALETTES = { light, dark };

export type PaintAttributes = {
  fill: string;
  stroke: string;
  strokeWidth: number;
  strokeLinecap: 'round';
  strokeLinejoin: 'round';
};

export function getPaintAttributes(paint: Paint, palette: TeacherPalette): PaintAttributes {
  return {
    fill: paint.fill ? palette[paint.fill] : 'none',
    stroke: paint.stroke ? palette[paint.stroke] : 'none',
    strokeWidth: paint.strokeWidth ?? 0,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
}
