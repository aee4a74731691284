import type { SeasonId } from '@/data/seasons';
import type { ArtworkTone } from '@/theme/seasonColors';

/** Each motif lies in the central square, x 100 to 220, so that a square crop contains it. */
export const SCENE_VIEW_BOX = '0 0 320 120';

/** Path data by tone, from back to front. */
type SeasonScene = { hue: number; layers: readonly (readonly [ArtworkTone, string])[] };

function drawEllipse(x: number, y: number, radiusX: number, radiusY: number = radiusX): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}

function drawCloud(x: number, y: number): string {
  return `M${x} ${y}a5 5 0 0 1 1-10a9 9 0 0 1 17-3a7 7 0 0 1 10 4a4.5 4.5 0 0 1 1 9Z`;
}

function drawBambooStalk(x: number, width: number, jointOffset: number): string {
  return [0, 1, 2, 3, 4]
    .map((index) => `M${x} ${index * 30 - jointOffset}h${width}q-2 14 0 28h${-width}q2-14 0-28Z`)
    .join('');
}

const DISTANT_HILLS = 'M0 74Q40 48 86 70T176 72T256 62T320 66V120H0Z';
const NEAR_HILL = 'M0 108Q80 92 160 96T320 104V120H0Z';
const STILL_WATER = 'M0 82H320V120H0Z';
const CLOUDS = drawCloud(38, 36) + drawCloud(252, 30);

export const SEASON_SCENES: Record<SeasonId, SeasonScene> = {
  // A crescent moon over still water.
  reset: {
    hue: 258,
    layers: [
      ['distant', DISTANT_HILLS],
      ['near', STILL_WATER],
      ['ink', 'M163 18a23 23 0 1 0 21 33a19 19 0 0 1-21-33Z'],
      ['light', drawEllipse(160, 91, 24, 1.8) + drawEllipse(162, 100, 15, 1.6)],
      ['light', drawEllipse(159, 108, 7, 1.4) + drawEllipse(194, 24, 2.2) + CLOUDS],
      ['light', drawEllipse(122, 34, 1.8) + drawEllipse(204, 44, 1.5)],
    ],
  },
  // Stepping stones.
  consistency: {
    hue: 172,
    layers: [
      ['light', drawEllipse(134, 28, 13) + CLOUDS],
      ['distant', 'M0 46Q50 30 110 46T220 40T320 44V120H0Z'],
      ['near', 'M0 56H320V120H0Z'],
      ['distant', drawEllipse(144, 108, 34, 9) + drawEllipse(178, 88, 26, 7)],
      ['ink', drawEllipse(144, 104, 25, 9) + drawEllipse(178, 85, 19, 7)],
      ['ink', drawEllipse(152, 71, 13, 4.8) + drawEllipse(175, 62, 9, 3.2)],
    ],
  },
  // A cairn.
  balance: {
    hue: 28,
    layers: [
      ['light', drawEllipse(160, 54, 38) + CLOUDS],
      ['distant', DISTANT_HILLS],
      ['near', NEAR_HILL],
      ['ink', drawEllipse(160, 92, 33, 12) + drawEllipse(163, 69.5, 24, 10)],
      ['ink', drawEllipse(157, 51, 17, 8) + drawEllipse(161, 36.5, 10, 6)],
    ],
  },
  // A lotus.
  bloom: {
    hue: 338,
    layers: [
      ['light', CLOUDS],
      ['distant', STILL_WATER],
      ['light', drawEllipse(160, 94, 46, 7)],
      ['near', 'M160 92Q122 94 110 64Q144 60 160 92Q176 60 210 64Q198 94 160 92Z'],
      ['ink', 'M160 92Q124 80 126 40Q158 50 160 92Q162 50 194 40Q196 80 160 92Z'],
      ['near', 'M160 92Q128 58 160 24Q192 58 160 92Z'],
      ['light', 'M160 88Q148 66 160 46Q172 66 160 88Z'],
    ],
  },
  // A boat under sail.
  momentum: {
    hue: 205,
    layers: [
      ['light', CLOUDS],
      ['distant', `M0 82q20-10 40 0${'t40 0'.repeat(7)}V120H0Z`],
      ['light', 'M156 26V76H124Q146 54 156 26Z'],
      ['ink', 'M160 14Q196 42 192 76H160ZM122 81H200Q194 98 180 100H140Q128 96 122 81Z'],
      ['near', `M0 98q16-10 32 0${'t32 0'.repeat(9)}V120H0Z`],
    ],
  },
  // A seedling.
  renewal: {
    hue: 112,
    layers: [
      ['light', drawEllipse(160, 54, 38) + CLOUDS],
      ['distant', DISTANT_HILLS],
      ['ink', 'M157 102Q156 74 162 54l4 1Q161 76 163 102Z'],
      ['ink', 'M163 58Q162 24 200 24Q200 58 163 58ZM159 74Q126 74 122 44Q156 42 159 74Z'],
      ['near', NEAR_HILL],
    ],
  },
  // Bamboo.
  strength: {
    hue: 72,
    layers: [
      ['light', drawEllipse(184, 50, 28) + CLOUDS],
      ['distant', NEAR_HILL + drawBambooStalk(92, 7, 4) + drawBambooStalk(226, 7, 16)],
      ['near', drawBambooStalk(120, 9, 20) + drawBambooStalk(198, 8, 2)],
      ['ink', drawBambooStalk(146, 14, 10)],
      ['ink', 'M160 49Q172 28 198 30Q184 46 160 49ZM160 50Q182 48 194 66Q172 64 160 50Z'],
      ['ink', 'M146 79Q134 60 110 62Q122 78 146 79Z'],
    ],
  },
  // A path to the horizon.
  endurance: {
    hue: 14,
    layers: [
      ['light', drawEllipse(166, 46, 24) + CLOUDS],
      ['distant', 'M0 56Q50 34 110 50T220 50T320 46V120H0Z'],
      ['near', 'M0 76Q90 56 166 62T320 70V120H0Z'],
      ['ink', 'M0 104Q90 84 170 92T320 90V120H0Z'],
      ['light', 'M164 62Q140 70 166 82T122 120H168Q214 96 178 80T169 62Z'],
    ],
  },
  // A summit under snow.
  peak: {
    hue: 226,
    layers: [
      ['light', drawEllipse(200, 30, 11) + CLOUDS],
      ['distant', 'M0 92L46 58L74 78L112 50L160 90L222 54L262 82L288 64L320 86V120H0Z'],
      ['ink', 'M84 112L158 20L236 112Z'],
      ['light', 'M158 25L178 49L167 45L159 54L150 45L138 50Z'],
      ['near', NEAR_HILL],
    ],
  },
};
