import { expect, test } from 'vitest';

import { estimateSpeechSec } from './speechDuration';

test.each([
  ['en', 'Slowly raise both of your arms.'],
  ['de', 'Heben Sie langsam beide Arme.'],
  ['ru', 'Медленно поднимите обе руки.'],
  ['ja', '両腕をゆっくり上げます。'],
  ['ko', '두 팔을 천천히 올리세요.'],
  ['zh', '慢慢地抬起两只手臂。'],
] as const)(
  'estimates two to three seconds for the same short sentence in %s',
  (language, text) => {
    expect(Math.floor(estimateSpeechSec(text, language))).toBe(2);
  },
);

test('adds a pause between phrases', () => {
  expect(estimateSpeechSec('Turn. Push.', 'en')).toBeGreaterThan(
    estimateSpeechSec('Turn push.', 'en'),
  );
});
