/**
 * Runs in the page. Lists the targets and texts that are too small, and the texts that are
 * clipped, overlap or break inside a word, in the top dialog or else in the visible screen.
 */
export function findLayoutFaults(): string[] {
  const MIN_TARGET_SIZE = 48;
  const MIN_FONT_SIZE = 16;
  const MIN_TAB_FONT_SIZE = 14;
  const TOLERANCE = 1;
  const TARGET_SELECTOR =
    'button, a, input, select, textarea, [role=tab], [role=radio], [role=checkbox], [role=switch]';
  // Chinese and Japanese may break between any two characters.
  const WORD_PATTERN = /[\p{Script=Latin}\p{Script=Cyrillic}\p{Script=Hangul}\d]{2,}/gu;

  const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const faults = new Set<string>();

  function addFault(kind: string, node: Node) {
    const name = node.textContent || (node as Element).getAttribute('aria-label');
    faults.add(`${kind}: ${name?.slice(0, 50)}`);
  }

  function isShown(element: Element) {
    const isInHiddenScreen = element.closest('main')?.closest('[aria-hidden=true]');
    return !isInHiddenScreen && element.checkVisibility({ opacityProperty: true });
  }

  function listAncestors(element: Element | null): Element[] {
    return element ? [element, ...listAncestors(element.parentElement)] : [];
  }

  function findScroller(element: Element) {
    return listAncestors(element).find((ancestor) =>
      /auto|scroll/.test(getComputedStyle(ancestor).overflowY),
    );
  }

  function listRects(node: Text, pattern: RegExp) {
    return [...node.data.matchAll(pattern)].map((match) => {
      const range = document.createRange();
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      return {
        text: match[0],
        rects: [...range.getClientRects()].filter((rect) => rect.width > 0),
      };
    });
  }

  function checkTarget(target: Element) {
    const { width, height } = target.getBoundingClientRect();
    // Seven calendar columns cannot reach the minimum in a window under 336 px.
    const minWidth = Math.min(MIN_TARGET_SIZE, window.innerWidth / 7);
    if (width < minWidth - TOLERANCE || height < MIN_TARGET_SIZE - TOLERANCE) {
      addFault(`small target ${Math.round(width)}x${Math.round(height)}`, target);
    }
  }

  function checkText(node: Text, element: Element, rects: DOMRect[]) {
    const minFontSize = element.closest('[role=tab]') ? MIN_TAB_FONT_SIZE : MIN_FONT_SIZE;
    if (parseFloat(getComputedStyle(element).fontSize) < minFontSize) addFault('small text', node);

    for (const word of listRects(node, WORD_PATTERN)) {
      const lineTops = word.rects.map((rect) => rect.top);
      if (Math.max(...lineTops) - Math.min(...lineTops) > minFontSize / 2) {
        faults.add(`broken word: ${word.text}`);
      }
    }

    const scroller = findScroller(element);
    for (const ancestor of listAncestors(element)) {
      const box = ancestor.getBoundingClientRect();
      if (box.width === 0 || box.height === 0) continue;
      // Content may extend past its scroller vertically. Glyph boxes exceed a tight line height.
      const isClipped = (rect: DOMRect) =>
        rect.left < box.left - TOLERANCE ||
        rect.right > box.right + TOLERANCE ||
        (!(scroller && ancestor.contains(scroller)) &&
          (rect.top + rect.height / 4 < box.top || rect.bottom - rect.height / 4 > box.bottom));
      if (rects.some(isClipped)) addFault('text outside its container', node);
    }
  }

  function doRectsOverlap(a: DOMRect, b: DOMRect) {
    const width = Math.min(a.right, b.right) - Math.max(a.left, b.left);
    const height = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
    return width > TOLERANCE && height > Math.min(a.height, b.height) / 3;
  }

  [...root.querySelectorAll(TARGET_SELECTOR)].filter(isShown).forEach(checkTarget);

  const texts = [...root.querySelectorAll('*:not(option, textarea, script)')]
    .flatMap((element) => [...element.childNodes])
    .filter((node): node is Text => node instanceof Text && isShown(node.parentElement!))
    .map((node) => {
      const element = node.parentElement!;
      const rects = listRects(node, /\S+/g).flatMap((run) => run.rects);
      // Texts in different layers pass over each other by design.
      const layer = element.closest('[role=tablist], [role=status]') ?? findScroller(element);
      return { node, element, rects, layer };
    });

  for (const [index, { node, element, rects, layer }] of texts.entries()) {
    checkText(node, element, rects);
    const earlierRects = texts
      .slice(0, index)
      .flatMap((other) => (other.layer === layer ? other.rects : []));
    if (rects.some((rect) => earlierRects.some((other) => doRectsOverlap(rect, other)))) {
      addFault('overlapping text', node);
    }
  }

  if (texts.length === 0) faults.add('no visible text');
  if (document.documentElement.scrollWidth > window.innerWidth) faults.add('horizontal scroll');
  return [...faults];
}
