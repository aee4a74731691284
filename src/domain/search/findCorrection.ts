import type { Token } from './tokenize';

/** A shorter word is one edit away from too many unrelated words. */
const MIN_CORRECTED_LENGTH = 5;

/** An edit inserts, deletes or replaces one character. */
function isWithinOneEdit(first: string, second: string): boolean {
  if (Math.abs(first.length - second.length) > 1) return false;
  let index = 0;
  while (index < first.length && first[index] === second[index]) index += 1;
  return (
    first.slice(index + 1) === second.slice(index + 1) ||
    first.slice(index + 1) === second.slice(index) ||
    first.slice(index) === second.slice(index + 1)
  );
}

/** Returns the first of `words` of which `term` is a likely misspelling. */
export function findCorrection(term: Token, words: readonly Token[]): Token | undefined {
  function findSimilarWord(form: keyof Token): Token | undefined {
    if (term[form].length < MIN_CORRECTED_LENGTH) return undefined;
    return words.find((word) => isWithinOneEdit(term[form], word[form]));
  }

  return findSimilarWord('text') ?? findSimilarWord('stem');
}
