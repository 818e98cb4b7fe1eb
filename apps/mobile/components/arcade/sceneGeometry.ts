/** The dimensions of a sunset scene, in points. */
export interface SceneFrame {
  width: number;
  height: number;
  horizonY: number;
}

export const GRID_ROW_COUNT = 8;
/** The height of the sun's centre above the horizon, in radii. */
export const SUN_ELEVATION = 0.5;

// The top and bottom of each visible band of the sun, in diameters.
const SUN_BANDS = [
  [0, 0.31],
  [0.32, 0.4],
  [0.417, 0.49],
  [0.513, 0.575],
  [0.603, 0.655],
  [0.688, 1],
] as const;

// The heights of the mountain columns from the edge to the centre, relative to the highest.
const MOUNTAIN_PROFILE = [
  0.7, 0.8, 0.9, 1, 0.9, 0.8, 0.65, 0.5, 0.55, 0.45, 0.3, 0.25, 0.2, 0.12, 0.12, 0.06,
];

function createRectanglePath(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

/** Returns a deterministic value from 0 to 1 for `seed`, so that stars never move. */
function getPseudoRandom(seed: number): number {
  const value = Math.sin(seed * 12.9898) * 43758.5453;
  return value - Math.floor(value);
}

export function getSunRadius({ width, horizonY }: SceneFrame): number {
  return Math.round(Math.min(width * 0.3, horizonY * 0.52));
}

export function createStarsPath({ width, horizonY }: SceneFrame, seed: number): string {
  const starCount = Math.round(Math.sqrt(width * horizonY) / 18);
  return Array.from({ length: starCount }, (_, index) => {
    const x = Math.round(getPseudoRandom(seed + 2 * index) * width);
    const y = Math.round(getPseudoRandom(seed + 2 * index + 1) * horizonY * 0.7);
    return createRectanglePath(x, y, 1.5, 1.5);
  }).join('');
}

/** Returns the striped sun as horizontal slices of a circle whose bounding box starts at 0, 0. */
export function createSunPath(radius: number): string {
  const arc = `A${radius} ${radius} 0 0 1`;
  return SUN_BANDS.map(([topRatio, bottomRatio]) => {
    const top = topRatio * 2 * radius;
    const bottom = bottomRatio * 2 * radius;
    const topHalfWidth = Math.sqrt(top * (2 * radius - top));
    const bottomHalfWidth = Math.sqrt(bottom * (2 * radius - bottom));
    return (
      `M${radius - topHalfWidth} ${top}H${radius + topHalfWidth}` +
      `${arc} ${radius + bottomHalfWidth} ${bottom}H${radius - bottomHalfWidth}` +
      `${arc} ${radius - topHalfWidth} ${top}z`
    );
  }).join('');
}

export function createMountainsPath({ width, horizonY }: SceneFrame): string {
  const peakHeight = Math.min(horizonY * 0.28, width * 0.13);
  const leftProfile = MOUNTAIN_PROFILE;
  const rightProfile = MOUNTAIN_PROFILE.map((ratio) => ratio * 0.85).reverse();
  const profile = [...leftProfile, ...Array<number>(8).fill(0), ...rightProfile];
  const steps = profile.map((ratio, index) => {
    const top = Math.round(horizonY - ratio * peakHeight);
    return `V${top}H${Math.round(((index + 1) * width) / profile.length)}`;
  });
  return `M0 ${horizonY}${steps.join('')}V${horizonY}z`;
}

/** Returns the ground lines that converge on the horizon. */
export function createGridColumnsPath({ width, height, horizonY }: SceneFrame): string {
  const bottomSpacing = Math.max(width * 0.12, (height - horizonY) * 0.6);
  const topSpacing = width / 22;
  return Array.from({ length: 25 }, (_, index) => {
    const column = index - 12;
    return `M${width / 2 + column * topSpacing} ${horizonY}L${width / 2 + column * bottomSpacing} ${height}`;
  }).join('');
}

/** Returns the distance of a grid row below the horizon. `rowIndex` can be fractional. */
export function getGridRowOffset(rowIndex: number, groundHeight: number): number {
  'worklet';
  return (rowIndex / GRID_ROW_COUNT) ** 2.4 * groundHeight;
}

/** Returns an open path: its stroke is the road's edges, and its fill is the road's surface. */
export function createRoadPath({ width, height, horizonY }: SceneFrame): string {
  const centerX = width / 2;
  const topHalfWidth = width * 0.015;
  const bottomHalfWidth = (height - horizonY) * 0.8;
  return (
    `M${centerX - bottomHalfWidth} ${height + 2}L${centerX - topHalfWidth} ${horizonY}` +
    `H${centerX + topHalfWidth}L${centerX + bottomHalfWidth} ${height + 2}`
  );
}
