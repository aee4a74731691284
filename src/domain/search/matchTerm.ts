import { listSynonymStems } from './synonyms';
import type { Token } from './tokenize';
import type { Language } from '../localization/language';

export type SearchableName = {
  words: readonly Token[];
  /** The words without separators, so that spacing does not affect a match. */
  joinedText: string;
};

type TermMatch = {
  /** Lower is closer. */
  cost: number;
  /** The number of characters in the matched text beyond the term. */
  extraLength: number;
};

export type TermMatcher = (name: SearchableName) => TermMatch | undefined;

const MIN_COMPOUND_STEM_LENGTH = 4;

const CJK_CHARACTER = /[\u1100-\u11FF\u3040-\u30FF\u3400-\u9FFF]/;
// Chinese and Japanese have no spaces, so each Han character is a segment of its own.
const TERM_SEGMENT = /[\u3400-\u9FFF]|[^\u3400-\u9FFF]+/g;

/** Returns a function that finds the closest match of one query term in a name. */
export function createTermMatcher(term: Token, language: Language): TermMatcher {
  const stems = [term.stem, ...listSynonymStems(term, language)];
  const isCjkTerm = CJK_CHARACTER.test(term.text);
  const fragment = term.stem.length >= MIN_COMPOUND_STEM_LENGTH ? term.stem : term.text;
  const segments = fragment.match(TERM_SEGMENT) ?? [];

  // The index of a predicate is its cost.
  const wordPredicates: ((word: Token) => boolean)[] = [
    (word) => word.text === term.text,
    (word) => word.stem === term.stem,
    // A CJK compound ends with its head noun: 鸡蛋 is an egg, and 蛋糕 is a cake.
    (word) => isCjkTerm && word.text.endsWith(term.text),
    (word) => word.text.startsWith(term.text),
    (word) => word.text.includes(term.text),
    (word) => stems.includes(word.stem),
  ];

  return ({ words, joinedText }) => {
    const containsTerm = segments.every((segment) => joinedText.includes(segment));
    if (!containsTerm && !words.some((word) => stems.includes(word.stem))) return undefined;

    for (const [cost, predicate] of wordPredicates.entries()) {
      const word = words.find(predicate);
      if (word) return { cost, extraLength: Math.max(0, word.text.length - term.text.length) };
    }
    return { cost: wordPredicates.length, extraLength: joinedText.length - fragment.length };
  };
}
