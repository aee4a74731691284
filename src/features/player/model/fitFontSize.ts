export const MIN_FONT_SIZE = 16;

const LINE_HEIGHT_RATIO = 1.22;
const SPACE_WIDTH_EM = 0.26;

/** Widths in Inter Bold, rounded up, by class of character. The first match applies. */
const CHARACTER_WIDTHS = [
  { pattern: /[\u3000-\ud7af\uff00-\uffef]/, widthEm: 1 },
  { pattern: /[mwœжмфшщыю]/i, widthEm: 0.92 },
  { pattern: /\p{Lu}/u, widthEm: 0.73 },
  { pattern: /[ijlíìî.,:;!'’\s]/, widthEm: 0.29 },
  { pattern: /[frt]/, widthEm: 0.41 },
];
const DEFAULT_WIDTH_EM = 0.62;

/** A Chinese or Japanese character with any marks that cannot start a line, or else a word. */
const UNBREAKABLE_RUN_PATTERN =
  /[\u3040-\u9fff][、。，：；！？ーっゃゅょッャュョ]*|[^ \u3040-\u9fff]+ ?/g;

type Box = { width: number; height: number };

export function getLineHeight(fontSize: number): number {
  return Math.round(fontSize * LINE_HEIGHT_RATIO);
}

/** The approximate width of `text` on one line, in multiples of its font size. */
export function estimateWidthEm(text: string): number {
  return [...text].reduce((total, character) => {
    const match = CHARACTER_WIDTHS.find(({ pattern }) => pattern.test(character));
    return total + (match?.widthEm ?? DEFAULT_WIDTH_EM);
  }, 0);
}

/** Infinity when a word is wider than a line and would have to break. */
function countLines(paragraph: string, lineWidthEm: number): number {
  let lineCount = 1;
  let usedEm = 0;
  for (const run of paragraph.match(UNBREAKABLE_RUN_PATTERN) ?? []) {
    const widthEm = estimateWidthEm(run.trimEnd());
    if (widthEm > lineWidthEm) return Infinity;
    if (usedEm + widthEm > lineWidthEm) {
      lineCount += 1;
      usedEm = 0;
    }
    usedEm += widthEm + (run.endsWith(' ') ? SPACE_WIDTH_EM : 0);
  }
  return lineCount;
}

export function estimateHeight(text: string, width: number, fontSize: number): number {
  const lineCount = text
    .split('\n')
    .reduce((total, paragraph) => total + countLines(paragraph, width / fontSize), 0);
  return lineCount * getLineHeight(fontSize);
}

/** The largest size at which each of `texts` fits `box` after `indentEm`, but at least `MIN_FONT_SIZE`. */
export function fitFontSize(
  texts: readonly string[],
  box: Box,
  maxFontSize: number,
  indentEm = 0,
): number {
  for (let fontSize = maxFontSize; fontSize > MIN_FONT_SIZE; fontSize--) {
    const width = box.width - indentEm * fontSize;
    if (texts.every((text) => estimateHeight(text, width, fontSize) <= box.height)) {
      return fontSize;
    }
  }
  return MIN_FONT_SIZE;
}
