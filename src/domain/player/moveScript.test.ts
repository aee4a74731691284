import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { findAnnouncement, getCaption, listCurrentCueTexts } from './captions';
import {
  type CoachScript,
  createMoveScript,
  MAX_CUE_SHIFT_SEC,
  type MoveScriptInput,
} from './moveScript';
import { createMoveSchedule } from '../movement/moveSchedule';
import type { SidePattern } from '../movement/moveTiming';

/** A 48-second move of two cued poses. */
function createScript(
  pattern: SidePattern,
  poseSec: number,
  fields: Partial<MoveScriptInput> = {},
) {
  const poses = [
    { seconds: poseSec, cueIndex: 1 },
    { seconds: poseSec, cueIndex: 0 },
  ];
  return createMoveScript({
    schedule: createMoveSchedule({ pattern, poses }, 48, 'normal'),
    language: 'en',
    mirrored: false,
    maxCueRepeatCount: 1,
    name: 'March',
    halfwayText: 'Halfway.',
    sideChangeText: 'Change sides.',
    countWords: ['Three', 'Two', 'One'],
    getCueText: (cueIndex, side) =>
      cueIndex === 0 ? `Lift your ${side} knee.` : 'Set it down softly.',
    ...fields,
  });
}

function listSpokenCues({ lines }: CoachScript) {
  return lines.filter(({ kind }) => kind === 'cue');
}

const scriptArbitrary = fc
  .tuple(
    fc.constantFrom('symmetric', 'alternating', 'sided'),
    fc.double({ min: 0.5, max: 10, noNaN: true }),
    fc.constantFrom(1, 2, Infinity),
  )
  .map(([pattern, poseSec, maxCueRepeatCount]) =>
    createScript(pattern, poseSec, { maxCueRepeatCount }),
  );

describe('createMoveScript', () => {
  test('never overlaps two lines', () => {
    fc.assert(
      fc.property(scriptArbitrary, ({ lines }) =>
        lines.every((line, index) => line.startSec >= (lines[index - 1]?.endSec ?? 0)),
      ),
    );
  });

  test('starts a cue within the maximum shift of its motion', () => {
    fc.assert(
      fc.property(scriptArbitrary, (script) =>
        listSpokenCues(script).every((line) =>
          script.cues.some(
            (cue) =>
              cue.text === line.text &&
              line.startSec >= cue.startSec - MAX_CUE_SHIFT_SEC &&
              line.startSec < cue.endSec + MAX_CUE_SHIFT_SEC,
          ),
        ),
      ),
    );
  });

  test('announces the change of sides at halfway and cues the second side', () => {
    const { lines } = createScript('sided', 4);

    expect(lines.slice(3, 6)).toMatchObject([
      { text: 'Change sides.', startSec: 24 },
      { text: 'Lift your right knee.' },
      { text: 'Set it down softly.' },
    ]);
  });

  test('spreads the cues of a quick move over later repetitions, in order', () => {
    expect(listSpokenCues(createScript('symmetric', 0.5))).toMatchObject([
      { text: 'Lift your left knee.', startSec: 1 },
      { text: 'Set it down softly.', startSec: expect.closeTo(2.5, 0) },
    ]);
  });

  test('starts the last cue early when it would otherwise overlap the count', () => {
    const getCueText = () => 'a'.repeat(100);

    expect(createScript('sided', 11, { getCueText }).lines.slice(-4, -2)).toMatchObject([
      { kind: 'cue', endSec: expect.closeTo(45) },
      { text: 'Three', startSec: 45 },
    ]);
  });

  test('opens a quick move with the first cue of a repetition, even after a long name', () => {
    const script = createScript('alternating', 1, { name: 'A Very Easy March' });

    expect(listSpokenCues(script)[0]?.text).toBe('Lift your right knee.');
  });

  test('swaps the sides and keeps the timing when mirrored', () => {
    const swapSide = (text: string) =>
      text.replace(/left|right/, (side) => (side === 'left' ? 'right' : 'left'));
    const { lines } = createScript('alternating', 1.5);

    expect(createScript('alternating', 1.5, { mirrored: true }).lines).toEqual(
      lines.map((line) => ({ ...line, text: swapSide(line.text) })),
    );
  });
});

describe('captions', () => {
  test('show each cue while it is spoken', () => {
    fc.assert(
      fc.property(scriptArbitrary, (script) =>
        listSpokenCues(script).every(
          ({ text, startSec, endSec }) => getCaption(script, (startSec + endSec) / 2) === text,
        ),
      ),
    );
  });

  test('keep following the teacher after the coach falls silent', () => {
    const script = createScript('alternating', 4);

    expect([33, 37, 41].map((elapsedSec) => getCaption(script, elapsedSec))).toEqual([
      'Lift your left knee.',
      'Set it down softly.',
      'Lift your right knee.',
    ]);
  });

  test('list the steps of the current side', () => {
    expect(listCurrentCueTexts(createScript('sided', 4), 30)).toEqual([
      'Lift your right knee.',
      'Set it down softly.',
    ]);
  });

  test('announce the change of sides only while it is spoken', () => {
    const script = createScript('sided', 4);

    expect([23, 24.5, 27].map((elapsedSec) => findAnnouncement(script, elapsedSec))).toEqual([
      undefined,
      'Change sides.',
      undefined,
    ]);
  });
});
