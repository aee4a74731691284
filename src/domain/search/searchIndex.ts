import { findCorrection } from './findCorrection';
import { createTermMatcher, type SearchableName, type TermMatcher } from './matchTerm';
import { type Token, tokenizeText } from './tokenize';
import type { Language } from '../localization/language';

export type SearchIndex<Item> = {
  /** Returns the items that match `query`, best first. A blank query matches all. */
  search(query: string): Item[];
};

type IndexEntry<Item> = SearchableName & {
  item: Item;
  /** The words before the first comma or bracket: "Milk" in "Milk, whole". */
  headWords: readonly Token[];
};

type RankedItem<Item> = {
  item: Item;
  /** True when the query names the item itself rather than one of its ingredients. */
  isHeadMatch: boolean;
  cost: number;
  extraLength: number;
  headWordCount: number;
};

// An inverted name omits the preposition: "pechuga de pollo" must find "Pollo, pechuga".
const OPTIONAL_TERMS: Partial<Record<Language, readonly string[]>> = {
  es: ['de'],
  fr: ['de', 'd'],
  it: ['di', 'd'],
  pt: ['de'],
};

function listRequiredTerms(terms: readonly Token[], language: Language): Token[] {
  // The last term is always required, because it can be the prefix of a longer word.
  return terms.filter(
    (term, index) => index === terms.length - 1 || !OPTIONAL_TERMS[language]?.includes(term.text),
  );
}

function createIndexEntry<Item>(item: Item, name: string, language: Language): IndexEntry<Item> {
  const [head = '', ...qualifiers] = name.split(/[,(，、（]/);
  const headWords = tokenizeText(head, language);
  const words = [...headWords, ...qualifiers.flatMap((text) => tokenizeText(text, language))];
  return { item, headWords, words, joinedText: words.map((word) => word.text).join('') };
}

function countMatchedWords(words: readonly Token[], terms: readonly Token[]): number {
  return words.filter((word) => terms.some((term) => term.stem === word.stem)).length;
}

function matchesHead({ headWords }: IndexEntry<unknown>, terms: readonly Token[]): boolean {
  return headWords.length > 0 && countMatchedWords(headWords, terms) === headWords.length;
}

function rankEntry<Item>(
  entry: IndexEntry<Item>,
  terms: readonly Token[],
  matchers: readonly TermMatcher[],
): RankedItem<Item> | undefined {
  let cost = 0;
  let extraLength = 0;
  for (const matchTerm of matchers) {
    const match = matchTerm(entry);
    if (!match) return undefined;
    cost += match.cost;
    extraLength += match.extraLength;
  }
  const { item, headWords } = entry;
  const isHeadMatch = matchesHead(entry, terms);
  return { item, isHeadMatch, cost, extraLength, headWordCount: headWords.length };
}

function compareRanks<Item>(first: RankedItem<Item>, second: RankedItem<Item>): number {
  return (
    Number(second.isHeadMatch) - Number(first.isHeadMatch) ||
    first.cost - second.cost ||
    first.extraLength - second.extraLength ||
    first.headWordCount - second.headWordCount
  );
}

/** Tokenizes every name once. Items of equal rank keep their order in `items`. */
export function createSearchIndex<Item>(
  items: readonly Item[],
  getName: (item: Item) => string,
  language: Language,
): SearchIndex<Item> {
  const entries = items.map((item) => createIndexEntry(item, getName(item), language));
  const vocabulary = entries.flatMap(({ words }) => words);

  function listFullMatches(terms: readonly Token[]): Item[] {
    const matchers = listRequiredTerms(terms, language).map((term) =>
      createTermMatcher(term, language),
    );
    return entries
      .map((entry) => rankEntry(entry, terms, matchers))
      .filter((rankedItem) => rankedItem !== undefined)
      .sort(compareRanks)
      .map(({ item }) => item);
  }

  /** Ignores extra terms, so that "cup of tea" finds "Tea, black". */
  function listHeadMatches(terms: readonly Token[]): Item[] {
    return entries
      .filter((entry) => matchesHead(entry, terms))
      .sort(
        (first, second) =>
          countMatchedWords(second.words, terms) - countMatchedWords(first.words, terms),
      )
      .map(({ item }) => item);
  }

  function correctTerm(term: Token): Token {
    const hasMatch = entries.some(createTermMatcher(term, language));
    return hasMatch ? term : (findCorrection(term, vocabulary) ?? term);
  }

  return {
    search(query) {
      const terms = tokenizeText(query, language).map(correctTerm);
      if (terms.length === 0) return [...items];
      const fullMatches = listFullMatches(terms);
      return fullMatches.length > 0 ? fullMatches : listHeadMatches(terms);
    },
  };
}
