import type { NumberRange } from '../records/fields';

/** `ambiguous`: a separator before three digits can mark either thousands or decimals. */
export type NumberParseError = 'empty' | 'notANumber' | 'notAnInteger' | 'ambiguous' | 'outOfRange';

export type NumberParseResult =
  { success: true; value: number } | { success: false; error: NumberParseError };

const SMALLEST_GROUPED_NUMBER = 1000;

const UNGROUPED_NUMBER = /^[+-]?(?:\d+[.,]?\d*|[.,]\d+)$/;
// Captures the integer part, its group separator, and a fraction after a different separator.
const GROUPED_NUMBER = /^([+-]?[1-9]\d{0,2}([., '])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

function convertToAscii(text: string): string {
  return text
    .replace(/[\uFF01-\uFF5E]/g, (fullWidthCharacter) => fullWidthCharacter.normalize('NFKC'))
    .replaceAll('。', '.')
    .replaceAll('、', ',')
    .replaceAll('’', "'")
    .replace(/\s+/g, ' ')
    .trim();
}

/** Rewrites `1.200,5` as the literal `1200.5`. Undefined when `text` has no valid grouping. */
function readGroupedLiteral(text: string): string | undefined {
  const [, integerPart, separator, fraction = ''] = GROUPED_NUMBER.exec(text) ?? [];
  if (integerPart === undefined || separator === undefined) return undefined;
  return `${integerPart.replaceAll(separator, '')}.${fraction}`;
}

/** Rewrites `93,5` as the literal `93.5`. Undefined when `text` is not such a number. */
function readUngroupedLiteral(text: string): string | undefined {
  return UNGROUPED_NUMBER.test(text) ? text.replace(',', '.') : undefined;
}

function parseLiteral(literal: string | undefined, { min, max }: NumberRange): NumberParseResult {
  if (literal === undefined) return { success: false, error: 'notANumber' };
  // Adding 0 converts -0 to 0.
  const value = Number(literal) + 0;
  if (value < min || value > max) return { success: false, error: 'outOfRange' };
  return { success: true, value };
}

/** Parses a typed integer within `range`. `10.000`, `10,000` and `10 000` are all 10000. */
export function parseInteger(input: string, range: NumberRange): NumberParseResult {
  const text = convertToAscii(input);
  if (text === '') return { success: false, error: 'empty' };

  const literal = readGroupedLiteral(text) ?? readUngroupedLiteral(text);
  // A zero fraction is refused too, because `10.00` may be a mistyped `10.000`.
  if (literal && /\.\d/.test(literal)) return { success: false, error: 'notAnInteger' };
  return parseLiteral(literal, range);
}

/**
 * Parses a typed decimal within `range`, with a comma or a dot as the decimal separator.
 * `1,200` is 1200 when `range` reaches the thousands, and 1.2 otherwise.
 */
export function parseDecimal(input: string, range: NumberRange): NumberParseResult {
  const text = convertToAscii(input);
  if (text === '') return { success: false, error: 'empty' };

  const ungroupedResult = parseLiteral(readUngroupedLiteral(text), range);
  const groupedLiteral = readGroupedLiteral(text);
  if (groupedLiteral === undefined) return ungroupedResult;

  const groupedResult = parseLiteral(groupedLiteral, range);
  if (groupedResult.success || !ungroupedResult.success) return groupedResult;
  return range.max < SMALLEST_GROUPED_NUMBER
    ? ungroupedResult
    : { success: false, error: 'ambiguous' };
}
