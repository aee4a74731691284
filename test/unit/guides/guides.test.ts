import { expect, test } from 'vitest';

import { getGuideOfDay, GUIDE_TOPICS, GUIDES } from '@/data/guides';
import { countWords, estimateReadingMinutes } from '@/domain/guides/article';
import { listDates } from '@/domain/time/localDate';

import { loadTranslator } from '../../stand-ins/localeFiles';

const t = loadTranslator('en');

test.each(GUIDE_TOPICS)('topic %s has two guides', (topic) => {
  expect(GUIDES.filter((guide) => guide.topic === topic)).toHaveLength(2);
});

test.each(GUIDES)('$id has 350 to 500 words', ({ bodyKey }) => {
  const wordCount = countWords(t(bodyKey, { returnObjects: true }));
  expect(wordCount).toBeGreaterThanOrEqual(350);
  expect(wordCount).toBeLessThanOrEqual(500);
});

test('ten consecutive days show all ten guides', () => {
  expect(new Set(listDates('2027-01-08', 10).map(getGuideOfDay)).size).toBe(10);
});

test('the reading time counts text that is written without spaces', () => {
  const sections = [{ heading: '太极', paragraphs: ['慢'.repeat(700)] }];
  expect(estimateReadingMinutes(sections)).toBe(3);
});
