/**
 * Lists the rendered text that is under 10 points, breaks inside a word, or overflows or is
 * clipped horizontally. `page.evaluate` serialises this function, so it has no outer references.
 */
export function findTextFaults(): string[] {
  const MIN_FONT_SIZE = 10;
  const TOLERANCE = 1.5;
  const ELLIPSIS_TOLERANCE = 0.05;
  /** A line may break at a space, after a hyphen before a letter, and after a dash. */
  const WORD_PATTERN = /\S[^ \n]*?(?:(?<=[\p{L}\d])-(?=\p{L})|[–—]|(?=[ \n]|$))/gu;
  /** Links, paths and package names, which phones also break at a slash, and rules of dashes. */
  const BREAKABLE_PATTERN = /\/\p{L}|^-+$|\S{21}/u;
  const AMOUNT_PATTERN = /\p{Sc}|\d[.,]\d/u;

  function listLineRects(node: Node, start: number, length: number): DOMRect[] {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, start + length);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  function isOutside(rect: DOMRect, box: DOMRect, tolerance: number): boolean {
    return rect.left < box.left - tolerance || rect.right > box.right + tolerance;
  }

  /** Checks `element` and its ancestors, up to one that scrolls sideways or is out of flow. */
  function isOverflowing(rect: DOMRect, element: Element | null): boolean {
    if (!element) return false;
    const { overflowX, position, display, textOverflow } = getComputedStyle(element);
    if (overflowX === 'auto' || overflowX === 'scroll') return false;
    // The slightest overflow replaces characters with an ellipsis.
    const tolerance = textOverflow === 'ellipsis' ? ELLIPSIS_TOLERANCE : TOLERANCE;
    if (display !== 'contents' && isOutside(rect, element.getBoundingClientRect(), tolerance))
      return true;
    return position !== 'absolute' && isOverflowing(rect, element.parentElement);
  }

  function listNodeFaults(node: Node, element: Element): string[] {
    const text = node.textContent ?? '';
    const { fontSize, textOverflow, webkitLineClamp } = getComputedStyle(element);
    const faults = parseFloat(fontSize) < MIN_FONT_SIZE ? [`${fontSize} text`] : [];

    for (const { 0: word, index } of text.matchAll(WORD_PATTERN)) {
      const [firstRect, ...otherRects] = listLineRects(node, index, word.length);
      if (!firstRect || BREAKABLE_PATTERN.test(word)) continue;
      if (otherRects.some(({ top }) => top > firstRect.top + firstRect.height / 2)) {
        faults.push(`"${word}" breaks`);
      }
      // An ellipsis may shorten a name, but not its first word, nor an amount.
      const isTruncatable = textOverflow === 'ellipsis' && index > 0 && !AMOUNT_PATTERN.test(word);
      if (!isTruncatable && isOverflowing(firstRect, element)) faults.push(`"${word}" overflows`);
    }
    const isClamped =
      webkitLineClamp !== 'none' && element.scrollHeight > element.clientHeight + TOLERANCE;
    if (isClamped && AMOUNT_PATTERN.test(text)) faults.push('an ellipsis may hide an amount');
    return faults.map((fault) => `${fault} in "${text.slice(0, 60)}"`);
  }

  const faults: string[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement;
    if (element?.checkVisibility({ visibilityProperty: true })) {
      faults.push(...listNodeFaults(node, element));
    }
  }
  for (const input of document.querySelectorAll<HTMLInputElement>('input[inputmode=decimal]')) {
    if (input.scrollWidth > input.clientWidth + TOLERANCE) {
      faults.push(`"${input.value}" is clipped in the input "${input.ariaLabel}"`);
    }
  }
  return [...new Set(faults)];
}
