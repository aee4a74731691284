export type ArticleSection = { heading: string; paragraphs: string[]; listItems?: string[] };

const WORDS_PER_MINUTE = 160;
const UNSPACED_CHARACTERS_PER_WORD = 2;
/** Kana and Han, which are written without spaces. */
const UNSPACED_CHARACTER_PATTERN = /[\u3040-\u30ff\u4e00-\u9fff]/g;

export function countWords(sections: readonly ArticleSection[]): number {
  const text = sections
    .flatMap(({ heading, paragraphs, listItems = [] }) => [heading, ...paragraphs, ...listItems])
    .join(' ');
  const spacedText = text.replace(UNSPACED_CHARACTER_PATTERN, '');
  const unspacedWordCount = (text.length - spacedText.length) / UNSPACED_CHARACTERS_PER_WORD;
  return spacedText.split(' ').filter(Boolean).length + unspacedWordCount;
}

export function estimateReadingMinutes(sections: readonly ArticleSection[]): number {
  return Math.ceil(countWords(sections) / WORDS_PER_MINUTE);
}
