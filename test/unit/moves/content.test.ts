import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createInstance } from 'i18next';
import { describe, expect, test } from 'vitest';

import { findMove, listMoves } from '@/data/moves/catalog';
import { getCueKey } from '@/data/moves/move';
import { MOVE_IDS } from '@/data/moves/moveIds';
import { fitRepetitions, MIN_DURATION_SCALE } from '@/domain/movement/fitRepetitions';
import { createLoopSchedule } from '@/domain/movement/moveSchedule';
import { MOVE_VERSIONS } from '@/domain/movement/moveTiming';

const LOCALE_DIRECTORY = 'src/localization/locales/en';
const MAX_SETUP_WORD_COUNT = 12;
const WORDS_PER_SECOND = 2;
/** Cues that follow each other more quickly are spread over several repetitions. */
const MIN_CUE_SEC = 1.5;

const translation = Object.fromEntries(
  readdirSync(LOCALE_DIRECTORY).map((fileName) => [
    path.parse(fileName).name,
    JSON.parse(readFileSync(path.join(LOCALE_DIRECTORY, fileName), 'utf8')),
  ]),
);
const t = await createInstance().init({ lng: 'en', resources: { en: { translation } } });

function countWords(text: string) {
  return text.split(' ').length;
}

function swapSideWords(text: string) {
  return text.replace(/\b(left|right)\b/g, (word) => (word === 'left' ? 'right' : 'left'));
}

test('finds no move for an unknown id', () => {
  expect(findMove('constructor')).toBeUndefined();
});

test('each id resolves to the move that has it', () => {
  expect(listMoves().map((move) => move.id)).toEqual(MOVE_IDS);
});

describe.each(listMoves().map((move) => [move.id, move] as const))('%s', (id, move) => {
  const { timing } = move;

  test('has a still pose', () => {
    expect(move.stillPoseIndex).toBeGreaterThanOrEqual(0);
  });

  test('has two to four cues', () => {
    expect([2, 3, 4]).toContain(move.cueKeys.length);
  });

  test('ties its breath either to every pose or to whole repetitions', () => {
    const breaths = new Set(timing.poses.map((pose) => pose.breath));

    expect(breaths).toEqual(
      new Set(timing.repetitionsPerBreath ? [undefined] : ['inhale', 'exhale']),
    );
  });

  test.each([30, 45, 60, move.defaultSec])('fits %i s at most a fifth faster', (durationSec) => {
    const { durationScale } = fitRepetitions(timing, durationSec, 'normal');

    expect(durationScale).toBeGreaterThan(MIN_DURATION_SCALE - 1e-9);
  });

  describe.each(MOVE_VERSIONS)('%s version', (version) => {
    const { setupKey, cues } = move.versions[version];

    test('has a setup short enough to speak during a rest', () => {
      expect(countWords(t(setupKey)), t(setupKey)).toBeLessThanOrEqual(MAX_SETUP_WORD_COUNT);
    });

    test('names the opposite side in each cue for the right side', () => {
      const expected = cues.map((cue) => swapSideWords(t(cue.left).toLowerCase()));

      expect(cues.map((cue) => t(cue.right).toLowerCase())).toEqual(expected);
    });

    test('leaves time to speak each cue before the next', () => {
      const loop = createLoopSchedule(timing, 'left');
      const nextLoopStartSec = loop.durationSec + (loop.cues[0]?.startSec ?? 0);

      loop.cues.forEach(({ cueIndex, side, startSec }, index) => {
        const text = t(getCueKey(move, version, cueIndex, side));
        const nextStartSec = loop.cues[index + 1]?.startSec ?? nextLoopStartSec;
        const availableSec = Math.max(MIN_CUE_SEC, nextStartSec - startSec);
        expect(countWords(text) / WORDS_PER_SECOND, `seconds to speak "${text}"`).toBeLessThan(
          availableSec + 0.01,
        );
      });
    });
  });
});

test('a version whose position names a counter lists it as equipment', () => {
  const unlistedKeys = listMoves()
    .flatMap((move) => Object.values(move.versions))
    .filter(({ setupKey, equipment }) => t(setupKey).includes('counter') && equipment !== 'counter')
    .map(({ setupKey }) => setupKey);

  expect(unlistedKeys).toEqual([]);
});
