/** A vertical range in the coordinates of a scroll view's content. */
export interface VerticalRange {
  top: number;
  height: number;
}

/** Returns the offset nearest to `viewport.top` that shows `target`, or its top if it is too tall. */
export function getRevealOffset(target: VerticalRange, viewport: VerticalRange): number {
  const minimumOffset = target.top + target.height - viewport.height;
  return Math.max(0, Math.min(target.top, Math.max(minimumOffset, viewport.top)));
}
