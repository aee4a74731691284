import type { Move } from '@/data/moves/move';
import { getMovePhase } from '@/domain/movement/movePhase';
import { createLoopSchedule } from '@/domain/movement/moveSchedule';
import {
  getHoldSec,
  getMovingSec,
  type MoveVersion,
  type Side,
} from '@/domain/movement/moveTiming';
import type { TeacherView } from '@/domain/records/profile';
import { drawFrame } from '@/figure/drawFrame';
import { getFrameShapes, type Shape } from '@/figure/drawing/slots';
import { createAnimatedScene } from '@/figure/scene';
import { getViewBox } from '@/figure/stage/stage';
import { getPaintAttributes, TEACHER_PALETTES } from '@/theme/teacherColors';

export const SHEET_WIDTH = 2000;

const SHEET_COLORS = {
  light: { page: '#FFFFFF', stage: '#E7F5F1', text: '#111827' },
  dark: { page: '#000000', stage: '#0C2B27', text: '#FFFFFF' },
};

/** One repetition of a move, as a run of cells. */
export type Strip = {
  move: Move;
  version: MoveVersion;
  view: TeacherView;
  side: Side;
};

export type SheetOptions = {
  theme: keyof typeof SHEET_COLORS;
  columnCount: number;
  /** Cells for each transition: 1 shows only the key poses. */
  cellsPerPose: number;
  isLabeled: boolean;
};

function renderShape({ path, paint }: Shape, { theme }: SheetOptions): string {
  const { fill, stroke, strokeWidth } = getPaintAttributes(paint, TEACHER_PALETTES[theme]);
  return `<path d="${path}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`;
}

function renderStrip({ move, version, view, side }: Strip, options: SheetOptions): string {
  const { timing } = move;
  const { motion, stage } = createAnimatedScene(move.versions[version].choreography, timing, view);
  const schedule = createLoopSchedule(timing, side);
  const repetitionSec = getMovingSec(timing) + getHoldSec(timing);

  function renderCell(timeSec: number, poseLabel: string): string {
    const figure = getFrameShapes(drawFrame(motion, stage.camera, schedule, timeSec));
    const shapes = [...stage.background, ...figure, ...stage.foreground];
    const paths = shapes.map((shape) => renderShape(shape, options)).join('');
    const label = `<b>${poseLabel}</b> ${timeSec.toFixed(1)} s, ${getMovePhase(schedule, timeSec).breath}`;
    return `<div><svg viewBox="${getViewBox(stage)}">${paths}</svg>${options.isLabeled ? label : ''}</div>`;
  }

  const cells = schedule.keyframes.flatMap(({ timeSec, poseIndex }, index) => {
    const next = schedule.keyframes[index + 1];
    const isHold = next?.poseIndex === poseIndex;
    if (!next || isHold || timeSec > repetitionSec - 0.01) return [];
    const poseLabel = `Pose ${poseIndex + 1}${poseIndex === move.stillPoseIndex ? ' ★' : ''}`;
    const intervalSec = (next.timeSec - timeSec) / options.cellsPerPose;
    return Array.from({ length: options.cellsPerPose }, (_, cellIndex) =>
      renderCell(timeSec + cellIndex * intervalSec, cellIndex === 0 ? poseLabel : ''),
    );
  });
  const heading = options.isLabeled ? `<h2>${[move.id, version, view, side].join(' · ')}</h2>` : '';
  return `${heading}<section>${cells.join('')}</section>`;
}

export function renderSheetHtml(strips: readonly Strip[], options: SheetOptions): string {
  const colors = SHEET_COLORS[options.theme];
  return `<!doctype html><meta charset="utf-8">
    <style>
      body { margin: 8px; font: 15px sans-serif; background: ${colors.page}; color: ${colors.text} }
      h2 { margin: 4px 0; font-size: 18px }
      section { display: grid; grid-template-columns: repeat(${options.columnCount}, 1fr); gap: 6px; margin-bottom: 8px }
      svg { display: block; width: 100%; aspect-ratio: 3 / 4; border-radius: 12px; background: ${colors.stage} }
      path { stroke-linecap: round; stroke-linejoin: round }
    </style>
    ${strips.map((strip) => renderStrip(strip, options)).join('')}`;
}
