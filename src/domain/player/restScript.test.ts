import { describe, expect, test } from 'vitest';

import { createRestScript } from './restScript';
import { estimateSpeechSec } from './speechDuration';

const INSTRUCTION = 'Stand with your feet apart.';
const COUNT_WORDS = ['Three', 'Two', 'One'];

function listSpokenTexts(spareSec: number) {
  return createRestScript({
    instructions: [INSTRUCTION],
    countWords: COUNT_WORDS,
    durationSec: estimateSpeechSec(INSTRUCTION, 'en') + spareSec,
    language: 'en',
  }).map(({ text }) => text);
}

describe('createRestScript', () => {
  test('counts down after the instructions', () => {
    expect(listSpokenTexts(4)).toEqual([INSTRUCTION, ...COUNT_WORDS]);
  });

  test('omits a count that only partly fits', () => {
    expect(listSpokenTexts(2)).toEqual([INSTRUCTION]);
  });
});
