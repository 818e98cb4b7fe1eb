import { getRevealOffset } from './scrollOffset';

const VIEWPORT = { top: 100, height: 200 };

test.each([
  ['keeps the offset for a visible target', { top: 150, height: 80 }, 100],
  ['aligns a target below the viewport with its bottom edge', { top: 280, height: 80 }, 160],
  ['aligns a target above the viewport with its top edge', { top: 40, height: 80 }, 40],
  ['shows the top of a target taller than the viewport', { top: 400, height: 300 }, 400],
  ['never returns a negative offset', { top: -8, height: 80 }, 0],
])('%s', (_title, target, expectedOffset) => {
  expect(getRevealOffset(target, VIEWPORT)).toBe(expectedOffset);
});
