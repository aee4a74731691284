import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { getMove, listMoves } from '@/data/moves/catalog';
import type { Move } from '@/data/moves/move';
import { MOVE_IDS } from '@/data/moves/moveIds';
import { MOVE_VERSIONS, SIDES } from '@/domain/movement/moveTiming';
import { TEACHER_VIEWS } from '@/domain/records/profile';
import { chromium } from '@playwright/test';
import * as v from 'valibot';

import { renderSheetHtml, SHEET_WIDTH, type SheetOptions, type Strip } from './sheetHtml';
import { getChromiumLaunchOptions } from '../chromium';

const CountSchema = v.pipe(v.string(), v.transform(Number), v.integer(), v.minValue(1));

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    view: { type: 'string', default: 'facing' },
    side: { type: 'string', default: 'left' },
    version: { type: 'string', default: 'standard' },
    theme: { type: 'string', default: 'light' },
    columns: { type: 'string', default: '8' },
    'cells-per-pose': { type: 'string', default: '2' },
    combined: { type: 'boolean', default: false },
    unlabeled: { type: 'boolean', default: false },
    output: { type: 'string', default: 'dist/sheets' },
  },
});

function parseChoices<Choice extends string>(
  choices: readonly Choice[],
  inputs: string[],
): Choice[] {
  return inputs.map((input) => v.parse(v.picklist(choices), input));
}

function createStrips(move: Move): Strip[] {
  return parseChoices(MOVE_VERSIONS, values.version.split(',')).flatMap((version) =>
    parseChoices(TEACHER_VIEWS, values.view.split(',')).flatMap((view) =>
      parseChoices(SIDES, values.side.split(',')).map((side) => ({ move, version, view, side })),
    ),
  );
}

/** Unlabeled sheets get random names, so neither a name nor its order reveals the move. */
function groupIntoSheets(moves: readonly Move[]): { name: string; moves: readonly Move[] }[] {
  if (values.combined) return [{ name: 'combined', moves }];
  return moves.map((move) => ({
    name: values.unlabeled ? randomUUID().slice(0, 6) : move.id,
    moves: [move],
  }));
}

async function renderSheets(): Promise<void> {
  const options: SheetOptions = {
    theme: v.parse(v.picklist(['light', 'dark']), values.theme),
    columnCount: v.parse(CountSchema, values.columns),
    cellsPerPose: v.parse(CountSchema, values['cells-per-pose']),
    isLabeled: !values.unlabeled,
  };
  const sheets = groupIntoSheets(
    positionals.length > 0 ? parseChoices(MOVE_IDS, positionals).map(getMove) : listMoves(),
  );
  await mkdir(values.output, { recursive: true });

  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage({ viewport: { width: SHEET_WIDTH, height: 200 } });
    for (const { name, moves } of sheets) {
      const outputPath = path.join(values.output, `${name}.png`);
      await page.setContent(renderSheetHtml(moves.flatMap(createStrips), options));
      await page.screenshot({ path: outputPath, fullPage: true });
      console.log(outputPath);
    }
  } finally {
    await browser.close();
  }

  if (values.unlabeled) {
    const answers = sheets.map(
      ({ name, moves }) => `${name} ${moves.map(({ id }) => id).join(' ')}\n`,
    );
    await writeFile(path.join(values.output, 'answers.txt'), answers.join(''));
  }
}

renderSheets().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
