import { CRANE_CANVAS_SIZE, CRANE_SHAPES, CRANE_TILE } from '@/components/brand/craneShapes';

/** `markup` is SVG content in the crane's canvas coordinates. */
type ImageDefinition = { fileName: string; sizePx: number; markup: string };

// Android launchers may mask everything outside the central 66 dp of a 108 dp layer.
const ADAPTIVE_ICON_SCALE = 0.64;

function drawCrane({ scale = 1, color }: { scale?: number; color?: string } = {}): string {
  const offset = (CRANE_CANVAS_SIZE * (1 - scale)) / 2;
  const paths = CRANE_SHAPES.map(({ path, fill }) => `<path d="${path}" fill="${color ?? fill}"/>`);
  return `
    <g fill-rule="evenodd" transform="translate(${offset} ${offset}) scale(${scale})">
      ${paths.join('')}
    </g>`;
}

function drawBackground(fill: string, cornerRadius = 0): string {
  return `<rect width="100%" height="100%" rx="${cornerRadius}" fill="${fill}"/>`;
}

const GRADIENT_BACKGROUND = `
  <linearGradient id="background" x2="0" y2="1">
    <stop stop-color="#0F6C5F"/><stop offset="1" stop-color="#074A41"/>
  </linearGradient>
  ${drawBackground('url(#background)')}`;

const TILE_BACKGROUND = drawBackground(CRANE_TILE.fill, CRANE_TILE.cornerRadius);

export const IMAGE_DEFINITIONS: readonly ImageDefinition[] = [
  { fileName: 'icon.png', sizePx: 1024, markup: GRADIENT_BACKGROUND + drawCrane() },
  // iOS supplies the dark icon's background, and tints a grayscale image on black.
  { fileName: 'icon-dark.png', sizePx: 1024, markup: drawCrane() },
  {
    fileName: 'icon-tinted.png',
    sizePx: 1024,
    markup: `${drawBackground('black')}<g style="filter: grayscale(1)">${drawCrane()}</g>`,
  },
  {
    fileName: 'adaptive-icon.png',
    sizePx: 1024,
    markup: drawCrane({ scale: ADAPTIVE_ICON_SCALE }),
  },
  {
    fileName: 'monochrome-icon.png',
    sizePx: 1024,
    markup: drawCrane({ scale: ADAPTIVE_ICON_SCALE, color: 'white' }),
  },
  {
    fileName: 'notification-icon.png',
    sizePx: 96,
    markup: drawCrane({ scale: 1.25, color: 'white' }),
  },
  { fileName: 'splash.png', sizePx: 1024, markup: TILE_BACKGROUND + drawCrane() },
  { fileName: 'splash-dark.png', sizePx: 1024, markup: drawCrane({ scale: 1.25 }) },
  { fileName: 'favicon.png', sizePx: 96, markup: TILE_BACKGROUND + drawCrane({ scale: 1.12 }) },
];
